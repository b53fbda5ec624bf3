import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isPlayPossible, PLAY_LABELS, type BaseOutState, type PlayKind } from '../../domain/game';
import { RADIUS, SPACING } from '../../styles/metrics';
import { OUTCOME_GROUP_COLORS } from '../../styles/palette';
import { AppText, Touchable } from '../common';

export interface PlayRow {
    readonly group: keyof typeof OUTCOME_GROUP_COLORS;
    readonly kinds: readonly PlayKind[];
}

interface PlayButtonsProps {
    rows: readonly PlayRow[];
    /** Plays that are impossible from this state stay in position, disabled. */
    state: BaseOutState;
    onSelect: (kind: PlayKind) => void;
}

export const IN_PLAY_ROWS: readonly PlayRow[] = [
    { group: 'hit', kinds: ['1B', '2B', '3B', 'HR'] },
    { group: 'out', kinds: ['out', 'fieldersChoice', 'doublePlay', 'triplePlay'] },
    { group: 'other', kinds: ['ROE', 'sacrificeBunt', 'sacrificeFly', 'sacrificeFlyDoublePlay'] },
];

const BUTTON_LABELS: Record<PlayKind, string> = {
    ...PLAY_LABELS,
    ROE: 'Error',
    sacrificeBunt: 'Sac bunt',
    sacrificeFly: 'Sac fly',
    sacrificeFlyDoublePlay: 'Sac fly + runner out',
};

export function PlayButtons({ rows, state, onSelect }: PlayButtonsProps): ReactNode {
    return (
        <View style={styles.rows}>
            {rows.map(({ group, kinds }) => (
                <View key={kinds[0]} style={styles.row}>
                    {kinds.map((kind) => (
                        <Touchable
                            key={kind}
                            label={BUTTON_LABELS[kind]}
                            disabled={!isPlayPossible(kind, state)}
                            onPress={() => onSelect(kind)}
                            style={[styles.button, { backgroundColor: OUTCOME_GROUP_COLORS[group].fill }]}
                            testID={`outcome-${kind}`}
                        >
                            <AppText
                                variant="label"
                                weight="bold"
                                align="center"
                                color={OUTCOME_GROUP_COLORS[group].text}
                                maxFontSizeMultiplier={1.3}
                            >
                                {BUTTON_LABELS[kind]}
                            </AppText>
                        </Touchable>
                    ))}
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    rows: { gap: SPACING.liveGap },
    row: { flexDirection: 'row', gap: SPACING.liveGap },
    button: { flex: 1, minHeight: 52, padding: 2, borderRadius: RADIUS.control },
});
