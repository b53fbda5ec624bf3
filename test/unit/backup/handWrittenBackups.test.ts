import * as fc from 'fast-check';
import lowerCase from 'lodash/lowerCase';
import { BUILT_IN_PLANS } from '../../../src/domain/bullpen';
import { applyChangeSet, getOutingLog, type Database } from '../../../src/domain/database';
import { applyGameCommand, getCurrentHitterId, getGameReplay } from '../../../src/domain/game';
import { BUILT_IN_SCENARIOS } from '../../../src/domain/practice';
import { BUILT_IN_RULE_SETS } from '../../../src/domain/rest';
import { computePitcherLine } from '../../../src/domain/statistics';
import { parseBackup, serializeBackup } from '../../../src/storage/backup';
import { createTestContext, normalizeDatabase } from '../../builders/records';
import { buildAppearance, buildMinimalBackup } from './minimalBackup';

const file = buildMinimalBackup();

async function importFile(overrides: object = {}) {
    const { database, exportedAt } = await parseBackup(JSON.stringify({ ...file, ...overrides }));
    const reimportedBackup = await parseBackup(serializeBackup(database, exportedAt));
    expect(normalizeDatabase(reimportedBackup.database)).toEqual(normalizeDatabase(database));
    return database;
}

function getSituation(database: Database) {
    const { state } = getGameReplay(database, database.games[0]!);
    return { ...state, hitterId: getCurrentHitterId(state.order) };
}

test('a file with only the required fields restores its active game where it stood', async () => {
    const database = await importFile();
    expect(getSituation(database)).toMatchObject({ balls: 1, strikes: 1, outs: 1, runners: 1, pitcherId: 'p1', hitterId: 'h3' });
    expect(database.settings).toMatchObject({ theme: 'system', restRules: file.settings.restRules });
});

test('the batting side is derived, opposite the arm for a switch hitter', async () => {
    const { plateAppearances } = getOutingLog((await importFile()).outings, 'g1');
    expect(plateAppearances.map(({ batterSide }) => batterSide)).toEqual(['L', 'R', 'R']);
});

test.each([
    ['within the outing', [1, 2, 3, 4, 5, 1]],
    ['within each appearance', [1, 2, 1, 1, 2, 1]],
    ['from zero', [0, 1, 2, 3, 4, 0]],
    ['through the file, with gaps', [10, 20, 30, 40, 50, 60]],
])('records in any order, with seq counted %s, give the same logs', async (_title, seqs) => {
    const { outings } = await importFile();
    const shuffleItems = <Item>(items: Item[]) => fc.shuffledSubarray(items, { minLength: items.length });
    const shuffledRecords = fc.record({
        pitches: shuffleItems(file.pitches.map((pitch, index) => ({ ...pitch, seq: seqs[index] }))),
        plateAppearances: shuffleItems(file.plateAppearances),
    });
    await fc.assert(
        fc.asyncProperty(shuffledRecords, async (records) => expect((await importFile(records)).outings).toEqual(outings)),
        { seed: 1, numRuns: 25 }
    );
});

test('a byte order mark, omitted nulls and results written as words give the same data', async () => {
    const text = JSON.stringify(file, (key, value) => (key === 'result' ? lowerCase(value) : (value ?? undefined)), 2);
    expect((await parseBackup(`\ufeff${text.replaceAll('\n', '\r\n')}`)).database).toEqual(await importFile());
});

test('a bullpen pitch needs no result or count', async () => {
    const pitches = file.pitches.map((pitch) => (pitch.paId ? pitch : { ...pitch, result: null, balls: null, strikes: null }));
    expect(await importFile({ pitches })).toEqual(await importFile());
});

test('a timestamp without an offset is read as local time', async () => {
    const { hitters } = await importFile({ hitters: file.hitters.map((hitter) => ({ ...hitter, createdAt: '2027-01-05T18:00' })) });
    expect(hitters[0]?.createdAt).toBe(new Date(2027, 0, 5, 18).toISOString());
});

test('a finished appearance without pitches keeps its position and pitcher, also after the next pitch', async () => {
    const walk = buildAppearance('walk', 'h4', { pitcherId: 'p2', outsStart: 1, runners: 1, outcome: 'BB' });
    const database = await importFile({ plateAppearances: [walk, ...file.plateAppearances] });
    const command = { kind: 'pitch', type: 'FB4', zone: 5, result: 'foul' } as const;
    const nextDatabase = applyChangeSet(database, applyGameCommand(database, { gameId: 'g1', command }, createTestContext()));
    expect(getOutingLog(nextDatabase.outings, 'g1').plateAppearances.map(({ id }) => id)).toEqual(['pa1', 'pa2', 'walk', 'pa3']);
    expect(getSituation(nextDatabase)).toMatchObject({ balls: 1, strikes: 2, pitcherId: 'p1' });
});

test('the outs of a game without any pitches go to its pitcher', async () => {
    const database = await importFile({ pitches: [] });
    expect(computePitcherLine(getGameReplay(database, database.games[0]!).steps, 'p1')).toMatchObject({ outCount: 1 });
});

test('an open appearance without pitches sets the hitter, pitcher and situation', async () => {
    const situation = { pitcherId: 'p2', inning: 4, runners: 6 };
    const plateAppearances = [...file.plateAppearances, buildAppearance('open', 'h1', { ...situation, outsStart: 2 })];
    expect(getSituation(await importFile({ plateAppearances }))).toMatchObject({
        ...situation,
        outs: 2,
        balls: 0,
        strikes: 0,
        hitterId: 'h1',
    });
});

test.each([
    [1, 'p1'],
    [2, null],
])('an active game without appearances and a roster of %i has starter %s', async (pitcherCount, expectedPitcherId) => {
    const database = await importFile({ pitchers: file.pitchers.slice(0, pitcherCount), plateAppearances: [], pitches: [] });
    expect(getSituation(database)).toMatchObject({ pitcherId: expectedPitcherId, hitterId: 'h1' });
});

test('references to built-in scenarios, plans and rule sets are valid', async () => {
    const records = {
        pitchers: file.pitchers.map((pitcher) => ({ ...pitcher, restRuleSetId: BUILT_IN_RULE_SETS[0]?.id })),
        bullpenSessions: file.bullpenSessions.map((session) => ({ ...session, planId: BUILT_IN_PLANS[0]?.id })),
        practiceAttempts: file.practiceAttempts.map((attempt) => ({ ...attempt, scenarioId: BUILT_IN_SCENARIOS[0]?.id })),
    };
    expect(await importFile(records)).toMatchObject(records);
});
