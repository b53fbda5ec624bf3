import { createAction, type Action, type ActionCreatorWithPreparedPayload, type PayloadAction } from '@reduxjs/toolkit';
import type { ChangeSet, Database } from '../domain/database';

const CHANGE_META = { isChangeSet: true };

/**
 * Declares the action for one thing that happened, such as `games/pitchRecorded`. Its payload is the `ChangeSet` that a
 * domain function computed, and every slice applies its own part in the same dispatch.
 */
export function createChangeAction(
    type: string
): ActionCreatorWithPreparedPayload<[ChangeSet], ChangeSet, string, never, typeof CHANGE_META> {
    return createAction(type, (changes: ChangeSet) => ({ payload: changes, meta: CHANGE_META }));
}

/** Returns a matcher for the change actions whose payload satisfies `isRelevant`. */
export function createChangeMatcher(
    isRelevant: (changes: ChangeSet) => boolean
): (action: Action) => action is PayloadAction<ChangeSet> {
    return (action): action is PayloadAction<ChangeSet> =>
        'meta' in action && action.meta === CHANGE_META && 'payload' in action && isRelevant(action.payload as ChangeSet);
}

/** Replaces every slice: the initial load, a restore, or "delete all data". */
export const databaseReplaced = createAction<Database>('database/replaced');
