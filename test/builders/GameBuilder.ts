import { applyChangeSet, EMPTY_DATABASE, getOutingLog, getRecord, type ChangeSet, type Database } from '../../src/domain/database';
import {
    applyGameCommand,
    createGame,
    finalizeGame,
    getGameReplay,
    undoLastEntry,
    type GameCommand,
    type PitchCommand,
    type PlayKind,
} from '../../src/domain/game';
import type { EntryResult } from '../../src/domain/labels';
import type { Hitter, Pitcher } from '../../src/domain/model';
import { buildLineup, buildPitcher, createTestContext, TEST_TODAY } from './records';

/** Charts a game through the real commands. Pass another builder's `database` to add a game to it. */
export class GameBuilder {
    database: Database;
    readonly gameId: string;
    readonly pitcher: Pitcher;
    readonly lineup: Hitter[];

    constructor({
        database = EMPTY_DATABASE,
        pitcher = buildPitcher(),
        lineup = buildLineup(),
        date = TEST_TODAY,
        opponent = 'Owls',
    } = {}) {
        this.pitcher = pitcher;
        this.lineup = lineup;
        this.database = applyChangeSet(database, { upsert: { pitchers: [pitcher], hitters: lineup } });
        const input = { date, opponent, level: '14U', startingPitcherId: pitcher.id, hitterIds: lineup.map(({ id }) => id) };
        const changes = createGame(this.database, input, createTestContext());
        this.gameId = changes.gameId;
        this.applyChanges(changes);
    }

    get game() {
        return getRecord(this.database.games, this.gameId);
    }

    get log() {
        return getOutingLog(this.database.outings, this.gameId);
    }

    get replay() {
        return getGameReplay(this.database, this.game);
    }

    get state() {
        return this.replay.state;
    }

    applyChanges(changes: ChangeSet) {
        this.database = applyChangeSet(this.database, changes);
        return this;
    }

    runCommand(command: GameCommand) {
        return this.applyChanges(applyGameCommand(this.database, { gameId: this.gameId, command }, createTestContext()));
    }

    /** Defaults to a fastball: in zone 13 for a ball, in zone 5 otherwise. */
    recordPitch(result: EntryResult, overrides: Partial<PitchCommand> = {}) {
        return this.runCommand({ kind: 'pitch', type: 'FB4', zone: result === 'ball' ? 13 : 5, result, ...overrides });
    }

    recordPitches(...results: EntryResult[]) {
        for (const result of results) this.recordPitch(result);
        return this;
    }

    /** Records one ball in play for each of `plays`. */
    recordPlays(...plays: PlayKind[]) {
        for (const play of plays) this.recordPitch('inPlay', { play });
        return this;
    }

    changePitcher(pitcher: Pitcher) {
        return this.applyChanges({ upsert: { pitchers: [pitcher] } }).runCommand({ kind: 'changePitcher', pitcherId: pitcher.id });
    }

    undoEntry() {
        return this.applyChanges(undoLastEntry(this.database, this.gameId));
    }

    endGame() {
        return this.applyChanges(finalizeGame(this.database, { gameId: this.gameId, score: this.state }));
    }
}
