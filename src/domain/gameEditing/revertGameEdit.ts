import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';
import { applyChangeSet, findRecord, type ChangeSet, type Database, type OutingLog } from '../database';
import {
    alignPitchesWithSide,
    createGameDraft,
    getEntryPaId,
    hasAllPlayers,
    isHitterReferenced,
    listEntries,
    replayGame,
    type GameDraft,
    type GameEntry,
} from '../game';
import type { PlateAppearance } from '../model';
import { isSlotName } from '../players';
import { getAppearanceSpan, getAppearanceSpans } from './appearanceSpans';
import type { EditRecord } from './applyGameEdits';
import { applyRevision } from './applyRevision';
import type { LogRevision } from './gameEdit';
import { propagateSituations } from './propagateSituations';
import { getOwnStartCount } from './recountAppearance';

/**
 * Returns the revision that appends `newEntries`, recorded since the edit, to the log from before it. Returns null when they
 * continue or change an appearance that was not open before the edit.
 */
function rebaseEntries(
    draft: GameDraft,
    { previousLog, editedLog }: EditRecord,
    newEntries: readonly GameEntry[]
): LogRevision | null {
    const previousReplay = replayGame(draft.game, previousLog);
    const continuedPaIds = new Set(newEntries.map(getEntryPaId));
    const appearances: PlateAppearance[] = [];
    let recounts: LogRevision['recounts'];
    let entries = newEntries;
    for (const current of draft.log.plateAppearances) {
        const edited = findRecord(editedLog.plateAppearances, current.id);
        const previous = findRecord(previousLog.plateAppearances, current.id);
        const isContinued = continuedPaIds.has(current.id);
        if (!isContinued && isEqual(edited, current)) continue;
        if (!edited || (!isContinued && isEqual(edited, previous))) {
            appearances.push(current);
        } else if (previous && previous === previousReplay.state.openAppearance) {
            const newValues = pickBy(current, (value, key) => !isEqual(value, edited[key as keyof PlateAppearance]));
            const appearance = { ...previous, ...newValues };
            appearances.push(appearance);
            entries = alignPitchesWithSide(entries, current, appearance);
            recounts = { [current.id]: getOwnStartCount(getAppearanceSpan(previousReplay, current.id)) };
        } else {
            return null;
        }
    }
    return { entries: [...listEntries(previousLog), ...entries], appearances, recounts };
}

function buildRevertedLog(database: Database, record: EditRecord): OutingLog | null {
    const game = findRecord(database.games, record.gameId);
    if (!game || !hasAllPlayers(database, game, record.previousLog)) return null;
    const draft = createGameDraft(database, record.gameId);
    if (draft.log === record.editedLog) return record.previousLog;
    const entries = listEntries(draft.log);
    const editedEntries = listEntries(record.editedLog);
    const isPrefix = isEqual(entries.slice(0, editedEntries.length), editedEntries);
    const revision = isPrefix && rebaseEntries(draft, record, entries.slice(editedEntries.length));
    if (!revision) return null;
    const newSpans = [...getAppearanceSpans(draft.steps)].filter(([, span]) => span.lastIndex >= editedEntries.length);
    return propagateSituations(draft.game, applyRevision(draft.game, record.previousLog, revision), new Map(newSpans), []);
}

/** Whether the edit of `record` can be undone without discarding anything that was recorded since. */
export function isEditRevertible(database: Database, record: EditRecord): boolean {
    return buildRevertedLog(database, record) !== null;
}

/** Undoes the edit of `record` and keeps every entry recorded since. Changes nothing unless `isEditRevertible`. */
export function revertGameEdit(database: Database, record: EditRecord): ChangeSet {
    const log = buildRevertedLog(database, record);
    if (!log) return {};
    const changes = { outings: { [record.gameId]: log } };
    const isUnused = (hitterId: string): boolean =>
        isSlotName(findRecord(database.hitters, hitterId)?.name ?? '') &&
        !isHitterReferenced(applyChangeSet(database, changes), hitterId);
    return { ...changes, remove: { hitters: record.createdHitterIds.filter(isUnused) } };
}
