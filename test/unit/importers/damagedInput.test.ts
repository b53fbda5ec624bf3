import * as fc from 'fast-check';
import sumBy from 'lodash/sumBy';
import { applyChangeSet } from '../../../src/domain/database';
import { listLogProblems } from '../../../src/domain/gameEditing';
import { ImportError } from '../../../src/importers/ImportError';
import { revertImport } from '../../../src/importers/plan/undoImport';
import { selectGameTransfer } from '../../../src/importers/transfer/selectTransfer';
import { openImportFile } from '../../../src/state/imports/importFiles';
import { applyImport } from '../../../src/state/imports/importThunks';
import { serializeTransfer } from '../../../src/storage/backup';
import { GameBuilder } from '../../builders/GameBuilder';
import * as files from '../../builders/importFiles';
import { buildPitcher, normalizeDatabase, TEST_NOW } from '../../builders/records';
import { createSeededStorage, readStoredDatabase, startStore } from '../../builders/stores';
import { createPickedFile, createTestServices } from '../../fakes/testServices';
import { expectValidDatabase, runImport } from './runImport';

const SEED = 20270107;
const stored = new GameBuilder({ pitcher: buildPitcher({ name: 'Sam Lee' }) }).recordPlays('1B', 'out').endGame().database;
const sender = new GameBuilder({ date: '2026-05-01', lineup: [] }).recordPitches('ball', 'foul').recordPlays('2B');

const sampleTexts = [
    ...Object.values(files).filter((file) => typeof file === 'string'),
    files.buildChart(files.buildChartInning(1, {}, 2)),
    serializeTransfer(selectGameTransfer(sender.database, sender.gameId), TEST_NOW.toISOString()),
    'Number,Name,Bats\n12,Sam Lee,L\n7,Eli Park,R',
];

const fragment = fc.oneof(
    fc.constantFrom(
        '',
        ',',
        '"',
        '\n',
        '\0',
        '-1',
        '-0',
        '99',
        '1e999',
        '__proto__',
        'constructor',
        '=1+1',
        '😀'.repeat(30),
        ' . ',
        '31/31/31'
    ),
    fc.string({ unit: 'binary', maxLength: 6 })
);

/** A sample with up to eight of its cells or separators replaced, possibly cut short. */
const damagedText = fc
    .tuple(
        fc.constantFrom(...sampleTexts),
        fc.array(fc.tuple(fc.noBias(fc.nat()), fragment), { maxLength: 8 }),
        fc.option(fc.nat(3000), { freq: 2 })
    )
    .map(([text, edits, length]) => {
        const tokens = text.split(/([,;\n])/);
        for (const [position, replacement] of edits) tokens[position % tokens.length] = replacement;
        return tokens.join('').slice(0, length ?? undefined);
    });

test('a damaged file is refused with a message, or imports valid records once and can be undone', async () => {
    const snapshot = JSON.stringify(stored);
    const property = fc.asyncProperty(damagedText, async (text) => {
        const bytes = Buffer.from(text);
        const applied = await openImportFile(createPickedFile(bytes))
            .then((document) => runImport(document, { database: stored }))
            .catch((error) => (error instanceof ImportError ? null : Promise.reject(error)));
        expect(JSON.stringify(stored)).toBe(snapshot);
        if (!applied) return;
        const { database, session } = applied;
        await expectValidDatabase(database);
        expect(runImport(session.document, { database }).database).toEqual(database);
        expect(normalizeDatabase(applyChangeSet(database, revertImport(database, applied)))).toEqual(normalizeDatabase(stored));
    });
    await fc.assert(property, { seed: SEED, numRuns: 200 });
});

test('every row of a contradictory chart becomes a pitch or is reported, and the log has no unexplained situation', async () => {
    const row = fc.record({
        Pitcher: fc.constantFrom('Sam Lee', 'Jay Cole', ''),
        PitcherTeam: fc.constantFrom('Hawks', 'Hawks', 'Owls'),
        Batter: fc.constantFrom('Alex Stone', 'Ben Ortiz', ''),
        Inning: fc.constantFrom(1, 1, 2, 4, 16, ''),
        Outs: fc.constantFrom(0, 1, 2, 3, ''),
        Balls: fc.constantFrom(0, 1, 3, 4, ''),
        Strikes: fc.constantFrom(0, 1, 2, ''),
        PitchResult: fc.constantFrom('Ball', 'Strike Looking', 'Strike Foul', 'Strike In Play', 'HBP', ''),
        AtBatResult: fc.constantFrom('', '', '', 'BB', 'Strike Out', 'HR', 'Double Play', 'Sacrifice', 'Caught Stealing', 'HBP'),
    });
    const property = fc.asyncProperty(fc.array(row, { maxLength: 25, size: 'max' }), async (rows) => {
        const { database, pitches, issues, replays } = runImport(files.buildChart([{ AtBatResult: '1B' }, ...rows]));
        const skippedCount = sumBy(issues, ({ effect, rowCount }) => (effect === 'adjusted' ? 0 : rowCount));
        const reportedCount = sumBy(issues, ({ reason, rowCount }) => (/outcome/.test(reason) ? rowCount : 0));
        expect(pitches.length + skippedCount).toBe(rows.length + 1);
        // A chart that begins with outs already made is a real problem, found directly after the starter's entry.
        const problems = replays.flatMap(listLogProblems).filter(({ entryIndex }) => entryIndex > 1);
        expect(problems.slice(reportedCount).map(({ message }) => message)).toEqual([]);
        await expectValidDatabase(database);
    });
    await fc.assert(property, { seed: SEED, numRuns: 150 });
});

test('stopping at any write of an import leaves the old state or the new one', async () => {
    const { changes, database } = runImport(files.TRACKMAN_BULLPEN, { database: stored });
    for (let writeLimit = 0, writeCount = Infinity; writeCount > writeLimit - 1; writeLimit += 1) {
        const services = createTestServices(await createSeededStorage(stored));
        const store = await startStore(services);
        writeCount = 0;
        services.storage.shouldFail = ({ method }) => method !== 'getItem' && ++writeCount > writeLimit;
        await store.dispatch(applyImport(changes));
        const expectedStates = writeCount > writeLimit ? [stored, database] : [database];
        expect(expectedStates.map(normalizeDatabase)).toContainEqual(normalizeDatabase(await readStoredDatabase(services.storage)));
    }
});
