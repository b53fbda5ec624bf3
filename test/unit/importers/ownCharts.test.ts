import { runImport } from './runImport';

function importResults(cells: string[], headers = 'Result') {
    return runImport([`Date,Pitcher,Batter,${headers}`, ...cells.map((cell) => `2026-04-18,Sam Lee,Al Cruz,${cell}`)].join('\n'));
}

test('a game whose date and opponent are written once stays whole after a pitching change', () => {
    const { database } = runImport(
        ['Date,Opponent,Pitcher,Batter,Result', '2026-04-18,Owls,Sam Lee,Al Cruz,Out', ',,Jay Cole,Ben Ortiz,Out'].join('\n')
    );
    expect(database).toMatchObject({ games: [{ opponent: 'Owls' }], pitchers: [{ name: 'Sam Lee' }, { name: 'Jay Cole' }] });
});

test.each([
    [
        ['S', 'B'],
        ['calledStrike', 'ball'],
    ],
    [
        ['S', 'C'],
        ['swingingStrike', 'calledStrike'],
    ],
    [
        ['K', 'B', 'K'],
        ['calledStrike', 'ball', 'calledStrike'],
    ],
    [
        ['S', 'B', 'S', 'K'],
        ['calledStrike', 'ball', 'calledStrike', 'swingingStrike'],
    ],
])('the result codes %j are one appearance with results %j', (codes, expectedResults) => {
    const { pitches, appearances } = importResults(codes);
    expect(pitches.map(({ result }) => result)).toEqual(expectedResults);
    expect(appearances).toHaveLength(1);
});

test('beside an outcome column "K" is a called strike and "S" a swing', () => {
    const { pitches, appearances } = importResults(['K,', 'S,', 'X,1B'], 'Result,AB Result');
    expect(pitches.map(({ result }) => result)).toEqual(['calledStrike', 'swingingStrike', 'inPlay']);
    expect(appearances).toMatchObject([{ outcome: '1B' }]);
});

test('balls and strikes coded "B" and "S" with no hitter are a bullpen', () => {
    const { database } = runImport('Date,Pitcher,Pitch,Ball/Strike\n2026-04-18,Sam Lee,FB,S\n2026-04-18,Sam Lee,CH,B');
    expect(database).toMatchObject({ games: [], bullpenSessions: [{ date: '2026-04-18' }] });
});

test.each([
    ['Single on a Line Drive', '1B'],
    ['Reached on Error on a Ground Ball', 'ROE'],
    ['Groundout to SS', 'out'],
    ['"In play, out(s)"', 'out'],
    ['In Play - Double', '2B'],
])('the result %s has outcome %s', (text, outcome) => {
    expect(importResults([text]).appearances).toMatchObject([{ outcome }]);
});
