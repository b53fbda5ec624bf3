import memoize from 'lodash/memoize';
import type { PlayKind } from '../../domain/game';
import type { FileMapping, PitchType } from '../../domain/model';
import { toKey } from '../csv/cells';
import { parsePitchType, parsePlay, parseResult, type RowResult } from '../formats/vocabulary';
import type { TableConventions } from './conventions';

/** Readers of coded cells. Each returns null for a text that neither the user nor the vocabulary defines. */
export interface CallReaders {
    readonly type: (text: string) => PitchType | null;
    readonly result: (text: string) => RowResult | null;
    readonly outcome: (text: string) => PlayKind | null;
    /** The play that a result cell names, in a chart with one column for both. */
    readonly resultPlay: (text: string) => PlayKind | null;
}

const PLAY_RESULTS: Partial<Record<PlayKind, RowResult | null>> = {
    K: 'swingingStrike',
    droppedThirdStrike: 'swingingStrike',
    BB: 'ball',
    HBP: 'hitByPitch',
    interference: 'ball',
    incomplete: null,
};

/** Returns the result of the pitch on which `play`, written as `text`, occurred. */
export function inferResultFromPlay(play: PlayKind | null, text: string): RowResult | null {
    if (play === null) return null;
    if (play === 'K' && /look|call|^k[cl]$|ꓘ/i.test(text)) return 'calledStrike';
    const result = PLAY_RESULTS[play];
    return result === undefined ? 'inPlay' : result;
}

/** A chart with no word for a called strike uses "S" or "K" for it, which elsewhere mean a swing and a strikeout. */
function listPlainStrikeKeys({ result, outcome }: TableConventions['valueCounts']): string[] {
    if ([...result.keys()].some((text) => parseResult(text) === 'calledStrike')) return [];
    const hasKey = (key: string): boolean => [...result.keys()].some((text) => toKey(text) === key);
    // With a column for outcomes, or with no "S", a "K" cannot be reserved for the third strike.
    return hasKey('k') && (outcome.size > 0 || (hasKey('b') && !hasKey('s'))) ? ['k'] : ['s'];
}

export function createCallReaders(mapping: FileMapping, valueCounts: TableConventions['valueCounts']): CallReaders {
    const types = new Map(Object.entries(mapping.types));
    const plainStrikes = listPlainStrikeKeys(valueCounts).map((key) => [key, 'calledStrike'] as const);
    const results = new Map([...plainStrikes, ...Object.entries(mapping.results)]);
    const outcomes = new Map(Object.entries(mapping.outcomes));
    return {
        type: memoize((text: string) => types.get(toKey(text)) ?? parsePitchType(text)),
        result: memoize(
            (text: string) => results.get(toKey(text)) ?? parseResult(text) ?? inferResultFromPlay(parsePlay(text), text)
        ),
        outcome: memoize((text: string) => outcomes.get(toKey(text)) ?? parsePlay(text)),
        resultPlay: memoize((text: string) => ((results.get(toKey(text)) ?? 'inPlay') === 'inPlay' ? parsePlay(text) : null)),
    };
}
