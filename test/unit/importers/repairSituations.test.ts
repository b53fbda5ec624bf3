import { runImport } from './runImport';

const HEADER =
    'Date,Pitcher,PitcherTeam,BatterTeam,RelSpeed,yt_RelSpeed,Batter,Inning,Top/Bottom,Outs,Balls,Strikes,PitchCall,PlayResult';

function importRows(rows: string[], batterTeam = 'Owls') {
    const result = runImport([HEADER, ...rows.map((row) => `2026-04-18,Sam Lee,Hawks,${batterTeam},80,80,${row}`)].join('\n'));
    return {
        counts: result.pitches.map(({ balls, strikes }) => `${balls}-${strikes}`),
        playOuts: result.appearances.map(({ outsOnPlay }) => outsOnPlay),
        outCount: result.replays[0].state.recordedOutCount,
    };
}

test('a last pitch that is written with the situation after its play is recounted', () => {
    expect(
        importRows([
            'Alex Stone,1,Top,0,0,0,BallCalled,',
            'Alex Stone,1,Top,1,0,0,InPlay,Out',
            'Ben Ortiz,1,Top,1,0,0,InPlay,Out',
            'Cal Nunez,1,Top,2,0,0,Foul,',
            'Cal Nunez,1,Bottom,0,0,0,InPlay,Out',
            'Dev Park,2,Top,0,0,0,InPlay,Single',
        ])
    ).toEqual({ counts: ['0-0', '1-0', '0-0', '0-0', '0-1', '0-0'], playOuts: [1, 1, 1, 0], outCount: 3 });
});

test('a hitter who leads off after a third out on the bases starts at 0-0', () => {
    const { counts } = importRows(['Alex Stone,1,Top,2,0,0,BallCalled,', 'Alex Stone,2,Top,0,0,0,InPlay,Single']);
    expect(counts).toEqual(['0-0', '0-0']);
});

test('a team pitches both halves of an inning in a scrimmage', () => {
    const { outCount } = importRows(['Alex Stone,1,Top,2,0,0,InPlay,Out', 'Ben Ortiz,1,Bottom,0,0,0,InPlay,Out'], 'Hawks');
    expect(outCount).toBe(2);
});
