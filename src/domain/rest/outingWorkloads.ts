import groupBy from 'lodash/groupBy';
import { findRecord, getOutingLog, type Database, type OutingLogs } from '../database';
import { memoizeByIdentity } from '../memoize';
import type { CalendarDay, ExternalOuting, Game } from '../model';
import { listChartedWorkloads, type ChartedWorkload } from './gameWorkload';

/** The counts that rest rules read. */
export interface Workload {
    readonly kind: ExternalOuting['kind'];
    readonly pitchCount: number;
    readonly outCount: number;
    /** `pitchCount` at the first pitch to the last hitter; equal to `pitchCount` when that is unknown. */
    readonly lastHitterPitchCount: number;
    /** The charted game or bullpen; null for an outing without a chart. */
    readonly outingId: string | null;
}

export interface OutingWorkload extends Workload {
    readonly date: CalendarDay;
    /** The uncharted outing or the official count behind the counts. */
    readonly externalOuting: ExternalOuting | null;
}

interface Dated {
    readonly date: CalendarDay;
}

const ESTIMATED_PITCHES_PER_OUT = 5;

const getDateIndex = memoizeByIdentity((records: readonly Dated[]) => groupBy(records, ({ date }) => date));

function filterByDate<Item extends Dated>(records: readonly Item[], date: CalendarDay): Item[] {
    return (getDateIndex(records)[date] ?? []) as Item[];
}

const listAllResumptions = memoizeByIdentity((logs: OutingLogs) =>
    Object.values(logs).flatMap(({ events }) => events.filter((event) => event.kind === 'gameResumed'))
);

/** Lists the games that were resumed or started on `date`, in that order. */
function listGamesOnDate({ games, outings }: Database, date: CalendarDay): Game[] {
    const resumptions = [
        ...filterByDate(listAllResumptions(outings.base), date).filter(({ gameId }) => !outings.recent[gameId]),
        ...filterByDate(listAllResumptions(outings.recent), date),
    ];
    const resumedGames = resumptions.flatMap(({ gameId }) => findRecord(games, gameId) ?? []);
    return [...new Set([...resumedGames, ...filterByDate(games, date)])];
}

/** Estimates the outs of a game outing whose innings are unknown, so that inning limits do not treat it as zero. */
export function estimateOutCount(pitchCount: number): number {
    return Math.ceil(pitchCount / ESTIMATED_PITCHES_PER_OUT);
}

function createExternalWorkload(externalOuting: ExternalOuting, chartedOutCount?: number): OutingWorkload {
    const { kind, date, pitchCount, outCount, lastHitterPitchCount, gameId } = externalOuting;
    return {
        kind,
        date,
        pitchCount,
        outCount: kind === 'game' ? (outCount ?? chartedOutCount ?? estimateOutCount(pitchCount)) : 0,
        lastHitterPitchCount: Math.min(lastHitterPitchCount ?? pitchCount, pitchCount),
        outingId: gameId,
        externalOuting,
    };
}

/** The official count applies unless pitches charted after it was entered have overtaken it. */
function createGameWorkload(gameId: string, charted: ChartedWorkload, official: ExternalOuting | null): OutingWorkload {
    const isOfficial = official && charted.pitchCount <= Math.max(official.pitchCount, official.chartedPitchCount ?? Infinity);
    return isOfficial
        ? createExternalWorkload(official, charted.outCount)
        : { ...charted, kind: 'game', outingId: gameId, externalOuting: official };
}

/** Lists everything that `pitcherId` threw on `date`. Only the outings of that date are read. */
export function listOutingWorkloads(database: Database, pitcherId: string, date: CalendarDay): OutingWorkload[] {
    const externalOutings = filterByDate(database.externalOutings, date).filter((outing) => outing.pitcherId === pitcherId);
    const gameWorkloads = listGamesOnDate(database, date).flatMap((game) => {
        const charted = listChartedWorkloads(database, game, pitcherId).find((workload) => workload.date === date);
        const official = externalOutings.findLast(({ gameId }) => gameId === game.id) ?? null;
        return charted ? createGameWorkload(game.id, charted, official) : [];
    });
    const unchartedWorkloads = externalOutings
        .filter(({ gameId }) => !gameWorkloads.some(({ outingId }) => outingId === gameId))
        .map((outing) => createExternalWorkload(outing));
    const bullpenWorkloads = filterByDate(database.bullpenSessions, date)
        .filter((session) => session.pitcherId === pitcherId)
        .map(({ id: outingId }): OutingWorkload => {
            const pitchCount = getOutingLog(database.outings, outingId).pitches.length;
            return {
                kind: 'bullpen',
                date,
                pitchCount,
                outCount: 0,
                lastHitterPitchCount: pitchCount,
                outingId,
                externalOuting: null,
            };
        });
    return [...gameWorkloads, ...unchartedWorkloads, ...bullpenWorkloads];
}
