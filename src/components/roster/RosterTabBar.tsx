import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { AppText, Touchable } from '../common';

export function RosterTabBar({ state, descriptors, navigateToTab }: BottomTabBarProps): ReactNode {
    const { colors } = useAppTheme();
    return (
        <View role="tablist" style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}>
            {state.routes.map(({ key, name }, index) => {
                const isSelected = index === state.index;
                const title = descriptors[key]?.options.title ?? name;
                return (
                    <Touchable
                        key={key}
                        role="tab"
                        aria-selected={isSelected}
                        label={title}
                        onPress={() => navigateToTab(key)}
                        style={styles.tab}
                        testID={`roster-tab-${name}`}
                    >
                        <AppText weight={isSelected ? 'bold' : 'medium'} tone={isSelected ? 'primary' : 'muted'} align="center">
                            {title}
                        </AppText>
                        {isSelected && <View style={[styles.indicator, { backgroundColor: colors.primary }]} />}
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', borderBottomWidth: 1 },
    tab: { flex: 1, minHeight: 48, paddingHorizontal: SPACING.inline },
    indicator: {
        position: 'absolute',
        left: SPACING.page,
        right: SPACING.page,
        bottom: 0,
        height: 3,
        borderTopLeftRadius: 3,
        borderTopRightRadius: 3,
    },
});
