import {
    compareRates,
    computeChaseRate,
    computeCommandRate,
    computeCswRate,
    computeFirstPitchStrikeRate,
    computeStrikeRate,
    computeSwingRate,
    computeWhiffRate,
    computeZoneRate,
    formatVelocity,
    groupPitchesByZone,
    summarizeVelocity,
} from '../../../src/domain/statistics';
import { createRateCell, createRateFigure } from '../../../src/reports/reportParts';
import { buildPitch } from '../../builders/records';

const PITCHES = [
    buildPitch({ result: 'ball', zone: 13, intendedZone: 13, velocity: 70.25 }),
    buildPitch({ result: 'calledStrike', zone: 5, intendedZone: 9, balls: 1, velocity: 80 }),
    buildPitch({ result: 'swingingStrike', zone: 10, balls: 1, strikes: 1 }),
    buildPitch({ result: 'foul', zone: null, intendedZone: 9, balls: 1, strikes: 2 }),
    buildPitch({ result: 'inPlay', zone: 9, balls: 1, strikes: 2 }),
    buildPitch({ result: 'inPlay', zone: 12 }),
];

test.each([
    ['strike', computeStrikeRate, 5, 6],
    ['first-pitch strike', computeFirstPitchStrikeRate, 1, 2],
    ['swing', computeSwingRate, 4, 6],
    ['whiff', computeWhiffRate, 1, 4],
    ['chase', computeChaseRate, 2, 3],
    ['CSW', computeCswRate, 2, 6],
    ['zone', computeZoneRate, 2, 5],
    ['command', computeCommandRate, 1, 2],
])('the %s rate keeps its sample', (_name, computeRate, count, total) => {
    expect(computeRate(PITCHES)).toEqual({ count, total });
    expect(computeRate([])).toEqual({ count: 0, total: 0 });
});

test('a pitch with no zone is in no zone group', () => {
    expect(groupPitchesByZone(PITCHES).map(([zone]) => zone)).toEqual([5, 9, 10, 12, 13]);
});

test('velocity averages only the pitches that have one', () => {
    expect(summarizeVelocity(PITCHES)).toEqual({ average: 75.125, maximum: 80, readingCount: 2 });
});

test('an empty sample prints as a dash with no sample', () => {
    const emptyRate = computeWhiffRate([]);
    expect(createRateFigure('Whiffs', emptyRate)).toEqual({ label: 'Whiffs', value: '–' });
    expect(createRateCell(emptyRate)).toEqual({ value: '–' });
    expect(formatVelocity(summarizeVelocity([]).average)).toBe('–');
});

test('rates are compared with a pooled z-score that is never NaN', () => {
    expect(compareRates({ count: 30, total: 50 }, { count: 20, total: 50 }).zScore).toBeCloseTo(2);
    expect(compareRates({ count: 5, total: 5 }, { count: 9, total: 9 })).toEqual({ difference: 0, zScore: 0 });
    expect(compareRates({ count: 5, total: 5 }, { count: 0, total: 0 })).toEqual({ difference: 0, zScore: 0 });
});

test('a mistyped velocity is left out, and a slow pitch type is not', () => {
    const fastballs = [90, 32, 92].map((velocity) => buildPitch({ velocity }));
    expect(summarizeVelocity(fastballs)).toEqual({ average: 91, maximum: 92, readingCount: 2 });
    expect(summarizeVelocity([...fastballs, buildPitch({ type: 'KN', velocity: 55 })]).readingCount).toBe(3);
});
