import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../../styles/metrics';
import { AppIcon, AppText, IconAction, Row, Touchable } from '../../common';

interface BattingOrderRowProps {
    slotIndex: number;
    name: string;
    isAtBat: boolean;
    isRemovable: boolean;
    onSelect: () => void;
    onMoveUp: () => void;
    onRename: () => void;
    onReplace: () => void;
    onRemove: () => void;
}

export function BattingOrderRow({
    slotIndex,
    name,
    isAtBat,
    isRemovable,
    onSelect,
    onMoveUp,
    onRename,
    onReplace,
    onRemove,
}: BattingOrderRowProps): ReactNode {
    return (
        <Row gap={0}>
            <Touchable
                label={`${slotIndex + 1}. ${name}${isAtBat ? ', at bat' : ''}`}
                onPress={onSelect}
                style={styles.hitter}
                testID={`order-slot-${slotIndex + 1}`}
            >
                <AppIcon name={isAtBat ? 'radiobox-marked' : 'radiobox-blank'} tone="primary" />
                <AppText variant="label" weight={isAtBat ? 'bold' : 'regular'} style={styles.name}>
                    {slotIndex + 1}. {name}
                </AppText>
            </Touchable>
            <IconAction icon="pencil-outline" label={`Rename ${name}`} onPress={onRename} />
            <IconAction icon="account-switch-outline" label={`Replace ${name}`} onPress={onReplace} />
            <IconAction icon="arrow-up" label={`Move ${name} up`} disabled={slotIndex === 0} onPress={onMoveUp} />
            <IconAction icon="close" label={`Remove ${name}`} disabled={!isRemovable} onPress={onRemove} />
        </Row>
    );
}

const styles = StyleSheet.create({
    hitter: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.liveGap },
    name: { flex: 1 },
});
