import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { findRecord } from '../../domain/database';
import { countGamePitches, getGameReplay } from '../../domain/game';
import type { Game } from '../../domain/model';
import { useDatabase } from '../../hooks/useStore';
import { SPACING } from '../../styles/metrics';
import { SCOREBOARD_COLORS } from '../../styles/palette';
import { AppText, Row, Touchable } from '../common';
import { SituationPanel } from '../pitch';

interface ActiveGameCardProps {
    game: Game;
}

const { text: TEXT_COLOR, mutedText: MUTED_COLOR } = SCOREBOARD_COLORS;

export function ActiveGameCard({ game }: ActiveGameCardProps): ReactNode {
    const router = useRouter();
    const database = useDatabase();
    const { state, steps } = getGameReplay(database, game);
    const pitcher = findRecord(database.pitchers, state.pitcherId);
    const pitcherText = pitcher?.name ?? 'No pitcher';
    const workloadText = pitcher
        ? `${countGamePitches(steps, pitcher.id)} of ${pitcher.pitchLimit} pitches`
        : 'Choose one to go on';
    const header = (
        <Row gap={SPACING.list}>
            <View style={styles.heading}>
                <Row gap={6}>
                    <View style={styles.statusDot} />
                    <AppText variant="small" weight="medium" color={MUTED_COLOR}>
                        In progress
                    </AppText>
                </Row>
                <AppText variant="headline" color={TEXT_COLOR}>
                    vs {game.opponent}
                </AppText>
            </View>
            {Object.entries({ Us: state.ourRuns, Them: state.theirRuns }).map(([team, runs]) => (
                <View key={team} style={styles.score}>
                    <AppText variant="caption" weight="medium" color={MUTED_COLOR}>
                        {team}
                    </AppText>
                    <AppText variant="display" color={TEXT_COLOR}>
                        {runs}
                    </AppText>
                </View>
            ))}
        </Row>
    );
    return (
        <Touchable label={null} onPress={() => router.push(`/game/${game.id}/live`)} testID="active-game-card">
            <SituationPanel situation={state} header={header} actionLabel="Resume">
                <AppText weight="medium" color={TEXT_COLOR}>
                    {pitcherText}
                </AppText>
                <AppText variant="small" color={MUTED_COLOR}>
                    {workloadText}
                </AppText>
            </SituationPanel>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    heading: { flex: 1 },
    statusDot: { width: 8, height: 8, borderRadius: 4, backgroundColor: SCOREBOARD_COLORS.ball },
    score: { alignItems: 'center', minWidth: 40 },
});
