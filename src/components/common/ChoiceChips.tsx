import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from './Chip';
import { Row } from './Row';

export interface ChoiceOption<Value> {
    readonly value: Value;
    readonly label: string;
    readonly testID?: string;
}

export interface ChoiceProps<Value> {
    /** The name of the group, for screen readers. */
    label: string;
    options: readonly ChoiceOption<Value>[];
    value: Value;
    onChange: (value: Value) => void;
}

interface ChoiceChipsProps<Value> extends ChoiceProps<Value> {
    /** Keeps the chips on one horizontally scrolling line instead of wrapping. */
    scrolls?: boolean;
}

/** A single choice among chips. */
export function ChoiceChips<Value>({ label, options, value, onChange, scrolls }: ChoiceChipsProps<Value>): ReactNode {
    const chips = (
        <Row role="radiogroup" aria-label={label} wraps={!scrolls}>
            {options.map((option) => (
                <Chip
                    key={String(option.value)}
                    role="radio"
                    label={option.label}
                    isSelected={option.value === value}
                    onPress={() => onChange(option.value)}
                    testID={option.testID}
                />
            ))}
        </Row>
    );
    if (!scrolls) return chips;
    return (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled" style={styles.scroller}>
            {chips}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    scroller: { flexGrow: 0, flexShrink: 0 },
});
