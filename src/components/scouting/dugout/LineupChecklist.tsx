import xor from 'lodash/xor';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HAND_LABELS } from '../../../domain/labels';
import { MAX_LINEUP_SIZE, type Hitter } from '../../../domain/model';
import { formatPlayerName } from '../../../domain/players';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { useAppTheme } from '../../../styles/theme';
import { AppText, ExpandableList, SectionCard, Touchable } from '../../common';

interface LineupChecklistProps {
    candidates: readonly Hitter[];
    /** In batting order. */
    hitterIds: readonly string[];
    onChange: (hitterIds: string[]) => void;
}

/** Selects the hitters of a dugout card. The order of selection is the batting order. */
export function LineupChecklist({ candidates, hitterIds, onChange }: LineupChecklistProps): ReactNode {
    const { colors } = useAppTheme();
    const isFull = hitterIds.length >= MAX_LINEUP_SIZE;

    function renderHitter(hitter: Hitter): ReactNode {
        const position = hitterIds.indexOf(hitter.id) + 1;
        const isSelected = position > 0;
        const name = formatPlayerName(hitter);
        return (
            <Touchable
                key={hitter.id}
                role="checkbox"
                aria-checked={isSelected}
                label={isSelected ? `${name}, slot ${position}` : name}
                disabled={isFull && !isSelected}
                onPress={() => onChange(xor(hitterIds, [hitter.id]))}
                style={styles.row}
            >
                <View style={[styles.disc, { borderColor: colors.primary }, isSelected && { backgroundColor: colors.primary }]}>
                    <AppText variant="label" weight="bold" color={colors.onPrimary} maxFontSizeMultiplier={1.15}>
                        {isSelected ? position : ''}
                    </AppText>
                </View>
                <AppText weight="medium" tone={isSelected ? 'default' : 'muted'} style={styles.name}>
                    {name}
                </AppText>
                <AppText variant="small" tone="muted">
                    {HAND_LABELS[hitter.bats]}
                </AppText>
            </Touchable>
        );
    }

    return (
        <SectionCard
            title="Batting order"
            subtitle={isFull ? `The card is full at ${MAX_LINEUP_SIZE} hitters` : 'Tap to add or drop a hitter, in order'}
            action={{
                icon: 'playlist-remove',
                label: 'Clear the order',
                disabled: hitterIds.length === 0,
                onPress: () => onChange([]),
            }}
        >
            {candidates.length === 0 && <AppText tone="muted">This team has no hitters yet. Add them in Roster.</AppText>}
            <View>
                <ExpandableList
                    items={candidates}
                    initialCount={MAX_LINEUP_SIZE}
                    moreLabel="More hitters"
                    renderItem={renderHitter}
                />
            </View>
        </SectionCard>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.list, paddingVertical: SPACING.tight },
    disc: { width: 28, height: 28, alignItems: 'center', justifyContent: 'center', borderWidth: 1.5, borderRadius: RADIUS.pill },
    name: { flex: 1 },
});
