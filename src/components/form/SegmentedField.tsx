import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { SegmentedChoice, type ChoiceOption } from '../common';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './TextField';

interface SegmentedFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
    options: readonly ChoiceOption<unknown>[];
}

export function SegmentedField<Values extends FieldValues, Output>({
    control,
    name,
    label,
    hint,
    options,
}: SegmentedFieldProps<Values, Output>): ReactNode {
    const { field, fieldState } = useController({ control, name });
    return (
        <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
            <SegmentedChoice<unknown> label={label} options={options} value={field.value} onChange={field.onChange} />
        </FieldFrame>
    );
}
