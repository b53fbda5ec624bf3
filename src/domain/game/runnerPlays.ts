import type { GameCommand } from './gameCommand';
import { createPlayEffect, type PlayEffect } from './plays';
import { countRunners, getBaseMask, type Base } from './runners';

/** Moves the runner on `base` up one base, together with the runners directly ahead of him. */
export function advanceRunner(runners: number, base: Base): PlayEffect {
    const mask = getBaseMask(base);
    return createPlayEffect((runners | (runners + mask)) & ~mask, 0);
}

export function advanceAllRunners(runners: number): PlayEffect {
    return createPlayEffect(runners << 1, 0);
}

export function retireRunner(runners: number, base: Base): PlayEffect {
    return createPlayEffect(runners & ~getBaseMask(base), 1);
}

/** Completes a play among `playerCount` batters and runners: whoever is neither out nor on base has scored. */
export function balancePlayEffect(playerCount: number, { outsOnPlay, runnersAfter }: Omit<PlayEffect, 'runsOnPlay'>): PlayEffect {
    return { outsOnPlay, runnersAfter, runsOnPlay: Math.max(0, playerCount - outsOnPlay - countRunners(runnersAfter)) };
}

/** Returns the command for runners who are moved by hand between pitches. */
export function createRunnerCommand(effect: PlayEffect): GameCommand {
    return { kind: 'moveRunners', cause: effect.outsOnPlay > 0 ? 'thrownOut' : 'correction', effect };
}
