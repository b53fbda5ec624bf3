import { advanceCount, getCountOutcome } from '../count';
import { getRecord, type RecordContext } from '../database';
import { velocitySchema, type Hitter, type Pitch, type PlateAppearance } from '../model';
import { assertPitchTypeAllowed, toStoredResult } from '../pitches';
import { createSlotHitter, OPEN_APPEARANCE_FIELDS } from './appearances';
import { getCurrentHitterId } from './battingOrder';
import type { PitchCommand } from './gameCommand';
import type { GameDraft } from './gameDraft';
import { getBatterSide } from './gameQueries';
import type { GameState } from './gameState';
import { resolvePlay, type PlayKind } from './plays';

interface AppearanceRecords {
    readonly appearance: PlateAppearance;
    readonly hitter?: Hitter;
}

function getPitcherId({ pitcherId }: GameState): string {
    if (pitcherId === null) throw new Error('GameState.pitcherId is null: a changePitcher command must come first.');
    return pitcherId;
}

/** Returns the open appearance, or creates it together with a record for an unknown hitter. */
function ensureAppearance({ database, game, state }: GameDraft, context: RecordContext): AppearanceRecords {
    if (state.openAppearance) return { appearance: state.openAppearance };
    const batterSide = getBatterSide(database, state);
    const createAppearance = (hitterId: string): PlateAppearance => ({
        id: context.createId(),
        gameId: game.id,
        hitterId,
        pitcherId: getPitcherId(state),
        inning: state.inning,
        outsStart: state.outs,
        runners: state.runners,
        batterSide,
        ...OPEN_APPEARANCE_FIELDS,
    });
    const hitterId = getCurrentHitterId(state.order);
    if (hitterId) return { appearance: createAppearance(hitterId) };
    const hitter = createSlotHitter(game, state.order.lineupIndex, batterSide, context);
    return { appearance: createAppearance(hitter.id), hitter };
}

/** Returns the appearance at bat, closed by a play of `playKind` unless that is null. */
export function advanceAppearance(draft: GameDraft, playKind: PlayKind | null, context: RecordContext): AppearanceRecords {
    const records = ensureAppearance(draft, context);
    if (playKind === null) return records;
    const { state } = draft;
    const pitcherId = (playKind === 'BB' ? state.walkPitcherId : null) ?? getPitcherId(state);
    return { ...records, appearance: { ...records.appearance, ...resolvePlay(playKind, state), pitcherId } };
}

function getClosingPlay(state: GameState, { result, play }: PitchCommand): PlayKind | null {
    if (result === 'hitByPitch') return 'HBP';
    if (result !== 'inPlay') return getCountOutcome(advanceCount(state, result));
    if (!play) throw new Error('PitchCommand.play is required when result is "inPlay".');
    return play;
}

export function createPitchRecords(
    draft: GameDraft,
    command: PitchCommand,
    context: RecordContext
): AppearanceRecords & { pitch: Pitch } {
    const { database, log, state } = draft;
    const pitcher = getRecord(database.pitchers, getPitcherId(state));
    assertPitchTypeAllowed(command.type, pitcher.arsenal);
    const { appearance, hitter } = advanceAppearance(draft, getClosingPlay(state, command), context);
    const pitch: Pitch = {
        id: context.createId(),
        paId: appearance.id,
        bullpenSessionId: null,
        pitcherId: pitcher.id,
        seq: log.pitches.length + 1,
        type: command.type,
        zone: command.zone,
        intendedZone: command.intendedZone ?? null,
        velocity: typeof command.velocity === 'number' ? velocitySchema.parse(command.velocity) : null,
        result: toStoredResult(command.result),
        balls: state.balls,
        strikes: state.strikes,
        createdAt: context.timestamp,
    };
    return { pitch, hitter, appearance: command.result === 'inPlay' ? { ...appearance, ...command.contact } : appearance };
}
