import { formatDay } from '../../domain/calendar';
import type { Database } from '../../domain/database';
import { countEntryPitches, getGameReplay } from '../../domain/game';
import { formatPitchQuantity, formatQuantity } from '../../domain/labels';
import type { Game } from '../../domain/model';
import { getRestStatus } from '../../domain/rest';

export interface RestSummary {
    /** "Next available Thu, Jan 7". */
    readonly title: string;
    /** "Out for 2 days, after 40 pitches on Monday". */
    readonly detail: string;
}

/** The pitcher's rest status as of the last day on which he threw in `game`. */
export function summarizeRest(database: Database, game: Game, pitcherId: string): RestSummary {
    const lastStep = getGameReplay(database, game).steps.findLast(({ entry }) => countEntryPitches(entry, pitcherId) > 0);
    const status = getRestStatus(database, pitcherId, lastStep?.before.date ?? game.date);
    const restText = status.reason
        ? `Out for ${formatQuantity(status.restDayCount, 'day')}, after ${status.reason}`
        : `No rest day needed after ${formatPitchQuantity(status.totals.pitchCount)}`;
    const official = database.externalOutings.findLast(
        (outing) => outing.gameId === game.id && outing.pitcherId === pitcherId && outing.date === status.day
    );
    const detail = official ? `${restText}. Official count: ${official.pitchCount}` : restText;
    return {
        title: `Next available ${formatDay(status.availableOn, 'withWeekday')}`,
        detail: status.isAvailableByGamePitches ? `${detail}. By game pitches alone: no rest day` : detail,
    };
}
