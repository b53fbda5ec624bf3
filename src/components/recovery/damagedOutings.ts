import { formatDay } from '../../domain/calendar';
import { findRecord, type Database } from '../../domain/database';

export interface DamagedOuting {
    readonly kind: 'game' | 'bullpen';
    /** A noun phrase: "the game vs Owls on Jan 7". */
    readonly description: string;
    /** A route that `OutingGuard` wraps. */
    readonly path: string;
}

export function findDamagedOuting({ games, bullpenSessions, pitchers }: Database, outingId: string): DamagedOuting | undefined {
    const game = findRecord(games, outingId);
    if (game) {
        const description = `the game vs ${game.opponent} on ${formatDay(game.date, 'short')}`;
        return { kind: 'game', description, path: `/game/${outingId}/report` };
    }
    const session = findRecord(bullpenSessions, outingId);
    const pitcher = findRecord(pitchers, session?.pitcherId);
    if (!session || !pitcher) return undefined;
    const description = `${pitcher.name}’s bullpen on ${formatDay(session.date, 'short')}`;
    return { kind: 'bullpen', description, path: `/bullpen/${outingId}/summary` };
}
