import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { AppText } from './AppText';
import { IconAction } from './IconAction';
import { Row } from './Row';

interface StepperProps {
    label: string;
    value: number;
    min?: number;
    max: number;
    step?: number;
    onChange: (value: number) => void;
    /** The buttons get the suffixes `-decrement` and `-increment`. */
    testID?: string;
}

/** A labelled integer with minus and plus buttons; needs no keyboard. */
export function Stepper({ label, value, min = 0, max, step = 1, onChange, testID }: StepperProps): ReactNode {
    const { colors } = useAppTheme();
    return (
        <Row>
            <AppText weight="medium" style={styles.label}>
                {label}
            </AppText>
            <Row gap={0} style={[styles.control, { borderColor: colors.outline }]}>
                <IconAction
                    icon="minus"
                    label={`${label}: less`}
                    disabled={value <= min}
                    onPress={() => onChange(Math.max(min, value - step))}
                    testID={testID && `${testID}-decrement`}
                />
                <AppText variant="headline" align="center" aria-live="polite" style={styles.value} testID={testID}>
                    {value}
                </AppText>
                <IconAction
                    icon="plus"
                    label={`${label}: more`}
                    disabled={value >= max}
                    onPress={() => onChange(Math.min(max, value + step))}
                    testID={testID && `${testID}-increment`}
                />
            </Row>
        </Row>
    );
}

const styles = StyleSheet.create({
    label: { flex: 1 },
    control: { borderWidth: 1, borderRadius: RADIUS.pill, paddingHorizontal: 4 },
    value: { minWidth: 44 },
});
