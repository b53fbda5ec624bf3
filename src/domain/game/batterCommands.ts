import { findRecord, type RecordContext } from '../database';
import type { BattingOrder, GameEventPayload } from '../model';
import { getOppositeSide } from '../players';
import { createSlotHitter } from './appearances';
import { fillCurrentSlot, getCurrentHitterId } from './battingOrder';
import type { GameDraft, RelatedRecords } from './gameDraft';
import { getBatterSide } from './gameQueries';

export interface EventRecords extends RelatedRecords {
    readonly payload: GameEventPayload;
}

/** Replaces the batting order. An open appearance moves to the hitter whom `order` brings to bat. */
export function changeOrder({ database, game, state }: GameDraft, order: BattingOrder, context: RecordContext): EventRecords {
    const { openAppearance } = state;
    const hitterId = getCurrentHitterId(order);
    if (!openAppearance || openAppearance.hitterId === hitterId)
        return { payload: { kind: 'hitterChange', order, previousBatter: null } };
    const knownHitter = findRecord(database.hitters, hitterId);
    const hitter = knownHitter ?? createSlotHitter(game, order.lineupIndex, openAppearance.batterSide, context);
    const batterSide = knownHitter ? getBatterSide(database, { ...state, order, openAppearance: null }) : openAppearance.batterSide;
    return {
        payload: {
            kind: 'hitterChange',
            order: fillCurrentSlot(order, hitter.id),
            previousBatter: { hitterId: openAppearance.hitterId, batterSide: openAppearance.batterSide },
        },
        appearance: { ...openAppearance, hitterId: hitter.id, batterSide },
        hitter: knownHitter ? undefined : hitter,
    };
}

/** Moves the hitter at bat to the other side of the plate, and corrects `Hitter.bats` unless he is a switch hitter. */
export function toggleBatterSide({ database, state }: GameDraft): EventRecords {
    const previousSide = getBatterSide(database, state);
    const batterSide = getOppositeSide(previousSide);
    const hitter = findRecord(database.hitters, getCurrentHitterId(state.order));
    const rewritesHitter = hitter?.bats === previousSide;
    return {
        payload: { kind: 'batterSideChange', batterSide, previousBats: rewritesHitter ? previousSide : null },
        appearance: state.openAppearance ? { ...state.openAppearance, batterSide } : undefined,
        hitter: rewritesHitter ? { ...hitter, bats: batterSide } : undefined,
    };
}
