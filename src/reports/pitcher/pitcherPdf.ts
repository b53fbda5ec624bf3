import type { DateRange } from '../../domain/calendar';
import { getRecord, type Database } from '../../domain/database';
import type { CalendarDay, Pitcher, Viewpoint } from '../../domain/model';
import { formatPlayerName } from '../../domain/players';
import { buildCommandTrend, listAimedBullpens } from '../bullpen';
import { formatFileNameRange } from '../dateRanges';
import {
    buildPdfDocument,
    renderColumns,
    renderFigures,
    renderLineChart,
    renderSection,
    renderTable,
    type Html,
    type HtmlContent,
    type HtmlDocument,
    type PdfOptions,
} from '../html';
import type { LocationFilter } from '../pitching/locationGrid';
import { renderOutingNotes } from '../pitching/outingNotes';
import { describePitcher } from '../pitching/pitchFigures';
import {
    listTypeFilters,
    PITCHING_STYLES,
    renderInsights,
    renderLocations,
    renderMix,
    renderPitchTypes,
    renderSummary,
} from '../pitching/pitchingHtml';
import { formatOutingName, summarizeOuting } from './outingLog';
import { buildPitcherReport, type PitcherReport } from './pitcherReport';

interface PitcherPdfOptions extends PdfOptions {
    readonly pitcherId: string;
    readonly range: DateRange;
}

const MAX_LOGGED_OUTING_COUNT = 100;
const SIDE_FILTERS: readonly LocationFilter[] = [
    { type: null, side: 'L' },
    { type: null, side: 'R' },
];

export function listPitcherFileNameParts({ name }: Pitcher, range: DateRange, today: CalendarDay): string[] {
    return ['Pitcher', name, formatFileNameRange(range, today)];
}

function renderOutingLog({ outings }: PitcherReport): Html {
    const rows = outings
        .slice(0, MAX_LOGGED_OUTING_COUNT)
        .map(summarizeOuting)
        .map(({ name, dateText, pitchCount, lineText, rateFigure }) => [
            name,
            dateText,
            String(pitchCount),
            lineText ?? '',
            { value: `${rateFigure.value} ${rateFigure.label}`, detail: rateFigure.detail },
        ]);
    const subtitle = outings.length > rows.length ? `The latest ${rows.length} of ${outings.length}` : undefined;
    const table = { columns: ['Outing', 'Date', 'Pitches', 'Line', 'Accuracy'], rows };
    return renderSection('Outing log', renderTable(table), { subtitle, isBreakable: true });
}

function renderAnalysis(report: PitcherReport, commandSection: HtmlContent, viewpoint: Viewpoint): HtmlContent {
    const { breakdown, patterns, strikeTrend, velocityTrend, mixesByPreviousPitch } = report;
    const velocitySection =
        velocityTrend && renderSection('Velocity by pitch', renderLineChart(velocityTrend), { subtitle: 'Games and bullpens' });
    const bullpenSection = renderSection('Bullpen versus game', renderTable(report.bullpenTable));
    const summary =
        report.gameCount > 0
            ? renderSummary(report.lineFigures, breakdown)
            : renderSection('Bullpen totals', renderFigures(report.bullpenFigures));
    if (!strikeTrend) return [summary, renderColumns(bullpenSection, [commandSection, velocitySection])];
    return [
        summary,
        patterns.length > 0 &&
            renderSection('Pitch patterns', renderInsights(patterns), { subtitle: 'What an opponent would notice' }),
        renderColumns(renderSection('Strike % trend', renderLineChart(strikeTrend), { subtitle: 'Games only' }), velocitySection),
        renderPitchTypes(breakdown),
        renderColumns(renderSection('Against lefties and righties', renderTable(report.sideTable)), bullpenSection),
        renderLocations(breakdown.sideSplits, [...SIDE_FILTERS, ...listTypeFilters(breakdown.mix)], viewpoint),
        renderColumns(renderSection('Mix by count', report.mixesByCount.map(renderMix)), [
            mixesByPreviousPitch.length > 0 && renderSection('What follows each pitch', mixesByPreviousPitch.map(renderMix)),
            commandSection,
        ]),
    ];
}

export function buildPitcherReportPdf(
    database: Database,
    { pitcherId, range, includesNotes, today }: PitcherPdfOptions
): HtmlDocument {
    const pitcher = getRecord(database.pitchers, pitcherId);
    const report = buildPitcherReport(database, pitcherId, range);
    const commandTrend = buildCommandTrend(listAimedBullpens(database, pitcherId, range));
    const commandSection = commandTrend && renderSection('Bullpen command', renderLineChart(commandTrend.chart));
    const outingNotes = report.outings.map((outing) => ({
        ...(outing.kind === 'game' ? outing.game : outing.session),
        name: formatOutingName(outing),
    }));
    return buildPdfDocument({
        fileNameParts: listPitcherFileNameParts(pitcher, range, today),
        title: `Pitcher report: ${formatPlayerName(pitcher)}`,
        subtitle: `${describePitcher(pitcher)} · ${report.scopeText}`,
        today,
        styles: PITCHING_STYLES,
        body: [
            renderAnalysis(report, commandSection, database.settings.viewpoint),
            renderOutingLog(report),
            includesNotes && renderOutingNotes(outingNotes),
        ],
    });
}
