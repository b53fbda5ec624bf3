import { CHASE_ZONES } from '../../zones';
import { createBuiltInScenario } from './builtInScenario';

export const TWO_STRIKE_SCENARIOS = [
    createBuiltInScenario({
        id: 'leave-the-zone',
        title: 'Two quick strikes, no report',
        strikes: 2,
        outs: 2,
        lesson: {
            text: 'He has to protect the plate and you have three balls to spend. Start it as a strike and let it finish off the plate.',
            zones: CHASE_ZONES,
        },
    }),
    createBuiltInScenario({
        id: 'climb-the-ladder',
        title: 'An uppercut swing',
        strikes: 2,
        inning: 3,
        outs: 1,
        hitterWeakZones: [10, 11],
        hitterWeakTypes: ['FB4'],
        lesson: {
            text: 'An uppercut is built for the low pitch. Go above the zone with the fastball, where he swings underneath it.',
            types: ['FB4'],
            zones: [10, 11],
        },
    }),
    createBuiltInScenario({
        id: 'bury-it',
        title: 'Nobody on, and he can\u2019t read spin',
        balls: 1,
        strikes: 2,
        inning: 5,
        outs: 2,
        hitterWeakZones: [8, 13],
        hitterWeakTypes: ['CB'],
        lesson: {
            text: 'With the bases empty, a pitch in the dirt moves no runner. Bury the curveball instead of giving him one that he can foul off.',
            types: ['CB'],
            zones: [13],
        },
    }),
    createBuiltInScenario({
        id: 'tie-him-up',
        title: 'He dives over the plate',
        balls: 1,
        strikes: 2,
        inning: 2,
        outs: 1,
        hitterWeakZones: [1, 10],
        hitterWeakTypes: ['FB4'],
        lesson: {
            text: 'A hitter who leans out to protect the corner can’t get his hands back in. Finish him with the fastball up and in.',
            types: ['FB4'],
            zones: [1, 10],
        },
    }),
    createBuiltInScenario({
        id: 'decide-at-two-two',
        title: 'A patient hitter who won\u2019t chase',
        balls: 2,
        strikes: 2,
        inning: 4,
        hitterWeakZones: [9],
        hitterWeakTypes: ['FB4'],
        lesson: {
            text: 'A wasted pitch makes it 3-2, and his hole is inside the zone. End it now with the fastball on the low-away corner.',
            types: ['FB4'],
            zones: [9],
        },
    }),
];
