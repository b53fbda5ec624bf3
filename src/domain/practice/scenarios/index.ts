import { BATTING_SIDE_SCENARIOS } from './battingSides';
import { EARLY_COUNT_SCENARIOS } from './earlyCounts';
import { HITTER_COUNT_SCENARIOS } from './hitterCounts';
import { RUNNER_SCENARIOS } from './runnersOnBase';
import { SEQUENCING_SCENARIOS } from './sequencing';
import { TWO_STRIKE_SCENARIOS } from './twoStrikeCounts';

export const BUILT_IN_TOPICS = [
    { title: 'Getting ahead', items: EARLY_COUNT_SCENARIOS },
    { title: 'Behind in the count', items: HITTER_COUNT_SCENARIOS },
    { title: 'Putting him away', items: TWO_STRIKE_SCENARIOS },
    { title: 'Runners on base', items: RUNNER_SCENARIOS },
    { title: 'Sequencing', items: SEQUENCING_SCENARIOS },
    { title: 'Lefties, righties and switch hitters', items: BATTING_SIDE_SCENARIOS },
];

export const BUILT_IN_SCENARIOS = BUILT_IN_TOPICS.flatMap(({ items }) => items);
