import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { prepareExportFile } from './shareService';
import type { PrintService } from './types';

/** Half an inch. `margins` applies on iOS only; Android reads the document's `@page` rule. */
const PAGE_MARGIN_POINTS = 36;

export const devicePrintService: PrintService = {
    async sharePdf({ fileName, html }) {
        const margins = {
            top: PAGE_MARGIN_POINTS,
            right: PAGE_MARGIN_POINTS,
            bottom: PAGE_MARGIN_POINTS,
            left: PAGE_MARGIN_POINTS,
        };
        const { uri } = await printToFileAsync({ html, margins });
        const file = prepareExportFile(fileName);
        await new File(uri).move(file);
        await shareAsync(file.uri, { mimeType: 'application/pdf', dialogTitle: fileName });
    },
};
