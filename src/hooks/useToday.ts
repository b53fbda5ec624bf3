import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { toCalendarDay } from '../domain/calendar';
import type { CalendarDay } from '../domain/model';
import { useServices } from './useServices';

function subscribeToAppState(listener: () => void): () => void {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
}

/** Returns the local calendar day, and re-renders when the app returns to the foreground on another day. */
export function useToday(): CalendarDay {
    const { clock } = useServices();
    return useSyncExternalStore(subscribeToAppState, () => toCalendarDay(clock.getNow()));
}
