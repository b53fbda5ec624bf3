import maxBy from 'lodash/maxBy';

/** Returns the value that occurs most often; the earliest of them in a tie. */
export function findMostFrequent<Value>(values: readonly Value[]): Value | undefined {
    const counts = new Map<Value, number>();
    for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
    return maxBy([...counts], ([, count]) => count)?.[0];
}
