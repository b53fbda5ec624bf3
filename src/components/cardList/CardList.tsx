import chunk from 'lodash/chunk';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import type { Identified } from '../../domain/database';
import { useIsTablet } from '../../hooks/useIsTablet';
import { SPACING } from '../../styles/metrics';
import { AppText, getPageStyle, Row } from '../common';

export interface CardGroup<Item> {
    /** Unique within the list. A blank title shows no heading. */
    readonly title: string;
    readonly items: readonly Item[];
}

interface CardListProps<Item, Group> {
    groups: readonly (Group & CardGroup<Item>)[];
    renderCard: (item: Item) => ReactNode;
    /** Returns the muted text beside a group's title. */
    describeGroup: (group: Group) => string;
    renderGroupAction?: (group: Group) => ReactNode;
    header?: ReactElement;
    emptyState?: ReactElement;
    hasFab?: boolean;
}

/** A virtualised page of cards under group headings, in two columns on a tablet. */
export function CardList<Item extends Identified, Group extends CardGroup<Item>>({
    groups,
    renderCard,
    describeGroup,
    renderGroupAction,
    header,
    emptyState,
    hasFab,
}: CardListProps<Item, Group>): ReactNode {
    const columnCount = useIsTablet() ? 2 : 1;
    const sections = useMemo(
        () => groups.map((group) => ({ key: `group-${group.title}`, group, data: chunk(group.items, columnCount) })),
        [groups, columnCount]
    );
    return (
        <SectionList
            sections={sections}
            keyExtractor={(rowItems) => rowItems.map(({ id }) => id).join()}
            keyboardShouldPersistTaps="handled"
            stickySectionHeadersEnabled={false}
            initialNumToRender={14}
            windowSize={7}
            contentContainerStyle={[getPageStyle({ width: 'wide', hasFab }), styles.page]}
            ListHeaderComponent={header}
            ListHeaderComponentStyle={styles.header}
            ListEmptyComponent={emptyState}
            renderSectionHeader={({ section: { group } }) =>
                group.title === '' ? null : (
                    <Row style={styles.heading}>
                        <AppText variant="title" role="heading" aria-level={2} style={styles.title}>
                            {group.title}
                        </AppText>
                        <AppText variant="small" tone="muted">
                            {describeGroup(group)}
                        </AppText>
                        {renderGroupAction?.(group)}
                    </Row>
                )
            }
            renderItem={({ item: rowItems }) => (
                <View style={styles.row}>
                    {rowItems.map((item) => (
                        <View key={item.id} style={styles.cell}>
                            {renderCard(item)}
                        </View>
                    ))}
                    {rowItems.length < columnCount && <View style={styles.cell} />}
                </View>
            )}
        />
    );
}

const styles = StyleSheet.create({
    // The list measures its cells without the container's gap, so spacing is padding within each cell.
    page: { gap: 0 },
    header: { paddingBottom: SPACING.list },
    heading: { minHeight: 44 },
    title: { flex: 1, paddingVertical: 6 },
    row: { flexDirection: 'row', gap: SPACING.list, paddingBottom: SPACING.list },
    cell: { flex: 1 },
});
