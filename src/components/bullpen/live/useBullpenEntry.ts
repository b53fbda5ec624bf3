import { useState } from 'react';
import { fitTypeToArsenal, type BullpenCall, type LiveBullpen } from '../../../domain/bullpen';
import type { Zone } from '../../../domain/model';
import { useHaptics } from '../../../hooks/useHaptics';
import { useAppDispatch } from '../../../hooks/useStore';
import { recordBullpenPitch } from '../../../state/bullpens/bullpenThunks';

export interface BullpenSelection extends BullpenCall {
    /** While true, a tap on the grid sets the target and records no pitch. */
    readonly isChoosingTarget: boolean;
}

interface BullpenEntry {
    readonly selection: BullpenSelection;
    readonly changeSelection: (changes: Partial<BullpenSelection>) => void;
    readonly selectZone: (zone: Zone) => void;
    /** A null `zone` is a pitch whose location was not seen. */
    readonly recordPitch: (zone: Zone | null) => void;
}

/** Holds the selected type and target of each open bullpen. The user's choice lasts until the plan reaches another step. */
export function useBullpenEntry({ session, pitcher, pitches, planPosition, nextCall, pitchLimit }: LiveBullpen): BullpenEntry {
    const dispatch = useAppDispatch();
    const playHaptic = useHaptics();
    const [selections, setSelections] = useState<Record<string, BullpenSelection>>({});
    const selectionKey = [session.id, session.planSteps.length, planPosition?.stepIndex].join('/');
    const storedSelection = selections[selectionKey] ?? { ...nextCall, isChoosingTarget: !planPosition && pitches.length === 0 };
    const selection = { ...storedSelection, type: fitTypeToArsenal(storedSelection.type, pitcher.arsenal) };

    function changeSelection(changes: Partial<BullpenSelection>): void {
        playHaptic('selection');
        setSelections({ ...selections, [selectionKey]: { ...selection, ...changes } });
    }

    function recordPitch(zone: Zone | null): void {
        const { type, intendedZone } = selection;
        dispatch(recordBullpenPitch({ sessionId: session.id, type, intendedZone, zone, velocity: null }));
        playHaptic(pitches.length + 1 === pitchLimit ? 'warning' : 'saved');
    }

    function selectZone(zone: Zone): void {
        if (selection.isChoosingTarget) changeSelection({ intendedZone: zone, isChoosingTarget: false });
        else recordPitch(zone);
    }

    return { selection, changeSelection, selectZone, recordPitch };
}
