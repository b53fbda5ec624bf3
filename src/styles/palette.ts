import type { EntryResult } from '../domain/labels';
import type { PitchType } from '../domain/model';

/** A background with the text colour that reaches 4.5:1 on it. */
export interface ColorPair {
    readonly fill: string;
    readonly text: string;
}

export const WHITE = '#ffffff';

export const NAVY = {
    50: '#f0f4f8',
    100: '#d9e2ec',
    200: '#bcccdc',
    300: '#9fb3c8',
    400: '#829ab1',
    500: '#627d98',
    600: '#486581',
    700: '#334e68',
    800: '#243b53',
    900: '#0b1f3a',
};

export const GRAY = {
    50: '#f9fafb',
    100: '#f3f4f6',
    200: '#e5e7eb',
    300: '#d1d5db',
    400: '#9ca3af',
    500: '#6b7280',
    600: '#4b5563',
    700: '#374151',
    800: '#1f2937',
    900: '#111827',
};

const BLACK = '#030712';

export const PITCH_TYPE_COLORS: Record<PitchType, ColorPair> = {
    FB4: { fill: '#ef4444', text: BLACK },
    FB2: { fill: '#f97316', text: BLACK },
    CUT: { fill: '#f59e0b', text: BLACK },
    SL: { fill: '#3b82f6', text: BLACK },
    CB: { fill: '#8b5cf6', text: BLACK },
    CH: { fill: '#22c55e', text: BLACK },
    SPL: { fill: '#14b8a6', text: BLACK },
    KN: { fill: GRAY[500], text: WHITE },
    OTHER: { fill: GRAY[400], text: BLACK },
};

export const RESULT_COLORS: Record<EntryResult, ColorPair> = {
    ball: { fill: GRAY[300], text: BLACK },
    calledStrike: { fill: '#22c55e', text: BLACK },
    swingingStrike: { fill: '#ef4444', text: BLACK },
    foul: { fill: '#eab308', text: BLACK },
    hitByPitch: { fill: '#f97316', text: BLACK },
    inPlay: { fill: NAVY[600], text: WHITE },
};

export const OUTCOME_GROUP_COLORS = {
    hit: { fill: '#15803d', text: WHITE },
    out: { fill: '#c62828', text: WHITE },
    other: { fill: GRAY[600], text: WHITE },
} satisfies Record<string, ColorPair>;

/** On a zone grid, amber always means the called target. */
export const TARGET_COLORS: ColorPair = { fill: '#f5a623', text: BLACK };

export const PLATE_COLOR = '#4db6ac';

/** The scoreboard looks the same in both themes. */
export const SCOREBOARD_COLORS = {
    background: NAVY[600],
    inset: NAVY[700],
    divider: NAVY[500],
    emptyDot: NAVY[800],
    text: WHITE,
    mutedText: NAVY[50],
    ball: '#4ade80',
    strike: '#fca5a5',
    out: '#facc15',
    warningText: '#fde68a',
    normalChip: { fill: NAVY[800], text: WHITE },
    warningChip: { fill: '#f59e0b', text: BLACK },
    limitChip: { fill: '#c62828', text: WHITE },
};
