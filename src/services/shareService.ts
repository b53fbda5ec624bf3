import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { ShareService } from './types';

const EXPORT_DIRECTORY_NAME = 'exports';
/** expo-print renders into `Print`, and expo-document-picker copies each picked file into `DocumentPicker`. */
const CACHE_DIRECTORY_NAMES = [EXPORT_DIRECTORY_NAME, 'Print', 'DocumentPicker'];

/** Returns an unused path for `fileName` in the export cache. */
export function prepareExportFile(fileName: string): File {
    const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
    directory.create({ idempotent: true });
    const file = new File(directory, fileName);
    if (file.exists) file.delete();
    return file;
}

export const deviceShareService: ShareService = {
    async shareFile({ fileName, mimeType, content }) {
        const file = prepareExportFile(fileName);
        await file.write(content);
        await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
    },
    async clearCachedFiles() {
        for (const directoryName of CACHE_DIRECTORY_NAMES) {
            const directory = new Directory(Paths.cache, directoryName);
            if (directory.exists) directory.delete();
        }
    },
};
