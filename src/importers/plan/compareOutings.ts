import type { OutingLog } from '../../domain/database';
import { isGame, type Pitch } from '../../domain/model';
import { normalizeName } from '../../domain/players';
import { mirrorZone } from '../../domain/zones';
import type { Outing } from '../sources/ImportSource';

/** Unrelated games share about one in a hundred of their result sequences of this length. */
const SEQUENCE_LENGTH = 7;
const MIN_SHARED_SEQUENCE_SHARE = 0.4;
/** From this length on, equal pitches identify an outing even if every name differs. */
const MIN_DISTINCTIVE_PITCH_COUNT = 15;

/**
 * How an outing in a file relates to a stored one. `identical` and `contained` add nothing; `extended` has every stored pitch
 * and more; `sided` has the same pitches with the batting sides that the stored game lacks; `similar` is another chart of it.
 */
export type OutingRelation = 'identical' | 'contained' | 'extended' | 'sided' | 'similar';

/** Omits what depends on the batting side and on how names were matched. */
function getPitchSignature({ type, result, zone, velocity, balls, strikes }: Pitch): string {
    return `${type} ${result} ${zone && Math.min(zone, mirrorZone(zone))} ${velocity} ${balls}${strikes}`;
}

function isPitchPrefix(shorter: OutingLog, longer: OutingLog): boolean {
    return shorter.pitches.every((pitch, index) => {
        const other = longer.pitches[index];
        return other !== undefined && getPitchSignature(pitch) === getPitchSignature(other);
    });
}

/** Whether replacing `stored` with `incoming` would keep every hitter, pitcher and outcome that the user may have corrected. */
function agreesOnPlays(stored: OutingLog, incoming: OutingLog): boolean {
    return (
        stored.pitches.every(({ pitcherId }, index) => pitcherId === incoming.pitches[index]?.pitcherId) &&
        stored.plateAppearances.every(({ hitterId, outcome }, index) => {
            const other = incoming.plateAppearances[index];
            return hitterId === other?.hitterId && (outcome === other.outcome || outcome === 'incomplete');
        })
    );
}

function hasLeftHandedBatter({ plateAppearances }: OutingLog): boolean {
    return plateAppearances.some(({ batterSide }) => batterSide === 'L');
}

function listSequences({ record, log }: Outing, length: number): string[] {
    // Two charts of a game agree on results. A bullpen has only two results, so its speeds or locations are compared.
    const tokens = log.pitches.map(({ result, type, zone, velocity }) =>
        isGame(record) ? result : (velocity?.toFixed() ?? `${type}${zone}`)
    );
    return tokens.slice(length - 1).map((_, index) => tokens.slice(index, index + length).join());
}

function sharesMostSequences(first: Outing, second: Outing): boolean {
    const [shorter, longer] = first.log.pitches.length <= second.log.pitches.length ? [first, second] : [second, first];
    const sequences = listSequences(shorter, SEQUENCE_LENGTH);
    const otherSequences = new Set(listSequences(longer, SEQUENCE_LENGTH));
    return sequences.filter((sequence) => otherSequences.has(sequence)).length > MIN_SHARED_SEQUENCE_SHARE * sequences.length;
}

function sharesParticipant(stored: Outing, incoming: Outing): boolean {
    const pitcherIds = new Set(stored.log.pitches.map(({ pitcherId }) => pitcherId));
    return (
        incoming.log.pitches.some(({ pitcherId }) => pitcherIds.has(pitcherId)) ||
        (isGame(stored.record) &&
            isGame(incoming.record) &&
            normalizeName(stored.record.opponent) === normalizeName(incoming.record.opponent))
    );
}

function isDistinctive({ pitches }: OutingLog): boolean {
    return pitches.length >= MIN_DISTINCTIVE_PITCH_COUNT || pitches.filter(({ velocity }) => velocity && velocity % 1).length > 1;
}

/** Compares two games or two bullpens of one day. Returns null for different outings, which `hasSameId` rules out. */
export function compareOutings(stored: Outing, incoming: Outing, hasSameId: boolean): OutingRelation | null {
    const isComparable = sharesParticipant(stored, incoming) || (isDistinctive(stored.log) && isDistinctive(incoming.log));
    if (!hasSameId && (!isComparable || (stored.log.pitches.length === 0) !== (incoming.log.pitches.length === 0))) return null;
    const addedPitchCount = incoming.log.pitches.length - stored.log.pitches.length;
    if (addedPitchCount < 0 && isPitchPrefix(incoming.log, stored.log)) return 'contained';
    if (!isPitchPrefix(stored.log, incoming.log)) return hasSameId || sharesMostSequences(stored, incoming) ? 'similar' : null;
    const isReplaceable = agreesOnPlays(stored.log, incoming.log);
    if (addedPitchCount > 0) return isReplaceable ? 'extended' : 'similar';
    return isReplaceable && hasLeftHandedBatter(incoming.log) && !hasLeftHandedBatter(stored.log) ? 'sided' : 'identical';
}
