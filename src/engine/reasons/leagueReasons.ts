import { formatCount } from '../../domain/count';
import { PITCH_TYPE_PLURALS } from '../../domain/labels';
import { formatPercent } from '../../domain/rate';
import { isChaseZone } from '../../domain/zones';
import type { ScoredPair } from '../types';
import type { ReasonContext, ReasonOption } from './reasonOption';

/** Lists what the league averages say for `pair`, starting with what matters most in the count. */
export function listLeagueOptions(
    pair: ScoredPair,
    { count, pairs, getAimValue }: ReasonContext
): [ReasonOption, ...ReasonOption[]] {
    const { type, zone, terms } = pair;
    const plural = PITCH_TYPE_PLURALS[type];
    const missRate = formatPercent(terms.hitter.leagueRate);
    const strikeRate = formatPercent(terms.strike.leagueRate);
    const missOption = {
        key: 'league misses',
        reason: `League hitters miss or mishit ${missRate} of these`,
        shortReason: `League: ${missRate} miss or mishit`,
    };
    const strikeOption = {
        key: 'league strikes',
        reason: `League average: ${strikeRate} strikes with ${plural}`,
        shortReason: `League average: ${strikeRate} strikes`,
    };
    const isBestZone = pairs.every(
        (other) => other.type !== type || other.excludedBy !== null || getAimValue(type, other.zone) <= getAimValue(type, zone)
    );
    const zoneOptions = isBestZone
        ? [
              {
                  key: `league zone ${type}`,
                  reason: `League's best ${formatCount(count)} spot for ${plural}`,
                  shortReason: `League's best ${formatCount(count)} spot for it`,
              },
          ]
        : [];
    return isChaseZone(zone) || count.strikes === 2 ? [missOption, ...zoneOptions] : [strikeOption, ...zoneOptions, missOption];
}
