import { COUNT_BUCKET_LABELS, COUNTS, formatCount, getCountBucket } from '../../domain/count';
import { PITCH_TYPE_LABELS, VERSUS_SIDE_LABELS } from '../../domain/labels';
import { PITCH_TYPES, type Pitch } from '../../domain/model';
import type { Rate } from '../../domain/rate';
import {
    computeChaseRate,
    computeCommandRate,
    computeFirstPitchStrikeRate,
    computeStrikeRate,
    computeWhiffRate,
    computeZoneRate,
    countOutcomes,
    groupPitchesByCountBucket,
    groupPitchesByType,
    type OutcomeCounts,
    type SideSplits,
} from '../../domain/statistics';
import { buildPitchMix, type PitchMix } from '../pitching/pitchMix';
import { createRateCell, createRateFigure, createVelocityCell, type Figure, type Table, type TableCell } from '../reportParts';

type PitchColumns = readonly (readonly Pitch[])[];

function createRateRow(label: string, columns: PitchColumns, computeRate: (pitches: readonly Pitch[]) => Rate): TableCell[] {
    return [label, ...columns.map((pitches) => createRateCell(computeRate(pitches)))];
}

export function listMixesByCount(pitches: readonly Pitch[]): PitchMix[] {
    return groupPitchesByCountBucket(pitches).map(([bucket, group]) => {
        const counts = COUNTS.filter((count) => getCountBucket(count) === bucket);
        return { ...buildPitchMix(COUNT_BUCKET_LABELS[bucket], group), detail: counts.map(formatCount).join(', ') };
    });
}

export function buildSideTable(sideSplits: SideSplits): Table {
    const splits = [sideSplits.L, sideSplits.R];
    const columns = splits.map(({ pitches }) => pitches);
    const outcomes = splits.map(({ chargedAppearances }) => countOutcomes(chargedAppearances));
    const createOutcomeRow = (label: string, key: keyof OutcomeCounts): TableCell[] => [
        label,
        ...outcomes.map((counts) => createRateCell({ count: counts[key], total: counts.completedCount })),
    ];
    return {
        columns: ['Result', VERSUS_SIDE_LABELS.L, VERSUS_SIDE_LABELS.R],
        rows: [
            createOutcomeRow('Hits per batter', 'hitCount'),
            createOutcomeRow('Walks per batter', 'walkCount'),
            createOutcomeRow('Strikeouts per batter', 'strikeoutCount'),
            createRateRow('Strikes', columns, computeStrikeRate),
            createRateRow('First-pitch strikes', columns, computeFirstPitchStrikeRate),
            createRateRow('Whiffs', columns, computeWhiffRate),
            createRateRow('Chases', columns, computeChaseRate),
        ],
    };
}

export function listBullpenTotals(pitches: readonly Pitch[]): Figure[] {
    return [
        { label: 'Bullpen pitches', value: String(pitches.length) },
        createRateFigure('Command', computeCommandRate(pitches)),
        createRateFigure('In zone', computeZoneRate(pitches)),
    ];
}

/** Compares only what a bullpen measures: there is no hitter, so "In zone" stands in for strike %. */
export function buildBullpenComparison(bullpenPitches: readonly Pitch[], gamePitches: readonly Pitch[]): Table {
    const columns = [bullpenPitches, gamePitches];
    const readingGroups = columns.map(
        (pitches) => new Map(groupPitchesByType(pitches.filter(({ velocity }) => velocity !== null)))
    );
    const velocityRows = PITCH_TYPES.filter((type) => readingGroups.some((groups) => groups.has(type))).map((type) => [
        `${PITCH_TYPE_LABELS[type]} mph`,
        ...readingGroups.map((groups) => createVelocityCell(groups.get(type) ?? [])),
    ]);
    return {
        columns: ['Measure', 'Bullpen', 'Game'],
        rows: [
            ['Pitches', ...columns.map((pitches) => String(pitches.length))],
            createRateRow('Command', columns, computeCommandRate),
            createRateRow('In zone', columns, computeZoneRate),
            ...velocityRows,
        ],
    };
}
