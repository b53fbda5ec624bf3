import { advanceCount, clampCount } from '../count';
import type { OutingLog, RecordContext } from '../database';
import {
    buildOutingLog,
    createGameEvent,
    createStartingOrder,
    getCurrentHitterId,
    getEntryPaId,
    getPlayEffect,
    isEventOfKind,
    isGameEvent,
    OPEN_APPEARANCE_FIELDS,
    replayGame,
    type GameEntry,
    type GameStep,
} from '../game';
import { getAppearanceSpans, type AppearanceSpan } from '../gameEditing';
import type { Game, GameEventPayload, Pitch, PlateAppearance } from '../model';

/** Exactly one of the two ids is set. */
interface RemovedPlayer {
    readonly hitterId?: string;
    readonly pitcherId?: string;
}

interface SpanRemoval {
    readonly span: AppearanceSpan;
    /** Null when the whole appearance is removed. */
    readonly keptAppearance: PlateAppearance | null;
    readonly keepsOutcome: boolean;
    /** Null when the hitter is the removed player. */
    readonly hitterId: string | null;
}

type Replacement = GameEntry | GameEventPayload;

/** An appearance that two pitchers shared stays with the other pitcher, who never inherits its outcome. */
function planSpanRemoval(span: AppearanceSpan, player: RemovedPlayer): SpanRemoval {
    const { appearance, pitches } = span;
    const { hitterId } = appearance;
    if (hitterId === player.hitterId) return { span, keptAppearance: null, keepsOutcome: false, hitterId: null };
    if (appearance.pitcherId !== player.pitcherId) return { span, keptAppearance: appearance, keepsOutcome: true, hitterId };
    const pitcherId = pitches.find((pitch) => pitch.pitcherId !== player.pitcherId)?.pitcherId;
    const keptAppearance = pitcherId ? { ...appearance, ...OPEN_APPEARANCE_FIELDS, pitcherId } : null;
    return { span, keptAppearance, keepsOutcome: false, hitterId };
}

/** Opening an appearance brings its hitter to bat. An event does that when the first entry is removed and nothing else will. */
function listOrderReplacements({ span, keptAppearance, hitterId }: SpanRemoval, game: Game): Replacement[] {
    const { order } = span.firstStep.before;
    const precedingOrder = span.precedingState?.order ?? createStartingOrder(game);
    const isOrderImplied =
        hitterId === null
            ? precedingOrder.lineupIndex === order.lineupIndex &&
              [null, span.appearance.hitterId].includes(getCurrentHitterId(precedingOrder))
            : keptAppearance !== null || span.lastStep.closesAppearance || getCurrentHitterId(precedingOrder) === hitterId;
    return isOrderImplied ? [] : [{ kind: 'hitterChange', order, previousBatter: null }];
}

function createRemovedPitch(pitch: Pitch, { before }: GameStep, { span }: SpanRemoval, player: RemovedPlayer): Replacement {
    return {
        kind: 'removedPitches',
        pitcherId: pitch.pitcherId === player.pitcherId ? null : pitch.pitcherId,
        pitchCount: 1,
        startsAppearance: pitch === span.pitches[0],
        situation: { inning: before.inning, outs: before.outs, runners: before.runners },
        ...clampCount(advanceCount(pitch, pitch.result)),
    };
}

function createCountCorrection({ after }: GameStep): GameEventPayload {
    return { kind: 'stateCorrection', correction: clampCount(after) };
}

/** Returns what takes the position of the entry of `step`, which is part of the appearance of `removal`. */
function listReplacements(step: GameStep, removal: SpanRemoval, player: RemovedPlayer): Replacement[] {
    const { entry, before, closesAppearance } = step;
    const { span, keptAppearance, keepsOutcome, hitterId } = removal;
    const replacements: Replacement[] = [];
    if (!isGameEvent(entry)) {
        const isRemoved = !keptAppearance || entry.pitcherId === player.pitcherId;
        replacements.push(isRemoved ? createRemovedPitch(entry, step, removal, player) : entry);
        if (isRemoved && closesAppearance && keepsOutcome) replacements.push({ kind: 'appearanceEnd', paId: span.appearance.id });
    } else if (closesAppearance ? keepsOutcome : keptAppearance) {
        replacements.push(entry);
    } else if (!closesAppearance) {
        replacements.push(createCountCorrection(step));
    }
    if (closesAppearance && !keepsOutcome) {
        const effect = getPlayEffect(span.appearance, before);
        replacements.push({ kind: 'removedAppearance', hitterId, inning: before.inning, outsBefore: before.outs, ...effect });
    }
    return replacements;
}

/** Appends `entry`, or merges it into the preceding entry when both are removed pitches of one pitcher and appearance. */
function appendEntry(entries: GameEntry[], entry: GameEntry): void {
    const last = entries.at(-1);
    const continuesRun = isEventOfKind(entry, 'removedPitches') && !entry.startsAppearance;
    if (continuesRun && isEventOfKind(last, 'removedPitches') && last.pitcherId === entry.pitcherId) {
        const pitchCount = last.pitchCount + entry.pitchCount;
        entries[entries.length - 1] = { ...last, pitchCount, balls: entry.balls, strikes: entry.strikes };
    } else {
        entries.push(entry);
    }
}

/** Replaces the pitches and appearances of `player` with anonymous events that fold to the same game states. */
export function anonymizeLog(game: Game, log: OutingLog, player: RemovedPlayer, context: RecordContext): OutingLog {
    const { steps } = replayGame(game, log);
    const removals = new Map([...getAppearanceSpans(steps)].map(([paId, span]) => [paId, planSpanRemoval(span, player)]));
    const entries: GameEntry[] = [];
    const appearances = new Map<string, PlateAppearance>();
    for (const step of steps) {
        const { entry, before } = step;
        const removal = removals.get(step.appearance?.id ?? '');
        if (!removal) {
            if (!isEventOfKind(entry, 'playCorrection') || removals.get(entry.correctedPaId)?.keepsOutcome) entries.push(entry);
            // A new starting count also replaces the current count unless a stored appearance is open.
            if (
                isEventOfKind(entry, 'startingCountChange') &&
                before.openAppearance &&
                !appearances.has(before.openAppearance.id)
            ) {
                entries.push(createGameEvent(game.id, createCountCorrection(step), context));
            }
            continue;
        }
        const { span, keptAppearance } = removal;
        const replacements = listReplacements(step, removal, player);
        if (step === span.firstStep) replacements.unshift(...listOrderReplacements(removal, game));
        for (const replacement of replacements) {
            const nextEntry = 'id' in replacement ? replacement : createGameEvent(game.id, replacement, context);
            appendEntry(entries, nextEntry);
            if (keptAppearance && getEntryPaId(nextEntry) && !appearances.has(keptAppearance.id)) {
                // The stored situation applies at the first remaining entry, which may follow a steal or a pickoff.
                const situation = { inning: before.inning, outsStart: before.outs, runners: before.runners };
                appearances.set(keptAppearance.id, { ...keptAppearance, ...situation });
            }
        }
    }
    return buildOutingLog(entries, [...appearances.values()]);
}
