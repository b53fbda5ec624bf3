import groupBy from 'lodash/groupBy';
import meanBy from 'lodash/meanBy';
import sortBy from 'lodash/sortBy';
import { COUNT_BUCKETS, getCountBucket, type CountBucket } from '../count';
import { findRecord, type Database } from '../database';
import { memoizeByIdentity } from '../memoize';
import type { Pitcher, PracticeAttempt, PracticeScenario } from '../model';
import { findOnlyActivePitcher } from '../players';
import { findScenario, listScenarioTopics } from './scenarioQueries';

type PracticeSource = Pick<Database, 'practiceScenarios' | 'practiceAttempts'>;

export const MAX_PRACTICE_SCORE = 100;

export interface BucketProgress {
    readonly bucket: CountBucket;
    /** The scenarios of the bucket that have an attempt. */
    readonly scenarioCount: number;
    /** The mean score of each scenario's first attempt, and of its latest. */
    readonly firstMeanScore: number;
    readonly latestMeanScore: number;
}

const sortAttempts = memoizeByIdentity((attempts: readonly PracticeAttempt[]) =>
    sortBy(attempts, ({ createdAt }) => Date.parse(createdAt))
);

/** Maps each scenario id to its latest attempt. */
export const getLatestAttempts = memoizeByIdentity(
    (attempts: readonly PracticeAttempt[]): ReadonlyMap<string, PracticeAttempt> =>
        new Map(sortAttempts(attempts).map((attempt) => [attempt.scenarioId, attempt]))
);

/** Lists the buckets that have an attempt. */
export function computeBucketProgress(database: PracticeSource): BucketProgress[] {
    const attemptsByBucket = groupBy(sortAttempts(database.practiceAttempts), ({ countBucket, scenarioId }) => {
        const scenario = findScenario(database, scenarioId);
        return countBucket ?? (scenario && getCountBucket(scenario));
    });
    return COUNT_BUCKETS.filter((bucket) => bucket in attemptsByBucket).map((bucket) => {
        const attemptLists = Object.values(groupBy(attemptsByBucket[bucket], 'scenarioId'));
        return {
            bucket,
            scenarioCount: attemptLists.length,
            firstMeanScore: meanBy(attemptLists, (attempts) => attempts[0]?.score),
            latestMeanScore: meanBy(attemptLists, (attempts) => attempts.at(-1)?.score),
        };
    });
}

/**
 * Selects the scenario after `currentId`: the next unanswered one in list order, then the least recently answered one below
 * the maximum score, then the least recently answered one. Scenarios in `bucket`, when it is given, come first.
 */
export function selectNextScenario(
    database: PracticeSource,
    { currentId, bucket }: { currentId?: string; bucket?: CountBucket } = {}
): PracticeScenario {
    const scenarios = listScenarioTopics(database).flatMap(({ items }) => items);
    const startIndex = scenarios.findIndex(({ id }) => id === currentId) + 1;
    const latestAttempts = getLatestAttempts(database.practiceAttempts);
    const [nextScenario] = sortBy(
        [...scenarios.slice(startIndex), ...scenarios.slice(0, startIndex)].filter(({ id }) => id !== currentId),
        (scenario) => getCountBucket(scenario) !== bucket,
        ({ id }) => latestAttempts.get(id)?.score === MAX_PRACTICE_SCORE,
        ({ id }) => new Date(latestAttempts.get(id)?.createdAt ?? 0).getTime()
    );
    if (!nextScenario) throw new Error(`No scenario exists besides "${currentId}".`);
    return nextScenario;
}

/** Returns the pitcher of the latest attempt or, before any attempt, of a roster of one. Null selects the default arsenal. */
export function findPracticePitcher({ pitchers, practiceAttempts }: Database): Pitcher | null {
    const latestAttempt = sortAttempts(practiceAttempts).at(-1);
    const pitcher = latestAttempt ? findRecord(pitchers, latestAttempt.pitcherId) : findOnlyActivePitcher(pitchers);
    return pitcher?.active ? pitcher : null;
}
