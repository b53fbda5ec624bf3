import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { formatInteger } from '../../domain/labels';
import { AppButton, SectionCard, Sheet } from '../common';

interface ListCardProps<Item> {
    title: string;
    subtitle?: string;
    items: readonly Item[];
    renderItem: (item: Item) => ReactElement;
    testID?: string;
}

const COLLAPSED_ITEM_COUNT = 4;

/** A card with the first of `items`. The rest open in a virtualised sheet. Renders nothing for an empty list. */
export function ListCard<Item>({ title, subtitle, items, renderItem, testID }: ListCardProps<Item>): ReactNode {
    const [isExpanded, setIsExpanded] = useState(false);
    if (items.length === 0) return null;
    // The button is as high as a row, so a single row is never hidden.
    const visibleItems = items.length > COLLAPSED_ITEM_COUNT + 1 ? items.slice(0, COLLAPSED_ITEM_COUNT) : items;
    return (
        <SectionCard title={title} subtitle={subtitle} testID={testID}>
            <View>
                {visibleItems.map((item, index) => (
                    <Fragment key={index}>
                        {index > 0 && <Divider />}
                        {renderItem(item)}
                    </Fragment>
                ))}
                {visibleItems !== items && (
                    <AppButton label={`Show all ${formatInteger(items.length)}`} mode="text" onPress={() => setIsExpanded(true)} />
                )}
            </View>
            {isExpanded && (
                <Sheet title={title} subtitle={subtitle} scrolls={false} onClose={() => setIsExpanded(false)} testID="list-sheet">
                    <FlatList
                        data={items}
                        keyExtractor={(_item, index) => String(index)}
                        ItemSeparatorComponent={() => <Divider />}
                        renderItem={({ item }) => renderItem(item)}
                        tabIndex={0}
                    />
                </Sheet>
            )}
        </SectionCard>
    );
}
