import type { Bats, BattedBallType, ContactQuality, Outcome, Pitch, PitchCall, PitchResult, PitchType, Side } from './model';
import { formatShortZone, formatZone } from './zones';

export const PITCH_TYPE_LABELS: Record<PitchType, string> = {
    FB4: 'Fastball',
    FB2: 'Two-seam',
    CUT: 'Cutter',
    SL: 'Slider',
    CB: 'Curveball',
    CH: 'Change-up',
    SPL: 'Splitter',
    KN: 'Knuckleball',
    OTHER: 'Other',
};

/** Lower-case plurals for sentences: "4 of 6 sliders". */
export const PITCH_TYPE_PLURALS: Record<PitchType, string> = {
    FB4: 'fastballs',
    FB2: 'two-seamers',
    CUT: 'cutters',
    SL: 'sliders',
    CB: 'curveballs',
    CH: 'change-ups',
    SPL: 'splitters',
    KN: 'knuckleballs',
    OTHER: 'other pitches',
};

/** A result as the user enters and reads it. `hitByPitch` is stored as a `ball` that closes its appearance as HBP. */
export type EntryResult = PitchResult | 'hitByPitch';
export const ENTRY_RESULTS: readonly EntryResult[] = ['ball', 'calledStrike', 'swingingStrike', 'foul', 'hitByPitch', 'inPlay'];

export const RESULT_LABELS: Record<EntryResult, string> = {
    ball: 'Ball',
    calledStrike: 'Called strike',
    swingingStrike: 'Swinging strike',
    foul: 'Foul',
    hitByPitch: 'Hit by pitch',
    inPlay: 'In play',
};

export const SHORT_RESULT_LABELS: Record<EntryResult, string> = {
    ...RESULT_LABELS,
    calledStrike: 'Called',
    swingingStrike: 'Swing',
    hitByPitch: 'HBP',
};

export const OUTCOME_LABELS: Record<Outcome, string> = {
    K: 'Strikeout',
    BB: 'Walk',
    HBP: 'Hit by pitch',
    '1B': 'Single',
    '2B': 'Double',
    '3B': 'Triple',
    HR: 'Home run',
    out: 'Out',
    ROE: 'Reached on error',
    incomplete: 'Not finished',
};

export const CONTACT_QUALITY_LABELS: Record<ContactQuality, string> = { weak: 'Weak', medium: 'Medium', hard: 'Hard' };

export const BATTED_BALL_LABELS: Record<BattedBallType, string> = {
    groundBall: 'Ground',
    lineDrive: 'Line',
    flyBall: 'Fly',
    popUp: 'Pop',
    bunt: 'Bunt',
};

export const HAND_LABELS: Record<Bats, string> = { L: 'Left', R: 'Right', S: 'Switch' };

export const VERSUS_SIDE_LABELS: Record<Side, string> = { L: 'vs Left', R: 'vs Right' };

export function describeBats(bats: Bats): string {
    return bats === 'S' ? 'Switch hitter' : `Bats ${HAND_LABELS[bats].toLowerCase()}`;
}

export function formatBattingSide(side: Side): string {
    return `Batting ${HAND_LABELS[side].toLowerCase()}`;
}

/** Formats "Slider low-away off", or "Slider" for a null `zone`. */
export function formatShortPitchCall({ type, zone }: Pick<Pitch, 'type' | 'zone'>): string {
    return zone === null ? PITCH_TYPE_LABELS[type] : `${PITCH_TYPE_LABELS[type]} ${formatShortZone(zone)}`;
}

export function formatPitchCall({ type, zone }: PitchCall): string {
    return `${PITCH_TYPE_LABELS[type]} ${formatZone(zone)}`;
}

/** Formats "Slider low-away, swinging strike, 78 mph". */
export function describePitch({ type, zone, velocity }: Pitch, result: EntryResult): string {
    const call = zone === null ? PITCH_TYPE_LABELS[type] : formatPitchCall({ type, zone });
    return `${call}, ${RESULT_LABELS[result].toLowerCase()}${velocity === null ? '' : `, ${Math.round(velocity)} mph`}`;
}

/** Formats "3,400". */
export function formatInteger(value: number): string {
    return value < 1000 ? String(value) : value.toLocaleString('en-US');
}

/** Formats "1 pitch" or "3 pitches". `plural` defaults to `singular` plus "s". */
export function formatQuantity(quantity: number, singular: string, plural = `${singular}s`): string {
    return `${formatInteger(quantity)} ${quantity === 1 ? singular : plural}`;
}

export function formatPitchQuantity(pitchCount: number): string {
    return formatQuantity(pitchCount, 'pitch', 'pitches');
}

/** The arguments of `formatQuantity`. */
export type Quantity = Parameters<typeof formatQuantity>;

/** Formats "41 pitches, 9 at-bats and 1 note", without the zero quantities. Returns null when all are zero. */
export function formatQuantities(quantities: readonly Quantity[]): string | null {
    const texts = quantities.filter(([quantity]) => quantity > 0).map((quantity) => formatQuantity(...quantity));
    const lastText = texts.pop() ?? null;
    return texts.length === 0 ? lastText : `${texts.join(', ')} and ${lastText}`;
}

export function formatOrdinal(position: number): string {
    const isTeen = Math.floor(position / 10) % 10 === 1;
    return `${position}${(!isTeen && ['th', 'st', 'nd', 'rd'][position % 10]) || 'th'}`;
}
