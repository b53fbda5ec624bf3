import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { loadDatabase } from '../../state/persistence/persistenceThunks';
import { FONT_ASSETS } from '../../styles/fonts';
import { RecoveryScreen } from '../recovery/RecoveryScreen';
import { BottomInset } from './BottomInset';

interface StartupGateProps {
    children: ReactNode;
}

/** Keeps the splash screen up until the fonts and the stored data are loaded, and shows recovery when that data is unreadable. */
export function StartupGate({ children }: StartupGateProps): ReactNode {
    const dispatch = useAppDispatch();
    const loadStatus = useAppSelector((state) => state.persistence.loadStatus);
    const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
    const isLoading = loadStatus === 'loading' || !(areFontsLoaded || fontError);
    useEffect(() => void dispatch(loadDatabase()), [dispatch]);
    useEffect(() => {
        if (!isLoading) hideSplashScreen();
    }, [isLoading]);
    if (isLoading) return null;
    if (loadStatus === 'ready') return children;
    return (
        <BottomInset>
            <RecoveryScreen failure={loadStatus} />
        </BottomInset>
    );
}
