import { z } from 'zod';
import { MAX_LINEUP_SIZE, playEffectSchema } from './game';
import {
    ballsSchema,
    calendarDaySchema,
    idSchema,
    inningSchema,
    outsSchema,
    runnersSchema,
    runsSchema,
    sideSchema,
    strikesSchema,
    timestampSchema,
} from './primitives';

const eventBaseSchema = z.object({
    id: idSchema,
    gameId: idSchema,
    /** Position among the game's events, from 1. */
    seq: z.int().min(1),
    /** `seq` of the preceding pitch; 0 before the first pitch. */
    afterPitchSeq: z.int().min(0),
    createdAt: timestampSchema,
});

const RUNNER_CAUSES = ['steal', 'caughtStealing', 'pickoff', 'wildPitch', 'balk', 'advance', 'thrownOut', 'correction'] as const;
export type RunnerCause = (typeof RUNNER_CAUSES)[number];

const battingOrderSchema = z.object({
    /** A null slot has no known hitter yet. */
    lineup: z.array(idSchema.nullable()).max(MAX_LINEUP_SIZE),
    /** The slot at bat. Equals `lineup.length` when an incomplete order is about to grow. */
    lineupIndex: z
        .int()
        .min(0)
        .max(MAX_LINEUP_SIZE - 1),
    /** Whether the order wraps after its last slot. */
    isLineupComplete: z.boolean(),
});
export type BattingOrder = z.infer<typeof battingOrderSchema>;

/** Absolute values; an absent field is unchanged. */
const stateCorrectionSchema = z
    .object({
        balls: ballsSchema,
        strikes: strikesSchema,
        outs: outsSchema,
        runners: runnersSchema,
        inning: inningSchema,
        ourRuns: runsSchema,
        theirRuns: runsSchema,
    })
    .partial();
export type StateCorrection = z.infer<typeof stateCorrectionSchema>;

/** Everything in a game that is not a pitch. A `previous…` field holds the value that undo restores. */
export const gameEventSchema = z.discriminatedUnion('kind', [
    eventBaseSchema.extend({
        kind: z.literal('runnerChange'),
        cause: z.enum(RUNNER_CAUSES),
        outsOnPlay: z.int().min(0).max(3),
        /** Negative when a correction takes a run back. */
        runsOnPlay: z.int().min(-3).max(3),
        runnersAfter: runnersSchema,
    }),
    /** A game's first entry is the change to its starter. `pitcherId` is null once that pitcher is deleted. */
    eventBaseSchema.extend({ kind: z.literal('pitcherChange'), pitcherId: idSchema.nullable() }),
    eventBaseSchema.extend({
        kind: z.literal('hitterChange'),
        order: battingOrderSchema,
        /** Set when the change moved the open plate appearance away from this hitter. */
        previousBatter: z.object({ hitterId: idSchema, batterSide: sideSchema }).nullable(),
    }),
    eventBaseSchema.extend({
        kind: z.literal('batterSideChange'),
        batterSide: sideSchema,
        /** Set when the change also rewrote `Hitter.bats`. */
        previousBats: sideSchema.nullable(),
    }),
    eventBaseSchema.extend({ kind: z.literal('automaticCall'), paId: idSchema, call: z.enum(['ball', 'calledStrike']) }),
    /** Closes an appearance without a pitch: an intentional walk, interference, or an ending that was not charted. */
    eventBaseSchema.extend({ kind: z.literal('appearanceEnd'), paId: idSchema }),
    /** The corrected values are stored on the plate appearance. */
    eventBaseSchema.extend({ kind: z.literal('playCorrection'), correctedPaId: idSchema, previousEffect: playEffectSchema }),
    eventBaseSchema.extend({ kind: z.literal('stateCorrection'), correction: stateCorrectionSchema }),
    eventBaseSchema.extend({ kind: z.literal('startingCountChange'), balls: ballsSchema, strikes: strikesSchema }),
    eventBaseSchema.extend({ kind: z.literal('inningEnd') }),
    /** Later pitches are charged to `date`. */
    eventBaseSchema.extend({ kind: z.literal('gameResumed'), date: calendarDaySchema }),
    /** Replaces consecutive pitches that were deleted with a player. `balls` and `strikes` are the count after them. */
    eventBaseSchema.extend({
        kind: z.literal('removedPitches'),
        pitcherId: idSchema.nullable(),
        pitchCount: z.int().min(1),
        /** Whether the first of these pitches was the first of its plate appearance. */
        startsAppearance: z.boolean(),
        /** Overrides the folded values, as the situation stored on a plate appearance does. */
        situation: z.object({ inning: inningSchema, outs: outsSchema, runners: runnersSchema }).nullable().optional(),
        balls: ballsSchema,
        strikes: strikesSchema,
    }),
    /** Replaces the closing play of an appearance that was deleted with a player, and advances the order. */
    eventBaseSchema.extend({
        kind: z.literal('removedAppearance'),
        /** Null when the hitter is the deleted player. */
        hitterId: idSchema.nullable(),
        inning: inningSchema,
        outsBefore: outsSchema,
        outsOnPlay: z.int().min(0).max(3),
        runsOnPlay: z.int().min(0).max(4),
        runnersAfter: runnersSchema,
    }),
]);
export type GameEvent = z.infer<typeof gameEventSchema>;

type OmitEventBase<Event> = Event extends unknown ? Omit<Event, keyof z.infer<typeof eventBaseSchema>> : never;
/** An event without its id, position and timestamp. */
export type GameEventPayload = OmitEventBase<GameEvent>;
