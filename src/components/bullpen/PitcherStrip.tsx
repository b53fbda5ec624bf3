import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { Pitcher } from '../../domain/model';
import { SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { AppText, Touchable, useCardStyle } from '../common';
import { RestStatusChip } from '../rest/RestStatusChip';

interface PitcherStripProps {
    pitchers: readonly Pitcher[];
    selectedId: string | null;
    /** A second tap on the selected pitcher passes null. */
    onSelect: (pitcherId: string | null) => void;
}

/** Every pitcher with his rest status, on one scrolling line. A tap filters the bullpens below. */
export function PitcherStrip({ pitchers, selectedId, onSelect }: PitcherStripProps): ReactNode {
    const { colors } = useAppTheme();
    const cardStyle = useCardStyle();
    return (
        <FlatList
            horizontal
            data={pitchers}
            showsHorizontalScrollIndicator={false}
            style={styles.list}
            contentContainerStyle={styles.content}
            renderItem={({ item: { id, name } }) => {
                const isSelected = id === selectedId;
                return (
                    <Touchable
                        role="checkbox"
                        aria-checked={isSelected}
                        label={null}
                        onPress={() => onSelect(isSelected ? null : id)}
                        style={[cardStyle, styles.card, isSelected && { backgroundColor: colors.primary }]}
                        testID="pitcher-rest-card"
                    >
                        <AppText variant="label" color={isSelected ? colors.onPrimary : undefined}>
                            {name}
                        </AppText>
                        <RestStatusChip pitcherId={id} isCompact />
                    </Touchable>
                );
            }}
        />
    );
}

const styles = StyleSheet.create({
    list: { marginHorizontal: -SPACING.page },
    content: { paddingLeft: SPACING.page, paddingRight: SPACING.inline },
    card: {
        maxWidth: 190,
        alignItems: 'flex-start',
        justifyContent: 'space-between',
        gap: 6,
        padding: 10,
        marginRight: SPACING.inline,
    },
});
