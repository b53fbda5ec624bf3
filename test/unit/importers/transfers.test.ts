import { generateDemoSeason } from '../../../dev/demo/demoSeason';
import { EMPTY_DATABASE, getOutingLog, type Database } from '../../../src/domain/database';
import { replayGame } from '../../../src/domain/game';
import { externalOutingSchema } from '../../../src/domain/model';
import { selectGameTransfer, selectOpponentTransfer } from '../../../src/importers/transfer/selectTransfer';
import { openImportFile } from '../../../src/state/imports/importFiles';
import { parseBackup, serializeTransfer } from '../../../src/storage/backup';
import { GameBuilder } from '../../builders/GameBuilder';
import { buildDatabase, buildHitter, buildPitcher, TEST_NOW, TEST_TODAY } from '../../builders/records';
import { createPickedFile } from '../../fakes/testServices';
import { expectValidDatabase, runImport } from './runImport';

const TIMESTAMP = TEST_NOW.toISOString();
const season = generateDemoSeason({ today: TEST_TODAY, gameCount: 6, opponentCount: 3 });
const [game] = season.games;

async function receiveTransfer(records: Database, database = EMPTY_DATABASE) {
    const bytes = Buffer.from(serializeTransfer(records, TIMESTAMP));
    return runImport(await openImportFile(createPickedFile(bytes)), {
        database,
    });
}

test('a sent game replays identically, with its pitcher matched to the receiver’s record', async () => {
    const records = selectGameTransfer(season, game.id);
    const ownPitcher = buildPitcher({ name: records.pitchers[0].name.toUpperCase() });
    const { database, replays, pitches } = await receiveTransfer(records, buildDatabase({ pitchers: [ownPitcher] }));
    const { recordedOutCount, theirRuns, inning } = replayGame(game, getOutingLog(season.outings, game.id)).state;
    expect(replays).toMatchObject([{ state: { recordedOutCount, theirRuns, inning } }]);
    expect(database.pitchers).toHaveLength(records.pitchers.length);
    expect(pitches.some(({ pitcherId }) => pitcherId === ownPitcher.id)).toBe(true);
    await expectValidDatabase(database);
});

test('a file received twice, or sent back, adds nothing', async () => {
    const records = selectOpponentTransfer(season, game.opponent);
    const ownHitters = records.hitters.map(({ name, teamName }) => buildHitter({ name, teamName }));
    const { database } = await receiveTransfer(records, buildDatabase({ hitters: ownHitters }));
    expect([database.hitters.length, database.scoutingNotes.length]).toEqual([ownHitters.length, records.scoutingNotes.length]);
    expect((await receiveTransfer(records, database)).database).toEqual(database);
    expect((await receiveTransfer(selectOpponentTransfer(database, game.opponent), season)).database).toEqual(season);
    await expectValidDatabase(database);
});

test('a note that was edited after it was sent replaces its earlier copy, and not the reverse', async () => {
    const records = selectOpponentTransfer(season, game.opponent);
    const editedNote = { ...records.scoutingNotes[0], text: 'Now stands closer', updatedAt: '2030-01-01T00:00:00.000Z' };
    const first = await receiveTransfer(records);
    const second = await receiveTransfer({ ...records, scoutingNotes: [editedNote] }, first.database);
    expect(second.database.scoutingNotes.map(({ text }) => text)).toEqual(
        [editedNote, ...records.scoutingNotes.slice(1)].map(({ text }) => text)
    );
    expect((await receiveTransfer(records, second.database)).database).toEqual(second.database);
});

test('a game in progress arrives as final beside the receiver’s active game, and is completed when sent again', async () => {
    const sender = new GameBuilder().recordPlays('HR');
    const receiver = new GameBuilder({ opponent: 'Foxes', lineup: [] });
    const first = await receiveTransfer(selectGameTransfer(sender.database, sender.gameId), receiver.database);
    expect(first.database.games).toMatchObject([{ status: 'active' }, { status: 'final', theirRuns: 1 }]);

    const { gameId, pitcher } = sender.recordPlays('HR').endGame();
    const officialCount = externalOutingSchema.parse({
        id: 'count',
        gameId,
        pitcherId: pitcher.id,
        date: TEST_TODAY,
        pitchCount: 3,
        createdAt: TIMESTAMP,
    });
    sender.applyChanges({ upsert: { externalOutings: [officialCount] } });
    const { database } = await receiveTransfer(selectGameTransfer(sender.database, gameId), first.database);
    expect(database).toMatchObject({
        games: [{ status: 'active' }, { theirRuns: 2 }],
        externalOutings: [{ gameId, pitchCount: 3 }],
    });
    await expectValidDatabase(database);
});

test('a game file holds no other game, bullpen, note, player or setting', () => {
    const records = selectGameTransfer({ ...season, settings: { ...season.settings, defaultPitchLimit: 99 } }, game.id);
    const { pitchers, hitters, outings } = records;
    expect(records).toEqual({ ...EMPTY_DATABASE, games: [game], pitchers, hitters, outings });
    expect(new Set(pitchers.map(({ id }) => id))).toEqual(
        new Set(getOutingLog(outings, game.id).pitches.map(({ pitcherId }) => pitcherId))
    );
    expect(hitters.filter(({ teamName }) => teamName !== game.opponent)).toEqual([]);
});

test('an opponent file holds nothing about other opponents, and no bullpen or game notes', () => {
    const database = { ...season, games: season.games.map((item) => ({ ...item, notes: 'Sore elbow' })) };
    const text = serializeTransfer(selectOpponentTransfer(database, game.opponent), TIMESTAMP);
    const otherRecords = [
        ...season.games.filter(({ opponent }) => opponent !== game.opponent),
        ...season.hitters.filter(({ teamName }) => teamName !== game.opponent),
        ...season.bullpenSessions,
    ];
    expect(otherRecords.filter(({ id }) => text.includes(`"${id}"`))).toEqual([]);
    expect(text).not.toContain('Sore elbow');
});

test('Restore refuses a transfer file and points to Import', async () => {
    await expect(parseBackup(serializeTransfer(selectGameTransfer(season, game.id), TIMESTAMP))).rejects.toThrow(/Import/);
});
