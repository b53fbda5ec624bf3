import { readPitchRows } from '../../../scripts/league/readPitchRows';
import { toCalendarDay } from '../../../src/domain/calendar';
import {
    buildChart,
    RAPSODO_METRIC,
    RAPSODO_PLAYER,
    STATCAST_GAME,
    TRACKMAN_BULLPEN,
    TRACKMAN_GAME,
    YAKKERTECH_GAME,
} from '../../builders/importFiles';
import { expectValidDatabase, runImport } from './runImport';

const HIT_BATTER_CHART = buildChart([
    { PitchResult: 'Ball', AtBatResult: 'HBP', Location: 31 },
    { Batter: 'Cal Nunez', 'Batter Hand': 'L', PitchResult: 'Ball', AtBatResult: 'HBP', Location: 36 },
]);

test.each([
    ['TrackMan', TRACKMAN_GAME],
    ['Yakkertech', YAKKERTECH_GAME],
    ['Statcast', STATCAST_GAME],
    ['Pitch chart', HIT_BATTER_CHART],
])('%s is recognised, and its hit batters land inside for both batting sides', async (formatName, text) => {
    const { session, database, chartedAppearances } = runImport(text);
    const hitBatters = chartedAppearances.filter(({ appearance }) => appearance.outcome === 'HBP');
    expect(session.document.formatName).toBe(formatName);
    expect(hitBatters.map(({ appearance }) => appearance.batterSide)).toEqual(['R', 'L']);
    for (const { pitches } of hitBatters) expect([10, 12]).toContain(pitches[0].zone);
    await expectValidDatabase(database);
});

describe('TrackMan', () => {
    test('a game keeps our pitches, the score, the lineup and where balls were hit', () => {
        const { database, pitches, appearances, issues } = runImport(TRACKMAN_GAME);
        expect(database.games).toMatchObject([{ date: '2026-04-18', opponent: 'Owls', status: 'final', ourRuns: 1, theirRuns: 0 }]);
        expect(database.games[0].lineupHitterIds).toEqual(database.hitters.map(({ id }) => id));
        expect(database.pitchers).toMatchObject([{ name: 'Lee, Sam', throws: 'L', arsenal: ['FB4', 'FB2', 'SL', 'CB', 'CH'] }]);
        expect(pitches.slice(0, 3)).toMatchObject([
            { type: 'FB4', zone: 5, velocity: 84.3, result: 'calledStrike' },
            { type: 'CH', zone: 9, result: 'foul', strikes: 1 },
            { type: 'SL', zone: 13, result: 'swingingStrike', strikes: 2 },
        ]);
        expect(appearances.map(({ outcome, outsOnPlay }) => `${outcome} ${outsOnPlay}`)).toEqual([
            'K 1',
            'HBP 0',
            'HBP 0',
            'out 2',
            '2B 0',
        ]);
        expect(appearances[4]).toMatchObject({ battedBallType: 'lineDrive', fieldLocation: { x: 0.375, y: 0.65 } });
        expect(pitches[6]).toMatchObject({ zone: null, velocity: null, result: 'ball' });
        expect(issues).toMatchObject([
            { effect: 'excluded', rowNumbers: [8] },
            { effect: 'adjusted', reason: expect.stringContaining('No location'), rowNumbers: [9] },
        ]);
    });

    test('a file with two teams waits for the choice of ours', () => {
        const { openQuestion, pitches } = runImport(TRACKMAN_GAME, { teamName: null });
        expect([openQuestion, pitches]).toEqual(['team', []]);
        expect(runImport(TRACKMAN_GAME, { teamName: 'Owls' }).database.games).toMatchObject([{ opponent: 'Hawks', theirRuns: 1 }]);
    });

    test('an undefined arm comes from the release side, and a hit batter’s side from where he was hit', () => {
        const { plan } = runImport(TRACKMAN_GAME.replace(/Left|Right/g, 'Undefined'));
        expect(plan.players.map(({ source }) => source.hand)).toEqual(['L', null, 'R', 'L', null, null]);
    });

    test('a game stays whole when the device was restarted under a new game id', () => {
        const { database, pitches } = runImport(TRACKMAN_GAME.replace(/^([89],.*)g1$/gm, '$1g2'));
        expect([database.games.length, pitches.length]).toEqual([1, 8]);
    });

    test('an untracked first pitch takes the date of its game', () => {
        const { pitches, issues } = runImport(TRACKMAN_GAME.replace('2026-04-18,13:00:01.10', ','));
        expect(pitches).toHaveLength(8);
        expect(issues).toContainEqual(expect.objectContaining({ reason: expect.stringContaining('No date'), rowNumbers: [2] }));
    });

    test('a practice export gives one finished bullpen for each pitcher', async () => {
        const { database, pitches } = runImport(TRACKMAN_BULLPEN, { teamName: null });
        expect(database.bullpenSessions).toMatchObject([{ date: '2026-01-28', status: 'final' }, { date: '2026-01-28' }]);
        expect(pitches).toMatchObject([
            { type: 'OTHER', zone: 5, result: 'calledStrike' },
            { type: 'SL', zone: 12, result: 'ball' },
            { type: 'FB4', zone: null, velocity: null },
        ]);
        await expectValidDatabase(database);
    });
});

test('Yakkertech rows are put in order, and the pitch ids settle the day', () => {
    for (const date of ['7/3/23', '03/07/2023']) {
        const { database, pitches, reading } = runImport(YAKKERTECH_GAME.replaceAll('7/3/23', date));
        expect([database.games[0].date, reading?.conventions.dateOrder.isCertain]).toEqual(['2023-07-03', true]);
        expect(pitches.map(({ result }) => result)).toEqual(['calledStrike', 'foul', 'swingingStrike', 'ball', 'ball']);
    }
});

describe('Rapsodo', () => {
    test('the player layout is read in inches, oldest pitch first, and a missed reading still counts', () => {
        const { database, pitches } = runImport(RAPSODO_PLAYER);
        expect(database.pitchers).toMatchObject([{ name: 'Sam Lee', throws: 'L' }]);
        expect(pitches).toMatchObject([
            { velocity: 86.4, zone: 5 },
            { velocity: null, zone: null },
            { velocity: 79.9, zone: 13 },
        ]);
    });

    test('exports of two players that were pasted together stay apart', () => {
        const { database } = runImport(
            RAPSODO_PLAYER + RAPSODO_PLAYER.replace('Sam Lee', 'Jay Cole') + RAPSODO_PLAYER.replaceAll('Jan 18', 'Jan 25')
        );
        const [lee, cole] = database.pitchers.map(({ id }) => id);
        expect(database.bullpenSessions.map(({ pitcherId }) => pitcherId)).toEqual([lee, cole, lee]);
    });

    test('the team layout converts km/h, centimetres and UTC', () => {
        const { database, pitches } = runImport(RAPSODO_METRIC);
        expect(database.pitchers).toMatchObject([{ name: '太郎 山田', throws: 'R' }]);
        expect(database.bullpenSessions[0].date).toBe(toCalendarDay(new Date('2026-01-24T02:32:00Z')));
        expect(pitches).toMatchObject([
            { type: 'FB4', velocity: 82.6, zone: 5 },
            { type: 'CUT', velocity: 73.1, zone: 13 },
        ]);
    });
});

test('a chart that carries some of TrackMan’s columns is read as a chart', () => {
    const { database, pitches } = runImport(
        [
            'game_date,pitcher_name,pitch_type_name,pitch_result,pitch_type,pitchcall,relspeed,platelocside,platelocheight',
            '2026-04-18,Sam Lee,Change Up,Strike Foul,11,,71.5,0,2.5',
        ].join('\n')
    );
    expect(database.pitchers).toMatchObject([{ name: 'Sam Lee' }]);
    expect(pitches).toMatchObject([{ type: 'CH', result: 'foul', velocity: 71.5, zone: 5 }]);
});

describe('Statcast', () => {
    test('zones are mirrored for a left-hander, and the runners, runs and a jump in the count are kept', () => {
        const { database, pitches, appearances } = runImport(STATCAST_GAME);
        expect(database.games).toMatchObject([{ opponent: 'TEX', ourRuns: 1, theirRuns: 3 }]);
        expect(database.pitchers[0].name).toBe('Lee, Sam');
        expect(pitches.slice(2)).toMatchObject([
            { zone: 12, balls: 0 },
            { type: 'SL', zone: 6, balls: 2 },
        ]);
        expect(appearances[2]).toMatchObject({ runners: 3, outcome: 'HR', runsOnPlay: 3, runnersAfter: 0 });
    });

    test('a search by batter names the hitters, also when one pitcher faced them all', () => {
        const { database } = runImport(STATCAST_GAME.replace(/"Lee, Sam",(\d+)/g, 'Hitter $1,$1'));
        expect(database.hitters.map(({ name }) => name)).toEqual(['Hitter 11', 'Hitter 12', 'Hitter 13']);
        expect(database.pitchers).toHaveLength(1);
    });

    test('a file with one team’s pitches says that its scores may not be final', () => {
        expect(runImport(STATCAST_GAME).remarks).toEqual([expect.stringContaining('Check the final score')]);
    });

    test('an automatic ball changes the count and is not a pitch', () => {
        const { pitches, events } = runImport(STATCAST_GAME.replace('blocked_ball', 'automatic_ball'));
        expect(pitches).toHaveLength(3);
        expect(events).toContainEqual(expect.objectContaining({ kind: 'automaticCall', call: 'ball' }));
    });

    test('readPitchRows returns each pitch’s identifiers and the extra columns', () => {
        expect(readPitchRows(STATCAST_GAME, ['zone', 'absent']).rows[0]).toMatchObject({
            outingKey: '7001',
            appearanceNumber: 3,
            pitchNumber: 2,
            extraCells: ['4', ''],
        });
    });
});

test.each([
    [13, 'Strike Looking', 'R', 3],
    [13, 'Ball', 'R', 11],
    [13, 'Ball', 'L', 10],
    [4, 'Ball', 'L', 6],
    [22, 'Ball', 'R', 11],
    [22, 'Ball', 'L', 11],
    [24, 'Strike Foul', 'R', 12],
    [38, 'Ball', 'L', 13],
    [25, 'Ball', 'R', null],
    ['Down and away', 'Ball', 'L', 9],
])('chart location %s on "%s" to side %s is zone %s', (location, result, side, expectedZone) => {
    const { pitches } = runImport(buildChart([{ Location: location, PitchResult: result, 'Batter Hand': side }]));
    expect(pitches[0].zone).toBe(expectedZone);
});
