import isMatch from 'lodash/isMatch';
import type { OutingLog } from '../database';
import { isPlayPossible, PLAY_LABELS, replayGame, resolvePlay, type PlayKind } from '../game';
import type { Game, PlateAppearance } from '../model';
import { applyPlay } from './appearanceEdits';
import { getAppearanceSpan, getAppearanceSpans, type AppearanceSpan } from './appearanceSpans';
import { replaceRecords } from './applyRevision';
import { listOutProblems } from './outProblems';

type Spans = ReadonlyMap<string, AppearanceSpan>;

interface Propagation {
    readonly log: OutingLog;
    /** Whether an appearance moved to another inning, or a play became impossible and was replaced by its plain outcome. */
    readonly hasConflict: boolean;
}

const PLAY_KINDS = Object.keys(PLAY_LABELS) as PlayKind[];

function hasSamePlay(first: PlateAppearance, { outcome, outsOnPlay, runsOnPlay, runnersAfter }: PlateAppearance): boolean {
    return isMatch(first, { outcome, outsOnPlay, runsOnPlay, runnersAfter });
}

/** Returns the play whose defaults are stored on the appearance, or undefined when its effect was corrected or never stored. */
export function inferPlayKind({ appearance, lastStep: { before } }: AppearanceSpan): PlayKind | undefined {
    return PLAY_KINDS.find((kind) => isPlayPossible(kind, before) && isMatch(appearance, resolvePlay(kind, before)));
}

function getFoldedSituation({ precedingState: state }: AppearanceSpan): Partial<PlateAppearance> {
    return state ? { inning: state.inning, outsStart: state.outs, runners: state.runners } : {};
}

/** Gives each appearance in `alignedPaIds` its folded situation, and resolves each default play whose situation changed again. */
function alignAppearances(game: Game, editedLog: OutingLog, previousSpans: Spans, alignedPaIds: ReadonlySet<string>): Propagation {
    let log = editedLog;
    let replay = replayGame(game, log);
    let hasConflict = false;
    let firstInning: number | undefined;
    const writeAppearance = (appearance: PlateAppearance): AppearanceSpan => {
        log = { ...log, plateAppearances: replaceRecords(log.plateAppearances, [appearance]) };
        replay = replayGame(game, log);
        return getAppearanceSpan(replay, appearance.id);
    };
    for (const [paId, editedSpan] of getAppearanceSpans(replay.steps)) {
        let span = getAppearanceSpan(replay, paId);
        const situation = getFoldedSituation(span);
        if (alignedPaIds.has(paId) && !isMatch(span.appearance, situation)) {
            const changesInning = situation.inning !== span.appearance.inning;
            hasConflict ||= changesInning;
            firstInning ??= situation.inning;
            // An appearance changes inning only to follow the first one that is aligned.
            if (changesInning && situation.inning !== firstInning) break;
            span = writeAppearance({ ...span.appearance, ...situation });
        }
        const previousSpan = previousSpans.get(paId);
        const source = previousSpan && hasSamePlay(previousSpan.appearance, span.appearance) ? previousSpan : editedSpan;
        const { outs, runners } = span.lastStep.before;
        const play = isMatch(source.lastStep.before, { outs, runners }) ? undefined : inferPlayKind(source);
        if (!play) continue;
        const isPossible = isPlayPossible(play, { outs, runners });
        hasConflict ||= !isPossible;
        writeAppearance(applyPlay(span.appearance, isPossible ? play : span.appearance.outcome, { outs, runners }));
    }
    return { log, hasConflict };
}

/** Removes each play correction whose appearance has another play now, because undo would restore an unrelated effect. */
function removeStaleCorrections(log: OutingLog, previousSpans: Spans): OutingLog {
    const events = log.events.filter((event) => {
        if (event.kind !== 'playCorrection') return true;
        const appearance = log.plateAppearances.find(({ id }) => id === event.correctedPaId);
        return appearance !== undefined && hasSamePlay(appearance, previousSpans.get(appearance.id)?.appearance ?? appearance);
    });
    return events.length === log.events.length
        ? log
        : { ...log, events: events.map((event, index) => ({ ...event, seq: index + 1 })) };
}

/**
 * Propagates the outs and runners of an edit to the appearances that followed from the fold in `previousSpans`, if that
 * leaves every appearance in its inning and every play possible. Otherwise only `realignedPaIds` follow the fold, and the
 * first contradiction is reported as a problem.
 */
export function propagateSituations(
    game: Game,
    log: OutingLog,
    previousSpans: Spans,
    realignedPaIds: readonly string[]
): OutingLog {
    const minimalLog = alignAppearances(game, log, previousSpans, new Set(realignedPaIds)).log;
    const alignedSpans = [...previousSpans.values()].filter((span) => isMatch(span.appearance, getFoldedSituation(span)));
    const full = alignAppearances(game, minimalLog, new Map(), new Set(alignedSpans.map(({ appearance }) => appearance.id)));
    const countOutProblems = (candidate: OutingLog): number => listOutProblems(replayGame(game, candidate)).length;
    const isAccepted = full.log !== minimalLog && !full.hasConflict && countOutProblems(full.log) <= countOutProblems(minimalLog);
    return removeStaleCorrections(isAccepted ? full.log : minimalLog, previousSpans);
}
