/** Small invented files in each importable format. */

/** Two half-innings by the Hawks' left-hander, around one by the Owls. Rows 5 and 6 hit a right-hander and a left-hander. */
export const TRACKMAN_GAME = `PitchNo,Date,Time,Pitcher,PitcherThrows,PitcherTeam,Batter,BatterSide,BatterTeam,Inning,Top/Bottom,Outs,Balls,Strikes,TaggedPitchType,AutoPitchType,PitchCall,KorBB,TaggedHitType,PlayResult,OutsOnPlay,RunsScored,RelSpeed,RelSide,PlateLocHeight,PlateLocSide,Distance,Bearing,GameID
1,2026-04-18,13:00:01.10,"Lee, Sam",Left,Hawks,"Stone, Alex",Right,Owls,1,Top,0,0,0,Fastball,Four-Seam,StrikeCalled,Undefined,Undefined,Undefined,0,0,84.26,-1.7,2.5,0.01,,,g1
2,2026-04-18,13:00:21.10,"Lee, Sam",Left,Hawks,"Stone, Alex",Right,Owls,1,Top,0,0,1,Undefined,Changeup,FoulBallNotFieldable,Undefined,Undefined,Undefined,0,0,76.5,-1.7,1.8,-0.6,,,g1
3,2026-04-18,13:00:41.10,"Lee, Sam",Left,Hawks,"Stone, Alex",Right,Owls,1,Top,0,0,2,Slider,Slider,StrikeSwinging,Strikeout,Undefined,Undefined,0,0,74.1,-1.7,0.9,-1.2,,,g1
4,2026-04-18,13:01:30.10,"Lee, Sam",Left,Hawks,"Ortiz, Ben",Right,Owls,1,Top,1,0,0,Fastball,Four-Seam,HitByPitch,Undefined,Undefined,Undefined,0,0,83.0,-1.7,3.4,2.1,,,g1
5,2026-04-18,13:02:30.10,"Lee, Sam",Left,Hawks,"Núñez, Cal",Left,Owls,1,Top,1,0,0,Fastball,Four-Seam,HitByPitch,Undefined,Undefined,Undefined,0,0,83.5,-1.7,1.6,-2.2,,,g1
6,2026-04-18,13:03:30.10,"Lee, Sam",Left,Hawks,"Park, Dev",Right,Owls,1,Top,1,0,0,Sinker,Sinker,InPlay,Undefined,GroundBall,Out,2,0,82.2,-1.7,1.7,0.5,40,-20,g1
7,2026-04-18,13:08:00.10,"Gray, Max",Right,Owls,"Hill, Tom",Right,Hawks,1,Bottom,0,0,0,Fastball,Four-Seam,InPlay,Undefined,FlyBall,HomeRun,0,1,80.0,1.9,2.6,0.1,380,10,g1
8,2026-04-18,13:15:00.10,"Lee, Sam",Left,Hawks,"Reed, Eli",Left,Owls,2,Top,0,0,0,Fastball,Four-Seam,BallCalled,Undefined,Undefined,Undefined,0,0,,,,,,,g1
9,2026-04-18,13:15:20.10,"Lee, Sam",Left,Hawks,"Reed, Eli",Left,Owls,2,Top,0,1,0,Curveball,Curveball,InPlay,Undefined,LineDrive,Double,0,0,68.8,-1.7,2.4,-0.5,300,30,g1
`;

export const TRACKMAN_BULLPEN = `PitchNo,Date,Time,Pitcher,PitcherThrows,PitcherTeam,TaggedPitchType,RelSpeed,PlateLocHeight,PlateLocSide
1,2026-01-28,15:24:16,"Lee, Sam",Left,Hawks,NA,80.71,2.5,0.1
2,2026-01-28,15:24:26,"Lee, Sam",Left,Hawks,Slider,72.34,0.7,1.4
3,2026-01-28,15:40:00,"Cole, Jay",Right,Hawks,Fastball,0,NA,NA
`;

/** Out of order, with an empty row. The UUIDs were generated on 3 July 2023. */
export const YAKKERTECH_GAME = `PitchNo,Date,Time,Pitcher,PitcherThrows,PitcherTeam,Batter,BatterSide,BatterTeam,Inning,Outs,Balls,Strikes,TaggedPitchType,PitchCall,KorBB,PlayResult,OutsOnPlay,RelSpeed,PlateLocHeight,PlateLocSide,PitchUUID,yt_RelSpeed
5,7/3/23,7:03:00 PM,Sam Lee,Left,Hawks,Cal Nunez,Left,Owls,1,1,0,0,Cutter,HitByPitch,,,,81,3,-2,00000005-19a0-11ee-8000-000000000000,81

3,7/3/23,7:00:40 PM,Sam Lee,Left,Hawks,Alex Stone,Right,Owls,1,0,0,2,Slider,FoulTip,,StrikeoutSwinging,1,78,2,0.1,00000003-19a0-11ee-8000-000000000000,78
1,7/3/23,7:00:00 PM,Sam Lee,Left,Hawks,Alex Stone,Right,Owls,1,0,0,0,Fastball,StrikeCalled,,,,87,2,0.1,00000001-19a0-11ee-8000-000000000000,87
4,7/3/23,7:02:00 PM,Sam Lee,Left,Hawks,Ben Ortiz,Right,Owls,1,1,0,0,Fastball,HitByPitch,,,,86,3,2,00000004-19a0-11ee-8000-000000000000,86
2,7/3/23,7:00:20 PM,Sam Lee,Left,Hawks,Alex Stone,Right,Owls,1,0,0,1,Sinker,Foul,,,,85,2,0.1,00000002-19a0-11ee-8000-000000000000,85
`;

export const RAPSODO_PLAYER = `Player ID:,1234
Player Name:,Sam Lee

No,Date,Pitch ID,Pitch Type,Is Strike,Strike Zone Side,Strike Zone Height,Velocity,Release Side
1,Sun Jan 18 2026 11:48:17 AM,1768736897,Slider,N,-12.53,13.35,79.92,-1.03
2,Sun Jan 18 2026 11:48:00 AM,1768736880,-,N,-,-,-,-
3,Sun Jan 18 2026 11:47:43 AM,1768736863,Fastball,Y,1.5,30.2,86.44,-1.1
`;

export const RAPSODO_METRIC = `Game Pitch,Pitch Created At,PitchID,Pitch Type,PlateLocSide (CM),PlateLocHeight (CM),RelSpeed (KMH),RelSide (Meters),Pitcher First Name,Pitcher Last Name
2,01-24-2026 02:32:03,1769221923,CT,-45,40,117.7,0.4,太郎,山田
1,01-24-2026 02:31:56,1769221916,FB,2,76,133,0.4,太郎,山田
`;

/** Newest first, as downloaded. An automatic ball is missing before the last pitch of at-bat 3. */
export const STATCAST_GAME = `pitch_type,game_date,release_speed,player_name,batter,pitcher,events,description,zone,stand,p_throws,home_team,away_team,balls,strikes,on_3b,on_2b,on_1b,outs_when_up,inning,inning_topbot,game_pk,at_bat_number,pitch_number,bat_score,post_bat_score,post_fld_score
ST,2024-05-02,82.1,"Lee, Sam",13,1,home_run,hit_into_play,4,L,R,SEA,TEX,2,0,,11,12,0,1,Top,7001,3,2,0,3,1
FF,2024-05-02,95.3,"Lee, Sam",13,1,,blocked_ball,14,L,R,SEA,TEX,0,0,,11,12,0,1,Top,7001,3,1,0,0,1
SI,2024-05-02,94.0,"Lee, Sam",12,1,hit_by_pitch,hit_by_pitch,12,L,R,SEA,TEX,0,0,,,11,0,1,Top,7001,2,1,0,0,1
FF,2024-05-02,96.1,"Lee, Sam",11,1,hit_by_pitch,hit_by_pitch,11,R,R,SEA,TEX,0,0,,,,0,1,Top,7001,1,1,0,0,1
`;

/** A chart in a coach's own words, with no counts and one column for results and outcomes. */
export const OWN_CHART = `Spring chart
Fecha;Kid;Hitter;Pitch;Result;Velo;Zone
4/5/26;Sam Lee;12;Heater;B;71;11
4/5/26;;;Hook;C;62,5;9
4/5/26;;;Hook;Hack;61;14
4/5/26;;;FB;6-3;70;2
4/5/26;;Ben Ortiz;FB;Single;70;5
`;

const CHART_DEFAULTS = {
    Date: '3/23/24',
    Pitcher: 'Sam Lee',
    PitcherTeam: 'Hawks',
    Batter: 'Alex Stone',
    'Batter Hand': 'R',
    BatterTeam: 'Owls',
    Inning: 1,
    Outs: 0,
    Balls: 0,
    Strikes: 0,
    PitchType: 'Fast Ball',
    PitchResult: 'Strike In Play',
    AtBatResult: '',
    PitchVelo: 80,
    Location: 5,
};

export type ChartRow = Partial<Record<keyof typeof CHART_DEFAULTS | 'PitchNo', string | number>>;

/** Writes an attack-zone chart. Pitches are numbered from 1 within each of `games`. */
export function buildChart(...games: ChartRow[][]) {
    const rows = games.flatMap((game) =>
        game.map((row, index) => Object.values({ PitchNo: index + 1, ...CHART_DEFAULTS, ...row }))
    );
    return [['PitchNo', ...Object.keys(CHART_DEFAULTS)], ...rows].map((cells) => cells.join(',')).join('\n');
}

/** Three ground outs, each after `ballCount` balls. */
export function buildChartInning(inning: number, overrides: ChartRow = {}, ballCount = 0): ChartRow[] {
    return [0, 1, 2].flatMap((outs) => {
        const situation = { Inning: inning, Outs: outs, Batter: `Hitter ${((3 * (inning - 1) + outs) % 9) + 1}`, ...overrides };
        const balls = Array.from({ length: ballCount }, (_, index) => ({ ...situation, Balls: index, PitchResult: 'Ball' }));
        return [...balls, { ...situation, Balls: ballCount, AtBatResult: 'Ground Out' }];
    });
}
