import type { TextFile } from '../services/types';

/** 80 UTF-16 code units are at most 240 UTF-8 bytes, which leaves room for the extension within the 255-byte limit. */
const MAX_STEM_LENGTH = 80;

/** ASCII and Latin-1 punctuation, spaces, control and direction characters, surrogates, and private-use characters. */
const UNSAFE_CHARACTERS = /[^0-9A-Za-z\u00c0-\u1fff\u3005-\ud7ff\uf900-\ufdcf\uff66-\uff9f]+/;

/** Formats "Moundside_Game_2027-01-07_vs-Owls.pdf" from `parts`. Letters of every script are kept. */
export function createFileName(parts: readonly string[], extension: 'pdf' | 'csv' | 'json'): string {
    const safeParts = parts.map((part) =>
        part.normalize('NFC').replace(/['’]/g, '').split(UNSAFE_CHARACTERS).filter(Boolean).join('-')
    );
    const stem = ['Moundside', ...safeParts].filter(Boolean).join('_');
    return `${stem.slice(0, MAX_STEM_LENGTH)}.${extension}`;
}

export function createJsonFile(fileNameParts: readonly string[], content: string): TextFile {
    return { fileName: createFileName(fileNameParts, 'json'), mimeType: 'application/json', content };
}
