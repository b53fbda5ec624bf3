import { findRecord, type Database } from '../database';
import { formatOrdinal, formatQuantity, PITCH_TYPE_LABELS } from '../labels';
import type { Pitch } from '../model';
import { formatPlayerName } from '../players';
import { formatShortZone } from '../zones';
import type { AppearanceSpan } from './appearanceSpans';

export function getHitterName({ hitters }: Pick<Database, 'hitters'>, hitterId: string | undefined): string {
    const hitter = findRecord(hitters, hitterId);
    return hitter ? formatPlayerName(hitter) : 'Deleted hitter';
}

export function getPitcherName({ pitchers }: Pick<Database, 'pitchers'>, pitcherId: string | null): string {
    return findRecord(pitchers, pitcherId)?.name ?? 'Deleted pitcher';
}

export function formatSpanSituation({ appearance }: AppearanceSpan): string {
    return `${formatOrdinal(appearance.inning)} inning, ${formatQuantity(appearance.outsStart, 'out')}`;
}

/** Formats "low-away · target low", or the location alone when no target was called. */
export function describePitchLocation({ zone, intendedZone }: Pitch): string {
    const location = zone === null ? 'location not seen' : formatShortZone(zone);
    if (intendedZone === null) return location;
    return `${location} · ${intendedZone === zone ? 'on target' : `target ${formatShortZone(intendedZone)}`}`;
}

/** Formats "Slider 74", or "Slider" without a velocity. */
export function formatPitchName({ type, velocity }: Pitch): string {
    return velocity === null ? PITCH_TYPE_LABELS[type] : `${PITCH_TYPE_LABELS[type]} ${Math.round(velocity)}`;
}
