import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { ActiveGameRedirect } from '../src/components/live/ActiveGameRedirect';
import { AppProviders } from '../src/components/shell/AppProviders';
import { NavigationProgress } from '../src/components/shell/NavigationProgress';
import { RenderErrorScreen } from '../src/components/shell/RenderErrorScreen';
import { StartupGate } from '../src/components/shell/StartupGate';
import { useOrientationLock } from '../src/components/shell/useOrientationLock';

export const unstable_settings = {
    /** Puts Home beneath a screen that a deep link opens. */
    anchor: '(tabs)',
    screenErrorBoundary: RenderErrorScreen,
};

/** From iOS 26 the back swipe starts anywhere on a screen, so it would take over a flick to the right. */
const LIVE_ROUTE_NAMES = ['game/[id]/live', 'bullpen/[id]/live'];

export default function RootLayout(): ReactNode {
    useOrientationLock();
    return (
        <AppProviders>
            <StartupGate>
                <Stack
                    screenOptions={({ route }) => ({ headerShown: false, gestureEnabled: !LIVE_ROUTE_NAMES.includes(route.name) })}
                />
                <ActiveGameRedirect />
                <NavigationProgress />
            </StartupGate>
        </AppProviders>
    );
}
