/** Work that can be interrupted. It yields its progress, from 0 to 1, and returns its result. */
export type Task<Result> = Generator<number, Result, void>;

/** Receives the completed `fraction` of a long task, from 0 to 1. The task waits for it, so it can yield to the UI. */
export type ProgressListener = (fraction: number) => void | Promise<void>;

/** The number of rows that a task processes between two yields. */
export const ROW_BATCH_SIZE = 500;

/** Runs `task` to its end without interruption. */
export function runTask<Result>(task: Task<Result>): Result {
    for (;;) {
        const step = task.next();
        if (step.done) return step.value;
    }
}

/** Runs `task` to its end, and waits for `onProgress` at each of its yields. */
export async function runTaskWithProgress<Result>(task: Task<Result>, onProgress?: ProgressListener): Promise<Result> {
    for (;;) {
        const step = task.next();
        if (step.done) return step.value;
        await onProgress?.(step.value);
    }
}

/** Runs `task` as the part of a larger task that spans the progress from `start` to `end`. */
export function* scaleProgress<Result>(task: Task<Result>, start: number, end: number): Task<Result> {
    for (;;) {
        const step = task.next();
        if (step.done) return step.value;
        yield start + step.value * (end - start);
    }
}

/** Calls `visitItem` with each of `items`, and yields after every `batchSize` calls. */
export function* visitInBatches<Item>(
    items: readonly Item[],
    batchSize: number,
    visitItem: (item: Item, index: number) => void
): Task<void> {
    for (let startIndex = 0; startIndex < items.length; startIndex += batchSize) {
        items.slice(startIndex, startIndex + batchSize).forEach((item, offset) => visitItem(item, startIndex + offset));
        yield startIndex / items.length;
    }
}

/** Wraps `createTask` so that its last completed result is reused while every input keeps its identity. */
export function createTaskCache<Inputs extends unknown[], Result>(
    createTask: (...inputs: Inputs) => Task<Result>
): (...inputs: Inputs) => Task<Result> {
    let cached: { inputs: Inputs; result: Result } | undefined;
    return function* (...inputs) {
        if (cached?.inputs.every((input, index) => input === inputs[index])) return cached.result;
        const result = yield* createTask(...inputs);
        cached = { inputs, result };
        return result;
    };
}
