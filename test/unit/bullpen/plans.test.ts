import * as fc from 'fast-check';
import {
    BUILT_IN_PLANS,
    createWeakTargetPlan,
    fitStepsToArsenal,
    listPlanChoices,
    removePlan,
    truncatePlanStep,
    upsertPlan,
} from '../../../src/domain/bullpen';
import { applyChangeSet, EMPTY_DATABASE } from '../../../src/domain/database';
import { PITCH_TYPES, pitchSequenceSchema, type PlanStep } from '../../../src/domain/model';
import { parseBackup, serializeBackup } from '../../../src/storage/backup';
import { BullpenBuilder } from '../../builders/BullpenBuilder';
import { GameBuilder } from '../../builders/GameBuilder';
import { buildDatabase, buildHitter, buildPitcher, createTestContext, TEST_NOW } from '../../builders/records';

const STEPS: PlanStep[] = [
    { type: 'FB4', zone: 9, pitchCount: 2 },
    { type: 'SL', zone: 13, pitchCount: 3 },
];

function startStoredPlan() {
    const database = applyChangeSet(
        EMPTY_DATABASE,
        upsertPlan(EMPTY_DATABASE, { id: null, name: 'Mine', steps: STEPS }, createTestContext())
    );
    return new BullpenBuilder({ database, plan: database.bullpenPlans[0] });
}

function listCalls({ live }: BullpenBuilder) {
    return live.pitches.map(({ type, intendedZone }) => `${type} ${intendedZone}`);
}

test('a plan advances by itself, and its last call stays selected afterwards', () => {
    const builder = startStoredPlan().recordPitches(6);
    expect(listCalls(builder)).toEqual(['FB4 9', 'FB4 9', 'SL 13', 'SL 13', 'SL 13', 'SL 13']);
    expect(builder.live).toMatchObject({ planPosition: null, pitchLimit: 5 });
});

test.each([0, 1])('skipping a step after %i pitches shortens this bullpen and not the stored plan', (pitchCount) => {
    const builder = startStoredPlan().recordPitches(pitchCount);
    builder.applyChanges(truncatePlanStep(builder.database, builder.sessionId));
    expect(builder.live).toMatchObject({ nextCall: { type: 'SL', intendedZone: 13 }, pitchLimit: pitchCount + 3 });
    expect(builder.database.bullpenPlans[0].steps).toEqual(STEPS);
});

test('editing and then deleting a plan leaves an open bullpen on its original steps, and its backup valid', async () => {
    const builder = startStoredPlan().recordPitches(1);
    const { id } = builder.database.bullpenPlans[0];
    builder.applyChanges(
        upsertPlan(builder.database, { id, name: 'Renamed', steps: [{ type: 'CH', zone: 1, pitchCount: 1 }] }, createTestContext())
    );
    expect(builder.database.bullpenPlans).toMatchObject([{ id, name: 'Renamed' }]);
    builder.recordPitches(1).applyChanges(removePlan(builder.database, id)).recordPitches(1);
    expect(listCalls(builder)).toEqual(['FB4 9', 'FB4 9', 'SL 13']);
    const backup = await parseBackup(serializeBackup(builder.database, TEST_NOW.toISOString()));
    expect(backup.database.bullpenSessions).toMatchObject([{ planId: null, planName: 'Mine', planSteps: STEPS, status: 'active' }]);
});

test('every built-in plan fits every arsenal', async () => {
    await fc.assert(
        fc.property(fc.subarray([...PITCH_TYPES], { minLength: 1 }), fc.constantFrom(...BUILT_IN_PLANS), (arsenal, { steps }) => {
            expect(arsenal).toEqual(expect.arrayContaining(fitStepsToArsenal(steps, arsenal).map(({ type }) => type)));
        }),
        { seed: 9 }
    );
});

test('a type removed from the arsenal during a bullpen is replaced by the closest one', () => {
    const builder = startStoredPlan();
    builder.applyChanges({ upsert: { pitchers: [{ ...builder.pitcher, arsenal: ['CH', 'CB', 'FB2'] }] } }).recordPitches(3);
    expect(listCalls(builder)).toEqual(['FB2 9', 'FB2 9', 'CB 13']);
});

test("his saved sequences are offered as plans that repeat their calls, and another pitcher's are not", () => {
    const [pitcher, otherPitcher] = [buildPitcher(), buildPitcher()];
    const pitchSequences = [pitcher, otherPitcher].map(({ id }) =>
        pitchSequenceSchema.parse({
            id,
            name: 'Put away',
            pitcherId: id,
            hitterId: null,
            calls: STEPS,
            createdAt: TEST_NOW.toISOString(),
        })
    );
    const database = buildDatabase({ pitchers: [pitcher, otherPitcher], pitchSequences });
    const choices = listPlanChoices(database, pitcher.id, 'R').filter(({ source }) => source === 'sequence');
    expect(choices).toHaveLength(1);
    const builder = new BullpenBuilder({ database, pitcher, plan: choices[0].plan }).recordPitches(4);
    expect(listCalls(builder)).toEqual(['FB4 9', 'SL 13', 'FB4 9', 'SL 13']);
    expect(builder.session).toMatchObject({ planId: null, plannedPitches: 10 });
});

describe('the plan from his weakest targets', () => {
    test('ranks by command, and omits targets with no miss or too few attempts', () => {
        const { database, pitcher } = new BullpenBuilder()
            .recordPitches(10, { intendedZone: 5 })
            .recordPitches(3, { type: 'CH', intendedZone: 8 })
            .recordPitches(12, { type: 'SL', intendedZone: 13 })
            .recordPitches(1, { zone: 13 })
            .recordPitches(2, { type: 'CB', intendedZone: 7 });
        expect(createWeakTargetPlan(database, pitcher.id, 'R')?.steps).toEqual([
            { type: 'SL', zone: 13, pitchCount: 5 },
            { type: 'CH', zone: 8, pitchCount: 5 },
        ]);
    });

    test('keeps the physical target of game pitches thrown to the other side', () => {
        const builder = new GameBuilder({ lineup: [buildHitter({ bats: 'L' })] });
        for (let index = 0; index < 3; index += 1) builder.recordPitch('foul', { intendedZone: 9 });
        expect(
            (['L', 'R'] as const).map((side) => createWeakTargetPlan(builder.database, builder.pitcher.id, side)?.steps[0].zone)
        ).toEqual([9, 7]);
    });

    test('does not exist without targeted pitches', () => {
        const { database, pitcher } = new BullpenBuilder().recordPitches(20);
        expect(createWeakTargetPlan(database, pitcher.id, 'R')).toBeNull();
    });
});
