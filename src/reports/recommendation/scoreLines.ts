import { getCountBucket } from '../../domain/count';
import { PITCH_TYPE_PLURALS } from '../../domain/labels';
import { formatPercent, formatSample } from '../../domain/rate';
import { isChaseZone } from '../../domain/zones';
import { BUCKET_PHRASES, TERM_WEIGHTS, type PitcherTerm, type RecommendationSet, type ScoredPair, type Term } from '../../engine';

type TermName = keyof ScoredPair['terms'];

interface TermEvidence {
    readonly sampleText: string;
    /** What the sample was smoothed toward. */
    readonly priorText: string;
}

/** One weighted term of a score, in the user's words. */
export interface ScoreLine extends TermEvidence {
    readonly name: TermName;
    readonly title: string;
    readonly term: Term;
    readonly weight: number;
    readonly pointsText: string;
}

const TERM_NAMES: readonly TermName[] = ['hitter', 'strike', 'command'];
const LEAGUE_SOURCE = 'the league average';

/** Formats a `score` from 0 to 1 as points out of 100. */
export function formatPoints(score: number, fractionDigits = 1): string {
    return (score * 100).toFixed(fractionDigits).replace('-', '−');
}

function describeSample(player: string, { sample }: Term, pitchesText: string): string {
    return `${player}: ${sample.total > 0 ? `${formatSample(sample)} ${pitchesText}` : `no ${pitchesText} yet`}`;
}

function describePrior({ sample, prior }: Term, source: string): string {
    return `${sample.total > 0 ? 'Blended with' : 'Uses'} ${formatPercent(prior)}, ${source}`;
}

/** `scope` names the pitches in the term's overall sample. */
function describePitcherPrior(term: PitcherTerm, scope: string): string {
    const { overallSample } = term;
    return describePrior(
        term,
        overallSample.total > 0 ? `from the league and his ${formatSample(overallSample)} ${scope}` : LEAGUE_SOURCE
    );
}

function describeHitterTerm({ type, terms: { hitter } }: ScoredPair, { evidenceSource }: RecommendationSet): TermEvidence {
    const priorText = describePrior(hitter, LEAGUE_SOURCE);
    const hasSample = hitter.sample.total > 0;
    if (evidenceSource === 'profile') {
        return {
            sampleText: hasSample ? `His weakness counts as ${formatSample(hitter.sample)}` : 'Not one of his weaknesses',
            priorText,
        };
    }
    return { sampleText: describeSample('Hitter', hitter, `${PITCH_TYPE_PLURALS[type]} there`), priorText };
}

function describeStrikeTerm({ type, terms: { strike } }: ScoredPair, { count }: RecommendationSet): TermEvidence {
    return {
        sampleText: describeSample('Pitcher', strike, `${PITCH_TYPE_PLURALS[type]} ${BUCKET_PHRASES[getCountBucket(count)]}`),
        priorText: describePitcherPrior(strike, 'overall'),
    };
}

function describeCommandTerm({ zone, terms: { command } }: ScoredPair): TermEvidence {
    return {
        sampleText: describeSample('Pitcher', command, 'pitches aimed there'),
        priorText: describePitcherPrior(command, isChaseZone(zone) ? 'on all spots off the plate' : 'on all spots in the zone'),
    };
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
        ...TERM_TEXTS[name].describeTerm(pair, recommendations),
        ...(recommendations.isGeneric && { sampleText: 'Too few pitches charted' }),
    }));
}
