import type { DateRange } from '../../domain/calendar';
import { getRecord, type Database } from '../../domain/database';
import { formatPitchCall, OUTCOME_LABELS } from '../../domain/labels';
import type { CalendarDay, Hitter, Pitcher } from '../../domain/model';
import { formatPlayerName } from '../../domain/players';
import {
    describeEvidence,
    describeStrength,
    describeTendency,
    findTendencies,
    formatNoteDate,
    groupAppearancesBySide,
    listAppearancePitches,
    listHitterNotes,
    summarizeTendency,
    tallyPitches,
} from '../../domain/scouting';
import { describeSequenceOwners, listSequences } from '../../domain/sequences';
import { listHitterAppearances, type HitterAppearance } from '../../domain/statistics';
import { GRAY, NAVY, WHITE } from '../../styles/palette';
import { formatDateRange, formatFileNameRange } from '../dateRanges';
import {
    buildPdfDocument,
    html,
    renderColumns,
    renderFigures,
    renderNotes,
    renderPitchTiles,
    renderSection,
    renderTable,
    type Html,
    type HtmlContent,
    type HtmlDocument,
    type PdfOptions,
} from '../html';
import { buildHitterFigures } from './hitterFigures';
import { describeAppearance, describeHitterProfile, formatAppearanceTitle, NO_TENDENCY_TEXT } from './hitterText';
import { renderLocationOverview, renderTypeHeatSections } from './locationSections';
import { buildCountTable, buildTypeTable } from './resultTables';

export interface HitterReportOptions extends PdfOptions {
    readonly hitterId: string;
    /** Limits the appearances. Notes and sequences describe the hitter, so they are not limited. */
    readonly range: DateRange;
}

const STYLES = `
.entry { display: flex; gap: 10px; margin: 0; padding: 4px 0; break-inside: avoid; }
.entry + .entry { border-top: 1px solid ${GRAY[200]}; }
.entry > :first-child { flex: none; width: 205px; }
.entry > :last-child { flex: 1; min-width: 0; }
.entry small { display: block; }
.entry > .strength { width: 70px; align-self: flex-start; border: 1px solid ${NAVY[700]}; border-radius: 9px; font-size: 10px; font-weight: 700; text-align: center; }
.call { display: inline-block; margin-right: 12px; }
.spray { flex: 1; text-align: center; }
.spray > svg { height: 162px; }
.spray .figures b { display: inline; font-size: 13px; }
.strong { background: ${NAVY[700]}; color: ${WHITE}; }
`;

export function listHitterFileNameParts({ name }: Hitter, range: DateRange, today: CalendarDay): string[] {
    return ['Scouting', name, formatFileNameRange(range, today)];
}

function renderEntry(heading: HtmlContent, content: HtmlContent): Html {
    return html`<div class="entry"><div>${heading}</div><div>${content}</div></div>`;
}

function renderEntrySection(title: string, entries: readonly Html[], subtitle?: string): HtmlContent {
    return entries.length > 0 && renderSection(title, entries, { subtitle, isBreakable: true });
}

function renderTendencies(appearances: readonly HitterAppearance[]): HtmlContent {
    const entries = findTendencies(tallyPitches(appearances)).map(
        (tendency) =>
            html`<div class="entry">
                <span class="strength ${tendency.isStrong && 'strong'}">${describeStrength(tendency)}</span>
                <p><b>${describeTendency(tendency)}</b> <span class="muted">· ${describeEvidence(tendency)}</span> ${tendency.parts.map((part) => html`<small>${summarizeTendency(part)}</small>`)}</p>
            </div>`
    );
    return renderEntrySection('Tendencies', entries.length > 0 ? entries : [html`<p class="muted">${NO_TENDENCY_TEXT}</p>`]);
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
            sequence.calls.map((call, index) => html`<span class="call"><b>${index + 1}</b> ${formatPitchCall(call)}</span>`)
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
    const { viewpoint } = database.settings;
    return [
        renderSection('Summary', renderFigures(figures)),
        renderTendencies(appearances),
        sideGroups.map((group) => renderLocationOverview(group, viewpoint)),
        coachSections,
        renderColumns(typeSection, countSection),
        sideGroups.map((group) => renderTypeHeatSections(group, viewpoint)),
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
        fileNameParts: listHitterFileNameParts(hitter, options.range, options.today),
        title: formatPlayerName(hitter),
        subtitle: `Scouting report · ${describeHitterProfile(hitter)} · ${formatDateRange(options.range)}`,
        today: options.today,
        body: renderBody(database, options),
        styles: STYLES,
    });
}
