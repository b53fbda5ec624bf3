import { useState, type ReactNode } from 'react';
import type { GameState } from '../../domain/game';
import { AppButton } from '../common';
import { PitcherPickerSheet } from '../rest/PitcherPickerSheet';
import { PitcherFormSheet } from '../roster/PitcherFormSheet';

interface RelieverPickerProps {
    state: GameState;
    /** Not called when the current pitcher is chosen again. */
    onSelect: (pitcherId: string) => void;
    onClose: () => void;
}

/** Picks the next pitcher from the roster, or adds him to it. */
export function RelieverPicker({ state, onSelect, onClose }: RelieverPickerProps): ReactNode {
    const [isAdding, setIsAdding] = useState(false);

    function selectPitcher(pitcherId: string): void {
        if (pitcherId !== state.pitcherId) onSelect(pitcherId);
    }

    if (isAdding) return <PitcherFormSheet onSaved={onSelect} onClose={onClose} />;
    return (
        <PitcherPickerSheet
            title="Who is pitching?"
            selectedId={state.pitcherId}
            day={state.date}
            onSelect={selectPitcher}
            onClose={onClose}
            footer={<AppButton label="New pitcher" mode="outlined" icon="plus" onPress={() => setIsAdding(true)} />}
        />
    );
}
