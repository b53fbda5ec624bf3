import chunk from 'lodash/chunk';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewInstance } from 'react-native';
import { formatPitchCall } from '../../domain/labels';
import type { PitchCall, PitchType, Side, Zone } from '../../domain/model';
import { MIN_TARGET_SIZE, SPACING } from '../../styles/metrics';
import { AppText, IconAction, Row, Touchable } from '../common';
import { FieldFrame } from '../form';
import { PitchTypeRow } from '../pitch';
import { listCallMarkers, ZonePanel } from '../zone';
import { CallTile } from './CallTile';

interface CallsEditorProps {
    calls: readonly PitchCall[];
    types: readonly PitchType[];
    batterSide: Side;
    error?: string;
    onChange: (calls: PitchCall[]) => void;
}

/** More buttons on one line would be narrower than 44 points. */
const MAX_TYPES_PER_ROW = 7;

/** A strip of calls above a zone panel. A zone tap appends a call, or changes the selected one. */
export function CallsEditor({ calls, types, batterSide, error, onChange }: CallsEditorProps): ReactNode {
    const stripRef = useRef<ScrollViewInstance>(null);
    // An index of `calls.length` selects the empty slot.
    const [selectedIndex, setSelectedIndex] = useState(calls.length);
    const [lastType, setLastType] = useState(calls.at(-1)?.type);
    const selectedCall = calls[selectedIndex];
    const selectedType = selectedCall?.type ?? types.find((type) => type === lastType) ?? types[0] ?? 'OTHER';

    function replaceSelectedCall(...replacements: PitchCall[]): PitchCall[] {
        return [...calls.slice(0, selectedIndex), ...replacements, ...calls.slice(selectedIndex + 1)];
    }

    function selectType(type: PitchType): void {
        setLastType(type);
        if (selectedCall) onChange(replaceSelectedCall({ ...selectedCall, type }));
    }

    function selectZone(zone: Zone): void {
        onChange(replaceSelectedCall({ type: selectedType, zone }));
        if (!selectedCall) setSelectedIndex(calls.length + 1);
    }

    function moveCall(call: PitchCall, targetIndex: number): void {
        const nextCalls = replaceSelectedCall();
        nextCalls.splice(targetIndex, 0, call);
        onChange(nextCalls);
        setSelectedIndex(targetIndex);
    }

    function removeCall(): void {
        onChange(replaceSelectedCall());
        setSelectedIndex(calls.length - 1);
    }

    return (
        <View style={styles.editor}>
            <FieldFrame error={error}>
                <ScrollView
                    ref={stripRef}
                    horizontal
                    keyboardShouldPersistTaps="handled"
                    showsHorizontalScrollIndicator={false}
                    onContentSizeChange={() => !selectedCall && stripRef.current?.scrollToEnd()}
                >
                    <Row role="radiogroup" aria-label="Pitches" gap={SPACING.tight}>
                        {[...calls, undefined].map((call, index) => (
                            <Touchable
                                key={index}
                                role="radio"
                                aria-checked={index === selectedIndex}
                                label={call ? `Pitch ${index + 1}: ${formatPitchCall(call)}` : 'Add a pitch'}
                                onPress={() => setSelectedIndex(index)}
                            >
                                <CallTile position={index + 1} call={call} isSelected={index === selectedIndex} />
                            </Touchable>
                        ))}
                    </Row>
                </ScrollView>
            </FieldFrame>
            <Row gap={0} style={styles.toolbar}>
                <AppText variant="small" tone="muted" style={styles.hint}>
                    {selectedCall
                        ? `Changing pitch ${selectedIndex + 1}`
                        : 'Pick a type, then tap a zone to add it. Tap a pitch above to change it.'}
                </AppText>
                {selectedCall && (
                    <>
                        <IconAction
                            icon="arrow-left"
                            label="Move earlier"
                            disabled={selectedIndex === 0}
                            onPress={() => moveCall(selectedCall, selectedIndex - 1)}
                        />
                        <IconAction
                            icon="arrow-right"
                            label="Move later"
                            disabled={selectedIndex === calls.length - 1}
                            onPress={() => moveCall(selectedCall, selectedIndex + 1)}
                        />
                        <IconAction icon="delete-outline" label="Remove this pitch" onPress={removeCall} />
                    </>
                )}
            </Row>
            {chunk(types, Math.ceil(types.length / Math.ceil(types.length / MAX_TYPES_PER_ROW))).map((rowTypes, index) => (
                <PitchTypeRow key={index} types={rowTypes} selectedType={selectedType} onSelect={selectType} />
            ))}
            <ZonePanel
                batterSide={batterSide}
                targetZone={selectedCall?.zone}
                markers={listCallMarkers(calls)}
                onSelectZone={selectZone}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    editor: { gap: 6 },
    toolbar: { minHeight: MIN_TARGET_SIZE },
    hint: { flex: 1 },
});
