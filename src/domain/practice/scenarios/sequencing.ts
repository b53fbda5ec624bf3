import { createBuiltInScenario } from './builtInScenario';

export const SEQUENCING_SCENARIOS = [
    createBuiltInScenario({
        id: 'no-third-look',
        title: 'He has seen it twice',
        strikes: 2,
        inning: 4,
        outs: 1,
        hitterWeakZones: [11, 13],
        previousPitches: [
            { type: 'SL', zone: 13 },
            { type: 'SL', zone: 13 },
        ],
        lesson: {
            text: 'Hitters adjust to what they have just seen, even to their weakness. He is leaning toward the low corner now, so go to his other hole, up and away.',
            zones: [11],
        },
    }),
    createBuiltInScenario({
        id: 'change-speeds',
        title: 'He just missed your fastball',
        strikes: 1,
        inning: 2,
        outs: 2,
        hitterWeakZones: [9],
        hitterWeakTypes: ['FB4', 'CH'],
        previousPitches: [{ type: 'FB4', zone: 9 }],
        lesson: {
            text: 'He has timed the last pitch. Keep the spot and change the speed: the change-up looks the same and arrives late.',
            types: ['CH'],
            zones: [9],
        },
    }),
    createBuiltInScenario({
        id: 'change-eye-level',
        title: 'Two in a row up high',
        balls: 1,
        strikes: 2,
        inning: 6,
        hitterWeakZones: [11, 13],
        hitterWeakTypes: ['CB'],
        previousPitches: [
            { type: 'FB4', zone: 2 },
            { type: 'FB4', zone: 11 },
        ],
        lesson: {
            text: 'Two high pitches have raised his eyes. A curveball that starts at that height and drops below the zone is the payoff.',
            types: ['CB'],
            zones: [13],
        },
    }),
    createBuiltInScenario({
        id: 'in-then-away',
        title: 'You just moved his feet',
        balls: 1,
        strikes: 1,
        inning: 5,
        outs: 1,
        runners: 2,
        hitterWeakZones: [4, 6],
        hitterWeakTypes: ['FB4'],
        previousPitches: [
            { type: 'FB4', zone: 4 },
            { type: 'FB4', zone: 10 },
        ],
        lesson: {
            text: 'After two pitches inside he is opening early. The same fastball on the other side of the plate is a new pitch to him.',
            types: ['FB4'],
            zones: [6],
        },
    }),
];
