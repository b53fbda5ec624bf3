/** Receives the completed `fraction` of a long task, from 0 to 1. The task waits for it, so it can yield to the UI. */
export type ProgressListener = (fraction: number) => void | Promise<void>;
