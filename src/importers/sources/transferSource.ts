import countBy from 'lodash/countBy';
import memoize from 'lodash/memoize';
import { z } from 'zod';
import { getOutingLog, type Database, type RecordContext } from '../../domain/database';
import { joinLineup, listChartedAppearances, listOutingPlayerIds, splitLineup } from '../../domain/game';
import type { Game, GameEvent } from '../../domain/model';
import {
    EMPTY_SOURCE,
    type ImportSource,
    type Outing,
    type PlayerRole,
    type ResolvedNames,
    type SourcePlayer,
} from './ImportSource';

interface IdMaps {
    readonly mapPitcherId: (id: string) => string;
    readonly mapHitterId: (id: string) => string;
    readonly mapPaId: (id: string) => string;
}

const uuidSchema = z.guid();

/** Only a UUID identifies the same record on two phones. */
function getPortableId(id: string): string | undefined {
    return uuidSchema.safeParse(id).data;
}

function getPlayerKey(role: PlayerRole, id: string): string {
    return `${role}\n${id}`;
}

function mapEventReferences(event: GameEvent, { mapPitcherId, mapHitterId, mapPaId }: IdMaps): GameEvent {
    if ('paId' in event) return { ...event, paId: mapPaId(event.paId) };
    if ('pitcherId' in event) return { ...event, pitcherId: event.pitcherId && mapPitcherId(event.pitcherId) };
    if ('hitterId' in event) return { ...event, hitterId: event.hitterId && mapHitterId(event.hitterId) };
    if (event.kind === 'playCorrection') return { ...event, correctedPaId: mapPaId(event.correctedPaId) };
    // Undo must not write the sender's value of `bats` to a matched hitter.
    if (event.kind === 'batterSideChange') return { ...event, previousBats: null };
    if (event.kind !== 'hitterChange') return event;
    return {
        ...event,
        order: { ...event.order, lineup: event.order.lineup.map((id) => id && mapHitterId(id)) },
        previousBatter: event.previousBatter && { ...event.previousBatter, hitterId: mapHitterId(event.previousBatter.hitterId) },
    };
}

/** Copies `game` out of `transfer` as `gameId`, with new entry ids and this phone's players. */
function copyGame(transfer: Database, game: Game, gameId: string, names: ResolvedNames, { createId }: RecordContext): Outing {
    const { pitches, plateAppearances, events } = getOutingLog(transfer.outings, game.id);
    const maps: IdMaps = {
        mapPitcherId: (id) => names.getPitcher(getPlayerKey('pitcher', id)).id,
        mapHitterId: (id) => names.getHitter(getPlayerKey('hitter', id)).id,
        mapPaId: memoize<(id: string) => string>(createId),
    };
    const { mapPitcherId, mapHitterId, mapPaId } = maps;
    const lineup = new Set(joinLineup(game).map(mapHitterId));
    return {
        record: { ...game, id: gameId, status: 'final', opponent: names.getTeamName(game.opponent), ...splitLineup([...lineup]) },
        log: {
            pitches: pitches.map((pitch) => ({
                ...pitch,
                id: createId(),
                paId: pitch.paId && mapPaId(pitch.paId),
                pitcherId: mapPitcherId(pitch.pitcherId),
            })),
            plateAppearances: plateAppearances.map((appearance) => ({
                ...appearance,
                id: mapPaId(appearance.id),
                gameId,
                hitterId: mapHitterId(appearance.hitterId),
                pitcherId: mapPitcherId(appearance.pitcherId),
            })),
            events: events.map((event) => ({ ...mapEventReferences(event, maps), id: createId(), gameId })),
        },
        officialCounts: transfer.externalOutings
            .filter((count) => count.gameId === game.id)
            .map((count) => ({ ...count, id: createId(), gameId, pitcherId: mapPitcherId(count.pitcherId) })),
    };
}

function listPlayers(transfer: Database): SourcePlayer[] {
    const logs = transfer.games.map(({ id }) => getOutingLog(transfer.outings, id));
    const thrownCounts = countBy(
        logs.flatMap(({ pitches }) => pitches),
        'pitcherId'
    );
    const seenCounts = countBy(
        logs.flatMap(listChartedAppearances).flatMap(({ appearance, pitches }) => pitches.map(() => appearance.hitterId))
    );
    return [...transfer.pitchers, ...transfer.hitters].map((player): SourcePlayer => {
        const { id, name, teamName, jerseyNumber } = player;
        const details =
            'throws' in player
                ? {
                      role: 'pitcher' as const,
                      hand: player.throws,
                      arsenal: player.arsenal,
                      pitchLimit: player.pitchLimit,
                      pitchCount: thrownCounts[id] ?? 0,
                  }
                : { role: 'hitter' as const, hand: player.bats, arsenal: [], pitchCount: seenCounts[id] ?? 0 };
        return { ...details, key: getPlayerKey(details.role, id), id: getPortableId(id), name, teamName, jerseyNumber };
    });
}

function listGamePlayerKeys(transfer: Database, game: Game): string[] {
    const { pitcherIds, hitterIds } = listOutingPlayerIds(game, getOutingLog(transfer.outings, game.id));
    for (const count of transfer.externalOutings) if (count.gameId === game.id) pitcherIds.add(count.pitcherId);
    const listKeys = (role: PlayerRole, ids: Set<string | null>): string[] =>
        [...ids].flatMap((id) => (id ? getPlayerKey(role, id) : []));
    return [...listKeys('pitcher', pitcherIds), ...listKeys('hitter', hitterIds)];
}

/** Offers the records that another phone sent. */
export function createTransferSource(transfer: Database): ImportSource {
    return {
        ...EMPTY_SOURCE,
        players: listPlayers(transfer),
        outings: transfer.games.map((game) => ({
            id: getPortableId(game.id),
            playerKeys: listGamePlayerKeys(transfer, game),
            buildOuting: (gameId, names, context) => copyGame(transfer, game, gameId, names, context),
        })),
        scoutingNotes: transfer.scoutingNotes.map((note) => ({ ...note, hitterId: getPlayerKey('hitter', note.hitterId) })),
        pitchSequences: transfer.pitchSequences.map((sequence) => ({
            ...sequence,
            pitcherId: sequence.pitcherId && getPlayerKey('pitcher', sequence.pitcherId),
            hitterId: sequence.hitterId && getPlayerKey('hitter', sequence.hitterId),
        })),
    };
}
