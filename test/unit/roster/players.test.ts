import { applyChangeSet } from '../../../src/domain/database';
import { hitterSchema, pitcherSchema } from '../../../src/domain/model';
import {
    createHitterDetailsSchema,
    formatPlayerBadge,
    groupPlayersByTeam,
    listOpponentNames,
    markHitterArchived,
    markPitcherArchived,
    pitcherDetailsSchema,
    renameOpponent,
    searchPlayers,
    upsertHitter,
    upsertPitcher,
} from '../../../src/domain/roster';
import { GameBuilder } from '../../builders/GameBuilder';
import { buildDatabase, buildHitter, buildPitcher, createTestContext } from '../../builders/records';

const BLANK_HITTER = { name: '', jerseyNumber: '', bats: 'L', teamName: '' } as const;

describe('saving a pitcher', () => {
    const details = pitcherDetailsSchema.parse({
        name: ' Test Lefty ',
        throws: 'L',
        arsenal: ['CH', 'FB4'],
        teamName: 'harbor  14u',
    });

    test('stores a valid record with the arsenal in standard order and the known spelling of his team', () => {
        const database = buildDatabase({ pitchers: [buildPitcher({ teamName: 'Harbor 14U' })] });
        const pitcher = upsertPitcher(database, { details }, createTestContext()).upsert?.pitchers?.[0];
        expect(pitcher).toStrictEqual(pitcherSchema.parse(pitcher));
        expect(pitcher).toMatchObject({ name: 'Test Lefty', arsenal: ['FB4', 'CH'], pitchLimit: 85, teamName: 'Harbor 14U' });
    });

    test('an edit keeps his id, creation time and archived state, and can respell his own team', () => {
        const pitcher = buildPitcher({ active: false, teamName: 'HARBOR 14U' });
        const database = buildDatabase({ pitchers: [pitcher] });
        const input = { pitcherId: pitcher.id, details: { ...details, teamName: 'Harbor 14U' } };
        expect(applyChangeSet(database, upsertPitcher(database, input, createTestContext())).pitchers).toMatchObject([
            { id: pitcher.id, createdAt: pitcher.createdAt, active: false, name: 'Test Lefty', teamName: 'Harbor 14U' },
        ]);
    });
});

describe('saving a hitter', () => {
    test.each([
        [{ jerseyNumber: '12' }, undefined, '#12'],
        [{ jerseyNumber: ' 00 ' }, 'Batter 4', '#00'],
        [{ name: '  ' }, 'Batter 4', 'Batter 4'],
        [{ name: ' Sam Lee ', jerseyNumber: '12' }, 'Batter 4', 'Sam Lee'],
    ])('%j with the default name %s is named %s', (values, defaultName, expectedName) => {
        expect(createHitterDetailsSchema(defaultName).parse({ ...BLANK_HITTER, ...values }).name).toBe(expectedName);
    });

    test.each([
        [{}, 'name', 'Enter a name or a number'],
        [{ name: 'x'.repeat(41) }, 'name', 'Use 40 characters or fewer'],
        [{ jerseyNumber: '1a' }, 'jerseyNumber', 'Use up to 3 digits'],
    ])('%j has an error on %s', (values, field, message) => {
        const { error } = createHitterDetailsSchema().safeParse({ ...BLANK_HITTER, ...values });
        expect(error?.issues).toMatchObject([{ path: [field], message }]);
    });

    test('joins a known team regardless of letter case', () => {
        const details = { ...BLANK_HITTER, name: 'Sam Lee', teamName: ' owls ' };
        const hitter = upsertHitter(new GameBuilder().database, { details }, createTestContext()).upsert?.hitters?.[0];
        expect(hitter).toStrictEqual(hitterSchema.parse(hitter));
        expect(hitter?.teamName).toBe('Owls');
    });
});

test('archiving a player and restoring him changes nothing else', () => {
    const { database, pitcher, lineup } = new GameBuilder().recordPitches('ball');
    const setArchived = (source: typeof database, isArchived: boolean) =>
        [
            markPitcherArchived(source, { id: pitcher.id, isArchived }),
            markHitterArchived(source, { id: lineup[0]!.id, isArchived }),
        ].reduce(applyChangeSet, source);
    const archivedDatabase = setArchived(database, true);
    expect([archivedDatabase.pitchers[0]?.active, archivedDatabase.hitters[0]?.archived]).toEqual([false, true]);
    expect(setArchived(archivedDatabase, false)).toEqual(database);
});

describe('player lists', () => {
    const hitters = [
        buildHitter({ name: 'Zed', teamName: '' }),
        buildHitter({ name: 'Batter 10', teamName: 'Owls' }),
        buildHitter({ name: 'Batter 2', teamName: 'OWLS' }),
        buildHitter({ name: 'José Peña', jerseyNumber: '12', teamName: 'constructor' }),
    ];

    test('teams are alphabetical, ignore letter case, and end with the players who have none', () => {
        expect(groupPlayersByTeam(hitters).map(({ teamName, players }) => [teamName, ...players.map(({ name }) => name)])).toEqual([
            ['constructor', 'José Peña'],
            ['Owls', 'Batter 2', 'Batter 10'],
            ['', 'Zed'],
        ]);
    });

    test.each([
        ['PENA jose', ['José Peña']],
        ['#12', ['José Peña']],
        ['owls 2', ['Batter 2']],
        ['(', []],
    ])('searching for "%s" finds %j', (query, expectedNames) => {
        expect(searchPlayers(hitters, query).map(({ name }) => name)).toEqual(expectedNames);
    });

    test('a badge shows the number, or else the initials or the lineup slot', () => {
        expect(hitters.map(formatPlayerBadge)).toEqual(['Z', 'B10', 'B2', '12']);
    });
});

describe('opponents', () => {
    const firstGame = new GameBuilder({ date: '2027-01-02' }).endGame();
    const lineup = [buildHitter({ teamName: 'Bears' }), buildHitter({ teamName: 'storm' })];
    const { database } = new GameBuilder({ database: firstGame.database, opponent: 'Storm', lineup });

    test('are listed once each, latest game first', () => {
        expect(listOpponentNames(database)).toEqual(['Storm', 'Owls', 'Bears']);
    });

    test.each([
        ['Lake Storm', ['Lake Storm', 'Owls', 'Bears']],
        ['STORM', ['STORM', 'Owls', 'Bears']],
        ['owls', ['Owls', 'Bears']],
    ])('renaming one to "%s" updates its games and hitters', (newName, expectedNames) => {
        const renamedDatabase = applyChangeSet(database, renameOpponent(database, { teamName: 'Storm', newName }));
        expect(listOpponentNames(renamedDatabase)).toEqual(expectedNames);
        expect(renamedDatabase.hitters.at(-1)?.teamName).toBe(expectedNames[0]);
    });
});
