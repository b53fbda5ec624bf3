import * as fc from 'fast-check';
import { generateDemoSeason } from '../../../dev/demo/demoSeason';
import { COUNT_BUCKETS, getCountBucket, type CountBucket } from '../../../src/domain/count';
import { EMPTY_DATABASE } from '../../../src/domain/database';
import { PITCH_TYPE_LABELS } from '../../../src/domain/labels';
import { PITCH_TYPES, practiceScenarioSchema, type PracticeScenario, type Zone } from '../../../src/domain/model';
import { BUILT_IN_SCENARIOS, selectLessonText } from '../../../src/domain/practice';
import { CHASE_ZONES, INNER_ZONES } from '../../../src/domain/zones';
import { DEFAULT_PITCHER, recommendForScenario } from '../../../src/engine';
import { TEST_TODAY } from '../../builders/records';

const EDGE_ZONES = INNER_ZONES.filter((zone) => zone !== 5);

/** Returns the zones that the general lesson of the scenario's count bucket permits. */
function listPermittedZones(scenario: PracticeScenario) {
    const zonesByBucket: Record<CountBucket, readonly Zone[]> = {
        firstPitch: EDGE_ZONES,
        ahead: [...INNER_ZONES, ...scenario.hitterWeakZones],
        even: EDGE_ZONES,
        behind: INNER_ZONES,
        threeBalls: INNER_ZONES,
        twoStrikes: [...EDGE_ZONES, ...CHASE_ZONES],
        full: INNER_ZONES,
    };
    return zonesByBucket[getCountBucket(scenario)];
}

test('at least 24 valid scenarios differ in id, title, lesson and situation, and cover every count', () => {
    const scenarios = BUILT_IN_SCENARIOS.map((scenario) => practiceScenarioSchema.parse(scenario));
    const keyLists = [
        scenarios.map(({ id }) => id),
        scenarios.map(({ title }) => title),
        scenarios.map((scenario) => JSON.stringify({ ...scenario, id: '', title: '', inning: 0, outs: 0 })),
        BUILT_IN_SCENARIOS.map(({ lesson }) => lesson.text),
    ];
    expect(scenarios.length).toBeGreaterThanOrEqual(24);
    for (const keys of keyLists) expect(new Set(keys).size).toBe(scenarios.length);
    expect(new Set(scenarios.map(getCountBucket))).toEqual(new Set(COUNT_BUCKETS));
    expect(new Set(scenarios.map(({ balls, strikes }) => `${balls}-${strikes}`)).size).toBe(12);
});

test.each(BUILT_IN_SCENARIOS)('the lesson of $id describes the first call for the default arsenal', (scenario) => {
    const { text, types, zones } = scenario.lesson;
    const [firstCall] = recommendForScenario(EMPTY_DATABASE, scenario, null).calls;
    const namedTypes = PITCH_TYPES.filter(
        (type) => type !== 'OTHER' && text.toLowerCase().includes(PITCH_TYPE_LABELS[type].toLowerCase())
    );
    expect(namedTypes).toEqual(types ? [firstCall.type] : []);
    expect(zones).toContain(firstCall.zone);
    expect(selectLessonText(scenario, firstCall, DEFAULT_PITCHER.throws)).toBe(text);
});

test('the lesson that is shown agrees with the first call for any arm, arsenal and record', async () => {
    const database = generateDemoSeason({ today: TEST_TODAY, gameCount: 4 });
    const pitcherArbitrary = fc
        .tuple(fc.constantFrom(...database.pitchers), fc.constantFrom('L', 'R'), fc.subarray([...PITCH_TYPES], { minLength: 1 }))
        .map(([pitcher, throws, arsenal]) => ({ ...pitcher, throws, arsenal }));
    await fc.assert(
        fc.property(pitcherArbitrary, fc.constantFrom(...BUILT_IN_SCENARIOS), (pitcher, scenario) => {
            const [firstCall] = recommendForScenario(database, scenario, pitcher).calls;
            const text = selectLessonText(scenario, firstCall, pitcher.throws);
            const isOwnLesson = text === scenario.lesson.text;
            expect(isOwnLesson ? scenario.lesson.zones : listPermittedZones(scenario)).toContain(firstCall.zone);
            expect(text.replaceAll(PITCH_TYPE_LABELS[firstCall.type].toLowerCase(), '')).not.toMatch(
                /fastball|slider|curveball|change-up/
            );
            expect(pitcher.throws === 'L' && /right-hander|right against right/i.test(text)).toBe(false);
        }),
        { seed: 7, numRuns: 1500 }
    );
});
