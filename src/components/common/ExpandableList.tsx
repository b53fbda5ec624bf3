import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../styles/metrics';
import { AppButton } from './AppButton';

interface ExpandableListProps<Item> {
    items: readonly Item[];
    initialCount: number;
    /** The label of the button, which is followed by the number of hidden items. */
    moreLabel: string;
    /** Must return a keyed element. */
    renderItem: (item: Item, index: number) => ReactNode;
}

const PAGE_SIZE = 10;

/** A list inside a card. It renders `initialCount` items, and one more page for each press of its button. */
export function ExpandableList<Item>({ items, initialCount, moreLabel, renderItem }: ExpandableListProps<Item>): ReactNode {
    const [pageCount, setPageCount] = useState(0);
    const visibleCount = initialCount + pageCount * PAGE_SIZE;
    return (
        <>
            {items.slice(0, visibleCount).map(renderItem)}
            {items.length > visibleCount && (
                <AppButton
                    label={`${moreLabel} (${items.length - visibleCount})`}
                    mode="text"
                    icon="chevron-down"
                    style={styles.button}
                    onPress={() => setPageCount(pageCount + 1)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    button: { marginVertical: -SPACING.inline },
});
