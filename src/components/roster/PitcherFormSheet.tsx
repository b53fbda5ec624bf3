import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { pitchLimitSchema, type Pitcher } from '../../domain/model';
import { getRuleSet } from '../../domain/rest';
import { findSharedRuleSetId, listPitcherTeamNames, pitcherDetailsSchema } from '../../domain/roster';
import { useAppDispatch, useDatabase } from '../../hooks/useStore';
import { savePitcher } from '../../state/roster/rosterThunks';
import { Notice } from '../common';
import {
    createNumberTextSchema,
    FormSheet,
    PitchTypesField,
    PlayerNameFields,
    SegmentedField,
    SuggestionField,
    TextField,
    THROWS_OPTIONS,
} from '../form';
import { RuleSetSelectField } from '../rest/RuleSetSelectField';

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
            restRuleSetId: findSharedRuleSetId(database.pitchers),
            ...pitcher,
            pitchLimit: String(pitcher?.pitchLimit ?? database.settings.defaultPitchLimit),
        },
    });
    const { field: pitchLimit } = useController({ control, name: 'pitchLimit' });
    const { field: ruleSetId, fieldState: ruleSetState } = useController({ control, name: 'restRuleSetId' });
    const { dailyMaxPitches } = getRuleSet(database, ruleSetId.value ?? null);
    const offeredLimit = pitchLimitSchema.safeParse(dailyMaxPitches).data;
    const limitExcess = offeredLimit === undefined ? 0 : Number(pitchLimit.value) - offeredLimit;
    const offersLimit = limitExcess > 0 || (limitExcess < 0 && (ruleSetState.isDirty || !pitcher));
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
            <RuleSetSelectField value={ruleSetId.value ?? null} onChange={(id) => ruleSetId.onChange(id)} />
            {offersLimit && (
                <Notice
                    tone={limitExcess > 0 ? 'warning' : 'info'}
                    message={`These rules allow ${offeredLimit} pitches a day. Make that his limit?`}
                    action={{ label: `Use ${offeredLimit}`, onPress: () => pitchLimit.onChange(String(offeredLimit)) }}
                />
            )}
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
