import { ZONES } from '../../../src/domain/model';
import { getEdgeLabels, getZoneAtPoint, getZoneCell, type GridOrientation } from '../../../src/domain/zoneGeometry';
import { formatZone, mirrorZone } from '../../../src/domain/zones';

describe.each<GridOrientation & { awayEdge: 'left' | 'right' }>([
    { batterSide: 'R', viewpoint: 'catcher', awayEdge: 'right' },
    { batterSide: 'L', viewpoint: 'catcher', awayEdge: 'left' },
    { batterSide: 'R', viewpoint: 'pitcher', awayEdge: 'left' },
    { batterSide: 'L', viewpoint: 'pitcher', awayEdge: 'right' },
])('side $batterSide from the $viewpoint viewpoint (regression cases 1 and 2)', ({ awayEdge, ...orientation }) => {
    test('zone 13 is drawn low, on the edge labelled Away', () => {
        expect(getEdgeLabels(orientation)[awayEdge]).toBe('Away');
        expect(getZoneCell(13, orientation)).toMatchObject({ row: 4, column: awayEdge === 'left' ? 0 : 4 });
        expect(getZoneCell(1, orientation)).toMatchObject({ row: 1, column: awayEdge === 'left' ? 3 : 1 });
    });

    test('a touch in the drawn cell returns the stored zone', () => {
        for (const zone of ZONES) {
            const { column, row } = getZoneCell(zone, orientation);
            expect(getZoneAtPoint({ x: column + 0.5, y: row + 0.5 }, orientation)).toBe(zone);
        }
        expect(getZoneAtPoint({ x: awayEdge === 'left' ? 2.4 : 2.6, y: 4.5 }, orientation)).toBe(13);
    });
});

test('mirroring swaps inside and away', () => {
    expect(ZONES.map(mirrorZone)).toEqual([3, 2, 1, 6, 5, 4, 9, 8, 7, 11, 10, 13, 12]);
    expect([formatZone(9), formatZone(13)]).toEqual(['low-away', 'low-away off the plate']);
});
