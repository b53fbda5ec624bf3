import truncate from 'lodash/truncate';

const MISSING_VALUE_PATTERN = /^(?:n\/?a|#n\/a|undefined|null|nan|[-–—]+)$/i;
const NUMBER_PATTERN = /^[+-]?(?:\d+\.?\d*|\.\d+)(?:e[+-]?\d+)?$/i;
const MAX_QUOTED_LENGTH = 30;

/** Trims `text`, and returns an empty string for every spelling of a missing value. */
export function cleanCell(text: string | undefined): string {
    const trimmedText = text?.trim() ?? '';
    return MISSING_VALUE_PATTERN.test(trimmedText) ? '' : trimmedText;
}

/** The comparison key of a header or a coded value: letter case, spacing and punctuation are ignored. */
export function toKey(text: string): string {
    return text.toLowerCase().replace(/[\s_\-./()'’:&]+/g, '');
}

/** Accepts a decimal point or a decimal comma. No imported quantity reaches 1,000, so neither separates thousands. */
export function parseNumber(text: string): number | null {
    if (text === '') return null;
    const normalizedText = text.replace(',', '.').replace('−', '-');
    const value = NUMBER_PATTERN.test(normalizedText) ? Number(normalizedText) : NaN;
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
