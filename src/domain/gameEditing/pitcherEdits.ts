import takeWhile from 'lodash/takeWhile';
import { getRecord, type RecordContext } from '../database';
import {
    alignPitchesWithSide,
    createGameEvent,
    isEventOfKind,
    isGameEvent,
    type GameDraft,
    type GameEntry,
    type GameReplay,
    type GameStep,
} from '../game';
import type { Pitch, PlateAppearance } from '../model';
import { resolveBatterSide } from '../players';
import { getDefaultBatterSide } from './appearanceEdits';
import { getAppearanceSpan, getAppearanceSpans, getStepPosition, type AppearanceSpan } from './appearanceSpans';
import type { EditOf, LogRevision } from './gameEdit';

/** A range of entry indexes; `endIndex` is exclusive. */
interface EntryRange {
    readonly firstIndex: number;
    readonly endIndex: number;
}

/** Lists the consecutive pitches of one pitcher that include `pitch`. */
export function listStintPitches({ steps }: GameReplay, pitch: Pitch): Pitch[] {
    const pitches = steps.flatMap(({ entry }) => (isGameEvent(entry) ? [] : [entry]));
    const isSamePitcher = ({ pitcherId }: Pitch): boolean => pitcherId === pitch.pitcherId;
    const firstIndex = pitches.slice(0, pitches.indexOf(pitch)).findLastIndex((item) => !isSamePitcher(item)) + 1;
    return takeWhile(pitches.slice(firstIndex), isSamePitcher);
}

/** A switch hitter whose side followed from the wrong pitcher's arm takes the side against the right one. */
function alignSwitchHitter({ database }: GameDraft, span: AppearanceSpan, pitcherId: string): PlateAppearance {
    const { appearance } = span;
    const hitter = getRecord(database.hitters, appearance.hitterId);
    if (appearance.batterSide !== getDefaultBatterSide(database, span, hitter)) return appearance;
    return { ...appearance, batterSide: resolveBatterSide(hitter.bats, getRecord(database.pitchers, pitcherId).throws) };
}

/** Puts `pitcherId` on the mound for `range`, and rewrites the pitching changes so that every other entry keeps its pitcher. */
function assignPitcher(draft: GameDraft, range: EntryRange, pitcherId: string, context: RecordContext): LogRevision {
    const isInRange = (index: number): boolean => index >= range.firstIndex && index < range.endIndex;
    const assignedEntries: GameEntry[] = [];
    let moundPitcherId: string | null = null;
    for (const [index, { entry, after }] of draft.steps.entries()) {
        const entryPitcherId = isInRange(index) ? pitcherId : after.pitcherId;
        const isBoundary = index === range.firstIndex || index === range.endIndex;
        if (isBoundary && entryPitcherId !== moundPitcherId) {
            assignedEntries.push(createGameEvent(draft.game.id, { kind: 'pitcherChange', pitcherId: entryPitcherId }, context));
        }
        moundPitcherId = entryPitcherId;
        if (isEventOfKind(entry, 'pitcherChange') && (isBoundary || isInRange(index))) continue;
        assignedEntries.push(isInRange(index) && 'pitcherId' in entry ? { ...entry, pitcherId } : entry);
    }

    let entries: readonly GameEntry[] = assignedEntries;
    const appearances: PlateAppearance[] = [];
    for (const span of getAppearanceSpans(draft.steps).values()) {
        if (span.lastIndex < range.firstIndex || span.firstIndex >= range.endIndex) continue;
        const appearance = isInRange(span.firstIndex) ? alignSwitchHitter(draft, span, pitcherId) : span.appearance;
        entries = alignPitchesWithSide(entries, span.appearance, appearance);
        appearances.push(appearance);
    }
    return { entries, appearances };
}

export function movePitches(draft: GameDraft, edit: EditOf<'movePitches'>, context: RecordContext): LogRevision {
    const { steps } = draft;
    const firstPitchIndex = getStepPosition(draft, edit.firstPitchId).index;
    const lastPitchIndex = getStepPosition(draft, edit.lastPitchId).index;
    if (lastPitchIndex < firstPitchIndex) throw new RangeError(`lastPitchId "${edit.lastPitchId}" precedes firstPitchId.`);
    const isPlayed = steps.map(({ entry, appearance }) => appearance !== null || isEventOfKind(entry, 'removedPitches'));

    // The range extends over a pitching change directly before it, and over the events that follow its last pitch.
    const gapIndex = isPlayed.slice(0, firstPitchIndex).lastIndexOf(true) + 1;
    const changeOffset = steps.slice(gapIndex, firstPitchIndex).findLastIndex(({ entry }) => isEventOfKind(entry, 'pitcherChange'));
    const nextPlayedIndex = isPlayed.indexOf(true, lastPitchIndex + 1);
    const range = {
        firstIndex: changeOffset < 0 ? firstPitchIndex : gapIndex + changeOffset,
        endIndex: Math.min(getStintEndIndex(draft, lastPitchIndex), nextPlayedIndex < 0 ? steps.length : nextPlayedIndex),
    };
    return assignPitcher(draft, range, getRecord(draft.database.pitchers, edit.pitcherId).id, context);
}

/** Returns the index of the first entry after `entryIndex` that puts another pitcher on the mound. */
function getStintEndIndex({ steps }: GameReplay, entryIndex: number): number {
    const pitcherId = steps[entryIndex]?.after.pitcherId;
    return entryIndex + takeWhile(steps.slice(entryIndex), ({ after }) => after.pitcherId === pitcherId).length;
}

/** Removes the pitching change at `entryIndex`: `pitcherId`, who was on the mound before it, threw the whole stint. */
export function revertPitcherChange(draft: GameDraft, entryIndex: number, pitcherId: string, context: RecordContext): LogRevision {
    return assignPitcher(draft, { firstIndex: entryIndex, endIndex: getStintEndIndex(draft, entryIndex) }, pitcherId, context);
}

/** Returns the first pitch of the pitcher whom the pitching change of `step` brings in. */
export function findFirstStintPitch({ log }: GameDraft, { entry }: GameStep): Pitch | undefined {
    if (!isEventOfKind(entry, 'pitcherChange')) return undefined;
    const pitch = log.pitches.find(({ seq }) => seq > entry.afterPitchSeq);
    return pitch?.pitcherId === entry.pitcherId ? pitch : undefined;
}

/** Returns the replaced pitcher's first pitch of his last inning: the likeliest true position of a pitching change entered late. */
export function findEarlierChangePitch(draft: GameDraft, { entry }: GameStep): Pitch | undefined {
    if (!isEventOfKind(entry, 'pitcherChange')) return undefined;
    const lastPitch = draft.log.pitches.find(({ seq }) => seq === entry.afterPitchSeq);
    if (!lastPitch || lastPitch.pitcherId === entry.pitcherId) return undefined;
    const getInning = ({ paId }: Pitch): number => getAppearanceSpan(draft, paId).appearance.inning;
    return listStintPitches(draft, lastPitch).find((pitch) => getInning(pitch) === getInning(lastPitch));
}
