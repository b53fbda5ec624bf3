import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import round from 'lodash/round';
import { formatPitchQuantity, PITCH_TYPE_LABELS, PITCH_TYPE_PLURALS } from '../../../domain/labels';
import type { Pitch, PitchType } from '../../../domain/model';
import { formatRate, formatSample, type Rate } from '../../../domain/rate';
import {
    computeCswRate,
    computeStrikeRate,
    formatVelocity,
    listMeasuredFastballs,
    summarizeVelocity,
} from '../../../domain/statistics';
import { findMostUsedType, groupByNamedType } from '../../pitching/pitchMix';
import type { Takeaway, TakeawayInput } from './takeaway';

interface TypeRate {
    readonly type: PitchType;
    readonly rate: Rate;
    readonly proportion: number;
    /** "47%, against his usual 30% (12 of 40)". */
    readonly comparison: string;
}

const MIN_SAMPLE_SIZE = 6;
const MIN_EFFECTIVE_CSW = 0.33;
const LOW_STRIKE_PROPORTION = 0.45;
/** Miles per hour. */
const MIN_VELOCITY_CHANGE = 1;
const MIN_VELOCITY_DROP = 3;

function listTypeRates(input: TakeawayInput, computeRate: (pitches: readonly Pitch[]) => Rate): TypeRate[] {
    const baselineGroups = new Map(groupByNamedType(input.baselinePitches));
    return groupByNamedType(input.pitches)
        .filter(([, pitches]) => pitches.length >= MIN_SAMPLE_SIZE)
        .map(([type, pitches]) => {
            const rate = computeRate(pitches);
            const baseline = computeRate(baselineGroups.get(type) ?? []);
            const baselineText = `, against his usual ${formatRate(baseline)} (${formatSample(baseline)})`;
            const comparison = formatRate(rate) + (baseline.total >= MIN_SAMPLE_SIZE ? baselineText : '');
            return { type, rate, proportion: rate.count / rate.total, comparison };
        });
}

function findEffectivePitch(input: TakeawayInput, lowStrikeRates: readonly TypeRate[]): Takeaway | null {
    const candidates = listTypeRates(input, computeCswRate).filter(({ type }) =>
        lowStrikeRates.every((lowRate) => lowRate.type !== type)
    );
    const best = maxBy(candidates, 'proportion');
    if (!best || best.proportion < MIN_EFFECTIVE_CSW) return null;
    return {
        title: `The ${PITCH_TYPE_LABELS[best.type].toLowerCase()} was working`,
        evidence: `${formatSample(best.rate)} ${PITCH_TYPE_PLURALS[best.type]} got a called strike or a whiff: ${best.comparison}.`,
        tone: 'positive',
        weight: 1 + best.proportion,
    };
}

function findLowStrikeRatePitch(lowStrikeRates: readonly TypeRate[]): Takeaway | null {
    const worst = minBy(lowStrikeRates, 'proportion');
    if (!worst) return null;
    return {
        title: `Had trouble landing the ${PITCH_TYPE_LABELS[worst.type].toLowerCase()}`,
        evidence: `${formatSample(worst.rate)} ${PITCH_TYPE_PLURALS[worst.type]} went for a strike: ${worst.comparison}.`,
        tone: 'negative',
        weight: 2 - worst.proportion,
    };
}

function findVelocityChange(type: PitchType, readings: readonly Pitch[], input: TakeawayInput): Takeaway | null {
    const { average, maximum } = summarizeVelocity(readings);
    const baseline = summarizeVelocity(input.baselinePitches.filter((pitch) => pitch.type === type));
    if (average === null || maximum === null) return null;
    const fact = `Averaged ${formatVelocity(average)} mph on ${formatPitchQuantity(readings.length)}`;
    const evidence = baseline.average === null ? `${fact}.` : `${fact}, against his usual ${formatVelocity(baseline.average)}.`;
    const change = subtractPrintedVelocities(average, baseline.average ?? average);
    if (Math.min(readings.length, baseline.readingCount) < MIN_SAMPLE_SIZE || Math.abs(change) < MIN_VELOCITY_CHANGE) {
        return {
            title: `${PITCH_TYPE_LABELS[type]} topped out at ${Math.round(maximum)} mph`,
            evidence,
            tone: 'neutral',
            weight: 0.7,
        };
    }
    return {
        title: `${PITCH_TYPE_LABELS[type]} was ${change > 0 ? 'up' : 'down'} ${formatVelocity(Math.abs(change))} mph`,
        evidence,
        tone: change > 0 ? 'positive' : 'negative',
        weight: Math.abs(change),
    };
}

function findVelocityDrop(type: PitchType, readings: readonly Pitch[]): Takeaway | null {
    const earlyAverage = summarizeVelocity(readings.slice(0, MIN_SAMPLE_SIZE)).average;
    const lateAverage = summarizeVelocity(readings.slice(-MIN_SAMPLE_SIZE)).average;
    if (readings.length < 2 * MIN_SAMPLE_SIZE || earlyAverage === null || lateAverage === null) return null;
    const drop = subtractPrintedVelocities(earlyAverage, lateAverage);
    if (drop < MIN_VELOCITY_DROP) return null;
    return {
        title: `Lost ${formatVelocity(drop)} mph during the outing`,
        evidence: `His first ${MIN_SAMPLE_SIZE} clocked ${PITCH_TYPE_PLURALS[type]} averaged ${formatVelocity(earlyAverage)} mph, his last ${MIN_SAMPLE_SIZE} averaged ${formatVelocity(lateAverage)}.`,
        tone: 'negative',
        weight: drop,
    };
}

/** Subtracts the values as `formatVelocity` prints them, so that a reader who checks the difference gets the same result. */
function subtractPrintedVelocities(first: number, second: number): number {
    return round(Number(formatVelocity(first)) - Number(formatVelocity(second)), 1);
}

export function listPitchTypeTakeaways(input: TakeawayInput): (Takeaway | null)[] {
    const lowStrikeRates = listTypeRates(input, computeStrikeRate).filter(({ proportion }) => proportion <= LOW_STRIKE_PROPORTION);
    const fastballs = findMostUsedType(listMeasuredFastballs(input.pitches));
    return [
        findEffectivePitch(input, lowStrikeRates),
        findLowStrikeRatePitch(lowStrikeRates),
        ...(fastballs ? [findVelocityChange(...fastballs, input), findVelocityDrop(...fastballs)] : []),
    ];
}
