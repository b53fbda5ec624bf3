import { getCountBucket, type CountBucket } from '../../domain/count';
import { PITCH_TYPE_PLURALS } from '../../domain/labels';
import { formatRate, formatSample, type Rate } from '../../domain/rate';
import { formatShortZone, formatZone, isChaseZone } from '../../domain/zones';
import { sortDescending } from '../ranking';
import { TERM_WEIGHTS } from '../scorePairs';
import type { ScoredPair } from '../types';
import type { ReasonContext, ReasonOption } from './reasonOption';

/** The least that a term must add to the score, over the league's rate, to be named. */
const MIN_SCORE_LIFT = 0.004;
const MIN_PITCHER_SAMPLE_SIZE = 3;
const MAX_SPELLED_SAMPLE_SIZE = 99;

export const BUCKET_PHRASES: Record<CountBucket, string> = {
    firstPitch: 'at 0-0',
    ahead: 'at 0-1',
    even: 'at 1-1',
    behind: 'when behind',
    threeBalls: 'at 3-0 or 3-1',
    twoStrikes: 'with 2 strikes',
    full: 'at 3-2',
};

/** Formats "4 of 6", or "64%" for a sample too large to read at a glance. */
export function formatEvidence(sample: Rate): string {
    return sample.total > MAX_SPELLED_SAMPLE_SIZE ? formatRate(sample) : formatSample(sample);
}

/** Formats "4 of 6 sliders" or "64% of sliders". */
function formatCountedNoun(sample: Rate, plural: string): string {
    return `${formatEvidence(sample)}${sample.total > MAX_SPELLED_SAMPLE_SIZE ? ' of' : ''} ${plural}`;
}

function exceedsRate({ count, total }: Rate, rate: number): boolean {
    return total >= MIN_PITCHER_SAMPLE_SIZE && count > 1 && count / total > rate;
}

function listProfileOptions({ type, zone, terms }: ScoredPair, { pairs }: ReasonContext): ReasonOption[] {
    const plural = PITCH_TYPE_PLURALS[type];
    const isWeakType = pairs.every((pair) => pair.type !== type || pair.terms.hitter.sample.total > 0);
    if (!isWeakType) {
        return [
            {
                key: `zone ${zone}`,
                reason: `His weak spot: ${formatZone(zone)}`,
                shortReason: `His weak spot: ${formatShortZone(zone)}`,
            },
        ];
    }
    if (terms.hitter.isWeakness) {
        return [
            {
                key: `${type} ${zone}`,
                reason: `Weak against ${plural}, and ${formatShortZone(zone)}`,
                shortReason: 'His weak pitch in a weak spot',
            },
        ];
    }
    return [{ key: type, reason: `This hitter struggles with ${plural}`, shortReason: `Struggles with ${plural}` }];
}

function listHitterOptions(pair: ScoredPair, context: ReasonContext): ReasonOption[] {
    if (context.evidenceSource === 'profile') return listProfileOptions(pair, context);
    const { sample } = pair.terms.hitter;
    const key = `${pair.type} ${pair.zone}`;
    const evidence = formatEvidence(sample);
    const pitches = formatCountedNoun(sample, PITCH_TYPE_PLURALS[pair.type]);
    if (sample.whiffCount === sample.count)
        return [{ key, reason: `Missed ${pitches} there`, shortReason: `Hitter missed ${evidence} there` }];
    if (sample.whiffCount === 0) {
        return [{ key, reason: `Weak contact on ${pitches} there`, shortReason: `Weak contact on ${evidence} there` }];
    }
    return [{ key, reason: `Missed or mishit ${pitches} there`, shortReason: `Missed or mishit ${evidence} there` }];
}

function listStrikeOptions({ type, terms: { strike } }: ScoredPair, { count }: ReasonContext): ReasonOption[] {
    const plural = PITCH_TYPE_PLURALS[type];
    const options: ReasonOption[] = [];
    if (exceedsRate(strike.sample, Math.max(0.5, strike.leagueRate))) {
        const phrase = BUCKET_PHRASES[getCountBucket(count)];
        options.push({
            key: `bucket strikes ${type}`,
            reason: `Strikes on ${formatCountedNoun(strike.sample, plural)} ${phrase}`,
            shortReason: `${formatEvidence(strike.sample)} strikes ${phrase}`,
        });
    }
    if (strike.prior > strike.leagueRate && exceedsRate(strike.overallSample, 0.5)) {
        options.push({
            key: `overall strikes ${type}`,
            reason: `Has landed ${formatCountedNoun(strike.overallSample, plural)} for strikes`,
            shortReason: `${formatEvidence(strike.overallSample)} strikes in all counts`,
        });
    }
    return options;
}

function listCommandOptions({ zone, terms: { command } }: ScoredPair): ReasonOption[] {
    const options: ReasonOption[] = [];
    if (exceedsRate(command.sample, command.leagueRate)) {
        options.push({
            key: `command ${zone}`,
            reason: `Has hit this spot on ${formatCountedNoun(command.sample, 'tries')}`,
            shortReason: `Hit this spot on ${formatCountedNoun(command.sample, 'tries')}`,
        });
    }
    if (exceedsRate(command.overallSample, Math.max(0.5, command.leagueRate))) {
        const area = isChaseZone(zone) ? 'off the plate' : 'in the zone';
        const spots = formatCountedNoun(command.overallSample, 'spots');
        options.push({ key: `command ${area}`, reason: `Has hit ${spots} ${area}`, shortReason: `Has hit ${spots} like it` });
    }
    return options;
}

const TERM_OPTION_BUILDERS = [
    { name: 'hitter', listOptions: listHitterOptions },
    { name: 'strike', listOptions: listStrikeOptions },
    { name: 'command', listOptions: listCommandOptions },
] as const;

/** Lists what the players' own records say for `pair`, starting with the term that lifts its score most above the league's. */
export function listPlayerOptions(pair: ScoredPair, context: ReasonContext): ReasonOption[] {
    const getLift = ({ name }: (typeof TERM_OPTION_BUILDERS)[number]): number =>
        TERM_WEIGHTS[name] * (pair.terms[name].value - pair.terms[name].leagueRate);
    const builders = TERM_OPTION_BUILDERS.filter((builder) => getLift(builder) >= MIN_SCORE_LIFT);
    return sortDescending(builders, getLift).flatMap(({ listOptions }) => listOptions(pair, context));
}
