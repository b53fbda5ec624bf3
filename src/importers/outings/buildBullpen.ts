import { EMPTY_OUTING_LOG, type OutingLog, type RecordContext } from '../../domain/database';
import { bullpenSessionSchema, type BullpenSession } from '../../domain/model';
import { getBullpenResult } from '../../domain/pitches';
import { createPitch } from './createPitch';
import type { RowGroup } from './groupRows';

export function buildBullpen(
    rows: RowGroup,
    { id, pitcherId }: Pick<BullpenSession, 'id' | 'pitcherId'>,
    context: RecordContext
): { record: BullpenSession; log: OutingLog } {
    const batterSide = rows[0].batterSide === 'L' ? 'L' : 'R';
    const pitches = rows.map((row, index) => {
        const result = getBullpenResult(row.zone && row.zone[batterSide]);
        const placement = { paId: null, bullpenSessionId: id, pitcherId, seq: index + 1, result, balls: 0, strikes: 0 } as const;
        return createPitch(row, batterSide, placement, context);
    });
    return {
        record: bullpenSessionSchema.parse({ id, pitcherId, date: rows[0].day, plannedPitches: null, notes: '', batterSide }),
        log: { ...EMPTY_OUTING_LOG, pitches },
    };
}
