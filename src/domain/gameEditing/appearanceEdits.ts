import { findRecord, getRecord, type Database, type RecordContext } from '../database';
import {
    advanceOrder,
    alignPitchesWithSide,
    createGameEvent,
    createSlotHitter,
    getCurrentHitterId,
    getEntryPaId,
    isEventOfKind,
    listEntries,
    OPEN_APPEARANCE_FIELDS,
    resolvePlay,
    selectHitter,
    type BaseOutState,
    type GameDraft,
    type GameEntry,
    type GameReplay,
    type PlayKind,
} from '../game';
import { plateAppearanceSchema, type Hitter, type Outcome, type PlateAppearance, type Side } from '../model';
import { resolveBatterSide } from '../players';
import { findNextSpan, getAppearanceSpan, getStepPosition, type AppearanceSpan } from './appearanceSpans';
import { isAnonymousEntry } from './entryFilters';
import type { EditOf, LogRevision } from './gameEdit';
import { getCountedResult, getForcedEnding, getOwnStartCount, isOutcomeOfEnding } from './recountAppearance';

/** Returns `appearance` ended by `play` from `state`. Only a ball in play keeps its contact. */
export function applyPlay(appearance: PlateAppearance, play: PlayKind, state: BaseOutState): PlateAppearance {
    const openAppearance = { ...appearance, ...OPEN_APPEARANCE_FIELDS };
    if (play === 'incomplete') return openAppearance;
    const resolvedPlay = resolvePlay(play, state);
    return { ...(isOutcomeOfEnding(resolvedPlay.outcome, 'inPlay') ? appearance : openAppearance), ...resolvedPlay };
}

/** Returns the side from which `hitter` bats against the first pitcher of `span`. */
export function getDefaultBatterSide({ pitchers }: Pick<Database, 'pitchers'>, span: AppearanceSpan, hitter: Hitter): Side {
    return resolveBatterSide(hitter.bats, getRecord(pitchers, (span.pitches[0] ?? span.appearance).pitcherId).throws);
}

function assignEntry(entry: GameEntry, fromPaId: string, paId: string): GameEntry {
    return 'paId' in entry && entry.paId === fromPaId ? { ...entry, paId } : entry;
}

/** Makes the batter events in an index range agree that `hitterId` is at bat, so that neither replay nor undo restores another. */
function alignBatterEvents(entries: readonly GameEntry[], firstIndex: number, endIndex: number, hitterId: string): GameEntry[] {
    return entries.flatMap((entry, index): GameEntry[] => {
        if (index < firstIndex || index >= endIndex) return [entry];
        if (isEventOfKind(entry, 'batterSideChange')) return [];
        if (!isEventOfKind(entry, 'hitterChange')) return [entry];
        return [{ ...entry, order: selectHitter(entry.order, hitterId), previousBatter: null }];
    });
}

/** Returns the index after the last entry that occurred while the appearance of `span` was open. */
function getEndIndex({ steps }: GameReplay, { appearance }: AppearanceSpan): number {
    return steps.findLastIndex(({ before }) => before.openAppearance === appearance) + 1;
}

/** Whether the appearance of `span` needs an `appearanceEnd` event once it has `outcome`. */
function needsEndEvent(replay: GameReplay, span: AppearanceSpan, outcome: Outcome): boolean {
    // The last appearance of a game stays open. Any other unfinished one is closed, so that the order still advances.
    if (outcome === 'incomplete') return findNextSpan(replay, span) !== undefined;
    const ending = span.steps.map(getForcedEnding).findLast(Boolean);
    return isEventOfKind(span.lastStep.entry, 'appearanceEnd') && !(ending && isOutcomeOfEnding(outcome, ending));
}

export function changeOutcome(draft: GameDraft, { paId, play }: EditOf<'changeOutcome'>, context: RecordContext): LogRevision {
    const span = getAppearanceSpan(draft, paId);
    if (play === 'incomplete' && !span.lastStep.closesAppearance) return {};
    const appearance = applyPlay(span.appearance, play, span.lastStep.before);
    const entries = listEntries(draft.log);
    const hasEndEvent = isEventOfKind(span.lastStep.entry, 'appearanceEnd');
    if (hasEndEvent !== needsEndEvent(draft, span, appearance.outcome)) {
        if (hasEndEvent) entries.splice(span.lastIndex, 1);
        else entries.splice(span.lastIndex + 1, 0, createGameEvent(draft.game.id, { kind: 'appearanceEnd', paId }, context));
    }
    return { entries, appearances: [appearance] };
}

export function changePlayDetails(draft: GameDraft, { paId, details }: EditOf<'changePlayDetails'>): LogRevision {
    return { appearances: [plateAppearanceSchema.parse({ ...getAppearanceSpan(draft, paId).appearance, ...details })] };
}

export function changeBatter(draft: GameDraft, { paId, hitterId, batterSide }: EditOf<'changeBatter'>): LogRevision {
    const span = getAppearanceSpan(draft, paId);
    const hitter = getRecord(draft.database.hitters, hitterId);
    const appearance = {
        ...span.appearance,
        hitterId,
        batterSide: batterSide ?? getDefaultBatterSide(draft.database, span, hitter),
    };
    const entries = alignBatterEvents(listEntries(draft.log), span.firstIndex, getEndIndex(draft, span), hitterId);
    return { entries: alignPitchesWithSide(entries, span.appearance, appearance), appearances: [appearance] };
}

export function endAppearanceAt(
    draft: GameDraft,
    { entryId, play, contact }: EditOf<'endAppearanceAt'>,
    context: RecordContext
): LogRevision {
    const { database, game, log } = draft;
    const { step, index } = getStepPosition(draft, entryId);
    const span = getAppearanceSpan(draft, getEntryPaId(step.entry));
    const { appearance } = span;
    const isLaterEntry = (entry: GameEntry, entryIndex: number): boolean =>
        entryIndex > index && getEntryPaId(entry) === appearance.id;
    const storedEntries = listEntries(log);
    if (!storedEntries.filter(isLaterEntry).some(getCountedResult)) {
        const entries = storedEntries.filter((entry, entryIndex) => !isLaterEntry(entry, entryIndex));
        return { entries, appearances: [applyPlay({ ...appearance, ...contact }, play, step.before)] };
    }

    // The later part keeps the id, because it keeps the outcome that events may reference.
    const firstPart = applyPlay(
        { ...appearance, ...OPEN_APPEARANCE_FIELDS, ...contact, id: context.createId() },
        play,
        step.before
    );
    const nextOrder = advanceOrder(step.before.order);
    const knownHitter = findRecord(database.hitters, getCurrentHitterId(nextOrder));
    const hitter = knownHitter ?? createSlotHitter(game, nextOrder.lineupIndex, appearance.batterSide, context);
    const laterPart = { ...appearance, hitterId: hitter.id, batterSide: getDefaultBatterSide(database, span, hitter) };
    const splitEntries = storedEntries.map((entry, entryIndex) =>
        entryIndex <= index ? assignEntry(entry, appearance.id, firstPart.id) : entry
    );
    const alignedEntries = alignBatterEvents(splitEntries, index, getEndIndex(draft, span), hitter.id);
    return {
        entries: alignPitchesWithSide(alignedEntries, appearance, laterPart),
        appearances: [firstPart, laterPart],
        recounts: { [laterPart.id]: null },
        realignedPaIds: [laterPart.id],
        createdHitter: knownHitter ? undefined : hitter,
    };
}

/** Returns the appearance that `joinNextAppearance` would add to `span`: the next one, if the first could have lasted until it. */
export function findJoinableSpan(replay: GameReplay, span: AppearanceSpan): AppearanceSpan | undefined {
    const nextSpan = findNextSpan(replay, span);
    const isSeparated = replay.steps
        .slice(span.lastIndex + 1, nextSpan?.firstIndex)
        .some(({ entry, before, after }) => isAnonymousEntry(entry) || before.inning !== after.inning);
    return isSeparated ? undefined : nextSpan;
}

export function joinNextAppearance(draft: GameDraft, { paId }: EditOf<'joinNextAppearance'>): LogRevision {
    const span = getAppearanceSpan(draft, paId);
    const nextSpan = findJoinableSpan(draft, span);
    if (!nextSpan) throw new RangeError(`No appearance directly follows paId "${paId}".`);
    const { hitterId, batterSide, inning, outsStart, runners } = span.appearance;
    const appearance = { ...nextSpan.appearance, hitterId, batterSide, inning, outsStart, runners };
    const alignedEntries = alignBatterEvents(listEntries(draft.log), span.lastIndex, getEndIndex(draft, nextSpan), hitterId);
    const entries = alignPitchesWithSide(alignedEntries, nextSpan.appearance, appearance)
        .filter((entry) => !(isEventOfKind(entry, 'appearanceEnd') && entry.paId === paId))
        .map((entry) => assignEntry(entry, paId, appearance.id));
    return { entries, appearances: [appearance], recounts: { [appearance.id]: getOwnStartCount(span) } };
}
