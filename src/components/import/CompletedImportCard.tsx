import { useRouter, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/metrics';
import { AppButton, AppIcon, AppText, SectionCard } from '../common';
import { TotalFigures } from './TotalFigures';
import type { CompletedImport } from './useLastImport';

interface CompletedImportCardProps {
    completedImport: CompletedImport;
    onUndo: () => void;
}

function getDestination({ totals, changes }: CompletedImport): { label: string; href: Href; isTab?: boolean } {
    const [game] = changes.upsert?.games ?? [];
    if (totals.gameCount > 1) return { label: 'See the games', href: '/games' };
    if (game) return { label: 'Open the game report', href: `/game/${game.id}/report` };
    const [session] = changes.upsert?.bullpenSessions ?? [];
    if (session && totals.bullpenCount === 1) return { label: 'Open the bullpen', href: `/bullpen/${session.id}/summary` };
    if (totals.bullpenCount > 0) return { label: 'See bullpens', href: '/bullpen', isTab: true };
    return { label: 'See the roster', href: totals.pitcherCount > 0 ? '/roster/pitchers' : '/roster/hitters', isTab: true };
}

export function CompletedImportCard({ completedImport, onUndo }: CompletedImportCardProps): ReactNode {
    const router = useRouter();
    const { label, href, isTab } = getDestination(completedImport);
    return (
        <SectionCard testID="import-result">
            <View role="status" style={styles.heading}>
                <AppIcon name="check-circle" size={48} tone="success" />
                <AppText variant="headline" align="center" role="heading" aria-level={2}>
                    Imported
                </AppText>
                <AppText tone="muted" align="center" style={styles.fileName}>
                    {completedImport.title}
                </AppText>
            </View>
            <TotalFigures totals={completedImport.totals} />
            <AppButton label={label} onPress={() => (isTab ? router.dismissTo(href) : router.push(href))} />
            <AppButton label="Undo this import" icon="undo" mode="text" onPress={onUndo} testID="import-undo-button" />
        </SectionCard>
    );
}

const styles = StyleSheet.create({
    heading: { alignItems: 'center', gap: SPACING.tight },
    fileName: { alignSelf: 'stretch' },
});
