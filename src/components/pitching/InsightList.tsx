import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Insight } from '../../reports/reportParts';
import { RADIUS, SPACING } from '../../styles/metrics';
import { useAppTheme, type StatusTone } from '../../styles/theme';
import { AppIcon, Row, RowText, type IconName } from '../common';

interface InsightListProps {
    insights: readonly Insight[];
    /** Given to every item. */
    testID: string;
}

const INSIGHT_STATUS_TONES: Record<Insight['tone'], StatusTone> = {
    positive: 'success',
    negative: 'warning',
    neutral: 'neutral',
};
const INSIGHT_ICONS: Record<Insight['tone'], IconName> = {
    positive: 'check-bold',
    negative: 'exclamation-thick',
    neutral: 'information-variant',
};

export function InsightList({ insights, testID }: InsightListProps): ReactNode {
    const { status } = useAppTheme();
    return insights.map(({ title, evidence, tone }) => (
        <Row key={title} accessible gap={SPACING.list} style={styles.item} testID={testID}>
            <View style={[styles.marker, { backgroundColor: status[INSIGHT_STATUS_TONES[tone]].fill }]}>
                <AppIcon name={INSIGHT_ICONS[tone]} size={18} tone={INSIGHT_STATUS_TONES[tone]} />
            </View>
            <RowText title={title} description={evidence} />
        </Row>
    ));
}

const styles = StyleSheet.create({
    item: { alignItems: 'flex-start' },
    marker: { width: 32, height: 32, marginTop: 2, borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
});
