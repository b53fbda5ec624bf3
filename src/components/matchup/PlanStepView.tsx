import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../domain/count';
import { formatPitchCall, formatShortPitchCall } from '../../domain/labels';
import type { PlanBranch, SequencePlanStep } from '../../reports/matchup';
import { RADIUS, SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { AppIcon, AppText, Row, Touchable } from '../common';
import { CallRow } from '../pitch';

interface PlanStepViewProps {
    /** From 1. */
    position: number;
    step: SequencePlanStep;
    onSelectBranch: (branch: PlanBranch) => void;
    onExplain: () => void;
}

const BRANCH_OPTIONS = [
    { branch: 'afterStrike', label: 'After a strike', endingText: 'Strikeout' },
    { branch: 'afterBall', label: 'After a ball', endingText: 'Walk' },
] as const;

/** One call of the plan, above the calls that follow a strike and a ball. */
export function PlanStepView({ position, step, onSelectBranch, onExplain }: PlanStepViewProps): ReactNode {
    const { colors } = useAppTheme();
    const { call } = step.plan;
    const countText = formatCount(step.plan.count);

    function renderBranch({ branch, label, endingText }: (typeof BRANCH_OPTIONS)[number]): ReactNode {
        const nextCall = step.plan[branch]?.call;
        const isSelected = branch === step.branch;
        const textColor = isSelected ? colors.onPrimaryContainer : colors.onSurfaceVariant;
        return (
            <Touchable
                key={branch}
                role="radio"
                aria-checked={isSelected}
                label={`${label}: ${nextCall ? formatPitchCall(nextCall) : endingText}`}
                onPress={() => onSelectBranch(branch)}
                style={[
                    styles.branch,
                    isSelected
                        ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
                        : { borderColor: colors.outline },
                ]}
            >
                <Row gap={SPACING.tight}>
                    <AppIcon name={isSelected ? 'radiobox-marked' : 'radiobox-blank'} size={14} color={textColor} />
                    <AppText variant="small" weight="bold" color={textColor} style={styles.branchLabel}>
                        {label}
                    </AppText>
                </Row>
                <AppText variant="caption" color={textColor}>
                    {nextCall ? formatShortPitchCall(nextCall) : endingText}
                </AppText>
            </Touchable>
        );
    }

    return (
        <View style={styles.step} testID={`plan-step-${position}`}>
            <Touchable
                label={`${position}. ${formatPitchCall(call)}. ${call.reason}. ${countText}. Why this call`}
                onPress={onExplain}
            >
                <CallRow
                    position={position}
                    call={call}
                    reason={call.reason}
                    trailing={
                        <View style={styles.count}>
                            <AppText variant="title" weight="bold">
                                {countText}
                            </AppText>
                            <AppText variant="caption" weight="medium" tone="primary" style={styles.link}>
                                Why?
                            </AppText>
                        </View>
                    }
                />
            </Touchable>
            <Row role="radiogroup" aria-label={`Result at ${countText}`} gap={6} style={styles.branches}>
                {BRANCH_OPTIONS.map(renderBranch)}
            </Row>
        </View>
    );
}

const styles = StyleSheet.create({
    step: { gap: SPACING.inline, marginBottom: SPACING.tight },
    count: { alignItems: 'center' },
    link: { textDecorationLine: 'underline' },
    branches: { alignItems: 'stretch' },
    branch: { flex: 1, paddingVertical: 6, paddingHorizontal: SPACING.inline, borderWidth: 1, borderRadius: RADIUS.control },
    branchLabel: { flexShrink: 1 },
});
