import sortBy from 'lodash/sortBy';
import type { GameReplay } from '../game';
import { memoizeByIdentity } from '../memoize';
import { getAppearanceSpans } from './appearanceSpans';
import { findCountProblem } from './countProblems';
import type { LogProblem } from './logProblem';
import { listOutProblems } from './outProblems';
import { listSuspensionProblems } from './suspensions';

/** Lists the impossible results and the unconfirmed dates of a game in log order. */
export const listLogProblems = memoizeByIdentity((replay: GameReplay): readonly LogProblem[] => {
    const countProblems = [...getAppearanceSpans(replay.steps).values()].flatMap((span) => findCountProblem(replay, span) ?? []);
    return sortBy([...countProblems, ...listOutProblems(replay), ...listSuspensionProblems(replay)], 'entryIndex');
});

export function countLogProblems(replay: GameReplay): number {
    return listLogProblems(replay).length;
}
