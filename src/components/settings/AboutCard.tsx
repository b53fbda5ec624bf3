import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../styles/metrics';
import { AppIcon, AppText, Row, SectionCard } from '../common';

export function AboutCard(): ReactNode {
    return (
        <>
            <SectionCard title="Privacy">
                <Row gap={SPACING.list} style={styles.statement}>
                    <AppIcon name="shield-lock-outline" tone="primary" />
                    <AppText style={styles.text} testID="privacy-statement">
                        Everything stays on this device. Moundside has no account, collects nothing and never uses the internet.
                        Data leaves only when you share a file. Your phone’s cloud backup doesn’t include it, so export a backup now
                        and then.
                    </AppText>
                </Row>
            </SectionCard>
            <AppText variant="small" tone="muted" align="center" testID="app-version">
                Moundside {Constants.expoConfig?.version}
            </AppText>
        </>
    );
}

const styles = StyleSheet.create({
    statement: { alignItems: 'flex-start' },
    text: { flex: 1 },
});
