import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../domain/count';
import type { GameState } from '../../domain/game';
import { formatOrdinal } from '../../domain/labels';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../styles/metrics';
import { SCOREBOARD_COLORS } from '../../styles/palette';
import { AppIcon, AppText, Row } from '../common';
import { BaseDiamond } from './BaseDiamond';
import { ScoreboardFigure } from './ScoreboardFigure';

interface SituationPanelProps {
    situation: Pick<GameState, 'inning' | 'balls' | 'strikes' | 'outs' | 'runners'>;
    header?: ReactNode;
    /** Draws a button beside `children`, for a panel that is pressable as a whole. */
    actionLabel?: string;
    children: ReactNode;
}

const { background, inset, text, mutedText, out } = SCOREBOARD_COLORS;

/** Inning, count, outs and runners in the scoreboard's colours, above `children`. */
export function SituationPanel({ situation, header, actionLabel, children }: SituationPanelProps): ReactNode {
    const figures = { Inning: formatOrdinal(situation.inning), Count: formatCount(situation), Outs: situation.outs };
    return (
        <View style={styles.panel} testID="situation-panel">
            {header}
            <Row gap={0} style={styles.strip}>
                {Object.entries(figures).map(([label, value]) => (
                    <ScoreboardFigure key={label} label={label} value={value} variant="headline" />
                ))}
                <View style={styles.cell}>
                    <BaseDiamond runners={situation.runners} width={50} outlineColor={mutedText} occupiedColor={out} />
                </View>
            </Row>
            <Row>
                <View style={styles.content}>{children}</View>
                {actionLabel !== undefined && (
                    <Row gap={SPACING.tight} style={styles.action}>
                        <AppIcon name="play" size={20} color={inset} />
                        <AppText weight="bold" color={inset}>
                            {actionLabel}
                        </AppText>
                    </Row>
                )}
            </Row>
        </View>
    );
}

const styles = StyleSheet.create({
    panel: { gap: 10, padding: 14, borderRadius: RADIUS.card, backgroundColor: background },
    strip: { paddingVertical: SPACING.inline, borderRadius: RADIUS.control, backgroundColor: inset },
    cell: { flex: 1, alignItems: 'center' },
    content: { flex: 1, gap: 2 },
    action: { minHeight: MIN_TARGET_SIZE, paddingLeft: 14, paddingRight: 20, borderRadius: RADIUS.pill, backgroundColor: text },
});
