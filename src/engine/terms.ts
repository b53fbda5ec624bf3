import type { CountBucket } from '../domain/count';
import type { PitchType, Zone } from '../domain/model';
import { smoothRate, type Rate } from '../domain/rate';
import { meetsTendencyThreshold } from '../domain/scouting/criteria';
import { CHASE_ZONES, INNER_ZONES } from '../domain/zones';
import type { LeagueAverages, PairLookup } from './league';
import { createHitterCounter, getPhysicalZone } from './tallies';
import type { HitterTerm, Matchup, PitcherTerm } from './types';

export const PRIOR_PITCH_COUNT = 5;

/** The share of pitches that land in their target under a Gaussian miss of 8 inches per axis. */
const COMMAND_GROUPS = [
    { zones: INNER_ZONES, leagueRate: 0.12 },
    { zones: CHASE_ZONES, leagueRate: 0.64 },
];

function sumRates(rates: readonly (Rate | undefined)[]): Rate {
    const sum = { count: 0, total: 0 };
    for (const rate of rates) {
        sum.count += rate?.count ?? 0;
        sum.total += rate?.total ?? 0;
    }
    return sum;
}

/** Compares `sample` with the hitter's other pitches, so that a weakness is found even when it is his whole record. */
function isWeaknessSample(sample: Rate, overall: Rate, leagueRate: number): boolean {
    const otherPitches = { count: overall.count - sample.count, total: overall.total - sample.total };
    return meetsTendencyThreshold(sample, smoothRate(otherPitches, leagueRate, PRIOR_PITCH_COUNT));
}

/** Returns the function that computes the hitter's whiffs plus weak contact per pitch, from the side on which he stands. */
export function createHitterTermLookup(
    { hitterTallies, batterSide }: Matchup,
    getLeagueRate: PairLookup,
    overallLeagueRate: number
): (type: PitchType, zone: Zone) => HitterTerm {
    const sideTallies = hitterTallies.map(({ sides }) => sides[batterSide]);
    const overall = sumRates(sideTallies.map((tally) => tally.overall));
    return (type, zone) => {
        const sample = createHitterCounter();
        for (const { pairs } of sideTallies) {
            const counter = pairs[type]?.[zone];
            if (!counter) continue;
            sample.count += counter.count;
            sample.total += counter.total;
            sample.whiffCount += counter.whiffCount;
            sample.markedWeakCount += counter.markedWeakCount;
        }
        const prior = getLeagueRate(type, zone);
        const isWeakness = sample.count > 0 && isWeaknessSample(sample, overall, overallLeagueRate);
        return { sample, leagueRate: prior, prior, value: smoothRate(sample, prior, PRIOR_PITCH_COUNT), isWeakness };
    };
}

/** The prior is the league's rate in `bucket`, shifted by the pitcher's difference from the league with `type` in all counts. */
export function computeStrikeTerm(
    { pitcherTallies }: Matchup,
    type: PitchType,
    bucket: CountBucket,
    { strikeRates }: LeagueAverages
): PitcherTerm {
    const sample = sumRates(pitcherTallies.map(({ strikes }) => strikes[type]?.[bucket]));
    const overallSample = sumRates(pitcherTallies.map(({ strikes }) => strikes[type]?.overall));
    const leagueRate = strikeRates[bucket][type];
    const overallValue = smoothRate(overallSample, strikeRates.overall[type], PRIOR_PITCH_COUNT);
    const prior = Math.min(1, Math.max(0, leagueRate + overallValue - strikeRates.overall[type]));
    return { sample, leagueRate, prior, value: smoothRate(sample, prior, PRIOR_PITCH_COUNT), overallSample, overallValue };
}

/** Returns the command term of every zone, in zone order. The prior is the pitcher's smoothed rate for inner or outer targets. */
export function computeCommandTerms({ pitcherTallies, batterSide }: Matchup): { zone: Zone; command: PitcherTerm }[] {
    return COMMAND_GROUPS.flatMap(({ zones, leagueRate }) => {
        const zoneSamples = zones.map((zone) => ({
            zone,
            sample: sumRates(pitcherTallies.map(({ command }) => command[getPhysicalZone(zone, batterSide)])),
        }));
        const overallSample = sumRates(zoneSamples.map(({ sample }) => sample));
        const prior = smoothRate(overallSample, leagueRate, PRIOR_PITCH_COUNT);
        return zoneSamples.map(({ zone, sample }) => ({
            zone,
            command: {
                sample,
                leagueRate,
                prior,
                value: smoothRate(sample, prior, PRIOR_PITCH_COUNT),
                overallSample,
                overallValue: prior,
            },
        }));
    });
}
