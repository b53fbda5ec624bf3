import { applyChangeSet, type ChangeSet, type Database, type OutingLog, type RecordContext } from '../database';
import { createGameDraft, replayGame, type GameDraft } from '../game';
import type { Hitter } from '../model';
import { changeBatter, changeOutcome, changePlayDetails, endAppearanceAt, joinNextAppearance } from './appearanceEdits';
import { getAppearanceSpan, getAppearanceSpans } from './appearanceSpans';
import { applyRevision } from './applyRevision';
import { deleteEntry, insertEvent } from './entryEdits';
import type { GameEdit, LogRevision } from './gameEdit';
import { changePitch, insertAppearance, insertPitch, reviseCount } from './pitchEdits';
import { movePitches } from './pitcherEdits';
import { propagateSituations } from './propagateSituations';

export interface GameEditInput {
    readonly gameId: string;
    /** Applied in order, as one action that one undo reverts. */
    readonly edits: readonly GameEdit[];
    /** Names the action to the user: "Pitch deleted". */
    readonly label: string;
}

/** What undo needs to revert one edit action. */
export interface EditRecord {
    readonly gameId: string;
    readonly label: string;
    readonly previousLog: OutingLog;
    readonly editedLog: OutingLog;
    readonly createdHitterIds: readonly string[];
}

function recountInning(draft: GameDraft, paId: string): LogRevision {
    const { appearance } = getAppearanceSpan(draft, paId);
    const { plateAppearances } = draft.log;
    const laterAppearances = plateAppearances.slice(plateAppearances.indexOf(appearance));
    return { realignedPaIds: laterAppearances.filter(({ inning }) => inning === appearance.inning).map(({ id }) => id) };
}

function createRevision(draft: GameDraft, edit: GameEdit, context: RecordContext): LogRevision {
    switch (edit.kind) {
        case 'changePitch':
            return changePitch(draft, edit);
        case 'insertPitch':
            return insertPitch(draft, edit, context);
        case 'insertAppearance':
            return insertAppearance(draft, edit, context);
        case 'insertEvent':
            return insertEvent(draft, edit, context);
        case 'deleteEntry':
            return deleteEntry(draft, edit, context);
        case 'changeOutcome':
            return changeOutcome(draft, edit, context);
        case 'changePlayDetails':
            return changePlayDetails(draft, edit);
        case 'changeBatter':
            return changeBatter(draft, edit);
        case 'endAppearanceAt':
            return endAppearanceAt(draft, edit, context);
        case 'joinNextAppearance':
            return joinNextAppearance(draft, edit);
        case 'movePitches':
            return movePitches(draft, edit, context);
        case 'recountAppearance':
            return reviseCount(draft, getAppearanceSpan(draft, edit.paId), false);
        case 'recountInning':
            return recountInning(draft, edit.paId);
    }
}

export function applyGameEdits(
    database: Database,
    { gameId, edits, label }: GameEditInput,
    context: RecordContext
): ChangeSet & { record: EditRecord } {
    const storedDraft = createGameDraft(database, gameId);
    const { game } = storedDraft;
    const createdHitters: Hitter[] = [];
    const realignedPaIds: string[] = [];
    const pendingEdits = [...edits];
    let draft = storedDraft;
    for (let edit = pendingEdits.shift(); edit; edit = pendingEdits.shift()) {
        const revision = createRevision(draft, edit, context);
        if (revision.nextEdit) pendingEdits.unshift(revision.nextEdit);
        if (revision.createdHitter) createdHitters.push(revision.createdHitter);
        realignedPaIds.push(...(revision.realignedPaIds ?? []));
        const log = applyRevision(game, draft.log, revision);
        draft = {
            database: applyChangeSet(database, { upsert: { hitters: createdHitters } }),
            game,
            log,
            ...replayGame(game, log),
        };
    }
    const editedLog = propagateSituations(game, draft.log, getAppearanceSpans(storedDraft.steps), realignedPaIds);
    return {
        outings: { [gameId]: editedLog },
        upsert: { hitters: createdHitters },
        record: { gameId, label, previousLog: storedDraft.log, editedLog, createdHitterIds: createdHitters.map(({ id }) => id) },
    };
}
