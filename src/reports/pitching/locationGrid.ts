import sumBy from 'lodash/sumBy';
import type { Pitch, PitchType, Side } from '../../domain/model';
import { groupPitchesByZone, type SideSplits } from '../../domain/statistics';
import type { HeatCells } from '../reportParts';
import { formatShare } from './pitchMix';

/** Null selects every type, or both sides. */
export interface LocationFilter {
    readonly type: PitchType | null;
    readonly side: Side | null;
}

export interface LocationGrid {
    readonly cells: HeatCells;
    /** The side that the grid is drawn for. Zones are relative to the hitter, so both sides together are drawn as R. */
    readonly batterSide: Side;
    readonly locatedCount: number;
    readonly unlocatedCount: number;
}

/** The number of `pitches` in each zone, over its share of those with a zone. */
export function buildLocationCells(pitches: readonly Pitch[]): HeatCells {
    const zoneCounts = groupPitchesByZone(pitches).map(([zone, group]) => ({ zone, count: group.length }));
    const total = sumBy(zoneCounts, 'count');
    const maxCount = Math.max(...zoneCounts.map(({ count }) => count));
    const cells: HeatCells = {};
    for (const { zone, count } of zoneCounts) {
        cells[zone] = { intensity: count / maxCount, value: String(count), detail: formatShare({ count, total }) };
    }
    return cells;
}

export function buildLocationGrid(sideSplits: SideSplits, { type, side }: LocationFilter): LocationGrid {
    const sidePitches = side ? sideSplits[side].pitches : sideSplits.L.pitches.concat(sideSplits.R.pitches);
    const pitches = type ? sidePitches.filter((pitch) => pitch.type === type) : sidePitches;
    const locatedCount = pitches.filter(({ zone }) => zone !== null).length;
    const batterSide = side ?? (sideSplits.R.pitches.length === 0 && sidePitches.length > 0 ? 'L' : 'R');
    return { cells: buildLocationCells(pitches), batterSide, locatedCount, unlocatedCount: pitches.length - locatedCount };
}
