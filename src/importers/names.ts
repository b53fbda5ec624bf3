import { MAX_NAME_LENGTH } from '../domain/model';
import { normalizeName } from '../domain/players';
import { assertDecoded } from './csv/cells';

/** The words of a name, without letter case, accents or punctuation, and with the surname last. */
export function listNameWords(name: string): string[] {
    return normalizeName(name)
        .replace(/['’]/g, '')
        .split(',')
        .reverse()
        .join(' ')
        .split(/[\s.]+/)
        .filter(Boolean);
}

/** The comparison key of a name: "Lee, Sam" equals "SAM LEE". */
export function toNameKey(name: string): string {
    return listNameWords(name).sort().join(' ');
}

/** Collapses spacing and removes the apostrophe with which a CSV export escapes a formula. */
export function cleanName(text: string): string {
    assertDecoded(text);
    return text
        .normalize('NFC')
        .replace(/[\s\0]+/g, ' ')
        .replace(/^'(?=[=+\-@])/, '')
        .trim();
}

/** Removes the thousands separators or the ".0" that a spreadsheet adds to a numeric player id. */
function cleanNumericId(text: string): string {
    return text.replace(/[.,]00?$|\D/g, '');
}

/** Cuts `name` to the storable length, never inside a surrogate pair. */
export function shortenName(name: string): string {
    return name
        .slice(0, MAX_NAME_LENGTH)
        .replace(/[\ud800-\udbff]$/, '')
        .trim();
}

/** Returns a function that gives every spelling of a name the first spelling that it was called with. */
export function createNameUnifier(): (text: string) => string {
    const namesByText = new Map<string, string>();
    const namesByKey = new Map([['', '']]);
    return (text) => {
        const knownName = namesByText.get(text);
        if (knownName !== undefined) return knownName;
        const cleanedName = /^\d[\d\s,.'’]*$/.test(text) ? cleanNumericId(text) : cleanName(text);
        const key = toNameKey(cleanedName);
        const name = namesByKey.get(key) ?? cleanedName;
        namesByKey.set(key, name);
        namesByText.set(text, name);
        return name;
    };
}
