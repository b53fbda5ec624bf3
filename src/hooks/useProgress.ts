import { useState } from 'react';
import type { ProgressListener } from '../domain/task';
import { yieldToEventLoop } from './yieldToEventLoop';

export interface Progress {
    readonly title: string;
    /** From 0 to 1; null until the task reports one. */
    readonly fraction: number | null;
}

export type ProgressRunner = <Result>(title: string, task: (onProgress: ProgressListener) => Promise<Result>) => Promise<Result>;

/** How long a task may hold the thread before the screen gets a turn. */
const YIELD_INTERVAL_MS = 40;

/** Returns the progress of the running task, for `ProgressDialog`, and the function that runs one. */
export function useProgress(): { progress: Progress | null; runWithProgress: ProgressRunner } {
    const [progress, setProgress] = useState<Progress | null>(null);
    const runWithProgress: ProgressRunner = async (title, task) => {
        setProgress({ title, fraction: null });
        await yieldToEventLoop();
        let lastYieldTime = performance.now();
        try {
            return await task(async (fraction) => {
                if (performance.now() - lastYieldTime < YIELD_INTERVAL_MS) return;
                setProgress({ title, fraction });
                await yieldToEventLoop();
                lastYieldTime = performance.now();
            });
        } finally {
            setProgress(null);
        }
    };
    return { progress, runWithProgress };
}
