import type { Count } from '../domain/count';
import { isBaseOccupied } from '../domain/game/runners';
import type { PitchType, Zone } from '../domain/model';
import { isFastball } from '../domain/pitches';
import { isChaseZone } from '../domain/zones';
import { sortDescending } from './sorting';
import { PRIOR_PITCH_COUNT } from './terms';
import type { FirstCallRule, ScoredPair, Situation, ZoneRule } from './types';

const MIDDLE_ZONE = 5;
const BOUNCE_ZONES: readonly Zone[] = [12, 13];

/** The pitches of one type that are needed before its strike rate can decide the first call with three balls. */
const MIN_STRIKE_SAMPLE_SIZE = 10;
const MIN_RELIABLE_STRIKE_RATES = { fastball: 0.4, other: 0.5 };
const RELIABILITY = { low: 0, unknown: 1, high: 2 };

interface FirstCallFilter {
    readonly rule: FirstCallRule;
    readonly isAllowed: (pair: ScoredPair) => boolean;
}

/** The counts are 0-2, 1-2 and 2-2. */
function isChaseCount({ balls, strikes }: Count): boolean {
    return strikes === 2 && balls < 3;
}

/** Returns the rule that excludes `zone` at `count`, or null. `isWeakness` permits a chase zone at 0-1. */
export function findZoneRule(zone: Zone, count: Count, isWeakness: boolean): ZoneRule | null {
    const { balls, strikes } = count;
    if (zone === MIDDLE_ZONE) return balls === 3 || (balls === 2 && strikes === 0) ? null : 'middle';
    if (!isChaseZone(zone)) return null;
    return isChaseCount(count) || (balls === 0 && strikes === 1 && isWeakness) ? null : 'chase';
}

function hasStrikeSample({ terms }: ScoredPair): boolean {
    return terms.strike.overallSample.total >= MIN_STRIKE_SAMPLE_SIZE;
}

/** Any type but a fastball loses one strike, so that it does not displace the fastball by a single pitch. */
function computeDiscountedStrikeRate({ type, terms: { strike } }: ScoredPair): number {
    return strike.overallValue - (isFastball(type) ? 0 : 1 / (strike.overallSample.total + PRIOR_PITCH_COUNT));
}

/** Returns the type with the best strike rate in all counts. Only a fastball qualifies without a sample. */
function findBestStrikeType(candidates: readonly ScoredPair[]): PitchType | undefined {
    const rankedPairs = sortDescending(candidates, computeDiscountedStrikeRate);
    return (rankedPairs.find((pair) => isFastball(pair.type) || hasStrikeSample(pair)) ?? rankedPairs[0])?.type;
}

/** A type without a sample is trusted at 3-2, when the hitter must swing, and otherwise only if it is a fastball. */
function getReliability(pair: ScoredPair, { strikes }: Count): number {
    const { count, total } = pair.terms.strike.overallSample;
    const minRate = MIN_RELIABLE_STRIKE_RATES[isFastball(pair.type) ? 'fastball' : 'other'];
    if (hasStrikeSample(pair)) return count / total >= minRate ? RELIABILITY.high : RELIABILITY.low;
    return strikes === 2 || isFastball(pair.type) ? RELIABILITY.high : RELIABILITY.unknown;
}

/** Returns the restriction that `situation` puts on the first call. With three balls no candidate can bounce. */
export function findFirstCallFilter(situation: Situation, candidates: readonly ScoredPair[]): FirstCallFilter | null {
    if (situation.balls === 3 && situation.strikes === 0) {
        const bestStrikeType = findBestStrikeType(candidates);
        return { rule: 'bestStrikeType', isAllowed: ({ type }) => type === bestStrikeType };
    }
    if (situation.balls === 3) {
        const maxReliability = Math.max(...candidates.map((pair) => getReliability(pair, situation)));
        return { rule: 'reliableType', isAllowed: (pair) => getReliability(pair, situation) === maxReliability };
    }
    if (isBaseOccupied(situation.runners, 3)) return { rule: 'noBounce', isAllowed: ({ zone }) => !BOUNCE_ZONES.includes(zone) };
    return null;
}
