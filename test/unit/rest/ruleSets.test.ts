import * as fc from 'fast-check';
import { addCalendarDays } from '../../../src/domain/calendar';
import { applyChangeSet, EMPTY_DATABASE, type Database } from '../../../src/domain/database';
import { DEFAULT_REST_RULES, DEFAULT_SETTINGS, type RestRule } from '../../../src/domain/model';
import {
    getRestStatus,
    getRuleSet,
    listRestRanges,
    listRuleSets,
    removeRuleSet,
    updatePitcherRules,
    upsertRuleSet,
} from '../../../src/domain/rest';
import { buildDatabase, buildPitcher, createTestContext } from '../../builders/records';
import { addExternalOutings, WEEK } from '../../builders/workloads';

/** Each row: rule set id, daily maximum, and the highest pitch count of each tier but the last. */
const PITCH_COUNT_TABLE: [string | null, number | null, number[]][] = [
    [null, null, [20, 35, 50, 65]],
    ['pitch-smart-7-8', 50, [20, 35]],
    ['pitch-smart-9-10', 75, [20, 35, 50, 65]],
    ['pitch-smart-11-12', 85, [20, 35, 50, 65]],
    ['pitch-smart-13-14', 95, [20, 35, 50, 65]],
    ['pitch-smart-15-16', 95, [30, 45, 60, 75]],
    ['pitch-smart-17-18', 105, [30, 45, 60, 80]],
    ['pitch-smart-19-22', 120, [30, 45, 60, 80, 105]],
    ['little-league-7-8', 50, [20, 35]],
    ['little-league-9-10', 75, [20, 35, 50, 65]],
    ['little-league-11-12', 85, [20, 35, 50, 65]],
    ['little-league-13-14', 95, [20, 35, 50, 65]],
];

function createDatabase(restRuleSetId: string | null, restRules: RestRule[] = DEFAULT_REST_RULES) {
    return buildDatabase({
        pitchers: [buildPitcher({ id: 'pitcher', restRuleSetId, pitchLimit: 150 })],
        settings: { ...DEFAULT_SETTINGS, restRules },
    });
}

function getStatusAfter(database: Database, pitchCount: number) {
    return getRestStatus(addExternalOutings(database, { date: WEEK.monday, pitchCount }), 'pitcher', WEEK.monday);
}

describe.each(PITCH_COUNT_TABLE)('rule set %s', (ruleSetId, dailyMax, upperEdges) => {
    test('applies each tier at both of its edges', () => {
        [...upperEdges, 250].forEach((upperEdge, restDays) => {
            for (const pitchCount of [(upperEdges[restDays - 1] ?? 0) + 1, upperEdge]) {
                expect(getStatusAfter(createDatabase(ruleSetId), pitchCount)).toMatchObject({
                    restDayCount: restDays,
                    availableOn: addCalendarDays(WEEK.monday, restDays + 1),
                });
            }
        });
    });

    test('allows the lower of its daily maximum and his own limit', () => {
        expect(getRestStatus(createDatabase(ruleSetId), 'pitcher', WEEK.monday).allowedPitchCount).toBe(dailyMax ?? 150);
    });
});

test('the tier table covers every rule set that counts pitches', () => {
    const ruleSets = listRuleSets(EMPTY_DATABASE).filter(({ restRules }) => restRules.length > 0);
    expect(ruleSets.map(({ id }) => id)).toEqual(PITCH_COUNT_TABLE.map(([id]) => id));
});

test('rules entered in any order give the same rest', async () => {
    const permutations = fc.shuffledSubarray(DEFAULT_REST_RULES, { minLength: DEFAULT_REST_RULES.length });
    await fc.assert(
        fc.property(permutations, fc.integer({ min: 1, max: 90 }), (restRules, pitchCount) => {
            const expectedRestDays = [20, 35, 50, 65].filter((upperEdge) => pitchCount > upperEdge).length;
            expect(getStatusAfter(createDatabase(null, restRules), pitchCount).restDayCount).toBe(expectedRestDays);
            expect(listRestRanges(restRules).map(({ label }) => label)).toEqual(['1–20', '21–35', '36–50', '51–65', '66+']);
        }),
        { seed: 5, numRuns: 300 }
    );
});

test('of two rules with one threshold the longer rest applies, and a count below every rule needs none', () => {
    const database = createDatabase(null, [
        { minPitches: 30, restDays: 3 },
        { minPitches: 30, restDays: 1 },
    ]);
    expect([29, 30].map((pitchCount) => getStatusAfter(database, pitchCount).restDayCount)).toEqual([0, 3]);
});

test('a rule from 0 pitches does not rest a pitcher who threw none', () => {
    expect(getStatusAfter(createDatabase(null, [{ minPitches: 0, restDays: 2 }]), 0).level).toBe('available');
});

test('a 30-day rule lasts until its last day', () => {
    const database = addExternalOutings(createDatabase(null, [{ minPitches: 1, restDays: 30 }]), {
        date: WEEK.monday,
        pitchCount: 5,
    });
    expect(['2027-02-03', '2027-02-04'].map((day) => getRestStatus(database, 'pitcher', day).level)).toEqual([
        'resting',
        'available',
    ]);
});

test('an edited copy of a preset applies to its pitcher until it is deleted', () => {
    let database = createDatabase(null);
    const copy = { ...getRuleSet(database, 'pitch-smart-9-10'), id: null, restRules: [{ minPitches: 10, restDays: 5 }] };
    database = applyChangeSet(database, upsertRuleSet(database, copy, createTestContext()));
    const restRuleSetId = database.restRuleSets[0].id;
    database = applyChangeSet(database, updatePitcherRules(database, { pitcherIds: ['pitcher'], restRuleSetId, pitchLimit: 75 }));
    expect(getStatusAfter(database, 25).restDayCount).toBe(5);
    expect(getRuleSet(database, 'pitch-smart-9-10').restRules).toEqual(DEFAULT_REST_RULES);

    database = applyChangeSet(database, removeRuleSet(database, restRuleSetId));
    expect(database.pitchers[0]).toMatchObject({ restRuleSetId: null, pitchLimit: 75 });
    expect(getStatusAfter(database, 25).restDayCount).toBe(1);
});

describe('USSSA', () => {
    /** `outCounts` are the outs on consecutive days; the result is the status on the day after. */
    function getNextDayStatus(outCounts: number[], ruleSetId = 'usssa-7u-12u') {
        const outings = outCounts.flatMap((outCount, index) =>
            outCount > 0 ? { date: addCalendarDays(WEEK.monday, index), pitchCount: 5 * outCount, outCount } : []
        );
        return getRestStatus(
            addExternalOutings(createDatabase(ruleSetId), ...outings),
            'pitcher',
            addCalendarDays(WEEK.monday, outCounts.length)
        );
    }

    test.each([
        [[], 18, 21],
        [[9], 15, 15],
        [[10], 0, 0],
        [[9, 0], 15, 15],
        [[18, 0], 6, 6],
        [[10, 0], 14, 14],
        [[9, 9], 6, 6],
        [[9, 15], 0, 0],
        [[9, 15, 0], 9, 9],
        [[1, 1], 18, 21],
        [[1, 1, 1], 0, 0],
        [[1, 1, 1, 0], 18, 21],
        [[18, 0, 0], 18, 21],
    ])('after outs of %j leaves %i outs at 12U and %i at 14U', (outCounts, youngerOutCount, olderOutCount) => {
        const level = youngerOutCount === 0 ? 'resting' : 'available';
        expect(getNextDayStatus(outCounts)).toMatchObject({ allowedOutCount: youngerOutCount, level });
        expect(getNextDayStatus(outCounts, 'usssa-13u-14u')).toMatchObject({ allowedOutCount: olderOutCount, level });
    });

    test('names the rule behind a day off', () => {
        expect(getNextDayStatus([10]).reason).toBe('3.1 innings on Monday');
        expect(getNextDayStatus([1, 1, 1]).reason).toBe('3 days in a row, ending on Wednesday');
    });

    test('estimates the innings of an outing that has only a pitch count', () => {
        expect([45, 46].map((pitchCount) => getStatusAfter(createDatabase('usssa-7u-12u'), pitchCount).restDayCount)).toEqual([
            0, 1,
        ]);
    });
});
