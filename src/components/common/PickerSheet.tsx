import { useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { Divider } from 'react-native-paper';
import { filterByQuery } from '../../domain/search';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { ListRow } from './ListRow';
import { SearchField } from './SearchField';
import { Sheet, type SheetProps } from './Sheet';

export interface PickerOption {
    readonly id: string;
    readonly title: string;
    readonly description?: string;
    /** Non-interactive content at the end of the row, such as a status chip. */
    readonly trailing?: ReactNode;
}

interface PickerSheetProps extends Pick<SheetProps, 'title' | 'subtitle' | 'footer' | 'onClose'> {
    options: readonly PickerOption[];
    selectedId?: string | null;
    emptyMessage?: string;
    /** Called after `onClose`. */
    onSelect: (id: string) => void;
}

const MIN_SEARCHABLE_OPTION_COUNT = 10;

/** A virtualised single-choice list, with search when it is long. */
export function PickerSheet({
    options,
    selectedId,
    emptyMessage = 'Nothing to choose from yet.',
    onSelect,
    ...sheetProps
}: PickerSheetProps): ReactNode {
    const [query, setQuery] = useState('');
    const matches = filterByQuery(options, query, ({ title, description = '' }) => `${title} ${description}`);

    function selectOption(id: string): void {
        sheetProps.onClose();
        onSelect(id);
    }

    return (
        <Sheet {...sheetProps} scrolls={false} testID="picker-sheet">
            {options.length >= MIN_SEARCHABLE_OPTION_COUNT && <SearchField label="Search" onChange={setQuery} />}
            <FlatList
                data={matches}
                keyboardShouldPersistTaps="handled"
                ItemSeparatorComponent={() => <Divider />}
                ListEmptyComponent={<AppText tone="muted">{options.length > 0 ? 'No match.' : emptyMessage}</AppText>}
                renderItem={({ item }) => (
                    <ListRow
                        title={item.title}
                        description={item.description}
                        leading={<AppIcon name={item.id === selectedId ? 'radiobox-marked' : 'radiobox-blank'} tone="primary" />}
                        trailing={item.trailing ?? null}
                        onPress={() => selectOption(item.id)}
                    />
                )}
            />
        </Sheet>
    );
}
