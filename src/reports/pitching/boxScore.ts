import type { Pitch, Pitcher } from '../../domain/model';
import type { Rate } from '../../domain/rate';
import { computeStrikeRate, sumPitcherLines, type PitcherLine } from '../../domain/statistics';
import { createRateCell, type Figure, type Table } from '../reportParts';
import { listLineFigures } from './pitchFigures';

export interface PitcherWork {
    readonly pitcher: Pitcher;
    readonly line: PitcherLine;
    readonly pitches: readonly Pitch[];
}

export interface BoxRow {
    readonly name: string;
    readonly figures: readonly Figure[];
    readonly strikeRate: Rate;
}

function createBoxRow(name: string, works: readonly PitcherWork[]): BoxRow {
    return {
        name,
        figures: listLineFigures(sumPitcherLines(works.map(({ line }) => line))),
        strikeRate: computeStrikeRate(works.flatMap(({ pitches }) => pitches)),
    };
}

/** One row per pitcher, and a total when there are several. */
export function listBoxRows(works: readonly PitcherWork[]): BoxRow[] {
    const rows = works.map((work) => createBoxRow(work.pitcher.name, [work]));
    return works.length > 1 ? [...rows, createBoxRow('Total', works)] : rows;
}

export function buildBoxTable(rows: readonly BoxRow[]): Table {
    return {
        columns: ['Pitcher', ...(rows[0]?.figures ?? []).map(({ label }) => label), 'Strikes'],
        rows: rows.map(({ name, figures, strikeRate }) => [name, ...figures.map(({ value }) => value), createRateCell(strikeRate)]),
    };
}
