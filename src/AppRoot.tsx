import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { FooterSlotContext } from './components/shell/FooterSlot';
import { ServicesContext } from './hooks/useServices';
import type { Services } from './services/types';

interface AppRootProps {
    services: Services;
    /** Content that the entry point adds to the end of the empty Home screen and of Settings. */
    footer?: ReactNode;
}

const routes = require.context('../app');

void preventAutoHideAsync();

export function AppRoot({ services, footer }: AppRootProps): ReactNode {
    return (
        <ServicesContext value={services}>
            <FooterSlotContext value={footer}>
                <ExpoRoot context={routes} />
            </FooterSlotContext>
        </ServicesContext>
    );
}
