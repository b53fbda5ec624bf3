import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import memoize from 'lodash/memoize';
import { PITCH_TYPES, type PitchCall, type PitchType } from '../../src/domain/model';
import { recommendPitches } from '../../src/engine';
import type { LeagueAverages } from '../../src/engine/league';
import { addGamePitch, addHitterPitch, createHitterTally, createPitcherTally } from '../../src/engine/tallies';
import type { StatcastPitch } from '../league/StatcastPitch';

const MIN_ARSENAL_SHARE = 0.05;

/** A pitch with the three calls that the engine made before it. */
export interface ReplayedPitch {
    readonly pitch: StatcastPitch;
    readonly calls: readonly PitchCall[];
}

function inferArsenal(pitches: readonly StatcastPitch[]): PitchType[] {
    const countsByType = countBy(pitches, 'type');
    return PITCH_TYPES.filter((type) => (countsByType[type] ?? 0) / pitches.length >= MIN_ARSENAL_SHARE);
}

/** Runs the engine before each of `pitches`, which are one team's in chronological order. A pitch is tallied after its calls. */
export function replayTeam(pitches: readonly StatcastPitch[], league?: LeagueAverages): ReplayedPitch[] {
    const arsenals = mapValues(groupBy(pitches, 'pitcherId'), inferArsenal);
    const getPitcherTally = memoize((_pitcherId: string) => createPitcherTally());
    const getHitterTally = memoize((_hitterId: string) => createHitterTally());
    const getPreviousPitches = memoize((_gameAndHitterKey: string): StatcastPitch[] => []);
    return pitches.map((pitch) => {
        const { pitcherId, hitterId, batterSide, balls, strikes, runners } = pitch;
        const pitcher = { id: pitcherId, throws: pitch.pitcherThrows, arsenal: arsenals[pitcherId] ?? [] };
        const pitcherTally = getPitcherTally(pitcherId);
        const hitterTally = getHitterTally(hitterId);
        const previousPitches = getPreviousPitches(`${pitch.gameId} ${hitterId}`);
        const matchup = { pitcher, batterSide, pitcherTallies: [pitcherTally], hitterTallies: [hitterTally] };
        const { calls } = recommendPitches(matchup, { balls, strikes, runners, previousPitches }, league);
        addGamePitch(pitcherTally, pitch, batterSide);
        addHitterPitch(hitterTally, pitch, pitch);
        previousPitches.push(pitch);
        return { pitch, calls: calls.map(({ type, zone }) => ({ type, zone })) };
    });
}
