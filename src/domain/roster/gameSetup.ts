import isEqual from 'lodash/isEqual';
import { z } from 'zod';
import { sortNewestFirst } from '../calendar';
import { findRecord, type Database, type RecordContext } from '../database';
import type { NewGameInput } from '../game';
import { gameSchema, MAX_LINEUP_SIZE, type CalendarDay } from '../model';
import { findOnlyActivePitcher } from '../players';
import { createHitter } from './hitterChanges';
import { filterLineupByOpponent, resolveLineupEntry, type LineupEntry } from './lineups';
import { listDistinctNames, listOpponentNames, resolveKnownName } from './teams';

const STANDARD_LEVELS = ['Varsity', 'JV', '18U', '16U', '15U', '14U', '13U', '12U', '11U', '10U', '9U', 'College'];

/** The values of the New Game form. */
export const gameSetupSchema = gameSchema.pick({ date: true, opponent: true, level: true }).extend({
    startingPitcherId: z.string().min(1, 'Choose the starting pitcher'),
    lineup: z.array(z.custom<LineupEntry>()).max(MAX_LINEUP_SIZE),
});
export type GameSetup = z.infer<typeof gameSetupSchema>;

export type GameSetupPresets = Partial<Pick<GameSetup, 'opponent' | 'startingPitcherId'>>;

/** Lists the levels of stored games, latest first, then the standard ones. */
export function listLevels({ games }: Pick<Database, 'games'>): string[] {
    return listDistinctNames([...sortNewestFirst(games).map(({ level }) => level), ...STANDARD_LEVELS]);
}

/** Preselects `presets`, the level of the latest game, and the pitcher of a roster of one. */
export function createDefaultGameSetup(
    { games, pitchers }: Database,
    today: CalendarDay,
    presets: GameSetupPresets = {}
): GameSetup {
    const starter = findRecord(pitchers, presets.startingPitcherId) ?? findOnlyActivePitcher(pitchers);
    return {
        date: today,
        opponent: presets.opponent ?? '',
        level: sortNewestFirst(games)[0]?.level ?? '',
        startingPitcherId: starter?.id ?? '',
        lineup: [],
    };
}

/** Applies the stored spelling of the opponent and the level. `newHitters` holds the created and the completed records. */
export function buildNewGameInput(database: Database, setup: GameSetup, context: RecordContext): NewGameInput {
    const opponent = resolveKnownName(listOpponentNames(database), setup.opponent);
    const lineup = filterLineupByOpponent(setup.lineup, opponent);
    // A hitter who was typed before `opponent` was entered has not been matched against its roster.
    for (const [index, { hitterId, details }] of lineup.entries()) {
        if (hitterId === null) lineup[index] = resolveLineupEntry(database, details, opponent, lineup);
    }
    const hitters = lineup.map(({ hitterId, details }) => {
        const storedHitter = findRecord(database.hitters, hitterId);
        return storedHitter
            ? { ...storedHitter, name: details.name, jerseyNumber: details.jerseyNumber }
            : createHitter({ ...details, teamName: opponent }, context);
    });
    return {
        date: setup.date,
        opponent,
        level: resolveKnownName(listLevels(database), setup.level),
        startingPitcherId: setup.startingPitcherId,
        hitterIds: hitters.map(({ id }) => id),
        newHitters: hitters.filter((hitter) => !isEqual(hitter, findRecord(database.hitters, hitter.id))),
    };
}
