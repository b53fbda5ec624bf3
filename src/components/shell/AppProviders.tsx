import { useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider as StoreProvider } from 'react-redux';
import { useServices } from '../../hooks/useServices';
import { createAppStore } from '../../state/store';
import { ConfirmProvider } from '../common/ConfirmProvider';
import { ToastProvider } from '../common/ToastProvider';
import { AppThemeProvider } from './AppThemeProvider';
import { PersistenceMonitor } from './PersistenceMonitor';
import { RootErrorBoundary } from './RootErrorBoundary';

interface AppProvidersProps {
    children: ReactNode;
}

/** The store and its save retries sit outside the error boundary, so unsaved changes survive a render error. */
export function AppProviders({ children }: AppProvidersProps): ReactNode {
    const services = useServices();
    const [store] = useState(() => createAppStore(services));
    return (
        <GestureHandlerRootView>
            <StoreProvider store={store}>
                <AppThemeProvider>
                    <ToastProvider>
                        <RootErrorBoundary>
                            <ConfirmProvider>{children}</ConfirmProvider>
                        </RootErrorBoundary>
                        <PersistenceMonitor />
                    </ToastProvider>
                </AppThemeProvider>
            </StoreProvider>
        </GestureHandlerRootView>
    );
}
