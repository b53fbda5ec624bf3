import type { OutingLog } from '../../domain/database';
import {
    buildOutingLog,
    createGameEvent,
    getCurrentHitterId,
    getEntryPaId,
    listEntries,
    replayGame,
    selectHitter,
    type GameEntry,
} from '../../domain/game';
import type { Game, GameEvent, GameEventPayload, PlateAppearance } from '../../domain/model';
import { sortBySituation } from './recordOrder';

/** Leaves room for the event kind within the 64 characters of an id. */
const ID_STEM_LENGTH = 48;

function createEvent({ id, gameId }: PlateAppearance, payload: GameEventPayload, timestamp: string): GameEvent {
    return createGameEvent(gameId, payload, { createId: () => `${id.slice(-ID_STEM_LENGTH)}:${payload.kind}`, timestamp });
}

/** Returns the events that lead from the end of `log` to the start of `appearance`. */
function listOpeningPayloads(game: Game, log: OutingLog, appearance: PlateAppearance): GameEventPayload[] {
    const { state } = replayGame(game, log);
    const { pitcherId, hitterId, inning, outsStart: outs, runners } = appearance;
    const payloads: GameEventPayload[] = [];
    if (state.pitcherId !== pitcherId) payloads.push({ kind: 'pitcherChange', pitcherId });
    if (state.openAppearance) payloads.push({ kind: 'appearanceEnd', paId: state.openAppearance.id });
    if (state.inning !== inning || state.outs !== outs || state.runners !== runners) {
        payloads.push({ kind: 'stateCorrection', correction: { inning, outs, runners } });
    }
    if (state.openAppearance || getCurrentHitterId(state.order) !== hitterId) {
        payloads.push({ kind: 'hitterChange', order: selectHitter(state.order, hitterId), previousBatter: null });
    }
    return payloads;
}

/**
 * Adds the `appearances` that have no entry in `log`, which cannot hold such an appearance. A finished one gets an
 * `appearanceEnd` event. The open one of an active game becomes the events that bring its hitter to bat.
 */
export function addUnchartedAppearances(
    game: Game,
    log: OutingLog,
    appearances: readonly PlateAppearance[],
    timestamp: string
): OutingLog {
    if (log.plateAppearances.length === appearances.length) return log;
    const chartedAppearances = new Set(log.plateAppearances);
    const precedingByPaId = new Map<string | null, PlateAppearance[]>();
    const pendingAppearances: PlateAppearance[] = [];
    for (const appearance of sortBySituation(appearances)) {
        if (chartedAppearances.has(appearance)) precedingByPaId.set(appearance.id, pendingAppearances.splice(0));
        else pendingAppearances.push(appearance);
    }
    const isLastOpen = game.status === 'active' && pendingAppearances.at(-1)?.outcome === 'incomplete';
    const openAppearance = isLastOpen ? pendingAppearances.pop() : undefined;

    const entries: GameEntry[] = [];
    let pitcherId: string | null = null;
    function appendAppearance(appearance: PlateAppearance): void {
        if (appearance.pitcherId !== pitcherId) {
            pitcherId = appearance.pitcherId;
            entries.push(createEvent(appearance, { kind: 'pitcherChange', pitcherId }, timestamp));
        }
        entries.push(createEvent(appearance, { kind: 'appearanceEnd', paId: appearance.id }, timestamp));
    }
    for (const entry of listEntries(log)) {
        precedingByPaId.get(getEntryPaId(entry))?.splice(0).forEach(appendAppearance);
        if ('pitcherId' in entry) pitcherId = entry.pitcherId;
        entries.push(entry);
    }
    pendingAppearances.forEach(appendAppearance);

    const closedLog = buildOutingLog(entries, appearances);
    if (!openAppearance) return closedLog;
    const payloads = listOpeningPayloads(game, closedLog, openAppearance);
    return buildOutingLog([...entries, ...payloads.map((payload) => createEvent(openAppearance, payload, timestamp))], appearances);
}
