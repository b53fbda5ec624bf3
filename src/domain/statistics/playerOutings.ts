import sortBy from 'lodash/sortBy';
import { isDayInRange, UNBOUNDED_RANGE, type DateRange } from '../calendar';
import { findRecord, getOutingLog, type Database, type OutingLog, type OutingLogs, type OutingTable } from '../database';
import { listChartedAppearances, type ChartedAppearance } from '../game';
import { memoizeByIdentity } from '../memoize';
import type { BullpenSession, CalendarDay, Game, Pitch } from '../model';

interface OutingBase {
    /** The id of the game or bullpen session. */
    readonly outingId: string;
    readonly date: CalendarDay;
    readonly log: OutingLog;
    /** The pitches of `log` that this pitcher threw. */
    readonly pitches: readonly Pitch[];
}

export interface GameOuting extends OutingBase {
    readonly kind: 'game';
    readonly game: Game;
}

export interface BullpenOuting extends OutingBase {
    readonly kind: 'bullpen';
    readonly session: BullpenSession;
}

export type PitcherOuting = GameOuting | BullpenOuting;

export interface HitterAppearance extends ChartedAppearance {
    readonly game: Game;
}

/** Returns a lookup from a player id to his outing ids. Writing the table's `head` does not invalidate its index. */
function createOutingLookup(
    collectPlayerIds: (log: OutingLog) => ReadonlySet<string>
): (table: OutingTable, playerId: string) => string[] {
    const getPlayerIds = memoizeByIdentity(collectPlayerIds);
    const getIndex = memoizeByIdentity((logs: OutingLogs) => {
        const index = new Map<string, string[]>();
        for (const [outingId, log] of Object.entries(logs)) {
            for (const playerId of getPlayerIds(log)) {
                if (!index.has(playerId)) index.set(playerId, []);
                index.get(playerId)?.push(outingId);
            }
        }
        return index;
    });
    return ({ base, head }, playerId) => {
        const outingIds = (getIndex(base).get(playerId) ?? []).filter((outingId) => outingId !== head?.outingId);
        return head && getPlayerIds(head.log).has(playerId) ? [...outingIds, head.outingId] : outingIds;
    };
}

const listPitcherOutingIds = createOutingLookup(({ pitches, plateAppearances, events }) => {
    const pitcherIds = new Set<string>();
    for (const pitch of pitches) pitcherIds.add(pitch.pitcherId);
    for (const appearance of plateAppearances) pitcherIds.add(appearance.pitcherId);
    for (const event of events) if (event.kind === 'removedPitches' && event.pitcherId) pitcherIds.add(event.pitcherId);
    return pitcherIds;
});

const listHitterGameIds = createOutingLookup((log) => new Set(log.plateAppearances.map(({ hitterId }) => hitterId)));

/** Returns the games and bullpens in `range` in which `pitcherId` pitched, oldest first. */
export function listPitcherOutings(database: Database, pitcherId: string, range: DateRange = UNBOUNDED_RANGE): PitcherOuting[] {
    const outings = listPitcherOutingIds(database.outings, pitcherId).flatMap((outingId): PitcherOuting[] => {
        const game = findRecord(database.games, outingId);
        const session = findRecord(database.bullpenSessions, outingId);
        const date = (game ?? session)?.date;
        if (!date || !isDayInRange(date, range)) return [];
        const log = getOutingLog(database.outings, outingId);
        const outing = { outingId, date, log, pitches: log.pitches.filter((pitch) => pitch.pitcherId === pitcherId) };
        if (game) return [{ ...outing, kind: 'game', game }];
        return session ? [{ ...outing, kind: 'bullpen', session }] : [];
    });
    return sortBy(outings, ['date', ({ log }) => log.pitches[0]?.createdAt]);
}

/** Returns the plate appearances of `hitterId` in `range`, oldest first. */
export function listHitterAppearances(
    database: Database,
    hitterId: string,
    range: DateRange = UNBOUNDED_RANGE
): HitterAppearance[] {
    const games = listHitterGameIds(database.outings, hitterId)
        .flatMap((gameId) => findRecord(database.games, gameId) ?? [])
        .filter(({ date }) => isDayInRange(date, range));
    return sortBy(games, ['date', ({ id }) => getOutingLog(database.outings, id).pitches[0]?.createdAt]).flatMap((game) =>
        listChartedAppearances(getOutingLog(database.outings, game.id))
            .filter(({ appearance }) => appearance.hitterId === hitterId)
            .map((charted) => ({ ...charted, game }))
    );
}
