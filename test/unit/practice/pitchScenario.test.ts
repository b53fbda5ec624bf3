import { practiceScenarioSchema } from '../../../src/domain/model';
import { upsertPitchScenario } from '../../../src/domain/practice';
import { GameBuilder } from '../../builders/GameBuilder';
import { buildHitter, buildLineup, createTestContext } from '../../builders/records';

function savePitchScenario(builder: GameBuilder, pitchIndex: number) {
    const input = { gameId: builder.gameId, pitchId: builder.log.pitches.at(pitchIndex)!.id };
    const changes = upsertPitchScenario(builder.database, input, createTestContext());
    builder.applyChanges(changes);
    return { pitcherId: changes.pitcherId, ...practiceScenarioSchema.parse(changes.upsert?.practiceScenarios?.[0]) };
}

test('a game pitch becomes the situation before it, with what was thrown as its note', () => {
    const builder = new GameBuilder({ lineup: [...buildLineup(2), buildHitter({ name: 'Max Roy', bats: 'S' })] })
        .recordPlays('2B')
        .recordPitches('calledStrike', 'calledStrike', 'calledStrike')
        .recordPitch('ball')
        .recordPitch('foul', { type: 'CH', zone: 8 })
        .recordPitch('ball', { zone: null })
        .recordPitch('inPlay', { type: 'SL', zone: 9, play: 'HR' });
    expect(savePitchScenario(builder, -1)).toMatchObject({
        pitcherId: builder.pitcher.id,
        title: 'Max Roy, Owls, Jan 7',
        balls: 2,
        strikes: 1,
        outs: 1,
        runners: 2,
        hitterBats: 'L',
        hitterWeakZones: [],
        hitterWeakTypes: [],
        previousPitches: [{ type: 'CH', zone: 8 }],
        note: 'In the game: Slider low-away, in play. Home run.',
    });
});

test('practicing the same pitch again stores no second scenario', () => {
    const builder = new GameBuilder().recordPitches('ball', 'hitByPitch');
    const { id, note } = savePitchScenario(builder, 1);
    expect(note).toBe('In the game: Fastball middle, hit by pitch.');
    expect(savePitchScenario(builder, 1).id).toBe(id);
    expect(savePitchScenario(builder, 0).id).not.toBe(id);
    expect(builder.database.practiceScenarios).toHaveLength(2);
});

test('the hitter’s whiff tendencies become his profile', () => {
    const lineup = [buildHitter()];
    let builder = new GameBuilder({ lineup });
    for (let gameCount = 0; gameCount < 3; gameCount += 1) {
        builder = new GameBuilder({ database: builder.database, lineup })
            .recordPitch('swingingStrike', { type: 'SL', zone: 13 })
            .recordPitches('foul', 'foul', 'foul', 'foul', 'foul', 'foul')
            .recordPitch('swingingStrike', { type: 'SL', zone: 13 });
    }
    expect(savePitchScenario(builder, 0)).toMatchObject({ hitterWeakZones: [13], hitterWeakTypes: ['SL'] });
});
