import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';
import type { Outcome } from '../../src/domain/model';
import { CELL_COUNT, getCellIndex, smoothGrid } from './locationGrid';
import type { StatcastPitch } from './StatcastPitch';
import { TYPE_FAMILIES } from './tables';

export const RESULT_CLASSES = ['ball', 'HBP', 'calledStrike', 'swingingStrike', 'foul', 'out', '1B', '2B', 'HR'] as const;
type ResultClass = (typeof RESULT_CLASSES)[number];

type Split = Pick<StatcastPitch, 'strikes' | 'platoon' | 'type'>;

/** Returns one grid of probabilities for each of `RESULT_CLASSES`. */
type ResultModel = (split: Split) => readonly Float64Array[];

/** Feet. */
const BANDWIDTH = 0.18;

/** From coarse to fine. `priorWeight` is the weight, in pitches, of the previous level's probabilities. */
const LEVELS: readonly { getKey: (split: Split) => string; priorWeight: number }[] = [
    { getKey: ({ strikes }) => `${strikes}`, priorWeight: 0.001 },
    { getKey: ({ strikes, platoon, type }) => `${strikes} ${platoon} ${TYPE_FAMILIES[type]}`, priorWeight: 40 },
    { getKey: ({ strikes, platoon, type }) => `${strikes} ${platoon} ${type}`, priorWeight: 100 },
];

/** A triple is classed with doubles and an error with singles: both are too rare to smooth over location. */
const IN_PLAY_CLASSES: Partial<Record<Outcome, ResultClass>> = { '1B': '1B', ROE: '1B', '2B': '2B', '3B': '2B', HR: 'HR' };

export function getResultClass({ result, outcome }: StatcastPitch): ResultClass {
    if (result === 'inPlay') return IN_PLAY_CLASSES[outcome] ?? 'out';
    return result === 'ball' && outcome === 'HBP' ? outcome : result;
}

function countResults(pitches: readonly StatcastPitch[]): Float64Array[] {
    const pitchesByClass = groupBy(pitches, getResultClass);
    return RESULT_CLASSES.map((resultClass) => {
        const grid = new Float64Array(CELL_COUNT);
        for (const { location } of pitchesByClass[resultClass] ?? []) {
            if (location) grid[getCellIndex(location)] = (grid[getCellIndex(location)] ?? 0) + 1;
        }
        return grid;
    });
}

function estimateProbabilities(
    pitches: readonly StatcastPitch[],
    priors: readonly Float64Array[],
    priorWeight: number
): Float64Array[] {
    const weights = countResults(pitches).map((grid, classIndex) =>
        smoothGrid(grid, BANDWIDTH).map((count, cellIndex) => count + priorWeight * (priors[classIndex]?.[cellIndex] ?? 0))
    );
    const totals = new Float64Array(CELL_COUNT).map((_, cellIndex) =>
        weights.reduce((sum, grid) => sum + (grid[cellIndex] ?? 0), 0)
    );
    return weights.map((grid) => grid.map((weight, cellIndex) => weight / (totals[cellIndex] ?? 1)));
}

/** Fits the probability of each result class over plate location. A location far from every pitch is a ball. */
export function fitResultModel(pitches: readonly StatcastPitch[]): ResultModel {
    const getDefaultProbabilities: ResultModel = () =>
        RESULT_CLASSES.map((name) => new Float64Array(CELL_COUNT).fill(Number(name === 'ball')));
    return LEVELS.reduce((getPriors, { getKey, priorWeight }) => {
        const pitchesByKey = groupBy(pitches, getKey);
        return memoize(
            (split: Split) => estimateProbabilities(pitchesByKey[getKey(split)] ?? [], getPriors(split), priorWeight),
            getKey
        );
    }, getDefaultProbabilities);
}
