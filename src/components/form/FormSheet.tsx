import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DISCARD_CONFIRMATION, useConfirm } from '../../hooks/useConfirm';
import { AppButton, Row, Sheet, type SheetProps } from '../common';

interface FormSheetProps extends Omit<SheetProps, 'footer'> {
    /** Closing asks first while this is true. */
    isDirty: boolean;
    submitLabel?: string;
    onSubmit: () => void;
    secondaryAction?: { label: string; onPress: () => void; testID?: string };
}

export function FormSheet({
    isDirty,
    submitLabel = 'Save',
    onSubmit,
    secondaryAction,
    onClose,
    ...sheetProps
}: FormSheetProps): ReactNode {
    const confirm = useConfirm();

    async function requestClose(): Promise<void> {
        if (!isDirty || (await confirm(DISCARD_CONFIRMATION))) onClose();
    }

    return (
        <Sheet
            {...sheetProps}
            onClose={requestClose}
            footer={
                <Row wraps>
                    {secondaryAction && <AppButton mode="outlined" style={styles.button} {...secondaryAction} />}
                    <AppButton label={submitLabel} onPress={onSubmit} style={styles.button} testID="save-button" />
                </Row>
            }
        />
    );
}

const styles = StyleSheet.create({
    button: { flexGrow: 1 },
});
