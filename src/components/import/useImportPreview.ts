import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useProgress } from '../../hooks/useProgress';
import { useServices } from '../../hooks/useServices';
import { useDatabase } from '../../hooks/useStore';
import type { ImportChoices, ImportPreview, ImportSession } from '../../importers/ImportSession';
import { createRecordContext } from '../../state/createChangeThunk';

interface PreviewOptions {
    readonly isPaused: boolean;
    readonly onError: (error: unknown) => void;
}

interface PreviewState {
    /** The latest completed preview; it stays on screen while the next one is computed. */
    readonly preview: ImportPreview | undefined;
    /** Whether `preview` reflects the current choices and stored data. Only then may its changes be applied. */
    readonly isCurrent: boolean;
    readonly fraction: number;
}

/** Computes the preview in short slices, and starts again when `choices` or the stored data change. */
export function useImportPreview(
    session: ImportSession,
    choices: ImportChoices,
    { isPaused, onError }: PreviewOptions
): PreviewState {
    const services = useServices();
    const database = useDatabase();
    const { progress, runWithProgress } = useProgress();
    const request = useMemo(() => ({ session, database, choices }), [session, database, choices]);
    const [result, setResult] = useState<{ request: typeof request; preview: ImportPreview }>();

    const computePreview = useEffectEvent((activeRequest: typeof request, signal: AbortSignal) => {
        const task = activeRequest.session.createPreview(
            activeRequest.database,
            activeRequest.choices,
            createRecordContext(services)
        );
        runWithProgress('Reading', async (onProgress) => {
            while (!signal.aborted) {
                const step = task.next();
                if (step.done) return setResult({ request: activeRequest, preview: step.value });
                await onProgress(step.value);
            }
        }).catch(onError);
    });

    useEffect(() => {
        if (isPaused) return undefined;
        const controller = new AbortController();
        computePreview(request, controller.signal);
        return () => controller.abort();
    }, [request, isPaused]);

    return { preview: result?.preview, isCurrent: result?.request === request, fraction: progress?.fraction ?? 0 };
}
