import type { RandomSource } from '../../src/domain/random';

export function pickItem<Item>(items: readonly Item[], random: RandomSource): Item {
    const item = items[Math.floor(random() * items.length)];
    if (item === undefined) throw new RangeError('pickItem requires a non-empty items array.');
    return item;
}

/** Returns a standard normal value (Box-Muller transform). */
export function sampleNormal(random: RandomSource): number {
    return Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());
}

export function createRandomUuid(random: RandomSource): string {
    return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => Math.floor(random() * 16).toString(16));
}
