import { removeHitter } from '../../../src/domain/playerRemoval';
import { buildGameReport } from '../../../src/reports/game/gameReport';
import { GameBuilder } from '../../builders/GameBuilder';
import { createTestContext } from '../../builders/records';
import { repeatPitch } from '../../builders/workloads';

function startNextGame(previous: GameBuilder) {
    return new GameBuilder({ database: previous.endGame().database, pitcher: previous.pitcher });
}

function listTakeaways({ database, game }: Pick<GameBuilder, 'database' | 'game'>) {
    return buildGameReport(database, game).pitchers[0]!.takeaways.map(
        ({ tone, title, evidence }) => `${tone}: ${title}. ${evidence}`
    );
}

test('an outing is compared with his earlier games, and never with later ones', () => {
    const first = repeatPitch(repeatPitch(new GameBuilder({ date: '2027-01-01' }), 10, 'ball'), 10, 'foul');
    const second = repeatPitch(repeatPitch(startNextGame(first), 2, 'ball'), 18, 'foul');
    expect(listTakeaways(second)[0]).toBe(
        'positive: Threw strikes more often than usual. 18 strikes in 20 pitches: 90%, against his usual 50% (10 of 20).'
    );
    expect(listTakeaways({ database: second.database, game: first.game }).join()).not.toMatch(/usual/);
});

test('a first outing of one pitch gets plain facts and no verdict', () => {
    expect(listTakeaways(new GameBuilder().recordPitch('calledStrike'))).toEqual([
        'neutral: 1 strike in 1 pitch. That is 100%. A common goal is 60%.',
        'neutral: Started 1 of 1 hitter with a strike. That is 100%. A common goal is 60%.',
        'neutral: 0 outs on 1 pitch. 0.0 IP, 0 H, 0 BB, 0 K.',
    ]);
});

test('the pitch that worked and the pitch that he could not land are named with their samples', () => {
    const builder = repeatPitch(repeatPitch(new GameBuilder(), 6, 'swingingStrike', { type: 'SL' }), 7, 'ball', { type: 'CB' });
    expect(listTakeaways(builder)).toEqual(
        expect.arrayContaining([
            'positive: The slider was working. 6 of 6 sliders got a called strike or a whiff: 100%.',
            'negative: Had trouble landing the curveball. 0 of 7 curveballs went for a strike: 0%.',
        ])
    );
});

test('a velocity drop compares fastballs with fastballs', () => {
    const builder = repeatPitch(new GameBuilder(), 6, 'foul', { velocity: 80 });
    expect(listTakeaways(repeatPitch(builder, 6, 'foul', { type: 'CH', velocity: 68 })).join()).not.toContain('Lost');
    expect(listTakeaways(repeatPitch(builder, 6, 'foul', { velocity: 76.5 }))).toContain(
        'negative: Lost 3.5 mph during the outing. His first 6 clocked fastballs averaged 80.0 mph, his last 6 averaged 76.5.'
    );
});

test('scoreless innings are claimed only when the score shows them', () => {
    const builder = repeatPitch(new GameBuilder(), 9, 'inPlay', { play: 'out' }).endGame();
    expect(listTakeaways(builder)).toContain('positive: Was hard to hit. Allowed no hits to the 9 hitters he faced.');
    builder.applyChanges({ upsert: { games: [{ ...builder.game, ourRuns: 2 }] } });
    expect(listTakeaways(builder).join()).toContain('Kept them off the board. 3.0 scoreless innings');
});

test('deleting the only hitter who walked does not earn "no free passes"', () => {
    const builder = repeatPitch(new GameBuilder(), 10, 'inPlay', { play: 'out' });
    expect(listTakeaways(builder).join()).toContain('Gave no free passes');
    repeatPitch(builder, 4, 'ball').applyChanges(removeHitter(builder.database, builder.lineup[1]!.id, createTestContext()));
    expect(listTakeaways(builder).join()).not.toContain('Gave no free passes');
});
