import { lruMemoize } from '@reduxjs/toolkit';
import { EMPTY_DATABASE, type Database } from '../domain/database';

const DATABASE_KEYS = Object.keys(EMPTY_DATABASE) as (keyof Database)[];

/** Selects the stored slices. The result keeps its identity until one of them changes. */
export const selectDatabase: (state: Database) => Database = lruMemoize(
    (state: Database): Database => ({ ...EMPTY_DATABASE, ...Object.fromEntries(DATABASE_KEYS.map((key) => [key, state[key]])) }),
    (first: Database, second: Database) => DATABASE_KEYS.every((key) => first[key] === second[key])
);
