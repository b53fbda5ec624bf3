import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { markTopOfOrder } from '../../../domain/game';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { useAppTheme } from '../../../styles/theme';
import { AppIcon, AppText, Sheet, Touchable, type IconName } from '../../common';
import type { LiveSheetProps } from './liveSheet';

interface MenuItem {
    readonly label: string;
    readonly icon: IconName;
    readonly onPress: () => void;
    readonly disabled?: boolean;
}

/** The rare actions of a game. An item that does not apply keeps its position, disabled. */
export function MenuSheet({ live: { game, state }, openSheet, onExplain, onSubmit, onClose }: LiveSheetProps): ReactNode {
    const { colors } = useAppTheme();
    const router = useRouter();

    function openScreen(name: 'log' | 'report'): void {
        onClose();
        router.push(`/game/${game.id}/${name}`);
    }

    const items: MenuItem[] = [
        { label: 'Change pitcher', icon: 'account-switch', onPress: () => openSheet('changePitcher') },
        { label: 'Next hitter', icon: 'skip-next', onPress: () => openSheet('nextHitter') },
        { label: 'Pinch hitter', icon: 'account-plus', onPress: () => openSheet('pinchHitter') },
        { label: 'Batting order', icon: 'format-list-numbered', onPress: () => openSheet('battingOrder') },
        {
            label: 'Top of the order',
            icon: 'format-vertical-align-top',
            onPress: () => onSubmit({ kind: 'changeOrder', order: markTopOfOrder(state.order) }),
            disabled: state.order.isLineupComplete || state.order.lineupIndex === 0,
        },
        { label: 'Missed pitches', icon: 'fast-forward', onPress: () => openSheet('catchUp') },
        { label: 'Steal or pickoff', icon: 'run-fast', onPress: () => openSheet('runners') },
        { label: 'Walk or call, no pitch', icon: 'whistle', onPress: () => openSheet('noPitch') },
        { label: 'Fix the scoreboard', icon: 'scoreboard-outline', onPress: () => openSheet('scoreboard') },
        { label: 'Fix a pitch', icon: 'playlist-edit', onPress: () => openScreen('log') },
        { label: 'Why this call', icon: 'information-outline', onPress: () => onExplain(0) },
        { label: 'Report so far', icon: 'chart-box-outline', onPress: () => openScreen('report') },
        { label: 'End inning', icon: 'swap-vertical', onPress: () => onSubmit({ kind: 'endInning' }) },
        { label: 'Resume another day', icon: 'calendar-arrow-right', onPress: () => openSheet('resume') },
        { label: 'End game', icon: 'flag-checkered', onPress: () => openSheet('endGame') },
    ];
    return (
        <Sheet title="Game menu" onClose={onClose}>
            <View style={styles.grid}>
                {items.map(({ icon, ...item }) => (
                    <Touchable key={item.label} style={[styles.item, { backgroundColor: colors.surfaceVariant }]} {...item}>
                        <AppIcon name={icon} tone="primary" />
                        <AppText variant="label" align="center">
                            {item.label}
                        </AppText>
                    </Touchable>
                ))}
            </View>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.inline },
    item: {
        flexBasis: '30%',
        flexGrow: 1,
        minHeight: 76,
        alignItems: 'center',
        gap: SPACING.tight,
        padding: SPACING.tight,
        borderRadius: RADIUS.card,
    },
});
