import { useRouter } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useState, type ReactNode } from 'react';
import { Screen } from '../../../src/components/common';
import { ROSTER_IMPORT_HREFS, type PlayerKind } from '../../../src/components/roster/rosterRoutes';
import { RosterTabBar } from '../../../src/components/roster/RosterTabBar';
import { useAddFormParam } from '../../../src/components/roster/useAddFormParam';

export const unstable_settings = { anchor: 'pitchers' };

export default function RosterLayout(): ReactNode {
    const router = useRouter();
    const { openAddForm } = useAddFormParam();
    const [playerKind, setPlayerKind] = useState<PlayerKind>('pitcher');
    return (
        <Screen
            title="Roster"
            isTabRoot
            scrolls={false}
            actions={[
                {
                    icon: 'tray-arrow-down',
                    label: 'Import players or games',
                    onPress: () => router.push(ROSTER_IMPORT_HREFS[playerKind]),
                },
            ]}
            fab={{ icon: 'plus', label: `Add ${playerKind}`, onPress: openAddForm, testID: `add-${playerKind}-button` }}
        >
            <Tabs
                backBehavior="initialRoute"
                screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
                tabBar={(tabBarProps) => <RosterTabBar {...tabBarProps} />}
            >
                <Tabs.Screen
                    name="pitchers"
                    options={{ title: 'My Pitchers' }}
                    listeners={{ focus: () => setPlayerKind('pitcher') }}
                />
                <Tabs.Screen
                    name="hitters"
                    options={{ title: 'Opponent Hitters' }}
                    listeners={{ focus: () => setPlayerKind('hitter') }}
                />
            </Tabs>
        </Screen>
    );
}
