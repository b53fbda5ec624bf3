import truncate from 'lodash/truncate';
import { ImportError } from '../ImportError';

export const SAVE_AS_UTF8_ADVICE = 'In your spreadsheet, save it as “CSV UTF-8” and choose that file.';

const MISSING_VALUE_PATTERN = /^(?:n\/?a|#n\/a|undefined|null|nan|[-–—]+)$/i;
const ACCOUNTING_NEGATIVE_PATTERN = /^\((.+)\)$|^(.+)-$/;
const FULL_WIDTH_PATTERN = /[\uff01-\uff5e]/;
const MAX_QUOTED_LENGTH = 30;

/** Converts the full-width letters, digits and brackets of an East Asian keyboard. */
export function normalizeFullWidth(text: string): string {
    return FULL_WIDTH_PATTERN.test(text) ? text.normalize('NFKC') : text;
}

/** Trims `text`, and returns an empty string for every spelling of a missing value. */
export function cleanCell(text: string | undefined): string {
    if (!text) return '';
    const trimmedText = normalizeFullWidth(text.trim());
    return MISSING_VALUE_PATTERN.test(trimmedText) ? '' : trimmedText;
}

/** The comparison key of a header or a coded value: letter case, spacing and punctuation are ignored. */
export function toKey(text: string): string {
    return text.toLowerCase().replace(/[\s_\-./()'’:&]+/g, '');
}

/** Reads a cleaned cell. No measurement reaches 1,000, so a comma or a point is always the decimal separator. */
export function parseNumber(text: string): number | null {
    if (text === '') return null;
    const plainValue = Number(text);
    const value = Number.isNaN(plainValue)
        ? Number(text.replace(',', '.').replace('−', '-').replace(ACCOUNTING_NEGATIVE_PATTERN, '-$1$2'))
        : plainValue;
    // Adding 0 turns -0 into 0.
    return Number.isFinite(value) ? value + 0 : null;
}

/** Returns null unless `text` is a whole number from `min` to `max`. */
export function parseInteger(text: string, min: number, max: number): number | null {
    const value = parseNumber(text);
    return value !== null && Number.isInteger(value) && value >= min && value <= max ? value : null;
}

/** Formats a cell for a message to the user. */
export function quoteCell(text: string): string {
    return `“${truncate(text, { length: MAX_QUOTED_LENGTH, omission: '…' })}”`;
}

/** Throws an `ImportError` when `text` holds U+FFFD, which the decoder writes for bytes that are not UTF-8. */
export function assertDecoded(text: string): void {
    if (!text.includes('\ufffd')) return;
    throw new ImportError(`The letters of ${quoteCell(text)} can’t be read in this file’s encoding. ${SAVE_AS_UTF8_ADVICE}`);
}
