import { getRecord, type Database } from '../../domain/database';
import type { Game, Pitcher, Viewpoint } from '../../domain/model';
import { formatPlayerName } from '../../domain/players';
import { GRAY, NAVY } from '../../styles/palette';
import { describeAppearance, formatAppearanceTitle } from '../hitter';
import {
    buildPdfDocument,
    html,
    renderBarChart,
    renderColumns,
    renderLineChart,
    renderNotes,
    renderPitchTiles,
    renderSection,
    renderTable,
    type Html,
    type HtmlContent,
    type HtmlDocument,
    type PdfOptions,
} from '../html';
import { buildBoxTable } from '../pitching/boxScore';
import { describePitcher } from '../pitching/pitchFigures';
import {
    listTypeFilters,
    PITCHING_STYLES,
    renderInsights,
    renderLocations,
    renderPitchTypes,
    renderSummary,
} from '../pitching/pitchingHtml';
import { buildGameReport, type GameReport } from './gameReport';
import type { HitterSequences } from './hitterSequences';
import type { PitcherGameReport } from './pitcherGameReport';

interface GamePdfOptions extends PdfOptions {
    readonly gameId: string;
}

const GAME_STYLES = `
.score { display: flex; align-items: flex-start; gap: 16px; margin-top: 14px; padding: 6px 12px 8px; text-align: center; }
.score > div { flex: 1; font-size: 13px; }
.score b { display: block; font-size: 38px; line-height: 1.1; color: ${NAVY[900]}; }
.score .result b { font-size: 18px; line-height: 42px; }
.box-score th:first-child { overflow-wrap: anywhere; }
.box-score td { min-width: 38px; }
.pitcher-page { margin-top: 20px; break-inside: avoid; }
.pitcher-name { margin-bottom: 0; padding-bottom: 5px; border-bottom: 3px solid ${NAVY[700]}; font-size: 19px; color: ${NAVY[900]}; }
.rest { margin-top: 2px; padding-left: 18px; }
.hitter { break-inside: avoid; }
.hitter + .hitter { padding-top: 6px; border-top: 1px solid ${GRAY[300]}; }
.appearance { display: flex; align-items: flex-start; gap: 8px; margin-top: 4px; }
.appearance > p { flex: none; width: 200px; line-height: 1.15; }
.appearance small { display: block; }
`;

/** From `minPitcherCount` on, each pitcher's takeaways are truncated to `takeawayCount`, so that four fit the summary page. */
const TAKEAWAY_LIMIT = { minPitcherCount: 4, takeawayCount: 3 };

/** At these sizes a pitcher with six pitch types fits one page. */
const INNING_CHART_SIZE = { width: 400, height: 135 };
const VELOCITY_CHART_SIZE = { width: 400, height: 225 };

export function listGameFileNameParts({ date, opponent }: Game): string[] {
    return ['Game', date, `vs ${opponent}`];
}

function renderScore({ game, score, resultText, stageText }: GameReport): Html {
    return html`<div class="panel score">
        <div><b>${score.ourRuns}</b> Us</div>
        <div class="result"><b>${resultText}</b> ${stageText}</div>
        <div><b>${score.theirRuns}</b> ${game.opponent}</div>
    </div>`;
}

function renderTakeaways({ pitcher, takeaways, baselineText, rest }: PitcherGameReport, maxCount: number): Html {
    const restText = html`<p class="rest"><b>${rest.title}.</b> <span class="muted">${rest.detail}.</span></p>`;
    return renderSection(`Takeaways: ${pitcher.name}`, [renderInsights(takeaways.slice(0, maxCount)), restText], {
        subtitle: baselineText,
    });
}

function renderPitcherPage(report: PitcherGameReport, viewpoint: Viewpoint): Html {
    const { pitcher, lineFigures, breakdown, inningChart, velocityChart, orderTable } = report;
    const inningSection = renderSection('Pitches by inning', renderBarChart(inningChart, INNING_CHART_SIZE));
    const orderSection = renderSection('Times through the order', renderTable(orderTable));
    const velocitySection =
        velocityChart && renderSection('Velocity by inning', renderLineChart(velocityChart, VELOCITY_CHART_SIZE));
    return html`<div class="pitcher-page">
        <h2 class="pitcher-name">${formatPlayerName(pitcher)} <span class="muted">${describePitcher(pitcher)}</span></h2>
        ${renderSummary(lineFigures, breakdown)}
        ${renderPitchTypes(breakdown)}
        ${renderLocations(breakdown.sideSplits, listTypeFilters(breakdown.mix), viewpoint)}
        ${velocitySection ? renderColumns([inningSection, orderSection], velocitySection) : renderColumns(inningSection, orderSection)}
    </div>`;
}

function renderHitter({ name, summaryText, appearances }: HitterSequences, pitchers: readonly Pitcher[]): Html {
    const rows = appearances.map(
        ({ charted, outcomeText }) => html`<div class="appearance">
            <p>
                ${formatAppearanceTitle(charted.appearance)}: ${outcomeText}
                <small>${describeAppearance(charted, pitchers)}</small>
            </p>
            ${renderPitchTiles(charted)}
        </div>`
    );
    return html`<div class="hitter"><h3>${name} <small>${summaryText}</small></h3>${rows}</div>`;
}

function renderDetails({ pitchers, hitters }: GameReport, database: Database): HtmlContent {
    const hitterBlocks = hitters.map((hitter) => renderHitter(hitter, database.pitchers));
    const options = { subtitle: 'Each tile: count and result, pitch and mph, location', isBreakable: true };
    return [
        pitchers.map((pitcher) => renderPitcherPage(pitcher, database.settings.viewpoint)),
        hitters.length > 0 && renderSection('Hitter by hitter', hitterBlocks, options),
    ];
}

/** A summary page, then a page for each pitcher, then every plate appearance. */
export function buildGameReportPdf(database: Database, { gameId, includesNotes, today }: GamePdfOptions): HtmlDocument {
    const game = getRecord(database.games, gameId);
    const report = buildGameReport(database, game);
    const boxScore = html`<div class="box-score">${renderTable(buildBoxTable(report.boxRows))}</div>`;
    const maxTakeawayCount = report.pitchers.length >= TAKEAWAY_LIMIT.minPitcherCount ? TAKEAWAY_LIMIT.takeawayCount : Infinity;
    return buildPdfDocument({
        fileNameParts: listGameFileNameParts(game),
        title: `Game report: vs ${game.opponent}`,
        subtitle: report.dateText,
        today,
        styles: PITCHING_STYLES + GAME_STYLES,
        body: [
            renderScore(report),
            renderSection('Pitching', report.pitchers.length > 0 ? boxScore : html`<p>No pitches were charted.</p>`),
            includesNotes &&
                game.notes.trim() !== '' &&
                renderSection('Coach’s notes', renderNotes(game.notes), { isBreakable: true }),
            report.pitchers.map((pitcher) => renderTakeaways(pitcher, maxTakeawayCount)),
            renderDetails(report, database),
        ],
    });
}
