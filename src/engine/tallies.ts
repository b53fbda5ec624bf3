import { getCountBucket, type CountBucket } from '../domain/count';
import type { Pitch, PitchType, PlateAppearance, Side, Zone } from '../domain/model';
import { isStrike } from '../domain/pitches';
import { isWeakContact } from '../domain/scouting/criteria';
import { mirrorZone } from '../domain/zones';

export type TalliedPitch = Pick<Pitch, 'pitcherId' | 'type' | 'zone' | 'intendedZone' | 'result' | 'balls' | 'strikes'>;
export type TalliedAppearance = Pick<PlateAppearance, 'batterSide' | 'outcome' | 'contactQuality'>;

interface RateCounter {
    count: number;
    total: number;
}

/** `count` is whiffs plus weak contact; of those, `whiffCount` were whiffs and `markedWeakCount` were marked as weak. */
export interface HitterCounter extends RateCounter {
    whiffCount: number;
    markedWeakCount: number;
}

/** The running totals of one pitcher. Their size does not depend on the number of pitches. */
export interface PitcherTally {
    /** Game and bullpen pitches. */
    pitchCount: number;
    /** Strikes over game pitches. */
    readonly strikes: Partial<Record<PitchType, Partial<Record<CountBucket | 'overall', RateCounter>>>>;
    /** Pitches that hit their target over pitches aimed there, keyed by `getPhysicalZone`. */
    readonly command: Partial<Record<Zone, RateCounter>>;
}

interface BatterSideTally {
    readonly overall: HitterCounter;
    readonly pairs: Partial<Record<PitchType, Partial<Record<Zone, HitterCounter>>>>;
}

/** The running totals of one hitter, split by the side from which he batted. */
export interface HitterTally {
    pitchCount: number;
    readonly pitchCountsByPitcherId: Map<string, number>;
    readonly sides: Record<Side, BatterSideTally>;
}

export function createHitterCounter(): HitterCounter {
    return { count: 0, total: 0, whiffCount: 0, markedWeakCount: 0 };
}

export function createPitcherTally(): PitcherTally {
    return { pitchCount: 0, strikes: {}, command: {} };
}

export function createHitterTally(): HitterTally {
    return {
        pitchCount: 0,
        pitchCountsByPitcherId: new Map(),
        sides: { L: { overall: createHitterCounter(), pairs: {} }, R: { overall: createHitterCounter(), pairs: {} } },
    };
}

/** Returns the zone that the location of `zone` has for a right-handed hitter. */
export function getPhysicalZone(zone: Zone, batterSide: Side): Zone {
    return batterSide === 'R' ? zone : mirrorZone(zone);
}

export function isWhiffOrWeakContact({ result }: Pick<Pitch, 'result'>, appearance: TalliedAppearance): boolean {
    return result === 'inPlay' ? isWeakContact(appearance) : result === 'swingingStrike';
}

function addTrial(counter: RateCounter, isSuccess: boolean): void {
    counter.total += 1;
    if (isSuccess) counter.count += 1;
}

/** Adds the command of `pitch`, which is all that a bullpen pitch contributes. */
export function addDelivery(tally: PitcherTally, { zone, intendedZone }: TalliedPitch, batterSide: Side): void {
    tally.pitchCount += 1;
    if (zone === null || intendedZone === null) return;
    addTrial((tally.command[getPhysicalZone(intendedZone, batterSide)] ??= { count: 0, total: 0 }), zone === intendedZone);
}

export function addGamePitch(tally: PitcherTally, pitch: TalliedPitch, batterSide: Side): void {
    addDelivery(tally, pitch, batterSide);
    const counters = (tally.strikes[pitch.type] ??= {});
    const isStrikeResult = isStrike(pitch.result);
    addTrial((counters.overall ??= { count: 0, total: 0 }), isStrikeResult);
    addTrial((counters[getCountBucket(pitch)] ??= { count: 0, total: 0 }), isStrikeResult);
}

export function addHitterPitch(tally: HitterTally, pitch: TalliedPitch, appearance: TalliedAppearance): void {
    tally.pitchCount += 1;
    tally.pitchCountsByPitcherId.set(pitch.pitcherId, (tally.pitchCountsByPitcherId.get(pitch.pitcherId) ?? 0) + 1);
    const { overall, pairs } = tally.sides[appearance.batterSide];
    const counters =
        pitch.zone === null ? [overall] : [overall, ((pairs[pitch.type] ??= {})[pitch.zone] ??= createHitterCounter())];
    for (const counter of counters) {
        addTrial(counter, isWhiffOrWeakContact(pitch, appearance));
        if (pitch.result === 'swingingStrike') counter.whiffCount += 1;
        if (pitch.result === 'inPlay' && appearance.contactQuality === 'weak') counter.markedWeakCount += 1;
    }
}
