import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../../styles/metrics';
import { useAppTheme, type StatusTone } from '../../styles/theme';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { Row } from './Row';

interface StatusChipProps {
    label: string;
    tone?: StatusTone;
    icon?: IconName;
    testID?: string;
}

/** A small, non-interactive tag. */
export function StatusChip({ label, tone = 'neutral', icon, testID }: StatusChipProps): ReactNode {
    const { status } = useAppTheme();
    return (
        <Row gap={SPACING.tight} style={[styles.chip, { backgroundColor: status[tone].fill }]}>
            {icon && <AppIcon name={icon} size={14} tone={tone} />}
            <AppText variant="caption" weight="medium" tone={tone} style={styles.label} testID={testID}>
                {label}
            </AppText>
        </Row>
    );
}

const styles = StyleSheet.create({
    chip: { borderRadius: RADIUS.control, paddingHorizontal: SPACING.inline, paddingVertical: 5, maxWidth: '100%' },
    label: { flexShrink: 1, minWidth: 0 },
});
