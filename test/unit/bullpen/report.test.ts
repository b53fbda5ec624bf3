import { classifyMiss, formatMissDirection, updateBullpen } from '../../../src/domain/bullpen';
import { ZONES, type Zone } from '../../../src/domain/model';
import { formatOutlinePoints, getZoneCell } from '../../../src/domain/zoneGeometry';
import { buildBullpenReport, buildBullpenReportPdf } from '../../../src/reports/bullpen';
import { BullpenBuilder } from '../../builders/BullpenBuilder';
import { buildPitcher, TEST_TODAY } from '../../builders/records';
import { WEEK } from '../../builders/workloads';

const RIGHT_ON_RIGHT = { throws: 'R', batterSide: 'R' } as const;

function renderPdf({ database, sessionId }: BullpenBuilder, includesNotes = false) {
    return buildBullpenReportPdf(database, { sessionId, includesNotes, today: TEST_TODAY }).html;
}

test.each<[Zone, Zone[]]>([
    [5, [1, 2, 3, 4, 6, 7, 8, 9]],
    [9, [5, 6, 8, 13]],
    [6, [2, 3, 5, 8, 9, 11, 13]],
    [13, [6, 8, 9]],
])('the near misses of target %i are zones %j', (intendedZone, expectedZones) => {
    expect(ZONES.filter((zone) => classifyMiss({ intendedZone, zone }, RIGHT_ON_RIGHT)?.isNear)).toEqual(expectedZones);
});

test.each<[Zone, Zone, string]>([
    [5, 4, 'arm side'],
    [5, 3, 'up and glove side'],
    [6, 13, 'glove side'],
    [8, 13, 'down'],
    [9, 13, 'down and glove side'],
    [13, 9, 'up and arm side'],
    [13, 11, 'up'],
    [13, 12, 'arm side'],
])('between right-handers, target %i missed in zone %i is %s', (intendedZone, zone, expectedDirection) => {
    const miss = classifyMiss({ intendedZone, zone }, RIGHT_ON_RIGHT);
    expect(miss && formatMissDirection(miss)).toBe(expectedDirection);
});

test('every miss appears in exactly one sector of the diagram', () => {
    const builder = new BullpenBuilder();
    for (const intendedZone of ZONES) for (const zone of ZONES) builder.recordPitches(1, { intendedZone, zone });
    const diagram = buildBullpenReport(builder.database, builder.sessionId).command?.missDiagram;
    expect([diagram?.hitCount, diagram?.sectors.reduce((sum, { missCount }) => sum + missCount, 0)]).toEqual([13, 13 * 12]);
});

describe.each(['pitcher', 'catcher'] as const)("from the %s's view", (viewpoint) => {
    test.each([
        ['R', 'R', 'arm side'],
        ['R', 'L', 'glove side'],
        ['L', 'L', 'arm side'],
        ['L', 'R', 'glove side'],
    ] as const)(
        'a %sHP who misses inside to side %s misses %s, with the same zones in the grid and the PDF',
        (throws, batterSide, direction) => {
            const builder = new BullpenBuilder({ pitcher: buildPitcher({ throws }), batterSide })
                .applyChanges({ settings: { viewpoint } })
                .recordPitches(3, { intendedZone: 9, zone: 9 })
                .recordPitches(7, { zone: 7 });
            const { figures, locationCells, command } = buildBullpenReport(builder.database, builder.sessionId);
            expect(figures).toContainEqual({ label: 'Command', value: '30%', detail: '3 of 10' });
            expect(locationCells).toMatchObject({ 7: { value: '7' }, 9: { value: '3' } });
            expect(command?.missPattern).toBe(`7 of 7 misses were ${direction}`);
            const isArmSideOnRight = (throws === 'R') === (viewpoint === 'pitcher');
            expect(Math.sign(command?.missDiagram.texts.find(({ text }) => text === 'Arm')?.x ?? 0)).toBe(
                isArmSideOnRight ? 1 : -1
            );

            const cell = getZoneCell(7, { batterSide, viewpoint });
            expect(Math.sign(command?.missDiagram.texts.find(({ text }) => text === '7')?.x ?? 0)).toBe(cell.column - 2);
            const cellMarkup = /<g data-zone="7".*?<\/g>/s.exec(renderPdf(builder))?.[0];
            expect(cellMarkup).toContain(formatOutlinePoints(cell, 30, 30));
            expect(cellMarkup).toContain('>70%<');
        }
    );
});

test('the type table gives command, near misses and velocity', () => {
    const { database, sessionId } = new BullpenBuilder()
        .recordPitches(1, { intendedZone: 9, zone: 9, velocity: 80 })
        .recordPitches(1, { zone: 8, velocity: 77.4 })
        .recordPitches(2, { zone: 1 })
        .recordPitches(1, { type: 'CH', intendedZone: null });
    expect(buildBullpenReport(database, sessionId).typeTable.rows).toEqual([
        [
            { value: 'Fastball', detail: '4 thrown' },
            { value: '25%', detail: '1/4' },
            { value: '25%', detail: '1/4' },
            { value: '78.7', detail: 'top 80' },
        ],
        [{ value: 'Change-up', detail: '1 thrown' }, { value: '–' }, { value: '–' }, { value: '–' }],
    ]);
});

test('progress compares a bullpen with earlier ones only', () => {
    const first = new BullpenBuilder({ date: WEEK.monday }).recordPitches(1, { intendedZone: 5 }).recordPitches(3, { zone: 13 });
    const { pitcher } = first;
    const second = new BullpenBuilder({ database: first.database, pitcher, date: WEEK.tuesday }).recordPitches(4, {
        intendedZone: 5,
    });
    const { database } = new BullpenBuilder({ database: second.database, pitcher }).recordPitches(4, { intendedZone: 1 });
    expect(buildBullpenReport(database, first.sessionId).trend).toBeNull();
    expect(buildBullpenReport(database, second.sessionId).trend?.summary).toBe(
        '100% on Jan 5 (4 of 4), against 25% in 1 earlier bullpen (1 of 4)'
    );
});

test('names and notes stay text in the PDF, and notes appear only when they are switched on', () => {
    const name = "<b>O'Neil & Sons";
    const builder = new BullpenBuilder({
        pitcher: buildPitcher({ name }),
        plan: { id: null, name: '<i>=1+1', steps: [{ type: 'FB4', zone: 5, pitchCount: 1 }] },
    }).recordPitches(1);
    builder.applyChanges(updateBullpen(builder.database, { sessionId: builder.sessionId, notes: '<u>sore elbow' }));
    const markup = renderPdf(builder, true);
    for (const text of ['&lt;b&gt;O&#39;Neil &amp; Sons', '&lt;i&gt;=1+1', '&lt;u&gt;sore elbow']) expect(markup).toContain(text);
    expect(markup).not.toMatch(/<b>O'Neil|<i>|<u>/);
    expect(renderPdf(builder)).not.toContain('sore elbow');
});

test.each([0, 3])('a bullpen of %i pitches without locations has a report with no invalid value', (pitchCount) => {
    const markup = renderPdf(new BullpenBuilder().recordPitches(pitchCount, { type: 'OTHER', zone: null }));
    expect(markup).toContain(`${pitchCount} pitches that day`);
    expect(markup).not.toMatch(/NaN|undefined|Infinity|Where he misses/);
});
