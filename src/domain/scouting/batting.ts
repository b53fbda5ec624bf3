import type { ChartedAppearance } from '../game';
import type { Outcome, Pitch, PlateAppearance, Side } from '../model';
import { computeRate, EMPTY_VALUE_TEXT, getRateValue, type Rate } from '../rate';
import { isHit } from '../statistics';

export type OutcomeGroup = 'hit' | 'out' | 'other';

export interface SideGroup<Appearance> {
    readonly side: Side;
    readonly appearances: readonly Appearance[];
}

export function getOutcomeGroup(outcome: Outcome): OutcomeGroup {
    if (isHit(outcome)) return 'hit';
    return outcome === 'out' || outcome === 'K' ? 'out' : 'other';
}

/** Hits over at-bats. A sacrifice is stored as an out, so it counts as an at-bat. */
export function computeBattingAverage(appearances: readonly PlateAppearance[]): Rate {
    const atBats = appearances.filter(({ outcome }) => outcome !== 'BB' && outcome !== 'HBP' && outcome !== 'incomplete');
    return computeRate(atBats, ({ outcome }) => isHit(outcome));
}

/** Formats ".333". */
export function formatBattingAverage(rate: Rate): string {
    return getRateValue(rate)?.toFixed(3).replace(/^0/, '') ?? EMPTY_VALUE_TEXT;
}

/** Formats "2 for 6". */
export function formatHitsForAtBats({ count, total }: Rate): string {
    return `${count} for ${total}`;
}

export function listAppearancePitches(appearances: readonly ChartedAppearance[]): Pitch[] {
    return appearances.flatMap(({ pitches }) => pitches);
}

export function filterAppearancesBySide<Appearance extends ChartedAppearance>(
    appearances: readonly Appearance[],
    side: Side
): Appearance[] {
    return appearances.filter(({ appearance }) => appearance.batterSide === side);
}

/** Returns one group for each side from which the hitter batted. */
export function groupAppearancesBySide<Appearance extends ChartedAppearance>(
    appearances: readonly Appearance[]
): SideGroup<Appearance>[] {
    return (['L', 'R'] as const)
        .map((side) => ({ side, appearances: filterAppearancesBySide(appearances, side) }))
        .filter((group) => group.appearances.length > 0);
}
