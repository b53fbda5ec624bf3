/** A file that cannot be imported. `message` is shown to the user and names the cause and the fix. */
export class ImportError extends Error {}
