import type { ChartField, DateOrder, LocationScheme, SpeedUnit } from '../../domain/model';

export type PitchField =
    | ChartField
    | 'time'
    | 'pitchId'
    | 'pitchNumber'
    | 'appearanceNumber'
    | 'appearanceKey'
    | 'bullpenKey'
    | 'pitcherFirstName'
    | 'pitcherLastName'
    /** The name of whichever player the file was searched for; `pitcher` and `batter` then hold ids. */
    | 'playerName'
    | 'homeTeam'
    | 'awayTeam'
    | 'inningHalf'
    | 'level'
    | 'runners'
    | 'runnerOnFirst'
    | 'runnerOnSecond'
    | 'runnerOnThird'
    | 'outsOnPlay'
    | 'runsOnPlay'
    | 'battingScoreBefore'
    | 'battingScore'
    | 'fieldingScore'
    /** Positive on the third-base side, as is `releaseSide`. */
    | 'plateSide'
    | 'plateHeight'
    | 'releaseSide'
    | 'battedBallType'
    | 'hitDistance'
    /** Degrees from centre field, positive toward right field. */
    | 'hitBearing'
    /** Pixels of MLB Gameday's field diagram. */
    | 'hitX'
    | 'hitY';

/** Everything that distinguishes one tool's pitch-by-pitch file from another's. */
export interface PitchFormat {
    /** Shown to the user. */
    readonly name: string;
    /** The headers that together identify the format. */
    readonly signature: readonly string[];
    /** The headers of each field. A row's value comes from the first of them whose cell is filled. */
    readonly columns: Partial<Record<PitchField, readonly string[]>>;
    /** A chart's columns can be reassigned by the user. */
    readonly isChart?: boolean;
    /** Preselected when the dates allow both orders. Without it the user must choose. */
    readonly usualDateOrder?: DateOrder;
    /** Set when the tool writes no other unit. */
    readonly speedUnit?: SpeedUnit;
    /** The unit of `plateSide` and `plateHeight` that accompanies each speed unit, unless the header names one. */
    readonly lengthUnits?: Readonly<Record<SpeedUnit, 'ft' | 'in' | 'm' | 'cm'>>;
    /** Without it the scheme is inferred from the values. */
    readonly locationScheme?: LocationScheme;
    readonly hasUtcTimes?: boolean;
    /** The first cell of a title row whose second cell names the pitcher of the rows below. */
    readonly pitcherTitle?: string;
}
