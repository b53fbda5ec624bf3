import type { CalendarDay, Side } from '../../src/domain/model';
import type { Platoon } from '../../src/engine/league';
import type { TalliedAppearance, TalliedPitch } from '../../src/engine/tallies';

/** Feet from the centre of the strike zone. `x` grows away from the hitter, and `z` is scaled to a zone of `ZONE_HEIGHT`. */
export interface PlateLocation {
    readonly x: number;
    readonly z: number;
}

/** Feet. The width includes the ball's radius on each side. */
export const ZONE_WIDTH = 1.66;
export const ZONE_HEIGHT = 1.8;

/** `outcome` is `incomplete` unless this pitch was put in play or hit the batter. */
export interface StatcastPitch extends TalliedPitch, TalliedAppearance {
    readonly day: CalendarDay;
    readonly gameId: string;
    readonly appearanceNumber: number;
    readonly pitchNumber: number;
    readonly pitcherTeam: string;
    readonly pitcherThrows: Side;
    readonly hitterId: string;
    readonly platoon: Platoon;
    readonly runners: number;
    readonly location: PlateLocation | null;
    /** Statcast's `delta_run_exp`: positive favours the batting team. */
    readonly runValue: number | null;
}
