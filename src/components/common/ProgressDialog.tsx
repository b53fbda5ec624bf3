import noop from 'lodash/noop';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { formatPercent } from '../../domain/rate';
import type { Progress } from '../../hooks/useProgress';
import { RADIUS, SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { AppText } from './AppText';
import { Overlay } from './Overlay';
import { Row } from './Row';

interface ProgressDialogProps {
    progress: Progress | null;
}

/** Blocks all input while `progress` is not null, so that nothing is entered into data that is being replaced. */
export function ProgressDialog({ progress }: ProgressDialogProps): ReactNode {
    const { colors } = useAppTheme();
    if (!progress) return null;
    const { title, fraction } = progress;
    const percent = Math.round((fraction ?? 0) * 100);
    return (
        <Overlay label={title} placement="center" onDismiss={noop} testID="progress-dialog">
            <View style={styles.content}>
                <Row gap={SPACING.list}>
                    <ActivityIndicator aria-hidden color={colors.primary} />
                    <AppText variant="title" role="heading" aria-level={2} style={styles.title}>
                        {title}
                    </AppText>
                    {fraction !== null && <AppText tone="muted">{formatPercent(fraction)}</AppText>}
                </Row>
                {fraction !== null && (
                    <View
                        role="progressbar"
                        aria-label={title}
                        aria-valuemin={0}
                        aria-valuemax={100}
                        aria-valuenow={percent}
                        style={[styles.track, { backgroundColor: colors.outlineVariant }]}
                    >
                        <View style={[styles.track, { backgroundColor: colors.primary, width: `${percent}%` }]} />
                    </View>
                )}
            </View>
        </Overlay>
    );
}

const styles = StyleSheet.create({
    content: { padding: SPACING.section, gap: SPACING.page },
    title: { flex: 1 },
    track: { height: 8, borderRadius: RADIUS.pill },
});
