import type { PitchCall, Pitcher, WristbandCard } from '../../domain/model';
import {
    formatInsertZone,
    INSERT_LEGEND,
    INSERT_TYPE_LABELS,
    layoutInsert,
    WRISTBAND_WINDOWS,
    type InsertRow,
} from '../../domain/wristband';
import { GRAY, WHITE } from '../../styles/palette';
import { html, type Html } from '../html';

const CUT_MARK_CORNERS = ['top left', 'top right', 'bottom left', 'bottom right'];
const CUT_MARK_LINE = `0.5pt solid ${GRAY[900]}`;

/** Each cut mark is a square outside a corner, whose two borders extend the edges of the insert. */
export const INSERT_STYLES = `
.inserts { font-size: 0; }
.insert { position: relative; display: inline-flex; flex-direction: column; margin: 0.18in 0.12in; vertical-align: top; break-inside: avoid; outline: 0.25pt solid ${GRAY[500]}; font-size: 8pt; line-height: 1; }
.insert table { flex: 1; table-layout: fixed; }
.insert th, .insert td { padding: 0; text-align: center; white-space: nowrap; border: 0.25pt solid ${GRAY[500]}; }
.insert td { letter-spacing: -0.2pt; }
.insert th, .insert thead th { font-size: 8pt; color: ${WHITE}; background: ${GRAY[900]}; vertical-align: middle; }
.insert thead th { height: 10pt; }
.insert th:first-child { width: 15pt; text-align: center; }
.insert tbody tr:nth-child(even) { background: ${GRAY[200]}; }
.insert footer { display: flex; justify-content: space-between; gap: 6pt; padding: 1.5pt 3pt; font-size: 6pt; white-space: nowrap; }
.insert footer .name { flex: 1; min-width: 0; overflow-x: clip; text-overflow: ellipsis; text-align: right; }
.cut-mark { position: absolute; width: 0.1in; height: 0.1in; }
.cut-mark.top { bottom: 100%; border-bottom: ${CUT_MARK_LINE}; }
.cut-mark.bottom { top: 100%; border-top: ${CUT_MARK_LINE}; }
.cut-mark.left { right: 100%; border-right: ${CUT_MARK_LINE}; }
.cut-mark.right { left: 100%; border-left: ${CUT_MARK_LINE}; }
`;

function renderCell(call: PitchCall | null): Html {
    return html`<td>${call && html`<b>${INSERT_TYPE_LABELS[call.type]}</b> ${formatInsertZone(call.zone)}`}</td>`;
}

function renderRow({ label, calls }: InsertRow): Html {
    return html`<tr><th scope="row">${label}</th>${calls.map(renderCell)}</tr>`;
}

/** Renders every panel of the insert twice, each at the size of the card's window. */
export function renderInserts(card: WristbandCard, pitcher: Pitcher): Html {
    const { widthInches, heightInches } = WRISTBAND_WINDOWS[card.windowSize];
    const { columnDigits, panels } = layoutInsert(card);
    const inserts = panels.map(
        (rows) => html`<div class="insert" style="width: ${widthInches}in; height: ${heightInches}in">
            <table>
                <thead><tr><th></th>${columnDigits.map((digit) => html`<th scope="col">${digit}</th>`)}</tr></thead>
                <tbody>${rows.map(renderRow)}</tbody>
            </table>
            <footer><span>${INSERT_LEGEND}</span><span class="name">${pitcher.name}</span><b>${card.cardNumber}</b></footer>
            ${CUT_MARK_CORNERS.map((corner) => html`<i class="cut-mark ${corner}"></i>`)}
        </div>`
    );
    return html`<div class="inserts">${inserts}${inserts}</div>`;
}
