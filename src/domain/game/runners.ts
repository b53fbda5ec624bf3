export const BASES = [1, 2, 3] as const;
export type Base = (typeof BASES)[number];

export const BASE_LABELS: Record<Base, string> = { 1: 'first', 2: 'second', 3: 'third' };
export const BASES_LOADED = 7;

export function getBaseMask(base: Base): number {
    return 1 << (base - 1);
}

export function isBaseOccupied(runners: number, base: Base): boolean {
    return (runners & getBaseMask(base)) !== 0;
}

export function listOccupiedBases(runners: number): Base[] {
    return BASES.filter((base) => isBaseOccupied(runners, base));
}

/** Counts the set bits of `runners`, including bits beyond third base. */
export function countRunners(runners: number): number {
    return runners === 0 ? 0 : (runners & 1) + countRunners(runners >> 1);
}

export function describeRunners(runners: number): string {
    if (runners === 0) return 'Bases empty';
    if (runners === BASES_LOADED) return 'Bases loaded';
    const baseLabels = listOccupiedBases(runners).map((base) => BASE_LABELS[base]);
    return `${baseLabels.length === 1 ? 'Runner' : 'Runners'} on ${baseLabels.join(' and ')}`;
}
