import { normalizeFullWidth, toKey } from '../csv/cells';
import { ATTACK_ZONE_CHART_FORMAT, MOUNDSIDE_FORMAT, UNKNOWN_CHART_FORMAT } from './chartFormats';
import { RAPSODO_PLAYER_FORMAT, RAPSODO_TEAM_FORMAT, STATCAST_FORMAT, TRACKMAN_FORMAT, YAKKERTECH_FORMAT } from './deviceFormats';
import type { PitchField, PitchFormat } from './PitchFormat';

/** The first format whose signature matches is used. */
const KNOWN_FORMATS = [
    MOUNDSIDE_FORMAT,
    STATCAST_FORMAT,
    RAPSODO_TEAM_FORMAT,
    RAPSODO_PLAYER_FORMAT,
    YAKKERTECH_FORMAT,
    TRACKMAN_FORMAT,
    ATTACK_ZONE_CHART_FORMAT,
];

const KNOWN_HEADER_KEYS = new Set(KNOWN_FORMATS.flatMap(({ columns }) => Object.values(columns).flat().map(toKey)));
const UNIT_SUFFIX_PATTERN = /[\s_([]+(mph|km\/?h|kph|ft|feet|in|inches|m|meters|cm)[)\]]?$/i;

/** The zero-based column indexes of each field, in order of preference. */
export type FieldColumns = Partial<Record<PitchField, readonly number[]>>;

/** The comparison key of `header` without its unit: "RelSpeed (KMH)" equals "RelSpeed". */
function toHeaderKey(header: string): string {
    return toKey(normalizeFullWidth(header.trim()).replace(UNIT_SUFFIX_PATTERN, ''));
}

/** Returns the comparison key of the unit that ends `header`, or of the whole header when it has no such suffix. */
export function getHeaderUnit(header: string): string {
    return toKey(UNIT_SUFFIX_PATTERN.exec(normalizeFullWidth(header))?.[1] ?? header);
}

export function countPitchHeaders(cells: readonly string[]): number {
    return new Set(cells.map(toHeaderKey).filter((key) => KNOWN_HEADER_KEYS.has(key))).size;
}

export function detectFormat(headers: readonly string[]): PitchFormat {
    const headerKeys = new Set(headers.map(toHeaderKey));
    return KNOWN_FORMATS.find(({ signature }) => signature.every((name) => headerKeys.has(toKey(name)))) ?? UNKNOWN_CHART_FORMAT;
}

/** Assigns columns to fields. A chart's column serves one field, and `overrides` replace the guesses. */
export function assignColumns(
    format: PitchFormat,
    headers: readonly string[],
    overrides: Partial<Record<PitchField, number | null>>
): FieldColumns {
    const headerKeys = headers.map(toHeaderKey);
    const assignedIndexes = new Set(Object.values(overrides));
    const columns: FieldColumns = {};
    for (const [field, names] of Object.entries(format.columns) as [PitchField, readonly string[]][]) {
        // Merged exports repeat a header, such as "pitcher" and "Pitcher", and fill one of its columns.
        const indexes = names.map(toKey).flatMap((nameKey) => headerKeys.flatMap((key, index) => (key === nameKey ? index : [])));
        if (!format.isChart) {
            if (indexes.length > 0) columns[field] = indexes;
            continue;
        }
        const index = field in overrides ? overrides[field] : indexes.find((candidate) => !assignedIndexes.has(candidate));
        if (typeof index !== 'number') continue;
        assignedIndexes.add(index);
        columns[field] = [index];
    }
    return columns;
}
