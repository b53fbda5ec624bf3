import type { ChartedAppearance } from '../game';
import type { FieldLocation, Side } from '../model';
import { getOutcomeGroup } from './batting';
import type { FieldMarker } from './fieldGeometry';

export type SprayDirection = 'pull' | 'middle' | 'opposite';

/** The middle third of the 90 degrees of fair territory. */
const MIDDLE_HALF_ANGLE = Math.PI / 12;

export function listFieldMarkers(appearances: readonly ChartedAppearance[]): FieldMarker[] {
    return appearances.flatMap(({ appearance: { fieldLocation, outcome } }) =>
        fieldLocation ? [{ location: fieldLocation, group: getOutcomeGroup(outcome) }] : []
    );
}

/** A right-handed hitter pulls the ball to left field. A ball behind the plate has the direction of its mirror image. */
export function getSprayDirection({ x, y }: FieldLocation, batterSide: Side): SprayDirection {
    if (Math.atan2(Math.abs(x), Math.abs(y)) <= MIDDLE_HALF_ANGLE) return 'middle';
    const isLeftField = x < 0;
    return isLeftField === (batterSide === 'R') ? 'pull' : 'opposite';
}
