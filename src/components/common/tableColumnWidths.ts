import sumBy from 'lodash/sumBy';
import type { Table, TableCell } from '../../reports/reportParts';

const VALUE_FONT_SIZE = 14;
const CAPTION_FONT_SIZE = 12;
/** A short text such as "0 / 1" or "top 81" counts as one word. */
const MAX_UNBROKEN_LENGTH = 7;

export function splitTableCell(cell: TableCell): { value: string; detail?: string } {
    return typeof cell === 'string' ? { value: cell } : cell;
}

/** Returns an upper estimate of a Roboto character's width, in em. */
function estimateCharacterWidth(character: string): number {
    if (/[mwMW]/.test(character)) return 0.9;
    if (/[A-Z%]/.test(character)) return 0.74;
    return /[ fijlrt/.,:'()-]/.test(character) ? 0.4 : 0.58;
}

function estimateLongestWordWidth(text: string, fontSize: number): number {
    const words = text.length <= MAX_UNBROKEN_LENGTH ? [text] : text.split(' ');
    return fontSize * Math.max(...words.map((word) => sumBy([...word], estimateCharacterWidth)));
}

/** Returns, for each column, the width below which one of its words or numbers would break. */
export function listMinColumnWidths({ columns, rows }: Table, fontScale: number): number[] {
    return columns.map((column, columnIndex) => {
        const cellWidths = rows.flatMap((row) => {
            const { value, detail = '' } = splitTableCell(row[columnIndex] ?? '');
            return [estimateLongestWordWidth(value, VALUE_FONT_SIZE), estimateLongestWordWidth(detail, CAPTION_FONT_SIZE)];
        });
        return Math.ceil(fontScale * Math.max(estimateLongestWordWidth(column, CAPTION_FONT_SIZE), ...cellWidths));
    });
}
