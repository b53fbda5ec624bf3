import { INNER_ZONES } from '../../zones';
import { createBuiltInScenario } from './builtInScenario';

export const EARLY_COUNT_SCENARIOS = [
    createBuiltInScenario({
        id: 'strike-one',
        title: 'First pitch of the game',
        hitterWeakZones: [6],
        hitterWeakTypes: ['FB4'],
        lesson: {
            text: 'Strike one changes the whole at-bat. He is late on the fastball and doesn’t cover the outer third, so there is nothing to be clever about.',
            types: ['FB4'],
            zones: [6],
        },
    }),
    createBuiltInScenario({
        id: 'steal-a-strike',
        title: 'He ambushes first-pitch fastballs',
        inning: 4,
        outs: 1,
        hitterWeakTypes: ['CB'],
        lesson: {
            text: 'A hitter geared up for speed gives up on a slow pitch. Drop the curveball into the zone and take the free strike.',
            types: ['CB'],
            zones: INNER_ZONES,
        },
    }),
    createBuiltInScenario({
        id: 'chase-too-early',
        title: 'A free swinger steps in',
        inning: 2,
        hitterWeakZones: [13],
        hitterWeakTypes: ['SL'],
        lesson: {
            text: 'He chases, but you have to earn that count first. Throw the slider for a strike now and keep the one off the plate for later.',
            types: ['SL'],
            zones: INNER_ZONES,
        },
    }),
    createBuiltInScenario({
        id: 'expand-early',
        title: 'Ahead of a known chaser',
        strikes: 1,
        inning: 3,
        outs: 2,
        hitterWeakZones: [13],
        hitterWeakTypes: ['SL'],
        lesson: {
            text: 'At 0-1 you can leave the zone only against a hitter who has shown that he will follow. This one has: slider, low and away off the plate.',
            types: ['SL'],
            zones: [13],
        },
    }),
    createBuiltInScenario({
        id: 'keep-attacking',
        title: 'Ahead of a hitter you have never seen',
        strikes: 1,
        outs: 1,
        lesson: {
            text: 'Nothing says that he will chase, and a ball hands the count back. Stay in the zone, away from the middle, and go for 0-2.',
            zones: [1, 2, 3, 4, 6, 7, 8, 9],
        },
    }),
    createBuiltInScenario({
        id: 'swing-count',
        title: 'The count that decides the at-bat',
        balls: 1,
        strikes: 1,
        inning: 5,
        hitterWeakZones: [9, 13],
        hitterWeakTypes: ['CH'],
        lesson: {
            text: 'The next pitch makes it 1-2 or 2-1. He is weak low and away both on and off the plate, so choose the change-up that is still a strike if he takes it.',
            types: ['CH'],
            zones: [9],
        },
    }),
];
