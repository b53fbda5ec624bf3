import type { OutingLog } from '../database';
import type { GameEvent, Pitch, PlateAppearance } from '../model';

/** A game is one ordered list of pitches and events. */
export type GameEntry = Pitch | GameEvent;

export function isGameEvent(entry: GameEntry): entry is GameEvent {
    return 'kind' in entry;
}

export function isEventOfKind<Kind extends GameEvent['kind']>(
    entry: GameEntry | undefined,
    ...kinds: Kind[]
): entry is Extract<GameEvent, { kind: Kind }> {
    return entry !== undefined && isGameEvent(entry) && kinds.some((kind) => kind === entry.kind);
}

/** Returns the plate appearance that `entry` is part of, or null for an entry that only occurs during or between them. */
export function getEntryPaId(entry: GameEntry): string | null {
    return 'paId' in entry ? entry.paId : null;
}

/** Merges the pitches and events of `log` into their one order. */
export function listEntries({ pitches, events }: OutingLog): GameEntry[] {
    const entries: GameEntry[] = [];
    let eventIndex = 0;
    for (const pitch of pitches) {
        for (let event = events[eventIndex]; event && event.afterPitchSeq < pitch.seq; event = events[eventIndex]) {
            entries.push(event);
            eventIndex += 1;
        }
        entries.push(pitch);
    }
    return entries.concat(events.slice(eventIndex));
}

/**
 * The inverse of `listEntries`. Renumbers `entries` by position, orders `plateAppearances` by their first entry and drops
 * those with no entry. A later element of `plateAppearances` replaces an earlier one with the same id.
 */
export function buildOutingLog(entries: readonly GameEntry[], plateAppearances: readonly PlateAppearance[]): OutingLog {
    const pitches: Pitch[] = [];
    const events: GameEvent[] = [];
    const appearancesById = new Map(plateAppearances.map((appearance) => [appearance.id, appearance]));
    const usedAppearances = new Set<PlateAppearance>();
    for (const entry of entries) {
        if (isGameEvent(entry)) {
            const position = { seq: events.length + 1, afterPitchSeq: pitches.length };
            events.push(
                entry.seq === position.seq && entry.afterPitchSeq === position.afterPitchSeq ? entry : { ...entry, ...position }
            );
        } else {
            pitches.push(entry.seq === pitches.length + 1 ? entry : { ...entry, seq: pitches.length + 1 });
        }
        const appearance = appearancesById.get(getEntryPaId(entry) ?? '');
        if (appearance) usedAppearances.add(appearance);
    }
    return { pitches, plateAppearances: [...usedAppearances], events };
}
