import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { CHART_FIELDS, type FileMapping } from '../../domain/model';
import { assignMeaning, listCodedValues } from '../../importers/codedValues';
import type { TableReading } from '../../importers/ImportSession';
import { ListRow, SectionCard } from '../common';
import { ColumnsSheet } from './ColumnsSheet';
import { MappedValue } from './MappedValue';
import { ValuesSheet } from './ValuesSheet';

interface MappingCardProps {
    reading: TableReading;
    mapping: FileMapping;
    onChange: (mapping: FileMapping) => void;
}

export function MappingCard({ reading, mapping, onChange }: MappingCardProps): ReactNode {
    const { table, conventions, isMappingRemembered } = reading;
    const [openSheet, setOpenSheet] = useState<'columns' | 'values' | null>(null);
    const values = useMemo(() => listCodedValues(conventions, mapping), [conventions, mapping]);
    const unknownCount = values.filter(({ meaning }) => meaning === null).length;
    const usedColumnCount = CHART_FIELDS.filter((field) => field in table.columns).length;
    if (!table.format.isChart && values.length === 0) return null;
    return (
        <SectionCard
            title="How it is read"
            subtitle={
                isMappingRemembered ? 'Using your choices from last time.' : 'Corrections are remembered for files like this.'
            }
        >
            <View>
                {table.format.isChart && (
                    <ListRow
                        icon="table-column"
                        title="Columns"
                        description={`${usedColumnCount} of ${table.headers.length} in use`}
                        onPress={() => setOpenSheet('columns')}
                        testID="import-columns-button"
                    />
                )}
                {values.length > 0 && (
                    <ListRow
                        icon="alphabetical-variant"
                        title="Words and codes"
                        description={`${values.length - unknownCount} of ${values.length} understood`}
                        trailing={unknownCount > 0 ? <MappedValue label="Check" tone="warning" /> : undefined}
                        onPress={() => setOpenSheet('values')}
                        testID="import-values-button"
                    />
                )}
            </View>
            {openSheet === 'columns' && (
                <ColumnsSheet
                    table={table}
                    onAssign={(field, columnIndex) =>
                        onChange({ ...mapping, columns: { ...mapping.columns, [field]: columnIndex } })
                    }
                    onClose={() => setOpenSheet(null)}
                />
            )}
            {openSheet === 'values' && (
                <ValuesSheet
                    values={values}
                    onAssign={(value, meaningId) => onChange(assignMeaning(mapping, value, meaningId))}
                    onClose={() => setOpenSheet(null)}
                />
            )}
        </SectionCard>
    );
}
