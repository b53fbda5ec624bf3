import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { countPlanPitches, type PlanDraft, type PlanTemplate } from '../../../domain/bullpen';
import { findRecord } from '../../../domain/database';
import { formatPitchQuantity } from '../../../domain/labels';
import { useConfirm } from '../../../hooks/useConfirm';
import { useAppDispatch, useDatabase } from '../../../hooks/useStore';
import { deleteBullpenPlan } from '../../../state/bullpens/bullpenThunks';
import { AppButton, AppText, Row, Sheet } from '../../common';
import { PlanStepList } from './PlanStepList';

interface PlanDetailSheetProps {
    plan: PlanTemplate;
    onEdit: (draft: PlanDraft) => void;
    onClose: () => void;
}

export function PlanDetailSheet({ plan, onEdit, onClose }: PlanDetailSheetProps): ReactNode {
    const router = useRouter();
    const dispatch = useAppDispatch();
    const confirm = useConfirm();
    const isStored = Boolean(findRecord(useDatabase().bullpenPlans, plan.id));

    function openNewBullpen(): void {
        onClose();
        router.push(`/bullpen/new?planId=${plan.id}`);
    }

    async function deletePlan(): Promise<void> {
        const isConfirmed = await confirm({
            title: `Delete “${plan.name}”?`,
            message: 'Bullpens that used this plan keep their pitches and their steps.',
            confirmLabel: 'Delete plan',
            isDestructive: true,
        });
        if (!isConfirmed) return;
        onClose();
        dispatch(deleteBullpenPlan(plan.id));
    }

    return (
        <Sheet
            title={plan.name}
            subtitle={formatPitchQuantity(countPlanPitches(plan.steps))}
            onClose={onClose}
            footer={
                <Row wraps>
                    <AppButton
                        label={isStored ? 'Edit' : 'Copy and edit'}
                        mode="outlined"
                        onPress={() => onEdit(isStored ? plan : { id: null, name: `${plan.name} copy`, steps: plan.steps })}
                        style={styles.button}
                        testID="edit-plan-button"
                    />
                    <AppButton label="Use this plan" onPress={openNewBullpen} style={styles.button} testID="use-plan-button" />
                </Row>
            }
        >
            <PlanStepList steps={plan.steps} />
            <AppText variant="small" tone="muted">
                A pitch that is not in his arsenal becomes the closest one that is.
            </AppText>
            {isStored && (
                <AppButton label="Delete plan" mode="text" isDestructive onPress={deletePlan} testID="delete-plan-button" />
            )}
        </Sheet>
    );
}

const styles = StyleSheet.create({
    button: { flexGrow: 1 },
});
