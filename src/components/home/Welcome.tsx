import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useProgress } from '../../hooks/useProgress';
import { SPACING } from '../../styles/metrics';
import { useBackupImport } from '../backup/useBackupImport';
import { AppButton, AppIcon, AppText, Notice, ProgressDialog, Row, type IconName } from '../common';
import { ADD_PITCHER_HREF } from '../roster/rosterRoutes';
import { WelcomeIllustration } from './WelcomeIllustration';

const FEATURES: { icon: IconName; text: string }[] = [
    { icon: 'bullseye-arrow', text: 'Three suggested calls on every pitch' },
    { icon: 'arm-flex-outline', text: 'Pitch counts and rest days, kept for you' },
    { icon: 'shield-lock-outline', text: 'No account, and no signal needed' },
];

/** Home before any pitcher or game exists. */
export function Welcome(): ReactNode {
    const router = useRouter();
    const { progress, runWithProgress } = useProgress();
    const { importBackup, errorText } = useBackupImport(runWithProgress);
    return (
        <View style={styles.page}>
            <WelcomeIllustration />
            <AppText variant="figure" role="heading" aria-level={2}>
                Know what to throw next
            </AppText>
            <View style={styles.features}>
                {FEATURES.map(({ icon, text }) => (
                    <Row key={icon} gap={SPACING.list}>
                        <AppIcon name={icon} tone="primary" />
                        <AppText tone="muted" style={styles.featureText}>
                            {text}
                        </AppText>
                    </Row>
                ))}
            </View>
            <View style={styles.actions}>
                <AppButton label="Add your first pitcher" icon="plus" onPress={() => router.navigate(ADD_PITCHER_HREF)} />
                <Row gap={0} wraps style={styles.secondaryActions}>
                    <AppButton label="Import a roster" mode="text" onPress={() => router.push('/import')} />
                    <AppButton label="Restore a backup" mode="text" onPress={importBackup} />
                </Row>
                {errorText && <Notice tone="error" message={errorText} />}
            </View>
            <ProgressDialog progress={progress} />
        </View>
    );
}

const styles = StyleSheet.create({
    page: { flexGrow: 1, width: '100%', maxWidth: 440, alignSelf: 'center', justifyContent: 'center', gap: SPACING.page },
    features: { gap: 10 },
    featureText: { flex: 1 },
    actions: { gap: SPACING.tight, marginTop: SPACING.tight },
    secondaryActions: { justifyContent: 'space-evenly' },
});
