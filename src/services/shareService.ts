import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { ShareService } from './types';

function getExportDirectory(): Directory {
    return new Directory(Paths.cache, 'exports');
}

/** Returns an unused path for `fileName` in the export cache. */
export function prepareExportFile(fileName: string): File {
    const directory = getExportDirectory();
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
        const directory = getExportDirectory();
        if (directory.exists) directory.delete();
    },
};
