import { getCountBucket } from '../../../src/domain/count';
import { applyChangeSet, EMPTY_DATABASE, type Database } from '../../../src/domain/database';
import { practiceAttemptSchema, type PracticeScenario } from '../../../src/domain/model';
import {
    BUILT_IN_SCENARIOS,
    computeBucketProgress,
    createAttempt,
    DEFAULT_SCENARIO_DETAILS,
    findPracticePitcher,
    removeScenario,
    selectNextScenario,
    upsertScenario,
} from '../../../src/domain/practice';
import { buildDatabase, buildPitcher, createTestContext } from '../../builders/records';

const firstScenario = BUILT_IN_SCENARIOS[0]!;
const secondScenario = BUILT_IN_SCENARIOS[1]!;
const ownScenario: PracticeScenario = {
    ...DEFAULT_SCENARIO_DETAILS,
    id: 'own',
    title: 'Full',
    balls: 3,
    strikes: 2,
    userCreated: true,
};

function recordScores(database: Database, scores: [PracticeScenario, number][], pitcherId: string | null = null) {
    return scores.reduce((current, [scenario, score]) => {
        const input = { scenario, score, pitcherId, answer: { type: 'FB4', zone: 5 } } as const;
        return applyChangeSet(current, createAttempt(current, input, createTestContext()));
    }, database);
}

describe('progress by count bucket', () => {
    const database = recordScores(buildDatabase({ practiceScenarios: [ownScenario] }), [
        [firstScenario, 20],
        [secondScenario, 70],
        [firstScenario, 100],
        [ownScenario, 30],
    ]);
    const expectedProgress = [
        { bucket: 'firstPitch', scenarioCount: 2, firstMeanScore: 45, latestMeanScore: 85 },
        { bucket: 'full', scenarioCount: 1, firstMeanScore: 30, latestMeanScore: 30 },
    ];

    test('compares the first and the latest score of each scenario', () => {
        expect(database.practiceAttempts).toStrictEqual(
            database.practiceAttempts.map((attempt) => practiceAttemptSchema.parse(attempt))
        );
        expect(computeBucketProgress(database)).toEqual(expectedProgress);
    });

    test('is unchanged when the count of an answered scenario is edited', () => {
        const changes = upsertScenario(database, { scenarioId: 'own', details: { ...ownScenario, balls: 0 } }, createTestContext());
        expect(computeBucketProgress(applyChangeSet(database, changes))).toEqual(expectedProgress);
    });

    test('reads unordered attempts without a stored bucket', () => {
        const practiceAttempts = database.practiceAttempts.map((attempt) => ({ ...attempt, countBucket: null })).reverse();
        expect(computeBucketProgress({ ...database, practiceAttempts })).toEqual(expectedProgress);
    });

    test('deleting a scenario deletes only its attempts', () => {
        const remainingDatabase = applyChangeSet(database, removeScenario(database, 'own'));
        expect(remainingDatabase.practiceScenarios).toEqual([]);
        expect(remainingDatabase.practiceAttempts).toEqual(database.practiceAttempts.slice(0, 3));
    });
});

describe('the next scenario', () => {
    test('visits every scenario once before any repeats, then returns to a missed one', () => {
        let database = EMPTY_DATABASE;
        const visitedIds: string[] = [];
        while (visitedIds.length < BUILT_IN_SCENARIOS.length) {
            const scenario = selectNextScenario(database, { currentId: visitedIds.at(-1) });
            database = recordScores(database, [[scenario, scenario === secondScenario ? 70 : 100]]);
            visitedIds.push(scenario.id);
        }
        expect(visitedIds).toEqual(BUILT_IN_SCENARIOS.map(({ id }) => id));
        expect(selectNextScenario(database)).toBe(secondScenario);
        expect(selectNextScenario(database, { currentId: secondScenario.id })).toBe(firstScenario);
    });

    test('comes from the requested bucket', () => {
        expect(getCountBucket(selectNextScenario(EMPTY_DATABASE, { bucket: 'threeBalls' }))).toBe('threeBalls');
    });
});

test('practice uses the pitcher of the latest attempt, or of a roster of one', () => {
    const [pitcher, otherPitcher] = [buildPitcher(), buildPitcher()];
    const singleRoster = buildDatabase({ pitchers: [pitcher] });
    const fullRoster = buildDatabase({ pitchers: [pitcher, otherPitcher] });
    expect(findPracticePitcher(singleRoster)).toBe(pitcher);
    expect(findPracticePitcher(recordScores(singleRoster, [[firstScenario, 70]]))).toBeNull();
    expect(findPracticePitcher(fullRoster)).toBeNull();
    expect(findPracticePitcher(recordScores(fullRoster, [[firstScenario, 70]], otherPitcher.id))).toBe(otherPitcher);
});
