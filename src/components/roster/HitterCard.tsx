import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeBats, formatQuantity } from '../../domain/labels';
import type { Hitter } from '../../domain/model';
import { formatPlayerName } from '../../domain/players';
import { formatPlayerBadge } from '../../domain/roster';
import { listHitterAppearances } from '../../domain/statistics';
import { useDatabase } from '../../hooks/useStore';
import { ActionCard, CardBadge, type MenuAction } from '../cardList';
import { AppText } from '../common';
import { useDeleteHitter } from '../playerRemoval/useDeletePlayer';
import { useArchiveAction } from './useArchiveAction';

interface HitterCardProps {
    hitter: Hitter;
    onEdit: () => void;
    onMerge: () => void;
}

export function HitterCard({ hitter, onEdit, onMerge }: HitterCardProps): ReactNode {
    const { id, name, bats } = hitter;
    const router = useRouter();
    const deleteHitter = useDeleteHitter();
    const archiveAction = useArchiveAction(hitter);
    const appearanceCount = listHitterAppearances(useDatabase(), id).length;
    const facts = [
        describeBats(bats),
        appearanceCount === 0
            ? 'Not faced yet'
            : `Faced ${appearanceCount === 1 ? 'once' : formatQuantity(appearanceCount, 'time')}`,
    ];
    const menuActions: MenuAction[] = [
        { id: 'edit', label: 'Edit', icon: 'pencil-outline', onPress: onEdit },
        { id: 'matchup', label: 'Matchup', icon: 'sword-cross', onPress: () => router.push(`/matchup?hitterId=${id}`) },
        { id: 'merge', label: 'Merge', description: 'Joins two records of the same hitter', icon: 'call-merge', onPress: onMerge },
    ];
    return (
        <ActionCard
            title={formatPlayerName(hitter)}
            menuActions={menuActions}
            swipeAction={archiveAction}
            onDelete={() => deleteHitter(id)}
            onPress={() => router.push(`/hitter/${id}`)}
            testID="hitter-card"
        >
            <CardBadge text={formatPlayerBadge(hitter)} />
            <View style={styles.details}>
                <AppText variant="title">{name}</AppText>
                <AppText variant="small" tone="muted">
                    {facts.join(' · ')}
                </AppText>
            </View>
        </ActionCard>
    );
}

const styles = StyleSheet.create({
    details: { flex: 1, gap: 2 },
});
