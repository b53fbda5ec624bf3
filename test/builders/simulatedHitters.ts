import { pickItem } from '../../dev/demo/sampling';
import { advanceCount, getCountOutcome, type Count } from '../../src/domain/count';
import type { ChartedAppearance } from '../../src/domain/game';
import type { Pitch, PitchCall, PitchResult, PitchType, Zone } from '../../src/domain/model';
import { isFastball } from '../../src/domain/pitches';
import { createSeededRandom, type RandomSource } from '../../src/domain/random';
import { findTendencies, tallyPitches, type Tendency } from '../../src/domain/scouting';
import { INNER_ZONES, isChaseZone } from '../../src/domain/zones';
import { buildPitch } from './records';
import { buildCharted } from './scouting';

/** Returns the probability of a swing at `call`, and of a miss on that swing. */
type HitterModel = (call: PitchCall, count: Count) => { swing: number; whiff: number };

const TYPE_MIX: PitchType[] = ['FB4', 'FB4', 'FB4', 'SL', 'CB', 'CH'];
const FASTBALL_MISSES: Zone[] = [10, 10, 11, 11, 12, 13];
const OFF_SPEED_MISSES: Zone[] = [10, 11, 12, 12, 13, 13, 13, 13];

const modelLeagueHitter: HitterModel = ({ type, zone }, { balls, strikes }) => {
    const isOutside = isChaseZone(zone);
    const swing = isOutside ? 0.17 + 0.11 * strikes : 0.48 + 0.21 * strikes;
    const whiff = (isOutside ? 0.42 : 0.17) * (isFastball(type) ? 0.8 : 1.2);
    return { swing: balls === 3 && strikes === 0 ? swing / 4 : swing, whiff };
};

export const HITTER_MODELS = {
    flat: () => ({ swing: 0.47, whiff: 0.25 }),
    leagueAverage: modelLeagueHitter,
    /** League average, except against off-speed pitches low-away. */
    planted: (call, count) =>
        !isFastball(call.type) && (call.zone === 9 || call.zone === 13)
            ? { swing: 0.85, whiff: 0.85 }
            : modelLeagueHitter(call, count),
} satisfies Record<string, HitterModel>;

function simulateResult(model: HitterModel, call: PitchCall, count: Count, random: RandomSource): PitchResult {
    const { swing, whiff } = model(call, count);
    if (random() >= swing) return isChaseZone(call.zone) ? 'ball' : 'calledStrike';
    if (random() < whiff) return 'swingingStrike';
    return random() < 0.5 ? 'foul' : 'inPlay';
}

function simulateAppearance(model: HitterModel, maxPitchCount: number, random: RandomSource): ChartedAppearance {
    const pitches: Pitch[] = [];
    let count: Count = { balls: 0, strikes: 0 };
    while (pitches.length < maxPitchCount) {
        const type = pickItem(TYPE_MIX, random);
        const missZones = isFastball(type) ? FASTBALL_MISSES : OFF_SPEED_MISSES;
        const call = { type, zone: pickItem(random() < 0.54 - 0.06 * count.strikes ? INNER_ZONES : missZones, random) };
        const result = simulateResult(model, call, count, random);
        pitches.push(buildPitch({ ...call, ...count, result }));
        count = advanceCount(count, result);
        const outcome = result === 'inPlay' ? pickItem(['out', 'out', '1B'] as const, random) : getCountOutcome(count);
        if (outcome) return buildCharted(pitches, { outcome });
    }
    return buildCharted(pitches);
}

export function simulateAppearances(model: HitterModel, pitchCount: number, random: RandomSource): ChartedAppearance[] {
    const appearances: ChartedAppearance[] = [];
    for (let remainingCount = pitchCount; remainingCount > 0;) {
        const charted = simulateAppearance(model, remainingCount, random);
        appearances.push(charted);
        remainingCount -= charted.pitches.length;
    }
    return appearances;
}

/** Returns the tendencies of each of `hitterCount` seeded hitters after `pitchCount` pitches. */
export function simulateTendencies(model: HitterModel, pitchCount: number, hitterCount: number): Tendency[][] {
    const random = createSeededRandom(36);
    return Array.from({ length: hitterCount }, () => findTendencies(tallyPitches(simulateAppearances(model, pitchCount, random))));
}

/** Whether `tendency` is a whiff or a chase on a split that overlaps the weakness of `HITTER_MODELS.planted`. */
export function isPlantedTendency({ behavior, tallies }: Tendency): boolean {
    return (
        (behavior === 'whiff' || behavior === 'swing') &&
        tallies.some(({ type, zone }) => !isFastball(type) && (zone === 9 || zone === 13))
    );
}
