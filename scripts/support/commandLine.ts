import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { gunzipSync } from 'node:zlib';
import isError from 'lodash/isError';

const GZIP_MAGIC_BYTES = Buffer.from([0x1f, 0x8b]);

/** npm runs a script in the package root, and passes the caller's working directory as `INIT_CWD`. */
export function resolveUserPath(path: string): string {
    return resolve(process.env.INIT_CWD ?? '', path);
}

function getErrorMessage(error: unknown): string {
    return isError(error) ? error.message : String(error);
}

/** Passes the text of a plain or gzip file to `parseText`, and prefixes any error with `path`. */
export function parseFile<Value>(path: string, parseText: (text: string) => Value): Value {
    try {
        const bytes = readFileSync(resolveUserPath(path));
        return parseText(new TextDecoder().decode(bytes.subarray(0, 2).equals(GZIP_MAGIC_BYTES) ? gunzipSync(bytes) : bytes));
    } catch (error) {
        throw new Error(`${path}: ${getErrorMessage(error)}`, { cause: error });
    }
}

/** Prints the result of `run`. On an error, prints its message and `usage` to stderr and sets the exit code to 1. */
export async function runCommand(usage: string, run: (args: string[]) => string | Promise<string>): Promise<void> {
    try {
        console.log(await run(process.argv.slice(2)));
    } catch (error) {
        console.error(`Error: ${getErrorMessage(error)}\nUsage: ${usage}`);
        process.exitCode = 1;
    }
}

export function requireInputPath(positionals: readonly string[]): string {
    const [inputPath] = positionals;
    if (!inputPath || positionals.length > 1) throw new Error(`Expected one FILE argument, but received ${positionals.length}.`);
    return inputPath;
}

export function requireOption<Name extends string>(values: Partial<Record<Name, string>>, name: Name): string {
    const value = values[name];
    if (!value) throw new Error(`Option --${name} is required.`);
    return value;
}
