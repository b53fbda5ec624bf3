import { findRecord, getRecord, type Database } from '../../domain/database';
import { formatShortPitchCall } from '../../domain/labels';
import { MAX_LINEUP_SIZE, type Hitter, type Pitcher } from '../../domain/model';
import { formatPlayerName } from '../../domain/players';
import {
    describeStrength,
    filterAppearancesBySide,
    findTendencies,
    formatTendencyBrief,
    listHitterNotes,
    listZoneWeaknesses,
    tallyPitches,
    type PitchTally,
} from '../../domain/scouting';
import { listHitterAppearances } from '../../domain/statistics';
import { VIEWPOINT_LABELS } from '../../domain/zoneGeometry';
import { FIRST_PITCH_SITUATION, getMatchup, recommendPitches, type Matchup, type Situation } from '../../engine';
import { buildWeaknessHeatCells, formatBattingLine } from '../hitter';
import { buildPdfDocument, html, renderHeatGrid, type Html, type HtmlDocument, type PdfOptions } from '../html';
import { computeDugoutLayout, formatDugoutStyles, type DugoutLayout } from './dugoutStyles';

export interface DugoutCardOptions extends PdfOptions {
    readonly teamName: string;
    /** In batting order; 1 to `MAX_LINEUP_SIZE` ids. */
    readonly hitterIds: readonly string[];
    /** Null plans for the engine's default pitcher. */
    readonly pitcherId: string | null;
}

interface CardContext {
    readonly database: Database;
    readonly pitcher: Pitcher | null;
    readonly includesNotes: boolean;
    readonly layout: DugoutLayout;
}

const PUT_AWAY_SITUATION: Situation = { ...FIRST_PITCH_SITUATION, balls: 1, strikes: 2 };

function renderCall(label: string, matchup: Matchup, situation: Situation): Html {
    const [call] = recommendPitches(matchup, situation).calls;
    return html`<p class="single-line"><span class="muted">${label}</span> <b>${formatShortPitchCall(call)}</b></p>`;
}

function renderTendency(tallies: readonly PitchTally[]): Html {
    const [tendency] = findTendencies(tallies);
    if (!tendency) return html`<p class="muted">No tendency yet</p>`;
    return html`<p class="tendency"><b>${describeStrength(tendency)}:</b> ${formatTendencyBrief(tendency)}</p>`;
}

function renderHitter(hitter: Hitter, slotIndex: number, { database, pitcher, includesNotes, layout }: CardContext): Html {
    const matchup = getMatchup(database, pitcher, hitter);
    const { batterSide } = matchup;
    const appearances = listHitterAppearances(database, hitter.id);
    const tallies = tallyPitches(filterAppearancesBySide(appearances, batterSide));
    const cells = buildWeaknessHeatCells(listZoneWeaknesses(tallies), ({ count, total }) => ({
        value: String(count),
        detail: layout.isCompact ? undefined : `of ${total}`,
    }));
    const note = includesNotes && listHitterNotes(database, hitter.id)[0];
    return html`<div class="hitter">
            <h3>
                <span class="slot">${slotIndex + 1}</span>
                <span class="single-line">${formatPlayerName(hitter)}</span>
                <span class="side">${hitter.bats === 'S' ? `S (${batterSide})` : batterSide}</span>
            </h3>
        ${renderHeatGrid(cells, { batterSide, viewpoint: database.settings.viewpoint }, { width: layout.gridWidth })}
        <div class="facts">
            ${!layout.isCompact && html`<p class="single-line muted">${formatBattingLine(appearances) ?? 'Not faced yet'}</p>`}
            ${renderTendency(tallies)} ${note && html`<p class="note">${note.text}</p>`}
            <div class="calls">
                ${renderCall('First pitch', matchup, FIRST_PITCH_SITUATION)} ${renderCall('Put-away', matchup, PUT_AWAY_SITUATION)}
            </div>
        </div>
    </div>`;
}

/** One page with each hitter's side, heat grid, top tendency, latest note, first pitch and put-away pitch. */
export function buildDugoutCardPdf(database: Database, options: DugoutCardOptions): HtmlDocument {
    const { teamName, hitterIds, includesNotes, today } = options;
    if (hitterIds.length === 0 || hitterIds.length > MAX_LINEUP_SIZE) {
        throw new RangeError(`hitterIds must hold 1 to ${MAX_LINEUP_SIZE} ids, but holds ${hitterIds.length}.`);
    }
    const pitcher = findRecord(database.pitchers, options.pitcherId) ?? null;
    const layout = computeDugoutLayout(hitterIds.length);
    const entries = hitterIds.map((hitterId, slotIndex) =>
        renderHitter(getRecord(database.hitters, hitterId), slotIndex, { database, pitcher, includesNotes, layout })
    );
    return buildPdfDocument({
        fileNameParts: ['Dugout card', today, `vs ${teamName}`],
        title: `vs ${teamName}`,
        subtitle: `Dugout card · Calls for ${pitcher ? `${formatPlayerName(pitcher)} (${pitcher.throws}HP)` : 'a typical right-hander'}`,
        today,
        body: html`<div class="lineup">${entries}</div>
            <footer class="muted">
                Grids: ${VIEWPOINT_LABELS[database.settings.viewpoint]}; numbers are whiffs and weak contact, and darker means more
                of them per pitch. “Off” is off the plate. Put-away is the call at 1-2.
            </footer>`,
        styles: formatDugoutStyles(layout),
    });
}
