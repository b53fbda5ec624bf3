import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatPitchQuantity } from '../../domain/labels';
import { RADIUS } from '../../styles/metrics';
import { SCOREBOARD_COLORS } from '../../styles/palette';
import { AppText } from '../common';

interface PitchCountChipProps {
    pitchCount: number;
    limit: number | null;
    level: 'normal' | 'warning' | 'limit';
}

/** The pitch count on a scoreboard: amber near the limit and red at it. */
export function PitchCountChip({ pitchCount, limit, level }: PitchCountChipProps): ReactNode {
    const { fill, text } = SCOREBOARD_COLORS[`${level}Chip`];
    return (
        <View style={[styles.chip, { backgroundColor: fill }]} testID="pitch-count-chip">
            <AppText
                variant="title"
                weight="bold"
                color={text}
                aria-label={limit === null ? formatPitchQuantity(pitchCount) : `${pitchCount} of ${formatPitchQuantity(limit)}`}
            >
                {limit === null ? pitchCount : `${pitchCount}/${limit}`}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    chip: { minWidth: 60, alignItems: 'center', paddingHorizontal: 6, paddingVertical: 5, borderRadius: RADIUS.control },
});
