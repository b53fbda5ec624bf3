import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { deviceFilePickerService } from '../../src/services/filePickerService';
import { devicePrintService } from '../../src/services/printService';
import { deviceShareService } from '../../src/services/shareService';

// expo-file-system runs on the in-memory file system that it ships for Jest. The other three libraries ship none, so their
// stand-ins below follow their native source.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CSV_FILE = { fileName: 'Moundside_Game_vs-Peña.csv', mimeType: 'text/csv', content: 'id,type\r\n1,FB4' } as const;
const PDF_DOCUMENT = { fileName: 'Moundside_Game.pdf', html: '<p>Report</p>' };

let sharedFiles: { fileName: string; mimeType?: string; content: string }[];

async function createCacheFile(directoryName: string, fileName: string, content: string) {
    new Directory(Paths.cache, directoryName).create({ idempotent: true });
    const file = new File(Paths.cache, directoryName, fileName);
    await file.write(content);
    return file;
}

async function setPickedFile(content: string, size?: number) {
    const { uri } = await createCacheFile('DocumentPicker', '5d2c.json', content);
    jest.mocked(getDocumentAsync).mockResolvedValue({
        canceled: false,
        assets: [{ uri, name: 'Season.json', size, lastModified: 0 }],
    });
}

/** Makes `File[method]` take effect a timer tick later, as the native one does, so that a missing `await` fails. */
function deferFileMethod(method: 'write' | 'move') {
    const runOriginal: (...parameters: never[]) => Promise<void> = File.prototype[method];
    jest.spyOn(File.prototype, method).mockImplementation(async function (this: File, ...parameters: unknown[]) {
        await new Promise<void>((resolve) => setTimeout(resolve, 0));
        await runOriginal.apply(this, parameters as never[]);
    });
}

beforeEach(() => {
    jest.restoreAllMocks();
    for (const entry of Paths.cache.list()) entry.delete();
    sharedFiles = [];
    deferFileMethod('write');
    deferFileMethod('move');
    jest.mocked(shareAsync).mockImplementation(async (uri, options) => {
        const file = new File(uri);
        sharedFiles.push({ fileName: file.name, mimeType: options?.mimeType, content: file.textSync() });
    });
    jest.mocked(printToFileAsync).mockImplementation(async (options) => {
        const { uri } = await createCacheFile('Print', '9f1b7c52.pdf', `%PDF ${options?.html}`);
        return { uri, numberOfPages: 1 };
    });
});

describe('the share service', () => {
    test('shares a completely written file under its own name, and replaces an earlier one', async () => {
        await deviceShareService.shareFile(CSV_FILE);
        await deviceShareService.shareFile({ ...CSV_FILE, content: 'id' });
        expect(sharedFiles).toEqual([CSV_FILE, { ...CSV_FILE, content: 'id' }]);
    });

    test('rejects without opening the sheet when the write fails', async () => {
        jest.mocked(File.prototype.write).mockRejectedValue(new Error('No space left on device'));
        await expect(deviceShareService.shareFile(CSV_FILE)).rejects.toThrow('No space');
        expect(sharedFiles).toEqual([]);
    });

    test('rejects when another share sheet is open', async () => {
        jest.mocked(shareAsync).mockRejectedValue(new Error('Another share request is being processed now.'));
        await expect(deviceShareService.shareFile(CSV_FILE)).rejects.toThrow('Another share request');
    });

    test('clears exports, rendered PDFs and picked copies, and leaves the rest of the cache', async () => {
        await deviceShareService.clearCachedFiles();
        await createCacheFile('fonts', 'Roboto.ttf', 'font');
        await deviceShareService.shareFile(CSV_FILE);
        await printToFileAsync(PDF_DOCUMENT);
        await setPickedFile('{}');
        await deviceShareService.clearCachedFiles();
        expect(Paths.cache.list().map(({ name }) => name)).toEqual(['fonts']);
    });
});

describe('the print service', () => {
    test('renames the rendered PDF before sharing it, also over an earlier export', async () => {
        await devicePrintService.sharePdf({ ...PDF_DOCUMENT, html: 'earlier' });
        await devicePrintService.sharePdf(PDF_DOCUMENT);
        expect(sharedFiles[1]).toEqual({
            fileName: 'Moundside_Game.pdf',
            mimeType: 'application/pdf',
            content: '%PDF <p>Report</p>',
        });
        expect(new Directory(Paths.cache, 'Print').list()).toEqual([]);
    });

    test('asks iOS for half-inch margins', async () => {
        await devicePrintService.sharePdf(PDF_DOCUMENT);
        expect(printToFileAsync).toHaveBeenLastCalledWith({
            html: PDF_DOCUMENT.html,
            margins: { top: 36, right: 36, bottom: 36, left: 36 },
        });
    });

    test('rejects without opening the sheet when rendering fails', async () => {
        jest.mocked(printToFileAsync).mockRejectedValue(new Error('Error occurred while printing to PDF'));
        await expect(devicePrintService.sharePdf(PDF_DOCUMENT)).rejects.toThrow('printing');
        expect(sharedFiles).toEqual([]);
    });
});

describe('the file picker service', () => {
    test('offers every file type and resolves to null when cancelled', async () => {
        jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
        expect(await deviceFilePickerService.pickFile()).toBeNull();
        expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*' });
    });

    test.each([5, 0, undefined])(
        'returns the original name, true size and bytes when the provider reports size %s',
        async (size) => {
            await setPickedFile('Peña', size);
            const file = await deviceFilePickerService.pickFile();
            expect(file).toMatchObject({ fileName: 'Season.json', sizeBytes: 5 });
            expect(Buffer.from(await file!.readBytes()).toString()).toBe('Peña');
        }
    );
});
