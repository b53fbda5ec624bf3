import type { RecordContext } from '../database';
import type { Game, Hitter, PlateAppearance, Side } from '../model';
import { mirrorPitch } from '../pitches';
import { formatSlotName } from '../players';
import { isGameEvent, type GameEntry } from './entries';

/** The values of the result fields while a plate appearance is open. */
export const OPEN_APPEARANCE_FIELDS = {
    outcome: 'incomplete',
    outsOnPlay: null,
    runsOnPlay: 0,
    runnersAfter: null,
    contactQuality: null,
    battedBallType: null,
    fieldLocation: null,
} as const satisfies Partial<PlateAppearance>;

/** Creates the record of a hitter who is known only by `lineupIndex`. */
export function createSlotHitter(game: Game, lineupIndex: number, bats: Side, context: RecordContext): Hitter {
    return {
        id: context.createId(),
        name: formatSlotName(lineupIndex),
        teamName: game.opponent,
        bats,
        createdAt: context.timestamp,
        jerseyNumber: '',
        archived: false,
    };
}

/** Mirrors the pitches of an appearance whose batting side changed, so that they stay where the user tapped them. */
export function alignPitchesWithSide(
    entries: readonly GameEntry[],
    previous: PlateAppearance,
    next: PlateAppearance
): readonly GameEntry[] {
    if (previous.batterSide === next.batterSide) return entries;
    return entries.map((entry) => (!isGameEvent(entry) && entry.paId === next.id ? mirrorPitch(entry) : entry));
}
