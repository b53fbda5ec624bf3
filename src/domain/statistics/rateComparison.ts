import type { Rate } from '../rate';

export interface RateComparison {
    /** `rate` minus `reference`, from -1 to 1. */
    readonly difference: number;
    /** `difference` in standard errors (pooled two-proportion test). */
    readonly zScore: number;
}

/** Both results are 0 when either sample is empty. */
export function compareRates(rate: Rate, reference: Rate): RateComparison {
    if (rate.total === 0 || reference.total === 0) return { difference: 0, zScore: 0 };
    const difference = rate.count / rate.total - reference.count / reference.total;
    const pooledProportion = (rate.count + reference.count) / (rate.total + reference.total);
    const variance = pooledProportion * (1 - pooledProportion) * (1 / rate.total + 1 / reference.total);
    return { difference, zScore: variance === 0 ? 0 : difference / Math.sqrt(variance) };
}
