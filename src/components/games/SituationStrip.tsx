import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../domain/count';
import type { GameState } from '../../domain/game';
import { formatOrdinal } from '../../domain/labels';
import { RADIUS, SPACING } from '../../styles/metrics';
import { SCOREBOARD_COLORS } from '../../styles/palette';
import { AppText, Row } from '../common';
import { BaseDiamond } from '../pitch';

interface SituationStripProps {
    situation: Pick<GameState, 'inning' | 'balls' | 'strikes' | 'outs' | 'runners'>;
}

/** Inning, count, outs and runners in the scoreboard's colours. */
export function SituationStrip({ situation }: SituationStripProps): ReactNode {
    const figures = { Inning: formatOrdinal(situation.inning), Count: formatCount(situation), Outs: situation.outs };
    return (
        <Row gap={0} style={styles.strip} testID="situation-strip">
            {Object.entries(figures).map(([label, value]) => (
                <View key={label} accessible style={styles.cell}>
                    <AppText variant="headline" weight="bold" color={SCOREBOARD_COLORS.text}>
                        {value}
                    </AppText>
                    <AppText variant="caption" color={SCOREBOARD_COLORS.mutedText}>
                        {label}
                    </AppText>
                </View>
            ))}
            <View style={styles.cell}>
                <BaseDiamond
                    runners={situation.runners}
                    width={50}
                    outlineColor={SCOREBOARD_COLORS.mutedText}
                    occupiedColor={SCOREBOARD_COLORS.out}
                />
            </View>
        </Row>
    );
}

const styles = StyleSheet.create({
    strip: { paddingVertical: SPACING.inline, borderRadius: RADIUS.control, backgroundColor: SCOREBOARD_COLORS.inset },
    cell: { flex: 1, alignItems: 'center' },
});
