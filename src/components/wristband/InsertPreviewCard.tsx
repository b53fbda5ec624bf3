import { memo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { formatQuantity } from '../../domain/labels';
import type { WristbandCard } from '../../domain/model';
import { formatInsertZone, formatWindowDimensions, INSERT_LEGEND, INSERT_TYPE_LABELS, layoutInsert } from '../../domain/wristband';
import { RADIUS } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { AppText, FontScaleLimitContext, SectionCard } from '../common';

interface InsertPreviewCardProps {
    card: WristbandCard;
}

/** The player's direction of the card, from a code to its call, larger than in print. */
export const InsertPreviewCard = memo(function InsertPreviewCard({ card }: InsertPreviewCardProps): ReactNode {
    const { colors, header } = useAppTheme();
    const { columnDigits, panels } = layoutInsert(card);
    const headerProps = { variant: 'caption', weight: 'bold', align: 'center', color: header.text } as const;
    return (
        <SectionCard
            title="His insert"
            subtitle={`Fills ${formatQuantity(panels.length, 'window')} of ${formatWindowDimensions(card.windowSize)}. Code 123 is row 12, column 3.`}
        >
            <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.content}>
                <FontScaleLimitContext value={1.15}>
                    <View style={[styles.table, { borderColor: colors.outline }]}>
                        <View style={[styles.row, { backgroundColor: header.fill }]}>
                            <View style={styles.rowLabel} />
                            {columnDigits.map((digit) => (
                                <AppText key={digit} {...headerProps} style={styles.cell}>
                                    {digit}
                                </AppText>
                            ))}
                        </View>
                        {panels.flat().map(({ label, calls }, rowIndex) => (
                            <View
                                key={label}
                                style={[styles.row, rowIndex % 2 === 1 && { backgroundColor: colors.surfaceVariant }]}
                            >
                                <AppText {...headerProps} style={[styles.rowLabel, { backgroundColor: header.fill }]}>
                                    {label}
                                </AppText>
                                {calls.map((call, columnIndex) => (
                                    <AppText key={columnIndex} variant="caption" align="center" style={styles.cell}>
                                        {call && `${INSERT_TYPE_LABELS[call.type]} ${formatInsertZone(call.zone)}`}
                                    </AppText>
                                ))}
                            </View>
                        ))}
                    </View>
                </FontScaleLimitContext>
            </ScrollView>
            <AppText variant="small" tone="muted">
                {INSERT_LEGEND}
            </AppText>
        </SectionCard>
    );
});

const styles = StyleSheet.create({
    content: { flexGrow: 1 },
    table: { flexGrow: 1, borderWidth: 1, borderRadius: RADIUS.control, overflow: 'hidden' },
    row: { flexDirection: 'row' },
    rowLabel: { width: 30, paddingVertical: 5 },
    cell: { flexGrow: 1, width: 50, paddingVertical: 5 },
});
