import { formatShortZone, formatZone } from '../../domain/zones';
import type { Reason, ScoredPair } from '../types';
import { formatEvidence, formatTypeEvidence, getPluralNoun, getSingularNoun } from './phrases';
import type { ReasonContext, ReasonOption } from './reasonOption';

/** A scenario's samples are synthetic, so these reasons quote no figures. */
function describeProfile({ type, zone, terms }: ScoredPair, pairs: readonly ScoredPair[]): ReasonOption {
    const plural = getPluralNoun(type);
    const isWeakType = pairs.every((pair) => pair.type !== type || pair.terms.hitter.sample.total > 0);
    if (!isWeakType) {
        return {
            key: `hitter ${zone}`,
            reason: `Hitter’s weak spot: ${formatZone(zone)}`,
            shortReason: `His weak spot: ${formatShortZone(zone)}`,
        };
    }
    if (terms.hitter.isWeakness) {
        return {
            key: `hitter ${type} ${zone}`,
            reason: `Hitter is weak on ${plural} and in this spot`,
            shortReason: 'His weak pitch in a weak spot',
        };
    }
    return { key: `hitter ${type}`, reason: `Hitter struggles with ${plural}`, shortReason: `Hitter struggles with ${plural}` };
}

/** Unmarked contact is known only to have made an out, so it is never called a mishit on its own. */
function describeRecord({ type, terms }: ScoredPair): Reason {
    const { sample } = terms.hitter;
    const evidence = formatEvidence(sample);
    const isMarked = sample.markedWeakCount > 0;
    if (sample.whiffCount > 0 && sample.whiffCount < sample.count) {
        return {
            reason: `Hitter missed or ${isMarked ? 'mishit' : 'was out on'} ${evidence} like it`,
            shortReason: `Miss or ${isMarked ? 'mishit' : 'out'} on ${evidence} there`,
        };
    }
    const contactVerb = isMarked ? 'mishit' : 'was out on';
    const subject = `Hitter ${sample.whiffCount > 0 ? 'missed' : contactVerb}`;
    return sample.total === 1
        ? { reason: `${subject} the last ${getSingularNoun(type)} there`, shortReason: `${subject} the last one` }
        : { reason: `${subject} ${formatTypeEvidence(sample, type)} there`, shortReason: `${subject} ${evidence} there` };
}

/** Returns what the hitter's own record says for `pair`, or null when it has no whiff or weak contact there. */
export function findHitterReason(pair: ScoredPair, { evidenceSource, pairs }: ReasonContext): ReasonOption | null {
    if (pair.terms.hitter.sample.count === 0) return null;
    return evidenceSource === 'profile'
        ? describeProfile(pair, pairs)
        : { key: `hitter ${pair.type} ${pair.zone}`, ...describeRecord(pair) };
}
