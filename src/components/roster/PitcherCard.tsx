import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HAND_LABELS } from '../../domain/labels';
import type { Pitcher } from '../../domain/model';
import { formatPlayerBadge } from '../../domain/roster';
import { SPACING } from '../../styles/metrics';
import { ActionCard, CardBadge, type MenuAction } from '../cardList';
import { AppText, StatusChip } from '../common';
import { useDeletePitcher } from '../playerRemoval/useDeletePlayer';
import { RestStatusChip } from '../rest/RestStatusChip';
import { ArsenalTags } from './ArsenalTags';
import { useArchiveAction } from './useArchiveAction';

interface PitcherCardProps {
    pitcher: Pitcher;
    onEdit: () => void;
}

export function PitcherCard({ pitcher, onEdit }: PitcherCardProps): ReactNode {
    const { id, name, throws, arsenal, pitchLimit } = pitcher;
    const router = useRouter();
    const deletePitcher = useDeletePitcher();
    const archiveAction = useArchiveAction(pitcher);
    const facts = [`Throws ${HAND_LABELS[throws].toLowerCase()}`, `Limit ${pitchLimit}`];
    const menuActions: MenuAction[] = [
        { id: 'edit', label: 'Edit', icon: 'pencil-outline', onPress: onEdit },
        { id: 'bullpen', label: 'New bullpen', icon: 'bullseye', onPress: () => router.push(`/bullpen/new?pitcherId=${id}`) },
        { id: 'matchup', label: 'Matchup', icon: 'sword-cross', onPress: () => router.push(`/matchup?pitcherId=${id}`) },
    ];
    return (
        <ActionCard
            title={name}
            menuActions={menuActions}
            swipeAction={archiveAction}
            onDelete={() => deletePitcher(id)}
            onPress={() => router.push(`/pitcher/${id}`)}
            testID="pitcher-card"
        >
            <CardBadge text={formatPlayerBadge(pitcher)} />
            <View style={styles.details}>
                <AppText variant="title">{name}</AppText>
                <AppText variant="small" tone="muted">
                    {facts.join(' · ')}
                </AppText>
                <ArsenalTags types={arsenal} />
                <View style={styles.status}>
                    {pitcher.active ? <RestStatusChip pitcherId={id} /> : <StatusChip label="Archived" icon="archive-outline" />}
                </View>
            </View>
        </ActionCard>
    );
}

const styles = StyleSheet.create({
    details: { flex: 1, gap: 2 },
    status: { alignItems: 'flex-start', marginTop: SPACING.tight },
});
