import { useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { formatQuantity } from '../../domain/labels';
import { MEANING_OPTIONS, type CodedValue } from '../../importers/codedValues';
import { AppButton, ListRow, PickerSheet, Sheet } from '../common';
import { FIELD_LABELS } from './importLabels';
import { MappedValue } from './MappedValue';

interface ValuesSheetProps {
    values: readonly CodedValue[];
    onAssign: (value: CodedValue, meaningId: string) => void;
    onClose: () => void;
}

export function ValuesSheet({ values, onAssign, onClose }: ValuesSheetProps): ReactNode {
    const [pickedValue, setPickedValue] = useState<CodedValue | null>(null);
    return (
        <Sheet
            title="Words and codes"
            subtitle="What does each mean in this file?"
            scrolls={false}
            onClose={onClose}
            footer={<AppButton label="Done" onPress={onClose} />}
        >
            <FlatList
                data={values}
                keyExtractor={({ field, text }) => `${field} ${text}`}
                renderItem={({ item }) => (
                    <ListRow
                        title={item.label}
                        description={`${FIELD_LABELS[item.field]} · ${formatQuantity(item.rowCount, 'row')}`}
                        trailing={<MappedValue label={item.meaning?.label ?? 'Choose'} tone={item.meaning ? 'info' : 'warning'} />}
                        onPress={() => setPickedValue(item)}
                    />
                )}
            />
            {pickedValue && (
                <PickerSheet
                    title={`${pickedValue.label} means`}
                    options={Object.entries(MEANING_OPTIONS[pickedValue.field]).map(([id, title]) => ({ id, title }))}
                    selectedId={pickedValue.meaning?.id}
                    onSelect={(meaningId) => onAssign(pickedValue, meaningId)}
                    onClose={() => setPickedValue(null)}
                />
            )}
        </Sheet>
    );
}
