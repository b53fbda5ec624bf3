import { formatCount, getCountBucket } from '../../domain/count';
import { formatPercent } from '../../domain/rate';
import { isChaseZone } from '../../domain/zones';
import type { ScoredPair, Term } from '../types';
import { STRIKE_CUES } from './cues';
import { getPluralNoun, getSingularNoun } from './phrases';
import type { ReasonContext, ReasonOption } from './reasonOption';

/** A league rate is not quoted when the player's own smoothed rate is lower by more than this. */
const MAX_RATE_DEFICIT = 0.05;
const MIN_QUOTED_STRIKE_RATE = 0.5;
const MIN_QUOTED_WHIFF_OR_WEAK_RATE = 0.2;
const MAX_TOP_ZONE_RANK = 3;

function isQuotable({ value, leagueRate }: Term, minRate: number): boolean {
    return leagueRate >= minRate && value >= leagueRate - MAX_RATE_DEFICIT;
}

function findStrikeRateReason({ type, terms: { strike } }: ScoredPair, { count }: ReasonContext): ReasonOption | null {
    const cue = STRIKE_CUES[getCountBucket(count)];
    if (!cue || !isQuotable(strike, MIN_QUOTED_STRIKE_RATE)) return null;
    const shortReason = `${cue}: league lands ${formatPercent(strike.leagueRate)}`;
    return { key: 'league strike rate', reason: `${shortReason} of ${getPluralNoun(type)}`, shortReason };
}

function findWhiffOrWeakReason({ terms: { hitter } }: ScoredPair, cue: string): ReasonOption | null {
    if (!isQuotable(hitter, MIN_QUOTED_WHIFF_OR_WEAK_RATE)) return null;
    const statement = `gets ${formatPercent(hitter.leagueRate)} misses or outs`;
    return { key: 'league whiff-or-weak rate', reason: `${cue}: league ${statement}`, shortReason: `League ${statement}` };
}

/** Ranks the zone by league value among the zones that suit the count for its type. */
function findZoneRankReason(
    { type, zone }: ScoredPair,
    { count, pairs, getAimValue }: ReasonContext,
    cue: string
): ReasonOption | null {
    const aimValue = getAimValue(type, zone);
    const rank =
        1 + pairs.filter((pair) => pair.type === type && !pair.excludedBy && getAimValue(type, pair.zone) > aimValue).length;
    if (rank > MAX_TOP_ZONE_RANK) return null;
    const shortReason = `${cue}: a top league spot`;
    return rank === 1
        ? {
              key: 'league best zone',
              reason: `${cue}: league’s best ${formatCount(count)} ${getSingularNoun(type)} spot`,
              shortReason,
          }
        : { key: 'league top zone', reason: `${shortReason} for it at ${formatCount(count)}`, shortReason };
}

/** Lists what the league averages say for `pair`, starting with what matters most in the count. */
export function listLeagueReasons(pair: ScoredPair, context: ReasonContext, cue: string): (ReasonOption | null)[] {
    const rateReason = findWhiffOrWeakReason(pair, cue);
    const rankReason = findZoneRankReason(pair, context, cue);
    return isChaseZone(pair.zone) ? [rankReason, rateReason] : [findStrikeRateReason(pair, context), rateReason, rankReason];
}

/** The reason of a pair for which no figure is worth quoting. */
export function createDefaultReason(cue: string): ReasonOption {
    return { key: cue, reason: `${cue}, going by league averages`, shortReason: `${cue}: league averages` };
}
