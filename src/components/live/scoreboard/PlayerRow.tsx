import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../styles/metrics';
import { SCOREBOARD_COLORS } from '../../../styles/palette';
import { AppIcon, AppText, Row, Touchable, type IconName } from '../../common';

export interface StatusLine {
    readonly text: string | null | undefined;
    readonly icon?: IconName;
    readonly isWarning?: boolean;
    readonly testID: string;
}

export interface PlayerDetail {
    readonly text: string;
    /** `text` without abbreviations, for screen readers. */
    readonly spokenText: string;
}

interface PlayerRowProps {
    /** Tells a screen reader what a press opens. */
    hint: string;
    name: string;
    detail: PlayerDetail;
    /** At most two; a line without text is left out. */
    lines: readonly StatusLine[];
    trailing?: ReactNode;
    onPress: () => void;
    testID: string;
}

/** The pitcher or the hitter, with his status lines. The row's height never depends on them. */
export function PlayerRow({ hint, name, detail, lines, trailing, onPress, testID }: PlayerRowProps): ReactNode {
    const visibleLines = lines.filter(({ text }) => text);
    return (
        <Touchable label={null} accessibilityHint={hint} onPress={onPress} style={styles.row} testID={`${testID}-button`}>
            <View style={styles.text}>
                <Row gap={6}>
                    <AppText weight="bold" color={SCOREBOARD_COLORS.text} numberOfLines={1} style={styles.name} testID={testID}>
                        {name}
                    </AppText>
                    <AppText
                        variant="caption"
                        color={SCOREBOARD_COLORS.mutedText}
                        numberOfLines={1}
                        aria-label={`${detail.spokenText}.`}
                        style={styles.detail}
                    >
                        {detail.text}
                    </AppText>
                </Row>
                {visibleLines.map(({ text, icon, isWarning, testID: lineTestID }) => {
                    const color = isWarning ? SCOREBOARD_COLORS.warningText : SCOREBOARD_COLORS.mutedText;
                    return (
                        <Row key={lineTestID} gap={SPACING.tight}>
                            {icon && <AppIcon name={icon} size={12} color={color} />}
                            <AppText
                                variant="caption"
                                weight={isWarning ? 'medium' : 'regular'}
                                color={color}
                                numberOfLines={1}
                                style={styles.text}
                                testID={lineTestID}
                            >
                                {text}
                            </AppText>
                        </Row>
                    );
                })}
            </View>
            {trailing}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.tight, paddingLeft: 10, paddingRight: 6 },
    text: { flex: 1 },
    name: { flexShrink: 1, lineHeight: 17 },
    detail: { flex: 1 },
});
