import sortBy from 'lodash/sortBy';
import times from 'lodash/times';
import { getRecord, type ChangeSet, type Database, type RecordContext } from '../database';
import { wristbandCardSchema, ZONES, type PitchCall, type PitchType, type WindowSize, type WristbandCard } from '../model';
import { listRecommendableTypes } from '../pitches';
import { createSeededRandom } from '../random';
import { countWindows, WRISTBAND_WINDOWS } from './windows';

export const CODES_PER_CALL_OPTIONS = [2, 3, 4] as const;
export type CodesPerCall = (typeof CODES_PER_CALL_OPTIONS)[number];

export interface CardOptions extends Pick<WristbandCard, 'cardNumber' | 'windowSize'> {
    readonly codesPerCall: CodesPerCall;
}

const FIRST_ROW_NUMBER = 11;

function listCalls(arsenal: readonly PitchType[]): PitchCall[] {
    return listRecommendableTypes(arsenal).flatMap((type) => ZONES.map((zone) => ({ type, zone })));
}

export function countCardWindows(
    arsenal: readonly PitchType[],
    { windowSize, codesPerCall }: Omit<CardOptions, 'cardNumber'>
): number {
    return countWindows(listCalls(arsenal).length * codesPerCall, windowSize);
}

/** Returns the most codes per call that need no more windows than the fewest do. */
export function getDefaultCodesPerCall(arsenal: readonly PitchType[], windowSize: WindowSize): CodesPerCall {
    const [fewest] = CODES_PER_CALL_OPTIONS;
    const getWindowCount = (codesPerCall: CodesPerCall): number => countCardWindows(arsenal, { windowSize, codesPerCall });
    return CODES_PER_CALL_OPTIONS.findLast((option) => getWindowCount(option) === getWindowCount(fewest)) ?? fewest;
}

/** Shuffles the cells of the insert over the calls of `arsenal`. Equal arguments give equal codes on every device. */
function generateCodedCalls(arsenal: readonly PitchType[], options: CardOptions): WristbandCard['calls'] {
    const { cardNumber, windowSize, codesPerCall } = options;
    const { columnDigits } = WRISTBAND_WINDOWS[windowSize];
    const calls = listCalls(arsenal);
    const random = createSeededRandom(cardNumber);
    const orderedCodes = times(
        calls.length * codesPerCall,
        (index) => `${FIRST_ROW_NUMBER + Math.floor(index / columnDigits.length)}${columnDigits[index % columnDigits.length]}`
    );
    const codes = sortBy(orderedCodes, () => random());
    return calls.map((call, index) => ({ ...call, codes: codes.slice(index * codesPerCall, (index + 1) * codesPerCall) }));
}

export function removeWristbandCard({ wristbandCards }: Database, pitcherId: string): ChangeSet {
    return { remove: { wristbandCards: wristbandCards.filter((card) => card.pitcherId === pitcherId).map(({ id }) => id) } };
}

/** Creates a card for the pitcher's current arsenal, which replaces his previous card. */
export function generateWristbandCard(
    database: Database,
    { pitcherId, ...options }: CardOptions & { pitcherId: string },
    context: RecordContext
): ChangeSet {
    const calls = generateCodedCalls(getRecord(database.pitchers, pitcherId).arsenal, options);
    const card = wristbandCardSchema.parse({ id: context.createId(), pitcherId, ...options, calls, createdAt: context.timestamp });
    return { ...removeWristbandCard(database, pitcherId), upsert: { wristbandCards: [card] } };
}
