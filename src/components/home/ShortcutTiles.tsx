import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/metrics';
import { AppIcon, AppText, Touchable, useCardStyle } from '../common';

const SHORTCUTS = [
    { label: 'Matchup', icon: 'sword-cross', href: '/matchup' },
    { label: 'Export', icon: 'export-variant', href: '/export' },
    { label: 'All games', icon: 'scoreboard-outline', href: '/games' },
] as const;

export function ShortcutTiles(): ReactNode {
    const router = useRouter();
    const cardStyle = useCardStyle();
    return (
        <View style={styles.row}>
            {SHORTCUTS.map(({ label, icon, href }) => (
                <Touchable key={href} label={label} onPress={() => router.push(href)} style={[cardStyle, styles.tile]}>
                    <AppIcon name={icon} tone="primary" />
                    <AppText variant="label" align="center">
                        {label}
                    </AppText>
                </Touchable>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: SPACING.list },
    tile: { flex: 1, alignItems: 'center', gap: SPACING.tight, paddingVertical: SPACING.list },
});
