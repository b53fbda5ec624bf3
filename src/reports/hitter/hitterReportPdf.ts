import type { DateRange } from '../../domain/calendar';
import { getRecord, type Database } from '../../domain/database';
import { formatPitchCall, OUTCOME_LABELS, PITCH_TYPE_LABELS } from '../../domain/labels';
import type { CalendarDay, Pitcher, Viewpoint } from '../../domain/model';
import { formatPlayerName } from '../../domain/players';
import {
    describeEvidence,
    describeStrength,
    describeTendency,
    findTendencies,
    formatNoteDate,
    groupAppearancesBySide,
    listAppearancePitches,
    listFieldMarkers,
    listHitterNotes,
    tallyPitches,
    type SideGroup,
} from '../../domain/scouting';
import { describeSequenceOwners, listSequences } from '../../domain/sequences';
import { groupPitchesByType, listHitterAppearances, type HitterAppearance } from '../../domain/statistics';
import { GRAY, NAVY, WHITE } from '../../styles/palette';
import { formatDateRange } from '../dateRanges';
import {
    buildPdfDocument,
    html,
    renderColumns,
    renderFigures,
    renderHeatGrid,
    renderHeatGridRow,
    renderNotes,
    renderPitchTiles,
    renderSection,
    renderTable,
    type Html,
    type HtmlContent,
    type HtmlDocument,
} from '../html';
import { buildMetricHeatCells, HEAT_METRICS } from './heatCells';
import { buildHitterFigures } from './hitterFigures';
import {
    describeAppearance,
    describeHitterProfile,
    formatAppearanceTitle,
    formatBattingSide,
    NO_TENDENCY_TEXT,
} from './hitterText';
import { buildCountTable, buildTypeTable } from './resultTables';
import { renderSprayChart } from './sprayChartHtml';

export interface HitterReportOptions {
    readonly hitterId: string;
    /** Limits the appearances. Notes and sequences describe the hitter, so they are not limited. */
    readonly range: DateRange;
    readonly includesNotes: boolean;
    readonly today: CalendarDay;
}

const STYLES = `
.entry { display: flex; gap: 10px; margin: 0; padding: 4px 0; break-inside: avoid; }
.entry + .entry { border-top: 1px solid ${GRAY[200]}; }
.entry > :first-child { flex: none; width: 205px; }
.entry > :last-child { flex: 1; min-width: 0; }
.entry small { display: block; }
.entry > .strength { width: 70px; align-self: flex-start; border: 1px solid ${NAVY[700]}; border-radius: 9px; font-size: 10px; font-weight: 700; text-align: center; }
.strong { background: ${NAVY[700]}; color: ${WHITE}; }
`;

function renderEntry(heading: HtmlContent, content: HtmlContent): Html {
    return html`<div class="entry"><div>${heading}</div><div>${content}</div></div>`;
}

function renderEntrySection(title: string, entries: readonly Html[], subtitle?: string): HtmlContent {
    return entries.length > 0 && renderSection(title, entries, { subtitle, isBreakable: true });
}

function renderTendencies(appearances: readonly HitterAppearance[]): Html {
    const entries = findTendencies(tallyPitches(appearances)).map(
        (tendency) =>
            html`<div class="entry">
                <span class="strength ${tendency.isStrong && 'strong'}">${describeStrength(tendency)}</span>
                <p><b>${describeTendency(tendency)}</b> <span class="muted">· ${describeEvidence(tendency)}</span></p>
            </div>`
    );
    return renderSection('Tendencies', entries.length > 0 ? entries : html`<p class="muted">${NO_TENDENCY_TEXT}</p>`);
}

function renderHeatSections({ side, appearances }: SideGroup<HitterAppearance>, viewpoint: Viewpoint): HtmlContent {
    const pitches = listAppearancePitches(appearances).filter(({ zone }) => zone !== null);
    if (pitches.length === 0) return null;
    const groups = [
        { title: 'All pitches', pitches },
        ...groupPitchesByType(pitches).map(([type, typePitches]) => ({ title: PITCH_TYPE_LABELS[type], pitches: typePitches })),
    ];
    return Object.values(HEAT_METRICS).map((metric) => {
        const grids = groups.map((group) =>
            renderHeatGrid(
                buildMetricHeatCells(group.pitches, metric),
                { batterSide: side, viewpoint },
                { title: group.title, width: 158 }
            )
        );
        return renderSection(`${metric.label} by zone`, renderHeatGridRow(grids), {
            subtitle: `${metric.definition} · ${formatBattingSide(side)}`,
        });
    });
}

function renderSpraySection({ side, appearances }: SideGroup<HitterAppearance>): HtmlContent {
    const markers = listFieldMarkers(appearances);
    return (
        markers.length > 0 && renderSection('Spray chart', renderSprayChart(markers, side), { subtitle: formatBattingSide(side) })
    );
}

function renderAppearance(charted: HitterAppearance, pitchers: readonly Pitcher[]): Html {
    const { appearance, game } = charted;
    const heading = html`<b>${OUTCOME_LABELS[appearance.outcome]}</b>
        <small>${formatAppearanceTitle(appearance, game)}</small>
        <small>${describeAppearance(charted, pitchers)}</small>`;
    return renderEntry(heading, renderPitchTiles(charted));
}

function renderCoachSections(database: Database, { hitterId, includesNotes }: HitterReportOptions): HtmlContent {
    const notes = includesNotes ? listHitterNotes(database, hitterId) : [];
    const noteEntries = notes.map((note) =>
        renderEntry(html`<span class="muted">${formatNoteDate(note)}</span>`, renderNotes(note.text))
    );
    const sequenceEntries = listSequences(database.pitchSequences, { hitterId, pitcherId: null }).map((sequence) =>
        renderEntry(
            html`<b>${sequence.name}</b><small>${describeSequenceOwners(database, sequence)}</small>`,
            sequence.calls.map((call, index) => html`<b>${index + 1}</b>&nbsp;${formatPitchCall(call)}&emsp;`)
        )
    );
    return [renderEntrySection('Notes', noteEntries), renderEntrySection('Saved sequences', sequenceEntries)];
}

function renderBody(database: Database, options: HitterReportOptions): HtmlContent {
    const appearances = listHitterAppearances(database, options.hitterId, options.range).reverse();
    const coachSections = renderCoachSections(database, options);
    if (appearances.length === 0) {
        return [renderSection('Appearances', html`<p class="muted">No at-bats are charted for these dates.</p>`), coachSections];
    }
    const sideGroups = groupAppearancesBySide(appearances);
    const figures = buildHitterFigures(
        appearances.map(({ appearance }) => appearance),
        listAppearancePitches(appearances)
    );
    const typeSection = renderSection('Results by pitch', renderTable(buildTypeTable(appearances)));
    const countSection = renderSection('Results by count', renderTable(buildCountTable(appearances, 'exact')));
    const [firstSpray, secondSpray] = sideGroups.map(renderSpraySection).filter(Boolean);
    return [
        renderSection('Summary', renderFigures(figures)),
        renderTendencies(appearances),
        coachSections,
        secondSpray
            ? [renderColumns(typeSection, countSection), renderColumns(firstSpray, secondSpray)]
            : renderColumns([typeSection, firstSpray], countSection),
        sideGroups.map((group) => renderHeatSections(group, database.settings.viewpoint)),
        renderEntrySection(
            'Appearances',
            appearances.map((charted) => renderAppearance(charted, database.pitchers)),
            'Latest first'
        ),
    ];
}

export function buildHitterReportPdf(database: Database, options: HitterReportOptions): HtmlDocument {
    const hitter = getRecord(database.hitters, options.hitterId);
    return buildPdfDocument({
        fileNameParts: ['Scouting', hitter.name, hitter.teamName, options.today],
        title: formatPlayerName(hitter),
        subtitle: `Scouting report · ${describeHitterProfile(hitter)} · ${formatDateRange(options.range)}`,
        today: options.today,
        body: renderBody(database, options),
        styles: STYLES,
    });
}
