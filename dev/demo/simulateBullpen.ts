import { createBullpenPitch } from '../../src/domain/bullpen';
import { EMPTY_OUTING_LOG, type OutingLog, type RecordContext } from '../../src/domain/database';
import { bullpenSessionSchema, type BullpenSession, type CalendarDay, type Pitcher } from '../../src/domain/model';
import type { RandomSource } from '../../src/domain/random';
import { simulateDelivery } from './simulatePitch';

export function simulateBullpen(
    pitcher: Pitcher,
    date: CalendarDay,
    random: RandomSource,
    context: RecordContext
): { session: BullpenSession; log: OutingLog } {
    const plannedPitches = 20 + 5 * Math.floor(random() * 4);
    const session = bullpenSessionSchema.parse({ id: context.createId(), pitcherId: pitcher.id, date, plannedPitches, notes: '' });
    const pitches = Array.from({ length: plannedPitches }, (_, index) => {
        const missDeviation = index % 4 === 3 ? 1.4 : 0.45;
        const delivery = simulateDelivery(pitcher, { balls: 0, strikes: index % 3 }, missDeviation, random);
        return createBullpenPitch(session, index + 1, delivery, context);
    });
    return { session, log: { ...EMPTY_OUTING_LOG, pitches } };
}
