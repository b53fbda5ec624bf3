import groupBy from 'lodash/groupBy';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { countPlanPitches, type PlanTemplate } from '../../../domain/bullpen';
import { formatPitchQuantity, PITCH_TYPE_LABELS } from '../../../domain/labels';
import { SPACING } from '../../../styles/metrics';
import { AppText, Row, StatusChip, Touchable, useCardStyle } from '../../common';
import { PlanBar } from '../PlanBar';

interface PlanCardProps {
    plan: PlanTemplate;
    onPress: () => void;
}

export function PlanCard({ plan, onPress }: PlanCardProps): ReactNode {
    const totalText = formatPitchQuantity(countPlanPitches(plan.steps));
    const mixText = Object.entries(groupBy(plan.steps, ({ type }) => PITCH_TYPE_LABELS[type]))
        .map(([label, steps]) => `${label} ${countPlanPitches(steps)}`)
        .join(' · ');
    return (
        <Touchable label={null} onPress={() => onPress()} style={[useCardStyle(), styles.card]} testID="plan-card">
            <Row>
                <AppText variant="title" style={styles.name}>
                    {plan.name}
                </AppText>
                <StatusChip label={totalText} />
            </Row>
            <PlanBar steps={plan.steps} />
            <AppText variant="small" tone="muted">
                {mixText}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    card: { flexGrow: 1, gap: SPACING.inline, padding: SPACING.page },
    name: { flex: 1 },
});
