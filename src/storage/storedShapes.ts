import type { z } from 'zod';
import type { OutingLog } from '../domain/database';
import { hitterSchema, type GameEvent, type Hitter, type Pitch, type PlateAppearance } from '../domain/model';
import type { JsonObject } from './jsonValues';

/** The value stored for one outing. */
interface StoredOuting extends OutingLog {
    /** Hitters who came up in this game and are not in the `hitters` value yet. */
    readonly newHitters?: readonly Hitter[];
}

/**
 * Applies the defaults of `schema` and throws when `value` has the wrong shape. A value that is only out of range is kept,
 * because the app can show it and rejecting it would lock the user out.
 */
export function parseStoredRecord<Item>(schema: z.ZodType<Item>, value: unknown): Item {
    const result = schema.safeParse(value);
    if (result.success) return result.data;
    if (result.error.issues.every(({ code }) => code === 'too_big' || code === 'too_small' || code === 'custom'))
        return value as Item;
    throw result.error;
}

/** Returns the JSON types of the fields `fieldNames`, or null when one is absent. */
function getTypeSignature(record: JsonObject, fieldNames: readonly string[]): string | null {
    let signature = '';
    for (const fieldName of fieldNames) {
        const value = record[fieldName];
        if (value === undefined) return null;
        signature += value === null ? 'null' : Array.isArray(value) ? 'array' : typeof value;
    }
    return signature;
}

/** Runs `schema` once for each type signature, because running it on every record would dominate the start-up time. */
export function parseStoredCollection<Schema extends z.ZodObject>(schema: Schema, value: unknown): z.output<Schema>[] {
    if (!Array.isArray(value)) throw new TypeError('A stored collection is not an array.');
    const fieldNames = Object.keys(schema.shape);
    const checkedSignatures = new Set<string | null>();
    return value.map((record) => {
        const signature = getTypeSignature(record, fieldNames);
        if (signature !== null && checkedSignatures.has(signature)) return record;
        checkedSignatures.add(signature);
        return parseStoredRecord(schema, record);
    });
}

function hasPitchShape(pitch: Pitch): boolean {
    return (
        typeof pitch.id === 'string' &&
        typeof pitch.pitcherId === 'string' &&
        typeof pitch.type === 'string' &&
        typeof pitch.result === 'string' &&
        typeof pitch.seq === 'number'
    );
}

function hasAppearanceShape(appearance: PlateAppearance): boolean {
    return typeof appearance.id === 'string' && typeof appearance.hitterId === 'string' && typeof appearance.outcome === 'string';
}

function hasEventShape(event: GameEvent): boolean {
    return typeof event.kind === 'string' && typeof event.afterPitchSeq === 'number';
}

/** Checks only the identifying fields of each record, for the same reason as `parseStoredCollection`. */
export function parseStoredOuting(value: unknown): { log: OutingLog; newHitters: Hitter[] } {
    // A null record, or a field that is not an array, throws a TypeError here too.
    const { pitches, plateAppearances, events, newHitters } = value as StoredOuting;
    if (!(pitches.every(hasPitchShape) && plateAppearances.every(hasAppearanceShape) && events.every(hasEventShape))) {
        throw new TypeError('A stored outing has a record with an invalid shape.');
    }
    return {
        log: { pitches, plateAppearances, events },
        newHitters: newHitters === undefined ? [] : parseStoredCollection(hitterSchema, newHitters),
    };
}
