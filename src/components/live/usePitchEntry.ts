import { useMemo, useState } from 'react';
import type { PitchCommand } from '../../domain/game';
import type { EntryResult } from '../../domain/labels';
import type { PitchCall, PitchType, Zone } from '../../domain/model';
import { listAllowedPitchTypes } from '../../domain/pitches';
import { useHaptics } from '../../hooks/useHaptics';
import { useRepeatGuard } from '../../hooks/useRepeatGuard';
import { useStableCallback } from '../../hooks/useStableCallback';
import type { LiveGame } from './useLiveGame';

/** The parts of the next pitch that are entered but not saved. */
interface PitchDraft {
    /** Undefined until chosen; null is "Not seen". */
    readonly zone: Zone | null | undefined;
    readonly intendedZone: Zone | null;
    readonly velocity: number | null;
    /** A result was pressed without a zone. */
    readonly isZoneRequested: boolean;
    /** "In play" was pressed, and the pitch waits for its outcome. */
    readonly isOutcomeRequested: boolean;
}

export interface PitchEntry extends PitchDraft {
    readonly types: readonly PitchType[];
    readonly type: PitchType;
    readonly selectType: (type: PitchType) => void;
    readonly selectZone: (zone: Zone | null) => void;
    /** Selects the type and the target of `call`, or clears the target when it is already selected. */
    readonly toggleCall: (call: PitchCall) => void;
    readonly setVelocity: (velocity: number | null) => void;
    /** Saves the pitch, or asks for what it lacks. A flick passes its own `zone`. */
    readonly submitResult: (result: EntryResult, zone?: Zone) => void;
    readonly submitPlay: (details: Pick<PitchCommand, 'play' | 'contact'>) => void;
    readonly cancelPlay: () => void;
    readonly clearDraft: () => void;
}

const EMPTY_DRAFT: PitchDraft = {
    zone: undefined,
    intendedZone: null,
    velocity: null,
    isZoneRequested: false,
    isOutcomeRequested: false,
};

export function usePitchEntry({ pitcher, runCommand }: LiveGame): PitchEntry {
    const playHaptic = useHaptics();
    const isRepeatPress = useRepeatGuard();
    const [chosenType, setChosenType] = useState<PitchType | null>(null);
    const [draft, setDraft] = useState(EMPTY_DRAFT);
    const types = useMemo(() => listAllowedPitchTypes(pitcher.arsenal), [pitcher.arsenal]);
    const type = types.find((candidate) => candidate === chosenType) ?? types[0] ?? 'OTHER';

    function updateDraft(changes: Partial<PitchDraft>): void {
        playHaptic(changes.isZoneRequested ? 'warning' : 'selection');
        setDraft((current) => ({ ...current, ...changes }));
    }

    function savePitch(details: Pick<PitchCommand, 'zone' | 'result' | 'play' | 'contact'>): void {
        runCommand({ kind: 'pitch', type, intendedZone: draft.intendedZone, velocity: draft.velocity, ...details });
        setDraft(EMPTY_DRAFT);
    }

    return {
        ...draft,
        types,
        type,
        selectType: useStableCallback((nextType: PitchType) => {
            setChosenType(nextType);
            updateDraft(nextType === type ? {} : { intendedZone: null });
        }),
        selectZone: (zone) => updateDraft({ zone, isZoneRequested: false }),
        toggleCall: useStableCallback((call: PitchCall) => {
            setChosenType(call.type);
            updateDraft({ intendedZone: call.type === type && call.zone === draft.intendedZone ? null : call.zone });
        }),
        setVelocity: (velocity) => updateDraft({ velocity }),
        submitResult: useStableCallback((result: EntryResult, flickZone?: Zone) => {
            const zone = flickZone ?? draft.zone;
            const isRepeat = isRepeatPress(result);
            if (zone === undefined) {
                if (!isRepeat) updateDraft({ isZoneRequested: true });
            } else if (result === 'inPlay') {
                updateDraft({ zone, isZoneRequested: false, isOutcomeRequested: true });
            } else {
                savePitch({ zone, result });
            }
        }),
        submitPlay: (details) => savePitch({ zone: draft.zone ?? null, result: 'inPlay', ...details }),
        cancelPlay: () => updateDraft({ isOutcomeRequested: false }),
        clearDraft: () => setDraft(EMPTY_DRAFT),
    };
}
