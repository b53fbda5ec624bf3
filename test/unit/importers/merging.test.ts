import { applyChangeSet, EMPTY_DATABASE } from '../../../src/domain/database';
import { removeHitter } from '../../../src/domain/playerRemoval';
import { runTask } from '../../../src/domain/task';
import { createDefaultChoices } from '../../../src/importers/ImportSession';
import { canUndoImport, revertImport } from '../../../src/importers/plan/undoImport';
import { GameBuilder } from '../../builders/GameBuilder';
import { buildChart, buildChartInning, RAPSODO_PLAYER, TRACKMAN_BULLPEN, TRACKMAN_GAME } from '../../builders/importFiles';
import { buildDatabase, buildHitter, buildPitcher, createTestContext, normalizeDatabase, TEST_TODAY } from '../../builders/records';
import { expectValidDatabase, runImport } from './runImport';

const UNSIDED_GAME = buildChart(buildChartInning(1, { 'Batter Hand': '', Location: 4 }));
const SIDED_SEASON = buildChart(
    buildChartInning(1, { 'Batter Hand': 'L', Location: 4 }),
    buildChartInning(1, { Date: '3/26/24', BatterTeam: 'Foxes' })
);

describe('matching players', () => {
    test('names match in any order, case or accent, and hitters only within their team', () => {
        const pitcher = buildPitcher({ name: 'sam lee', arsenal: ['FB4', 'KN'] });
        const hitters = [
            buildHitter({ name: 'Cal Nunez', teamName: 'OWLS' }),
            buildHitter({ name: 'Ben Ortiz', teamName: 'Foxes' }),
        ];
        const { plan, database } = runImport(TRACKMAN_GAME, {
            database: buildDatabase({ pitchers: [pitcher], hitters }),
            teamName: null,
        });
        expect(plan.players.flatMap(({ stored }) => stored ?? [])).toEqual([pitcher, hitters[0]]);
        expect(database.pitchers).toEqual([{ ...pitcher, arsenal: ['FB4', 'FB2', 'SL', 'CB', 'CH', 'KN'] }]);
        expect(database.games[0].opponent).toBe('OWLS');
    });

    test.each([
        [['Samuel Lee'], true],
        [['S. Lee'], true],
        [['Sid Lee'], false],
        [['Samuel Lee', 'Sammy Lee'], false],
    ])('with %j on the roster, "Sam Lee" gets a match to check: %s', (names, isMatched) => {
        const database = buildDatabase({ pitchers: names.map((name) => buildPitcher({ name })) });
        const [match] = runImport(RAPSODO_PLAYER, { database }).plan.players;
        expect([match.stored !== undefined, match.isUncertain]).toEqual([isMatched, isMatched]);
    });

    test('the user’s matches, sides and opponent names prevail', () => {
        const pitcher = buildPitcher({ name: 'Lefty' });
        const [pitcherKey, hitterKey] = runImport(UNSIDED_GAME).plan.players.map(({ source }) => source.key);
        const { database, pitches } = runImport(UNSIDED_GAME, {
            database: buildDatabase({
                pitchers: [pitcher],
                hitters: [buildHitter({ name: 'Hitter 3', teamName: 'Lake Owls', bats: 'S' })],
            }),
            players: new Map([
                [pitcherKey, { matchId: pitcher.id }],
                [hitterKey, { hand: 'L' }],
            ]),
            opponentNames: new Map([['Owls', 'Lake Owls']]),
        });
        expect(pitches).toMatchObject([{ pitcherId: pitcher.id, zone: 6 }, { zone: 4 }, { zone: 6 }]);
        expect([database.pitchers.length, database.hitters.length, database.games[0].opponent]).toEqual([1, 3, 'Lake Owls']);
    });

    test('a name over 40 characters is shortened, and matches its record in the next file', async () => {
        const text = RAPSODO_PLAYER.replace('Sam Lee', 'Maximilian Alexander Featherstonehaugh the Third');
        const { database } = runImport(text.replaceAll('Jan 18', 'Jan 25'), { database: runImport(text).database });
        expect([database.pitchers.length, database.bullpenSessions.length]).toEqual([1, 2]);
        await expectValidDatabase(database);
    });
});

describe('outings that are already stored', () => {
    const doubleheader = buildChart(
        [1, 2].flatMap((inning) => buildChartInning(inning)),
        [1, 2].flatMap((inning) => buildChartInning(inning))
    );

    test.each([
        ['a game', TRACKMAN_GAME],
        ['bullpens', TRACKMAN_BULLPEN],
        ['a doubleheader', doubleheader],
    ])('importing %s again, re-saved, adds nothing', (_description, text) => {
        const { database } = runImport(text);
        expect(runImport(`Copy\r\n${text.replaceAll('\n', '\r\n')}`, { database }).database).toEqual(database);
    });

    test('a game is recognised after its players and opponent were renamed', () => {
        const imported = runImport(TRACKMAN_GAME).database;
        const database = {
            ...imported,
            pitchers: [{ ...imported.pitchers[0], name: 'Lefty' }],
            games: [{ ...imported.games[0], opponent: 'Lake' }],
        };
        expect(runImport(TRACKMAN_GAME, { database }).database).toEqual(database);
    });

    test('the second game of a doubleheader is added from its own file', () => {
        const buildGame = (ballCount: number) => buildChart([1, 2, 3].flatMap((inning) => buildChartInning(inning, {}, ballCount)));
        expect(runImport(buildGame(2), { database: runImport(buildGame(1)).database }).database.games).toHaveLength(2);
    });

    test('a season completes the batting sides of a game imported without them, and keeps its notes and score', () => {
        const imported = runImport(UNSIDED_GAME).database;
        const game = { ...imported.games[0], notes: 'Cold day', ourRuns: 5 };
        const { database, pitches } = runImport(SIDED_SEASON, { database: { ...imported, games: [game] } });
        expect(database.games).toEqual([game, expect.objectContaining({ opponent: 'Foxes' })]);
        expect(pitches.map(({ zone }) => zone)).toEqual([6, 6, 6, 5, 5, 5]);
        expect(database.hitters.map(({ bats }) => bats).join('')).toBe('LLLRRR');
    });

    test('a later export extends the game, and the earlier one then adds nothing', () => {
        const earlierText = buildChart(buildChartInning(1));
        const { database, pitches } = runImport(buildChart([...buildChartInning(1), ...buildChartInning(2)]), {
            database: runImport(earlierText).database,
        });
        expect([database.games.length, pitches.length]).toEqual([1, 6]);
        expect(runImport(earlierText, { database }).database).toEqual(database);
    });

    test('a game that was also charted by hand is skipped, unless the user replaces it', () => {
        const builder = new GameBuilder({ pitcher: buildPitcher({ name: 'Sam Lee' }), date: '2024-03-23' });
        for (let index = 0; index < 5; index += 1) builder.recordPitch('ball').recordPlays('out');
        const { database } = builder.endGame();
        const { plan, session } = runImport(buildChart([1, 2].flatMap((inning) => buildChartInning(inning, {}, 1))), { database });
        expect(plan.outings).toMatchObject([{ relation: 'similar', action: 'skip' }]);

        const choices = { ...createDefaultChoices(TEST_TODAY), outings: new Map([[plan.outings[0].source, 'replace' as const]]) };
        const { changes } = runTask(session.createPreview(database, choices, createTestContext())).plan;
        expect(changes.outings?.[builder.gameId]?.pitches).toHaveLength(12);
        expect(applyChangeSet(database, changes).games).toHaveLength(1);
    });
});

describe('undo', () => {
    test.each([
        ['a first import', EMPTY_DATABASE, TRACKMAN_GAME],
        [
            'an import that extended an arsenal',
            buildDatabase({ pitchers: [buildPitcher({ name: 'Sam Lee', arsenal: ['KN'] })] }),
            TRACKMAN_BULLPEN,
        ],
        ['an import that updated a game', runImport(UNSIDED_GAME).database, SIDED_SEASON],
    ])('restores the exact state before %s', (_description, previousDatabase, text) => {
        const applied = runImport(text, { database: previousDatabase });
        const database = applyChangeSet(applied.database, revertImport(applied.database, applied));
        expect(normalizeDatabase(database)).toEqual(normalizeDatabase(previousDatabase));
    });

    test('keeps imported players who have since been used in another game', async () => {
        const applied = runImport(TRACKMAN_GAME);
        const { pitchers, hitters } = applied.database;
        const builder = new GameBuilder({
            database: applied.database,
            pitcher: pitchers[0],
            lineup: hitters.slice(0, 2),
        }).recordPitch('ball');
        const undo = revertImport(builder.database, applied);
        const { database, game } = builder.applyChanges(undo);
        expect(database).toMatchObject({ games: [game], pitchers, hitters: hitters.slice(0, 2) });
        expect(undo.keptPlayerCount).toBe(3);
        await expectValidDatabase(database);
    });

    test('keeps an imported game that the user has written notes on', () => {
        const applied = runImport(TRACKMAN_GAME);
        const database = { ...applied.database, games: [{ ...applied.database.games[0], notes: 'Tipped his slider' }] };
        const undo = revertImport(database, applied);
        expect([undo.keptOutingCount, applyChangeSet(database, undo)]).toEqual([1, database]);
    });

    test('does not bring back references to a player who was deleted since', async () => {
        const applied = runImport(SIDED_SEASON, { database: runImport(UNSIDED_GAME).database });
        const database = applyChangeSet(
            applied.database,
            removeHitter(applied.database, applied.database.hitters[0].id, createTestContext())
        );
        await expectValidDatabase(applyChangeSet(database, revertImport(database, applied)));
        expect([canUndoImport(database, applied), canUndoImport(EMPTY_DATABASE, applied)]).toEqual([true, false]);
    });
});
