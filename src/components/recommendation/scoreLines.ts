import { getCountBucket } from '../../domain/count';
import { PITCH_TYPE_PLURALS } from '../../domain/labels';
import { formatPercent, formatSample } from '../../domain/rate';
import { isChaseZone } from '../../domain/zones';
import { BUCKET_PHRASES, TERM_WEIGHTS, type RecommendationSet, type ScoredPair, type Term } from '../../engine';

type TermName = keyof ScoredPair['terms'];

/** One weighted term of a score, in the user's words. */
export interface ScoreLine {
    readonly name: TermName;
    readonly title: string;
    readonly term: Term;
    readonly weight: number;
    readonly pointsText: string;
    /** The sample, and what it was smoothed toward. */
    readonly evidenceText: string;
}

const TERM_NAMES: readonly TermName[] = ['hitter', 'strike', 'command'];

/** Formats a `score` from 0 to 1 as points out of 100. */
export function formatPoints(score: number, fractionDigits = 1): string {
    return (score * 100).toFixed(fractionDigits).replace('-', '−');
}

function describeHitterTerm({ type, terms: { hitter } }: ScoredPair, { evidenceSource }: RecommendationSet): string {
    const prior = `the league’s ${formatPercent(hitter.prior)}`;
    const sample = formatSample(hitter.sample);
    const hasSample = hitter.sample.total > 0;
    if (evidenceSource === 'profile') {
        return hasSample
            ? `His weakness counts as ${sample}, blended with ${prior}.`
            : `Not one of his weaknesses, so this is ${prior}.`;
    }
    const plural = PITCH_TYPE_PLURALS[type];
    return hasSample
        ? `This hitter: ${sample} on ${plural} there, blended with ${prior}.`
        : `No ${plural} charted there to this hitter, so this is ${prior}.`;
}

function describeStrikeTerm({ type, terms: { strike } }: ScoredPair, { count }: RecommendationSet): string {
    const plural = PITCH_TYPE_PLURALS[type];
    const phrase = BUCKET_PHRASES[getCountBucket(count)];
    const league = `the league’s ${formatPercent(strike.leagueRate)}`;
    if (strike.overallSample.total === 0) return `No ${plural} charted in games, so this is ${league} ${phrase}.`;
    const prior = `${league}, adjusted for his ${formatSample(strike.overallSample)} in all counts`;
    return strike.sample.total > 0
        ? `Your pitcher: ${formatSample(strike.sample)} ${phrase}, blended with ${formatPercent(strike.prior)} (${prior}).`
        : `No ${plural} charted ${phrase}, so this is ${prior}.`;
}

function describeCommandTerm({ zone, terms: { command } }: ScoredPair): string {
    const area = isChaseZone(zone) ? 'off the plate' : 'in the zone';
    const league = `the league’s ${formatPercent(command.leagueRate)}`;
    if (command.overallSample.total === 0) return `No targets charted ${area}, so this is ${league}.`;
    const prior = `${league}, adjusted for his ${formatSample(command.overallSample)} on all targets ${area}`;
    return command.sample.total > 0
        ? `Your pitcher: ${formatSample(command.sample)} aimed there, blended with ${formatPercent(command.prior)} (${prior}).`
        : `Nothing aimed there yet, so this is ${prior}.`;
}

const TERM_TEXTS = {
    hitter: { title: 'Miss or weak contact', describeTerm: describeHitterTerm },
    strike: { title: 'Strikes with this pitch', describeTerm: describeStrikeTerm },
    command: { title: 'Command of this spot', describeTerm: describeCommandTerm },
};

/** Each line's points are a difference of rounded running sums, so the printed lines add up to the printed total. */
export function listScoreLines(pair: ScoredPair, recommendations: RecommendationSet): ScoreLine[] {
    const computeRoundedSum = (termCount: number): number => {
        const sum = TERM_NAMES.slice(0, termCount).reduce((total, name) => total + TERM_WEIGHTS[name] * pair.terms[name].value, 0);
        return Number(formatPoints(sum)) / 100;
    };
    return TERM_NAMES.map((name, index) => ({
        name,
        title: TERM_TEXTS[name].title,
        term: pair.terms[name],
        weight: TERM_WEIGHTS[name],
        pointsText: formatPoints(computeRoundedSum(index + 1) - computeRoundedSum(index)),
        evidenceText: recommendations.isGeneric ? 'League average.' : TERM_TEXTS[name].describeTerm(pair, recommendations),
    }));
}
