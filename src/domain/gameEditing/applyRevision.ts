import type { OutingLog } from '../database';
import { buildOutingLog, listEntries, replayGame } from '../game';
import type { Game, PlateAppearance } from '../model';
import { applyPlay } from './appearanceEdits';
import { getAppearanceSpans, type AppearanceSpan } from './appearanceSpans';
import type { LogRevision } from './gameEdit';
import { getForcedEnding, isOutcomeOfEnding, listRecountedPitches } from './recountAppearance';

/** Returns `records` with each of `replacements` in the position of the record that has its id. */
export function replaceRecords<Item extends { id: string }>(records: readonly Item[], replacements: readonly Item[]): Item[] {
    const replacementsById = new Map(replacements.map((record) => [record.id, record]));
    return records.map((record) => replacementsById.get(record.id) ?? record);
}

function listSpans(game: Game, log: OutingLog): AppearanceSpan[] {
    return [...getAppearanceSpans(replayGame(game, log).steps).values()];
}

/** Ball four or strike three decides the outcome when it is the appearance's last entry, and its first ending. */
function applyCountOutcome({ appearance, steps, lastStep }: AppearanceSpan): PlateAppearance {
    const ending = steps.find(getForcedEnding) === lastStep ? getForcedEnding(lastStep) : null;
    if (!ending || ending === 'inPlay' || isOutcomeOfEnding(appearance.outcome, ending)) return appearance;
    return applyPlay(appearance, ending, lastStep.before);
}

function getChargedPitcherId({ firstStep, lastStep: { before } }: AppearanceSpan, { outcome, pitcherId }: PlateAppearance): string {
    if (outcome === 'incomplete') return firstStep.before.pitcherId ?? pitcherId;
    return (outcome === 'BB' ? before.walkPitcherId : null) ?? before.pitcherId ?? pitcherId;
}

/** Writes `revision` to `log`, and derives the counts, count outcomes and charged pitchers of the appearances that it names. */
export function applyRevision(game: Game, log: OutingLog, revision: LogRevision): OutingLog {
    const { entries = listEntries(log), appearances = [], recounts = {} } = revision;
    const revisedLog = buildOutingLog(entries, [...log.plateAppearances, ...appearances]);
    if (appearances.length === 0) return revisedLog;

    const recountedPitches = listSpans(game, revisedLog).flatMap((span) => {
        const startCount = recounts[span.appearance.id];
        return startCount === undefined
            ? []
            : listRecountedPitches(span, startCount ?? span.precedingState ?? span.firstStep.before);
    });
    const recountedLog = { ...revisedLog, pitches: replaceRecords(revisedLog.pitches, recountedPitches) };

    const revisedPaIds = new Set(appearances.map(({ id }) => id));
    const derivedAppearances = listSpans(game, recountedLog)
        .filter((span) => revisedPaIds.has(span.appearance.id))
        .map((span) => {
            const appearance = span.appearance.id in recounts ? applyCountOutcome(span) : span.appearance;
            return { ...appearance, pitcherId: getChargedPitcherId(span, appearance) };
        });
    return { ...recountedLog, plateAppearances: replaceRecords(recountedLog.plateAppearances, derivedAppearances) };
}
