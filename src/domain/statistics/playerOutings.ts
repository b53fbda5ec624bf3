import forOwn from 'lodash/forOwn';
import sortBy from 'lodash/sortBy';
import takeWhile from 'lodash/takeWhile';
import { isDayInRange, UNBOUNDED_RANGE, type DateRange } from '../calendar';
import { findRecord, getOutingLog, type Database, type OutingLog, type OutingLogs, type OutingTable } from '../database';
import { listChartedAppearances, type ChartedAppearance } from '../game';
import { memoizeByIdentity } from '../memoize';
import { isGame, type BullpenSession, type CalendarDay, type Game, type OutingRecord, type Pitch } from '../model';

interface OutingBase {
    /** The id of the game or bullpen session. */
    readonly outingId: string;
    readonly pitcherId: string;
    readonly date: CalendarDay;
    readonly log: OutingLog;
    /** The pitches of `log` that this pitcher threw. */
    readonly pitches: readonly Pitch[];
}

export interface GameOuting extends OutingBase {
    readonly kind: 'game';
    readonly game: Game;
}

interface BullpenOuting extends OutingBase {
    readonly kind: 'bullpen';
    readonly session: BullpenSession;
}

export type PitcherOuting = GameOuting | BullpenOuting;

export interface HitterAppearance extends ChartedAppearance {
    readonly game: Game;
}

/** Returns a lookup from a player id to his outing ids. Writing one log does not invalidate the index of `base`. */
function createOutingLookup(
    collectPlayerIds: (log: OutingLog) => ReadonlySet<string>
): (table: OutingTable, playerId: string) => string[] {
    const getIndex = memoizeByIdentity((logs: OutingLogs) => {
        const index = new Map<string, string[]>();
        forOwn(logs, (log, outingId) => {
            for (const playerId of collectPlayerIds(log)) {
                if (!index.has(playerId)) index.set(playerId, []);
                index.get(playerId)?.push(outingId);
            }
        });
        return index;
    });
    return ({ base, recent }, playerId) => [
        ...(getIndex(base).get(playerId) ?? []).filter((outingId) => !recent[outingId]),
        ...(getIndex(recent).get(playerId) ?? []),
    ];
}

/** Returns every pitcher who threw a pitch in `log` or is charged with one of its appearances. */
export function collectPitcherIds({ pitches, plateAppearances, events }: OutingLog): ReadonlySet<string> {
    if (pitches[0]?.bullpenSessionId) return new Set([pitches[0].pitcherId]);
    const pitcherIds = new Set<string>();
    let lastPitcherId: string | undefined;
    // This runs for every stored pitch at start-up, so a run of one pitcher is added once.
    pitches.forEach(({ pitcherId }) => {
        if (pitcherId !== lastPitcherId) pitcherIds.add(pitcherId);
        lastPitcherId = pitcherId;
    });
    for (const appearance of plateAppearances) pitcherIds.add(appearance.pitcherId);
    for (const event of events) if (event.kind === 'removedPitches' && event.pitcherId) pitcherIds.add(event.pitcherId);
    return pitcherIds;
}

const listPitcherOutingIds = createOutingLookup(collectPitcherIds);
const listHitterGameIds = createOutingLookup((log) => new Set(log.plateAppearances.map(({ hitterId }) => hitterId)));

/** Keeps the records in `range` and sorts them by date, then by the time of their first pitch. */
function sortWithinRange<Item extends OutingRecord>(database: Database, records: readonly Item[], range: DateRange): Item[] {
    return sortBy(
        records.filter(({ date }) => isDayInRange(date, range)),
        ({ id, date }) => `${date} ${getOutingLog(database.outings, id).pitches[0]?.createdAt}`
    );
}

function createOutingBase(database: Database, { id, date }: OutingRecord, pitcherId: string): OutingBase {
    const log = getOutingLog(database.outings, id);
    return { outingId: id, pitcherId, date, log, pitches: log.pitches.filter((pitch) => pitch.pitcherId === pitcherId) };
}

export function createGameOuting(database: Database, game: Game, pitcherId: string): GameOuting {
    return { ...createOutingBase(database, game, pitcherId), kind: 'game', game };
}

/** Returns the games and bullpens in `range` in which `pitcherId` pitched, oldest first. */
export function listPitcherOutings(database: Database, pitcherId: string, range: DateRange = UNBOUNDED_RANGE): PitcherOuting[] {
    const records = listPitcherOutingIds(database.outings, pitcherId).flatMap(
        (outingId) => findRecord(database.games, outingId) ?? findRecord(database.bullpenSessions, outingId) ?? []
    );
    return sortWithinRange(database, records, range).map((record) =>
        isGame(record)
            ? createGameOuting(database, record, pitcherId)
            : { ...createOutingBase(database, record, pitcherId), kind: 'bullpen', session: record }
    );
}

/** Returns the same pitcher's last `maxCount` games before `outing`, oldest first. */
export function listPreviousGameOutings(database: Database, outing: GameOuting, maxCount: number): GameOuting[] {
    const records = listPitcherOutingIds(database.outings, outing.pitcherId).flatMap((id) => findRecord(database.games, id) ?? []);
    const games = sortWithinRange(database, records, { from: null, to: outing.date });
    return takeWhile(games, ({ id }) => id !== outing.outingId)
        .slice(-maxCount)
        .map((game) => createGameOuting(database, game, outing.pitcherId));
}

/** Returns the plate appearances of `hitterId` in `range`, oldest first. */
export function listHitterAppearances(
    database: Database,
    hitterId: string,
    range: DateRange = UNBOUNDED_RANGE
): HitterAppearance[] {
    const games = listHitterGameIds(database.outings, hitterId).flatMap((gameId) => findRecord(database.games, gameId) ?? []);
    return sortWithinRange(database, games, range).flatMap((game) =>
        listChartedAppearances(getOutingLog(database.outings, game.id))
            .filter(({ appearance }) => appearance.hitterId === hitterId)
            .map((charted) => ({ ...charted, game }))
    );
}
