import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { FieldFrame } from './FieldFrame';
import { PitchTypeChips } from './PitchTypeChips';
import type { FieldProps } from './TextField';

/** Binds `PitchTypeChips` to a `PitchType[]` field. */
export function PitchTypesField<Values extends FieldValues, Output>({
    control,
    name,
    label,
    hint,
}: FieldProps<Values, Output>): ReactNode {
    const { field, fieldState } = useController({ control, name });
    return (
        <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
            <PitchTypeChips label={label} value={field.value} onChange={field.onChange} testID={name} />
        </FieldFrame>
    );
}
