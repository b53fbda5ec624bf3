import type { Count } from '../../src/domain/count';
import type { PitchCall, PitchType, Side } from '../../src/domain/model';
import { FIRST_PITCH_SITUATION, recommendPitches, type Matchup, type RecommendationSet, type Situation } from '../../src/engine';
import type { LeagueAverages } from '../../src/engine/league';
import {
    addDelivery,
    addGamePitch,
    addHitterPitch,
    createHitterTally,
    createPitcherTally,
    type TalliedAppearance,
    type TalliedPitch,
} from '../../src/engine/tallies';

type PitchValues = Partial<TalliedPitch & TalliedAppearance>;

const DEFAULT_PITCH = {
    pitcherId: 'another-pitcher',
    type: 'FB4',
    zone: 5,
    intendedZone: null,
    result: 'calledStrike',
    balls: 0,
    strikes: 0,
    outcome: 'incomplete',
    contactQuality: null,
} as const;

/** Builds the engine's input from plain pitches. Each defaults to a called first-pitch fastball in zone 5. */
export class MatchupBuilder {
    readonly matchup: Matchup;
    private readonly pitcherTally = createPitcherTally();
    private readonly hitterTally = createHitterTally();

    constructor({ arsenal = ['FB4', 'SL', 'CB', 'CH'] as PitchType[], throws = 'R' as Side, batterSide = 'R' as Side } = {}) {
        const pitcher = { id: 'pitcher', throws, arsenal };
        this.matchup = { pitcher, batterSide, pitcherTallies: [this.pitcherTally], hitterTallies: [this.hitterTally] };
    }

    /** Adds game pitches that the pitcher threw to other hitters. */
    addPitcherPitches(pitchCount: number, values: PitchValues = {}) {
        for (const pitch of this.buildPitches(pitchCount, values)) addGamePitch(this.pitcherTally, pitch, pitch.batterSide);
        return this;
    }

    /** Without an `intendedZone`, these end the generic plan and change no term. */
    addBullpenPitches(pitchCount: number, values: PitchValues = {}) {
        for (const pitch of this.buildPitches(pitchCount, values)) addDelivery(this.pitcherTally, pitch, pitch.batterSide);
        return this;
    }

    /** Adds pitches that the hitter saw from other pitchers. */
    addHitterPitches(pitchCount: number, values: PitchValues = {}) {
        for (const pitch of this.buildPitches(pitchCount, values)) addHitterPitch(this.hitterTally, pitch, pitch);
        return this;
    }

    /** Adds 5 whiffs in 6 pitches. */
    addWeakness(call: PitchCall) {
        return this.addHitterPitches(5, { ...call, result: 'swingingStrike' }).addHitterPitches(1, { ...call, result: 'foul' });
    }

    getRecommendations(situation: Partial<Situation> = {}, league?: LeagueAverages) {
        return recommendPitches(this.matchup, { ...FIRST_PITCH_SITUATION, ...situation }, league);
    }

    private buildPitches(pitchCount: number, values: PitchValues) {
        return Array.from({ length: pitchCount }, () => ({ ...DEFAULT_PITCH, batterSide: this.matchup.batterSide, ...values }));
    }
}

export const TEST_ARSENALS: PitchType[][] = [
    ['FB4'],
    ['KN'],
    ['OTHER'],
    ['FB4', 'CH'],
    ['FB2', 'SL'],
    ['FB4', 'SL', 'CB', 'CH'],
    ['FB4', 'FB2', 'CUT', 'SL', 'CB', 'CH', 'SPL', 'KN'],
];

/** Parses "3-1". */
export function parseCount(text: string): Count {
    return { balls: Number(text[0]), strikes: Number(text[2]) };
}

/** Formats "SL/13". */
export function formatCallKey({ type, zone }: PitchCall) {
    return `${type}/${zone}`;
}

export function listCallKeys({ calls }: RecommendationSet) {
    return calls.map(formatCallKey);
}

export function getPair({ pairs }: RecommendationSet, callKey: string) {
    return pairs.find((pair) => formatCallKey(pair) === callKey)!;
}
