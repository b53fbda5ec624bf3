import * as fc from 'fast-check';
import sumBy from 'lodash/sumBy';
import { generateDemoSeason } from '../../../dev/demo/demoSeason';
import { pickItem } from '../../../dev/demo/sampling';
import { addCalendarDays } from '../../../src/domain/calendar';
import { createOutingTable, getOutingLog, type Database } from '../../../src/domain/database';
import { getGameReplay } from '../../../src/domain/game';
import { getEndingPlay, type GameEdit } from '../../../src/domain/gameEditing';
import { DEFAULT_REST_RULES, type Game } from '../../../src/domain/model';
import { isSlotName } from '../../../src/domain/players';
import { createSeededRandom, type RandomSource } from '../../../src/domain/random';
import { getRestStatus } from '../../../src/domain/rest';
import { computePitcherLine, listPitcherOutings } from '../../../src/domain/statistics';
import { editGame, undoGameEdit } from '../../../src/state/games/gameEditThunks';
import { recordGameEntry, undoGameEntry } from '../../../src/state/games/gameThunks';
import { saveDatabase } from '../../../src/state/persistence/persistenceThunks';
import { deleteHitter, deletePitcher, mergeHitters } from '../../../src/state/playerRemoval/playerRemovalThunks';
import { selectDatabase } from '../../../src/state/selectDatabase';
import type { AppStore } from '../../../src/state/store';
import { createRandomCommand } from '../../builders/randomCommands';
import { chartRandomGame, createRandomEdits } from '../../builders/randomEdits';
import { normalizeDatabase, TEST_TODAY } from '../../builders/records';
import { createSeededStorage, readStoredDatabase, startStore } from '../../builders/stores';
import { createTestServices } from '../../fakes/testServices';
import { expectValidBackup } from './editHelpers';

function mapPitchesToHitters(database: Database, game: Game) {
    const { pitches, plateAppearances } = getOutingLog(database.outings, game.id);
    return new Map(pitches.map(({ id, paId }) => [id, plateAppearances.find((appearance) => appearance.id === paId)?.hitterId]));
}

/** Whether the user explicitly asks, through `edit`, for pitches to go to another hitter. */
function isHitterMove(edit: GameEdit) {
    if (edit.kind === 'changePitch' || edit.kind === 'insertPitch') return getEndingPlay(edit.details) !== undefined;
    return ['changeBatter', 'endAppearanceAt', 'joinNextAppearance'].includes(edit.kind);
}

function applyRandomEdits(store: AppStore, game: Game, random: RandomSource) {
    const previousHitterIds = mapPitchesToHitters(store.getState(), game);
    const edits = createRandomEdits(store.getState(), getGameReplay(store.getState(), game), random);
    store.dispatch(editGame({ gameId: game.id, edits, label: 'Edit' }, getOutingLog(store.getState().outings, game.id)));

    const hitterIds = mapPitchesToHitters(store.getState(), game);
    const insertedCount = edits.filter(({ kind }) => kind === 'insertPitch' || kind === 'insertAppearance').length;
    const deletedCount = edits.filter((edit) => edit.kind === 'deleteEntry' && previousHitterIds.has(edit.entryId)).length;
    expect(hitterIds.size).toBe(previousHitterIds.size + insertedCount - deletedCount);
    const movedPitches = [...hitterIds].filter(([pitchId, hitterId]) => (previousHitterIds.get(pitchId) ?? hitterId) !== hitterId);
    if (!edits.some(isHitterMove)) expect(movedPitches).toEqual([]);
}

function removeRandomPlayer(store: AppStore, random: RandomSource) {
    const { hitters, pitchers } = store.getState();
    const [keptId, duplicateId] = [pickItem(hitters, random).id, pickItem(hitters, random).id];
    if (pitchers.length > 1 && random() < 0.3) store.dispatch(deletePitcher(pickItem(pitchers, random).id));
    else if (hitters.filter(({ name }) => !isSlotName(name)).length > 1 && keptId !== duplicateId) {
        store.dispatch(random() < 0.5 ? deleteHitter(duplicateId) : mergeHitters({ keptId, duplicateId }));
    }
}

function expectTotalsToFollow(database: Database, game: Game) {
    const { pitches } = getOutingLog(database.outings, game.id);
    expect(pitches.map(({ seq }) => seq)).toEqual(pitches.map((_, index) => index + 1));
    for (const { id } of database.pitchers) {
        const storedCount = pitches.filter(({ pitcherId }) => pitcherId === id).length;
        expect(computePitcherLine(getGameReplay(database, game).steps, id).pitchCount).toBe(storedCount);
        expect(sumBy(listPitcherOutings(database, id, { from: game.date, to: null }), 'pitches.length')).toBe(storedCount);
        const status = getRestStatus(database, id, game.date);
        expect(status.totals.gamePitchCount).toBe(storedCount);
        const rule = DEFAULT_REST_RULES.findLast(({ minPitches }) => storedCount >= minPitches);
        expect(status.availableOn).toBe(rule ? addCalendarDays(game.date, rule.restDays + 1) : game.date);
    }
}

async function runOnStore(database: Database, runActions: (store: AppStore) => void) {
    const services = createTestServices(await createSeededStorage(database));
    const store = await startStore(services);
    runActions(store);
    await store.dispatch(saveDatabase());
    const expected = selectDatabase(store.getState());
    expect(normalizeDatabase(await readStoredDatabase(services.storage))).toEqual(normalizeDatabase(expected));
    await expectValidBackup(expected);
}

test('after random edits to a full game, the totals equal the stored pitches, reports and rest follow, and a restart changes nothing', async () => {
    const property = fc.asyncProperty(fc.integer(), (seed) => {
        const random = createSeededRandom(seed);
        const season = generateDemoSeason({ today: TEST_TODAY, seed, gameCount: 1, pitcherCount: 3, opponentCount: 1 });
        const [game] = season.games;
        const outings = createOutingTable({ [game.id]: getOutingLog(season.outings, game.id) });
        return runOnStore({ ...season, bullpenSessions: [], outings }, (store) => {
            for (let editIndex = 0; editIndex < 25; editIndex += 1) {
                applyRandomEdits(store, game, random);
                expectTotalsToFollow(selectDatabase(store.getState()), game);
            }
        });
    });
    await fc.assert(property, { seed: 20270107, numRuns: 20 });
}, 60_000);

test('edits, their undo, live entries, live undo, deletions and merges can be interleaved in any order', async () => {
    const property = fc.asyncProperty(fc.integer(), (seed) => {
        const random = createSeededRandom(seed);
        const { database, game } = chartRandomGame(random, 20);
        return runOnStore(database, (store) => {
            for (let actionIndex = 0; actionIndex < 40; actionIndex += 1) {
                const state = store.getState();
                const record = state.editHistory.at(-1);
                const choice = random();
                if (choice < 0.35) applyRandomEdits(store, game, random);
                else if (choice < 0.45 && record) store.dispatch(undoGameEdit(record));
                else if (choice < 0.65) store.dispatch(undoGameEntry(game.id));
                else if (choice < 0.7) removeRandomPlayer(store, random);
                else
                    store.dispatch(
                        recordGameEntry({
                            gameId: game.id,
                            command: createRandomCommand(state, getGameReplay(state, game), random),
                        })
                    );
            }
        });
    });
    await fc.assert(property, { seed: 20270107, numRuns: 40 });
}, 60_000);
