import memoize from 'lodash/memoize';
import sumBy from 'lodash/sumBy';
import type { ChangeSet, Database, RecordContext } from '../../domain/database';
import { isGame, type BullpenSession, type Hitter, type Pitcher } from '../../domain/model';
import { normalizeName } from '../../domain/players';
import { listOpponentNames } from '../../domain/roster';
import { scaleProgress, type Task } from '../../domain/task';
import { shortenName } from '../names';
import type { ImportSource, ResolvedNames, SourceOuting } from '../sources/ImportSource';
import { matchOutings, type OutingAction, type OutingMatch } from './matchOutings';
import { matchPlayers, setHand, type PlayerChoice, type PlayerMatch } from './matchPlayers';
import { mergeScouting } from './mergeScouting';

export interface MatchChoices {
    /** By `SourcePlayer.key`. */
    readonly players: ReadonlyMap<string, PlayerChoice>;
    readonly outings: ReadonlyMap<SourceOuting, OutingAction>;
    /** The name to store for an opponent, by its name in the file. */
    readonly opponentNames: ReadonlyMap<string, string>;
}

/** The quantities that an import adds or replaces. */
export interface ImportTotals {
    readonly gameCount: number;
    readonly bullpenCount: number;
    readonly pitchCount: number;
    readonly pitcherCount: number;
    readonly hitterCount: number;
    readonly updatedPlayerCount: number;
    readonly noteCount: number;
    readonly sequenceCount: number;
}

export interface ImportPlan {
    /** The players of the outings to be stored, and those who are in no outing. */
    readonly players: readonly PlayerMatch[];
    readonly outings: readonly OutingMatch[];
    readonly opponents: readonly { sourceName: string; name: string; isKnown: boolean }[];
    readonly totals: ImportTotals;
    readonly changes: ChangeSet;
}

function createResolvedNames(matches: readonly PlayerMatch[], getTeamName: (sourceName: string) => string): ResolvedNames {
    const recordsByKey = new Map(matches.map(({ source, record }) => [source.key, record]));
    return {
        getPitcher: (key) => recordsByKey.get(key) as Pitcher,
        getHitter: (key) => recordsByKey.get(key) as Hitter,
        getTeamName,
    };
}

function collectPlayerKeys(outings: readonly OutingMatch[]): Set<string> {
    return new Set(outings.flatMap(({ source }) => source.playerKeys));
}

/** Compares `source` with the stored data and returns the one `ChangeSet` that imports it. */
export function* planImport(
    database: Database,
    source: ImportSource,
    choices: MatchChoices,
    context: RecordContext
): Task<ImportPlan> {
    const knownOpponents = new Map(listOpponentNames(database).map((name) => [normalizeName(name), name]));
    const getTeamName = memoize((sourceName: string) => {
        const name = choices.opponentNames.get(sourceName) ?? sourceName;
        return knownOpponents.get(normalizeName(name)) ?? shortenName(name);
    });
    const sourcePlayers = source.players.map((player) => ({
        ...player,
        teamName: (player.role === 'hitter' ? getTeamName : shortenName)(player.teamName),
    }));
    const allPlayers = yield* scaleProgress(matchPlayers(database, sourcePlayers, choices.players, context), 0, 0);
    const names = createResolvedNames(allPlayers, getTeamName);
    const outings = yield* matchOutings(database, source.outings, { names, actions: choices.outings }, context);
    const scouting = mergeScouting(database, source, names, context);

    const keptMatches = outings.filter(({ action }) => action !== 'skip');
    const outingPlayerKeys = collectPlayerKeys(outings);
    const keptPlayerKeys = collectPlayerKeys(keptMatches);
    // The stored hands of these players were assumed when their game was first imported.
    const sidedPlayerKeys = collectPlayerKeys(
        keptMatches.filter(({ relation, action }) => relation === 'sided' && action === 'replace')
    );
    const scoutedIds = new Set([
        ...scouting.scoutingNotes.map(({ hitterId }) => hitterId),
        ...scouting.pitchSequences.flatMap(({ pitcherId, hitterId }) => [pitcherId, hitterId]),
    ]);
    const players = allPlayers
        .filter(({ source: { key }, record }) => keptPlayerKeys.has(key) || !outingPlayerKeys.has(key) || scoutedIds.has(record.id))
        .map((match) => {
            const { key, hand } = match.source;
            return hand && sidedPlayerKeys.has(key) ? { ...match, record: setHand(match.record, hand) } : match;
        });

    const changedPlayers = players.filter(({ record, stored }) => record !== stored).map(({ record }) => record);
    const newPlayers = players.filter(({ stored }) => !stored);
    const keptOutings = keptMatches.map(({ outing }) => outing);
    const records = keptOutings.map(({ record }) => record);
    const games = records.filter(isGame);
    const correctedGameIds = new Set(database.externalOutings.map(({ gameId }) => gameId));
    const opponentNames = new Set(source.players.flatMap(({ role, teamName }) => (role === 'hitter' && teamName ? teamName : [])));
    return {
        players,
        outings,
        opponents: [...opponentNames].map((sourceName) => {
            const name = getTeamName(sourceName);
            return { sourceName, name, isKnown: knownOpponents.has(normalizeName(name)) };
        }),
        totals: {
            gameCount: games.length,
            bullpenCount: records.length - games.length,
            pitchCount: sumBy(keptOutings, ({ log }) => log.pitches.length),
            pitcherCount: newPlayers.filter((match) => match.source.role === 'pitcher').length,
            hitterCount: newPlayers.filter((match) => match.source.role === 'hitter').length,
            updatedPlayerCount: changedPlayers.length - newPlayers.length,
            noteCount: scouting.scoutingNotes.length,
            sequenceCount: scouting.pitchSequences.length,
        },
        changes: {
            upsert: {
                ...scouting,
                pitchers: changedPlayers.filter((record) => 'throws' in record),
                hitters: changedPlayers.filter((record) => 'bats' in record),
                games,
                bullpenSessions: records.filter((record): record is BullpenSession => !isGame(record)),
                externalOutings: keptOutings.flatMap(({ record, officialCounts = [] }) =>
                    correctedGameIds.has(record.id) ? [] : officialCounts
                ),
            },
            outings: Object.fromEntries(keptOutings.map(({ record, log }) => [record.id, log])),
        },
    };
}
