import assert from 'node:assert/strict';
import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';
import sumBy from 'lodash/sumBy';
import { pickItem } from '../../dev/demo/sampling';
import { ANDROID_MAX_TOTAL_BYTES, MemoryStorage } from '../../dev/memoryStorage';
import { toCalendarDay } from '../../src/domain/calendar';
import { EMPTY_DATABASE, EMPTY_OUTING_LOG, type Database } from '../../src/domain/database';
import { createSeededRandom, type RandomSource } from '../../src/domain/random';
import { loadDatabase, saveDatabase } from '../../src/state/persistence/persistenceThunks';
import { selectDatabase } from '../../src/state/selectDatabase';
import { createAppStore } from '../../src/state/store';
import { parseBackup, serializeBackup } from '../../src/storage/backup';
import { normalizeDatabase, TEST_NOW } from '../builders/records';
import { startStore } from '../builders/stores';
import { createTestServices } from '../fakes/testServices';
import { UnavailableActionError, type ActionContext } from './actionContext';
import { FILE_ACTIONS } from './fileActions';
import { GAME_ACTIONS } from './gameActions';
import { ROSTER_ACTIONS } from './rosterActions';
import { BULLPEN_ACTIONS, PRACTICE_ACTIONS, REST_ACTIONS } from './trainingActions';

const ACTIONS = Object.entries({
    ...GAME_ACTIONS,
    ...ROSTER_ACTIONS,
    ...BULLPEN_ACTIONS,
    ...REST_ACTIONS,
    ...PRACTICE_ACTIONS,
    ...FILE_ACTIONS,
});
const TOTAL_WEIGHT = sumBy(ACTIONS, ([, [weight]]) => weight);

const STORAGE_FAULTS = ['none', 'none', 'none', 'failedOperation', 'appliedThenFailedWrite', 'fullDisk'] as const;
const FAULT_CHANGE_PROBABILITY = 0.3;
const OPERATION_FAILURE_PROBABILITY = 0.3;
const KILL_PROBABILITY = 0.08;
const ACTION_INTERVAL_MS = 600_000;

/** A backup does not distinguish an empty log from none, and derives `lastBackupAt`. */
function normalizeForBackup(database: Database) {
    const { outings, settings, ...collections } = normalizeDatabase(database);
    return {
        ...collections,
        outings: pickBy(outings, (log) => !isEqual(log, EMPTY_OUTING_LOG)),
        settings: { ...settings, lastBackupAt: null },
    };
}

async function loadContents(storage: MemoryStorage) {
    const state = (await startStore(createTestServices(new MemoryStorage(storage.items)))).getState();
    assert.equal(state.persistence.loadStatus, 'ready');
    assert.equal(state.persistence.damagedOutingIds.length, 0);
    return normalizeDatabase(selectDatabase(state));
}

/**
 * Runs seeded random actions of every feature on the real store while injecting faults. It asserts that a restart after any
 * write loads the last state shown as saved or a later whole state, and that every state survives a backup unchanged.
 */
export class FaultRun {
    readonly actionCounts: Record<string, number> = Object.fromEntries(ACTIONS.map(([name]) => [name, 0]));
    readonly faultCounts = {
        kills: 0,
        failedOperations: 0,
        appliedThenFailedWrites: 0,
        actionsUnsavedOnFullDisk: 0,
        checkedCrashPoints: 0,
    };
    private readonly random: RandomSource;
    private readonly files: ActionContext['files'] = { backups: [], transfers: [] };
    private appliedImports: ActionContext['appliedImports'] = [];
    private services = createTestServices();
    private store = createAppStore(this.services);
    private storageFault: (typeof STORAGE_FAULTS)[number] = 'none';
    /** The last state shown as saved, and every state since. */
    private acceptableStates = [normalizeDatabase(EMPTY_DATABASE)];
    private savedItems = new Map<string, string>();

    constructor(seed: number) {
        this.random = createSeededRandom(seed);
    }

    get database() {
        return selectDatabase(this.store.getState());
    }

    /** An action that changes nothing is checked but not counted. */
    async runActions(actionCount: number) {
        await this.store.dispatch(loadDatabase());
        for (let actionIndex = 0; actionIndex < actionCount;) {
            let remainingWeight = this.random() * TOTAL_WEIGHT;
            const [name, [, runAction]] = ACTIONS.find(([, [weight]]) => (remainingWeight -= weight) < 0)!;
            try {
                if (!(await this.runCheckedAction(runAction))) continue;
                this.actionCounts[name]! += 1;
                actionIndex += 1;
            } catch (error) {
                if (!(error instanceof UnavailableActionError))
                    throw new Error(`Action ${actionIndex} (${name}) failed.`, { cause: error });
            }
        }
    }

    /** Resolves to whether the action changed the data or shared a file. */
    private async runCheckedAction(runAction: (context: ActionContext) => unknown) {
        const crashImages = this.injectFaults();
        this.services.clock.advanceTime(ACTION_INTERVAL_MS);
        const context = this.createContext();
        const transferCount = this.files.transfers.length;
        await runAction(context);
        const hasEffect = !isEqual(this.database, context.database) || this.files.transfers.length > transferCount;
        await this.waitUntilIdle();
        if (this.random() < FAULT_CHANGE_PROBABILITY) await this.store.dispatch(saveDatabase());

        const contents = normalizeDatabase(this.database);
        this.acceptableStates.push(contents);
        for (const image of crashImages) {
            const loadedContents = await loadContents(image);
            assert.ok(
                this.acceptableStates.some((state) => isEqual(state, loadedContents)),
                'A restart loads a partial or outdated state.'
            );
            this.faultCounts.checkedCrashPoints += 1;
        }
        const backup = await parseBackup(serializeBackup(this.database, TEST_NOW.toISOString()));
        assert.deepEqual(normalizeForBackup(backup.database), normalizeForBackup(this.database));

        if (this.random() < KILL_PROBABILITY) {
            await this.restartFrom(pickItem([...crashImages, this.services.storage], this.random));
        } else if (!this.store.getState().persistence.hasUnsavedChanges) {
            assert.deepEqual(await loadContents(this.services.storage), contents);
            this.markStateSaved();
        } else if (this.storageFault === 'fullDisk') {
            this.faultCounts.actionsUnsavedOnFullDisk += 1;
        }
        return hasEffect;
    }

    /** Sets the faults of the next action. Returns the array that receives a copy of the storage after each of its writes. */
    private injectFaults() {
        const { storage } = this.services;
        if (this.random() < FAULT_CHANGE_PROBABILITY) {
            this.storageFault = pickItem(STORAGE_FAULTS, this.random);
            storage.capacityBytes =
                this.storageFault === 'fullDisk'
                    ? storage.usedBytes + pickItem([0, 2000, 20_000], this.random)
                    : ANDROID_MAX_TOTAL_BYTES;
        }
        const crashImages: MemoryStorage[] = [];
        storage.shouldFail = () => {
            const isFailing = this.storageFault === 'failedOperation' && this.random() < OPERATION_FAILURE_PROBABILITY;
            this.faultCounts.failedOperations += Number(isFailing);
            return isFailing;
        };
        storage.shouldFailAfterWrite = () => {
            crashImages.push(new MemoryStorage(storage.items));
            const isFailing = this.storageFault === 'appliedThenFailedWrite' && this.random() < OPERATION_FAILURE_PROBABILITY;
            this.faultCounts.appliedThenFailedWrites += Number(isFailing);
            return isFailing;
        };
        return crashImages;
    }

    private createContext(): ActionContext {
        const { database, store, services, random, files, appliedImports } = this;
        const pickAvailableItem: ActionContext['pickItem'] = (items) => {
            if (items.length === 0) throw new UnavailableActionError();
            return pickItem(items, random);
        };
        const today = toCalendarDay(services.clock.getNow());
        return {
            database,
            store,
            dispatch: store.dispatch,
            services,
            today,
            random,
            pickItem: pickAvailableItem,
            files,
            appliedImports,
            savedItems: this.savedItems,
            acceptState: (target) => this.acceptableStates.push(normalizeDatabase(target)),
        };
    }

    private async restartFrom(image: MemoryStorage) {
        this.services = { ...this.services, storage: new MemoryStorage(image.items) };
        this.store = await startStore(this.services);
        await this.waitUntilIdle();
        this.markStateSaved();
        this.appliedImports = [];
        this.storageFault = 'none';
        this.faultCounts.kills += 1;
    }

    private markStateSaved() {
        this.acceptableStates = [normalizeDatabase(this.database)];
        this.savedItems = new Map(this.services.storage.items);
    }

    private waitUntilIdle() {
        return this.store.dispatch((_dispatch, _getState, { enqueueTask }) => enqueueTask(async () => undefined));
    }
}
