import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { ActiveGameRedirect } from '../src/components/live/ActiveGameRedirect';
import { AppProviders } from '../src/components/shell/AppProviders';
import { RenderErrorScreen } from '../src/components/shell/RenderErrorScreen';
import { StartupGate } from '../src/components/shell/StartupGate';
import { useOrientationLock } from '../src/components/shell/useOrientationLock';

export const unstable_settings = {
    /** Puts Home beneath a screen that a deep link opens. */
    anchor: '(tabs)',
    screenErrorBoundary: RenderErrorScreen,
};

export default function RootLayout(): ReactNode {
    useOrientationLock();
    return (
        <AppProviders>
            <StartupGate>
                <Stack screenOptions={{ headerShown: false }} />
                <ActiveGameRedirect />
            </StartupGate>
        </AppProviders>
    );
}
