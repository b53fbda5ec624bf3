import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LiveBullpen } from '../../../domain/bullpen';
import { formatShortPitchCall } from '../../../domain/labels';
import { formatShortZone } from '../../../domain/zones';
import { SPACING } from '../../../styles/metrics';
import { TARGET_COLORS } from '../../../styles/palette';
import { AppText, Row, useCardStyle } from '../../common';
import { LiveButton } from '../../pitch';
import { PlanBar } from '../PlanBar';
import type { BullpenSelection } from './useBullpenEntry';

interface CallStripProps {
    bullpen: LiveBullpen;
    selection: BullpenSelection;
    onChange: (changes: Partial<BullpenSelection>) => void;
}

function describeProgress({ session, planPosition }: LiveBullpen): string {
    if (!planPosition) return session.planSteps.length > 0 ? 'Plan complete' : 'Tap where each pitch goes';
    const { step, stepIndex, thrownCount } = planPosition;
    const nextStep = session.planSteps[stepIndex + 1];
    const nextText = nextStep ? `then ${nextStep.type} ${formatShortZone(nextStep.zone)}` : 'last step';
    return `${thrownCount + 1} of ${step.pitchCount}, ${nextText}`;
}

/** The next pitch and its target, with the plan's progress. It turns amber while the grid is choosing the target. */
export function CallStrip({ bullpen, selection, onChange }: CallStripProps): ReactNode {
    const { type, intendedZone, isChoosingTarget } = selection;
    const { planSteps } = bullpen.session;
    const color = isChoosingTarget ? TARGET_COLORS.text : undefined;
    const callText = `${formatShortPitchCall({ type, zone: intendedZone })}${intendedZone === null ? ', no target' : ''}`;
    return (
        <View style={[useCardStyle(), styles.card, isChoosingTarget && styles.choosingCard]}>
            <Row gap={SPACING.tight}>
                <View style={styles.text} aria-live="polite">
                    <AppText
                        variant="title"
                        weight="bold"
                        color={color}
                        numberOfLines={1}
                        maxFontSizeMultiplier={1}
                        testID="bullpen-call"
                    >
                        {isChoosingTarget ? 'Tap the target' : callText}
                    </AppText>
                    <AppText variant="caption" tone="muted" color={color} numberOfLines={1} testID="plan-progress">
                        {isChoosingTarget ? 'It stays until you change it' : describeProgress(bullpen)}
                    </AppText>
                </View>
                <LiveButton
                    icon={isChoosingTarget ? 'close' : 'crosshairs'}
                    caption={isChoosingTarget ? 'Cancel' : 'Target'}
                    label={isChoosingTarget ? 'Cancel' : 'Set target'}
                    onPress={() => onChange({ isChoosingTarget: !isChoosingTarget })}
                    testID="set-target-button"
                />
                <LiveButton
                    icon="crosshairs-off"
                    caption="Clear"
                    label="Clear target"
                    disabled={intendedZone === null && !isChoosingTarget}
                    onPress={() => onChange({ intendedZone: null, isChoosingTarget: false })}
                    testID="clear-target-button"
                />
            </Row>
            {planSteps.length > 0 && (
                <View style={isChoosingTarget && styles.hidden}>
                    <PlanBar steps={planSteps} thrownCount={bullpen.pitches.length} />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    card: {
        height: 66,
        justifyContent: 'center',
        gap: SPACING.tight,
        paddingLeft: SPACING.livePage,
        paddingRight: SPACING.liveGap,
    },
    choosingCard: { backgroundColor: TARGET_COLORS.fill, borderColor: TARGET_COLORS.fill },
    text: { flex: 1, gap: 2 },
    hidden: { opacity: 0 },
});
