import type { Pitcher } from '../../../src/domain/model';
import { removePitcher } from '../../../src/domain/playerRemoval';
import { getLiveWorkload, listRuleSets } from '../../../src/domain/rest';
import { GameBuilder } from '../../builders/GameBuilder';
import { buildDatabase, buildPitcher, createTestContext } from '../../builders/records';
import { addExternalOutings, recordFouls, WEEK } from '../../builders/workloads';

function startGame(overrides: Partial<Pitcher> = {}, ...outings: { date: string; pitchCount: number; outCount?: number }[]) {
    const pitcher = buildPitcher(overrides);
    const database = addExternalOutings(buildDatabase({ pitchers: [pitcher] }), ...outings);
    return new GameBuilder({ database, pitcher, date: WEEK.wednesday });
}

function getWorkload({ database, game }: GameBuilder) {
    return getLiveWorkload(database, game);
}

test('the level is amber from 85% of his limit and red at 100%', () => {
    const builder = startGame({ pitchLimit: 20 });
    expect([16, 1, 2, 1, 1].map((pitchCount) => getWorkload(recordFouls(builder, pitchCount))?.limitLevel)).toEqual([
        'normal',
        'warning',
        'warning',
        'limit',
        'limit',
    ]);
});

test('the rest text names the next tier, then the return after the last one', () => {
    const builder = startGame();
    expect([18, 2, 1, 45].map((pitchCount) => getWorkload(recordFouls(builder, pitchCount))?.restText)).toEqual([
        '3 more and he is out until Friday',
        '1 more and he is out until Friday',
        '15 more and he is out until Saturday',
        'After today he is out until Monday',
    ]);
});

test('a limit reached in mid-count reads "Last batter", then a new warning at the next hitter', () => {
    const builder = recordFouls(startGame({ pitchLimit: 20 }), 19);
    expect(getWorkload(builder)?.warningText).toBeNull();
    expect(getWorkload(recordFouls(builder, 1))?.warningText).toBe('Last batter: reached his limit of 20');
    expect(getWorkload(recordFouls(builder, 1))?.warningText).toBe('Last batter: reached his limit of 20');
    expect(getWorkload(builder.recordPlays('out'))?.warningText).toBe('2 over his limit of 20: take him out');
    expect(getWorkload(recordFouls(builder, 5))?.warningText).toBe('7 over his limit of 20: take him out');
    expect(getWorkload(builder.changePitcher(buildPitcher()))).toMatchObject({ limitLevel: 'normal', warningText: null });
});

test('a limit reached on the last pitch to a hitter allows no further batter', () => {
    const builder = recordFouls(startGame({ pitchLimit: 20 }), 19).recordPlays('out');
    expect(getWorkload(builder)?.warningText).toBe('At his limit of 20: take him out');
    expect(getWorkload(recordFouls(builder, 1))?.warningText).toBe('1 over his limit of 20: take him out');
});

test('earlier pitches count toward the tier and the daily maximum, but not toward the chip', () => {
    const builder = recordFouls(startGame({ restRuleSetId: 'pitch-smart-9-10' }, { date: WEEK.wednesday, pitchCount: 60 }), 3);
    expect(getWorkload(builder)).toMatchObject({
        restText: '3 more: out until Mon · 60 earlier today',
        warningText: 'Second game in one day',
    });
    expect(getWorkload(recordFouls(builder, 12))).toMatchObject({
        limitLevel: 'normal',
        details: [
            'Last batter: reached the daily max of 75',
            'Second game in one day',
            'After today he is out until Monday',
            '60 pitches earlier today, 75 in all',
        ],
    });
});

test('a pitcher who should be resting is named, and only later tiers are offered', () => {
    expect(getWorkload(startGame({}, { date: WEEK.monday, pitchCount: 70 }))).toMatchObject({
        warningText: 'Should be resting until Saturday',
        restText: '51 more and he is out until Sunday',
    });
});

test('under Little League rules a tier passed during a hitter applies only at the next one', () => {
    const builder = recordFouls(startGame({ restRuleSetId: 'little-league-11-12' }), 22).recordPlays('out');
    expect(getWorkload(builder)?.restText).toBe('New hitter and he is out until Friday');
    expect(getWorkload(recordFouls(builder, 1))?.restText).toBe('12 more and he is out until Saturday');
});

test('under USSSA rules the tier and the maximum are counted in outs', () => {
    const builder = startGame({ restRuleSetId: 'usssa-7u-12u' }, { date: WEEK.monday, pitchCount: 60, outCount: 12 });
    expect(getWorkload(builder.recordPlays(...Array<'out'>(9).fill('out')))?.details).toEqual([
        '1 more out and he is out until Friday',
        '1 inning left today',
    ]);
    expect(getWorkload(builder.recordPlays('out', 'out', 'out'))?.warningText).toBe('No innings left today: take him out');
});

describe('the fatigue note', () => {
    test.each([
        [78, null],
        [77, 'Tiring? Fastball down 3 mph from earlier'],
    ])('after fastballs at 80 mph and five at %i is %s', (velocity, expectedText) => {
        expect(getWorkload(recordFouls(recordFouls(startGame(), 10, 80), 5, velocity))?.warningText).toBe(expectedText);
    });

    test('ignores a mistyped reading, as the reports do', () => {
        const builder = recordFouls(recordFouls(startGame(), 14, 82), 1, 32);
        expect(getWorkload(builder)?.warningText).toBeNull();
    });

    test('does not compare a slower pitch type with the fastball', () => {
        const builder = recordFouls(startGame({ arsenal: ['FB4', 'CUT'] }), 10, 80);
        for (let index = 0; index < 6; index += 1) builder.recordPitch('foul', { type: 'CUT', velocity: 74 });
        expect(getWorkload(builder)?.warningText).toBeNull();
    });

    test('reports a strike rate far below his own earlier rate, but not one that was always low', () => {
        const tiringBuilder = recordFouls(startGame(), 20);
        const lowStrikeBuilder = startGame();
        for (let index = 0; index < 5; index += 1) tiringBuilder.recordPitches('foul', 'ball', 'ball', 'ball');
        for (let index = 0; index < 10; index += 1) lowStrikeBuilder.recordPitches('foul', 'ball', 'ball', 'ball');
        expect(getWorkload(tiringBuilder)?.warningText).toBe('Tiring? 5 of 20 strikes, 100% earlier');
        expect(getWorkload(lowStrikeBuilder)?.warningText).toBeNull();
    });
});

test.each(listRuleSets(buildDatabase()))('both lines fit 46 characters throughout a long outing under $name', ({ id }) => {
    for (const earlierCount of [0, 12, 110]) {
        const builder = startGame({ restRuleSetId: id, pitchLimit: 100 }, { date: WEEK.wednesday, pitchCount: earlierCount });
        for (let index = 0; index < 22; index += 1) {
            const workload = getWorkload(recordFouls(builder.recordPlays('out'), 4));
            expect(workload?.restText).toMatch(/^.{1,46}$/);
            expect(workload?.warningText ?? '').toMatch(/^.{0,46}$/);
        }
    }
});

test('there is no workload once the pitcher is deleted', () => {
    const builder = recordFouls(startGame(), 3);
    expect(getWorkload(builder.applyChanges(removePitcher(builder.database, builder.pitcher.id, createTestContext())))).toBeNull();
});
