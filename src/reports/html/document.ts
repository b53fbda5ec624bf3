import { formatDay } from '../../domain/calendar';
import type { CalendarDay } from '../../domain/model';
import type { HtmlDocument } from '../../services/types';
import { createFileName } from '../fileNames';
import { DOCUMENT_STYLES } from './documentStyles';
import { html, type Html, type HtmlContent } from './template';

export type { HtmlDocument };

/** The options of every report's PDF. */
export interface PdfOptions {
    readonly includesNotes: boolean;
    readonly today: CalendarDay;
}

interface DocumentOptions {
    /** The arguments of `createFileName`: the kind of report first. */
    readonly fileNameParts: readonly string[];
    readonly title: string;
    readonly subtitle?: string;
    readonly today: CalendarDay;
    readonly body: HtmlContent;
    /** Additional CSS. It is not escaped, so it must not contain user text. */
    readonly styles?: string;
}

/** Frames `body` as a self-contained US Letter document under the report heading. */
export function buildPdfDocument({ fileNameParts, title, subtitle, today, body, styles = '' }: DocumentOptions): HtmlDocument {
    const styleElement: Html = { markup: `<style>${DOCUMENT_STYLES}${styles}</style>` };
    const page = html`<!doctype html>
        <html lang="en">
            <head>
                <meta charset="utf-8" />
                <meta name="viewport" content="width=device-width, initial-scale=1" />
                <title>${title}</title>
                ${styleElement}
            </head>
            <body>
                <header>
                    <div>
                        <h1>${title}</h1>
                        <p class="muted">${subtitle}</p>
                    </div>
                    <p class="brand"><b>Moundside</b><small>Made ${formatDay(today, 'long')}</small></p>
                </header>
                ${body}
            </body>
        </html>`;
    return { fileName: createFileName(fileNameParts, 'pdf'), html: page.markup };
}
