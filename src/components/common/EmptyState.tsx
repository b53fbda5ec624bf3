import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/metrics';
import { AppButton } from './AppButton';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';

interface EmptyStateProps {
    icon: IconName;
    title: string;
    message: string;
    action?: { label: string; onPress: () => void; testID?: string };
    /** Secondary actions below the button. */
    children?: ReactNode;
}

export function EmptyState({ icon, title, message, action, children }: EmptyStateProps): ReactNode {
    return (
        <View style={styles.container}>
            <AppIcon name={icon} size={64} tone="primary" />
            <AppText variant="headline" align="center" role="heading" aria-level={2}>
                {title}
            </AppText>
            <AppText tone="muted" align="center" style={styles.message}>
                {message}
            </AppText>
            {action && <AppButton {...action} style={styles.action} />}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.inline, padding: SPACING.section },
    message: { maxWidth: 320 },
    action: { marginTop: SPACING.page },
});
