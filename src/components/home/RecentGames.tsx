import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sortNewestFirst } from '../../domain/calendar';
import { formatWinLossRecord } from '../../domain/roster';
import { useDatabase } from '../../hooks/useStore';
import { SPACING } from '../../styles/metrics';
import { AppIcon, AppText, Row, SectionCard, SectionHeading } from '../common';
import { GameCard } from '../games/GameCard';

const RECENT_GAME_COUNT = 5;

export function RecentGames(): ReactNode {
    const { games } = useDatabase();
    const recentGames = useMemo(
        () => sortNewestFirst(games.filter(({ status }) => status === 'final')).slice(0, RECENT_GAME_COUNT),
        [games]
    );
    return (
        <>
            <Row wraps style={styles.heading}>
                <SectionHeading title="Recent games" />
                {recentGames.length > 1 && (
                    <AppText variant="small" tone="muted">
                        {formatWinLossRecord(recentGames)}
                    </AppText>
                )}
            </Row>
            {recentGames.map((game) => (
                <GameCard key={game.id} game={game} />
            ))}
            {recentGames.length === 0 && (
                <SectionCard style={styles.emptyCard}>
                    <AppIcon name="scoreboard-outline" size={40} tone="primary" />
                    <AppText tone="muted" align="center">
                        Chart a game to the end, and its score and report appear here.
                    </AppText>
                </SectionCard>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    heading: { alignItems: 'baseline', justifyContent: 'space-between' },
    emptyCard: { alignItems: 'center', padding: SPACING.section },
});
