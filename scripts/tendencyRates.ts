import { computeRate } from '../src/domain/rate';
import type { Tendency } from '../src/domain/scouting';
import { HITTER_MODELS, isPlantedTendency, simulateTendencies } from '../test/builders/simulatedHitters';

const HITTER_COUNT = 5000;
const PITCH_COUNTS = [12, 36, 100, 400];

function formatHitterShare(hitters: readonly Tendency[][], predicate: (tendency: Tendency) => boolean): string {
    const { count, total } = computeRate(hitters, (tendencies) => tendencies.some(predicate));
    return `${((100 * count) / total).toFixed(1)}%`;
}

// Prints the table of docs/tendencies.md. For the planted hitter, only the planted weakness counts.
console.table(
    Object.entries(HITTER_MODELS).flatMap(([modelName, model]) =>
        PITCH_COUNTS.map((pitchCount) => {
            const hitters = simulateTendencies(model, pitchCount, HITTER_COUNT).map((tendencies) =>
                modelName === 'planted' ? tendencies.filter(isPlantedTendency) : tendencies
            );
            return {
                modelName,
                pitchCount,
                strong: formatHitterShare(hitters, ({ isStrong }) => isStrong),
                anyStrength: formatHitterShare(hitters, () => true),
            };
        })
    )
);
