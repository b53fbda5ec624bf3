import { getRecord, type RecordContext } from '../database';
import {
    getEntryResult,
    isGameEvent,
    listEntries,
    OPEN_APPEARANCE_FIELDS,
    type GameDraft,
    type GameState,
    type GameStep,
    type PlayKind,
} from '../game';
import { pitchSchema, type Pitch, type PlateAppearance } from '../model';
import { assertPitchTypeAllowed, toStoredResult } from '../pitches';
import { getDefaultBatterSide } from './appearanceEdits';
import { findNextSpan, getAppearanceSpan, getStepPosition, type AppearanceSpan } from './appearanceSpans';
import type { EditOf, GameEdit, LogRevision, PitchDetails } from './gameEdit';
import { getCountedResult, getOwnStartCount } from './recountAppearance';

function applyPitchDetails({ database }: GameDraft, pitch: Pitch, details: Partial<PitchDetails>): Pitch {
    const { type = pitch.type, result = pitch.result } = details;
    const { arsenal } = getRecord(database.pitchers, pitch.pitcherId);
    if (type !== pitch.type) assertPitchTypeAllowed(type, arsenal);
    return pitchSchema.parse({ ...pitch, ...details, result: toStoredResult(result) });
}

/** An inserted pitch takes the time of its neighbour, so that a correction on a later day does not read as a suspension. */
function getInsertionTime({ steps }: GameDraft, entryIndex: number, context: RecordContext): string {
    const isPitchStep = ({ entry }: GameStep): boolean => !isGameEvent(entry);
    return (steps.slice(entryIndex).find(isPitchStep) ?? steps.findLast(isPitchStep))?.entry.createdAt ?? context.timestamp;
}

/** `buildOutingLog` assigns the pitch its `seq`, and the recount its count. */
function createPitch(
    draft: GameDraft,
    owner: Pick<Pitch, 'paId' | 'pitcherId' | 'createdAt'>,
    details: PitchDetails,
    context: RecordContext
): Pitch {
    const identity = { id: context.createId(), bullpenSessionId: null, ...owner };
    return applyPitchDetails(
        draft,
        { ...details, ...identity, type: 'OTHER', result: 'ball', seq: 1, balls: 0, strikes: 0 },
        details
    );
}

export function getEndingPlay({ result, play }: Partial<PitchDetails>): PlayKind | undefined {
    return result === 'hitByPitch' ? 'HBP' : play;
}

function createEndingEdit(entryId: string, details: Partial<PitchDetails>): GameEdit | undefined {
    const play = getEndingPlay(details);
    return play && { kind: 'endAppearanceAt', entryId, play, contact: details.contact };
}

/**
 * Returns the revision of `span` after its count changed. `losesEnding` says that the entry which ended it no longer does.
 * The outcome then stays and is reported as a problem, except for the hitter at bat in a live game, who bats on, and for a
 * hit batter, whose outcome would otherwise pass to another ball.
 */
export function reviseCount(draft: GameDraft, span: AppearanceSpan, losesEnding: boolean): LogRevision {
    const { appearance } = span;
    const isLatestAtBat = draft.game.status === 'active' && !findNextSpan(draft, span);
    const reopens = losesEnding && (isLatestAtBat || appearance.outcome === 'HBP');
    return {
        appearances: [reopens ? { ...appearance, ...OPEN_APPEARANCE_FIELDS } : appearance],
        recounts: { [appearance.id]: getOwnStartCount(span) },
    };
}

export function changePitch(draft: GameDraft, { pitchId, details }: EditOf<'changePitch'>): LogRevision {
    const { step, index } = getStepPosition(draft, pitchId);
    const pitch = step.entry;
    if (isGameEvent(pitch)) throw new TypeError(`pitchId "${pitchId}" names an event.`);
    const span = getAppearanceSpan(draft, pitch.paId);
    const entries = listEntries(draft.log);
    entries[index] = applyPitchDetails(draft, pitch, details);
    const isResultChanged = details.result !== undefined && details.result !== getEntryResult(pitch, span);
    if (!isResultChanged) return { entries, nextEdit: details.play && createEndingEdit(pitchId, details) };
    return { entries, nextEdit: createEndingEdit(pitchId, details), ...reviseCount(draft, span, step.closesAppearance) };
}

/** Returns the entry index, the thrower and the situation of a pitch that is inserted at `pitchIndex` of `span`. */
export function getInsertionPoint(
    span: AppearanceSpan,
    pitchIndex: number
): { entryIndex: number; pitcherId: string; state: GameState } {
    const { steps, appearance, firstIndex } = span;
    const nextStep = steps.find(({ entry }) => entry === span.pitches[pitchIndex]);
    const lastCountedStep = steps.findLast((step) => step.appearance === appearance && getCountedResult(step.entry));
    const neighbor = nextStep ?? lastCountedStep ?? span.firstStep;
    return {
        entryIndex: firstIndex + steps.indexOf(neighbor) + Number(!nextStep && lastCountedStep !== undefined),
        pitcherId: neighbor.before.pitcherId ?? appearance.pitcherId,
        state: neighbor.before,
    };
}

export function insertPitch(
    draft: GameDraft,
    { paId, pitchIndex, details }: EditOf<'insertPitch'>,
    context: RecordContext
): LogRevision {
    const span = getAppearanceSpan(draft, paId);
    const { entryIndex, pitcherId } = getInsertionPoint(span, pitchIndex);
    const pitch = createPitch(
        draft,
        { paId, pitcherId, createdAt: getInsertionTime(draft, entryIndex, context) },
        details,
        context
    );
    const entries = listEntries(draft.log);
    entries.splice(entryIndex, 0, pitch);
    const losesEnding = entryIndex > span.lastIndex && span.appearance.outcome === 'HBP';
    return { entries, nextEdit: createEndingEdit(pitch.id, details), ...reviseCount(draft, span, losesEnding) };
}

export function insertAppearance(
    draft: GameDraft,
    { paId, hitterId, details }: EditOf<'insertAppearance'>,
    context: RecordContext
): LogRevision {
    const { database, log } = draft;
    const span = getAppearanceSpan(draft, paId);
    const { pitcherId } = span.pitches[0] ?? span.appearance;
    const batterSide = getDefaultBatterSide(database, span, getRecord(database.hitters, hitterId));
    const id = context.createId();
    const appearance: PlateAppearance = { ...span.appearance, ...OPEN_APPEARANCE_FIELDS, id, hitterId, batterSide, pitcherId };
    const pitch = createPitch(
        draft,
        { paId: id, pitcherId, createdAt: getInsertionTime(draft, span.firstIndex, context) },
        details,
        context
    );
    const entries = listEntries(log);
    entries.splice(span.firstIndex, 0, pitch);
    return {
        entries,
        appearances: [appearance],
        recounts: { [id]: span.firstStep.before.startingCount },
        nextEdit: createEndingEdit(pitch.id, details),
    };
}
