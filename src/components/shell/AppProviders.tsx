import { useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider as StoreProvider } from 'react-redux';
import { useServices } from '../../hooks/useServices';
import { createAppStore } from '../../state/store';
import { ConfirmProvider } from '../common/ConfirmProvider';
import { ToastProvider } from '../common/ToastProvider';
import { AppThemeProvider } from './AppThemeProvider';

interface AppProvidersProps {
    children: ReactNode;
}

export function AppProviders({ children }: AppProvidersProps): ReactNode {
    const services = useServices();
    const [store] = useState(() => createAppStore(services));
    return (
        <GestureHandlerRootView>
            <StoreProvider store={store}>
                <AppThemeProvider>
                    <ToastProvider>
                        <ConfirmProvider>{children}</ConfirmProvider>
                    </ToastProvider>
                </AppThemeProvider>
            </StoreProvider>
        </GestureHandlerRootView>
    );
}
