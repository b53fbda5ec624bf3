import { useEffect, useRef, type ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { getHitterName, type AppearanceSpan } from '../../domain/gameEditing';
import { formatOrdinal, OUTCOME_LABELS } from '../../domain/labels';
import { useDatabase } from '../../hooks/useStore';
import { RADIUS, SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { AppText, Touchable } from '../common';

interface AppearanceStripProps {
    spans: readonly AppearanceSpan[];
    selectedIndex: number;
    onSelect: (span: AppearanceSpan) => void;
}

const ITEM_WIDTH = 148;

/** Every plate appearance as a chip, scrolled so that the selected one is centred. */
export function AppearanceStrip({ spans, selectedIndex, onSelect }: AppearanceStripProps): ReactNode {
    const { colors } = useAppTheme();
    const database = useDatabase();
    const { width, fontScale } = useWindowDimensions();
    const itemWidth = Math.ceil(ITEM_WIDTH * Math.max(1, fontScale));
    const stride = itemWidth + SPACING.liveGap;
    const listRef = useRef<FlatList<AppearanceSpan>>(null);
    useEffect(() => {
        listRef.current?.scrollToOffset({
            offset: Math.max(0, SPACING.livePage + selectedIndex * stride - (width - itemWidth) / 2),
        });
    }, [selectedIndex, stride, itemWidth, width]);
    return (
        <FlatList
            ref={listRef}
            horizontal
            data={spans}
            windowSize={5}
            keyExtractor={({ appearance }) => appearance.id}
            getItemLayout={(_, index) => ({ index, length: stride, offset: index * stride })}
            showsHorizontalScrollIndicator={false}
            style={styles.strip}
            contentContainerStyle={styles.content}
            renderItem={({ item, index }) => {
                const { hitterId, inning, outcome } = item.appearance;
                const isSelected = index === selectedIndex;
                const color = isSelected ? colors.onPrimary : undefined;
                const name = getHitterName(database, hitterId);
                const summary = `${formatOrdinal(inning)} · ${OUTCOME_LABELS[outcome]}`;
                return (
                    <Touchable
                        label={`${name}, ${summary}${isSelected ? ', selected' : ''}`}
                        onPress={() => onSelect(item)}
                        style={[
                            styles.item,
                            {
                                width: itemWidth,
                                backgroundColor: isSelected ? colors.primary : colors.surface,
                                borderColor: colors.outline,
                            },
                        ]}
                    >
                        <AppText variant="label" color={color} numberOfLines={1}>
                            {name}
                        </AppText>
                        <AppText variant="caption" tone="muted" color={color} numberOfLines={1}>
                            {summary}
                        </AppText>
                    </Touchable>
                );
            }}
        />
    );
}

const styles = StyleSheet.create({
    strip: { flexGrow: 0, flexShrink: 0 },
    content: { paddingHorizontal: SPACING.livePage, paddingVertical: SPACING.inline },
    item: { marginRight: SPACING.liveGap, paddingHorizontal: 10, borderWidth: 1, borderRadius: RADIUS.control },
});
