import { applyChangeSet, type Database } from '../../../src/domain/database';
import { removeGame } from '../../../src/domain/game';
import {
    describeRestStatus,
    getRestStatus,
    listBoardDays,
    listGameRestTiers,
    listRecentOutings,
    projectRestStatus,
    removeExternalOuting,
} from '../../../src/domain/rest';
import { BullpenBuilder } from '../../builders/BullpenBuilder';
import { GameBuilder } from '../../builders/GameBuilder';
import { buildDatabase, buildPitcher } from '../../builders/records';
import { addExternalOutings, recordFouls, WEEK } from '../../builders/workloads';

const pitcher = buildPitcher();
const rosterDatabase = buildDatabase({ pitchers: [pitcher] });

function chartGame(pitchCount: number, date: string, database?: Database) {
    return recordFouls(new GameBuilder({ database, pitcher, date }), pitchCount);
}

function getStatus(database: Database, day: string) {
    return getRestStatus(database, pitcher.id, day);
}

test('40 pitches on Monday count down to Thursday', () => {
    const { database } = chartGame(40, WEEK.monday);
    expect(
        listBoardDays('2027-01-03')
            .slice(0, 5)
            .map((day) => describeRestStatus(getStatus(database, day)))
    ).toEqual([
        'Available',
        'Unavailable for 2 days, back Thursday',
        'Unavailable for 2 days, back Thursday',
        'Unavailable for 1 day, back Thursday',
        'Available',
    ]);
    expect(getStatus(database, WEEK.wednesday)).toMatchObject({ reason: '40 pitches on Monday', allowedPitchCount: 0 });
});

test('a short outing needs no rest day and reduces the pitches left that day', () => {
    expect(getStatus(chartGame(20, WEEK.monday).database, WEEK.monday)).toMatchObject({
        level: 'limited',
        availableOn: WEEK.tuesday,
        allowedPitchCount: 65,
    });
});

test('30 pitches in the morning game and 25 in the afternoon are 55: three days', () => {
    const { database } = chartGame(25, WEEK.monday, chartGame(30, WEEK.monday).database);
    expect(getStatus(database, WEEK.monday)).toMatchObject({ restDayCount: 3, reason: '55 pitches on Monday' });
});

test('70 pitches on Monday and a 10-pitch bullpen on Wednesday leave him available on Saturday', () => {
    const { database } = new BullpenBuilder({
        database: chartGame(70, WEEK.monday).database,
        pitcher,
        date: WEEK.wednesday,
    }).recordPitches(10);
    expect(describeRestStatus(getStatus(database, WEEK.wednesday))).toBe('Unavailable for 3 days, back Saturday');
    expect([WEEK.friday, WEEK.saturday].map((day) => getStatus(database, day).level)).toEqual(['resting', 'available']);
});

test('game and bullpen pitches are summed, and the status says when only the bullpen keeps him out', () => {
    const { database } = new BullpenBuilder({
        database: chartGame(25, WEEK.monday).database,
        pitcher,
        date: WEEK.monday,
    }).recordPitches(15);
    expect(describeRestStatus(getStatus(database, WEEK.tuesday))).toBe('Unavailable for 2 days, back Thursday');
    expect(describeRestStatus(getStatus(database, WEEK.wednesday))).toBe(
        'Unavailable for 1 day, back Thursday. By game pitches alone: available'
    );
});

test('a resumed game charges each pitch to the day on which it was thrown', () => {
    const builder = recordFouls(chartGame(25, '2026-10-05').runCommand({ kind: 'resume', date: WEEK.monday }), 40);
    const laterDatabase = new GameBuilder({ database: builder.database }).database;
    for (const database of [builder.database, laterDatabase]) {
        expect(getStatus(database, '2026-10-05').availableOn).toBe('2026-10-07');
        expect(getStatus(database, WEEK.tuesday)).toMatchObject({ reason: '40 pitches on Monday', availableOn: WEEK.thursday });
    }
});

test('the status reads no pitches of outings that are too old to matter', () => {
    const oldGame = chartGame(70, '2026-12-01');
    const { database } = chartGame(40, WEEK.monday, oldGame.database);
    const readPitches = jest.fn(() => []);
    Object.defineProperty(oldGame.log, 'pitches', { get: readPitches });
    expect(getStatus(database, WEEK.tuesday).level).toBe('resting');
    expect(readPitches).not.toHaveBeenCalled();
});

describe('an official count', () => {
    function correctCount(builder: GameBuilder, pitchCount: number) {
        builder.database = addExternalOutings(builder.database, { gameId: builder.gameId, date: WEEK.monday, pitchCount });
        return builder;
    }

    test('of 61 against a chart of 58 decides rest and leaves the chart unchanged', () => {
        const builder = recordFouls(
            new GameBuilder({ pitcher: { ...pitcher, restRuleSetId: 'pitch-smart-15-16' }, date: WEEK.monday }),
            58
        );
        const { log } = builder;
        expect(getStatus(builder.database, WEEK.monday).restDayCount).toBe(2);
        correctCount(builder, 61);
        expect(getStatus(builder.database, WEEK.monday)).toMatchObject({ restDayCount: 3, reason: '61 pitches on Monday' });
        expect(builder.log).toBe(log);
    });

    test('can be lower than the chart, replaces the previous one, and can be removed', () => {
        const builder = correctCount(correctCount(chartGame(52, WEEK.monday), 70), 50);
        expect(builder.database.externalOutings).toHaveLength(1);
        expect(getStatus(builder.database, WEEK.monday).restDayCount).toBe(2);
        builder.applyChanges(removeExternalOuting(builder.database, builder.database.externalOutings[0].id));
        expect(getStatus(builder.database, WEEK.monday).restDayCount).toBe(3);
    });

    test('stands while the chart catches up, and gives way when he keeps pitching', () => {
        const builder = correctCount(chartGame(30, WEEK.monday), 33);
        expect(getStatus(recordFouls(builder, 3).database, WEEK.monday).totals.pitchCount).toBe(33);
        expect(getStatus(recordFouls(builder, 20).database, WEEK.monday).totals.pitchCount).toBe(53);
    });

    test('is deleted with its game', () => {
        const { database, gameId } = correctCount(chartGame(58, WEEK.monday), 61);
        expect(getStatus(applyChangeSet(database, removeGame(database, gameId)), WEEK.tuesday).level).toBe('available');
    });
});

describe('Little League', () => {
    function chartTwoHitters(firstPitchCount: number, lastPitchCount: number, database?: Database) {
        const builder = new GameBuilder({
            database,
            pitcher: { ...pitcher, restRuleSetId: 'little-league-11-12' },
            date: WEEK.monday,
        });
        return recordFouls(recordFouls(builder, firstPitchCount - 1).recordPlays('out'), lastPitchCount).database;
    }

    test('follows the count at the first pitch to his last hitter', () => {
        expect(getStatus(chartTwoHitters(34, 6), WEEK.monday)).toMatchObject({
            restDayCount: 1,
            reason: '40 pitches (35 at his last hitter) on Monday',
        });
        expect(getStatus(chartTwoHitters(35, 5), WEEK.monday).restDayCount).toBe(2);
    });

    test('counts the earlier game of a day in full', () => {
        expect(getStatus(chartTwoHitters(10, 4, chartTwoHitters(10, 8)), WEEK.monday).totals.restPitchCount).toBe(18 + 11);
    });

    test('counts every pitch when an uncharted game may have been the last', () => {
        const database = addExternalOutings(chartTwoHitters(10, 8), { date: WEEK.monday, pitchCount: 5 });
        expect(getStatus(database, WEEK.monday).totals.restPitchCount).toBe(23);
    });
});

test('Pitch Smart warns of a second game and a third day in a row, and still allows both', () => {
    const outings = [WEEK.monday, WEEK.tuesday].map((date) => ({ date, pitchCount: 10 }));
    const database = addExternalOutings(
        buildDatabase({ pitchers: [{ ...pitcher, restRuleSetId: 'pitch-smart-9-10' }] }),
        ...outings
    );
    expect(getStatus(database, WEEK.tuesday)).toMatchObject({ cautions: ['Second game in one day'], allowedPitchCount: 65 });
    expect(getStatus(database, WEEK.wednesday)).toMatchObject({ cautions: ['Third day in a row'], allowedPitchCount: 75 });
    expect(getStatus(database, WEEK.thursday).cautions).toEqual([]);
    expect(getStatus(addExternalOutings(rosterDatabase, ...outings), WEEK.wednesday).cautions).toEqual([]);
});

describe('a projection', () => {
    const { database } = chartGame(15, WEEK.monday);

    test.each([WEEK.monday, WEEK.wednesday])('for %s equals the week after that outing is stored', (date) => {
        const projection = { kind: 'game', date, pitchCount: 40, outCount: 6 } as const;
        for (const day of listBoardDays(WEEK.monday)) {
            expect(projectRestStatus(database, pitcher.id, day, projection)).toEqual(
                getStatus(addExternalOutings(database, projection), day)
            );
        }
    });

    test('lists the remaining tiers after the pitches already thrown', () => {
        expect(
            listGameRestTiers(database, pitcher.id, WEEK.monday).map(({ pitchCount, availableOn }) => [pitchCount, availableOn])
        ).toEqual([
            [6, WEEK.wednesday],
            [21, WEEK.thursday],
            [36, WEEK.friday],
            [51, WEEK.saturday],
        ]);
    });
});

test('an outing entered for a later date stays listed, so that it can be corrected', () => {
    const database = addExternalOutings(
        rosterDatabase,
        { date: WEEK.monday, pitchCount: 30 },
        { date: '2027-06-01', pitchCount: 80 }
    );
    expect(listRecentOutings(database, pitcher.id, WEEK.thursday).map(({ pitchCount }) => pitchCount)).toEqual([80, 30]);
    expect(getStatus(database, WEEK.thursday).level).toBe('available');
});
