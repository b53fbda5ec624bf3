import type { Rate } from '../rate';

const logFactorials = [0];

function getLogFactorial(value: number): number {
    for (let index = logFactorials.length; index <= value; index += 1) {
        logFactorials.push((logFactorials[index - 1] ?? 0) + Math.log(index));
    }
    return logFactorials[value] ?? 0;
}

function getLogBinomial(total: number, count: number): number {
    return count > total ? -Infinity : getLogFactorial(total) - getLogFactorial(count) - getLogFactorial(total - count);
}

/** One-sided Fisher exact test: the probability of at least `sample.count` successes in `sample.total` draws from `population`. */
export function computeFisherPValue(sample: Rate, population: Rate): number {
    const failureCount = population.total - population.count;
    const logSampleCount = getLogBinomial(population.total, sample.total);
    let pValue = 0;
    for (let count = sample.count; count <= Math.min(sample.total, population.count); count += 1) {
        const logOutcomeCount = getLogBinomial(population.count, count) + getLogBinomial(failureCount, sample.total - count);
        pValue += Math.exp(logOutcomeCount - logSampleCount);
    }
    return Math.min(pValue, 1);
}
