import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { MAX_LINEUP_SIZE } from '../../domain/model';
import {
    createDefaultGameSetup,
    createHitterDetailsSchema,
    filterLineupByOpponent,
    gameSetupSchema,
    isSameHitter,
    resolveLineupEntry,
    type GameSetup,
    type GameSetupPresets,
    type HitterDetails,
    type LineupEntry,
} from '../../domain/roster';
import { useDatabase } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { useStartGame } from './useStartGame';

export interface LineupEditor {
    readonly opponent: string;
    readonly lineup: readonly LineupEntry[];
    readonly setLineup: (lineup: LineupEntry[]) => void;
    /** The form of the hitter who is being typed. */
    readonly draftControl: Control<HitterDetails>;
    /** Appends the typed hitter, and resolves to whether he was valid. */
    readonly addDraftHitter: () => Promise<boolean>;
}

interface NewGameForm {
    readonly control: Control<GameSetup>;
    readonly lineupEditor: LineupEditor;
    readonly submitForm: () => Promise<void>;
}

const EMPTY_DRAFT: HitterDetails = { name: '', jerseyNumber: '', bats: 'R', teamName: '' };
const draftSchema = createHitterDetailsSchema();

/** `onInvalid` is called when a game field has an error. */
export function useNewGameForm(presets: GameSetupPresets, onInvalid: () => void): NewGameForm {
    const database = useDatabase();
    const today = useToday();
    const [defaultValues] = useState(() => createDefaultGameSetup(database, today, presets));
    const gameForm = useForm<GameSetup>({ resolver: zodResolver(gameSetupSchema), defaultValues });
    const draftForm = useForm<HitterDetails>({ resolver: zodResolver(draftSchema), defaultValues: EMPTY_DRAFT });
    const [opponent, entries] = useWatch({ control: gameForm.control, name: ['opponent', 'lineup'] });
    const lineup = filterLineupByOpponent(entries, opponent);
    const { dirtyFields } = draftForm.formState;
    const hasDraftHitter = Boolean(dirtyFields.name || dirtyFields.jerseyNumber) && lineup.length < MAX_LINEUP_SIZE;
    const startGame = useStartGame(gameForm.formState.isDirty || hasDraftHitter);

    function setLineup(nextLineup: LineupEntry[]): void {
        gameForm.setValue('lineup', nextLineup, { shouldDirty: true });
    }

    async function addDraftHitter(): Promise<boolean> {
        const typedField = draftForm.getValues('name').trim() === '' ? 'jerseyNumber' : 'name';
        let isAdded = false;
        await draftForm.handleSubmit((details) => {
            if (lineup.some((entry) => isSameHitter(entry.details, details))) {
                draftForm.setError(typedField, { message: 'Already in the lineup' }, { shouldFocus: true });
                return;
            }
            setLineup([...lineup, resolveLineupEntry(database, details, opponent, lineup)]);
            isAdded = true;
        })();
        if (isAdded) draftForm.reset(EMPTY_DRAFT, { keepFieldsRef: true });
        return isAdded;
    }

    async function submitForm(): Promise<void> {
        if (!hasDraftHitter || (await addDraftHitter())) await gameForm.handleSubmit(startGame, onInvalid)();
    }

    return {
        control: gameForm.control,
        lineupEditor: { opponent, lineup, setLineup, draftControl: draftForm.control, addDraftHitter },
        submitForm,
    };
}
