import { findRecord, type Database, type RecordContext } from '../../domain/database';
import { memoizeByIdentity } from '../../domain/memoize';
import { PITCH_TYPES, type Bats } from '../../domain/model';
import { createHitter, findSharedRuleSetId, hasGeneratedName } from '../../domain/roster';
import { ROW_BATCH_SIZE, visitInBatches, type Task } from '../../domain/task';
import { shortenName } from '../names';
import type { SourcePlayer } from '../sources/ImportSource';
import { createPlayerIndex, type StoredPlayer } from './playerIndex';

export interface PlayerChoice {
    /** The stored player that the user chose; null for a new player. */
    readonly matchId?: string | null;
    /** The hand of a new player for whom the file gives none. */
    readonly hand?: Bats;
}

export interface PlayerMatch {
    readonly source: SourcePlayer;
    readonly stored: StoredPlayer | undefined;
    /** Whether `stored` was chosen for a similar name only. */
    readonly isUncertain: boolean;
    /** The new record, or `stored` with what the file adds to it. */
    readonly record: StoredPlayer;
}

/** Whether a new player's hand comes from the user or the default, because the file has none. */
export function isHandAssumed({ source, stored }: PlayerMatch): boolean {
    return source.hand === null && !stored;
}

export function getHand(player: StoredPlayer): Bats {
    return 'throws' in player ? player.throws : player.bats;
}

export function setHand(player: StoredPlayer, hand: Bats): StoredPlayer {
    if (hand === getHand(player)) return player;
    return 'throws' in player ? { ...player, throws: hand === 'L' ? 'L' : 'R' } : { ...player, bats: hand };
}

const getSharedRuleSetId = memoizeByIdentity(findSharedRuleSetId);

function createPlayer(database: Database, source: SourcePlayer, context: RecordContext): StoredPlayer {
    const { teamName, jerseyNumber, arsenal, pitchLimit = database.settings.defaultPitchLimit } = source;
    const isIdTaken = findRecord(database.pitchers, source.id) ?? findRecord(database.hitters, source.id);
    const id = (!isIdTaken && source.id) || context.createId();
    const name = shortenName(source.name);
    if (source.role === 'hitter') return { ...createHitter({ name, teamName, jerseyNumber, bats: 'R' }, context), id };
    return {
        id,
        name,
        teamName,
        jerseyNumber,
        pitchLimit,
        throws: 'R',
        arsenal: arsenal.length > 0 ? [...arsenal] : ['FB4'],
        active: true,
        createdAt: context.timestamp,
        restRuleSetId: getSharedRuleSetId(database.pitchers),
    };
}

function extendArsenal(player: StoredPlayer, { arsenal }: SourcePlayer): StoredPlayer {
    if (!('arsenal' in player) || arsenal.every((type) => player.arsenal.includes(type))) return player;
    return { ...player, arsenal: PITCH_TYPES.filter((type) => player.arsenal.includes(type) || arsenal.includes(type)) };
}

/** Gives a player who was known only by his number or slot the name from the file, and fills in a missing number. */
function completeIdentity(player: StoredPlayer, source: SourcePlayer): StoredPlayer {
    const name = hasGeneratedName(player) && !hasGeneratedName(source) ? shortenName(source.name) : player.name;
    const jerseyNumber = player.jerseyNumber || source.jerseyNumber;
    return name === player.name && jerseyNumber === player.jerseyNumber ? player : { ...player, name, jerseyNumber };
}

/** Pairs each source player with a stored one, or creates his record. Only the user pairs two of them with the same player. */
export function* matchPlayers(
    database: Database,
    sources: readonly SourcePlayer[],
    choices: ReadonlyMap<string, PlayerChoice>,
    context: RecordContext
): Task<PlayerMatch[]> {
    const collections = { pitcher: database.pitchers, hitter: database.hitters };
    const indexes = { pitcher: createPlayerIndex(database.pitchers, false), hitter: createPlayerIndex(database.hitters, true) };
    const automaticMatches = new Map<SourcePlayer, { stored: StoredPlayer; isUncertain: boolean }>();
    const matchedPlayers = new Set<StoredPlayer>();
    const isUnmatched = (player: StoredPlayer): boolean => !matchedPlayers.has(player);

    function runMatchingPass(isUncertain: boolean, findPlayer: (source: SourcePlayer) => StoredPlayer | undefined): Task<void> {
        return visitInBatches(sources, ROW_BATCH_SIZE, (source) => {
            const stored = automaticMatches.has(source) ? undefined : findPlayer(source);
            if (!stored) return;
            automaticMatches.set(source, { stored, isUncertain });
            matchedPlayers.add(stored);
        });
    }

    yield* runMatchingPass(false, ({ role, id }) => findRecord<StoredPlayer>(collections[role], id));
    yield* runMatchingPass(false, (source) => indexes[source.role].listSameNamePlayers(source).find(isUnmatched));
    yield* runMatchingPass(true, (source) => {
        const candidates = indexes[source.role].listSimilarPlayers(source).filter(isUnmatched);
        return candidates.length === 1 ? candidates[0] : undefined;
    });

    const matches: PlayerMatch[] = [];
    yield* visitInBatches(sources, ROW_BATCH_SIZE, (source) => {
        const { matchId, hand } = choices.get(source.key) ?? {};
        const automaticMatch = matchId === undefined ? automaticMatches.get(source) : undefined;
        const stored = automaticMatch?.stored ?? findRecord<StoredPlayer>(collections[source.role], matchId);
        const record = stored
            ? extendArsenal(completeIdentity(stored, source), source)
            : setHand(createPlayer(database, source, context), source.hand ?? hand ?? 'R');
        matches.push({ source, stored, isUncertain: automaticMatch?.isUncertain ?? false, record });
    });
    return matches;
}
