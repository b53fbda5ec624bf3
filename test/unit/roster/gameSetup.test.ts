import { applyChangeSet, type Database } from '../../../src/domain/database';
import { createGame } from '../../../src/domain/game';
import { gameSchema, hitterSchema } from '../../../src/domain/model';
import {
    buildNewGameInput,
    createDefaultGameSetup,
    createHitterDetailsSchema,
    createLineupEntry,
    findLastLineup,
    listLineupCandidates,
    moveLineupEntry,
    resolveLineupEntry,
    type GameSetup,
    type HitterDetails,
} from '../../../src/domain/roster';
import { GameBuilder } from '../../builders/GameBuilder';
import { buildDatabase, buildHitter, buildLineup, buildPitcher, createTestContext, TEST_TODAY } from '../../builders/records';

function parseDetails(values: Partial<HitterDetails>) {
    return createHitterDetailsSchema().parse({ name: '', jerseyNumber: '', bats: 'R', teamName: '', ...values });
}

function startGame(database: Database, values: Partial<GameSetup>) {
    const setup = { ...createDefaultGameSetup(database, TEST_TODAY), opponent: 'Owls', ...values };
    const context = createTestContext();
    return applyChangeSet(database, createGame(database, buildNewGameInput(database, setup, context), context));
}

describe('the default setup', () => {
    const [pitcher, otherPitcher] = [buildPitcher(), buildPitcher()];

    test('remembers the level of the latest game', () => {
        expect(createDefaultGameSetup(new GameBuilder().database, TEST_TODAY)).toMatchObject({ level: '14U', date: TEST_TODAY });
    });

    test.each([
        ['the only active pitcher', [pitcher, buildPitcher({ active: false })], '', pitcher.id],
        ['nobody among several', [pitcher, otherPitcher], '', ''],
        ['the pitcher of a link', [pitcher, otherPitcher], otherPitcher.id, otherPitcher.id],
        ['nobody for a link to a deleted pitcher', [pitcher, otherPitcher], 'deleted', ''],
    ])('preselects %s', (_title, pitchers, startingPitcherId, expectedId) => {
        expect(createDefaultGameSetup(buildDatabase({ pitchers }), TEST_TODAY, { startingPitcherId }).startingPitcherId).toBe(
            expectedId
        );
    });
});

describe('the last lineup', () => {
    test('includes extra hitters, omits archived ones, and skips a later game without an order', () => {
        const lineup = buildLineup(12).map((hitter, index) => ({ ...hitter, archived: index === 0 }));
        const { database } = new GameBuilder({ database: new GameBuilder({ lineup, date: '2027-01-02' }).database, lineup: [] });
        expect(findLastLineup(database, ' OWLS')).toEqual(lineup.slice(1).map(({ id }) => id));
        expect(findLastLineup(database, 'Bears')).toEqual([]);
    });

    test('is the order that grew during a game that started without one', () => {
        const { database, log } = new GameBuilder({ lineup: [] }).recordPlays('1B', '2B', 'HR').endGame();
        expect(findLastLineup(database, 'Owls')).toEqual(log.plateAppearances.map(({ hitterId }) => hitterId));
    });
});

describe('starting a game', () => {
    const numberedHitter = buildHitter({ name: '#12', jerseyNumber: '12', bats: 'L' });
    const namedHitter = buildHitter({ name: 'Sam Lee', jerseyNumber: '7' });
    const guest = buildHitter({ name: 'Guest', jerseyNumber: '3', teamName: 'Bears' });
    const database = buildDatabase({ pitchers: [buildPitcher()], hitters: [numberedHitter, namedHitter, guest] });

    test('stores 20 typed hitters on the known spelling of the opponent, nine in the lineup and the rest as extras', () => {
        const lineup = Array.from({ length: 20 }, (_, index) =>
            resolveLineupEntry(database, parseDetails({ jerseyNumber: String(20 + index) }), 'owls')
        );
        const { games, hitters } = startGame(database, { opponent: 'owls', level: ' varsity', lineup });
        const newHitters = hitters.slice(3).map((hitter) => hitterSchema.parse(hitter));
        const ids = newHitters.map(({ id }) => id);
        expect(newHitters.map(({ teamName }) => teamName)).toEqual(Array(20).fill('Owls'));
        expect(gameSchema.parse(games[0])).toMatchObject({
            opponent: 'Owls',
            level: 'Varsity',
            lineupHitterIds: ids.slice(0, 9),
            extraHitterIds: ids.slice(9),
        });
    });

    test.each([
        [{ jerseyNumber: '7' }, namedHitter.id],
        [{ name: 'sam lee' }, namedHitter.id],
        [{ name: 'Sam Lee', jerseyNumber: '8' }, null],
        [{ name: 'Max Roy', jerseyNumber: '7' }, null],
        [{ jerseyNumber: '3' }, null],
    ])('typing %j reuses a stored hitter of the opponent only when nothing conflicts', (values, expectedId) => {
        expect(resolveLineupEntry(database, parseDetails(values), 'Owls').hitterId).toBe(expectedId);
    });

    test('typing a name for a hitter known by number names him and keeps his record', () => {
        const lineup = [resolveLineupEntry(database, parseDetails({ name: 'Max Roy', jerseyNumber: '12' }), 'Owls')];
        expect(startGame(database, { lineup }).hitters).toEqual([{ ...numberedHitter, name: 'Max Roy' }, namedHitter, guest]);
    });

    test('hitters typed before the opponent are matched when the game starts, each stored hitter once', () => {
        const lineup = ['Max Roy', 'Joe Fox'].map((name) =>
            resolveLineupEntry(database, parseDetails({ name, jerseyNumber: '12' }), '')
        );
        const { games, hitters } = startGame(database, { lineup });
        expect(hitters.map(({ name }) => name)).toEqual(['Max Roy', 'Sam Lee', 'Guest', 'Joe Fox']);
        expect(games[0]?.lineupHitterIds).toEqual([numberedHitter.id, hitters[3]?.id]);
    });

    test('changing the opponent drops the hitters of the first one, and keeps a guest', () => {
        const lineup = [namedHitter, guest].map((hitter) => createLineupEntry(hitter, 'Owls'));
        expect(startGame(database, { lineup, opponent: 'Storm' }).games[0]?.lineupHitterIds).toEqual([guest.id]);
    });

    test('a moved hitter bats in his new slot', () => {
        const lineup = moveLineupEntry(
            database.hitters.map((hitter) => createLineupEntry(hitter, 'Owls')),
            2,
            1
        );
        expect(startGame(database, { lineup }).games[0]?.lineupHitterIds).toEqual([numberedHitter.id, guest.id, namedHitter.id]);
    });

    test('the picker lists the opponent, and searches every team', () => {
        expect(listLineupCandidates(database, 'owls', '')).toEqual([numberedHitter, namedHitter]);
        expect(listLineupCandidates(database, 'owls', 'guest')).toEqual([guest]);
        expect(listLineupCandidates(database, 'Storm', '')).toHaveLength(3);
    });
});
