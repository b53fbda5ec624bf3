import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Table, TableCell } from '../../reports/reportParts';
import { SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { AppText } from './AppText';
import { Row } from './Row';

interface DataTableProps {
    /** A phone fits the label column and up to five others. */
    table: Table;
    testID?: string;
}

interface BodyCellProps {
    cell: TableCell;
    isLabel: boolean;
}

function BodyCell({ cell, isLabel }: BodyCellProps): ReactNode {
    const { value, detail } = typeof cell === 'string' ? { value: cell, detail: undefined } : cell;
    const align = isLabel ? 'left' : 'right';
    return (
        <View role={isLabel ? 'rowheader' : 'cell'} style={isLabel ? styles.labelCell : styles.valueCell}>
            <AppText variant="label" weight={isLabel ? 'medium' : 'regular'} align={align}>
                {value}
            </AppText>
            {detail ? (
                <AppText variant="caption" tone="muted" align={align}>
                    {detail}
                </AppText>
            ) : null}
        </View>
    );
}

export function DataTable({ table, testID }: DataTableProps): ReactNode {
    const { colors } = useAppTheme();
    return (
        <View role="table" testID={testID}>
            <Row role="row" gap={SPACING.tight} style={styles.headerRow}>
                {table.columns.map((column, index) => (
                    <AppText
                        key={index}
                        role="columnheader"
                        variant="caption"
                        weight="medium"
                        tone="muted"
                        align={index === 0 ? 'left' : 'right'}
                        style={index === 0 ? styles.labelCell : styles.valueCell}
                    >
                        {column}
                    </AppText>
                ))}
            </Row>
            {table.rows.map((row, rowIndex) => (
                <Row key={rowIndex} role="row" gap={SPACING.tight} style={[styles.bodyRow, { borderColor: colors.outlineVariant }]}>
                    {row.map((cell, index) => (
                        <BodyCell key={index} cell={cell} isLabel={index === 0} />
                    ))}
                </Row>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    headerRow: { paddingBottom: SPACING.inline, alignItems: 'flex-end' },
    bodyRow: { paddingVertical: SPACING.inline, borderTopWidth: 1 },
    labelCell: { flex: 1.7 },
    valueCell: { flex: 1 },
});
