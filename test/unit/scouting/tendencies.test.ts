import * as fc from 'fast-check';
import { PITCH_TYPES, ZONES, type Pitch } from '../../../src/domain/model';
import { createSeededRandom } from '../../../src/domain/random';
import {
    describeEvidence,
    describeStrength,
    describeTendency,
    findTendencies,
    formatLiveTendency,
    formatTendencyBrief,
    selectLeadingTendencies,
    summarizeTendency,
    tallyPitches,
    type Tendency,
} from '../../../src/domain/scouting';
import { computeFisherPValue } from '../../../src/domain/scouting/fisherTest';
import { buildPitch } from '../../builders/records';
import { buildCharted, buildPitches, SLIDER_TENDENCY_TEXT } from '../../builders/scouting';
import { HITTER_MODELS, isPlantedTendency, simulateAppearances, simulateTendencies } from '../../builders/simulatedHitters';

function findPitchTendencies(...pitchGroups: Pitch[][]) {
    return findTendencies(tallyPitches([buildCharted(pitchGroups.flat())]));
}

/** `pitchCount` swings, of which `whiffCount` miss. */
function buildSwings(whiffCount: number, pitchCount: number, overrides: Partial<Pitch>) {
    return [
        ...buildPitches(whiffCount, { ...overrides, result: 'swingingStrike' }),
        ...buildPitches(pitchCount - whiffCount, { ...overrides, result: 'foul' }),
    ];
}

const computeShare = (hitters: Tendency[][], predicate: (tendency: Tendency) => boolean) =>
    hitters.filter((tendencies) => tendencies.some(predicate)).length / hitters.length;

const SLIDER = { type: 'SL', zone: 13 } as const;

describe('the threshold', () => {
    test('needs 5 pitches', () => {
        expect(findPitchTendencies(buildSwings(4, 4, SLIDER), buildSwings(0, 20, {}))).toEqual([]);
        expect(findPitchTendencies(buildSwings(4, 5, SLIDER), buildSwings(0, 20, {})).map(summarizeTendency)).toEqual([
            `${SLIDER_TENDENCY_TEXT}, 4 of 5`,
        ]);
    });

    test('admits a gap of exactly 15 points and no less', () => {
        expect(findPitchTendencies(buildSwings(35, 100, SLIDER), buildSwings(5, 100, {}))).toHaveLength(1);
        expect(findPitchTendencies(buildSwings(35, 100, SLIDER), buildSwings(6, 100, {}))).toEqual([]);
    });

    test('gives nothing for no pitches, or for a hitter who misses everything', () => {
        expect(findTendencies([])).toEqual([]);
        expect(findPitchTendencies(buildSwings(9, 9, SLIDER), buildSwings(9, 9, {}))).toEqual([]);
    });
});

describe('acceptance check 7', () => {
    const situationArbitrary = fc.record({
        balls: fc.nat(3),
        strikes: fc.nat(2),
        batterSide: fc.constantFrom('L' as const, 'R' as const),
    });
    const otherPitchArbitrary = fc
        .record({
            type: fc.oneof(fc.constant('SL' as const), fc.constantFrom(...PITCH_TYPES)),
            zone: fc.oneof(fc.constantFrom(9 as const, 12 as const, 13 as const), fc.constantFrom(...ZONES, null)),
        })
        .filter(({ type, zone }) => type !== 'SL' || zone !== 13);

    test.each(['pitch', 'swing'])('4 of 6 sliders are shown for any other pitches, at 20%% per %s', async (denominator) => {
        const arbitraries = [
            fc.integer({ min: 4, max: 40 }),
            fc.array(situationArbitrary, { minLength: 1, maxLength: 23 }),
            fc.array(otherPitchArbitrary, { minLength: 1, maxLength: 29 }),
            fc.array(fc.constantFrom('ball' as const, 'calledStrike' as const, 'foul' as const, 'inPlay' as const), {
                minLength: 1,
            }),
        ] as const;
        const property = fc.property(...arbitraries, (whiffCount, situations, calls, otherResults) => {
            const results: Pitch['result'][] = [...Array(4).fill('swingingStrike'), otherResults[0], otherResults.at(-1)];
            results.push(...Array(whiffCount - 4).fill('swingingStrike'));
            const countTrials = () =>
                results.filter((result) => denominator === 'pitch' || !['ball', 'calledStrike'].includes(result)).length;
            while (countTrials() < whiffCount * 5) results.push(otherResults[results.length % (otherResults.length + 1)] ?? 'foul');
            const appearances = results.map((result, index) => {
                const { batterSide, ...count } = situations[index % situations.length]!;
                const pitch = buildPitch({ ...count, ...(index < 6 ? SLIDER : calls[index % calls.length]), result });
                return buildCharted([pitch], { batterSide, outcome: 'out' });
            });
            const tendencies = selectLeadingTendencies(findTendencies(tallyPitches(appearances)));
            const texts = tendencies.flatMap((tendency) => [tendency, ...tendency.parts]).map(summarizeTendency);
            expect(texts).toContainEqual(expect.stringMatching(`^${SLIDER_TENDENCY_TEXT}.*, 4 of 6$`));
        });
        await fc.assert(property, { seed: 7, numRuns: 300 });
    });
});

describe('overlapping tendencies', () => {
    test('collapse into the most specific', () => {
        const tendencies = findPitchTendencies(
            buildSwings(5, 6, SLIDER),
            buildSwings(0, 3, { type: 'SL', zone: 12 }),
            buildSwings(0, 3, { type: 'CB', zone: 13 }),
            buildSwings(1, 24, {})
        );
        expect(tendencies.map(summarizeTendency)).toEqual([`${SLIDER_TENDENCY_TEXT}, 5 of 6`]);
        expect(tendencies.map(describeEvidence)).toEqual(['5 of 6 pitches (83%), against 17% overall']);
    });

    test('stay broad when no location has enough pitches', () => {
        const sliders = ([1, 5, 9, 8, 10, 13, 12] as const).flatMap((zone) => buildSwings(1, 1, { type: 'SL', zone }));
        expect(findPitchTendencies(sliders, buildSwings(0, 25, {})).map(summarizeTendency)).toEqual(['Whiffs on sliders, 7 of 7']);
    });

    test('become one entry when the broader one holds on its other pitches too', () => {
        const tendencies = findPitchTendencies(
            buildSwings(4, 6, SLIDER),
            buildSwings(4, 4, { type: 'SL', zone: 12 }),
            buildSwings(0, 30, {})
        );
        expect(tendencies.map((tendency) => [tendency, ...tendency.parts].map(summarizeTendency))).toEqual([
            ['Whiffs on sliders low off the plate, 8 of 10', `${SLIDER_TENDENCY_TEXT}, 4 of 6`],
        ]);
    });

    test('name a count only when it changes what he does', () => {
        const fastballs = buildSwings(1, 40, {});
        const twoStrikeSliders = buildSwings(6, 8, { ...SLIDER, strikes: 2 });
        expect(findPitchTendencies(fastballs, twoStrikeSliders, buildSwings(6, 8, SLIDER)).map(summarizeTendency)).toEqual([
            `${SLIDER_TENDENCY_TEXT}, 12 of 16`,
        ]);
        expect(findPitchTendencies(fastballs, twoStrikeSliders, buildSwings(0, 8, SLIDER)).map(summarizeTendency)).toEqual([
            `${SLIDER_TENDENCY_TEXT} with 2 strikes, 6 of 8`,
        ]);
    });
});

test('swings off the plate read as chases', () => {
    const types = ['FB4', 'SL', 'CUT', 'CH'] as const;
    const tendencies = findPitchTendencies(
        ...types.map((type) => buildPitches(2, { type, zone: 13, strikes: 2, result: 'foul' })),
        ...types.map((type) => buildPitches(2, { type, zone: 13, strikes: 1, result: 'ball' })),
        ...types.map((type) => buildPitches(2, { type, zone: 10, strikes: 2, result: 'ball' }))
    );
    expect(tendencies.map(summarizeTendency)).toEqual(['Chases low-away with 2 strikes, 8 of 8']);
});

test('a switch hitter has a tendency from one side only', () => {
    const tallies = tallyPitches([
        buildCharted([...buildSwings(6, 7, SLIDER), ...buildSwings(0, 15, {})], { batterSide: 'L' }),
        buildCharted([...buildSwings(0, 7, SLIDER), ...buildSwings(1, 15, {})], { batterSide: 'R' }),
    ]);
    expect(findTendencies(tallies).map(summarizeTendency)).toEqual([`${SLIDER_TENDENCY_TEXT} batting left, 6 of 7`]);
});

test('an unseen location and an unknown type are never named', () => {
    const tendencies = findPitchTendencies(
        buildSwings(6, 6, { type: 'CB', zone: null }),
        buildSwings(6, 6, { type: 'OTHER', zone: null }),
        buildSwings(0, 40, {})
    );
    expect(tendencies.map(summarizeTendency)).toEqual(['Whiffs on curveballs, 6 of 6']);
});

test('the same rates are an early read on a small sample and strong on a large one', () => {
    const findStrengths = (scale: number) =>
        findPitchTendencies(buildSwings(3 * scale, 6 * scale, SLIDER), buildSwings(3 * scale, 24 * scale, {})).map(
            describeStrength
        );
    expect([findStrengths(1), findStrengths(4)]).toEqual([['Early read'], ['Strong']]);
});

test('the Fisher test matches a hand computation', () => {
    expect(computeFisherPValue({ count: 4, total: 6 }, { count: 6, total: 30 })).toBeCloseTo((15 * 276 + 6 * 24 + 1) / 593775, 10);
    expect(computeFisherPValue({ count: 1, total: 6 }, { count: 9, total: 10 })).toBeCloseTo(1, 10);
});

describe('simulated hitters', () => {
    test.each(['flat', 'leagueAverage'] as const)(
        'at most 10%% of %s hitters get a strong tendency after 36 pitches',
        (modelName) => {
            expect(
                computeShare(simulateTendencies(HITTER_MODELS[modelName], 36, 1000), ({ isStrong }) => isStrong)
            ).toBeLessThanOrEqual(0.1);
        }
    );

    test('what every hitter does is not reported', () => {
        const texts = simulateTendencies(HITTER_MODELS.leagueAverage, 300, 60).flat().map(describeTendency);
        const commonBehavior =
            /^Takes .*off the plate|^Takes the first pitch|^Swings at pitches in the zone$|^Swings at .*2 strikes/;
        expect(texts.length).toBeGreaterThan(0);
        expect(texts.filter((text) => commonBehavior.test(text))).toEqual([]);
    });

    test('a planted weakness is found as strong in most hitters after 100 pitches', () => {
        const hitters = simulateTendencies(HITTER_MODELS.planted, 100, 200);
        expect(computeShare(hitters, (tendency) => tendency.isStrong && isPlantedTendency(tendency))).toBeGreaterThan(0.75);
    });

    test('every tendency meets the threshold, is listed once, is sorted by strength and fits the status line', () => {
        const random = createSeededRandom(5);
        for (const pitchCount of [8, 20, 36, 60, 120, 400, 1500, 30_000]) {
            const tendencies = findTendencies(tallyPitches(simulateAppearances(HITTER_MODELS.planted, pitchCount, random)));
            expect(new Set(tendencies.map(describeTendency)).size).toBe(tendencies.length);
            tendencies.forEach((tendency, index) => {
                const { rate, overallRate, pValue } = tendency;
                expect(rate.total).toBeGreaterThanOrEqual(5);
                expect(overallRate.total).toBe(pitchCount);
                expect(rate.count / rate.total - overallRate.count / pitchCount).toBeGreaterThan(0.1499);
                expect(pValue).toBeGreaterThanOrEqual(tendencies[index - 1]?.pValue ?? 0);
                expect(formatTendencyBrief(tendency).length).toBeLessThanOrEqual(52);
                expect(formatLiveTendency(tendency).length).toBeLessThanOrEqual(52);
                expect(formatLiveTendency(tendency).startsWith('Early')).toBe(!tendency.isStrong);
            });
        }
    });
});
