import type { PlateLocation } from './StatcastPitch';

/** Feet. */
const CELL_SIZE = 0.2;
const AXIS_RADIUS = 14;
const AXIS_LENGTH = 2 * AXIS_RADIUS + 1;
export const CELL_COUNT = AXIS_LENGTH ** 2;

function getAxisIndex(feet: number): number {
    return AXIS_RADIUS + Math.max(-AXIS_RADIUS, Math.min(AXIS_RADIUS, Math.round(feet / CELL_SIZE)));
}

/** A location beyond the grid belongs to the nearest border cell. */
export function getCellIndex({ x, z }: PlateLocation): number {
    return getAxisIndex(z) * AXIS_LENGTH + getAxisIndex(x);
}

function computeGaussian(distance: number, deviation: number): number {
    return Math.exp(-0.5 * (distance / deviation) ** 2);
}

/** Returns the probability of each cell for a pitch aimed at `target` with a Gaussian miss of `deviation` feet per axis. */
export function computeMissDistribution(target: PlateLocation, deviation: number): Float64Array {
    const weights = Float64Array.from({ length: CELL_COUNT }, (_, cellIndex) => {
        const x = ((cellIndex % AXIS_LENGTH) - AXIS_RADIUS) * CELL_SIZE;
        const z = (Math.floor(cellIndex / AXIS_LENGTH) - AXIS_RADIUS) * CELL_SIZE;
        return computeGaussian(Math.hypot(x - target.x, z - target.z), deviation);
    });
    const weightSum = weights.reduce((sum, weight) => sum + weight);
    return weights.map((weight) => weight / weightSum);
}

function convolveAxis(grid: Float64Array, kernel: readonly number[], stride: number): Float64Array {
    const radius = kernel.length - 1;
    return grid.map((_, cellIndex) => {
        const position = Math.floor(cellIndex / stride) % AXIS_LENGTH;
        const lastOffset = Math.min(radius, AXIS_LENGTH - 1 - position);
        let sum = 0;
        for (let offset = Math.max(-radius, -position); offset <= lastOffset; offset += 1) {
            sum += (kernel[Math.abs(offset)] ?? 0) * (grid[cellIndex + offset * stride] ?? 0);
        }
        return sum;
    });
}

/** Sums the neighbourhood of each cell under a Gaussian kernel with a peak of 1 and a deviation of `bandwidth` feet. */
export function smoothGrid(grid: Float64Array, bandwidth: number): Float64Array {
    const length = Math.ceil((3 * bandwidth) / CELL_SIZE) + 1;
    const kernel = Array.from({ length }, (_, offset) => computeGaussian(offset * CELL_SIZE, bandwidth));
    return convolveAxis(convolveAxis(grid, kernel, 1), kernel, AXIS_LENGTH);
}
