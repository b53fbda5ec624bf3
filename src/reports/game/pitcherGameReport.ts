import type { Database } from '../../domain/database';
import { getGameReplay, getGameScore } from '../../domain/game';
import { formatOrdinal } from '../../domain/labels';
import type { Game, Pitcher } from '../../domain/model';
import { formatRate, formatSample } from '../../domain/rate';
import {
    computePitcherLine,
    computeStrikeRate,
    countOutcomes,
    createGameOuting,
    listPreviousGameOutings,
    splitByInning,
    splitByTimeThroughOrder,
    type GameOuting,
    type InningSplit,
} from '../../domain/statistics';
import type { ChartData } from '../charts';
import type { PitcherWork } from '../pitching/boxScore';
import { buildPitchBreakdown, type PitchBreakdown } from '../pitching/pitchBreakdown';
import { listLineFigures } from '../pitching/pitchFigures';
import { buildVelocityChart, type PitchPeriod } from '../pitching/velocityChart';
import { createRateCell, type Figure, type Insight, type Table } from '../reportParts';
import { summarizeRest, type RestSummary } from './restSummary';
import { listTakeaways } from './takeaways';

export interface PitcherGameReport extends PitcherWork {
    readonly lineFigures: readonly Figure[];
    readonly rest: RestSummary;
    readonly takeaways: readonly Insight[];
    /** Says what the takeaways are compared with. */
    readonly baselineText: string;
    readonly breakdown: PitchBreakdown;
    readonly inningChart: ChartData;
    readonly velocityChart: ChartData | null;
    readonly orderTable: Table;
}

const BASELINE_GAME_COUNT = 10;
const TIME_THROUGH_ORDER_LABELS = ['1st time', '2nd time', '3rd or later'];

function buildOrderTable(outing: GameOuting): Table {
    const rows = splitByTimeThroughOrder(outing).flatMap(({ pitches, chargedAppearances }, index) => {
        if (pitches.length === 0 && chargedAppearances.length === 0) return [];
        const { completedCount, hitCount, walkCount, strikeoutCount } = countOutcomes(chargedAppearances);
        const counts = [completedCount, hitCount, walkCount, strikeoutCount].map(String);
        return [[TIME_THROUGH_ORDER_LABELS[index] ?? '', ...counts, createRateCell(computeStrikeRate(pitches))]];
    });
    return { columns: ['Faced', 'Batters', 'H', 'BB', 'K', 'Strikes'], rows };
}

function buildInningChart(periods: readonly (PitchPeriod & InningSplit)[]): ChartData {
    const points = periods.map(({ pitchCount, pitches }) => {
        const rate = computeStrikeRate(pitches);
        return { value: pitchCount, detail: rate.total > 0 ? `${formatRate(rate)} strikes (${formatSample(rate)})` : undefined };
    });
    return {
        xAxisLabel: 'Inning',
        yAxisLabel: 'Pitches',
        unit: 'count',
        categories: periods,
        series: [{ label: 'Pitches', points }],
    };
}

export function buildPitcherGameReport(database: Database, game: Game, pitcher: Pitcher): PitcherGameReport {
    const { steps } = getGameReplay(database, game);
    const { ourRuns, theirRuns } = getGameScore(database, game);
    const outing = createGameOuting(database, game, pitcher.id);
    const { pitches } = outing;
    const line = computePitcherLine(steps, pitcher.id);
    const innings = splitByInning(steps, pitcher.id).map((split) => ({
        ...split,
        label: String(split.inning),
        title: `${formatOrdinal(split.inning)} inning`,
    }));
    const previousOutings = listPreviousGameOutings(database, outing, BASELINE_GAME_COUNT);
    const baselinePitches = previousOutings.flatMap((previous) => previous.pitches);
    const baselineLabel = previousOutings.length === 1 ? 'his previous game' : `his previous ${previousOutings.length} games`;
    return {
        pitcher,
        line,
        pitches,
        lineFigures: listLineFigures(line),
        rest: summarizeRest(database, game, pitcher.id),
        takeaways: listTakeaways({ pitches, line, innings, baselinePitches, isShutout: theirRuns === 0 && ourRuns > 0 }),
        baselineText: previousOutings.length === 0 ? 'His first charted game' : `Compared with ${baselineLabel}`,
        breakdown: buildPitchBreakdown([outing]),
        inningChart: buildInningChart(innings),
        velocityChart: buildVelocityChart('Inning', innings),
        orderTable: buildOrderTable(outing),
    };
}
