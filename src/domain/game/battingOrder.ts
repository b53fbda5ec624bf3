import { MAX_LINEUP_SIZE, STANDARD_LINEUP_SIZE, type BattingOrder, type Game } from '../model';

/** A starting order of fewer than nine is incomplete: it grows until the user marks the top of the order. */
export function createStartingOrder(game: Game): BattingOrder {
    const lineup = joinLineup(game);
    return { lineup, lineupIndex: 0, isLineupComplete: lineup.length >= STANDARD_LINEUP_SIZE };
}

/** Splits a batting order into the two lineup fields of `Game`. */
export function splitLineup(hitterIds: readonly string[]): Pick<Game, 'lineupHitterIds' | 'extraHitterIds'> {
    return {
        lineupHitterIds: hitterIds.slice(0, STANDARD_LINEUP_SIZE),
        extraHitterIds: hitterIds.slice(STANDARD_LINEUP_SIZE, MAX_LINEUP_SIZE),
    };
}

/** The inverse of `splitLineup`. */
export function joinLineup({ lineupHitterIds, extraHitterIds }: Game): string[] {
    return [...lineupHitterIds, ...extraHitterIds];
}

/** Returns null when the slot at bat has no hitter record yet. */
export function getCurrentHitterId({ lineup, lineupIndex }: BattingOrder): string | null {
    return lineup[lineupIndex] ?? null;
}

export function fillSlot(order: BattingOrder, slotIndex: number, hitterId: string | null): BattingOrder {
    if (order.lineup[slotIndex] === hitterId) return order;
    const lineup = [...order.lineup];
    lineup[slotIndex] = hitterId;
    return { ...order, lineup };
}

/** Puts `hitterId` in the slot at bat, as a pinch hitter. */
export function fillCurrentSlot(order: BattingOrder, hitterId: string | null): BattingOrder {
    return fillSlot(order, order.lineupIndex, hitterId);
}

/** Brings `hitterId` to bat: the order moves to his slot, or he takes the current slot if he has none. */
export function selectHitter(order: BattingOrder, hitterId: string): BattingOrder {
    if (getCurrentHitterId(order) === hitterId) return order;
    const lineupIndex = order.lineup.indexOf(hitterId);
    return lineupIndex >= 0 ? { ...order, lineupIndex } : fillCurrentSlot(order, hitterId);
}

export function advanceOrder(order: BattingOrder): BattingOrder {
    const { lineup, lineupIndex } = fillCurrentSlot(order, getCurrentHitterId(order));
    const isLineupComplete = order.isLineupComplete || lineup.length >= MAX_LINEUP_SIZE;
    return { lineup, isLineupComplete, lineupIndex: isLineupComplete ? (lineupIndex + 1) % lineup.length : lineupIndex + 1 };
}

/** Declares that the hitter now at bat is the leadoff hitter: the order ends at the preceding slot. */
export function markTopOfOrder({ lineup, lineupIndex }: BattingOrder): BattingOrder {
    return { lineup: lineupIndex === 0 ? lineup : lineup.slice(0, lineupIndex), lineupIndex: 0, isLineupComplete: true };
}

/** Exchanges the hitters of `slotIndex` and the slot before it. The slot at bat does not change. */
export function moveSlotUp(order: BattingOrder, slotIndex: number): BattingOrder {
    const { lineup } = order;
    return fillSlot(fillSlot(order, slotIndex - 1, lineup[slotIndex] ?? null), slotIndex, lineup[slotIndex - 1] ?? null);
}

/** Removes `slotIndex` from an order of two or more. The same hitter stays at bat, or the next one if his slot is removed. */
export function removeSlot(order: BattingOrder, slotIndex: number): BattingOrder {
    const lineup = order.lineup.filter((_, index) => index !== slotIndex);
    const lineupIndex = order.lineupIndex - Number(slotIndex < order.lineupIndex);
    return { ...order, lineup, lineupIndex: order.isLineupComplete ? lineupIndex % lineup.length : lineupIndex };
}
