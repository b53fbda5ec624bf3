import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Hitter, Pitcher } from '../../domain/model';
import type { SequenceOwners } from '../../domain/sequences';
import { IconAction, Row } from '../common';
import { SelectField } from '../form';
import { PitcherPickerSheet } from '../rest/PitcherPickerSheet';
import { HitterPickerSheet } from '../roster/HitterPickerSheet';

interface SequenceOwnerFieldsProps {
    pitcher: Pitcher | undefined;
    hitter: Hitter | undefined;
    onChange: (field: keyof SequenceOwners, playerId: string | null) => void;
}

/** The pitcher and hitter of a sequence. One can be cleared only while the other is set, so a sequence always has an owner. */
export function SequenceOwnerFields({ pitcher, hitter, onChange }: SequenceOwnerFieldsProps): ReactNode {
    const [openField, setOpenField] = useState<keyof SequenceOwners | null>(null);
    const closePicker = (): void => setOpenField(null);

    function renderField(field: keyof SequenceOwners, label: string, playerName: string | undefined): ReactNode {
        return (
            <Row gap={0} style={styles.row}>
                <SelectField
                    label={label}
                    value={playerName}
                    placeholder={`Any ${label.toLowerCase()}`}
                    onPress={() => setOpenField(field)}
                    style={styles.field}
                />
                {pitcher && hitter && (
                    <IconAction
                        icon="close-circle-outline"
                        label={`Use for any ${label.toLowerCase()}`}
                        onPress={() => onChange(field, null)}
                    />
                )}
            </Row>
        );
    }

    return (
        <>
            {renderField('pitcherId', 'Pitcher', pitcher?.name)}
            {renderField('hitterId', 'Hitter', hitter?.name)}
            {openField === 'pitcherId' && (
                <PitcherPickerSheet
                    selectedId={pitcher?.id ?? null}
                    onSelect={(id) => onChange('pitcherId', id)}
                    onClose={closePicker}
                />
            )}
            {openField === 'hitterId' && (
                <HitterPickerSheet selectedId={hitter?.id} onSelect={(id) => onChange('hitterId', id)} onClose={closePicker} />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    row: { alignItems: 'flex-end' },
    field: { flex: 1 },
});
