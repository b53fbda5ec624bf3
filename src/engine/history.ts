import { getHistoryKey, type Database } from '../domain/database';
import { listChartedAppearances, type ChartedAppearance } from '../domain/game';
import { memoizeByIdentity } from '../domain/memoize';
import type { BullpenSession } from '../domain/model';
import { listHitterAppearances, listPitcherOutings } from '../domain/statistics';
import {
    addDelivery,
    addGamePitch,
    addHitterPitch,
    createHitterTally,
    createPitcherTally,
    type HitterTally,
    type PitcherTally,
} from './tallies';

/** Tallies a player over every outing except `excludedGameId`. */
type HistoryLookup<Tally> = (database: Database, playerId: string, excludedGameId: string | null) => Tally;

/** Adds the pitches that `pitcherId` threw in `appearances` to `tally`, and returns it. */
export function tallyPitcher(
    appearances: readonly ChartedAppearance[],
    pitcherId: string,
    tally = createPitcherTally()
): PitcherTally {
    for (const { appearance, pitches } of appearances) {
        for (const pitch of pitches) if (pitch.pitcherId === pitcherId) addGamePitch(tally, pitch, appearance.batterSide);
    }
    return tally;
}

/** Every element of `appearances` must belong to the same hitter. */
export function tallyHitter(appearances: readonly ChartedAppearance[]): HitterTally {
    const tally = createHitterTally();
    for (const { appearance, pitches } of appearances) for (const pitch of pitches) addHitterPitch(tally, pitch, appearance);
    return tally;
}

/** Caches `computeTally` on the identity of the logs that it reads, and of the sessions, which hold a bullpen's batting side. */
function cacheHistory<Tally>(computeTally: HistoryLookup<Tally>): HistoryLookup<Tally> {
    const getCache = memoizeByIdentity((_historyKey: object) =>
        memoizeByIdentity((_sessions: readonly BullpenSession[]): Record<string, Tally> => ({}))
    );
    return (database, playerId, excludedGameId) => {
        const { outings, bullpenSessions } = database;
        const historyKey = excludedGameId ? getHistoryKey(outings, excludedGameId) : outings;
        return (getCache(historyKey)(bullpenSessions)[playerId] ??= computeTally(database, playerId, excludedGameId));
    };
}

export const getPitcherHistory = cacheHistory((database, pitcherId, excludedGameId) => {
    const tally = createPitcherTally();
    for (const outing of listPitcherOutings(database, pitcherId)) {
        if (outing.kind === 'bullpen') for (const pitch of outing.pitches) addDelivery(tally, pitch, outing.session.batterSide);
        else if (outing.outingId !== excludedGameId) tallyPitcher(listChartedAppearances(outing.log), pitcherId, tally);
    }
    return tally;
});

export const getHitterHistory = cacheHistory((database, hitterId, excludedGameId) =>
    tallyHitter(listHitterAppearances(database, hitterId).filter(({ game }) => game.id !== excludedGameId))
);
