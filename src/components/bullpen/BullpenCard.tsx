import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatOutingDay } from '../../domain/calendar';
import { getOutingLog, getRecord, type Database } from '../../domain/database';
import { formatPitchQuantity } from '../../domain/labels';
import type { BullpenSession } from '../../domain/model';
import { formatPlayerName } from '../../domain/players';
import { formatRate, formatSample } from '../../domain/rate';
import { computeCommandRate } from '../../domain/statistics';
import { useToday } from '../../hooks/useToday';
import { SPACING } from '../../styles/metrics';
import { ActionCard, type MenuAction } from '../cardList';
import { AppText, Row } from '../common';
import { DAMAGED_OUTING_TEXT, useIsOutingDamaged } from '../recovery/useIsOutingDamaged';
import { RestStatusChip } from '../rest/RestStatusChip';
import { useDeleteBullpen } from './useDeleteBullpen';

interface BullpenCardProps {
    database: Database;
    session: BullpenSession;
    showsRestStatus: boolean;
}

export function BullpenCard({ database, session, showsRestStatus }: BullpenCardProps): ReactNode {
    const router = useRouter();
    const today = useToday();
    const deleteBullpen = useDeleteBullpen();
    const { id, pitcherId } = session;
    const { pitches } = getOutingLog(database.outings, id);
    const commandRate = computeCommandRate(pitches);
    const title = formatPlayerName(getRecord(database.pitchers, pitcherId));
    const isDamaged = useIsOutingDamaged(id);
    const pitchText = isDamaged ? DAMAGED_OUTING_TEXT : formatPitchQuantity(pitches.length);
    const facts = [formatOutingDay(session.date, today), pitchText, session.planName].filter(Boolean);
    const menuActions: MenuAction[] = [
        { id: 'summary', label: 'Summary', icon: 'chart-box-outline', onPress: () => router.push(`/bullpen/${id}/summary`) },
        { id: 'export', label: 'Export', icon: 'export-variant', onPress: () => router.push(`/export?report=bullpen&id=${id}`) },
    ];
    return (
        <ActionCard
            title={title}
            menuActions={menuActions}
            onDelete={() => deleteBullpen(session)}
            onPress={() => router.push(`/bullpen/${id}/${session.status === 'active' ? 'live' : 'summary'}`)}
            testID="bullpen-card"
        >
            <View style={styles.content}>
                <Row>
                    <View style={styles.details}>
                        <AppText variant="title">{title}</AppText>
                        <AppText variant="small" tone="muted">
                            {facts.join(' · ')}
                        </AppText>
                    </View>
                    <View style={styles.command}>
                        <AppText variant="figure">{formatRate(commandRate)}</AppText>
                        <AppText variant="caption" tone="muted">
                            {commandRate.total > 0 ? `hit ${formatSample(commandRate)}` : !isDamaged && 'no targets'}
                        </AppText>
                    </View>
                </Row>
                {showsRestStatus && (
                    <Row>
                        <RestStatusChip pitcherId={pitcherId} />
                    </Row>
                )}
            </View>
        </ActionCard>
    );
}

const styles = StyleSheet.create({
    content: { flex: 1, gap: SPACING.inline, paddingLeft: SPACING.tight },
    details: { flex: 1, gap: 2 },
    command: { alignItems: 'center', minWidth: 64 },
});
