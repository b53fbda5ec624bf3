import times from 'lodash/times';
import Papa from 'papaparse';
import { MemoryStorage } from '../../dev/memoryStorage';
import { EMPTY_DATABASE } from '../../src/domain/database';
import { EMPTY_FILE_MAPPING } from '../../src/domain/model';
import { runTask } from '../../src/domain/task';
import { createDefaultChoices, ImportSession, type ImportChoices } from '../../src/importers/ImportSession';
import { selectGameTransfer, selectOpponentTransfer } from '../../src/importers/transfer/selectTransfer';
import { createBackupFile, readBackupFile } from '../../src/state/backup/backupFileThunks';
import { deleteAllData, restoreDatabase, undoRestore } from '../../src/state/backup/replacementThunks';
import { createRecordContext } from '../../src/state/createChangeThunk';
import { openImportFile } from '../../src/state/imports/importFiles';
import { applyImport, undoImport } from '../../src/state/imports/importThunks';
import { selectDatabase } from '../../src/state/selectDatabase';
import { changeSettings } from '../../src/state/settings/settingsThunks';
import { serializeTransfer } from '../../src/storage/backup';
import { startStore } from '../builders/stores';
import { createPickedFile, createTestServices } from '../fakes/testServices';
import { PLAYER_NAMES, TEAM_NAMES, UnavailableActionError, type ActionContext, type WeightedActions } from './actionContext';

const CHART_RESULTS = ['Ball', 'Ball', 'Called strike', 'Swinging strike', 'Foul', 'Single', 'Out', 'HBP'];

async function importFile(context: ActionContext, content: string, overrides: Partial<ImportChoices> = {}) {
    const { database, dispatch, services, today, appliedImports } = context;
    const session = new ImportSession(await openImportFile(createPickedFile(content)));
    const choices = { ...createDefaultChoices(today), ...overrides };
    const { plan, openQuestion } = runTask(session.createPreview(database, choices, createRecordContext(services)));
    if (openQuestion) throw new Error(`The import preview has openQuestion "${openQuestion}".`);
    appliedImports.splice(0, 1, await dispatch(applyImport(plan.changes)));
}

export const FILE_ACTIONS: WeightedActions = {
    importChart: [
        1,
        (context) => {
            const { pickItem, today } = context;
            const players = { Date: today, Pitcher: pickItem(PLAYER_NAMES), Opponent: pickItem(TEAM_NAMES) };
            const rows = times(12, (index) => ({
                ...players,
                Batter: PLAYER_NAMES[index >> 2],
                Bats: 'L',
                'Pitch Type': pickItem(['Fastball', 'Slider']),
                Result: pickItem(CHART_RESULTS),
            }));
            return importFile(context, Papa.unparse(rows), { mapping: pickItem([null, EMPTY_FILE_MAPPING]) });
        },
    ],
    importRoster: [
        0.5,
        (context) => importFile(context, '12 Sam Lee L\n4 Bo Diaz R', { role: context.pickItem(['pitcher', 'hitter']) }),
    ],
    sendToPhone: [
        1,
        ({ database, files, pickItem, services }) => {
            const game = pickItem(database.games);
            const records = pickItem([selectGameTransfer(database, game.id), selectOpponentTransfer(database, game.opponent)]);
            files.transfers.push(serializeTransfer(records, services.clock.getNow().toISOString()));
        },
    ],
    importTransfer: [1, (context) => importFile(context, context.pickItem(context.files.transfers.slice(-3)))],
    undoImport: [5, ({ dispatch, pickItem, appliedImports }) => dispatch(undoImport(pickItem(appliedImports.splice(0))))],
    exportBackup: [
        1,
        ({ dispatch, files, services: { clock } }) => {
            files.backups.push(dispatch(createBackupFile(clock.getNow())).content);
            dispatch(changeSettings({ lastBackupAt: clock.getNow().toISOString() }));
        },
    ],
    restoreBackup: [
        1,
        async (context) => {
            const backup = await readBackupFile(createPickedFile(context.pickItem(context.files.backups.slice(-3))));
            context.acceptState(backup.database);
            await context.dispatch(restoreDatabase(backup.database));
        },
    ],
    undoRestore: [
        1,
        async ({ store, dispatch, savedItems, acceptState }) => {
            if (!store.getState().persistence.snapshot) throw new UnavailableActionError();
            const faultFreeStore = await startStore(createTestServices(new MemoryStorage(savedItems)));
            await faultFreeStore.dispatch(undoRestore());
            acceptState(selectDatabase(faultFreeStore.getState()));
            await dispatch(undoRestore());
        },
    ],
    deleteAllData: [
        0.5,
        ({ dispatch, acceptState }) => {
            acceptState(EMPTY_DATABASE);
            return dispatch(deleteAllData());
        },
    ],
    changeSettings: [
        1,
        ({ dispatch, pickItem }) =>
            dispatch(changeSettings({ theme: pickItem(['light', 'dark']), defaultPitchLimit: pickItem([20, 150]) })),
    ],
};
