import { getCountBucket } from '../../domain/count';
import type { Rate } from '../../domain/rate';
import { isChaseZone } from '../../domain/zones';
import type { ScoredPair } from '../types';
import { BUCKET_PHRASES, formatEvidence, formatTypeEvidence } from './phrases';
import type { ReasonContext, ReasonOption } from './reasonOption';

const MIN_QUOTED_SUCCESS_COUNT = 3;
const MIN_QUOTED_RATE = 0.5;

/** Whether `sample` exceeds `leagueRate` and is large and good enough to read as a reason. */
function isQuotable({ count, total }: Rate, leagueRate: number): boolean {
    return count >= MIN_QUOTED_SUCCESS_COUNT && count / total >= MIN_QUOTED_RATE && count / total > leagueRate;
}

/** Quotes the pitcher's strikes with the type in this count bucket or, failing that, in all counts. */
export function findStrikeReason({ type, zone, terms: { strike } }: ScoredPair, { count }: ReasonContext): ReasonOption | null {
    // To a coach, "lands" means in the strike zone.
    const subject = isChaseZone(zone) ? 'Gets strikes on' : 'Pitcher lands';
    const describeSample = (sample: Rate, scope: string): ReasonOption => ({
        key: `strike ${type}`,
        reason: `${subject} ${formatTypeEvidence(sample, type)} ${scope}`,
        shortReason: `${formatEvidence(sample)} strikes ${scope}`,
    });
    if (isQuotable(strike.sample, strike.leagueRate)) return describeSample(strike.sample, BUCKET_PHRASES[getCountBucket(count)]);
    // A raw rate exceeds its smoothed value exactly when it exceeds the league's.
    return isQuotable(strike.overallSample, strike.overallValue) ? describeSample(strike.overallSample, 'overall') : null;
}

export function findCommandReason({ zone, terms: { command } }: ScoredPair): ReasonOption | null {
    if (!isQuotable(command.sample, command.leagueRate)) return null;
    const evidence = formatEvidence(command.sample);
    return {
        key: `command ${zone}`,
        reason: `Pitcher can locate: ${evidence} on target there`,
        shortReason: `Pitcher on target ${evidence} there`,
    };
}
