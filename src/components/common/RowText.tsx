import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, type TextTone } from './AppText';

interface RowTextProps {
    title: string;
    description?: string;
    tone?: TextTone;
}

/** A title over a muted description. It takes the free width of a row. */
export function RowText({ title, description, tone }: RowTextProps): ReactNode {
    return (
        <View style={styles.text}>
            <AppText weight="medium" tone={tone}>
                {title}
            </AppText>
            {description ? (
                <AppText variant="small" tone="muted">
                    {description}
                </AppText>
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    text: { flex: 1 },
});
