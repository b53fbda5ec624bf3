import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppIcon, AppText, type IconName } from '../../src/components/common';

const TAB_BAR_HEIGHT = 58;

const TABS: { name: string; title: string; icon: IconName; focusedIcon: IconName }[] = [
    { name: 'index', title: 'Home', icon: 'home-outline', focusedIcon: 'home' },
    { name: 'roster', title: 'Roster', icon: 'account-group-outline', focusedIcon: 'account-group' },
    { name: 'bullpen', title: 'Bullpen', icon: 'bullseye', focusedIcon: 'bullseye-arrow' },
    { name: 'practice', title: 'Practice', icon: 'school-outline', focusedIcon: 'school' },
    { name: 'settings', title: 'Settings', icon: 'cog-outline', focusedIcon: 'cog' },
];

export default function TabsLayout(): ReactNode {
    const insets = useSafeAreaInsets();
    return (
        <Tabs
            screenOptions={{
                headerShown: false,
                tabBarLabelPosition: 'below-icon',
                tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
            }}
        >
            {TABS.map(({ name, title, icon, focusedIcon }) => (
                <Tabs.Screen
                    key={name}
                    name={name}
                    options={{
                        title,
                        tabBarAccessibilityLabel: title,
                        tabBarButtonTestID: `tab-${title.toLowerCase()}`,
                        tabBarIcon: ({ focused }) => (
                            <AppIcon name={focused ? focusedIcon : icon} tone={focused ? 'primary' : 'muted'} />
                        ),
                        tabBarLabel: ({ focused }) => (
                            <AppText
                                variant="caption"
                                weight={focused ? 'bold' : 'regular'}
                                tone={focused ? 'primary' : 'muted'}
                                maxFontSizeMultiplier={1.3}
                            >
                                {title}
                            </AppText>
                        ),
                    }}
                />
            ))}
        </Tabs>
    );
}
