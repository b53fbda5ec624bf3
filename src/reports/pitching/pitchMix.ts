import maxBy from 'lodash/maxBy';
import type { Pitch, PitchType } from '../../domain/model';
import { formatRate, type Rate } from '../../domain/rate';
import { groupPitchesByType, type PitchGroups } from '../../domain/statistics';

/** The share of each pitch type in one situation. */
export interface PitchMix {
    readonly label: string;
    /** The counts that the situation covers: "3-0, 3-1". */
    readonly detail?: string;
    readonly pitchCount: number;
    readonly shares: readonly { readonly type: PitchType; readonly rate: Rate }[];
}

export function buildPitchMix(label: string, pitches: readonly Pitch[]): PitchMix {
    const shares = groupPitchesByType(pitches).map(([type, group]) => ({
        type,
        rate: { count: group.length, total: pitches.length },
    }));
    return { label, pitchCount: pitches.length, shares };
}

/** Omits OTHER, which also stands for a type that was not seen, so no statement is made about it. */
export function groupByNamedType(pitches: readonly Pitch[]): PitchGroups<PitchType> {
    return groupPitchesByType(pitches).filter(([type]) => type !== 'OTHER');
}

export function findMostUsedType(pitches: readonly Pitch[]): PitchGroups<PitchType>[number] | undefined {
    return maxBy(groupByNamedType(pitches), ([, group]) => group.length);
}

/** A type that was thrown never prints as 0%. */
export function formatShare(rate: Rate): string {
    const text = formatRate(rate);
    return text === '0%' && rate.count > 0 ? '<1%' : text;
}

/** A narrower part of a mix bar has no room for its type's code. */
export const MIN_LABELED_SHARE = 0.14;
