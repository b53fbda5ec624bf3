import chunk from 'lodash/chunk';
import type { PitchCall, PitchType, WristbandCard, Zone } from '../model';
import { isChaseZone, ZONE_DIRECTIONS } from '../zones';
import { WRISTBAND_WINDOWS } from './windows';

export interface InsertRow {
    /** The first two digits of the row's codes. */
    readonly label: string;
    /** One per column; null where the code is unused. */
    readonly calls: readonly (PitchCall | null)[];
}

/** The player's table from code to call, split into one panel per wristband window. */
export interface InsertLayout {
    readonly columnDigits: readonly string[];
    readonly panels: readonly (readonly InsertRow[])[];
}

/** Two characters each, so that a call fits its cell. */
export const INSERT_TYPE_LABELS: Record<PitchType, string> = {
    FB4: 'FB',
    FB2: '2S',
    CUT: 'CT',
    SL: 'SL',
    CB: 'CB',
    CH: 'CH',
    SPL: 'SP',
    KN: 'KN',
    OTHER: 'OT',
};

export const INSERT_LEGEND = 'H high · L low · I in · A away · M middle · + off the plate';

/** Formats zone 9 as "LA" and zone 13 as "LA+". */
export function formatInsertZone(zone: Zone): string {
    const initials = ZONE_DIRECTIONS[zone].split('-').map((word) => word.charAt(0).toUpperCase());
    return `${initials.join('')}${isChaseZone(zone) ? '+' : ''}`;
}

export function layoutInsert(card: WristbandCard): InsertLayout {
    const callsByCode = new Map(card.calls.flatMap(({ codes, ...call }) => codes.map((code) => [code, call])));
    const listCodeParts = (start: number, end: number): string[] =>
        [...new Set([...callsByCode.keys()].map((code) => code.slice(start, end)))].sort();
    const columnDigits = listCodeParts(2, 3);
    const rows = listCodeParts(0, 2).map((label) => ({
        label,
        calls: columnDigits.map((digit) => callsByCode.get(label + digit) ?? null),
    }));
    const panelCount = Math.ceil(rows.length / WRISTBAND_WINDOWS[card.windowSize].rowCount);
    return { columnDigits, panels: chunk(rows, Math.ceil(rows.length / panelCount)) };
}
