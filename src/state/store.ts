import {
    combineReducers,
    configureStore,
    type Store,
    type ThunkAction,
    type ThunkDispatch,
    type UnknownAction,
} from '@reduxjs/toolkit';
import type { Services } from '../services/types';
import { DatabaseRepository } from '../storage/DatabaseRepository';
import { databaseReducers } from './databaseReducers';
import { editHistorySlice } from './games/editHistorySlice';
import { damagedOutingMiddleware } from './persistence/damagedOutingMiddleware';
import { persistenceSlice } from './persistence/persistenceSlice';
import { saveDatabase } from './persistence/persistenceThunks';
import { createTaskQueue, type TaskQueue } from './persistence/taskQueue';
import { selectDatabase } from './selectDatabase';

const rootReducer = combineReducers({
    ...databaseReducers,
    persistence: persistenceSlice.reducer,
    editHistory: editHistorySlice.reducer,
});

interface ThunkDependencies extends Services {
    readonly repository: DatabaseRepository;
    /** Every use of `repository`, together with the dispatch of its result, runs as one task of this queue. */
    readonly enqueueTask: TaskQueue;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkDependencies, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** Creates a store that saves every change once `loadDatabase` has succeeded. */
export function createAppStore(services: Services): AppStore {
    const extraArgument: ThunkDependencies = {
        ...services,
        repository: new DatabaseRepository(services.storage),
        enqueueTask: createTaskQueue(),
    };
    const store = configureStore({
        reducer: rootReducer,
        // Both development checks traverse the whole state on every action, which is linear in the stored pitches.
        middleware: (getDefaultMiddleware) =>
            getDefaultMiddleware({ thunk: { extraArgument }, immutableCheck: false, serializableCheck: false }).concat(
                damagedOutingMiddleware
            ),
    });
    let observedDatabase = selectDatabase(store.getState());
    store.subscribe(() => {
        const state = store.getState();
        if (selectDatabase(state) === observedDatabase) return;
        observedDatabase = selectDatabase(state);
        if (state.persistence.loadStatus === 'ready') void store.dispatch(saveDatabase());
    });
    return store;
}
