import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { COUNT_BUCKET_LABELS, formatCount } from '../../domain/count';
import type { ChartedAppearance } from '../../domain/game';
import { formatPitchQuantity, PITCH_TYPE_LABELS } from '../../domain/labels';
import type { Pitch, PlateAppearance } from '../../domain/model';
import { EMPTY_VALUE_TEXT, formatShortSample } from '../../domain/rate';
import { computeBattingAverage, formatBattingAverage, listAppearancePitches } from '../../domain/scouting';
import {
    computeChaseRate,
    computeCswRate,
    computeStrikeRate,
    computeSwingRate,
    computeWhiffRate,
    countOutcomes,
    groupPitchesByCountBucket,
    groupPitchesByType,
    type PitchGroups,
} from '../../domain/statistics';
import { createRateCell, type Table, type TableCell } from '../reportParts';

/** `endings` are the plate appearances whose last pitch is one of `pitches`. */
type CellBuilder = (pitches: readonly Pitch[], endings: readonly PlateAppearance[]) => TableCell;

const CELL_BUILDERS = {
    Swing: (pitches) => createRateCell(computeSwingRate(pitches)),
    Whiff: (pitches) => createRateCell(computeWhiffRate(pitches)),
    Chase: (pitches) => createRateCell(computeChaseRate(pitches)),
    Strike: (pitches) => createRateCell(computeStrikeRate(pitches)),
    CSW: (pitches) => createRateCell(computeCswRate(pitches)),
    AVG: (_pitches, endings) => {
        const rate = computeBattingAverage(endings);
        return { value: formatBattingAverage(rate), detail: rate.total > 0 ? formatShortSample(rate) : undefined };
    },
    'K / BB': (_pitches, endings) => {
        const { strikeoutCount, walkCount } = countOutcomes(endings);
        return strikeoutCount + walkCount > 0 ? `${strikeoutCount} / ${walkCount}` : EMPTY_VALUE_TEXT;
    },
} satisfies Record<string, CellBuilder>;

/** Builds one row for each of `groups`, which hold pitches of `appearances`. An outcome counts in the row of its last pitch. */
export function buildResultTable(
    heading: string,
    columns: readonly (keyof typeof CELL_BUILDERS)[],
    groups: PitchGroups<string>,
    appearances: readonly ChartedAppearance[]
): Table {
    const endingsByPitch = new Map(appearances.map(({ appearance, pitches }) => [pitches.at(-1), appearance]));
    const rows = groups.map(([label, pitches]) => {
        const endings = pitches.map((pitch) => endingsByPitch.get(pitch)).filter((ending) => ending !== undefined);
        const labelCell = { value: label, detail: formatPitchQuantity(pitches.length) };
        return [labelCell, ...columns.map((column) => CELL_BUILDERS[column](pitches, endings))];
    });
    return { columns: [heading, ...columns], rows };
}

export function buildTypeTable(appearances: readonly ChartedAppearance[]): Table {
    const groups: PitchGroups<string> = groupPitchesByType(listAppearancePitches(appearances)).map(([type, pitches]) => [
        PITCH_TYPE_LABELS[type],
        pitches,
    ]);
    return buildResultTable('Pitch', ['Swing', 'Whiff', 'Chase', 'AVG'], groups, appearances);
}

export type CountGrouping = 'bucket' | 'exact';

export function buildCountTable(appearances: readonly ChartedAppearance[], grouping: CountGrouping): Table {
    const pitches = listAppearancePitches(appearances);
    const groups: PitchGroups<string> =
        grouping === 'exact'
            ? sortBy(Object.entries(groupBy(pitches, formatCount)), ([label]) => label)
            : groupPitchesByCountBucket(pitches).map(([bucket, bucketPitches]) => [COUNT_BUCKET_LABELS[bucket], bucketPitches]);
    return buildResultTable('Count', ['Swing', 'Whiff', 'AVG', 'K / BB'], groups, appearances);
}
