import { OUTCOME_LABELS } from '../labels';
import type { Outcome, PlateAppearance } from '../model';
import { BASES_LOADED, countRunners, getBaseMask, isBaseOccupied, listOccupiedBases } from './runners';

export interface BaseOutState {
    readonly outs: number;
    readonly runners: number;
}

export interface PlayEffect {
    readonly outsOnPlay: number;
    readonly runsOnPlay: number;
    readonly runnersAfter: number;
}

export interface Play extends PlayEffect {
    readonly outcome: Outcome;
}

/** A way for a plate appearance to end. Several kinds share the stored outcome `out`. */
export type PlayKind =
    | Outcome
    | 'fieldersChoice'
    | 'doublePlay'
    | 'triplePlay'
    | 'sacrificeBunt'
    | 'sacrificeFly'
    | 'sacrificeFlyDoublePlay'
    | 'droppedThirdStrike'
    | 'interference';

export const PLAY_LABELS: Record<PlayKind, string> = {
    ...OUTCOME_LABELS,
    fieldersChoice: 'Fielder’s choice',
    doublePlay: 'Double play',
    triplePlay: 'Triple play',
    sacrificeBunt: 'Sacrifice bunt',
    sacrificeFly: 'Sacrifice fly',
    sacrificeFlyDoublePlay: 'Sacrifice fly, runner thrown out',
    droppedThirdStrike: 'Dropped third strike',
    interference: 'Catcher’s interference',
};

interface PlayRule {
    readonly outcome: Outcome;
    readonly outCount: number;
    /** Returns the runner mask after the play, batter included. Bits beyond third base are runners who scored. */
    readonly moveRunners: (runners: number) => number;
    readonly isPossible?: (state: BaseOutState) => boolean;
}

const FIRST = getBaseMask(1);
const THIRD = getBaseMask(3);
const HOME = THIRD << 1;

const holdRunners = (runners: number): number => runners;
const forceRunners = (runners: number): number => runners | (runners + 1);
const removeTrailingRunner = (runners: number): number => runners & (runners - 1);
const scoreFromThird = (runners: number): number => (runners & ~THIRD) | HOME;

function removeLeadRunner(runners: number): number {
    const leadBase = listOccupiedBases(runners).at(-1);
    return leadBase ? runners & ~getBaseMask(leadBase) : runners;
}

function createHitRule(outcome: Outcome, baseCount: number): PlayRule {
    return { outcome, outCount: 0, moveRunners: (runners) => (runners << baseCount) | (1 << (baseCount - 1)) };
}

const PLAY_RULES: Record<PlayKind, PlayRule> = {
    K: { outcome: 'K', outCount: 1, moveRunners: holdRunners },
    BB: { outcome: 'BB', outCount: 0, moveRunners: forceRunners },
    HBP: { outcome: 'HBP', outCount: 0, moveRunners: forceRunners },
    '1B': createHitRule('1B', 1),
    '2B': createHitRule('2B', 2),
    '3B': createHitRule('3B', 3),
    HR: createHitRule('HR', 4),
    ROE: createHitRule('ROE', 1),
    out: { outcome: 'out', outCount: 1, moveRunners: holdRunners },
    incomplete: { outcome: 'incomplete', outCount: 0, moveRunners: holdRunners },
    interference: { outcome: 'ROE', outCount: 0, moveRunners: forceRunners },
    droppedThirdStrike: {
        outcome: 'K',
        outCount: 0,
        moveRunners: forceRunners,
        isPossible: ({ outs, runners }) => outs === 2 || !isBaseOccupied(runners, 1),
    },
    fieldersChoice: {
        outcome: 'out',
        outCount: 1,
        // With first base occupied the lead forced runner is out, which leaves the same bases occupied.
        moveRunners: (runners) => (isBaseOccupied(runners, 1) ? runners : removeLeadRunner(runners) | FIRST),
        isPossible: ({ runners }) => runners !== 0,
    },
    doublePlay: {
        outcome: 'out',
        outCount: 2,
        moveRunners: (runners) => (isBaseOccupied(runners, 1) ? removeTrailingRunner(runners) << 1 : removeLeadRunner(runners)),
        isPossible: ({ outs, runners }) => outs < 2 && runners !== 0,
    },
    triplePlay: {
        outcome: 'out',
        outCount: 3,
        moveRunners: (runners) => removeTrailingRunner(removeTrailingRunner(runners)),
        isPossible: ({ outs, runners }) => outs === 0 && countRunners(runners) >= 2,
    },
    sacrificeBunt: {
        outcome: 'out',
        outCount: 1,
        moveRunners: (runners) => runners << 1,
        isPossible: ({ outs, runners }) => outs < 2 && runners !== 0,
    },
    sacrificeFly: {
        outcome: 'out',
        outCount: 1,
        moveRunners: scoreFromThird,
        isPossible: ({ outs, runners }) => outs < 2 && isBaseOccupied(runners, 3),
    },
    sacrificeFlyDoublePlay: {
        outcome: 'out',
        outCount: 2,
        moveRunners: (runners) => removeLeadRunner(scoreFromThird(runners)),
        isPossible: ({ outs, runners }) => outs < 2 && isBaseOccupied(runners, 3) && countRunners(runners) >= 2,
    },
};

export function isPlayPossible(kind: PlayKind, state: BaseOutState): boolean {
    return PLAY_RULES[kind].isPossible?.(state) ?? true;
}

/** Splits a mask that extends beyond third base into the runners on base and the runs. */
export function createPlayEffect(extendedRunners: number, outsOnPlay: number): PlayEffect {
    return { outsOnPlay, runsOnPlay: countRunners(extendedRunners & ~BASES_LOADED), runnersAfter: extendedRunners & BASES_LOADED };
}

/** Returns the default outs, runs and runners of a play of `kind` from `state`. */
export function resolvePlay(kind: PlayKind, state: BaseOutState): Play {
    if (!isPlayPossible(kind, state)) {
        throw new RangeError(`Play "${kind}" is impossible with outs=${state.outs} and runners=${state.runners}.`);
    }
    const { outcome, outCount, moveRunners } = PLAY_RULES[kind];
    // No run scores when a force play makes the third out.
    const endsInningOnForce = kind === 'doublePlay' && state.outs + outCount === 3;
    return { outcome, ...createPlayEffect((endsInningOnForce ? removeTrailingRunner : moveRunners)(state.runners), outCount) };
}

/** Returns the stored effect of `appearance`, completed with its outcome's defaults from `state`. */
export function getPlayEffect(appearance: PlateAppearance, state: BaseOutState): PlayEffect {
    const defaultPlay = resolvePlay(appearance.outcome, state);
    return {
        outsOnPlay: appearance.outsOnPlay ?? defaultPlay.outsOnPlay,
        runsOnPlay: appearance.runsOnPlay,
        runnersAfter: appearance.runnersAfter ?? defaultPlay.runnersAfter,
    };
}
