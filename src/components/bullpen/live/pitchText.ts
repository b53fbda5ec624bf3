import { classifyMiss, formatMissDirection, type LiveBullpen } from '../../../domain/bullpen';
import { formatShortPitchCall } from '../../../domain/labels';
import type { Pitch } from '../../../domain/model';

/** Formats "12. Fastball low-away". */
export function formatBullpenPitch(pitch: Pitch): string {
    return `${pitch.seq}. ${formatShortPitchCall(pitch)}`;
}

/** Formats "On target" or "Near miss, up and arm side". */
export function describeAccuracy(pitch: Pitch, { pitcher, session }: LiveBullpen): string {
    if (pitch.zone === null) return 'Not seen';
    const miss = classifyMiss(pitch, { throws: pitcher.throws, batterSide: session.batterSide });
    if (miss) return `${miss.isNear ? 'Near miss,' : 'Missed'} ${formatMissDirection(miss)}`;
    return pitch.intendedZone === null ? 'No target' : 'On target';
}
