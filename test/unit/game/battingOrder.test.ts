import {
    advanceOrder,
    fillCurrentSlot,
    getBatterSide,
    getCurrentHitterId,
    getCurrentHitterName,
    markTopOfOrder,
    selectHitter,
} from '../../../src/domain/game';
import { GameBuilder } from '../../builders/GameBuilder';
import { buildHitter, buildLineup, buildPitcher } from '../../builders/records';

const getHitterName = (builder: GameBuilder) => getCurrentHitterName(builder.database, builder.state);

test('an order without a lineup grows to 12, wraps there and keeps history on rename (regression case 12)', () => {
    const builder = new GameBuilder({ lineup: [] }).recordPlays(...Array(12).fill('out'));
    expect(getHitterName(builder)).toBe('Batter 13');
    builder.runCommand({ kind: 'changeOrder', order: markTopOfOrder(builder.state.order) });
    const leadoff = { ...builder.database.hitters[0], name: 'Ben Ortiz' };
    builder.applyChanges({ upsert: { hitters: [leadoff] } }).recordPlays(...Array(12).fill('1B'));
    expect(getHitterName(builder)).toBe('Ben Ortiz');
    expect(builder.database.hitters).toHaveLength(12);
    expect(builder.log.plateAppearances.filter(({ hitterId }) => hitterId === leadoff.id)).toHaveLength(2);
});

test.each([
    [3, 'Batter 4'],
    [9, 'Hitter 1'],
    [12, 'Hitter 1'],
])('after a starting lineup of %i the next hitter is %s', (lineupSize, expectedName) => {
    expect(getHitterName(new GameBuilder({ lineup: buildLineup(lineupSize) }).recordPlays(...Array(lineupSize).fill('out')))).toBe(
        expectedName
    );
});

test('an order that is never marked wraps at 20', () => {
    expect(getHitterName(new GameBuilder({ lineup: [] }).recordPlays(...Array(20).fill('out')))).toBe('Batter 1');
});

test('the open appearance moves to the right hitter and the order continues after him (regression case 13)', () => {
    const builder = new GameBuilder().recordPitches('ball', 'foul');
    builder.runCommand({ kind: 'changeOrder', order: selectHitter(builder.state.order, builder.lineup[4].id) });
    expect(builder.state).toMatchObject({ balls: 1, strikes: 1 });
    expect(builder.recordPlays('out').log.plateAppearances).toMatchObject([{ hitterId: builder.lineup[4].id }]);
    expect(builder.state.order).toMatchObject({ lineup: builder.lineup.map(({ id }) => id), lineupIndex: 5 });
});

test('a pinch hitter keeps his slot, and a skipped hitter gets no appearance', () => {
    const substitute = buildHitter({ name: 'Substitute' });
    const builder = new GameBuilder().applyChanges({ upsert: { hitters: [substitute] } });
    builder.runCommand({ kind: 'changeOrder', order: fillCurrentSlot(builder.state.order, substitute.id) }).recordPlays('out');
    builder.runCommand({ kind: 'changeOrder', order: advanceOrder(builder.state.order) }).recordPlays(...Array(7).fill('out'));
    expect(getCurrentHitterId(builder.state.order)).toBe(substitute.id);
    expect(builder.log.plateAppearances.map(({ hitterId }) => hitterId)).not.toContain(builder.lineup[1].id);
});

test('a switch hitter bats opposite each arm (regression case 3)', () => {
    const builder = new GameBuilder({ lineup: [buildHitter({ bats: 'S' })] }).recordPlays('out');
    builder.runCommand({ kind: 'changeOrder', order: markTopOfOrder(builder.state.order) });
    builder
        .changePitcher(buildPitcher({ throws: 'L' }))
        .recordPlays('out')
        .runCommand({ kind: 'toggleBatterSide' })
        .recordPlays('out');
    expect(builder.log.plateAppearances.map(({ batterSide }) => batterSide)).toEqual(['L', 'R', 'L']);
    expect(builder.database.hitters[0].bats).toBe('S');
});

test('changing the side in mid-count keeps the pitches where they were tapped and corrects the hitter', () => {
    const builder = new GameBuilder({ lineup: [] })
        .recordPitch('ball', { zone: 13, intendedZone: 9 })
        .runCommand({ kind: 'toggleBatterSide' });
    expect(getBatterSide(builder.database, builder.state)).toBe('L');
    expect(builder.log.pitches).toMatchObject([{ zone: 12, intendedZone: 7 }]);
    expect(builder.database.hitters).toMatchObject([{ name: 'Batter 1', bats: 'L' }]);
});
