import { BUILT_IN_PLANS, mirrorBullpen, removeBullpen, removeLastBullpenPitch } from '../../../src/domain/bullpen';
import { getAllOutingLogs } from '../../../src/domain/database';
import { ZONES } from '../../../src/domain/model';
import { describeRestStatus, getRestStatus } from '../../../src/domain/rest';
import { buildBullpenReport } from '../../../src/reports/bullpen';
import { BullpenBuilder } from '../../builders/BullpenBuilder';
import { normalizeDatabase, TEST_TODAY } from '../../builders/records';
import { WEEK } from '../../builders/workloads';

test('acceptance check 9: 30 of 40 pitches on target are 75% and two days of rest', () => {
    const { database, sessionId } = new BullpenBuilder()
        .recordPitches(30, { intendedZone: 5 })
        .recordPitches(10, { zone: 6 })
        .endBullpen();
    const { figures, restStatus } = buildBullpenReport(database, sessionId);
    expect(figures).toContainEqual({ label: 'Command', value: '75%', detail: '30 of 40' });
    expect(describeRestStatus(restStatus)).toBe('Unavailable for 2 days, back Sunday. By game pitches alone: available');
});

test('a pitch is a called strike in zones 1 to 9 and a ball otherwise', () => {
    const builder = new BullpenBuilder();
    for (const zone of [...ZONES, null]) builder.recordPitches(1, { zone });
    expect(builder.live.pitches.map(({ result }) => result)).toEqual([...Array(9).fill('calledStrike'), ...Array(5).fill('ball')]);
    expect(builder.live.pitches.at(-1)).toMatchObject({ seq: 14, paId: null, bullpenSessionId: builder.sessionId });
});

test('pitches without a target or a location count for workload and not for command', () => {
    const { database, sessionId } = new BullpenBuilder()
        .recordPitches(15)
        .recordPitches(4, { intendedZone: 5 })
        .recordPitches(2, { zone: null });
    const { figures, restStatus } = buildBullpenReport(database, sessionId);
    expect(figures).toContainEqual({ label: 'Command', value: '100%', detail: '4 of 4' });
    expect(restStatus.restDayCount).toBe(1);
});

test('a type outside the arsenal is rejected, and OTHER is allowed', () => {
    const builder = new BullpenBuilder();
    expect(() => builder.recordPitches(1, { type: 'KN' })).toThrow('"KN" is not in arsenal');
    expect(builder.recordPitches(1, { type: 'OTHER' }).live.pitches).toHaveLength(1);
});

test.each([0, 4, 5, 29])('undo of the pitch after %i restores the records and the position in the plan', (pitchCount) => {
    const builder = new BullpenBuilder({ plan: BUILT_IN_PLANS[0] }).recordPitches(pitchCount);
    const { database, live } = builder;
    builder.recordPitches(1).applyChanges(removeLastBullpenPitch(builder.database, builder.sessionId));
    expect(normalizeDatabase(builder.database)).toEqual(normalizeDatabase(database));
    expect(builder.live).toEqual(live);
});

test('the planned count colours the chip and never blocks a pitch', () => {
    const builder = new BullpenBuilder({ plannedPitches: 20 });
    expect([16, 1, 3].map((pitchCount) => builder.recordPitches(pitchCount).live.limitLevel)).toEqual([
        'normal',
        'warning',
        'limit',
    ]);
    expect(builder.live).toMatchObject({
        warningText: 'He has thrown the 20 you planned',
        restText: '1 more and he is out until Saturday',
    });
    expect(builder.recordPitches(1).live.pitches).toHaveLength(21);
});

test('a bullpen left open says which day its pitches count for', () => {
    expect(new BullpenBuilder({ date: WEEK.monday }).live.warningText).toBe('These pitches count for Mon, Jan 4');
});

test('changing the side keeps the physical location of every pitch', () => {
    const builder = new BullpenBuilder().recordPitches(5, { intendedZone: 9, zone: 4 });
    const getMissDiagram = () => buildBullpenReport(builder.database, builder.sessionId).command?.missDiagram;
    const expectedDiagram = getMissDiagram();
    builder.applyChanges(mirrorBullpen(builder.database, builder.sessionId));
    expect(builder.live.pitches[0]).toMatchObject({ intendedZone: 7, zone: 6 });
    expect(getMissDiagram()).toEqual(expectedDiagram);
});

test("a new bullpen ends his own open one and leaves another pitcher's open", () => {
    const first = new BullpenBuilder();
    const second = new BullpenBuilder({ database: first.database });
    const third = new BullpenBuilder({ database: second.database, pitcher: first.pitcher });
    expect(third.database.bullpenSessions.map(({ status }) => status)).toEqual(['final', 'active', 'active']);
});

test('deleting a bullpen removes its pitches and their rest', () => {
    const builder = new BullpenBuilder().recordPitches(40);
    const { database } = builder.applyChanges(removeBullpen(builder.database, builder.sessionId));
    expect([database.bullpenSessions, getAllOutingLogs(database.outings)]).toEqual([[], {}]);
    expect(getRestStatus(database, builder.pitcher.id, TEST_TODAY).level).toBe('available');
});
