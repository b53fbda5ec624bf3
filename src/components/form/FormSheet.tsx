import type { ReactNode } from 'react';
import { DISCARD_CONFIRMATION, useConfirm } from '../../hooks/useConfirm';
import { AppButton, Sheet, type SheetProps } from '../common';

interface FormSheetProps extends Omit<SheetProps, 'footer'> {
    /** Closing asks first while this is true. */
    isDirty: boolean;
    submitLabel?: string;
    onSubmit: () => void;
}

export function FormSheet({ isDirty, submitLabel = 'Save', onSubmit, onClose, ...sheetProps }: FormSheetProps): ReactNode {
    const confirm = useConfirm();

    async function requestClose(): Promise<void> {
        if (!isDirty || (await confirm(DISCARD_CONFIRMATION))) onClose();
    }

    return (
        <Sheet
            {...sheetProps}
            onClose={requestClose}
            footer={<AppButton label={submitLabel} onPress={onSubmit} testID="save-button" />}
        />
    );
}
