import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { normalizeName } from '../../domain/players';
import { resolveKnownName } from '../../domain/roster';
import { SPACING } from '../../styles/metrics';
import { ChoiceChips } from '../common';
import { TextField, type FieldProps } from './TextField';

interface SuggestionFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
    /** Known values, the most relevant first. */
    suggestions: readonly string[];
    testID?: string;
}

const MAX_CHIP_COUNT = 12;

/** Partial `text` narrows the chips. A complete match keeps them all, so that a tapped chip does not move. */
function listVisibleSuggestions(suggestions: readonly string[], text: string): string[] {
    const leadingSuggestions = suggestions.slice(0, MAX_CHIP_COUNT);
    if (leadingSuggestions.includes(text)) return leadingSuggestions;
    const searchKey = normalizeName(text);
    return suggestions.filter((suggestion) => normalizeName(suggestion).includes(searchKey)).slice(0, MAX_CHIP_COUNT);
}

/** A text field with its known values as chips. */
export function SuggestionField<Values extends FieldValues, Output>({
    suggestions,
    ...fieldProps
}: SuggestionFieldProps<Values, Output>): ReactNode {
    const { field } = useController({ control: fieldProps.control, name: fieldProps.name });
    const text = resolveKnownName(suggestions, field.value);
    const options = listVisibleSuggestions(suggestions, text).map((value) => ({ value, label: value }));
    return (
        <View style={styles.field}>
            <TextField {...fieldProps} autoCapitalize="words" autoCorrect={false} />
            {options.length > 0 && (
                <ChoiceChips label="Suggestions" options={options} value={text} onChange={field.onChange} scrolls />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: SPACING.inline },
});
