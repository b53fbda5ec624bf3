import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { GameEvent } from '../../domain/model';
import { MIN_TARGET_SIZE, SPACING } from '../../styles/metrics';
import { AppIcon, AppText, Row, Touchable, type IconName } from '../common';

interface EventRowProps {
    event: GameEvent;
    text: string;
    /** Without it the row is not pressable. */
    onPress?: () => void;
}

const EVENT_ICONS: Partial<Record<GameEvent['kind'], IconName>> = {
    runnerChange: 'run-fast',
    pitcherChange: 'account-switch',
    hitterChange: 'format-list-numbered',
    automaticCall: 'timer-outline',
    inningEnd: 'flag-checkered',
    gameResumed: 'calendar-arrow-right',
    removedPitches: 'account-off-outline',
    removedAppearance: 'account-off-outline',
};

export function EventRow({ event, text, onPress }: EventRowProps): ReactNode {
    const content = (
        <Row style={styles.row}>
            <AppIcon name={EVENT_ICONS[event.kind] ?? 'scoreboard-outline'} size={20} tone="primary" />
            <AppText variant="small" weight="medium" tone="muted" style={styles.text}>
                {text}
            </AppText>
            {onPress && <AppIcon name="chevron-right" size={20} />}
        </Row>
    );
    if (!onPress) return content;
    return (
        <Touchable label={text} onPress={onPress} testID={`event-row-${event.kind}`}>
            {content}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: SPACING.list, paddingVertical: SPACING.tight },
    text: { flex: 1 },
});
