import Papa from 'papaparse';
import { pickItem } from '../../../dev/demo/sampling';
import { createSeededRandom, type RandomSource } from '../../../src/domain/random';

export type StatcastRow = Record<string, string | number>;

const RUN_VALUES: Record<string, number> = {
    ball: 0.06,
    called_strike: -0.06,
    swinging_strike: -0.06,
    field_out: -0.25,
    single: 0.45,
};

/** Statcast's numbering, from the catcher's view, for a zone from 1.6 to 3.4 feet. */
function getStatcastZone(x: number, z: number) {
    if (Math.abs(x) >= 0.83 || Math.abs(z - 2.5) >= 0.9) return 11 + Number(x > 0) + 2 * Number(z < 2.5);
    return 1 + Math.floor(((x + 0.83) / 1.66) * 3) + 3 * Math.floor((3.4 - z) / 0.6);
}

function simulatePitch(random: RandomSource) {
    const [x, z] = [2.4 * (random() - 0.5), 2.5 + 2.4 * (random() - 0.5)];
    const zone = getStatcastZone(x, z);
    const description =
        zone > 9 ? 'ball' : pickItem(['called_strike', 'called_strike', 'swinging_strike', 'hit_into_play'], random);
    const events = description === 'hit_into_play' ? pickItem(['field_out', 'field_out', 'single'], random) : '';
    return {
        pitch_type: pickItem(['FF', 'FF', 'SL', 'CH'], random),
        zone,
        plate_x: x.toFixed(2),
        plate_z: z.toFixed(2),
        sz_top: 3.4,
        sz_bot: 1.6,
        description,
        events,
        delta_run_exp: RUN_VALUES[events || description]!,
    };
}

/** Simulates one game a month from April, between SEA and TEX, in chronological order. Every pitch out of the zone is a ball. */
export function simulateStatcastRows(gameCount: number, appearanceCount: number) {
    const random = createSeededRandom(1);
    const rows: StatcastRow[] = [];
    for (let gameIndex = 0; gameIndex < gameCount; gameIndex += 1) {
        const game = { game_date: `2024-0${4 + gameIndex}-20`, game_pk: 900 - gameIndex, home_team: 'SEA', away_team: 'TEX' };
        for (let appearanceIndex = 0; appearanceIndex < appearanceCount; appearanceIndex += 1) {
            const appearance = {
                at_bat_number: appearanceIndex + 1,
                inning_topbot: appearanceIndex % 2 === 0 ? 'Top' : 'Bot',
                pitcher: 100 + (appearanceIndex % 2),
                p_throws: 'R',
                batter: 200 + (appearanceIndex % 6),
                stand: appearanceIndex % 3 === 0 ? 'L' : 'R',
            };
            for (let balls = 0, strikes = 0; balls < 4 && strikes < 3;) {
                const pitch = simulatePitch(random);
                rows.push({ ...game, ...appearance, pitch_number: balls + strikes + 1, balls, strikes, ...pitch });
                if (pitch.events) break;
                if (pitch.description === 'ball') balls += 1;
                else strikes += 1;
            }
        }
    }
    return rows;
}

export function formatCsv(rows: StatcastRow[]) {
    return Papa.unparse(rows);
}
