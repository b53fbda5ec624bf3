import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PlanStep } from '../../../domain/model';
import { SPACING } from '../../../styles/metrics';
import { AppText, StatusChip } from '../../common';
import { CallRow } from '../../pitch';

interface PlanStepListProps {
    steps: readonly PlanStep[];
    currentIndex?: number;
}

export function PlanStepList({ steps, currentIndex }: PlanStepListProps): ReactNode {
    return (
        <View style={styles.list} testID="plan-steps">
            {steps.map((step, index) => (
                <CallRow
                    key={index}
                    position={index + 1}
                    call={step}
                    trailing={
                        <>
                            {index === currentIndex && <StatusChip label="Now" tone="info" />}
                            <AppText variant="label" tone="muted">
                                × {step.pitchCount}
                            </AppText>
                        </>
                    }
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    list: { gap: SPACING.tight },
});
