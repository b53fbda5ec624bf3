/** Resolves in a later macrotask, so that a pending render can run first. */
export function yieldToEventLoop(): Promise<void> {
    return new Promise((resolve) => setTimeout(resolve, 0));
}
