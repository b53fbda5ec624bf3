import type { RecordContext } from '../../src/domain/database';
import { hitterSchema, pitcherSchema, type Hitter, type Pitcher } from '../../src/domain/model';
import type { RandomSource } from '../../src/domain/random';
import { pickItem } from './sampling';

const FIRST_NAMES = 'Mateo Owen Jalen Caleb Diego Wyatt Eli Marcus Noah Andre Tyler Kenji Cole Isaiah Luca Brady Rafael'.split(' ');
const LAST_NAMES =
    'Vargas Whitaker Brooks Lindqvist Okafor Hale Tanaka Pruitt Delgado Novak McAllister Reyes Foster Kim Abbott Moreau Sutton Ibarra Quinn'.split(
        ' '
    );
const TOWNS = 'Cedar Falls,Lakeview,Northgate,Red Rock,Pine Hill,Eastport,Fairmont,Mill Creek,Oak Ridge,Bayside,Westfield'.split(
    ','
);
const MASCOTS = 'Hawks Storm Bandits Miners Owls Pilots Rattlers Bison Comets Foxes Titans Herons Rams'.split(' ');
const ARSENALS: Pitcher['arsenal'][] = [
    ['FB4', 'SL', 'CB', 'CH'],
    ['FB4', 'CB', 'CH'],
    ['FB4', 'FB2', 'CUT', 'SL', 'CB', 'CH'],
    ['FB2', 'SL', 'CH'],
    ['FB4', 'SL', 'SPL'],
];

function createPlayerName(index: number): string {
    return `${FIRST_NAMES[index % FIRST_NAMES.length]} ${LAST_NAMES[index % LAST_NAMES.length]}`;
}

export function createDemoPitcher(index: number, context: RecordContext): Pitcher {
    return pitcherSchema.parse({
        id: context.createId(),
        name: createPlayerName(index),
        throws: index % 3 === 1 ? 'L' : 'R',
        arsenal: ARSENALS[index % ARSENALS.length],
        active: true,
        createdAt: context.timestamp,
        jerseyNumber: String(((index * 13 + 20) % 45) + 1),
        teamName: index % 5 === 4 ? 'Harbor 14U' : 'Harbor 16U',
    });
}

export function createDemoLineup(teamIndex: number, random: RandomSource, context: RecordContext): Hitter[] {
    return Array.from({ length: teamIndex % 4 === 2 ? 11 : 9 }, (_, slotIndex) =>
        hitterSchema.parse({
            id: context.createId(),
            name: createPlayerName(40 + teamIndex * 11 + slotIndex),
            teamName: `${TOWNS[teamIndex % TOWNS.length]} ${MASCOTS[teamIndex % MASCOTS.length]}`,
            bats: pickItem(['R', 'R', 'R', 'R', 'R', 'L', 'L', 'S'], random),
            createdAt: context.timestamp,
            jerseyNumber: String(((slotIndex * 7 + teamIndex * 3) % 40) + 1),
        })
    );
}
