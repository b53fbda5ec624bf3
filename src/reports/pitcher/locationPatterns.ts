import maxBy from 'lodash/maxBy';
import sumBy from 'lodash/sumBy';
import { PITCH_TYPE_PLURALS } from '../../domain/labels';
import type { Pitch } from '../../domain/model';
import { formatRate, formatSample } from '../../domain/rate';
import { groupPitchesByZone } from '../../domain/statistics';
import { formatZone } from '../../domain/zones';
import { groupByNamedType } from '../pitching/pitchMix';
import type { Insight } from '../reportParts';

const MIN_OCCURRENCE_COUNT = 6;
const MIN_ZONE_SHARE = 0.35;

/** Returns the pitch type, or the two-strike pitches, most concentrated in one zone; null when none is concentrated. */
export function findLocationPattern(pitches: readonly Pitch[]): Insight | null {
    const groups = [
        ...groupByNamedType(pitches).map(([type, group]) => ({ noun: PITCH_TYPE_PLURALS[type], group })),
        { noun: 'two-strike pitches', group: pitches.filter(({ strikes }) => strikes === 2) },
    ];
    const candidates = groups.flatMap(({ noun, group }) => {
        const zoneGroups = groupPitchesByZone(group);
        const total = sumBy(zoneGroups, ([, zonePitches]) => zonePitches.length);
        return zoneGroups.map(([zone, { length: count }]) => ({ noun, zone, count, total, share: count / total }));
    });
    const pattern = maxBy(
        candidates.filter(({ count, share }) => count >= MIN_OCCURRENCE_COUNT && share >= MIN_ZONE_SHARE),
        'share'
    );
    if (!pattern) return null;
    return {
        title: `${formatSample(pattern)} ${pattern.noun} went ${formatZone(pattern.zone)}`,
        evidence: `That is ${formatRate(pattern)} of those with a location.`,
        tone: 'neutral',
    };
}
