import type { ReactNode } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Row } from '../common';
import { TextField } from '../form';

interface NameValues {
    name: string;
    jerseyNumber?: string;
}

interface PlayerNameFieldsProps<Values extends NameValues, Output> {
    control: Control<Values, unknown, Output>;
    hint?: string;
    autoFocus?: boolean;
    onSubmitEditing?: () => void;
}

export function PlayerNameFields<Values extends NameValues, Output>({
    control,
    hint,
    autoFocus,
    onSubmitEditing,
}: PlayerNameFieldsProps<Values, Output>): ReactNode {
    return (
        <Row style={styles.row}>
            <TextField
                control={control}
                name={'name' as FieldPath<Values>}
                label="Name"
                hint={hint}
                autoCapitalize="words"
                autoCorrect={false}
                autoFocus={autoFocus}
                onSubmitEditing={onSubmitEditing}
                style={styles.name}
                testID="name-input"
            />
            <TextField
                control={control}
                name={'jerseyNumber' as FieldPath<Values>}
                label="Number"
                inputMode="numeric"
                onSubmitEditing={onSubmitEditing}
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
