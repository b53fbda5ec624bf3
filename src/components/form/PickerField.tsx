import { useState, type ReactNode } from 'react';
import { PickerSheet, type PickerOption } from '../common';
import { SelectField, type SelectFieldProps } from './SelectField';

interface PickerFieldProps extends Omit<SelectFieldProps, 'onPress'> {
    /** Defaults to `label`. */
    sheetTitle?: string;
    options: readonly PickerOption[];
    selectedId: string;
    onChange: (id: string) => void;
}

/** A `SelectField` with its own `PickerSheet`. */
export function PickerField({ sheetTitle, options, selectedId, onChange, ...fieldProps }: PickerFieldProps): ReactNode {
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <SelectField {...fieldProps} onPress={() => setIsOpen(true)} />
            {isOpen && (
                <PickerSheet
                    title={sheetTitle ?? fieldProps.label}
                    options={options}
                    selectedId={selectedId}
                    onSelect={onChange}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </>
    );
}
