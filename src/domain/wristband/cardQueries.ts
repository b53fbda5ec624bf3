import difference from 'lodash/difference';
import { getOutingLog, type Database } from '../database';
import { getGameReplay } from '../game';
import { PITCH_TYPE_LABELS } from '../labels';
import { memoizeByIdentity } from '../memoize';
import type { Game, PitchCall, PitchType, WristbandCard } from '../model';
import { listRecommendableTypes } from '../pitches';

const getCardsByPitcherId = memoizeByIdentity(
    (cards: readonly WristbandCard[]) => new Map<string | null, WristbandCard>(cards.map((card) => [card.pitcherId, card]))
);

export function findWristbandCard(database: Pick<Database, 'wristbandCards'>, pitcherId: string | null): WristbandCard | undefined {
    return getCardsByPitcherId(database.wristbandCards).get(pitcherId);
}

export function listCardTypes({ calls }: WristbandCard): PitchType[] {
    return [...new Set(calls.map(({ type }) => type))];
}

export function listCallCodes({ calls }: WristbandCard, { type, zone }: PitchCall): string[] {
    return calls.find((call) => call.type === type && call.zone === zone)?.codes ?? [];
}

/**
 * Returns the code to relay for `call` now, or null when the card of the pitcher on the mound has none. A call's codes are
 * used in rotation; a use is a pitch of this game that is stored with the call's type and target. Before the first such
 * pitch, each pitch of that type without a target counts too, so that codes also change for a user who taps no call.
 */
export function getWristbandCode(database: Database, game: Game, call: PitchCall): string | null {
    const card = findWristbandCard(database, getGameReplay(database, game).state.pitcherId);
    if (!card) return null;
    const codes = listCallCodes(card, call);
    let useCount = 0;
    let hasTargetedUse = false;
    for (const { pitcherId, type, intendedZone } of getOutingLog(database.outings, game.id).pitches) {
        if (type !== call.type || pitcherId !== card.pitcherId) continue;
        hasTargetedUse ||= intendedZone === call.zone;
        if (intendedZone === (hasTargetedUse ? call.zone : null)) useCount += 1;
    }
    return codes[useCount % codes.length] ?? null;
}

/** Says how `card` differs from `arsenal`, or returns null while it is up to date. */
export function describeOutdatedCard(card: WristbandCard, arsenal: readonly PitchType[]): string | null {
    const formatTypes = (types: PitchType[]): string => types.map((type) => PITCH_TYPE_LABELS[type].toLowerCase()).join(' or ');
    const addedText = formatTypes(difference(listRecommendableTypes(arsenal), listCardTypes(card)));
    const removedText = formatTypes(difference(listCardTypes(card), listRecommendableTypes(arsenal)));
    const reasons = [addedText && `it has no codes for his ${addedText}`, removedText && `he no longer throws the ${removedText}`];
    return addedText || removedText ? `This card is out of date: ${reasons.filter(Boolean).join(', and ')}.` : null;
}
