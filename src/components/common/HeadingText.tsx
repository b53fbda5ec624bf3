import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

interface HeadingTextProps {
    title: string;
    subtitle?: string;
    variant: 'title' | 'headline';
}

/** The heading of a card or a sheet, over a muted subtitle. It takes the free width of a row. */
export function HeadingText({ title, subtitle, variant }: HeadingTextProps): ReactNode {
    return (
        <View style={styles.heading}>
            <AppText variant={variant} role="heading" aria-level={2}>
                {title}
            </AppText>
            {subtitle ? (
                <AppText variant="small" tone="muted">
                    {subtitle}
                </AppText>
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    heading: { flex: 1 },
});
