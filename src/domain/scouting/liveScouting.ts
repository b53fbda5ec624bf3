import isEqual from 'lodash/isEqual';
import { getHistoryKey, getOutingLog, getRecord, type Database } from '../database';
import { getBatterSide, getGameReplay, listChartedAppearances, type ChartedAppearance } from '../game';
import { memoizeByIdentity } from '../memoize';
import type { Game, Side } from '../model';
import { listHitterAppearances, type HitterAppearance } from '../statistics';
import { listHitterNotes } from './notes';
import { tallyPitches, type PitchTally } from './pitchTallies';
import { findTendencies, type Tendency } from './tendencies';
import { formatLiveTendency } from './tendencyText';

/** What is known of the hitter at bat. It excludes his open appearance, so it does not change while he bats. */
export interface LiveScouting {
    /** From other games, oldest first. */
    readonly pastAppearances: readonly HitterAppearance[];
    readonly gameAppearances: readonly ChartedAppearance[];
    readonly batterSide: Side;
    /** Of the pitches that he saw from `batterSide`. */
    readonly tallies: readonly PitchTally[];
    readonly tendencies: readonly Tendency[];
}

export interface HitterBrief {
    readonly tendencyText: string | null;
    readonly noteText: string | null;
}

interface CacheEntry {
    readonly games: readonly Game[];
    readonly pastAppearances: readonly HitterAppearance[];
    readonly pastTallies: readonly PitchTally[];
    scouting?: LiveScouting;
}

const getHistoryCache = memoizeByIdentity<object, Map<string, CacheEntry>>(() => new Map());

function getCacheEntry(database: Database, hitterId: string, gameId: string): CacheEntry {
    const cache = getHistoryCache(getHistoryKey(database.outings, gameId));
    const cachedEntry = cache.get(hitterId);
    if (cachedEntry?.games === database.games) return cachedEntry;
    const pastAppearances = listHitterAppearances(database, hitterId).filter(({ game }) => game.id !== gameId);
    const entry = { games: database.games, pastAppearances, pastTallies: tallyPitches(pastAppearances) };
    cache.set(hitterId, entry);
    return entry;
}

/** The result keeps its identity until the batting side or one of the hitter's closed appearances changes. */
export function getLiveScouting(database: Database, hitterId: string, gameId: string): LiveScouting {
    const { state } = getGameReplay(database, getRecord(database.games, gameId));
    const batterSide = getBatterSide(database, state);
    const gameAppearances = listChartedAppearances(getOutingLog(database.outings, gameId)).filter(
        ({ appearance }) => appearance.hitterId === hitterId && appearance !== state.openAppearance
    );
    const entry = getCacheEntry(database, hitterId, gameId);
    if (entry.scouting?.batterSide !== batterSide || !isEqual(entry.scouting.gameAppearances, gameAppearances)) {
        const { pastAppearances, pastTallies } = entry;
        const tallies = [...pastTallies, ...tallyPitches(gameAppearances)].filter(({ side }) => side === batterSide);
        entry.scouting = { pastAppearances, gameAppearances, batterSide, tallies, tendencies: findTendencies(tallies) };
    }
    return entry.scouting;
}

/** Returns the top tendency and the latest note of `hitterId`, who is at bat in `gameId`, each on one line. */
export function getHitterBrief(database: Database, hitterId: string, gameId: string): HitterBrief {
    const [tendency] = getLiveScouting(database, hitterId, gameId).tendencies;
    return {
        tendencyText: tendency ? formatLiveTendency(tendency) : null,
        noteText: listHitterNotes(database, hitterId)[0]?.text.replace(/\s+/g, ' ').trim() || null,
    };
}
