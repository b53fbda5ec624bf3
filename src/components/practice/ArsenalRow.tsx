import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PITCH_TYPE_LABELS } from '../../domain/labels';
import type { Pitcher } from '../../domain/model';
import { DEFAULT_PITCHER } from '../../engine';
import { SPACING } from '../../styles/metrics';
import { AppButton, AppText, ListRow, useCardStyle } from '../common';
import { PitcherPickerSheet } from '../rest/PitcherPickerSheet';

interface ArsenalRowProps {
    /** Null for the default arsenal. */
    pitcher: Pitcher | null;
    onChange: (pitcherId: string | undefined) => void;
}

/** Shows whose arsenal is practiced, and changes it. */
export function ArsenalRow({ pitcher, onChange }: ArsenalRowProps): ReactNode {
    const [isPicking, setIsPicking] = useState(false);
    const { throws, arsenal } = pitcher ?? DEFAULT_PITCHER;

    function selectDefaultArsenal(): void {
        setIsPicking(false);
        onChange(undefined);
    }

    return (
        <>
            <ListRow
                title={pitcher?.name ?? 'Default arsenal'}
                description={`${throws}HP · ${arsenal.map((type) => PITCH_TYPE_LABELS[type]).join(', ')}`}
                trailing={
                    <AppText variant="label" tone="primary">
                        Change
                    </AppText>
                }
                onPress={() => setIsPicking(true)}
                style={[useCardStyle(), styles.row]}
                testID="arsenal-row"
            />
            {isPicking && (
                <PitcherPickerSheet
                    title="Practice with whose pitches?"
                    selectedId={pitcher?.id ?? null}
                    footer={<AppButton label="Use the default arsenal" mode="contained-tonal" onPress={selectDefaultArsenal} />}
                    onSelect={onChange}
                    onClose={() => setIsPicking(false)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    row: { paddingHorizontal: SPACING.page, paddingVertical: 10 },
});
