import { FIRST_PITCH_COUNT, type Count } from '../count';
import { MAX_INNING, type BattingOrder, type CalendarDay, type Game, type PlateAppearance, type Side } from '../model';
import { advanceOrder, createStartingOrder } from './battingOrder';
import type { BaseOutState, PlayEffect } from './plays';

export interface GameState extends Count, BaseOutState {
    /** The day to which pitches are charged. */
    readonly date: CalendarDay;
    readonly inning: number;
    readonly ourRuns: number;
    readonly theirRuns: number;
    /** Outs recorded since the first pitch. The difference across a step belongs to the pitcher on the mound. */
    readonly recordedOutCount: number;
    readonly pitcherId: string | null;
    readonly order: BattingOrder;
    /** Null between hitters: an appearance is stored with its first pitch. */
    readonly openAppearance: PlateAppearance | null;
    /** The side that the user chose for the hitter at bat, if he changed it. */
    readonly selectedBatterSide: Side | null;
    /** The departed pitcher who is charged if the open appearance ends in a walk. */
    readonly walkPitcherId: string | null;
    readonly startingCount: Count;
}

export function createInitialState(game: Game): GameState {
    const isActive = game.status === 'active';
    return {
        date: game.date,
        inning: 1,
        outs: 0,
        runners: 0,
        balls: 0,
        strikes: 0,
        ourRuns: isActive ? game.ourRuns : 0,
        theirRuns: isActive ? game.theirRuns : 0,
        recordedOutCount: 0,
        pitcherId: null,
        order: createStartingOrder(game),
        openAppearance: null,
        selectedBatterSide: null,
        walkPitcherId: null,
        startingCount: FIRST_PITCH_COUNT,
    };
}

function clearAppearance(state: GameState): GameState {
    return { ...state, ...state.startingCount, openAppearance: null, selectedBatterSide: null, walkPitcherId: null };
}

/** The order does not advance, so a hitter whose appearance is cut short leads off the next inning. */
export function endInning(state: GameState): GameState {
    return { ...clearAppearance(state), inning: Math.min(state.inning + 1, MAX_INNING), outs: 0, runners: 0 };
}

export function applyPlayEffect(state: GameState, { outsOnPlay, runsOnPlay, runnersAfter }: PlayEffect): GameState {
    const nextState = {
        ...state,
        outs: state.outs + outsOnPlay,
        recordedOutCount: state.recordedOutCount + Math.min(outsOnPlay, 3 - state.outs),
        theirRuns: Math.max(0, state.theirRuns + runsOnPlay),
        runners: runnersAfter,
    };
    return nextState.outs >= 3 ? endInning(nextState) : nextState;
}

/** Ends the appearance at bat with `effect` and brings up the next hitter. */
export function completeAppearance(state: GameState, effect: PlayEffect): GameState {
    return applyPlayEffect({ ...clearAppearance(state), order: advanceOrder(state.order) }, effect);
}
