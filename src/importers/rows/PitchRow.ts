import type { PlayKind } from '../../domain/game';
import type { Bats, BattedBallType, CalendarDay, FieldLocation, PitchType, RunnerCause, Side } from '../../domain/model';
import type { RowResult } from '../formats/vocabulary';
import type { SidedZone } from './locations';

/** One row of any format in this app's terms. A value that the file lacks is null or an empty string. */
export interface PitchRow {
    /** Numbered as in a spreadsheet. */
    readonly rowNumber: number;
    readonly day: CalendarDay;
    /** Seconds since local midnight. */
    readonly timeOfDay: number | null;
    readonly isBullpen: boolean;
    /** The file's id of the game or bullpen. */
    readonly outingKey: string;
    readonly level: string;
    readonly appearanceKey: string;
    readonly appearanceNumber: number | null;
    /** Counts within the plate appearance when `appearanceNumber` is set, and otherwise within the outing. */
    readonly pitchNumber: number | null;
    readonly pitcherName: string;
    readonly pitcherThrows: Side | null;
    /** The side of the rubber on which the ball was released. */
    readonly releaseSide: Side | null;
    readonly pitcherTeam: string;
    readonly batterName: string;
    readonly batterSide: Bats | null;
    readonly batterTeam: string;
    /** Not limited to `MAX_INNING`. */
    readonly inning: number | null;
    readonly isBottomHalf: boolean;
    /** `outs`, `runners`, `balls` and `strikes` are the situation before the pitch. */
    readonly outs: number | null;
    readonly runners: number | null;
    readonly balls: number | null;
    readonly strikes: number | null;
    readonly type: PitchType;
    readonly zone: SidedZone | null;
    readonly intendedZone: SidedZone | null;
    /** Miles per hour, within the valid range. */
    readonly velocity: number | null;
    readonly result: RowResult | null;
    /** Whether the row has a pitch type, location or velocity, and empty result and outcome cells. */
    readonly isUntaggedPitch: boolean;
    /** Set on a row that ends its plate appearance. */
    readonly play: PlayKind | null;
    /** Set when a runner was put out on this pitch. */
    readonly runnerOut: RunnerCause | null;
    readonly outsOnPlay: number | null;
    readonly runsOnPlay: number | null;
    readonly battingScoreBefore: number | null;
    /** The score of each team at this pitch or later. */
    readonly battingScore: number | null;
    readonly fieldingScore: number | null;
    readonly battedBallType: BattedBallType | null;
    readonly fieldLocation: FieldLocation | null;
    /** For the user: each value of the row that was missing, unusable or filled in. */
    readonly adjustments: readonly string[];
    /** The cells under the extra headers that the caller asked for. */
    readonly extraCells: readonly string[];
}
