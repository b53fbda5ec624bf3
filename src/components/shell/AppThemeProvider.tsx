import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ComponentProps, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useAppSelector } from '../../hooks/useStore';
import { darkTheme, lightTheme } from '../../styles/theme';
import { AppIcon, type IconName } from '../common';

interface AppThemeProviderProps {
    children: ReactNode;
}

/** Paper's own icons are unnamed images to a screen reader. */
const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
    icon: ({ name, size, color }) => <AppIcon name={name as IconName} size={size} color={color} />,
};

export function AppThemeProvider({ children }: AppThemeProviderProps): ReactNode {
    const preference = useAppSelector((state) => state.settings.theme);
    const systemScheme = useColorScheme();
    const theme = (preference === 'system' ? systemScheme : preference) === 'dark' ? darkTheme : lightTheme;
    const navigationTheme = useMemo(() => {
        const base = theme.dark ? DarkTheme : DefaultTheme;
        const { primary, background, surface, onSurface, outlineVariant } = theme.colors;
        return { ...base, colors: { ...base.colors, primary, background, card: surface, text: onSurface, border: outlineVariant } };
    }, [theme]);
    return (
        <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
            <StatusBar style="light" />
            <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
        </PaperProvider>
    );
}
