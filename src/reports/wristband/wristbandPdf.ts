import upperFirst from 'lodash/upperFirst';
import { PITCH_TYPE_LABELS } from '../../domain/labels';
import { ZONES, type CalendarDay, type Pitcher, type WristbandCard } from '../../domain/model';
import { formatWindowDimensions, INSERT_TYPE_LABELS, listCallCodes, listCardTypes } from '../../domain/wristband';
import { formatZone } from '../../domain/zones';
import { GRAY } from '../../styles/palette';
import { buildPdfDocument, html, renderSection, renderTable, type HtmlDocument } from '../html';
import { INSERT_STYLES, renderInserts } from './insertHtml';

const CALL_SHEET_STYLES = `
.call-sheet table { table-layout: fixed; }
.call-sheet th, .call-sheet td { padding: 4px 3px; border: 1px solid ${GRAY[400]}; text-align: center; }
.call-sheet th:first-child { width: 108px; padding-left: 8px; text-align: left; }
.call-sheet thead th { padding: 6px 0; font-size: 12px; color: ${GRAY[900]}; }
.call-sheet td { height: 56px; font-size: 15px; font-weight: 700; word-spacing: 5px; }
.call-sheet tbody tr:nth-child(odd) { background: ${GRAY[100]}; }
.insert-page { break-before: page; }
.ruler { display: inline-block; width: 1in; height: 8px; border: 1px solid ${GRAY[900]}; border-top: 0; }
`;

/** The coach's sheet, from call to codes, then two copies of the player's insert at its real size. */
export function buildWristbandPdf(card: WristbandCard, pitcher: Pitcher, today: CalendarDay): HtmlDocument {
    const types = listCardTypes(card);
    const callTable = renderTable({
        columns: ['Location', ...types.map((type) => PITCH_TYPE_LABELS[type])],
        rows: ZONES.map((zone) => [
            upperFirst(formatZone(zone)),
            ...types.map((type) => listCallCodes(card, { type, zone }).join(' ')),
        ]),
    });
    const callSheet = html`<div class="call-sheet">${callTable}</div>
        <p class="muted">Use the codes of a call in turn. In and away follow the side that the hitter bats from.</p>`;
    const typeLegend = types.map((type) => `${INSERT_TYPE_LABELS[type]} ${PITCH_TYPE_LABELS[type].toLowerCase()}`).join(' · ');
    const inserts = html`<p>Print at 100%, not "fit to page". This line must measure one inch: <span class="ruler"></span></p>
        <p>The first two digits of a code are the row and the last is the column. ${typeLegend}</p>
        ${renderInserts(card, pitcher)}`;
    const insertSubtitle = `${formatWindowDimensions(card.windowSize)}, one for the pitcher and one for the catcher`;
    return buildPdfDocument({
        fileNameParts: ['Wristband', pitcher.name, String(card.cardNumber)],
        title: pitcher.name,
        subtitle: `Wristband card ${card.cardNumber}`,
        today,
        styles: CALL_SHEET_STYLES + INSERT_STYLES,
        body: html`${renderSection('Coach’s call sheet', callSheet)}
            <div class="insert-page">${renderSection('Wristband inserts', inserts, { subtitle: insertSubtitle, isBreakable: true })}</div>`,
    });
}
