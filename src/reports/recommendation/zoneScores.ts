import type { PitchCall, PitchType } from '../../domain/model';
import { describeZoneRule, REPEAT_PENALTY, type RecommendationSet, type ScoredPair } from '../../engine';
import type { HeatCells } from '../reportParts';
import { formatPoints } from './scoreLines';

interface LegendEntry {
    readonly label: string;
    readonly description: string;
}

const CELL_LABELS = { candidate: 'option', repeat: 'repeat', excluded: 'avoid' };

function getCellLabel(pair: ScoredPair, { calls, candidates }: RecommendationSet): string | undefined {
    const callIndex = calls.findIndex(({ type, zone }: PitchCall) => type === pair.type && zone === pair.zone);
    if (callIndex >= 0) return `call ${callIndex + 1}`;
    if (pair.excludedBy) return CELL_LABELS.excluded;
    if (pair.penalty > 0) return CELL_LABELS.repeat;
    return candidates.includes(pair) ? CELL_LABELS.candidate : undefined;
}

/** Every type shares one scale, over the suitable and unpenalised pairs. An excluded zone has the lowest intensity. */
export function buildScoreCells(recommendations: RecommendationSet, type: PitchType): HeatCells {
    const scores = recommendations.pairs.filter((pair) => !pair.excludedBy && pair.penalty === 0).map(({ score }) => score);
    const minScore = Math.min(...scores);
    const scoreRange = Math.max(...scores) - minScore || 1;
    const cells: HeatCells = {};
    for (const pair of recommendations.pairs) {
        if (pair.type !== type) continue;
        cells[pair.zone] = {
            intensity: pair.excludedBy ? 0 : Math.max(0, (pair.score - minScore) / scoreRange),
            value: formatPoints(pair.score, 0),
            detail: getCellLabel(pair, recommendations),
        };
    }
    return cells;
}

/** Explains each label that occurs in the grid of `type`. */
export function listLegendEntries({ pairs, count }: RecommendationSet, type: PitchType): LegendEntry[] {
    const typePairs = pairs.filter((pair) => pair.type === type);
    const zoneRules = [...new Set(typePairs.flatMap(({ excludedBy }) => excludedBy ?? []))];
    const hasRepeat = typePairs.some(({ penalty, excludedBy }) => penalty > 0 && !excludedBy);
    return [
        {
            label: CELL_LABELS.candidate,
            description:
                'Only options become calls: the best targets for this count, and this hitter’s weak spots. An unmarked spot can score well and still be a poor target.',
        },
        { label: CELL_LABELS.excluded, description: zoneRules.map((rule) => describeZoneRule(rule, count)).join(' ') },
        ...(hasRepeat
            ? [{ label: CELL_LABELS.repeat, description: `He just saw it, which costs ${formatPoints(REPEAT_PENALTY, 0)} points.` }]
            : []),
    ];
}
