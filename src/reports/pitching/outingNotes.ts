import { formatDay } from '../../domain/calendar';
import type { CalendarDay } from '../../domain/model';
import { html, renderNotes, renderSection, type HtmlContent } from '../html';

interface OutingNotes {
    readonly date: CalendarDay;
    readonly name: string;
    readonly notes: string;
}

/** The notes of several outings, each under its date. Renders nothing when all are blank. */
export function renderOutingNotes(outings: readonly OutingNotes[]): HtmlContent {
    const blocks = outings
        .filter(({ notes }) => notes.trim() !== '')
        .map(({ date, name, notes }) => html`<div><h3>${formatDay(date, 'long')} · ${name}</h3>${renderNotes(notes)}</div>`);
    return blocks.length > 0 && renderSection('Coach’s notes', blocks, { isBreakable: true });
}
