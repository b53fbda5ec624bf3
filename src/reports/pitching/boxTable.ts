import type { Pitch, Pitcher } from '../../domain/model';
import { computeStrikeRate, sumPitcherLines, type PitcherLine } from '../../domain/statistics';
import { createRateCell, type Table, type TableCell } from '../reportParts';
import { listLineFigures } from './pitchFigures';

export interface PitcherWork {
    readonly pitcher: Pitcher;
    readonly line: PitcherLine;
    readonly pitches: readonly Pitch[];
}

function createBoxRow(label: string, line: PitcherLine, pitches: readonly Pitch[]): TableCell[] {
    return [label, ...listLineFigures(line).map(({ value }) => value), createRateCell(computeStrikeRate(pitches))];
}

/** One row per pitcher, and a total when there are several. */
export function buildBoxTable(works: readonly PitcherWork[]): Table {
    const totalLine = sumPitcherLines(works.map(({ line }) => line));
    const rows = works.map(({ pitcher, line, pitches }) => createBoxRow(pitcher.name, line, pitches));
    const allPitches = works.flatMap(({ pitches }) => pitches);
    return {
        columns: ['Pitcher', ...listLineFigures(totalLine).map(({ label }) => label), 'Strikes'],
        rows: works.length > 1 ? [...rows, createBoxRow('Total', totalLine, allPitches)] : rows,
    };
}
