import upperFirst from 'lodash/upperFirst';
import type { DateRange } from '../../domain/calendar';
import type { Database } from '../../domain/database';
import { formatQuantity } from '../../domain/labels';
import { getOutingLine, listPitcherOutings, sumPitcherLines, type PitcherLine, type PitcherOuting } from '../../domain/statistics';
import type { ChartData } from '../charts';
import { formatDateRange } from '../dateRanges';
import { buildPitchBreakdown, type PitchBreakdown } from '../pitching/pitchBreakdown';
import { formatPerInning, listLineFigures } from '../pitching/pitchFigures';
import { buildPitchMix, type PitchMix } from '../pitching/pitchMix';
import type { Figure, Insight, Table } from '../reportParts';
import { findPitchPatterns } from './pitchPatterns';
import { formatPreviousType, groupByPreviousType, listPitchContexts } from './pitchSituations';
import { buildBullpenComparison, buildSideTable, listBullpenTotals, listMixesByCount } from './splitTables';
import { buildStrikeTrend, buildVelocityTrend } from './trendCharts';

/** The content of Pitcher Analytics and of its PDF. Bullpen pitches feed only `velocityTrend` and the `bullpen…` fields. */
export interface PitcherReport {
    /** Newest first. */
    readonly outings: readonly PitcherOuting[];
    readonly gameCount: number;
    readonly bullpenCount: number;
    /** "7 games and 6 bullpens · Dec 9, 2026 to Jan 6, 2027". */
    readonly scopeText: string;
    readonly lineFigures: readonly Figure[];
    readonly breakdown: PitchBreakdown;
    readonly patterns: readonly Insight[];
    readonly strikeTrend: ChartData | null;
    readonly velocityTrend: ChartData | null;
    readonly mixesByCount: readonly PitchMix[];
    readonly mixesByPreviousPitch: readonly PitchMix[];
    readonly sideTable: Table;
    readonly bullpenFigures: readonly Figure[];
    readonly bullpenTable: Table;
}

function listTotalFigures(line: PitcherLine): Figure[] {
    return [...listLineFigures(line), { label: 'WHIP', value: formatPerInning(line.walkCount + line.hitCount, line.outCount, 2) }];
}

export function buildPitcherReport(database: Database, pitcherId: string, range: DateRange): PitcherReport {
    const outings = listPitcherOutings(database, pitcherId, range);
    const games = outings.filter((outing) => outing.kind === 'game');
    const bullpens = outings.filter((outing) => outing.kind === 'bullpen');
    const outingTexts = [
        games.length > 0 && formatQuantity(games.length, 'game'),
        bullpens.length > 0 && formatQuantity(bullpens.length, 'bullpen'),
    ];
    const gamePitches = games.flatMap(({ pitches }) => pitches);
    const bullpenPitches = bullpens.flatMap(({ pitches }) => pitches);
    const breakdown = buildPitchBreakdown(games);
    const contexts = listPitchContexts(games);
    const coveredRange = { from: outings[0]?.date ?? range.from, to: outings.at(-1)?.date ?? range.to };
    return {
        outings: [...outings].reverse(),
        gameCount: games.length,
        bullpenCount: bullpens.length,
        scopeText: `${outingTexts.filter(Boolean).join(', ') || 'No outings'} · ${formatDateRange(coveredRange)}`,
        lineFigures: listTotalFigures(sumPitcherLines(games.map(getOutingLine))),
        breakdown,
        patterns: findPitchPatterns(contexts),
        strikeTrend: buildStrikeTrend(games),
        velocityTrend: buildVelocityTrend(outings),
        mixesByCount: listMixesByCount(gamePitches),
        mixesByPreviousPitch: groupByPreviousType(contexts).map(([type, pitches]) =>
            buildPitchMix(upperFirst(formatPreviousType(type)), pitches)
        ),
        sideTable: buildSideTable(breakdown.sideSplits),
        bullpenFigures: listBullpenTotals(bullpenPitches),
        bullpenTable: buildBullpenComparison(bullpenPitches, gamePitches),
    };
}
