import pick from 'lodash/pick';
import { generateDemoSeason } from '../../../dev/demo/demoSeason';
import { getOutingLog, getRecord, type Database } from '../../../src/domain/database';
import { replayGame } from '../../../src/domain/game';
import { countLogProblems } from '../../../src/domain/gameEditing';
import { runTask } from '../../../src/domain/task';
import { buildPitchCsv } from '../../../src/reports/pitchCsv';
import { buildChart, buildChartInning, type ChartRow } from '../../builders/importFiles';
import { TEST_TODAY } from '../../builders/records';
import { expectValidDatabase, runImport } from './runImport';

function importGame(rows: ChartRow[]) {
    const result = runImport(buildChart(rows));
    expect(result.replays.map(countLogProblems)).toEqual([0]);
    return { ...result, outCount: result.replays[0].state.recordedOutCount };
}

function buildInnings(innings: number[], overrides: ChartRow = {}) {
    return innings.flatMap((inning) => buildChartInning(inning, overrides));
}

describe('outs', () => {
    test('an out between two hitters becomes an out on the bases', () => {
        const { events, outCount } = importGame([{ AtBatResult: '1B' }, { Batter: 'Ben Ortiz', Outs: 1, AtBatResult: 'Fly Out' }]);
        expect(events).toContainEqual(expect.objectContaining({ kind: 'runnerChange', outsOnPlay: 1, runnersAfter: 0 }));
        expect(outCount).toBe(2);
    });

    test('a third out on the bases cuts the appearance short, and the same hitter leads off', () => {
        const { appearances, outCount } = importGame([
            ...buildChartInning(1).slice(0, 2),
            { Outs: 2, AtBatResult: '1B' },
            { Batter: 'Ben Ortiz', Outs: 2, PitchResult: 'Ball' },
            { Batter: 'Ben Ortiz', Inning: 2, AtBatResult: '2B' },
        ]);
        expect(appearances.slice(3)).toMatchObject([{ outcome: 'incomplete' }, { outcome: '2B', inning: 2, runners: 0 }]);
        expect(outCount).toBe(3);
    });

    test.each(['Strike Out', 'Error'])('a third strike charted as "%s" with no out puts the hitter on first', (outcome) => {
        const strikeout = { Strikes: 2, PitchResult: 'Strike Swing and Miss', AtBatResult: outcome };
        const { appearances } = importGame([strikeout, { Batter: 'Ben Ortiz', AtBatResult: 'Double Play' }]);
        expect(appearances).toMatchObject([
            { outcome: 'K', outsOnPlay: 0, runnersAfter: 1 },
            { outcome: 'out', outsOnPlay: 2 },
        ]);
    });

    test('innings after the fifteenth keep their pitches and outs', async () => {
        const { database, outCount, issues } = importGame(buildInnings([15, 16, 17]));
        expect(outCount).toBe(9);
        expect(issues).toMatchObject([{ effect: 'adjusted', rowCount: 6 }]);
        await expectValidDatabase(database);
    });
});

test('a walk goes to the pitcher who left at 3-0, and each pitch to its thrower', () => {
    const balls = [0, 1, 2].map((ballCount) => ({ Balls: ballCount, PitchResult: 'Ball' }));
    const { database, pitches, appearances } = importGame([
        ...balls,
        { Pitcher: 'Jay Cole', Balls: 3, PitchResult: 'Ball', AtBatResult: 'BB' },
    ]);
    const [starter, reliever] = database.pitchers;
    expect([appearances[0].pitcherId, pitches[3].pitcherId]).toEqual([starter.id, reliever.id]);
});

test('a pinch hitter is not in the starting lineup', () => {
    const { database } = importGame([...buildInnings([1, 2, 3, 4]), { Inning: 5, Batter: 'Pinch Hitter', AtBatResult: '1B' }]);
    expect(database.hitters).toHaveLength(10);
    expect(database.games[0]).toMatchObject({
        lineupHitterIds: database.hitters.slice(0, 9).map(({ id }) => id),
        extraHitterIds: [],
    });
});

test('a result is taken from the next count where that shows it, and the row is reported either way', () => {
    const { pitches, issues } = importGame([
        { PitchResult: '' },
        { Balls: 1, AtBatResult: '1B' },
        { Batter: 'Ben Ortiz', PitchResult: '?' },
    ]);
    expect(pitches.map(({ result }) => result)).toEqual(['ball', 'inPlay']);
    expect(issues).toMatchObject([
        { effect: 'adjusted', rowNumbers: [2] },
        { effect: 'skipped', rowNumbers: [4] },
    ]);
});

test('an untagged pitch counts for workload, and its estimated result never ends the appearance', () => {
    const untagged = { PitchResult: '' };
    const { pitches, appearances, issues } = importGame([
        { ...untagged, Location: 5 },
        { ...untagged, Location: 38 },
        { ...untagged, PitchType: '', PitchVelo: '', Location: '', AtBatResult: 'Balk' },
        { ...untagged, Balls: 3, Strikes: 2, Location: 38 },
        { Batter: 'Ben Ortiz', AtBatResult: '1B' },
    ]);
    expect(pitches.map(({ result }) => result)).toEqual(['calledStrike', 'ball', 'foul', 'inPlay']);
    expect(appearances).toMatchObject([{ outcome: 'incomplete' }, { outcome: '1B' }]);
    expect(issues).toMatchObject([
        { effect: 'adjusted', rowNumbers: [2, 3, 5] },
        { effect: 'skipped', rowNumbers: [4] },
    ]);
});

test('an empty pitcher cell takes the name from his own team, never from the opponent', () => {
    const opponentInning = buildChartInning(1, { Pitcher: 'Max Gray', PitcherTeam: 'Owls', BatterTeam: 'Hawks' });
    const listPitcherNames = (rows: ChartRow[]) => importGame(rows).database.pitchers.map(({ name }) => name);
    const unnamedInning = buildChartInning(2, { Pitcher: '' });
    expect(listPitcherNames([...buildChartInning(1), ...opponentInning, ...unnamedInning])).toEqual(['Sam Lee']);
    expect(listPitcherNames([...opponentInning, ...unnamedInning])).toEqual(['Unnamed pitcher']);
});

test('a pitch with no location, type or valid speed still counts', () => {
    const { pitches, issues } = importGame([{ PitchType: 'Gyro', PitchVelo: 8, Location: 'N/A', AtBatResult: '1B' }]);
    expect(pitches).toMatchObject([{ type: 'OTHER', velocity: null, zone: null }]);
    expect(issues.map(({ effect }) => effect)).toEqual(['adjusted', 'adjusted', 'adjusted']);
});

describe('dividing a season into games', () => {
    test('a doubleheader against one opponent stays two games', () => {
        const { replays } = runImport(buildChart(buildInnings([1, 2]), buildInnings([1, 2, 3])));
        expect(replays.map(({ state }) => state.recordedOutCount)).toEqual([6, 9]);
    });

    test('a suspended game is one game whose later pitches are charged to the day it resumed', () => {
        const { database, events } = importGame([...buildInnings([1, 2]), ...buildInnings([3], { Date: '4/15/24' })]);
        expect(database.games[0].date).toBe('2024-03-23');
        expect(events).toContainEqual(expect.objectContaining({ kind: 'gameResumed', date: '2024-04-15', afterPitchSeq: 6 }));
    });

    test('a pitch that was added later under the next free number keeps its position', () => {
        const rows = buildChartInning(1, {}, 1).map((row, index) => (index === 2 ? { ...row, PitchNo: 99, Date: '' } : row));
        expect(importGame(rows).pitches.map(({ balls }) => balls)).toEqual([0, 1, 0, 1, 0, 1]);
    });

    test('a row with the wrong batting team stays in its game', () => {
        const rows = buildInnings([1, 2]).map((row, index) => (index === 3 ? { ...row, BatterTeam: 'Hawks' } : row));
        expect(importGame(rows).outCount).toBe(6);
    });
});

describe('our own CSV', () => {
    const season = generateDemoSeason({ today: TEST_TODAY, gameCount: 6 });

    function exportCsv(includesCsvDetails: boolean) {
        const outings = [...season.games, ...season.bullpenSessions].map(({ id }) => ({
            outingId: id,
            ...getOutingLog(season.outings, id),
        }));
        return runTask(buildPitchCsv({ ...season, settings: { ...season.settings, includesCsvDetails } }, outings, [])).content;
    }

    function summarizeOutings(database: Database) {
        const summaries = [...database.games, ...database.bullpenSessions].map((record) => {
            const log = getOutingLog(database.outings, record.id);
            return {
                ...pick(record, 'date', 'opponent', 'ourRuns', 'theirRuns', 'batterSide'),
                outCount: 'opponent' in record && replayGame(record, log).state.recordedOutCount,
                pitches: log.pitches.map((pitch) => ({
                    ...pick(pitch, 'seq', 'type', 'zone', 'intendedZone', 'velocity', 'result', 'balls', 'strikes'),
                    ...pick(getRecord(database.pitchers, pitch.pitcherId), 'name', 'throws'),
                })),
                appearances: log.plateAppearances.map((appearance) => ({
                    ...pick(appearance, 'inning', 'outsStart', 'runners', 'outcome', 'batterSide', 'runsOnPlay'),
                    name: getRecord(database.hitters, appearance.hitterId).name,
                })),
            };
        });
        return summaries.sort((first, second) => JSON.stringify(first).localeCompare(JSON.stringify(second)));
    }

    test('round-trips a season of games and bullpens', () => {
        const { database, replays } = runImport(exportCsv(true));
        expect(summarizeOutings(database)).toEqual(summarizeOutings(season));
        expect(replays.filter(countLogProblems)).toEqual([]);
    });

    test('adds nothing on the phone that exported it', () => {
        expect(runImport(exportCsv(true), { database: season }).database).toEqual(season);
    });

    test('without names is refused with the way to get them', () => {
        expect(() => runImport(exportCsv(false))).toThrow(/no names.*Export it again/);
    });
});
