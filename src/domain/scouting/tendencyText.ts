import lowerFirst from 'lodash/lowerFirst';
import { HAND_LABELS } from '../labels';
import { formatRate, formatSample } from '../rate';
import type { HitterBehavior } from './pitchTallies';
import type { CountFilter } from './splits';
import type { Tendency } from './tendencies';

/** The length of the status line in Live Tracking. */
const MAX_BRIEF_LENGTH = 52;

const VERBS: Record<HitterBehavior, { full: string; short: string }> = {
    whiff: { full: 'Whiffs on', short: 'Misses' },
    weakContact: { full: 'Weak contact on', short: 'Weak on' },
    hit: { full: 'Gets hits on', short: 'Hits' },
    swing: { full: 'Swings at', short: 'Swings at' },
    take: { full: 'Takes', short: 'Takes' },
};

const COUNT_PHRASES: Record<CountFilter, { full: string; short: string }> = {
    firstPitch: { full: 'on the first pitch', short: 'at 0-0' },
    hitterAhead: { full: 'in hitter’s counts', short: 'when ahead' },
    twoStrikes: { full: 'with 2 strikes', short: 'at 2 strikes' },
};

function joinWords(words: readonly (string | false | null | undefined)[]): string {
    return words.filter(Boolean).join(' ');
}

function isChase({ behavior, split }: Tendency): boolean {
    return behavior === 'swing' && split.location?.isOffPlate === true;
}

/** Formats "Whiffs on sliders low-away off the plate" or "Chases low-away with 2 strikes". */
export function describeTendency(tendency: Tendency): string {
    const { type, location, countClass, side } = tendency.split;
    const countPhrase = countClass && COUNT_PHRASES[countClass].full;
    const sidePhrase = side && `batting ${HAND_LABELS[side].toLowerCase()}`;
    if (isChase(tendency)) {
        return joinWords(['Chases', joinWords([type?.label, location?.direction]) || location?.label, countPhrase, sidePhrase]);
    }
    const verb = VERBS[tendency.behavior].full;
    if (!type && !location && countClass === 'firstPitch') return joinWords([verb, 'the first pitch', sidePhrase]);
    return joinWords([verb, type?.label ?? 'pitches', location?.label, countPhrase, sidePhrase]);
}

function abbreviateTendency(tendency: Tendency, verbLength: 'full' | 'short', typeLabel: string | undefined): string {
    const { location, countClass } = tendency.split;
    const countPhrase = countClass && COUNT_PHRASES[countClass].short;
    if (isChase(tendency)) return joinWords(['Chases', typeLabel, location?.direction, countPhrase]);
    const locationPhrase = location?.direction ? joinWords([location.direction, location.isOffPlate && 'off']) : location?.label;
    return joinWords([VERBS[tendency.behavior][verbLength], typeLabel, locationPhrase, countPhrase]);
}

/** Formats `tendency` and its evidence in the longest wording that fits `maxLength`. The side is omitted: the hitter is at bat. */
export function formatTendencyBrief(tendency: Tendency, maxLength = MAX_BRIEF_LENGTH): string {
    const { split, rate } = tendency;
    const shortestText = abbreviateTendency(tendency, 'short', split.type?.shortLabel);
    const texts = [
        describeTendency({ ...tendency, split: { ...split, side: null } }),
        abbreviateTendency(tendency, 'full', split.type?.label ?? 'pitches'),
        abbreviateTendency(tendency, 'short', split.type?.label ?? 'pitches'),
        shortestText,
    ].map((text) => `${text}, ${formatSample(rate)}`);
    return texts.find((text) => text.length <= maxLength) ?? `${shortestText}, ${formatRate(rate)}`;
}

/** Formats the status line of Live Tracking. A tendency that is not strong is labeled, at the cost of its evidence if necessary. */
export function formatLiveTendency(tendency: Tendency): string {
    if (tendency.isStrong) return formatTendencyBrief(tendency);
    const prefix = `${describeStrength(tendency)}: `;
    const text = prefix + lowerFirst(formatTendencyBrief(tendency, MAX_BRIEF_LENGTH - prefix.length));
    if (text.length <= MAX_BRIEF_LENGTH) return text;
    return `Early: ${lowerFirst(abbreviateTendency(tendency, 'short', tendency.split.type?.shortLabel))}`;
}

/** Formats "4 of 6 pitches (67%), against 20% overall". */
export function describeEvidence({ rate, overallRate }: Tendency): string {
    return `${formatSample(rate)} pitches (${formatRate(rate)}), against ${formatRate(overallRate)} overall`;
}

/** Formats "Whiffs on sliders low-away off the plate, 4 of 6". */
export function summarizeTendency(tendency: Tendency): string {
    return `${describeTendency(tendency)}, ${formatSample(tendency.rate)}`;
}

export function describeStrength({ isStrong }: Tendency): string {
    return isStrong ? 'Strong' : 'Early read';
}
