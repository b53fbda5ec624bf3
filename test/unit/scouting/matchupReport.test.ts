import { formatCount } from '../../../src/domain/count';
import { findPitcherOrDefault } from '../../../src/domain/roster';
import { createSequenceDraftSchema } from '../../../src/domain/sequences';
import { buildMatchupReport, createDraftFromPlan, listPlanSteps, type PlanBranch } from '../../../src/reports/matchup';
import { buildDatabase, buildHitter, buildPitcher } from '../../builders/records';
import { chartSliderHitter, startOneHitterGame } from '../../builders/scouting';

const hitter = buildHitter({ bats: 'S' });
const rightHander = buildPitcher();
const leftHander = buildPitcher({ throws: 'L' });
const builder = chartSliderHitter(hitter, { pitcher: rightHander }).changePitcher(leftHander).recordPlays('HR');
const report = buildMatchupReport(builder.database, rightHander, hitter);

test('history, best pitches and weak zones come from the charted pitches', () => {
    expect(report.history.appearances.map(({ appearance }) => appearance.outcome)).toEqual(['1B', 'K', '1B', 'K']);
    expect(report.bestPitches.table.rows.map(([label]) => label)).toMatchObject([
        { value: 'Slider' },
        { value: 'Fastball' },
        { value: 'Change-up' },
    ]);
    expect(report.bestPitches.calls).toEqual([{ type: 'SL', zone: 13, rate: { count: 4, total: 6 } }]);
    expect(report.weaknesses.zones).toEqual([{ zone: 13, rate: { count: 4, total: 6 } }]);
});

test('a switch hitter is read from the side that he takes against each arm', () => {
    const { batterSide, weaknesses, history } = buildMatchupReport(builder.database, leftHander, hitter);
    expect([report.batterSide, batterSide]).toEqual(['L', 'R']);
    expect(Object.keys(weaknesses.cells)).toEqual(['5']);
    expect(weaknesses.tendencies).toEqual([]);
    expect(history.appearances).toHaveLength(1);
    expect(buildMatchupReport(builder.database, rightHander, buildHitter({ bats: 'R' })).bestPitches.table.rows).toEqual([]);
});

test('a pitch that left the arsenal is not among the best', () => {
    const { bestPitches } = buildMatchupReport(builder.database, { ...rightHander, arsenal: ['FB4'] }, hitter);
    expect(bestPitches.table.rows).toHaveLength(1);
    expect(bestPitches.calls).toEqual([]);
});

test('after a change in mid-count each pitcher has his own pitches, and the reliever has the hit', () => {
    const { database } = startOneHitterGame(hitter, { pitcher: rightHander })
        .recordPitch('foul')
        .changePitcher(leftHander)
        .recordPitch('ball')
        .recordPlays('1B');
    const details = [rightHander, leftHander].map((pitcher) =>
        buildMatchupReport(database, pitcher, hitter)
            .history.figures.slice(0, 2)
            .map(({ detail }) => detail)
    );
    expect(details).toEqual([
        ['1 pitch', '0 for 0'],
        ['2 pitches', '1 for 1'],
    ]);
});

test.each<[PlanBranch[], string]>([
    [[], '0-0 0-1 0-2'],
    [['afterStrike', 'afterBall'], '0-0 0-1 1-1 1-2'],
    [['afterBall', 'afterBall', 'afterBall', 'afterBall'], '0-0 1-0 2-0 3-0'],
])('the plan follows %j through %s and saves as a valid sequence', (branches, expectedCounts) => {
    const steps = listPlanSteps(report.plan, branches);
    expect(steps.map(({ plan }) => formatCount(plan.count)).join(' ')).toBe(expectedCounts);
    const draft = createDraftFromPlan(steps, rightHander, { ...hitter, name: 'N'.repeat(40) });
    expect(createSequenceDraftSchema([rightHander]).parse(draft).calls).toHaveLength(steps.length);
});

test('the default pitcher is the one on the mound, or the only one', () => {
    expect(findPitcherOrDefault(builder.database, rightHander.id)).toBe(rightHander);
    expect(findPitcherOrDefault(builder.database, undefined)).toBe(leftHander);
    expect(findPitcherOrDefault(buildDatabase({ pitchers: [rightHander] }), 'deleted')).toBe(rightHander);
    expect(findPitcherOrDefault(buildDatabase({ pitchers: [rightHander, leftHander] }), undefined)).toBeUndefined();
});
