import { getOutingLog, type Database, type OutingLog } from '../database';
import { countEntryPitches, getGameReplay, isGameEvent, replayGame, type GameEntry, type GameStep } from '../game';
import type { CalendarDay, Game } from '../model';

/** What one pitcher threw in one game on one day, according to the chart. */
export interface ChartedWorkload {
    readonly pitcherId: string;
    readonly date: CalendarDay;
    pitchCount: number;
    outCount: number;
    /** `pitchCount` at the first pitch to his last hitter, including that pitch. */
    lastHitterPitchCount: number;
}

/** Returns a value that identifies the plate appearance in progress at `entry`, also when its hitter was deleted. */
function getAppearanceKey(entry: GameEntry, previousKey: string | null): string | null {
    if (!isGameEvent(entry)) return entry.paId;
    return entry.kind === 'removedPitches' && entry.startsAppearance ? entry.id : previousKey;
}

function computeChartedWorkloads(steps: readonly GameStep[]): ChartedWorkload[] {
    const workloads: ChartedWorkload[] = [];
    const lastAppearanceKeys = new Map<ChartedWorkload, string | null>();
    let appearanceKey: string | null = null;
    for (const { entry, before, after } of steps) {
        appearanceKey = getAppearanceKey(entry, appearanceKey);
        const { pitcherId } = after;
        if (pitcherId === null) continue;
        const pitchCount = countEntryPitches(entry, pitcherId);
        const outCount = after.recordedOutCount - before.recordedOutCount;
        if (pitchCount === 0 && outCount === 0) continue;
        let workload = workloads.findLast((item) => item.pitcherId === pitcherId && item.date === before.date);
        if (!workload) {
            workload = { pitcherId, date: before.date, pitchCount: 0, outCount: 0, lastHitterPitchCount: 0 };
            workloads.push(workload);
        }
        if (pitchCount > 0 && lastAppearanceKeys.get(workload) !== appearanceKey) {
            lastAppearanceKeys.set(workload, appearanceKey);
            workload.lastHitterPitchCount = workload.pitchCount + 1;
        }
        workload.pitchCount += pitchCount;
        workload.outCount = Math.max(0, workload.outCount + outCount);
    }
    return workloads;
}

const workloadCache = new WeakMap<OutingLog, { game: Game; workloads: ChartedWorkload[] }>();

/** Lists the workloads of `pitcherId` in `game`: one per day, since a game can be resumed on a later date. */
export function listChartedWorkloads(database: Database, game: Game, pitcherId: string): Readonly<ChartedWorkload>[] {
    const log = getOutingLog(database.outings, game.id);
    let cacheEntry = workloadCache.get(log);
    if (cacheEntry?.game !== game) {
        // `getGameReplay` caches one game, so replaying a finished game through it would evict the live one.
        const { steps } = game.status === 'active' ? getGameReplay(database, game) : replayGame(game, log);
        cacheEntry = { game, workloads: computeChartedWorkloads(steps) };
        workloadCache.set(log, cacheEntry);
    }
    return cacheEntry.workloads.filter((workload) => workload.pitcherId === pitcherId);
}
