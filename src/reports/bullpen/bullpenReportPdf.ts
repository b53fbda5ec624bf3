import type { Database } from '../../domain/database';
import type { BullpenSession, Pitcher } from '../../domain/model';
import { formatPlayerName } from '../../domain/players';
import { describeDatedRest, getRuleSet } from '../../domain/rest';
import { GRAY, NAVY, TARGET_COLORS } from '../../styles/palette';
import {
    buildPdfDocument,
    html,
    renderColumns,
    renderFigures,
    renderHeatGrid,
    renderLineChart,
    renderNotes,
    renderSection,
    renderTable,
    type Html,
    type HtmlDocument,
    type PdfOptions,
} from '../html';
import { buildBullpenReport } from './bullpenReport';
import { MISS_DIAGRAM_FRAME, type MissDiagram } from './missDiagram';

interface BullpenPdfOptions extends PdfOptions {
    readonly sessionId: string;
}

const GRID_OPTIONS = { width: 205 };

export function listBullpenFileNameParts({ name }: Pitcher, { date }: BullpenSession): string[] {
    return ['Bullpen', name, date];
}

function renderMissDiagram({ sectors, texts, hitCount, caption }: MissDiagram): Html {
    const { viewBox, fontSize, targetRadius } = MISS_DIAGRAM_FRAME;
    return html`<div>
        <svg viewBox="${viewBox}" font-size="${fontSize}" font-weight="700">
            ${sectors.map(({ trackPath, valuePath }) => html`<path d="${trackPath}" fill="${GRAY[200]}" /><path d="${valuePath}" fill="${NAVY[700]}" />`)}
            <circle r="${targetRadius}" fill="${TARGET_COLORS.fill}" />
            <text y="5" text-anchor="middle">${hitCount}</text>
            ${texts.map(({ text, x, y, anchor }) => html`<text x="${x}" y="${y}" text-anchor="${anchor}">${text}</text>`)}
        </svg>
        <small>${caption}</small>
    </div>`;
}

/** A one-page lesson report. */
export function buildBullpenReportPdf(database: Database, { sessionId, includesNotes, today }: BullpenPdfOptions): HtmlDocument {
    const { session, pitcher, subtitle, figures, restStatus, typeTable, locationCells, command, trend } = buildBullpenReport(
        database,
        sessionId
    );
    const orientation = { batterSide: session.batterSide, viewpoint: database.settings.viewpoint };
    const pictures = [
        renderSection('Where it went', renderHeatGrid(locationCells, orientation, GRID_OPTIONS)),
        command && renderSection('Command by target', renderHeatGrid(command.targetCells, orientation, GRID_OPTIONS)),
        command &&
            renderSection('Where he misses', [html`<h3>${command.missPattern}</h3>`, renderMissDiagram(command.missDiagram)]),
    ];
    const breakdowns = [
        renderSection('By pitch type', renderTable(typeTable)),
        trend && renderSection('Progress', [html`<p>${trend.summary}</p>`, renderLineChart(trend.chart)]),
    ];
    return buildPdfDocument({
        fileNameParts: listBullpenFileNameParts(pitcher, session),
        title: formatPlayerName(pitcher),
        subtitle,
        today,
        body: [
            renderSection('This bullpen', renderFigures(figures), {
                subtitle: 'Command is pitches that hit their target cell. A near miss lands in a cell beside it.',
            }),
            renderColumns(...pictures.filter(Boolean)),
            renderColumns(...breakdowns.filter(Boolean)),
            renderSection('Rest', html`<p>${describeDatedRest(restStatus)}</p>`, {
                subtitle: getRuleSet(database, pitcher.restRuleSetId).name,
            }),
            includesNotes &&
                session.notes.trim() !== '' &&
                renderSection('Notes', renderNotes(session.notes), { isBreakable: true }),
        ],
    });
}
