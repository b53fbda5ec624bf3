import type { Figure, Table, TableCell } from '../reportParts';
import { html, type Html, type HtmlContent } from './template';

interface SectionOptions {
    readonly subtitle?: string;
    /** Lets a long section continue on the next page. By default a section stays on one page. */
    readonly isBreakable?: boolean;
}

export function renderSection(title: string, content: HtmlContent, { subtitle, isBreakable }: SectionOptions = {}): Html {
    return html`<section class="${isBreakable && 'breakable'}">
        <h2>${title} <span class="muted">${subtitle}</span></h2>
        ${content}
    </section>`;
}

/** Sets `columns` side by side at equal widths. */
export function renderColumns(...columns: readonly HtmlContent[]): Html {
    return html`<div class="columns">${columns.map((column) => html`<div>${column}</div>`)}</div>`;
}

export function renderFigures(figures: readonly Figure[], columnCount = figures.length): Html {
    const width = Math.floor(1000 / columnCount) / 10;
    const items = figures.map(
        ({ label, value, detail }) => html`<div style="width: ${width}%"><b>${value}</b> ${label} <small>${detail}</small></div>`
    );
    return html`<div class="figures">${items}</div>`;
}

function renderCell(cell: TableCell, index: number): Html {
    const content = typeof cell === 'string' ? cell : html`${cell.value} <small>${cell.detail}</small>`;
    return index === 0 ? html`<th scope="row">${content}</th>` : html`<td>${content}</td>`;
}

export function renderTable({ columns, rows }: Table): Html {
    return html`<table>
        <thead>
            <tr>
                ${columns.map((column) => html`<th scope="col">${column}</th>`)}
            </tr>
        </thead>
        <tbody>
            ${rows.map(
                (row) =>
                    html`<tr>
                        ${row.map(renderCell)}
                    </tr>`
            )}
        </tbody>
    </table>`;
}

/** Free text with its line breaks kept. */
export function renderNotes(text: string): Html {
    return html`<p class="notes">${text}</p>`;
}
