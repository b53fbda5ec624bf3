import { INNER_ZONES } from '../../zones';
import { createBuiltInScenario } from './builtInScenario';

export const HITTER_COUNT_SCENARIOS = [
    createBuiltInScenario({
        id: 'avoid-the-middle',
        title: 'Ball one to their weakest bat',
        balls: 1,
        inning: 3,
        hitterWeakZones: [4, 5],
        hitterWeakTypes: ['FB4'],
        lesson: {
            text: 'He has missed pitches down the middle, but 1-0 is too soon to give in. His other hole is a strike too: fastball on the inner third.',
            types: ['FB4'],
            zones: [4],
        },
    }),
    createBuiltInScenario({
        id: 'pitch-backward',
        title: 'He is sitting on the fastball',
        balls: 2,
        inning: 4,
        outs: 2,
        hitterWeakZones: [8],
        hitterWeakTypes: ['CH'],
        lesson: {
            text: 'At 2-0 he starts early and swings his hardest. A change-up at the knees uses that against him, and is a strike if he takes.',
            types: ['CH'],
            zones: [8],
        },
    }),
    createBuiltInScenario({
        id: 'stay-out-of-three-one',
        title: 'One miss from 3-1',
        balls: 2,
        strikes: 1,
        inning: 6,
        outs: 1,
        hitterWeakZones: [3, 11],
        hitterWeakTypes: ['FB4'],
        lesson: {
            text: 'A ball makes it 3-1, so the pitch above the zone has to wait. He can’t reach the fastball up and away in the zone either.',
            types: ['FB4'],
            zones: [3],
        },
    }),
    createBuiltInScenario({
        id: 'surest-strike',
        title: 'Three straight balls',
        balls: 3,
        inning: 2,
        hitterWeakTypes: ['CB'],
        lesson: {
            text: 'He will probably take, so his weakness hardly matters. At 3-0 throw the surest strike, which here is the fastball.',
            types: ['FB4'],
            zones: INNER_ZONES,
        },
    }),
    createBuiltInScenario({
        id: 'no-free-pass',
        title: 'A chaser in a walk count',
        balls: 3,
        strikes: 1,
        inning: 5,
        hitterWeakZones: [12, 13],
        lesson: {
            text: 'Even a chaser gets picky at 3-1, and a pitch off the plate is a leadoff walk. Throw a strike and let the defense play.',
            zones: INNER_ZONES,
        },
    }),
    createBuiltInScenario({
        id: 'full-count',
        title: 'Full count to a chaser',
        balls: 3,
        strikes: 2,
        inning: 6,
        outs: 2,
        hitterWeakZones: [13],
        hitterWeakTypes: ['SL'],
        lesson: {
            text: 'It has two strikes, but it is a three-ball count first. Keep the slider that he can’t hit, and bring it onto the plate.',
            types: ['SL'],
            zones: INNER_ZONES,
        },
    }),
];
