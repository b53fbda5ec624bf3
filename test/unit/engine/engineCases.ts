import * as fc from 'fast-check';
import { COUNTS } from '../../../src/domain/count';
import { PITCH_RESULTS, PITCH_TYPES, ZONES, type PitchType } from '../../../src/domain/model';
import type { RecommendationSet } from '../../../src/engine';
import { MatchupBuilder } from '../../builders/MatchupBuilder';

const sideArbitrary = fc.constantFrom('R', 'L');
const zoneArbitrary = fc.oneof(fc.constantFrom(2, 6, 8, 13), fc.constantFrom(...ZONES));
const countArbitrary = fc.constantFrom(...COUNTS);

function createCaseArbitrary(arsenal: PitchType[]) {
    const typeArbitrary = fc.constantFrom(...arsenal);
    const batchArbitrary = fc
        .record({
            pitchCount: fc.constantFrom(1, 1, 1, 2, 3, 6, 25, 130),
            type: typeArbitrary,
            zone: fc.option(zoneArbitrary),
            targetZone: fc.option(zoneArbitrary),
            hitsTarget: fc.boolean(),
            result: fc.constantFrom(...PITCH_RESULTS),
            count: countArbitrary,
            batterSide: sideArbitrary,
            outcome: fc.constantFrom('out', '1B'),
            contactQuality: fc.constantFrom(null, null, 'weak', 'hard'),
        })
        .map(({ targetZone, hitsTarget, count, ...batch }) => ({
            ...batch,
            ...count,
            intendedZone: hitsTarget ? batch.zone : targetZone,
        }));
    const batchesArbitrary = fc.array(batchArbitrary, { maxLength: 30, size: 'max' });
    return fc.record({
        arsenal: fc.constant(arsenal),
        throws: sideArbitrary,
        batterSide: sideArbitrary,
        count: countArbitrary,
        runners: fc.integer({ min: 0, max: 7 }),
        previousPitches: fc.array(fc.record({ type: typeArbitrary, zone: fc.option(zoneArbitrary) }), { maxLength: 3 }),
        pitcherBatches: fc.option(batchesArbitrary, { freq: 3 }).map((batches) => batches ?? []),
        hitterBatches: fc.option(batchesArbitrary, { freq: 3 }).map((batches) => batches ?? []),
    });
}

const caseArbitrary = fc.uniqueArray(fc.constantFrom(...PITCH_TYPES), { minLength: 1, maxLength: 6 }).chain(createCaseArbitrary);

export type EngineCase = typeof caseArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Calls `assertCase` with seeded random arsenals, situations and records. A record is a list of batches of equal pitches. */
export function checkEngineCases(
    runCount: number,
    assertCase: (recommendations: RecommendationSet, engineCase: EngineCase) => void
) {
    const property = fc.property(caseArbitrary, (engineCase) => {
        const { count, runners, previousPitches } = engineCase;
        const builder = new MatchupBuilder(engineCase);
        for (const batch of engineCase.pitcherBatches) builder.addPitcherPitches(batch.pitchCount, batch);
        for (const batch of engineCase.hitterBatches) builder.addHitterPitches(batch.pitchCount, batch);
        assertCase(builder.getRecommendations({ ...count, runners, previousPitches }), engineCase);
    });
    return fc.assert(property, { seed: 20270107, numRuns: runCount });
}
