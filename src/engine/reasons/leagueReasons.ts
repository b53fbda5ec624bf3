import { formatCount, getCountBucket, type CountBucket } from '../../domain/count';
import { formatOrdinal } from '../../domain/labels';
import type { Zone } from '../../domain/model';
import { formatPercent } from '../../domain/rate';
import { isChaseZone } from '../../domain/zones';
import type { ScoredPair, Term } from '../types';
import { getPluralNoun, getSingularNoun } from './phrases';
import type { ReasonContext, ReasonOption } from './reasonOption';

/** A league rate is not quoted when the player's own smoothed rate is lower by more than this. */
const MAX_RATE_DEFICIT = 0.05;
const MIN_QUOTED_WHIFF_OR_WEAK_RATE = 0.15;

/** The buckets in which a strike is the goal. */
const STRIKE_CUES: Partial<Record<CountBucket, string>> = {
    firstPitch: 'Get ahead',
    even: 'Win the 1-1',
    behind: 'Need a strike',
    threeBalls: 'No free pass',
    full: 'No free pass',
};

const ZONE_CUES: Record<Zone, string> = {
    1: 'Tie him up',
    2: 'Go upstairs',
    3: 'Go upstairs',
    4: 'Come inside',
    5: 'Challenge him',
    6: 'Stay away',
    7: 'Down and in',
    8: 'Keep it down',
    9: 'Down and away',
    10: 'Make him chase',
    11: 'Make him chase',
    12: 'Make him chase',
    13: 'Make him chase',
};

function isNearLeagueRate({ value, leagueRate }: Term): boolean {
    return value >= leagueRate - MAX_RATE_DEFICIT;
}

function findStrikeRateReason({ type, terms }: ScoredPair, { count }: ReasonContext): ReasonOption | null {
    const cue = STRIKE_CUES[getCountBucket(count)];
    if (!cue || !isNearLeagueRate(terms.strike)) return null;
    const rate = formatPercent(terms.strike.leagueRate);
    return {
        key: 'league strike rate',
        reason: `${cue}: league lands ${rate} of ${getPluralNoun(type)}`,
        shortReason: `${cue}: league lands ${rate}`,
    };
}

function findWhiffOrWeakReason({ zone, terms: { hitter } }: ScoredPair): ReasonOption | null {
    if (hitter.leagueRate < MIN_QUOTED_WHIFF_OR_WEAK_RATE || !isNearLeagueRate(hitter)) return null;
    const rate = formatPercent(hitter.leagueRate);
    return {
        key: 'league whiff-or-weak rate',
        reason: `${ZONE_CUES[zone]}: league gets ${rate} misses or outs`,
        shortReason: `League gets ${rate} misses or outs`,
    };
}

/** Returns the rank, from 1, of the zone of `pair` by league value among the suitable zones of its type. */
function computeZoneRank({ type, zone }: ScoredPair, { pairs, getAimValue }: ReasonContext): number {
    const aimValue = getAimValue(type, zone);
    return 1 + pairs.filter((pair) => pair.type === type && !pair.excludedBy && getAimValue(type, pair.zone) > aimValue).length;
}

/** States the zone's rank, which is true of every pair. */
export function describeZoneRank(pair: ScoredPair, context: ReasonContext): ReasonOption {
    const rank = computeZoneRank(pair, context);
    const spot = `${rank === 1 ? '' : `${formatOrdinal(rank)}-`}best ${formatCount(context.count)} spot`;
    return {
        key: `league rank ${rank}`,
        reason:
            rank === 1
                ? `${ZONE_CUES[pair.zone]}: league’s best ${formatCount(context.count)} ${getSingularNoun(pair.type)} spot`
                : `League’s ${spot} for ${getPluralNoun(pair.type)}`,
        shortReason: `League’s ${spot} for it`,
    };
}

/** Lists what the league averages say for `pair`, starting with what matters most in the count. */
export function listLeagueReasons(pair: ScoredPair, context: ReasonContext): (ReasonOption | null)[] {
    const locationReasons = [findWhiffOrWeakReason(pair), describeZoneRank(pair, context)];
    return isChaseZone(pair.zone) ? locationReasons.reverse() : [findStrikeRateReason(pair, context), ...locationReasons];
}
