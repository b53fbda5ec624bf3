import { getOutingLog, type ChangeSet, type Database } from '../database';
import { velocitySchema } from '../model';

interface VelocityInput {
    /** A game id or a bullpen session id. */
    readonly outingId: string;
    /** Miles per hour by pitch id; null clears a reading. */
    readonly velocities: Readonly<Record<string, number | null>>;
}

export function assignPitchVelocities(database: Database, { outingId, velocities }: VelocityInput): ChangeSet {
    const log = getOutingLog(database.outings, outingId);
    const pitches = log.pitches.map((pitch) => {
        const velocity = velocities[pitch.id];
        if (velocity === undefined || velocity === pitch.velocity) return pitch;
        return { ...pitch, velocity: velocity === null ? null : velocitySchema.parse(velocity) };
    });
    return pitches.some((pitch, index) => pitch !== log.pitches[index]) ? { outings: { [outingId]: { ...log, pitches } } } : {};
}
