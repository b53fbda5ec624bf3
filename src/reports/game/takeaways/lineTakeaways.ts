import maxBy from 'lodash/maxBy';
import { formatOrdinal, formatPitchQuantity, formatQuantity } from '../../../domain/labels';
import { formatRate } from '../../../domain/rate';
import { computePerInning, computeSwingRate, formatInningsPitched, OUTS_PER_INNING } from '../../../domain/statistics';
import { formatPerInning, formatPitcherLine } from '../../pitching/pitchFigures';
import type { Takeaway, TakeawayInput } from './takeaway';

const MIN_BATTERS_FACED = 9;
const MIN_NOTABLE_OUTCOME_COUNT = 3;
const HIGH_STRIKEOUT_PROPORTION = 0.28;
const LOW_HIT_PROPORTION = 0.12;
const HIGH_FREE_BASE_PROPORTION = 0.2;
const LONG_INNING_PITCH_COUNT = 28;
const PITCHES_PER_INNING_GOAL = 15;

/** The outcomes of deleted hitters are unknown, so a claim that something was rare needs every pitch. */
function hasCompleteSample({ pitches, line }: TakeawayInput): boolean {
    return line.completedCount >= MIN_BATTERS_FACED && pitches.length === line.pitchCount;
}

function findRunPrevention(input: TakeawayInput): Takeaway | null {
    const { hitCount, completedCount, outCount } = input.line;
    if (!hasCompleteSample(input)) return null;
    const hitText = `${hitCount === 0 ? 'no hits' : formatQuantity(hitCount, 'hit')} to the ${completedCount} hitters he faced.`;
    if (input.isShutout) {
        const evidence = `${formatInningsPitched(outCount)} scoreless innings, with ${hitText}`;
        return { title: 'Kept them off the board', evidence, tone: 'positive', weight: 2.5 };
    }
    if (hitCount / completedCount > LOW_HIT_PROPORTION) return null;
    return { title: 'Was hard to hit', evidence: `Allowed ${hitText}`, tone: 'positive', weight: 1.7 };
}

function findStrikeouts({ line: { strikeoutCount, completedCount } }: TakeawayInput): Takeaway | null {
    const proportion = strikeoutCount / completedCount;
    if (strikeoutCount < MIN_NOTABLE_OUTCOME_COUNT || proportion < HIGH_STRIKEOUT_PROPORTION) return null;
    return {
        title: 'Put hitters away',
        evidence: `Struck out ${strikeoutCount} of the ${completedCount} hitters he faced.`,
        tone: 'positive',
        weight: 1 + 2 * proportion,
    };
}

function findFreeBases(input: TakeawayInput): Takeaway | null {
    const { walkCount, hitByPitchCount, completedCount } = input.line;
    const freeBaseCount = walkCount + hitByPitchCount;
    if (freeBaseCount === 0 && hasCompleteSample(input)) {
        const evidence = `No walks and no hit batters among the ${completedCount} hitters he faced.`;
        return { title: 'Gave no free passes', evidence, tone: 'positive', weight: 1.6 };
    }
    if (freeBaseCount < MIN_NOTABLE_OUTCOME_COUNT || freeBaseCount / completedCount < HIGH_FREE_BASE_PROPORTION) return null;
    const causes = [
        walkCount > 0 && formatQuantity(walkCount, 'walk'),
        hitByPitchCount > 0 && formatQuantity(hitByPitchCount, 'hit batter'),
    ];
    return {
        title: `Gave ${freeBaseCount} free passes`,
        evidence: `${causes.filter(Boolean).join(' and ')} among the ${completedCount} hitters he faced.`,
        tone: 'negative',
        weight: 1 + (3 * freeBaseCount) / completedCount,
    };
}

function findLongInning({ innings, line }: TakeawayInput): Takeaway | null {
    const longest = maxBy(innings, 'pitchCount');
    if (!longest || innings.length < 2 || longest.pitchCount < LONG_INNING_PITCH_COUNT) return null;
    return {
        title: `The ${formatOrdinal(longest.inning)} was a long inning`,
        evidence: `It took ${longest.pitchCount} of his ${line.pitchCount} pitches.`,
        tone: 'negative',
        weight: longest.pitchCount / 20,
    };
}

function describeWorkload({ line }: TakeawayInput): Takeaway {
    const { pitchCount, outCount } = line;
    const pitchesPerInning = computePerInning(pitchCount, outCount) ?? Infinity;
    if (outCount < 2 * OUTS_PER_INNING || pitchesPerInning > PITCHES_PER_INNING_GOAL - 1) {
        const title = `${formatQuantity(outCount, 'out')} on ${formatPitchQuantity(pitchCount)}`;
        return { title, evidence: `${formatPitcherLine(line)}.`, tone: 'neutral', weight: 0.5 };
    }
    return {
        title: 'Worked efficiently',
        evidence: `${formatPitchQuantity(pitchCount)} over ${formatInningsPitched(outCount)} innings is ${formatPerInning(pitchCount, outCount, 1)} an inning. A common goal is ${PITCHES_PER_INNING_GOAL}.`,
        tone: 'positive',
        weight: 1.4,
    };
}

function describeSwings({ pitches }: TakeawayInput): Takeaway | null {
    const rate = computeSwingRate(pitches);
    if (rate.total === 0) return null;
    const title = `Hitters swung at ${rate.count} of ${formatPitchQuantity(rate.total)}`;
    return { title, evidence: `That is ${formatRate(rate)}.`, tone: 'neutral', weight: 0.1 };
}

export function listLineTakeaways(input: TakeawayInput): (Takeaway | null)[] {
    const rules = [findRunPrevention, findStrikeouts, findFreeBases, findLongInning, describeWorkload, describeSwings];
    return rules.map((applyRule) => applyRule(input));
}
