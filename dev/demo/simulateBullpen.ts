import { EMPTY_OUTING_LOG, type OutingLog, type RecordContext } from '../../src/domain/database';
import { bullpenSessionSchema, type BullpenSession, type CalendarDay, type Pitch, type Pitcher } from '../../src/domain/model';
import type { RandomSource } from '../../src/domain/random';
import { isChaseZone } from '../../src/domain/zones';
import { simulateDelivery } from './simulatePitch';

export function simulateBullpen(
    pitcher: Pitcher,
    date: CalendarDay,
    random: RandomSource,
    context: RecordContext
): { session: BullpenSession; log: OutingLog } {
    const plannedPitches = 20 + 5 * Math.floor(random() * 4);
    const session = bullpenSessionSchema.parse({ id: context.createId(), pitcherId: pitcher.id, date, plannedPitches, notes: '' });
    const pitches = Array.from({ length: plannedPitches }, (_, index): Pitch => {
        const delivery = simulateDelivery(pitcher, { balls: 0, strikes: index % 3 }, 0.55, random);
        return {
            id: context.createId(),
            paId: null,
            bullpenSessionId: session.id,
            pitcherId: pitcher.id,
            seq: index + 1,
            ...delivery,
            result: isChaseZone(delivery.zone) ? 'ball' : 'calledStrike',
            balls: 0,
            strikes: 0,
            createdAt: context.timestamp,
        };
    });
    return { session, log: { ...EMPTY_OUTING_LOG, pitches } };
}
