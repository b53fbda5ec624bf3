import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import type { Hitter } from '../../domain/model';
import { formatPlayerName, isSlotName } from '../../domain/players';
import { createHitterDetailsSchema, hasGeneratedName, listOpponentNames, type HitterDetails } from '../../domain/roster';
import { useAppDispatch, useDatabase } from '../../hooks/useStore';
import { saveHitter } from '../../state/roster/rosterThunks';
import { Notice } from '../common';
import { BATS_OPTIONS, FormSheet, PlayerNameFields, SegmentedField, SuggestionField } from '../form';

interface HitterFormSheetProps {
    /** The hitter to edit; without it the sheet adds one. */
    hitter?: Hitter;
    /** The initial team of a new hitter. */
    teamName?: string;
    /** Called after `onClose`. Without it, the sheet can add several hitters in a row. */
    onSaved?: (hitterId: string) => void;
    onClose: () => void;
}

export function HitterFormSheet({ hitter, teamName = '', onSaved, onClose }: HitterFormSheetProps): ReactNode {
    const dispatch = useAppDispatch();
    const database = useDatabase();
    const opponentNames = useMemo(() => listOpponentNames(database), [database]);
    const [lastAddedName, setLastAddedName] = useState<string | null>(null);
    const fallbackName = hitter && isSlotName(hitter.name) ? hitter.name : undefined;
    const { control, handleSubmit, reset, formState } = useForm<HitterDetails>({
        resolver: zodResolver(createHitterDetailsSchema(fallbackName)),
        defaultValues: {
            jerseyNumber: '',
            bats: 'R',
            teamName,
            ...hitter,
            name: hitter && !hasGeneratedName(hitter) ? hitter.name : '',
        },
    });
    const saveAndClose = handleSubmit((details) => {
        const { hitterId } = dispatch(saveHitter({ hitterId: hitter?.id, details }));
        onClose();
        onSaved?.(hitterId);
    });
    const saveAndContinue = handleSubmit((details) => {
        dispatch(saveHitter({ details }));
        setLastAddedName(formatPlayerName(details));
        reset({ name: '', jerseyNumber: '', bats: 'R', teamName: details.teamName }, { keepFieldsRef: true });
    });
    const continueAction = { label: 'Save and add another', onPress: saveAndContinue, testID: 'save-and-add-button' };
    const isFinished = !formState.isDirty && lastAddedName !== null;

    return (
        <FormSheet
            title={hitter ? 'Edit hitter' : 'New hitter'}
            isDirty={formState.isDirty}
            submitLabel={isFinished ? 'Done' : 'Save'}
            onSubmit={isFinished ? onClose : saveAndClose}
            secondaryAction={hitter || onSaved ? undefined : continueAction}
            onClose={onClose}
            testID="hitter-form"
        >
            {lastAddedName !== null && <Notice tone="success" message={`Added ${lastAddedName}`} />}
            <PlayerNameFields
                control={control}
                hint={fallbackName ? `Blank keeps “${fallbackName}”` : 'A number alone is enough'}
            />
            <SegmentedField control={control} name="bats" label="Bats" options={BATS_OPTIONS} />
            <SuggestionField control={control} name="teamName" label="Team" suggestions={opponentNames} testID="team-input" />
        </FormSheet>
    );
}
