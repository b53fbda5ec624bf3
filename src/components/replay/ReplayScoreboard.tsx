import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../domain/count';
import { isGameEvent } from '../../domain/game';
import { getHitterName, getPitcherName } from '../../domain/gameEditing';
import { formatOrdinal } from '../../domain/labels';
import { useDatabase } from '../../hooks/useStore';
import type { ReplayFrame } from '../../reports/game/replayFrames';
import { RADIUS, SPACING } from '../../styles/metrics';
import { SCOREBOARD_COLORS } from '../../styles/palette';
import { AppText, Row } from '../common';
import { BaseDiamond, ScoreboardFigure } from '../pitch';

interface ReplayScoreboardProps {
    frame: ReplayFrame;
}

/** Shows the situation in which a pitch was thrown, or the one that an event left. */
export function ReplayScoreboard({ frame: { step, span } }: ReplayScoreboardProps): ReactNode {
    const database = useDatabase();
    const state = isGameEvent(step.entry) && !step.appearance ? step.after : step.before;
    const figures = {
        Inning: formatOrdinal(state.inning),
        Count: formatCount(state),
        Outs: state.outs,
        'Runs in': state.theirRuns,
    };
    return (
        <View style={styles.board}>
            <Row style={styles.figures}>
                {Object.entries(figures).map(([label, value]) => (
                    <ScoreboardFigure key={label} label={label} value={value} testID={`replay-${label}`} />
                ))}
                <BaseDiamond
                    runners={state.runners}
                    width={52}
                    outlineColor={SCOREBOARD_COLORS.text}
                    occupiedColor={SCOREBOARD_COLORS.out}
                />
            </Row>
            <AppText variant="label" align="center" color={SCOREBOARD_COLORS.text} style={styles.matchup}>
                {`${getPitcherName(database, state.pitcherId)}  vs  ${getHitterName(database, span.appearance.hitterId)}`}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    board: { borderRadius: RADIUS.card, backgroundColor: SCOREBOARD_COLORS.background, overflow: 'hidden' },
    figures: { paddingVertical: SPACING.inline, paddingRight: SPACING.page },
    matchup: { padding: SPACING.inline, backgroundColor: SCOREBOARD_COLORS.inset },
});
