import type { PitchFormat } from './PitchFormat';

/** A coach's own spreadsheet. Its columns are guessed from these headers. */
export const UNKNOWN_CHART_FORMAT: PitchFormat = {
    name: 'Pitch chart',
    signature: [],
    columns: {
        pitchNumber: ['Pitch No', 'Pitch Number', 'Pitch #'],
        gameKey: ['Game', 'Game ID', 'Game No', 'Game Number', 'Game #'],
        date: ['Date', 'Game Date', 'Day', 'When', 'Timestamp'],
        time: ['Time'],
        pitcher: ['Pitcher', 'Pitcher Name', 'P', 'Player', 'Player Name', 'Name', 'Athlete', 'Athlete Name'],
        pitcherThrows: ['Pitcher Hand', 'Pitcher Throws', 'Throws', 'Arm', 'P Hand'],
        pitcherTeam: ['Pitcher Team', 'Pitching Team', 'Team'],
        batter: ['Batter', 'Batter Name', 'Hitter', 'Hitter Name', 'Batter #', 'Hitter #'],
        batterSide: ['Batter Hand', 'Batter Side', 'Hitter Hand', 'Hitter Side', 'Bats', 'Stand', 'Side', 'L/R', 'R/L'],
        batterTeam: ['Batter Team', 'Batting Team', 'Opponent', 'Opposing Team', 'Opp', 'Vs', 'Against'],
        inning: ['Inning', 'Inn'],
        outs: ['Outs', 'Out'],
        balls: ['Balls', 'B'],
        strikes: ['Strikes', 'S'],
        count: ['Count'],
        type: ['Pitch Type', 'Type', 'Pitch Thrown', 'Pitch Name', 'Tagged Pitch Type', 'Pitch'],
        result: ['Pitch Result', 'Pitch Call', 'Pitch Outcome', 'Call', 'Ball/Strike', 'Result', 'Outcome'],
        outcome: ['At Bat Result', 'AB Result', 'PA Result', 'Play Result', 'At Bat Outcome', 'Play', 'Outcome', 'Result'],
        runsOnPlay: ['Runs Scored', 'Runs'],
        velocity: ['Pitch Velo', 'Velocity', 'Velo', 'Speed', 'Pitch Speed', 'Radar', 'Gun', 'MPH', 'KMH', 'KPH'],
        location: ['Location', 'Pitch Location', 'Zone', 'Loc', 'Spot', 'Actual'],
        target: ['Target', 'Intended Zone', 'Intended Location', 'Called Location'],
    },
    isChart: true,
};

export const ATTACK_ZONE_CHART_FORMAT: PitchFormat = {
    ...UNKNOWN_CHART_FORMAT,
    signature: ['PitchType', 'PitchResult', 'AtBatResult', 'PitchVelo'],
    usualDateOrder: 'monthFirst',
    locationScheme: 'attackZone',
};

/** This app's CSV export with names and details. */
export const MOUNDSIDE_FORMAT: PitchFormat = {
    name: 'Moundside CSV',
    signature: ['paId', 'bullpenSessionId', 'pitcherId'],
    columns: {
        gameKey: ['gameId'],
        bullpenKey: ['bullpenSessionId'],
        appearanceKey: ['paId'],
        pitchNumber: ['seq'],
        date: ['date'],
        pitcher: ['pitcherName'],
        pitcherThrows: ['pitcherThrows'],
        batter: ['hitterName'],
        batterSide: ['batterSide'],
        batterTeam: ['opponent'],
        inning: ['inning'],
        outs: ['outs'],
        runners: ['runners'],
        balls: ['balls'],
        strikes: ['strikes'],
        type: ['type'],
        result: ['result'],
        outcome: ['outcome'],
        runsOnPlay: ['runsOnPlay'],
        battingScore: ['theirRuns'],
        fieldingScore: ['ourRuns'],
        velocity: ['velocity'],
        location: ['zone'],
        target: ['intendedZone'],
    },
    speedUnit: 'mph',
    locationScheme: 'hitterRelative',
};
