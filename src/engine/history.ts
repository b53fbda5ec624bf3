import { findRecord, type OutingLog, type OutingLogs } from '../domain/database';
import { listChartedAppearances } from '../domain/game';
import { memoizeByIdentity } from '../domain/memoize';
import type { BullpenSession } from '../domain/model';
import { addDelivery, addGamePitch, addHitterPitch, createHitterTally, createPitcherTally } from './tallies';
import type { HitterTally, PitcherTally } from './tallies';

export function tallyPitcher(logs: readonly OutingLog[], sessions: readonly BullpenSession[], pitcherId: string): PitcherTally {
    const tally = createPitcherTally();
    for (const log of logs) {
        const session = findRecord(sessions, log.pitches[0]?.bullpenSessionId);
        if (session?.pitcherId === pitcherId) for (const pitch of log.pitches) addDelivery(tally, pitch, session.batterSide);
        if (session) continue;
        for (const { appearance, pitches } of listChartedAppearances(log)) {
            for (const pitch of pitches) if (pitch.pitcherId === pitcherId) addGamePitch(tally, pitch, appearance.batterSide);
        }
    }
    return tally;
}

export function tallyHitter(logs: readonly OutingLog[], hitterId: string): HitterTally {
    const tally = createHitterTally();
    for (const { appearance, pitches } of logs.flatMap(listChartedAppearances)) {
        if (appearance.hitterId === hitterId) for (const pitch of pitches) addHitterPitch(tally, pitch, appearance);
    }
    return tally;
}

function memoizeById<Value>(compute: (id: string) => Value): (id: string) => Value {
    const cache: Record<string, Value> = {};
    return (id) => (cache[id] ??= compute(id));
}

/** A session's batting side decides the physical zones of its pitches, so `sessions` is part of the cache key. */
const getPitcherTallyLookup = memoizeByIdentity((logs: OutingLogs) =>
    memoizeByIdentity((sessions: readonly BullpenSession[]) =>
        memoizeById((pitcherId) => {
            const ownLogs = Object.values(logs).filter(({ pitches }) => pitches.some((pitch) => pitch.pitcherId === pitcherId));
            return tallyPitcher(ownLogs, sessions, pitcherId);
        })
    )
);

const getHitterTallyLookup = memoizeByIdentity((logs: OutingLogs) =>
    memoizeById((hitterId) => {
        const ownLogs = Object.values(logs).filter((log) => log.plateAppearances.some((item) => item.hitterId === hitterId));
        return tallyHitter(ownLogs, hitterId);
    })
);

/** Cached on the identity of `logs` and `sessions`. */
export function getPitcherHistory(logs: OutingLogs, sessions: readonly BullpenSession[], pitcherId: string): PitcherTally {
    return getPitcherTallyLookup(logs)(sessions)(pitcherId);
}

/** Cached on the identity of `logs`. */
export function getHitterHistory(logs: OutingLogs, hitterId: string): HitterTally {
    return getHitterTallyLookup(logs)(hitterId);
}
