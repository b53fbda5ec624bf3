import meanBy from 'lodash/meanBy';
import { PITCH_TYPE_LABELS } from '../labels';
import type { Pitch } from '../model';
import { formatRate, formatSample } from '../rate';
import { compareRates, computeStrikeRate, listMeasuredFastballs } from '../statistics';

const RECENT_FASTBALL_COUNT = 5;
const MAX_BASELINE_FASTBALL_COUNT = 15;
const MIN_VELOCITY_DROP = 3;

const RECENT_PITCH_COUNT = 20;
const MIN_STRIKE_RATE_DROP = 0.35;

/** Compares the latest readings of the fastball type that he threw last with his first readings of that type. */
function describeVelocityDrop(pitches: readonly Pitch[]): string | null {
    const fastballs = listMeasuredFastballs(pitches);
    const type = fastballs.at(-1)?.type;
    const readings = fastballs.filter((pitch) => pitch.type === type);
    if (!type || readings.length < 2 * RECENT_FASTBALL_COUNT) return null;
    const baseline = readings.slice(0, -RECENT_FASTBALL_COUNT).slice(0, MAX_BASELINE_FASTBALL_COUNT);
    const drop = meanBy(baseline, 'velocity') - meanBy(readings.slice(-RECENT_FASTBALL_COUNT), 'velocity');
    return drop >= MIN_VELOCITY_DROP ? `Tiring? ${PITCH_TYPE_LABELS[type]} down ${Math.round(drop)} mph from earlier` : null;
}

function describeStrikeRateDrop(pitches: readonly Pitch[]): string | null {
    if (pitches.length < 2 * RECENT_PITCH_COUNT) return null;
    const earlier = computeStrikeRate(pitches.slice(0, -RECENT_PITCH_COUNT));
    const recent = computeStrikeRate(pitches.slice(-RECENT_PITCH_COUNT));
    const drop = compareRates(earlier, recent).difference;
    return drop >= MIN_STRIKE_RATE_DROP ? `Tiring? ${formatSample(recent)} strikes, ${formatRate(earlier)} earlier` : null;
}

/** Lists the signs of fatigue in `pitches`, which are one pitcher's pitches of one game, in order. */
export function listFatigueNotes(pitches: readonly Pitch[]): string[] {
    return [describeVelocityDrop(pitches), describeStrikeRateDrop(pitches)].filter((note) => note !== null);
}
