import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import type { LiveBullpen } from '../../../domain/bullpen';
import { useHaptics } from '../../../hooks/useHaptics';
import { useAppDispatch } from '../../../hooks/useStore';
import { undoBullpenPitch } from '../../../state/bullpens/bullpenThunks';
import { setPitchVelocities } from '../../../state/games/gameEditThunks';
import { SPACING } from '../../../styles/metrics';
import { AppText, Row } from '../../common';
import { UndoButton, VelocityButton, VelocitySheet } from '../../pitch';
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
    const announcement = pitch ? `${formatBullpenPitch(pitch)}. ${describeAccuracy(pitch, bullpen)}` : 'No pitches yet';
    useEffect(() => AccessibilityInfo.announceForAccessibility(announcement), [announcement]);

    function undoPitch(): void {
        dispatch(undoBullpenPitch(sessionId));
        playHaptic('selection');
    }

    return (
        <Row gap={SPACING.liveGap}>
            <UndoButton disabled={!pitch} onPress={undoPitch} />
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
            <VelocityButton velocity={pitch?.velocity ?? null} disabled={!pitch} onPress={() => setIsVelocityOpen(true)} />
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
