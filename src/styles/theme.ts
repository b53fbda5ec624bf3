import { configureFonts, MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';
import { FONT_FAMILIES } from './fonts';
import { GRAY, NAVY, WHITE, type ColorPair } from './palette';

export type StatusTone = 'neutral' | 'info' | 'success' | 'warning' | 'error';

export interface AppTheme extends MD3Theme {
    readonly header: ColorPair;
    readonly status: Record<StatusTone, ColorPair>;
    /** Five steps from the lowest value to the highest. */
    readonly heatScale: readonly ColorPair[];
    readonly zone: {
        panel: string;
        innerCell: string;
        chaseCell: string;
        line: string;
        border: string;
        figure: string;
        figureAccent: string;
    };
    readonly field: { grass: string; dirt: string; line: string };
}

interface ThemeRoles {
    primary: ColorPair;
    container: ColorPair;
    error: ColorPair;
    errorContainer: ColorPair;
    page: string;
    surface: string;
    surfaceVariant: string;
    text: string;
    mutedText: string;
    outline: string;
    faintOutline: string;
}

/** Assigns every Material colour role, so that none of Paper's purple defaults remains. */
function createPaperTheme(base: MD3Theme, roles: ThemeRoles): MD3Theme {
    const { primary, container, error, errorContainer, surface } = roles;
    return {
        ...base,
        fonts: configureFonts({ config: { fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal' } }),
        colors: {
            primary: primary.fill,
            onPrimary: primary.text,
            primaryContainer: container.fill,
            onPrimaryContainer: container.text,
            secondary: primary.fill,
            onSecondary: primary.text,
            secondaryContainer: container.fill,
            onSecondaryContainer: container.text,
            tertiary: primary.fill,
            onTertiary: primary.text,
            tertiaryContainer: container.fill,
            onTertiaryContainer: container.text,
            error: error.fill,
            onError: error.text,
            errorContainer: errorContainer.fill,
            onErrorContainer: errorContainer.text,
            background: roles.page,
            onBackground: roles.text,
            surface,
            onSurface: roles.text,
            surfaceVariant: roles.surfaceVariant,
            onSurfaceVariant: roles.mutedText,
            surfaceDisabled: roles.faintOutline,
            onSurfaceDisabled: base.dark ? GRAY[400] : GRAY[500],
            outline: roles.outline,
            outlineVariant: roles.faintOutline,
            inverseSurface: roles.text,
            inverseOnSurface: roles.page,
            inversePrimary: container.fill,
            shadow: GRAY[900],
            scrim: GRAY[900],
            backdrop: 'rgba(3, 7, 18, 0.6)',
            elevation: {
                level0: 'transparent',
                level1: surface,
                level2: surface,
                level3: surface,
                level4: surface,
                level5: surface,
            },
        },
    };
}

export const lightTheme: AppTheme = {
    ...createPaperTheme(MD3LightTheme, {
        primary: { fill: NAVY[700], text: WHITE },
        container: { fill: NAVY[100], text: NAVY[900] },
        error: { fill: '#c62828', text: WHITE },
        errorContainer: { fill: '#fee2e2', text: '#991b1b' },
        page: GRAY[50],
        surface: WHITE,
        surfaceVariant: GRAY[100],
        text: GRAY[900],
        mutedText: GRAY[600],
        outline: GRAY[300],
        faintOutline: GRAY[200],
    }),
    header: { fill: NAVY[700], text: WHITE },
    status: {
        neutral: { fill: GRAY[200], text: GRAY[700] },
        info: { fill: '#eff6ff', text: '#1d4ed8' },
        success: { fill: '#dcfce7', text: '#15803d' },
        warning: { fill: '#fef3c7', text: '#92400e' },
        error: { fill: '#fee2e2', text: '#b91c1c' },
    },
    heatScale: [
        { fill: '#fff5f0', text: GRAY[900] },
        { fill: '#fed7c7', text: GRAY[900] },
        { fill: '#fca58a', text: GRAY[900] },
        { fill: '#f4694f', text: GRAY[900] },
        { fill: '#b91c1c', text: WHITE },
    ],
    zone: {
        panel: '#f5f5f0',
        innerCell: WHITE,
        chaseCell: '#e6e7e1',
        line: GRAY[400],
        border: NAVY[700],
        figure: NAVY[300],
        figureAccent: NAVY[700],
    },
    field: { grass: '#bbf7d0', dirt: '#e7d3b1', line: GRAY[500] },
};

export const darkTheme: AppTheme = {
    ...createPaperTheme(MD3DarkTheme, {
        primary: { fill: NAVY[300], text: NAVY[900] },
        container: { fill: NAVY[800], text: NAVY[100] },
        error: { fill: '#f87171', text: GRAY[900] },
        errorContainer: { fill: '#991b1b', text: '#fee2e2' },
        page: GRAY[900],
        surface: GRAY[800],
        surfaceVariant: GRAY[700],
        text: GRAY[50],
        mutedText: GRAY[300],
        outline: GRAY[600],
        faintOutline: GRAY[700],
    }),
    header: { fill: NAVY[800], text: WHITE },
    status: {
        neutral: { fill: GRAY[700], text: GRAY[200] },
        info: { fill: '#1e3a8a', text: '#bfdbfe' },
        success: { fill: '#14532d', text: '#86efac' },
        warning: { fill: '#59330b', text: '#fcd34d' },
        error: { fill: '#681a1a', text: '#fca5a5' },
    },
    heatScale: [
        { fill: '#33303a', text: GRAY[50] },
        { fill: '#5c3436', text: GRAY[50] },
        { fill: '#8c3532', text: WHITE },
        { fill: '#c23b2e', text: WHITE },
        { fill: '#fb8a70', text: GRAY[900] },
    ],
    zone: {
        panel: GRAY[800],
        innerCell: GRAY[700],
        chaseCell: '#161e2c',
        line: GRAY[500],
        border: NAVY[200],
        figure: NAVY[500],
        figureAccent: NAVY[200],
    },
    field: { grass: '#1c4532', dirt: '#5b4a33', line: GRAY[400] },
};

export function useAppTheme(): AppTheme {
    return useTheme<AppTheme>();
}
