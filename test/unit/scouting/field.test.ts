import * as fc from 'fast-check';
import { fieldLocationSchema } from '../../../src/domain/model';
import {
    describeFieldLocation,
    FIELD_POSITIONS,
    getFieldLocationAtPoint,
    getSprayDirection,
    projectFieldLocation,
} from '../../../src/domain/scouting';

test('any touch gives a valid location that survives JSON', async () => {
    const coordinateArbitrary = fc.oneof(fc.double({ min: -500, max: 800, noNaN: true }), fc.constantFrom(149.9, 180.1));
    const property = fc.property(coordinateArbitrary, coordinateArbitrary, (x, y) => {
        const location = getFieldLocationAtPoint({ x, y });
        expect(fieldLocationSchema.parse(JSON.parse(JSON.stringify(location)))).toEqual(location);
    });
    await fc.assert(property, { seed: 6 });
});

test.each(FIELD_POSITIONS)('a touch on $code is stored there and described as $label', ({ location, label }) => {
    expect(getFieldLocationAtPoint(projectFieldLocation(location))).toEqual(location);
    expect(describeFieldLocation({ x: location.x + 0.02, y: location.y + 0.02 })).toBe(label);
});

test.each([
    [-0.4, 'R', 'pull'],
    [-0.4, 'L', 'opposite'],
    [0.4, 'R', 'opposite'],
    [0.4, 'L', 'pull'],
    [0.1, 'R', 'middle'],
] as const)('a ball at x=%d from side %s is %s', (x, side, expectedDirection) => {
    expect(getSprayDirection({ x, y: 0.6 }, side)).toBe(expectedDirection);
});
