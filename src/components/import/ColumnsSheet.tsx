import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { CHART_FIELDS, type ChartField } from '../../domain/model';
import { quoteCell } from '../../importers/csv/cells';
import type { SourceTable } from '../../importers/rows/sourceTable';
import { AppButton, ListRow, PickerSheet, Sheet } from '../common';
import { FIELD_LABELS } from './importLabels';
import { MappedValue } from './MappedValue';

interface ColumnsSheetProps {
    table: SourceTable;
    /** A null `columnIndex` leaves the field unread. */
    onAssign: (field: ChartField, columnIndex: number | null) => void;
    onClose: () => void;
}

const NO_COLUMN_ID = 'none';

export function ColumnsSheet({ table, onAssign, onClose }: ColumnsSheetProps): ReactNode {
    const [pickedField, setPickedField] = useState<ChartField | null>(null);
    const columnOptions = table.headers.map((header, index) => {
        const sample = table.sampleCells[index];
        return {
            id: String(index),
            title: header || `Column ${index + 1}`,
            description: sample ? `Such as ${quoteCell(sample)}` : undefined,
        };
    });
    const findOption = (field: ChartField): (typeof columnOptions)[number] | undefined =>
        columnOptions[table.columns[field]?.[0] ?? -1];
    return (
        <Sheet
            title="Columns"
            subtitle="Which column of your chart holds each?"
            onClose={onClose}
            footer={<AppButton label="Done" onPress={onClose} />}
        >
            <View>
                {CHART_FIELDS.map((field) => (
                    <ListRow
                        key={field}
                        title={FIELD_LABELS[field]}
                        description={findOption(field)?.description}
                        trailing={
                            <MappedValue label={findOption(field)?.title ?? 'None'} tone={findOption(field) ? 'info' : 'neutral'} />
                        }
                        onPress={() => setPickedField(field)}
                        testID={`import-column-${field}`}
                    />
                ))}
            </View>
            {pickedField && (
                <PickerSheet
                    title={FIELD_LABELS[pickedField]}
                    options={[{ id: NO_COLUMN_ID, title: 'Not in this chart' }, ...columnOptions]}
                    selectedId={findOption(pickedField)?.id ?? NO_COLUMN_ID}
                    onSelect={(id) => onAssign(pickedField, id === NO_COLUMN_ID ? null : Number(id))}
                    onClose={() => setPickedField(null)}
                />
            )}
        </Sheet>
    );
}
