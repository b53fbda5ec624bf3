import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { AppProviders } from '../src/components/shell/AppProviders';
import { StartupGate } from '../src/components/shell/StartupGate';

export default function RootLayout(): ReactNode {
    return (
        <AppProviders>
            <StartupGate>
                <Stack screenOptions={{ headerShown: false }} />
            </StartupGate>
        </AppProviders>
    );
}
