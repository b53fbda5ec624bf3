import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import type { Pitch, PlateAppearance } from '../../domain/model';

function getEntryTime({ createdAt }: Pitch): number {
    return Date.parse(createdAt);
}

/** Counts the outs of the game that precede `appearance`. */
function countPrecedingOuts({ inning, outsStart }: PlateAppearance): number {
    return (inning - 1) * 3 + outsStart;
}

/** Whether no other appearance can follow `appearance` in the same inning with the same outs. */
function isLastAtOutCount({ outcome, outsOnPlay }: PlateAppearance): boolean {
    return outcome === 'incomplete' || (outsOnPlay === null ? outcome === 'K' || outcome === 'out' : outsOnPlay > 0);
}

/** Sorts by inning and outs. Appearances that the situation does not order keep their file order. */
export function sortBySituation(appearances: readonly PlateAppearance[]): PlateAppearance[] {
    return sortBy(appearances, countPrecedingOuts, isLastAtOutCount);
}

export function hasUniqueSeqs(records: readonly { seq: number }[]): boolean {
    return new Set(records.map(({ seq }) => seq)).size === records.length;
}

/** Sorts the pitches of one outing chronologically, whether `seq` counts within the outing or within each appearance. */
export function sortPitches(pitches: readonly Pitch[], appearances: readonly PlateAppearance[]): Pitch[] {
    if (hasUniqueSeqs(pitches)) return [...pitches].sort((first, second) => first.seq - second.seq);
    const sortedPitches = sortBy(pitches, 'seq', getEntryTime, ({ balls, strikes }) => balls + strikes);
    if (appearances.length === 0) return sortedPitches;
    const pitchesByPaId = groupBy(sortedPitches, 'paId');
    const groups = sortBySituation(appearances).map((appearance) => ({ appearance, pitches: pitchesByPaId[appearance.id] ?? [] }));
    return sortBy(
        groups,
        (group) => countPrecedingOuts(group.appearance),
        (group) => group.pitches[0] && getEntryTime(group.pitches[0])
    ).flatMap((group) => group.pitches);
}
