import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { countPlanPitches, MAX_PLANNED_PITCH_COUNT, type PlanDraft } from '../../../domain/bullpen';
import { formatPitchCall, formatPitchQuantity } from '../../../domain/labels';
import { bullpenPlanSchema, type PlanStep } from '../../../domain/model';
import { useAppDispatch } from '../../../hooks/useStore';
import { saveBullpenPlan } from '../../../state/bullpens/bullpenThunks';
import { SPACING } from '../../../styles/metrics';
import { IconAction, Row, Touchable } from '../../common';
import { FieldFrame, FormSheet, TextField } from '../../form';
import { CallRow } from '../../pitch';
import { PlanStepSheet } from './PlanStepSheet';

interface PlanFormSheetProps {
    /** A draft with a null `id` is saved as a new plan. */
    draft: PlanDraft;
    onClose: () => void;
}

const planFormSchema = bullpenPlanSchema
    .pick({ name: true, steps: true })
    .refine(({ steps }) => countPlanPitches(steps) <= MAX_PLANNED_PITCH_COUNT, {
        path: ['steps'],
        error: `Plan ${MAX_PLANNED_PITCH_COUNT} pitches or fewer`,
    });

const FIRST_STEP: PlanStep = { type: 'FB4', zone: 9, pitchCount: 5 };

export function PlanFormSheet({ draft, onClose }: PlanFormSheetProps): ReactNode {
    const dispatch = useAppDispatch();
    const [editedIndex, setEditedIndex] = useState<number | null>(null);
    const { control, handleSubmit, formState } = useForm({
        resolver: zodResolver(planFormSchema),
        defaultValues: { name: draft.name, steps: draft.steps },
    });
    const { fields: steps, append, update, remove, swap } = useFieldArray({ control, name: 'steps' });
    const stepsError = formState.errors.steps;

    function saveStep(index: number, { type, zone, pitchCount }: PlanStep): void {
        if (index < steps.length) update(index, { type, zone, pitchCount });
        else append({ type, zone, pitchCount });
        setEditedIndex(null);
    }

    const submitForm = handleSubmit((values) => {
        dispatch(saveBullpenPlan({ ...values, id: draft.id }));
        onClose();
    });

    return (
        <>
            <FormSheet
                title={draft.id ? 'Edit plan' : 'New plan'}
                subtitle={formatPitchQuantity(countPlanPitches(steps))}
                isDirty={formState.isDirty}
                secondaryAction={{ label: 'Add step', onPress: () => setEditedIndex(steps.length), testID: 'add-step-button' }}
                onSubmit={submitForm}
                onClose={onClose}
            >
                <TextField control={control} name="name" label="Name" testID="plan-name-input" />
                <FieldFrame label="Steps" error={stepsError?.message ?? stepsError?.root?.message}>
                    <View style={styles.steps}>
                        {steps.map((step, index) => (
                            <Row key={step.id} gap={0}>
                                <Touchable
                                    label={`Edit step ${index + 1}: ${formatPitchCall(step)}, ${formatPitchQuantity(step.pitchCount)}`}
                                    onPress={() => setEditedIndex(index)}
                                    style={styles.step}
                                    testID="plan-step"
                                >
                                    <CallRow position={index + 1} call={step} reason={formatPitchQuantity(step.pitchCount)} />
                                </Touchable>
                                <IconAction
                                    icon="arrow-up"
                                    label={`Move step ${index + 1} up`}
                                    disabled={index === 0}
                                    onPress={() => swap(index, index - 1)}
                                />
                                <IconAction icon="close" label={`Remove step ${index + 1}`} onPress={() => remove(index)} />
                            </Row>
                        ))}
                    </View>
                </FieldFrame>
            </FormSheet>
            {editedIndex !== null && (
                <PlanStepSheet
                    position={editedIndex + 1}
                    initialStep={steps[editedIndex] ?? steps.at(-1) ?? FIRST_STEP}
                    onSave={(step) => saveStep(editedIndex, step)}
                    onClose={() => setEditedIndex(null)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    steps: { gap: SPACING.inline },
    step: { flex: 1 },
});
