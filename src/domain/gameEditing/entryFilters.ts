import { isEventOfKind, type GameEntry, type GameStep } from '../game';

/** Whether `entry` stands for records that were deleted with a player. */
export function isAnonymousEntry(entry: GameEntry | undefined): boolean {
    return isEventOfKind(entry, 'removedPitches', 'removedAppearance');
}

/** Anonymous entries are permanent, and so is a pitching change that lacks a stored pitcher before or after it. */
export function isEntryDeletable({ entry, before }: GameStep): boolean {
    if (isEventOfKind(entry, 'pitcherChange')) return before.pitcherId !== null && entry.pitcherId !== null;
    return !isAnonymousEntry(entry);
}
