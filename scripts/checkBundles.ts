// Fails when a production bundle in dist/ holds a module that exists only for development or tests.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const BUNDLE_DIRECTORY = 'dist/_expo/static/js';
const REQUIRED_SOURCE = 'src/AppRoot.tsx';
const FORBIDDEN_SOURCE_PATTERN = /^(dev|test|e2e|scripts|node_modules\/idb-keyval)\//;

function listBundleSources(platform: string): string[] {
    const directory = path.join(BUNDLE_DIRECTORY, platform);
    return readdirSync(directory)
        .filter((fileName) => fileName.endsWith('.map'))
        .flatMap((fileName) => (JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')) as { sources: string[] }).sources)
        .map((source) => source.replace(/^\//, ''));
}

for (const platform of ['ios', 'android']) {
    const sources = listBundleSources(platform);
    if (!sources.includes(REQUIRED_SOURCE)) throw new Error(`The ${platform} source map does not list ${REQUIRED_SOURCE}.`);
    const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
    if (forbiddenSources.length > 0) throw new Error(`The ${platform} bundle holds ${forbiddenSources.join(', ')}.`);
    console.log(`${platform}: ${sources.length} modules, none from dev/ or test/.`);
}
