import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatOutingDay } from '../../domain/calendar';
import { findRecord, getOutingLog } from '../../domain/database';
import { getGameScore } from '../../domain/game';
import { formatPitchQuantity } from '../../domain/labels';
import type { Game } from '../../domain/model';
import { EMPTY_VALUE_TEXT } from '../../domain/rate';
import { GAME_RESULT_LABELS, getGameResult, type GameResult } from '../../domain/roster';
import { useDatabase } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { SPACING } from '../../styles/metrics';
import type { StatusTone } from '../../styles/theme';
import { ActionCard, type MenuAction } from '../cardList';
import { AppText, StatusChip } from '../common';
import { DAMAGED_OUTING_TEXT, useIsOutingDamaged } from '../recovery/useIsOutingDamaged';
import { useDeleteGame } from './useDeleteGame';

interface GameCardProps {
    game: Game;
}

const RESULT_TONES: Record<GameResult, StatusTone> = {
    active: 'info',
    win: 'success',
    loss: 'error',
    tie: 'neutral',
    unscored: 'neutral',
};

export function GameCard({ game }: GameCardProps): ReactNode {
    const router = useRouter();
    const database = useDatabase();
    const deleteGame = useDeleteGame();
    const { pitches } = getOutingLog(database.outings, game.id);
    const { ourRuns, theirRuns } = getGameScore(database, game);
    const result = getGameResult(game);
    const scoreText = result === 'unscored' ? EMPTY_VALUE_TEXT : `${ourRuns}-${theirRuns}`;
    const title = `vs ${game.opponent}`;
    const today = useToday();
    const pitchText = useIsOutingDamaged(game.id) ? DAMAGED_OUTING_TEXT : formatPitchQuantity(pitches.length);
    const facts = [formatOutingDay(game.date, today), game.level, pitchText].filter(Boolean);
    const pitcherIds = [...new Set(pitches.map(({ pitcherId }) => pitcherId))];
    const pitcherNames = pitcherIds.flatMap((pitcherId) => findRecord(database.pitchers, pitcherId)?.name ?? []);
    const menuActions: MenuAction[] = [
        { id: 'report', label: 'Game report', icon: 'chart-box-outline', onPress: () => router.push(`/game/${game.id}/report`) },
        { id: 'log', label: 'Pitch log', icon: 'format-list-numbered', onPress: () => router.push(`/game/${game.id}/log`) },
        { id: 'export', label: 'Export', icon: 'export-variant', onPress: () => router.push(`/export?report=game&id=${game.id}`) },
    ];
    return (
        <ActionCard
            title={title}
            menuActions={menuActions}
            onDelete={() => deleteGame(game.id)}
            onPress={() => router.push(`/game/${game.id}/${game.status === 'active' ? 'live' : 'report'}`)}
            testID="game-card"
        >
            <View style={styles.details}>
                <AppText variant="title">{title}</AppText>
                <AppText variant="small" tone="muted">
                    {facts.join(' · ')}
                </AppText>
                {pitcherNames.length > 0 && (
                    <AppText variant="small" tone="muted">
                        {pitcherNames.join(', ')}
                    </AppText>
                )}
            </View>
            <View style={styles.result}>
                <AppText variant="figure">{scoreText}</AppText>
                <StatusChip label={GAME_RESULT_LABELS[result]} tone={RESULT_TONES[result]} />
            </View>
        </ActionCard>
    );
}

const styles = StyleSheet.create({
    details: { flex: 1, gap: 2, paddingLeft: SPACING.tight },
    result: { alignItems: 'center', gap: 2, minWidth: 56 },
});
