import { useContext, useRef, type ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, type StyleProp, type TextInputProps, type ViewInstance, type ViewStyle } from 'react-native';
import { TextInput } from 'react-native-paper';
import { RADIUS } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { SetFocusedFieldContext } from '../common/FormScrollView';
import { FieldFrame } from './FieldFrame';

export interface FieldProps<Values extends FieldValues, Output> {
    control: Control<Values, unknown, Output>;
    name: FieldPath<Values>;
    label: string;
    hint?: string;
}

interface TextFieldProps<Values extends FieldValues, Output>
    extends
        FieldProps<Values, Output>,
        Pick<
            TextInputProps,
            | 'autoCapitalize'
            | 'autoCorrect'
            | 'autoFocus'
            | 'enterKeyHint'
            | 'submitBehavior'
            | 'inputMode'
            | 'multiline'
            | 'placeholder'
            | 'onChangeText'
            | 'onSubmitEditing'
            | 'testID'
        > {
    style?: StyleProp<ViewStyle>;
    onBlur?: () => void;
}

/** An outlined input bound to a string field. A numeric field holds its text too, and its schema converts it. */
export function TextField<Values extends FieldValues, Output>({
    control,
    name,
    label,
    hint,
    style,
    onChangeText,
    onBlur,
    ...inputProps
}: TextFieldProps<Values, Output>): ReactNode {
    const { colors } = useAppTheme();
    const {
        field: { ref, value, onChange, onBlur: markTouched },
        fieldState,
    } = useController({ control, name });
    const frameRef = useRef<ViewInstance>(null);
    const setFocusedField = useContext(SetFocusedFieldContext);

    function blurField(): void {
        setFocusedField?.(null);
        markTouched();
        onBlur?.();
    }

    function changeText(text: string): void {
        onChange(text);
        onChangeText?.(text);
    }

    return (
        <FieldFrame ref={frameRef} hint={hint} error={fieldState.error?.message} style={style}>
            <TextInput
                ref={ref}
                mode="outlined"
                label={label}
                aria-label={label}
                value={value}
                onChangeText={changeText}
                onFocus={() => setFocusedField?.(frameRef.current)}
                onBlur={blurField}
                // An iOS number pad has no return key, and gets a toolbar with one only when a hint is set.
                enterKeyHint={inputProps.multiline ? undefined : 'done'}
                error={fieldState.invalid}
                outlineStyle={styles.outline}
                style={[{ backgroundColor: colors.surface }, inputProps.multiline && styles.multiline]}
                {...inputProps}
            />
        </FieldFrame>
    );
}

const styles = StyleSheet.create({
    outline: { borderRadius: RADIUS.control },
    multiline: { minHeight: 120 },
});
