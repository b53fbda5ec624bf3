import xor from 'lodash/xor';
import type { ReactNode } from 'react';
import { PITCH_TYPE_LABELS } from '../../domain/labels';
import { PITCH_TYPES, type PitchType } from '../../domain/model';
import { Chip, Row } from '../common';

interface PitchTypeChipsProps {
    label: string;
    value: readonly PitchType[];
    onChange: (types: PitchType[]) => void;
    /** Each chip appends its pitch type. */
    testID: string;
}

/** A multiple choice among the pitch types. */
export function PitchTypeChips({ label, value, onChange, testID }: PitchTypeChipsProps): ReactNode {
    return (
        <Row role="group" aria-label={label} wraps>
            {PITCH_TYPES.map((type) => (
                <Chip
                    key={type}
                    role="checkbox"
                    label={PITCH_TYPE_LABELS[type]}
                    isSelected={value.includes(type)}
                    onPress={() => onChange(xor(value, [type]))}
                    testID={`${testID}-${type}`}
                />
            ))}
        </Row>
    );
}
