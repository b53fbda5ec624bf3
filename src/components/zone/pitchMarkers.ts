import { getEntryResult, type ChartedAppearance } from '../../domain/game';
import type { PitchCall } from '../../domain/model';
import { PITCH_TYPE_COLORS, RESULT_COLORS } from '../../styles/palette';
import type { ZoneMarker } from './ZoneMarkers';

/** Numbers the pitches of `charted` from 1 and colours each by its result. */
export function listPitchMarkers(charted: ChartedAppearance): ZoneMarker[] {
    return charted.pitches.map((pitch, index) => ({
        zone: pitch.zone,
        label: String(index + 1),
        colors: RESULT_COLORS[getEntryResult(pitch, charted)],
    }));
}

/** Numbers `calls` from 1 and colours each by its type. */
export function listCallMarkers(calls: readonly PitchCall[]): ZoneMarker[] {
    return calls.map(({ type, zone }, index) => ({ zone, label: String(index + 1), colors: PITCH_TYPE_COLORS[type] }));
}
