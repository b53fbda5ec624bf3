import sum from 'lodash/sum';
import { useContext, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import type { Table, TableCell } from '../../reports/reportParts';
import { SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { AppText, FontScaleLimitContext } from './AppText';
import { Row } from './Row';
import { listMinColumnWidths, splitTableCell } from './tableColumnWidths';

interface DataTableProps {
    /** A phone fits the label column and up to five others. */
    table: Table;
    testID?: string;
}

interface BodyCellProps {
    cell: TableCell;
    isLabel: boolean;
    style: ViewStyle | undefined;
}

function BodyCell({ cell, isLabel, style }: BodyCellProps): ReactNode {
    const { value, detail } = splitTableCell(cell);
    const align = isLabel ? 'left' : 'right';
    return (
        <View role={isLabel ? 'rowheader' : 'cell'} style={style}>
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

/** When the columns do not fit side by side, each row's label moves to a line above its values. */
export function DataTable({ table, testID }: DataTableProps): ReactNode {
    const { colors } = useAppTheme();
    const fontScale = Math.min(useWindowDimensions().fontScale, useContext(FontScaleLimitContext));
    const [width, setWidth] = useState(Infinity);
    const minWidths = listMinColumnWidths(table, fontScale);
    const isStacked = sum(minWidths) + SPACING.tight * (minWidths.length - 1) > width;
    const cellStyles = minWidths.map((minWidth, index): ViewStyle => ({
        flexBasis: isStacked && index === 0 ? '100%' : minWidth,
        flexGrow: index === 0 ? 2 : 1,
    }));
    return (
        <View role="table" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} testID={testID}>
            <Row role="row" gap={SPACING.tight} wraps style={styles.headerRow}>
                {table.columns.map((column, index) => (
                    <AppText
                        key={index}
                        role="columnheader"
                        variant="caption"
                        weight="medium"
                        tone="muted"
                        align={index === 0 ? 'left' : 'right'}
                        style={cellStyles[index]}
                    >
                        {column}
                    </AppText>
                ))}
            </Row>
            {table.rows.map((row, rowIndex) => (
                <Row
                    key={rowIndex}
                    role="row"
                    gap={SPACING.tight}
                    wraps
                    style={[styles.bodyRow, { borderColor: colors.outlineVariant }]}
                >
                    {row.map((cell, index) => (
                        <BodyCell key={index} cell={cell} isLabel={index === 0} style={cellStyles[index]} />
                    ))}
                </Row>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    headerRow: { paddingBottom: SPACING.inline, alignItems: 'flex-end' },
    bodyRow: { paddingVertical: SPACING.inline, borderTopWidth: 1 },
});
