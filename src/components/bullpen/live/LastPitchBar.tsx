import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import type { LiveBullpen } from '../../../domain/bullpen';
import { useHaptics } from '../../../hooks/useHaptics';
import { useAppDispatch } from '../../../hooks/useStore';
import { undoBullpenPitch } from '../../../state/bullpens/bullpenThunks';
import { setPitchVelocities } from '../../../state/games/gameEditThunks';
import { SPACING } from '../../../styles/metrics';
import { AppText, Row } from '../../common';
import { LiveButton, VelocitySheet } from '../../pitch';
import { describeAccuracy, formatBullpenPitch } from './pitchText';

interface LastPitchBarProps {
    bullpen: LiveBullpen;
}

/** The last pitch, its velocity, and Undo. */
export function LastPitchBar({ bullpen }: LastPitchBarProps): ReactNode {
    const dispatch = useAppDispatch();
    const playHaptic = useHaptics();
    const [isVelocityOpen, setIsVelocityOpen] = useState(false);
    const sessionId = bullpen.session.id;
    const pitch = bullpen.pitches.at(-1);
    const velocity = pitch?.velocity ? Math.round(pitch.velocity) : null;
    const announcement = pitch ? `${formatBullpenPitch(pitch)}. ${describeAccuracy(pitch, bullpen)}` : 'No pitches yet';
    useEffect(() => AccessibilityInfo.announceForAccessibility(announcement), [announcement]);

    function undoPitch(): void {
        dispatch(undoBullpenPitch(sessionId));
        playHaptic('selection');
    }

    return (
        <Row gap={SPACING.liveGap}>
            <LiveButton
                icon="undo"
                caption="Undo"
                label="Undo"
                tone="error"
                disabled={!pitch}
                onPress={undoPitch}
                testID="undo-button"
            />
            <View accessible style={styles.text} testID="last-pitch">
                <AppText variant="label" numberOfLines={1}>
                    {pitch ? formatBullpenPitch(pitch) : 'No pitches yet'}
                </AppText>
                {pitch && (
                    <AppText variant="caption" tone="muted" numberOfLines={1}>
                        {describeAccuracy(pitch, bullpen)}
                    </AppText>
                )}
            </View>
            <LiveButton
                icon="speedometer"
                value={velocity}
                caption="mph"
                label={velocity === null ? 'Add velocity in mph' : `Velocity ${velocity} mph. Change`}
                disabled={!pitch}
                onPress={() => setIsVelocityOpen(true)}
                testID="velocity-button"
            />
            {isVelocityOpen && pitch && (
                <VelocitySheet
                    subtitle={formatBullpenPitch(pitch)}
                    initialVelocity={pitch.velocity}
                    onSave={(velocity) =>
                        dispatch(setPitchVelocities({ outingId: sessionId, velocities: { [pitch.id]: velocity } }))
                    }
                    onClose={() => setIsVelocityOpen(false)}
                />
            )}
        </Row>
    );
}

const styles = StyleSheet.create({
    text: { flex: 1, gap: 2, paddingLeft: SPACING.tight },
});
