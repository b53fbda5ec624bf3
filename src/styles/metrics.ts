export const MIN_TARGET_SIZE = 44;

export const SPACING = { tight: 4, inline: 8, list: 12, page: 16, section: 24, livePage: 10, liveGap: 6 };

export const RADIUS = { control: 8, card: 12, sheet: 16, pill: 999 };

/** The widest that a one-column page, a two-column page and a sheet grow on a tablet. */
export const MAX_WIDTH = { narrow: 680, wide: 1180, sheet: 520 };
