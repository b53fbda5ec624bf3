import { advanceCount, clampCount, type Count } from '../count';
import type { OutingLog } from '../database';
import type { Game, GameEvent, Pitch, PlateAppearance } from '../model';
import { fillCurrentSlot, selectHitter } from './battingOrder';
import { getEntryPaId, isGameEvent, listEntries, type GameEntry } from './entries';
import { applyPlayEffect, completeAppearance, createInitialState, endInning, type GameState } from './gameState';
import { getPlayEffect } from './plays';

export interface GameStep {
    readonly entry: GameEntry;
    /** The plate appearance that `entry` is part of. */
    readonly appearance: PlateAppearance | null;
    readonly closesAppearance: boolean;
    /** The situation in which `entry` occurred, after the values stored on it and on `appearance` are applied. */
    readonly before: GameState;
    readonly after: GameState;
}

export interface GameReplay {
    readonly steps: readonly GameStep[];
    /** The state after the last entry. */
    readonly state: GameState;
}

/** The counts are 2-0, 2-1, 3-0, 3-1 and 3-2. */
function isWalkChargedToDepartingPitcher({ balls, strikes }: Count): boolean {
    return balls >= 2 && balls > strikes;
}

function openAppearance(state: GameState, appearance: PlateAppearance): GameState {
    return {
        ...state,
        inning: appearance.inning,
        outs: appearance.outsStart,
        runners: appearance.runners,
        order: selectHitter(state.order, appearance.hitterId),
        openAppearance: appearance,
    };
}

function applyStoredPitchValues(state: GameState, { balls, strikes, pitcherId }: Pitch): GameState {
    const isUnchanged = state.balls === balls && state.strikes === strikes && state.pitcherId === pitcherId;
    return isUnchanged ? state : { ...state, balls, strikes, pitcherId };
}

function applyEvent(state: GameState, event: GameEvent): GameState {
    switch (event.kind) {
        case 'runnerChange':
            return applyPlayEffect(state, event);
        case 'pitcherChange':
            return {
                ...state,
                pitcherId: event.pitcherId,
                walkPitcherId: state.walkPitcherId ?? (isWalkChargedToDepartingPitcher(state) ? state.pitcherId : null),
            };
        case 'hitterChange':
            return { ...state, order: event.order, selectedBatterSide: null };
        case 'batterSideChange':
            return { ...state, selectedBatterSide: event.batterSide };
        case 'automaticCall':
            return { ...state, ...clampCount(advanceCount(state, event.call)) };
        case 'stateCorrection': {
            const nextState = { ...state, ...event.correction };
            const addedOutCount = nextState.inning === state.inning ? nextState.outs - state.outs : 0;
            return { ...nextState, recordedOutCount: state.recordedOutCount + addedOutCount };
        }
        case 'startingCountChange': {
            const startingCount = { balls: event.balls, strikes: event.strikes };
            return { ...state, startingCount, ...(state.openAppearance ? {} : startingCount) };
        }
        case 'inningEnd':
            return endInning(state);
        case 'gameResumed':
            return { ...state, date: event.date };
        case 'removedPitches':
            return { ...state, ...event.situation, pitcherId: event.pitcherId, balls: event.balls, strikes: event.strikes };
        case 'removedAppearance': {
            const order = event.hitterId ? selectHitter(state.order, event.hitterId) : fillCurrentSlot(state.order, null);
            return completeAppearance({ ...state, order, inning: event.inning, outs: event.outsBefore }, event);
        }
        case 'appearanceEnd':
        case 'playCorrection':
            // Their effects are stored on the plate appearance.
            return state;
    }
}

/**
 * Folds the entries of `log` into the count, outs, runners, score and batting order.
 *
 * The count stored on a pitch and the situation stored on a plate appearance override the folded values, so an edit to one
 * appearance never changes another. An appearance with an outcome closes at its last entry.
 */
export function replayGame(game: Game, log: OutingLog): GameReplay {
    const entries = listEntries(log);
    const appearancesById = new Map<string | null, PlateAppearance>(log.plateAppearances.map((item) => [item.id, item]));
    const lastEntryByPaId = new Map(entries.map((entry) => [getEntryPaId(entry), entry]));
    const steps: GameStep[] = [];
    let state = createInitialState(game);
    for (const entry of entries) {
        const appearance = appearancesById.get(getEntryPaId(entry)) ?? null;
        if (appearance && appearance !== state.openAppearance) state = openAppearance(state, appearance);
        const isEvent = isGameEvent(entry);
        const before = isEvent ? state : applyStoredPitchValues(state, entry);
        const closesAppearance =
            appearance !== null &&
            lastEntryByPaId.get(appearance.id) === entry &&
            (appearance.outcome !== 'incomplete' || (isEvent && entry.kind === 'appearanceEnd'));
        if (closesAppearance) state = completeAppearance(before, getPlayEffect(appearance, before));
        else state = isEvent ? applyEvent(before, entry) : { ...before, ...clampCount(advanceCount(before, entry.result)) };
        steps.push({ entry, appearance, closesAppearance, before, after: state });
    }
    return { steps, state };
}
