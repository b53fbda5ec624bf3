import { listChartedAppearances } from '../../domain/game';
import { formatPitchQuantity, formatQuantity, PITCH_TYPE_LABELS } from '../../domain/labels';
import type { Pitch, PitchResult, PitchType } from '../../domain/model';
import {
    computeCswRate,
    computeStrikeRate,
    computeWhiffRate,
    groupPitchesByType,
    isHit,
    listVelocityOutliers,
    splitByBatterSide,
    type GameOuting,
    type PitchGroups,
    type SideSplits,
} from '../../domain/statistics';
import { createRateCell, createVelocityCell, type Figure, type Table } from '../reportParts';
import { listRateFigures } from './pitchFigures';
import { buildPitchMix, type PitchMix } from './pitchMix';

/** What a game report and Pitcher Analytics both show about one pitcher's game pitches. */
export interface PitchBreakdown {
    readonly rateFigures: readonly Figure[];
    readonly mix: PitchMix;
    readonly typeRateTable: Table;
    /** Says which readings the velocity figures omit; null when they omit none. */
    readonly velocityNote: string | null;
    readonly typeResultTable: Table;
    readonly sideSplits: SideSplits;
}

function buildTypeRateTable(groups: PitchGroups<PitchType>): Table {
    return {
        columns: ['Pitch', 'Strikes', 'Whiffs', 'CSW', 'mph'],
        rows: groups.map(([type, pitches]) => [
            { value: PITCH_TYPE_LABELS[type], detail: formatPitchQuantity(pitches.length) },
            createRateCell(computeStrikeRate(pitches)),
            createRateCell(computeWhiffRate(pitches)),
            createRateCell(computeCswRate(pitches)),
            createVelocityCell(pitches),
        ]),
    };
}

function buildTypeResultTable(groups: PitchGroups<PitchType>, outings: readonly GameOuting[]): Table {
    const hits = outings.flatMap(({ log }) => listChartedAppearances(log).filter(({ appearance }) => isHit(appearance.outcome)));
    const hitPaIds = new Set<string | null>(hits.map(({ appearance }) => appearance.id));
    return {
        columns: ['Pitch', 'Ball', 'Called', 'Whiff', 'Foul', 'In play'],
        rows: groups.map(([type, pitches]) => {
            const formatResultCount = (result: PitchResult): string =>
                String(pitches.filter((pitch) => pitch.result === result).length);
            const hitCount = pitches.filter(({ result, paId }) => result === 'inPlay' && hitPaIds.has(paId)).length;
            return [
                PITCH_TYPE_LABELS[type],
                ...(['ball', 'calledStrike', 'swingingStrike', 'foul'] as const).map(formatResultCount),
                { value: formatResultCount('inPlay'), detail: formatQuantity(hitCount, 'hit') },
            ];
        }),
    };
}

function describeVelocityOutliers(pitches: readonly Pitch[]): string | null {
    const outliers = listVelocityOutliers(pitches);
    const [example] = outliers;
    if (!example) return null;
    const exampleText = `${outliers.length > 1 ? 'such as ' : ''}a ${PITCH_TYPE_LABELS[example.type].toLowerCase()} at ${example.velocity}`;
    return `Velocity leaves out ${formatQuantity(outliers.length, 'unlikely reading')}, ${exampleText}.`;
}

export function buildPitchBreakdown(outings: readonly GameOuting[]): PitchBreakdown {
    const pitches = outings.flatMap((outing) => outing.pitches);
    const groups = groupPitchesByType(pitches);
    return {
        rateFigures: listRateFigures(pitches),
        mix: buildPitchMix('All counts', pitches),
        typeRateTable: buildTypeRateTable(groups),
        velocityNote: describeVelocityOutliers(pitches),
        typeResultTable: buildTypeResultTable(groups, outings),
        sideSplits: splitByBatterSide(outings),
    };
}
