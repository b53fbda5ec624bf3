import sumBy from 'lodash/sumBy';
import type { OutingLog } from '../database';
import { countGamePitches, replayGame, type GameStep } from '../game';
import { memoizeByIdentity } from '../memoize';
import type { PlateAppearance } from '../model';
import { countOutcomes, type OutcomeCounts } from './outcomes';
import type { GameOuting } from './playerOutings';

export const OUTS_PER_INNING = 3;

/** A pitcher's box-score line. `pitchCount` and `outCount` include his work against hitters who were deleted. */
export interface PitcherLine extends OutcomeCounts {
    readonly pitchCount: number;
    readonly outCount: number;
}

/** An out belongs to the pitcher on the mound, and an outcome to the pitcher whom its appearance charges. */
export function computePitcherLine(steps: readonly GameStep[], pitcherId: string): PitcherLine {
    const chargedAppearances: PlateAppearance[] = [];
    let outCount = 0;
    for (const { appearance, closesAppearance, before, after } of steps) {
        if (after.pitcherId === pitcherId) outCount += after.recordedOutCount - before.recordedOutCount;
        if (closesAppearance && appearance?.pitcherId === pitcherId) chargedAppearances.push(appearance);
    }
    // A correction can take back an out that the previous pitcher recorded, which makes the sum negative.
    return {
        ...countOutcomes(chargedAppearances),
        pitchCount: countGamePitches(steps, pitcherId),
        outCount: Math.max(0, outCount),
    };
}

const getLineCache = memoizeByIdentity<OutingLog, Map<string, PitcherLine>>(() => new Map());

/** Replays the outing's game once per log and pitcher. */
export function getOutingLine({ game, log, pitcherId }: GameOuting): PitcherLine {
    const cache = getLineCache(log);
    const line = cache.get(pitcherId) ?? computePitcherLine(replayGame(game, log).steps, pitcherId);
    cache.set(pitcherId, line);
    return line;
}

export function sumPitcherLines(lines: readonly PitcherLine[]): PitcherLine {
    return {
        pitchCount: sumBy(lines, 'pitchCount'),
        outCount: sumBy(lines, 'outCount'),
        completedCount: sumBy(lines, 'completedCount'),
        hitCount: sumBy(lines, 'hitCount'),
        walkCount: sumBy(lines, 'walkCount'),
        strikeoutCount: sumBy(lines, 'strikeoutCount'),
        hitByPitchCount: sumBy(lines, 'hitByPitchCount'),
    };
}

/** Formats 14 outs as "4.2". */
export function formatInningsPitched(outCount: number): string {
    return `${Math.floor(outCount / OUTS_PER_INNING)}.${outCount % OUTS_PER_INNING}`;
}

/** Returns `quantity` per three outs, or null when `outCount` is 0. */
export function computePerInning(quantity: number, outCount: number): number | null {
    return outCount === 0 ? null : (quantity * OUTS_PER_INNING) / outCount;
}
