import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { AppIcon, AppText, Row, Touchable, useCardStyle } from '../common';
import { ActionMenuButton } from './ActionMenuButton';
import type { MenuAction } from './ActionMenuSheet';

interface ActionCardProps {
    /** Names the menu. */
    title: string;
    /** Listed in the menu, before the swipe actions. */
    menuActions: readonly MenuAction[];
    /** Revealed beside Delete by a swipe to the left. It must remove the card from its list. */
    swipeAction?: MenuAction;
    onDelete: () => void;
    onPress: () => void;
    testID: string;
    children: ReactNode;
}

const SWIPE_ACTION_WIDTH = 84;

/** A pressable card of a deletable record. Every swipe action is also in its menu. */
export function ActionCard({ title, menuActions, swipeAction, onDelete, onPress, testID, children }: ActionCardProps): ReactNode {
    const { colors } = useAppTheme();
    // The buttons are mounted only while they are uncovered, so that a screen reader does not find them under the card.
    const [isRevealed, setIsRevealed] = useState(false);
    const deleteAction: MenuAction = {
        id: 'delete',
        label: 'Delete',
        icon: 'delete-outline',
        isDestructive: true,
        onPress: onDelete,
    };
    const swipeActions = swipeAction ? [swipeAction, deleteAction] : [deleteAction];

    function renderSwipeAction(action: MenuAction, swipeable: SwipeableMethods): ReactNode {
        const [backgroundColor, color] = action.isDestructive ? [colors.error, colors.onError] : [colors.primary, colors.onPrimary];
        return (
            <Touchable
                key={action.id}
                label={action.label}
                onPress={() => {
                    // Closing a card that `swipeAction` unmounts would update a dropped gesture handler on the next frame.
                    if (action === deleteAction) swipeable.close();
                    action.onPress();
                }}
                style={[styles.swipeAction, { backgroundColor }]}
                testID={`swipe-${action.id}`}
            >
                <AppIcon name={action.icon} color={color} />
                <AppText variant="label" color={color} maxFontSizeMultiplier={1.3}>
                    {action.label}
                </AppText>
            </Touchable>
        );
    }

    return (
        <Swipeable
            overshootRight={false}
            onSwipeableOpenStartDrag={() => setIsRevealed(true)}
            onSwipeableClose={() => setIsRevealed(false)}
            containerStyle={[useCardStyle(), styles.fill]}
            childrenContainerStyle={[styles.fill, { backgroundColor: colors.surface }]}
            renderRightActions={(_progress, _translation, swipeable) => (
                <View style={[styles.swipeActions, { width: swipeActions.length * SWIPE_ACTION_WIDTH }]}>
                    {isRevealed && swipeActions.map((action) => renderSwipeAction(action, swipeable))}
                </View>
            )}
        >
            <Row gap={0} style={styles.fill}>
                <Touchable label={null} onPress={isRevealed ? undefined : () => onPress()} style={styles.content} testID={testID}>
                    {children}
                </Touchable>
                <ActionMenuButton title={title} actions={[...menuActions, ...swipeActions]} />
            </Row>
        </Swipeable>
    );
}

const styles = StyleSheet.create({
    fill: { flexGrow: 1 },
    content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.list, padding: SPACING.list, paddingRight: 0 },
    swipeActions: { flexDirection: 'row' },
    swipeAction: { flex: 1, alignItems: 'center', gap: 2 },
});
