import type { BullpenSession } from './bullpen';
import type { Game } from './game';

/** The record whose id keys an outing's log. */
export type OutingRecord = Game | BullpenSession;

export function isGame(record: OutingRecord): record is Game {
    return 'opponent' in record;
}
