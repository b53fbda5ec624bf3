import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatQuantity } from '../../../domain/labels';
import { listRestRanges, listRuleSetNotes, type RuleSet } from '../../../domain/rest';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { useAppTheme } from '../../../styles/theme';
import { AppIcon, AppText, Row } from '../../common';

interface RuleSetDetailsProps {
    ruleSet: RuleSet;
}

/** The pitch tiers as tiles, then the other rules in words. */
export function RuleSetDetails({ ruleSet }: RuleSetDetailsProps): ReactNode {
    const { colors } = useAppTheme();
    const ranges = listRestRanges(ruleSet.restRules);
    return (
        <>
            {ranges.length > 0 && (
                <Row wraps gap={SPACING.tight}>
                    {ranges.map(({ label, restDays }) => (
                        <View
                            key={label}
                            accessible
                            style={[styles.tile, { backgroundColor: colors.surfaceVariant }]}
                            testID="rest-tier"
                        >
                            <AppText variant="label" weight="bold">
                                {label}
                            </AppText>
                            <AppText variant="caption" tone="muted">
                                {restDays === 0 ? 'No rest' : formatQuantity(restDays, 'day')}
                            </AppText>
                        </View>
                    ))}
                </Row>
            )}
            {listRuleSetNotes(ruleSet).map((note) => (
                <Row key={note}>
                    <AppIcon name="check" size={18} tone="primary" />
                    <AppText variant="small" style={styles.note}>
                        {note}
                    </AppText>
                </Row>
            ))}
        </>
    );
}

const styles = StyleSheet.create({
    tile: {
        flexGrow: 1,
        alignItems: 'center',
        gap: 2,
        paddingVertical: 10,
        paddingHorizontal: 2,
        minWidth: 48,
        borderRadius: RADIUS.control,
    },
    note: { flex: 1 },
});
