import compact from 'lodash/compact';
import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';
import { formatPitchQuantity, PITCH_TYPE_LABELS, PITCH_TYPE_PLURALS } from '../../domain/labels';
import type { Pitch, PitchType } from '../../domain/model';
import { formatRate, formatSample, type Rate } from '../../domain/rate';
import { compareRates } from '../../domain/statistics';
import { findMostUsedType, groupByNamedType } from '../pitching/pitchMix';
import type { Insight } from '../reportParts';
import { findLocationPattern } from './locationPatterns';
import { listPitchSituations, type PitchContext, type PitchSituation } from './pitchSituations';

interface PitchPattern extends Insight {
    readonly topic: string;
    readonly strength: number;
}

const MAX_SELECTION_PATTERN_COUNT = 4;
const MIN_SAMPLE_SIZE = 5;
const MIN_OCCURRENCE_COUNT = 4;
/** A hitter gains nothing from a pitch that is still this unlikely. */
const MIN_SHARE = 0.35;
const MIN_DIFFERENCE = 0.15;
/** High, because about 50 pairs of a situation and a type are examined. */
const MIN_Z_SCORE = 2.6;
/** At this share a hitter can wait for the pitch, whether or not chance explains it. */
const PREDICTABLE_SHARE = 0.8;

/** `overall` is the share of `type` in all of his pitches, those of `situation` included. */
function findPattern({ phrase, topic }: PitchSituation, type: PitchType, share: Rate, overall: Rate): PitchPattern | null {
    const otherShare = { count: overall.count - share.count, total: overall.total - share.total };
    const { difference, zScore } = compareRates(share, otherShare);
    const otherText = `${formatRate(otherShare)} (${formatSample(otherShare)}) of his other pitches`;
    if (share.count === 0 && zScore <= -MIN_Z_SCORE) {
        const title = `No ${PITCH_TYPE_PLURALS[type]} in ${share.total} ${phrase}`;
        return {
            topic,
            strength: -zScore,
            title,
            evidence: `It makes up ${otherText}. Hitters can rule it out.`,
            tone: 'negative',
        };
    }
    const proportion = share.count / share.total;
    if (share.count < MIN_OCCURRENCE_COUNT || proportion < MIN_SHARE || difference < MIN_DIFFERENCE) return null;
    const isPredictable = proportion >= PREDICTABLE_SHARE;
    if (!isPredictable && zScore < MIN_Z_SCORE) return null;
    return {
        topic,
        strength: isPredictable ? zScore + MIN_Z_SCORE : zScore,
        title: `${PITCH_TYPE_LABELS[type]} on ${formatSample(share)} ${phrase}`,
        evidence: `That is ${formatRate(share)}, against ${otherText}.${isPredictable ? ' Hitters can sit on it.' : ''}`,
        tone: isPredictable ? 'negative' : 'neutral',
    };
}

function describeOverallMix(pitches: readonly Pitch[]): Insight[] {
    const [type, group] = findMostUsedType(pitches) ?? [];
    if (!type || !group) return [];
    const share = { count: group.length, total: pitches.length };
    const isPredictable = share.total >= MIN_SAMPLE_SIZE && share.count / share.total >= PREDICTABLE_SHARE;
    const conclusion = isPredictable ? 'Hitters can sit on it.' : 'No count, side or previous pitch stands out so far.';
    const title = `${PITCH_TYPE_LABELS[type]} on ${share.count} of ${formatPitchQuantity(share.total)}`;
    return [{ title, evidence: `That is ${formatRate(share)}. ${conclusion}`, tone: isPredictable ? 'negative' : 'neutral' }];
}

/** Returns the situations in which his pitch selection changes most, or else his overall mix, then any location habit. */
export function findPitchPatterns(contexts: readonly PitchContext[]): Insight[] {
    const pitches = contexts.map(({ pitch }) => pitch);
    const overallGroups = groupByNamedType(pitches);
    const patterns = listPitchSituations(contexts)
        .filter((situation) => situation.pitches.length >= MIN_SAMPLE_SIZE)
        .flatMap((situation) => {
            const groups = new Map(groupByNamedType(situation.pitches));
            return overallGroups.flatMap(([type, overallGroup]) => {
                const share = { count: groups.get(type)?.length ?? 0, total: situation.pitches.length };
                return findPattern(situation, type, share, { count: overallGroup.length, total: pitches.length }) ?? [];
            });
        });
    const strongestPatterns = uniqBy(orderBy(patterns, 'strength', 'desc'), 'topic').slice(0, MAX_SELECTION_PATTERN_COUNT);
    return compact([...(patterns.length > 0 ? strongestPatterns : describeOverallMix(pitches)), findLocationPattern(pitches)]);
}
