import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../domain/count';
import type { PracticeScenario } from '../../domain/model';
import { describeGameSituation } from '../../domain/practice';
import { useConfirm } from '../../hooks/useConfirm';
import { useAppDispatch } from '../../hooks/useStore';
import { deleteScenario } from '../../state/practice/practiceThunks';
import { SPACING } from '../../styles/metrics';
import { ActionCard, CardBadge } from '../cardList';
import { AppIcon, AppText, StatusChip, Touchable, useCardStyle } from '../common';
import { getScoreTone } from './scoreTone';

interface ScenarioCardProps {
    scenario: PracticeScenario;
    latestScore: number | undefined;
    onPress: () => void;
    /** Absent for a built-in scenario, which cannot be edited or deleted. */
    onEdit?: () => void;
}

export function ScenarioCard({ scenario, latestScore, onPress, onEdit }: ScenarioCardProps): ReactNode {
    const dispatch = useAppDispatch();
    const confirm = useConfirm();
    const cardStyle = useCardStyle();

    async function confirmDeletion(): Promise<void> {
        const isConfirmed = await confirm({
            title: `Delete “${scenario.title}”?`,
            message: 'The situation and your scores on it will be removed.',
            confirmLabel: 'Delete situation',
            isDestructive: true,
        });
        if (isConfirmed) dispatch(deleteScenario(scenario.id));
    }

    const content = (
        <>
            <CardBadge text={formatCount(scenario)} />
            <View style={styles.details}>
                <AppText weight="medium">{scenario.title}</AppText>
                <AppText variant="small" tone="muted">
                    {describeGameSituation(scenario)}
                </AppText>
            </View>
            {latestScore !== undefined && <StatusChip label={`${Math.round(latestScore)} pts`} tone={getScoreTone(latestScore)} />}
        </>
    );
    if (!onEdit) {
        return (
            <Touchable label={null} onPress={() => onPress()} style={[cardStyle, styles.card]} testID="scenario-card">
                {content}
                {latestScore === undefined && <AppIcon name="chevron-right" />}
            </Touchable>
        );
    }
    return (
        <ActionCard
            title={scenario.title}
            menuActions={[{ id: 'edit', label: 'Edit', icon: 'pencil-outline', onPress: onEdit }]}
            onDelete={confirmDeletion}
            onPress={onPress}
            testID="scenario-card"
        >
            {content}
        </ActionCard>
    );
}

const styles = StyleSheet.create({
    card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.list, padding: SPACING.list },
    details: { flex: 1, gap: 2 },
});
