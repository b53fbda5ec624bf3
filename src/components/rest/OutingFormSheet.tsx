import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { formatDay } from '../../domain/calendar';
import { findRecord } from '../../domain/database';
import { formatPitchQuantity } from '../../domain/labels';
import { formatInnings, listChartedWorkloads } from '../../domain/rest';
import { useConfirm } from '../../hooks/useConfirm';
import { useAppDispatch, useDatabase } from '../../hooks/useStore';
import { deleteExternalOuting, saveExternalOuting } from '../../state/rest/restThunks';
import { AppButton, Notice } from '../common';
import { FormSheet, SegmentedField, TextField } from '../form';
import { createOutingFormSchema, createOutingFormValues, getRelevantCounts, type OutingDraft } from './outingForm';
import { PitcherSelectField } from './PitcherSelectField';
import { RecentDayField } from './RecentDayField';

interface OutingFormSheetProps {
    /** With a `gameId`, the sheet edits the official count of that game. */
    draft: OutingDraft;
    onClose: () => void;
}

const KIND_OPTIONS = [
    { value: 'game', label: 'Game' },
    { value: 'bullpen', label: 'Bullpen' },
];

/** Enters a pitch count that has no chart, or that overrides one. */
export function OutingFormSheet({ draft, onClose }: OutingFormSheetProps): ReactNode {
    const dispatch = useAppDispatch();
    const database = useDatabase();
    const confirm = useConfirm();
    const game = findRecord(database.games, draft.gameId);
    const { control, handleSubmit, formState } = useForm({
        resolver: zodResolver(createOutingFormSchema(database, Boolean(game))),
        defaultValues: createOutingFormValues(draft),
    });
    const [pitcherId, kind, date] = useWatch({ control, name: ['pitcherId', 'kind', 'date'] });
    const { hasInnings, hasLastHitter } = getRelevantCounts(database, { pitcherId, kind });
    const charted = game && listChartedWorkloads(database, game, pitcherId).find((workload) => workload.date === date);
    const { errors, isDirty } = formState;
    const { id: storedId } = draft;

    const submitForm = handleSubmit((values) => {
        dispatch(saveExternalOuting({ ...values, id: storedId, gameId: draft.gameId }));
        onClose();
    });

    async function deleteOuting(outingId: string): Promise<void> {
        const isConfirmed = await confirm({
            title: game ? 'Remove the official count?' : 'Delete this outing?',
            message: game
                ? 'His rest will follow the chart again.'
                : `${formatPitchQuantity(draft.pitchCount ?? 0)} on ${formatDay(draft.date, 'long')} will no longer count toward his rest.`,
            confirmLabel: game ? 'Remove' : 'Delete outing',
            isDestructive: true,
        });
        if (!isConfirmed) return;
        dispatch(deleteExternalOuting(outingId));
        onClose();
    }

    return (
        <FormSheet
            title={game ? 'Official count' : 'Outing without a chart'}
            subtitle={
                game
                    ? `${findRecord(database.pitchers, pitcherId)?.name} vs ${game.opponent}, ${formatDay(date, 'short')}`
                    : 'Counts toward his rest only'
            }
            isDirty={isDirty}
            onSubmit={submitForm}
            onClose={onClose}
            testID="outing-sheet"
        >
            {game ? (
                <Notice
                    message={`The chart has ${formatPitchQuantity(charted?.pitchCount ?? 0)}. The official count decides his rest, and the chart stays as it is.`}
                />
            ) : (
                <>
                    <Controller
                        control={control}
                        name="pitcherId"
                        render={({ field }) => (
                            <PitcherSelectField
                                label="Pitcher"
                                pitcherId={field.value}
                                error={errors.pitcherId?.message}
                                onChange={field.onChange}
                            />
                        )}
                    />
                    <Controller
                        control={control}
                        name="date"
                        render={({ field }) => <RecentDayField value={field.value} onChange={field.onChange} />}
                    />
                    <SegmentedField control={control} name="kind" label="Thrown in" options={KIND_OPTIONS} />
                </>
            )}
            <TextField
                control={control}
                name="pitchCount"
                label={game ? 'Pitches in the official book' : 'Pitches'}
                inputMode="numeric"
                testID="pitch-count-input"
            />
            {(hasInnings || errors.outCount) && (
                <TextField
                    control={control}
                    name="outCount"
                    label="Innings"
                    hint={
                        charted
                            ? `Leave blank to keep the chart’s ${formatInnings(charted.outCount)}`
                            : '3.1 is three innings and one out'
                    }
                    inputMode="decimal"
                    testID="innings-input"
                />
            )}
            {(hasLastHitter || errors.lastHitterPitchCount) && (
                <TextField
                    control={control}
                    name="lastHitterPitchCount"
                    label="First pitch to his last hitter"
                    hint={`${charted ? `On the chart it was pitch ${charted.lastHitterPitchCount}` : 'Its number in his count'}. Leave blank to count every pitch.`}
                    inputMode="numeric"
                    testID="last-hitter-input"
                />
            )}
            {!game && <TextField control={control} name="label" label="Team or event (optional)" testID="outing-label-input" />}
            {storedId && (
                <AppButton
                    label={game ? 'Remove official count' : 'Delete outing'}
                    mode="text"
                    isDestructive
                    onPress={() => deleteOuting(storedId)}
                    testID="delete-outing-button"
                />
            )}
        </FormSheet>
    );
}
