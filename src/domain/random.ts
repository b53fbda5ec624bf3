/** Returns a value in [0, 1). */
export type RandomSource = () => number;

/** A linear congruential generator: the same `seed` gives the same sequence on every platform. */
export function createSeededRandom(seed: number): RandomSource {
    let state = seed >>> 0;
    return () => {
        state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
        // The output is mixed because neighbouring seeds would otherwise start with nearly equal values.
        const mixed = Math.imul(state ^ (state >>> 16), 0x45d9f3b);
        return ((mixed ^ (mixed >>> 16)) >>> 0) / 2 ** 32;
    };
}
