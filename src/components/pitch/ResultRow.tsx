import { memo, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { ENTRY_RESULTS, RESULT_LABELS, SHORT_RESULT_LABELS, type EntryResult } from '../../domain/labels';
import { RADIUS } from '../../styles/metrics';
import { RESULT_COLORS } from '../../styles/palette';
import { AppIcon, AppText, TextFitView, Touchable } from '../common';

interface ResultRowProps {
    /** Turns the buttons into a choice with this result checked, for editing a stored pitch. */
    selectedResult?: EntryResult;
    onSelect: (result: EntryResult) => void;
    style?: StyleProp<ViewStyle>;
}

/** Each contains its button's visible text, which is what a voice-control user says. */
const ACCESSIBILITY_LABELS = { ...RESULT_LABELS, swingingStrike: 'Swing and miss', hitByPitch: 'HBP, hit by pitch' };

const CONTENT_SIZE = { width: 305, height: 30 };

export const ResultRow = memo(function ResultRow({ selectedResult, onSelect, style }: ResultRowProps): ReactNode {
    return (
        <TextFitView
            contentSize={CONTENT_SIZE}
            role={selectedResult ? 'radiogroup' : 'group'}
            aria-label="Result"
            style={[styles.row, style]}
        >
            {ENTRY_RESULTS.map((result) => (
                <Touchable
                    key={result}
                    role={selectedResult ? 'radio' : 'button'}
                    aria-checked={selectedResult && result === selectedResult}
                    label={ACCESSIBILITY_LABELS[result]}
                    onPress={() => onSelect(result)}
                    testID={`result-${result}`}
                    style={[styles.button, { backgroundColor: RESULT_COLORS[result].fill }]}
                >
                    {result === selectedResult && <AppIcon name="check-circle" size={18} color={RESULT_COLORS[result].text} />}
                    <AppText variant="label" weight="bold" color={RESULT_COLORS[result].text}>
                        {SHORT_RESULT_LABELS[result]}
                    </AppText>
                </Touchable>
            ))}
        </TextFitView>
    );
});

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: 4, minHeight: 48 },
    button: { flex: 1, alignItems: 'center', borderRadius: RADIUS.control },
});
