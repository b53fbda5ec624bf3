import {
    applyChangeSet,
    EMPTY_DATABASE,
    getOutingLog,
    getRecord,
    type OutingLog,
    type RecordContext,
} from '../../src/domain/database';
import {
    applyGameCommand,
    countGamePitches,
    createGame,
    finalizeGame,
    getCurrentHitterId,
    getGameReplay,
    type GameCommand,
} from '../../src/domain/game';
import type { CalendarDay, Game, Hitter, Pitcher } from '../../src/domain/model';
import type { RandomSource } from '../../src/domain/random';
import { simulatePitch } from './simulatePitch';

const INNING_COUNT = 7;

interface GameSetup {
    readonly date: CalendarDay;
    readonly starter: Pitcher;
    readonly reliever: Pitcher;
    readonly lineup: readonly Hitter[];
}

/** Plays a whole game through the same commands as Live Tracking. */
export function simulateGame(
    { date, starter, reliever, lineup }: GameSetup,
    random: RandomSource,
    context: RecordContext
): { game: Game; log: OutingLog } {
    const input = {
        date,
        opponent: lineup[0]?.teamName ?? '',
        level: '16U',
        startingPitcherId: starter.id,
        hitterIds: lineup.map(({ id }) => id),
    };
    let database = applyChangeSet(EMPTY_DATABASE, { upsert: { pitchers: [starter, reliever], hitters: lineup } });
    const { gameId, ...changes } = createGame(database, input, context);
    database = applyChangeSet(database, changes);
    const starterPitchLimit = 58 + random() * 22;
    let replay = getGameReplay(database, getRecord(database.games, gameId));
    while (replay.state.inning <= INNING_COUNT) {
        const { state, steps } = replay;
        const pitcher = state.pitcherId === starter.id ? starter : reliever;
        let command: GameCommand = simulatePitch(pitcher, getRecord(lineup, getCurrentHitterId(state.order) ?? ''), state, random);
        if (pitcher !== reliever && !state.openAppearance && countGamePitches(steps, starter.id) >= starterPitchLimit) {
            command = { kind: 'changePitcher', pitcherId: reliever.id };
        } else if (state.runners === 1 && random() < 0.06) {
            command = { kind: 'moveRunners', cause: 'steal', effect: { outsOnPlay: 0, runsOnPlay: 0, runnersAfter: 2 } };
        }
        database = applyChangeSet(database, applyGameCommand(database, { gameId, command }, context));
        replay = getGameReplay(database, getRecord(database.games, gameId));
    }
    const score = { ourRuns: 1 + Math.floor(random() * 8), theirRuns: replay.state.theirRuns };
    database = applyChangeSet(database, finalizeGame(database, { gameId, score }));
    return { game: getRecord(database.games, gameId), log: getOutingLog(database.outings, gameId) };
}
