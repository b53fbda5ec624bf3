import { getDocumentAsync } from 'expo-document-picker';
import { del, get, keys, set } from 'idb-keyval';
import type { Services } from '../src/services/types';

const PRINT_FRAME_ID = 'print-frame';

/** Stand-ins for the services that a browser lacks. */
export const browserServices: Pick<Services, 'storage' | 'share' | 'print' | 'filePicker'> = {
    storage: {
        getItem: async (key) => (await get<string>(key)) ?? null,
        setItem: (key, value) => set(key, value),
        removeItem: (key) => del(key),
        getAllKeys: () => keys<string>(),
    },
    share: {
        async shareFile({ fileName, mimeType, content }) {
            const link = document.createElement('a');
            link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
            link.download = fileName;
            link.click();
            URL.revokeObjectURL(link.href);
        },
        async clearCachedFiles() {
            document.getElementById(PRINT_FRAME_ID)?.remove();
        },
    },
    print: {
        async sharePdf({ fileName, html }) {
            document.getElementById(PRINT_FRAME_ID)?.remove();
            const frame = Object.assign(document.createElement('iframe'), {
                id: PRINT_FRAME_ID,
                title: fileName,
                srcdoc: html,
                hidden: true,
            });
            frame.addEventListener('load', () => frame.contentWindow?.print());
            document.body.append(frame);
        },
    },
    filePicker: {
        async pickFile() {
            const file = (await getDocumentAsync({ type: '*/*', base64: false })).assets?.[0]?.file;
            return file
                ? { fileName: file.name, sizeBytes: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) }
                : null;
        },
    },
};
