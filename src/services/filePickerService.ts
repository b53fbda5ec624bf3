import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { FilePickerService } from './types';

export const deviceFilePickerService: FilePickerService = {
    async pickFile() {
        // Android's providers disagree on MIME types, so every type is offered and callers validate the content.
        const asset = (await getDocumentAsync({ type: '*/*' })).assets?.[0];
        if (!asset) return null;
        const file = new File(asset.uri);
        return { fileName: asset.name, sizeBytes: file.size, readBytes: () => file.bytes() };
    },
};
