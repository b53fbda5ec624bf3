import { useIsFocused } from 'expo-router';
import { useDispatch, useSelector } from 'react-redux';
import type { Database } from '../domain/database';
import { selectDatabase } from '../state/selectDatabase';
import type { AppDispatch, RootState } from '../state/store';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

/**
 * Returns the database for a screen. A covered screen keeps its last snapshot until it regains focus, so recording a pitch
 * does not recompute the screens underneath Live Tracking.
 */
export function useDatabase(): Database {
    const isFocused = useIsFocused();
    return useAppSelector(selectDatabase, (previous, next) => !isFocused || previous === next);
}
