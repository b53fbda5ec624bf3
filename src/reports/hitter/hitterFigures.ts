import { getCountBucket } from '../../domain/count';
import { formatPitchQuantity } from '../../domain/labels';
import type { Pitch, PlateAppearance, Side } from '../../domain/model';
import { computeRate } from '../../domain/rate';
import {
    computeBattingAverage,
    formatBattingAverage,
    formatHitsForAtBats,
    getSprayDirection,
    type FieldMarker,
    type SprayDirection,
} from '../../domain/scouting';
import { computeChaseRate, computeSwingRate, computeWhiffRate, countOutcomes } from '../../domain/statistics';
import { createRateFigure, type Figure } from '../reportParts';

const SPRAY_LABELS: Record<SprayDirection, string> = { pull: 'Pull', middle: 'Middle', opposite: 'Opposite' };

/** Two rows of four: outcomes, then swing decisions. */
export function buildHitterFigures(appearances: readonly PlateAppearance[], pitches: readonly Pitch[]): Figure[] {
    const { strikeoutCount, walkCount, hitByPitchCount } = countOutcomes(appearances);
    const average = computeBattingAverage(appearances);
    const firstPitches = pitches.filter((pitch) => getCountBucket(pitch) === 'firstPitch');
    return [
        { label: 'Times up', value: String(appearances.length), detail: formatPitchQuantity(pitches.length) },
        { label: 'Average', value: formatBattingAverage(average), detail: formatHitsForAtBats(average) },
        { label: 'Strikeouts', value: String(strikeoutCount) },
        { label: 'Walks', value: String(walkCount), detail: hitByPitchCount > 0 ? `and ${hitByPitchCount} HBP` : undefined },
        createRateFigure('Swing %', computeSwingRate(pitches)),
        createRateFigure('Whiff %', computeWhiffRate(pitches)),
        createRateFigure('Chase %', computeChaseRate(pitches)),
        createRateFigure('0-0 swing', computeSwingRate(firstPitches)),
    ];
}

/** The share of `markers` in each third of the field, from left field to right field. */
export function buildSprayFigures(markers: readonly FieldMarker[], batterSide: Side): Figure[] {
    const figures = Object.entries(SPRAY_LABELS).map(([direction, label]) =>
        createRateFigure(
            label,
            computeRate(markers, ({ location }) => getSprayDirection(location, batterSide) === direction)
        )
    );
    return batterSide === 'R' ? figures : figures.reverse();
}
