import { createContext, memo, useContext, type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { FONT_FAMILIES, type FontWeight } from '../../styles/fonts';
import { useAppTheme, type AppTheme, type StatusTone } from '../../styles/theme';

export type TextTone = 'default' | 'muted' | 'primary' | StatusTone;

interface AppTextProps extends TextProps {
    variant?: keyof typeof styles;
    tone?: TextTone;
    /** Overrides `tone`, for text on a coloured fill. */
    color?: string;
    weight?: FontWeight;
    align?: TextStyle['textAlign'];
}

/** The largest system font scale that text follows. A fixed layout lowers it to what its rows can hold. */
export const FontScaleLimitContext = createContext(2);

export function getToneColor({ colors, status }: AppTheme, tone: TextTone): string {
    if (tone === 'default') return colors.onSurface;
    if (tone === 'muted') return colors.onSurfaceVariant;
    return tone === 'primary' ? colors.primary : status[tone].text;
}

export const AppText = memo(function AppText({
    variant = 'body',
    tone = 'default',
    color,
    weight,
    align,
    style,
    ...textProps
}: AppTextProps): ReactNode {
    const theme = useAppTheme();
    return (
        <Text
            maxFontSizeMultiplier={useContext(FontScaleLimitContext)}
            style={[
                styles[variant],
                { color: color ?? getToneColor(theme, tone), textAlign: align },
                weight && { fontFamily: FONT_FAMILIES[weight] },
                style,
            ]}
            {...textProps}
        />
    );
});

const styles = StyleSheet.create({
    caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 12, lineHeight: 14 },
    small: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
    label: { fontFamily: FONT_FAMILIES.medium, fontSize: 14, lineHeight: 17 },
    body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 21 },
    title: { fontFamily: FONT_FAMILIES.medium, fontSize: 17, lineHeight: 22 },
    headline: { fontFamily: FONT_FAMILIES.medium, fontSize: 20, lineHeight: 25 },
    figure: { fontFamily: FONT_FAMILIES.bold, fontSize: 24, lineHeight: 28, fontVariant: ['tabular-nums'] },
    display: { fontFamily: FONT_FAMILIES.bold, fontSize: 32, lineHeight: 38, fontVariant: ['tabular-nums'] },
});
