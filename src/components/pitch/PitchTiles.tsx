import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../domain/count';
import { getEntryResult, type ChartedAppearance } from '../../domain/game';
import { describePitch, SHORT_RESULT_LABELS } from '../../domain/labels';
import { formatShortZone } from '../../domain/zones';
import { RADIUS, SPACING } from '../../styles/metrics';
import { RESULT_COLORS } from '../../styles/palette';
import { useAppTheme } from '../../styles/theme';
import { AppText } from '../common';

interface PitchTilesProps {
    charted: ChartedAppearance;
}

/** A plate appearance as a strip of tiles: count, type, result, velocity and zone. */
export function PitchTiles({ charted }: PitchTilesProps): ReactNode {
    const { colors } = useAppTheme();
    return (
        <View style={styles.strip}>
            {charted.pitches.map((pitch) => {
                const result = getEntryResult(pitch, charted);
                const { fill, text } = RESULT_COLORS[result];
                return (
                    <View
                        key={pitch.id}
                        accessible
                        role="img"
                        aria-label={`${formatCount(pitch)}: ${describePitch(pitch, result)}`}
                        style={[styles.tile, { borderColor: colors.outline }]}
                        testID="pitch-tile"
                    >
                        <AppText
                            variant="caption"
                            weight="bold"
                            align="center"
                            color={text}
                            style={[styles.result, { backgroundColor: fill }]}
                        >
                            {formatCount(pitch)} {SHORT_RESULT_LABELS[result]}
                        </AppText>
                        <AppText variant="label" weight="bold" align="center" style={styles.line}>
                            {pitch.velocity === null ? pitch.type : `${pitch.type} ${Math.round(pitch.velocity)}`}
                        </AppText>
                        <AppText variant="caption" tone="muted" align="center" style={styles.line}>
                            {pitch.zone === null ? 'not seen' : formatShortZone(pitch.zone)}
                        </AppText>
                    </View>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    strip: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.tight },
    tile: { minWidth: 74, gap: 2, paddingBottom: 4, borderWidth: 1, borderRadius: RADIUS.control, overflow: 'hidden' },
    result: { padding: 3 },
    line: { paddingHorizontal: 2 },
});
