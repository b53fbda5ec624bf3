import { isAction, type Middleware } from '@reduxjs/toolkit';
import difference from 'lodash/difference';
import { findRecord, type ChangeSet, type Database } from '../../domain/database';
import { createChangeMatcher } from '../changeActions';
import { changeRejected, listRemovedOutingIds, type PersistenceState } from './persistenceSlice';

type GuardedState = Database & { persistence: PersistenceState };

/** These remove only an unnamed hitter whom the undone change created, so no other game can refer to him. */
const UNDO_ACTION_TYPES = ['games/entryUndone', 'games/editUndone'];

const isChangeAction = createChangeMatcher(() => true);

function conflictsWithDamagedOuting({ games, persistence }: GuardedState, actionType: string, changes: ChangeSet): boolean {
    const { pitchers = [], hitters = [] } = changes.remove ?? {};
    const removesPlayer = !UNDO_ACTION_TYPES.includes(actionType) && pitchers.length + hitters.length > 0;
    return difference(persistence.damagedOutingIds, listRemovedOutingIds(changes)).some(
        (outingId) => Boolean(changes.outings?.[outingId]) || (removesPlayer && findRecord(games, outingId) !== undefined)
    );
}

/**
 * Rejects a change that would overwrite an unreadable log, or remove a player to whom an unreadable game may refer: that game
 * would hold a dangling reference if a later read succeeded.
 */
export const damagedOutingMiddleware: Middleware<object, GuardedState> = (store) => (next) => (action) => {
    const isRejected =
        isAction(action) && isChangeAction(action) && conflictsWithDamagedOuting(store.getState(), action.type, action.payload);
    return next(isRejected ? changeRejected() : action);
};
