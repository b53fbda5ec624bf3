import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { velocitySchema } from '../../domain/model';
import { EMPTY_VALUE_TEXT } from '../../domain/rate';
import { RADIUS, SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { AppIcon, AppText, Row, Touchable } from '../common';

interface VelocityKeypadProps {
    initialVelocity: number | null;
    onSave: (velocity: number | null) => void;
    /** Smaller keys, with the value and the hint on one line. */
    isCompact?: boolean;
}

const DIGIT_ROWS = ['123', '456', '789'];

/** A keypad that saves as soon as the digits form a valid velocity. */
export function VelocityKeypad({ initialVelocity, onSave, isCompact }: VelocityKeypadProps): ReactNode {
    const { colors } = useAppTheme();
    const [digits, setDigits] = useState('');
    const [error, setError] = useState<string | null>(null);
    const keyStyle = [styles.key, !isCompact && styles.tallKey, { backgroundColor: colors.surfaceVariant }];

    function saveVelocity(velocity: number | null): void {
        setDigits('');
        setError(null);
        onSave(velocity);
    }

    function appendDigit(digit: string): void {
        const nextDigits = digits + digit;
        const parsed = velocitySchema.safeParse(Number(nextDigits));
        if (parsed.success) return saveVelocity(parsed.data);
        const isPrefix = nextDigits.length === 1 || velocitySchema.safeParse(Number(`${nextDigits}0`)).success;
        setDigits(isPrefix ? nextDigits : '');
        setError(isPrefix ? null : `${nextDigits} is out of range. ${parsed.error.issues[0]?.message}.`);
    }

    function renderDigitKey(digit: string): ReactNode {
        return (
            <Touchable
                key={digit}
                label={digit}
                onPress={() => appendDigit(digit)}
                style={keyStyle}
                testID={`velocity-key-${digit}`}
            >
                <AppText variant="figure">{digit}</AppText>
            </Touchable>
        );
    }

    return (
        <View style={styles.keypad}>
            <View style={isCompact && styles.compactDisplay}>
                <AppText variant={isCompact ? 'figure' : 'display'} align="center" tone={digits ? 'default' : 'muted'}>
                    {digits || (initialVelocity ?? EMPTY_VALUE_TEXT)} mph
                </AppText>
                <AppText variant="small" align="center" tone={error ? 'error' : 'muted'} aria-live="polite">
                    {error ?? 'Saves on the last digit'}
                </AppText>
            </View>
            {DIGIT_ROWS.map((row) => (
                <Row key={row}>{[...row].map(renderDigitKey)}</Row>
            ))}
            <Row>
                <Touchable label="No reading" onPress={() => saveVelocity(null)} style={styles.key} testID="velocity-clear-button">
                    <AppText variant="label" tone="primary">
                        No reading
                    </AppText>
                </Touchable>
                {renderDigitKey('0')}
                <Touchable label="Delete digit" onPress={() => setDigits(digits.slice(0, -1))} style={styles.key}>
                    <AppIcon name="backspace-outline" tone="primary" />
                </Touchable>
            </Row>
        </View>
    );
}

const styles = StyleSheet.create({
    keypad: { gap: SPACING.inline },
    compactDisplay: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
    tallKey: { minHeight: 58 },
    key: { flex: 1, alignItems: 'center', borderRadius: RADIUS.card },
});
