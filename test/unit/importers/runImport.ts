import { applyChangeSet, EMPTY_DATABASE, getAllOutingLogs, getOutingLog, type Database } from '../../../src/domain/database';
import { listChartedAppearances, replayGame } from '../../../src/domain/game';
import { runTask } from '../../../src/domain/task';
import { createDefaultChoices, ImportSession, type ImportChoices } from '../../../src/importers/ImportSession';
import { openFileText, type ImportDocument } from '../../../src/importers/openText';
import { parseBackup, serializeBackup } from '../../../src/storage/backup';
import { createTestContext, TEST_NOW, TEST_TODAY } from '../../builders/records';

/** Previews and applies a file's text, or an opened document, with the Hawks as our team. */
export function runImport(
    input: string | ImportDocument,
    { database: previousDatabase = EMPTY_DATABASE, ...choices }: Partial<ImportChoices> & { database?: Database } = {},
    context = createTestContext()
) {
    const session = new ImportSession(typeof input === 'string' ? openFileText(input) : input);
    const allChoices = { ...createDefaultChoices(TEST_TODAY), teamName: 'Hawks', ...choices };
    const preview = runTask(session.createPreview(previousDatabase, allChoices, context));
    const { changes } = preview.plan;
    const database = applyChangeSet(previousDatabase, changes);
    const logs = Object.values(getAllOutingLogs(database.outings));
    return {
        ...preview,
        session,
        previousDatabase,
        changes,
        database,
        pitches: logs.flatMap((log) => log.pitches),
        appearances: logs.flatMap((log) => log.plateAppearances),
        chartedAppearances: logs.flatMap(listChartedAppearances),
        events: logs.flatMap((log) => log.events),
        replays: database.games.map((game) => replayGame(game, getOutingLog(database.outings, game.id))),
    };
}

/** Fails unless every record passes the backup's schema and reference checks. */
export async function expectValidDatabase(database: Database) {
    const backup = await parseBackup(serializeBackup(database, TEST_NOW.toISOString()));
    expect(getAllOutingLogs(backup.database.outings)).toEqual(getAllOutingLogs(database.outings));
    expect([backup.database.pitchers, backup.database.hitters]).toEqual([database.pitchers, database.hitters]);
}
