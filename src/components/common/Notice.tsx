import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../../styles/metrics';
import { useAppTheme, type StatusTone } from '../../styles/theme';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { Row } from './Row';
import { Touchable } from './Touchable';

interface NoticeProps {
    message: string;
    tone?: StatusTone;
    action?: { label: string; onPress: () => void; testID?: string };
    testID?: string;
}

const TONE_ICONS: Record<StatusTone, IconName> = {
    neutral: 'information-outline',
    info: 'information-outline',
    success: 'check-circle-outline',
    warning: 'alert-outline',
    error: 'alert-circle-outline',
};

/** An inline message on a tinted fill. */
export function Notice({ message, tone = 'info', action, testID }: NoticeProps): ReactNode {
    const { status } = useAppTheme();
    return (
        <Row role={tone === 'error' ? 'alert' : undefined} style={[styles.notice, { backgroundColor: status[tone].fill }]}>
            <AppIcon name={TONE_ICONS[tone]} size={20} tone={tone} />
            <AppText variant="small" tone={tone} style={styles.message} testID={testID}>
                {message}
            </AppText>
            {action && (
                <Touchable label={action.label} onPress={() => action.onPress()} testID={action.testID}>
                    <AppText variant="label" weight="bold" tone={tone} align="center">
                        {action.label}
                    </AppText>
                </Touchable>
            )}
        </Row>
    );
}

const styles = StyleSheet.create({
    notice: { borderRadius: RADIUS.control, paddingHorizontal: SPACING.list },
    message: { flex: 1, paddingVertical: 10 },
});
