import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useToast } from '../../hooks/useToast';
import { changeSettings } from '../../state/settings/settingsThunks';

/** Explains flick entry once, when `hasChartedHitter` shows that the user knows the three taps. */
export function useFlickHint(hasChartedHitter: boolean): void {
    const dispatch = useAppDispatch();
    const showToast = useToast();
    const isHintDue =
        useAppSelector(({ settings }) => settings.isFlickEntryEnabled && !settings.hasSeenFlickHint) && hasChartedHitter;
    useEffect(() => {
        if (!isHintDue) return;
        showToast({ message: 'Faster: press a zone, slide to the result and let go.', durationMs: 12_000 });
        dispatch(changeSettings({ hasSeenFlickHint: true }));
    }, [dispatch, isHintDue, showToast]);
}
