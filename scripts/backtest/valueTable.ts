import Papa from 'papaparse';
import type { PitchCall } from '../../src/domain/model';
import { parseNumber } from '../../src/importers/csv/cells';
import type { StatcastPitch } from '../league/StatcastPitch';

const KEY_HEADERS = ['balls', 'strikes', 'platoon', 'type', 'zone'] as const;
const VALUE_HEADER = 'runs_saved_per_100';

/** Returns the runs saved per 100 pitches by aiming at `call` in the count and platoon of `pitch`. */
export type CallValueLookup = (pitch: StatcastPitch, call: PitchCall) => number;

/** Parses a CSV with `KEY_HEADERS` and `VALUE_HEADER`. The lookup throws for a call that has no row. */
export function parseValueTable(text: string): CallValueLookup {
    const { data, meta } = Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: 'greedy' });
    const missingHeaders = [...KEY_HEADERS, VALUE_HEADER].filter((header) => !meta.fields?.includes(header));
    if (missingHeaders.length > 0) throw new Error(`Missing columns: ${missingHeaders.join(', ')}.`);
    const valuesByKey = new Map(
        data.map((row) => {
            const key = KEY_HEADERS.map((header) => row[header]?.trim()).join();
            const value = parseNumber(row[VALUE_HEADER]?.trim() ?? '');
            if (value === null) throw new Error(`Column "${VALUE_HEADER}" is not a number in the row for ${key}.`);
            return [key, value];
        })
    );
    return ({ balls, strikes, platoon }, { type, zone }) => {
        const key = [balls, strikes, platoon, type, zone].join();
        const value = valuesByKey.get(key);
        if (value === undefined) throw new Error(`The value table has no row for ${KEY_HEADERS.join()} = ${key}.`);
        return value;
    };
}
