import sortBy from 'lodash/sortBy';
import { formatDay } from '../../domain/calendar';
import { findRecord, getOutingLog, type Database } from '../../domain/database';
import { getGameReplay, getGameScore, type GameScore } from '../../domain/game';
import { countLogProblems } from '../../domain/gameEditing';
import { formatOrdinal } from '../../domain/labels';
import type { Game, Pitcher } from '../../domain/model';
import { EMPTY_VALUE_TEXT } from '../../domain/rate';
import { GAME_RESULT_LABELS, getGameResult, type GameResult } from '../../domain/roster';
import { collectPitcherIds } from '../../domain/statistics';
import { listBoxRows, type BoxRow } from '../pitching/boxScore';
import { listHitterSequences, type HitterSequences } from './hitterSequences';
import { buildPitcherGameReport, type PitcherGameReport } from './pitcherGameReport';

/** The content of the Post-Game Report and of its PDF. */
export interface GameReport {
    readonly game: Game;
    /** Dashes for a game with no score. */
    readonly score: Record<keyof GameScore, string>;
    /** "Win" or "In progress". */
    readonly resultText: string;
    /** "Final" or "3rd inning". */
    readonly stageText: string;
    /** "Thursday, Jan 7, 2027 · 14U". */
    readonly dateText: string;
    /** Impossible results in the pitch log. */
    readonly problemCount: number;
    readonly boxRows: readonly BoxRow[];
    /** In the order in which they entered the game. */
    readonly pitchers: readonly PitcherGameReport[];
    readonly hitters: readonly HitterSequences[];
}

function listGamePitchers(database: Database, game: Game): Pitcher[] {
    const { steps } = getGameReplay(database, game);
    const pitcherIds = [...collectPitcherIds(getOutingLog(database.outings, game.id))];
    const pitchers = pitcherIds.flatMap((pitcherId) => findRecord(database.pitchers, pitcherId) ?? []);
    return sortBy(pitchers, ({ id }) =>
        steps.findIndex(({ after, appearance }) => after.pitcherId === id || appearance?.pitcherId === id)
    );
}

function formatScore({ ourRuns, theirRuns }: GameScore, result: GameResult): GameReport['score'] {
    const formatRuns = (runs: number): string => (result === 'unscored' ? EMPTY_VALUE_TEXT : String(runs));
    return { ourRuns: formatRuns(ourRuns), theirRuns: formatRuns(theirRuns) };
}

export function buildGameReport(database: Database, game: Game): GameReport {
    const result = getGameResult(game);
    const replay = getGameReplay(database, game);
    const pitchers = listGamePitchers(database, game).map((pitcher) => buildPitcherGameReport(database, game, pitcher));
    return {
        game,
        score: formatScore(getGameScore(database, game), result),
        resultText: GAME_RESULT_LABELS[result],
        stageText: result === 'active' ? `${formatOrdinal(replay.state.inning)} inning` : 'Final',
        dateText: [`${formatDay(game.date, 'weekday')}, ${formatDay(game.date, 'long')}`, game.level].filter(Boolean).join(' · '),
        problemCount: countLogProblems(replay),
        boxRows: listBoxRows(pitchers),
        pitchers,
        hitters: listHitterSequences(database, game),
    };
}
