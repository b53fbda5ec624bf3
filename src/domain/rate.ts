/** A proportion that keeps its sample: `count` occurrences in `total` trials. */
export interface Rate {
    readonly count: number;
    readonly total: number;
}

/** Printed in place of a statistic with an empty sample. */
export const EMPTY_VALUE_TEXT = '–';

export function computeRate<Item>(items: readonly Item[], predicate: (item: Item) => boolean): Rate {
    let count = 0;
    for (const item of items) if (predicate(item)) count += 1;
    return { count, total: items.length };
}

/** Returns a value from 0 to 1, or null for an empty sample. */
export function getRateValue({ count, total }: Rate): number | null {
    return total === 0 ? null : count / total;
}

/** Formats a `proportion` from 0 to 1 as "64%". Only exactly 0 and 1 print as "0%" and "100%". */
export function formatPercent(proportion: number | null): string {
    if (proportion === null) return EMPTY_VALUE_TEXT;
    const percent = Math.round(proportion * 100);
    if (percent === 0 && proportion > 0) return '<1%';
    return percent === 100 && proportion < 1 ? '>99%' : `${percent}%`;
}

export function formatRate(rate: Rate): string {
    return formatPercent(getRateValue(rate));
}

/** Formats "4 of 6". */
export function formatSample({ count, total }: Rate): string {
    return `${count} of ${total}`;
}

/** Formats "4/6", where `formatSample` is too long. */
export function formatShortSample({ count, total }: Rate): string {
    return `${count}/${total}`;
}

/** Returns the proportion after `priorWeight` trials with the proportion `prior` are added to the sample. */
export function smoothRate({ count, total }: Rate, prior: number, priorWeight: number): number {
    return (count + priorWeight * prior) / (total + priorWeight);
}
