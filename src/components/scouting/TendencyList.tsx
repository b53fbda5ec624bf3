import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
    describeEvidence,
    describeStrength,
    describeTendency,
    selectLeadingTendencies,
    summarizeTendency,
    type Tendency,
} from '../../domain/scouting';
import { NO_TENDENCY_TEXT } from '../../reports/hitter';
import { SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { AppIcon, AppText, ExpandableList, Row, StatusChip } from '../common';

interface TendencyListProps {
    tendencies: readonly Tendency[];
    initialCount?: number;
}

export function TendencyList({
    tendencies,
    initialCount = selectLeadingTendencies(tendencies).length,
}: TendencyListProps): ReactNode {
    const { colors, status } = useAppTheme();

    function renderTendency(tendency: Tendency, index: number): ReactNode {
        const { isStrong } = tendency;
        return (
            <View
                key={index}
                accessible
                style={[styles.row, { borderColor: isStrong ? status.success.text : colors.outline }]}
                testID="tendency"
            >
                <Row style={styles.heading}>
                    <AppText weight="medium" style={styles.title}>
                        {describeTendency(tendency)}
                    </AppText>
                    <StatusChip label={describeStrength(tendency)} tone={isStrong ? 'success' : 'neutral'} />
                </Row>
                <AppText variant="small" tone="muted">
                    {describeEvidence(tendency)}
                </AppText>
                {tendency.parts.map((part, partIndex) => (
                    <Row key={partIndex} gap={SPACING.tight} style={styles.heading}>
                        <AppIcon name="subdirectory-arrow-right" size={16} />
                        <AppText variant="small" style={styles.title}>
                            {summarizeTendency(part)}
                        </AppText>
                    </Row>
                ))}
            </View>
        );
    }

    if (tendencies.length === 0) return <AppText tone="muted">{NO_TENDENCY_TEXT}</AppText>;
    return (
        <ExpandableList items={tendencies} initialCount={initialCount} moreLabel="More tendencies" renderItem={renderTendency} />
    );
}

const styles = StyleSheet.create({
    row: { gap: 2, paddingLeft: 10, borderLeftWidth: SPACING.tight },
    heading: { alignItems: 'flex-start' },
    title: { flex: 1 },
});
