import type { ReactNode } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Row } from '../common';
import { TextField } from './TextField';

interface NameValues {
    name: string;
    jerseyNumber?: string;
}

interface PlayerNameFieldsProps<Values extends NameValues, Output> {
    control: Control<Values, unknown, Output>;
    hint?: string;
    /** Called by the return key, which then leaves the keyboard open. */
    onSubmitEditing?: () => void;
}

export function PlayerNameFields<Values extends NameValues, Output>({
    control,
    hint,
    onSubmitEditing,
}: PlayerNameFieldsProps<Values, Output>): ReactNode {
    const submitProps = onSubmitEditing && ({ onSubmitEditing, submitBehavior: 'submit' } as const);
    return (
        <Row style={styles.row}>
            <TextField
                control={control}
                name={'name' as FieldPath<Values>}
                label="Name"
                hint={hint}
                autoCapitalize="words"
                autoCorrect={false}
                {...submitProps}
                style={styles.name}
                testID="name-input"
            />
            <TextField
                control={control}
                name={'jerseyNumber' as FieldPath<Values>}
                label="Number"
                inputMode="numeric"
                {...submitProps}
                style={styles.number}
                testID="jersey-number-input"
            />
        </Row>
    );
}

const styles = StyleSheet.create({
    row: { alignItems: 'flex-start' },
    name: { flex: 1 },
    number: { width: 112 },
});
