import sortBy from 'lodash/sortBy';
import { countEntryPitches, isGameEvent, listChartedAppearances, type ChartedAppearance, type GameStep } from '../game';
import type { Pitch, PlateAppearance, Side } from '../model';
import type { GameOuting } from './playerOutings';

/** A part of one pitcher's game work. After a change in mid-count, an appearance and its pitches belong to different pitchers. */
export interface PitcherSplit {
    readonly pitches: Pitch[];
    readonly chargedAppearances: PlateAppearance[];
}

export type SideSplits = Record<Side, PitcherSplit>;

export interface InningSplit {
    readonly inning: number;
    /** Includes pitches to deleted hitters, which `pitches` lacks. */
    pitchCount: number;
    readonly pitches: Pitch[];
}

function createSplit(): PitcherSplit {
    return { pitches: [], chargedAppearances: [] };
}

function addToSplit(split: PitcherSplit, { appearance, pitches }: ChartedAppearance, pitcherId: string): void {
    for (const pitch of pitches) if (pitch.pitcherId === pitcherId) split.pitches.push(pitch);
    if (appearance.pitcherId === pitcherId) split.chargedAppearances.push(appearance);
}

/** Splits by the side that the hitter batted from, so a switch hitter counts for the side that he took. */
export function splitByBatterSide(outings: readonly GameOuting[]): SideSplits {
    const splits = { L: createSplit(), R: createSplit() };
    for (const { log, pitcherId } of outings) {
        for (const charted of listChartedAppearances(log)) addToSplit(splits[charted.appearance.batterSide], charted, pitcherId);
    }
    return splits;
}

/** Splits by the first, the second, and the third or later time that a hitter faces this pitcher in the game. */
export function splitByTimeThroughOrder({ log, pitcherId }: GameOuting): PitcherSplit[] {
    const lastSplit = createSplit();
    const splits = [createSplit(), createSplit(), lastSplit];
    const meetingCounts = new Map<string, number>();
    for (const charted of listChartedAppearances(log)) {
        const { appearance } = charted;
        const meetingCount = meetingCounts.get(appearance.hitterId) ?? 0;
        addToSplit(splits[meetingCount] ?? lastSplit, charted, pitcherId);
        const isMeeting = appearance.pitcherId === pitcherId && appearance.outcome !== 'incomplete';
        if (isMeeting) meetingCounts.set(appearance.hitterId, meetingCount + 1);
    }
    return splits;
}

/** Returns the innings in which `pitcherId` threw a pitch, in ascending order. */
export function splitByInning(steps: readonly GameStep[], pitcherId: string): InningSplit[] {
    const splits = new Map<number, InningSplit>();
    for (const { entry, before, after } of steps) {
        const pitchCount = countEntryPitches(entry, pitcherId);
        if (pitchCount === 0) continue;
        // A pitch can end its inning, whereas a `removedPitches` event restores the inning in which it occurred.
        const { inning } = isGameEvent(entry) ? after : before;
        const split = splits.get(inning) ?? { inning, pitchCount: 0, pitches: [] };
        split.pitchCount += pitchCount;
        if (!isGameEvent(entry)) split.pitches.push(entry);
        splits.set(inning, split);
    }
    return sortBy([...splits.values()], 'inning');
}
