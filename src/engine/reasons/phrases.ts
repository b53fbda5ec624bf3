import type { CountBucket } from '../../domain/count';
import { PITCH_TYPE_LABELS, PITCH_TYPE_PLURALS } from '../../domain/labels';
import type { PitchType } from '../../domain/model';
import { formatRate, formatSample, type Rate } from '../../domain/rate';

const MAX_PRINTED_SAMPLE_SIZE = 99;

export const BUCKET_PHRASES: Record<CountBucket, string> = {
    firstPitch: 'at 0-0',
    ahead: 'at 0-1',
    even: 'at 1-1',
    behind: 'when behind',
    threeBalls: 'at 3-0 or 3-1',
    twoStrikes: 'at 2 strikes',
    full: 'at 3-2',
};

export function getSingularNoun(type: PitchType): string {
    return type === 'OTHER' ? 'pitch' : PITCH_TYPE_LABELS[type].toLowerCase();
}

export function getPluralNoun(type: PitchType): string {
    return type === 'OTHER' ? 'pitches' : PITCH_TYPE_PLURALS[type];
}

/** Formats "4 of 6", or "64%" for a sample too large to read at a glance. */
export function formatEvidence(sample: Rate): string {
    return sample.total > MAX_PRINTED_SAMPLE_SIZE ? formatRate(sample) : formatSample(sample);
}

/** Formats "4 of 6 sliders" or "64% of sliders". */
export function formatTypeEvidence(sample: Rate, type: PitchType): string {
    return `${formatEvidence(sample)}${sample.total > MAX_PRINTED_SAMPLE_SIZE ? ' of' : ''} ${getPluralNoun(type)}`;
}
