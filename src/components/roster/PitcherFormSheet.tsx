import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { pitchLimitSchema, type Pitcher } from '../../domain/model';
import { listPitcherTeamNames, pitcherDetailsSchema } from '../../domain/roster';
import { useAppDispatch, useDatabase } from '../../hooks/useStore';
import { savePitcher } from '../../state/roster/rosterThunks';
import { createNumberTextSchema, FormSheet, SegmentedField, TextField } from '../form';
import { THROWS_OPTIONS } from './handOptions';
import { PitchTypesField } from './PitchTypesField';
import { PlayerNameFields } from './PlayerNameFields';
import { SuggestionField } from './SuggestionField';

interface PitcherFormSheetProps {
    /** The pitcher to edit; without it the sheet adds one. */
    pitcher?: Pitcher;
    /** Called after `onClose`. */
    onSaved?: (pitcherId: string) => void;
    onClose: () => void;
}

const pitcherFormSchema = pitcherDetailsSchema.extend({ pitchLimit: createNumberTextSchema(pitchLimitSchema) });

export function PitcherFormSheet({ pitcher, onSaved, onClose }: PitcherFormSheetProps): ReactNode {
    const dispatch = useAppDispatch();
    const database = useDatabase();
    const { control, handleSubmit, formState } = useForm({
        resolver: zodResolver(pitcherFormSchema),
        defaultValues: {
            name: '',
            jerseyNumber: '',
            throws: 'R',
            arsenal: [],
            teamName: '',
            restRuleSetId: null,
            ...pitcher,
            pitchLimit: String(pitcher?.pitchLimit ?? database.settings.defaultPitchLimit),
        },
    });
    const submitForm = handleSubmit((details) => {
        const { pitcherId } = dispatch(savePitcher({ pitcherId: pitcher?.id, details }));
        onClose();
        onSaved?.(pitcherId);
    });

    return (
        <FormSheet
            title={pitcher ? 'Edit pitcher' : 'New pitcher'}
            isDirty={formState.isDirty}
            onSubmit={submitForm}
            onClose={onClose}
            testID="pitcher-form"
        >
            <PlayerNameFields control={control} />
            <SegmentedField control={control} name="throws" label="Throws" options={THROWS_OPTIONS} />
            <PitchTypesField control={control} name="arsenal" label="Pitch arsenal" />
            <TextField control={control} name="pitchLimit" label="Pitch limit" inputMode="numeric" testID="pitch-limit-input" />
            <SuggestionField
                control={control}
                name="teamName"
                label="Team (optional)"
                suggestions={listPitcherTeamNames(database)}
                testID="team-input"
            />
        </FormSheet>
    );
}
