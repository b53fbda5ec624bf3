import { useState, type ReactNode } from 'react';
import { formatPitchCall, PITCH_TYPE_LABELS } from '../../domain/labels';
import { MAX_PREVIOUS_PITCH_COUNT, PITCH_TYPES, type PitchCall, type PitchType, type Side, type Zone } from '../../domain/model';
import { Chip, ChoiceChips, Row, Sheet } from '../common';
import { FieldFrame } from '../form';
import { ZonePanel } from '../zone';

interface PreviousPitchesFieldProps {
    calls: readonly PitchCall[];
    batterSide: Side;
    onChange: (calls: PitchCall[]) => void;
}

const TYPE_OPTIONS = PITCH_TYPES.map((value) => ({ value, label: PITCH_TYPE_LABELS[value] }));

export function PreviousPitchesField({ calls, batterSide, onChange }: PreviousPitchesFieldProps): ReactNode {
    const [isAdding, setIsAdding] = useState(false);
    const [type, setType] = useState<PitchType>('FB4');

    function addCall(zone: Zone): void {
        setIsAdding(false);
        onChange([...calls, { type, zone }]);
    }

    return (
        <FieldFrame label="The last two pitches he saw (optional)" hint="Repeating one scores lower">
            <Row wraps>
                {calls.map((call, index) => (
                    <Chip
                        key={index}
                        label={formatPitchCall(call)}
                        icon="close"
                        onPress={() => onChange(calls.filter((other) => other !== call))}
                    />
                ))}
                {calls.length < MAX_PREVIOUS_PITCH_COUNT && (
                    <Chip label="Add a pitch" icon="plus" onPress={() => setIsAdding(true)} />
                )}
            </Row>
            {isAdding && (
                <Sheet title="A pitch he saw" subtitle="Pick the pitch, then tap where it went" onClose={() => setIsAdding(false)}>
                    <ChoiceChips label="Pitch type" options={TYPE_OPTIONS} value={type} onChange={setType} />
                    <ZonePanel batterSide={batterSide} onSelectZone={addCall} />
                </Sheet>
            )}
        </FieldFrame>
    );
}
