import { applyChangeSet, findRecord, type ChangeSet, type Database } from '../database';
import { getOppositeSide, isSlotName } from '../players';
import { OPEN_APPEARANCE_FIELDS } from './appearances';
import { getCurrentHitterId } from './battingOrder';
import { isGameEvent } from './entries';
import { buildGameChanges, createGameDraft, type GameDraft, type RelatedRecords } from './gameDraft';
import { isHitterReferenced } from './playerReferences';
import type { GameStep } from './replayGame';

/** Returns the step that undo removes. The starter's entry and the entries left by a deleted player are permanent. */
export function findUndoableStep(steps: readonly GameStep[]): GameStep | null {
    const step = steps.at(-1);
    if (!step || !isGameEvent(step.entry)) return step ?? null;
    const { kind } = step.entry;
    return kind === 'removedPitches' || kind === 'removedAppearance' || (kind === 'pitcherChange' && steps.length === 1)
        ? null
        : step;
}

/** Returns the related records with the values that they had before `step`. */
function restoreRelatedRecords({ database, steps }: GameDraft, { entry, appearance, before }: GameStep): RelatedRecords {
    if (appearance) {
        const openingPitcherId = steps.find((step) => step.appearance === appearance)?.before.pitcherId;
        return { appearance: { ...appearance, ...OPEN_APPEARANCE_FIELDS, pitcherId: openingPitcherId ?? appearance.pitcherId } };
    }
    if (!isGameEvent(entry)) return {};
    const openAppearance = before.openAppearance ?? undefined;
    switch (entry.kind) {
        case 'playCorrection': {
            const correctedAppearance =
                steps.findLast((step) => step.appearance?.id === entry.correctedPaId)?.appearance ?? undefined;
            return { appearance: correctedAppearance && { ...correctedAppearance, ...entry.previousEffect } };
        }
        case 'hitterChange':
            return { appearance: openAppearance && { ...openAppearance, ...entry.previousBatter } };
        case 'batterSideChange': {
            const hitter = findRecord(database.hitters, getCurrentHitterId(before.order));
            return {
                appearance: openAppearance && { ...openAppearance, batterSide: getOppositeSide(entry.batterSide) },
                hitter: hitter && entry.previousBats ? { ...hitter, bats: entry.previousBats } : undefined,
            };
        }
        default:
            return {};
    }
}

/** Returns the changes that remove the last entry of the game, and a still unnamed hitter whom that entry created. */
export function undoLastEntry(database: Database, gameId: string): ChangeSet {
    const draft = createGameDraft(database, gameId);
    const step = findUndoableStep(draft.steps);
    if (!step) return {};
    const remainingEntries = draft.steps.slice(0, -1).map(({ entry }) => entry);
    const changes = buildGameChanges(draft, remainingEntries, restoreRelatedRecords(draft, step));
    const hitter = findRecord(database.hitters, (step.appearance ?? step.before.openAppearance)?.hitterId);
    const wasCreatedByEntry = hitter?.createdAt === step.entry.createdAt && isSlotName(hitter.name);
    if (!wasCreatedByEntry || isHitterReferenced(applyChangeSet(database, changes), hitter.id)) return changes;
    return { ...changes, remove: { hitters: [hitter.id] } };
}
