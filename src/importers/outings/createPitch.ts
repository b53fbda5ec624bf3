import type { RecordContext } from '../../domain/database';
import type { Pitch, Side } from '../../domain/model';
import type { PitchRow } from '../rows/PitchRow';

type PitchPlacement = Pick<Pitch, 'paId' | 'bullpenSessionId' | 'pitcherId' | 'seq' | 'result' | 'balls' | 'strikes'>;

export function createPitch(row: PitchRow, batterSide: Side, placement: PitchPlacement, context: RecordContext): Pitch {
    return {
        id: context.createId(),
        paId: placement.paId,
        bullpenSessionId: placement.bullpenSessionId,
        pitcherId: placement.pitcherId,
        seq: placement.seq,
        type: row.type,
        zone: row.zone?.[batterSide] ?? null,
        intendedZone: row.intendedZone?.[batterSide] ?? null,
        velocity: row.velocity,
        result: placement.result,
        balls: placement.balls,
        strikes: placement.strikes,
        createdAt: context.timestamp,
    };
}
