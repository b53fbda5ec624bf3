import times from 'lodash/times';
import type { ChartedAppearance } from '../../src/domain/game';
import { plateAppearanceSchema, type Pitch, type PlateAppearance } from '../../src/domain/model';
import { upsertNote } from '../../src/domain/scouting';
import { upsertSequence, type SequenceDraft } from '../../src/domain/sequences';
import { GameBuilder } from './GameBuilder';
import { buildHitter, buildPitch, createTestContext } from './records';

export const SLIDER_TENDENCY_TEXT = 'Whiffs on sliders low-away off the plate';

const DEFAULT_APPEARANCE = plateAppearanceSchema.parse({
    id: 'appearance',
    gameId: 'game',
    hitterId: 'hitter',
    pitcherId: 'pitcher',
    inning: 1,
    outsStart: 0,
    runners: 0,
    outcome: 'incomplete',
    batterSide: 'R',
});

export function buildCharted(pitches: readonly Pitch[], overrides: Partial<PlateAppearance> = {}): ChartedAppearance {
    return { appearance: { ...DEFAULT_APPEARANCE, ...overrides }, pitches };
}

export function buildPitches(pitchCount: number, overrides: Partial<Pitch>): Pitch[] {
    return times(pitchCount, () => buildPitch(overrides));
}

type GameOptions = Omit<NonNullable<ConstructorParameters<typeof GameBuilder>[0]>, 'lineup'>;

/** Starts a game in which `hitter` takes every plate appearance. */
export function startOneHitterGame(hitter = buildHitter(), options: GameOptions = {}) {
    const order = { lineup: [hitter.id], lineupIndex: 0, isLineupComplete: true };
    return new GameBuilder({ ...options, lineup: [hitter] }).runCommand({ kind: 'changeOrder', order });
}

/** Charts a strikeout and a single to left field: 10 pitches, with 2 whiffs in 3 sliders in zone 13 and no other whiff. */
export function chartSliderRound(builder: GameBuilder) {
    const slider = { type: 'SL', zone: 13 } as const;
    return builder
        .recordPitch('calledStrike', { zone: 6 })
        .recordPitch('ball', slider)
        .recordPitch('swingingStrike', slider)
        .recordPitch('ball', { zone: 10 })
        .recordPitch('foul', { zone: 2 })
        .recordPitch('swingingStrike', slider)
        .recordPitch('ball', { type: 'CH', zone: 12 })
        .recordPitch('foul', { type: 'CH', zone: 8 })
        .recordPitch('ball', { zone: 11 })
        .recordPitch('inPlay', {
            zone: 4,
            play: '1B',
            contact: { contactQuality: 'hard', battedBallType: 'lineDrive', fieldLocation: { x: -0.4, y: 0.6 } },
        });
}

/** A hitter with 4 whiffs in 6 sliders in zone 13, and 4 whiffs in 20 pitches overall. The game stays active. */
export function chartSliderHitter(hitter = buildHitter(), options: GameOptions = {}) {
    return chartSliderRound(chartSliderRound(startOneHitterGame(hitter, options)));
}

export function addNote(builder: GameBuilder, hitterId: string, text: string) {
    return builder.applyChanges(upsertNote(builder.database, { hitterId, text }, createTestContext()));
}

export function addSequence(builder: GameBuilder, overrides: Partial<SequenceDraft>) {
    const draft: SequenceDraft = {
        name: 'Ladder',
        pitcherId: null,
        hitterId: null,
        calls: [{ type: 'FB4', zone: 2 }],
        ...overrides,
    };
    return builder.applyChanges(upsertSequence(builder.database, draft, createTestContext()));
}
