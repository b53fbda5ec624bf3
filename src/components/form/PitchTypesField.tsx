import xor from 'lodash/xor';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { PITCH_TYPE_LABELS } from '../../domain/labels';
import { PITCH_TYPES, type PitchType } from '../../domain/model';
import { Chip, Row } from '../common';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './TextField';

/** A multiple choice among the pitch types, bound to a `PitchType[]` field. */
export function PitchTypesField<Values extends FieldValues, Output>({
    control,
    name,
    label,
    hint,
}: FieldProps<Values, Output>): ReactNode {
    const { field, fieldState } = useController({ control, name });
    const selectedTypes: PitchType[] = field.value;
    return (
        <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
            <Row role="group" aria-label={label} wraps>
                {PITCH_TYPES.map((type) => (
                    <Chip
                        key={type}
                        role="checkbox"
                        label={PITCH_TYPE_LABELS[type]}
                        isSelected={selectedTypes.includes(type)}
                        onPress={() => field.onChange(xor(selectedTypes, [type]))}
                        testID={`${name}-${type}`}
                    />
                ))}
            </Row>
        </FieldFrame>
    );
}
