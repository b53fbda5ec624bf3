import { getOutingLog, type Database, type OutingLog, type RecordContext } from '../database';
import {
    buildOutingLog,
    createGameEvent,
    createStartingOrder,
    getCurrentHitterId,
    isEventOfKind,
    isGameEvent,
    isHitterInLog,
    replayGame,
    splitLineup,
    type GameEntry,
    type GameStep,
} from '../game';
import type { BattingOrder, Game } from '../model';
import { anonymizeLog } from './anonymizeLog';

interface HitterReplacement {
    readonly hitterId: string;
    /** Null removes the hitter's appearances and leaves his slots unknown. */
    readonly replacementId: string | null;
}

function replaceInOrder(order: BattingOrder, { hitterId, replacementId }: HitterReplacement): BattingOrder {
    return { ...order, lineup: order.lineup.map((id) => (id === hitterId ? replacementId : id)) };
}

function replaceInEntry({ entry, before }: GameStep, replacement: HitterReplacement): GameEntry {
    const { hitterId, replacementId } = replacement;
    if (!isGameEvent(entry)) return entry;
    switch (entry.kind) {
        case 'hitterChange': {
            const order = replaceInOrder(entry.order, replacement);
            if (entry.previousBatter?.hitterId !== hitterId) return { ...entry, order };
            return { ...entry, order, previousBatter: replacementId ? { ...entry.previousBatter, hitterId: replacementId } : null };
        }
        case 'removedAppearance':
            return entry.hitterId === hitterId ? { ...entry, hitterId: replacementId } : entry;
        case 'batterSideChange':
            // Undo must not write the replaced hitter's `bats` to the hitter who now holds the slot.
            return getCurrentHitterId(before.order) === hitterId ? { ...entry, previousBats: null } : entry;
        default:
            return entry;
    }
}

/** Returns the games and logs that reference `replacement.hitterId`, rewritten so that every slot of the order keeps its index. */
export function replaceHitterInGames(
    database: Database,
    replacement: HitterReplacement,
    context: RecordContext
): { games: Game[]; outings: Record<string, OutingLog> } {
    const { hitterId, replacementId } = replacement;
    const games: Game[] = [];
    const outings: Record<string, OutingLog> = {};
    for (const game of database.games) {
        const storedLog = getOutingLog(database.outings, game.id);
        const startingOrder = createStartingOrder(game);
        const isStarter = startingOrder.lineup.includes(hitterId);
        if (!isStarter && !isHitterInLog(storedLog, hitterId)) continue;
        const order = replaceInOrder(startingOrder, replacement);
        const hitterIds = [...new Set(order.lineup)].filter((id) => id !== null);
        if (isStarter) games.push({ ...game, ...splitLineup(hitterIds) });

        const log = replacementId ? storedLog : anonymizeLog(game, storedLog, { hitterId }, context);
        const entries = replayGame(game, log).steps.map((step) => replaceInEntry(step, replacement));
        const [firstEntry] = entries;
        if (!firstEntry) continue;
        if (isStarter && hitterIds.length < order.lineup.length) {
            // `Game` cannot hold an unknown or repeated slot, so an event after the starter's entry restores it.
            const orderEvent = createGameEvent(game.id, { kind: 'hitterChange', order, previousBatter: null }, context);
            entries.splice(Number(isEventOfKind(firstEntry, 'pitcherChange')), 0, orderEvent);
        }
        const appearances = log.plateAppearances.map((appearance) =>
            replacementId && appearance.hitterId === hitterId ? { ...appearance, hitterId: replacementId } : appearance
        );
        outings[game.id] = buildOutingLog(entries, appearances);
    }
    return { games, outings };
}
