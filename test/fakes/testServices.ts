import { MemoryStorage } from '../../dev/memoryStorage';
import type {
    Clock,
    FilePickerService,
    HtmlDocument,
    PickedFile,
    PrintService,
    ShareService,
    TextFile,
} from '../../src/services/types';
import { createTestId, TEST_NOW } from '../builders/records';

/** Records each shared file, or throws `error` when it is set. */
class FakeShareService implements ShareService {
    files: TextFile[] = [];
    error: Error | null = null;

    async shareFile(file: TextFile) {
        if (this.error) throw this.error;
        this.files.push(file);
    }

    async clearCachedFiles() {
        this.files = [];
    }
}

/** Records each printed document, or throws `error` when it is set. */
class FakePrintService implements PrintService {
    documents: HtmlDocument[] = [];
    error: Error | null = null;

    async sharePdf(document: HtmlDocument) {
        if (this.error) throw this.error;
        this.documents.push(document);
    }
}

export function createPickedFile(content: string | Uint8Array, fileName = 'file'): PickedFile {
    const bytes = new Uint8Array(Buffer.from(content));
    return { fileName, sizeBytes: bytes.length, readBytes: async () => bytes };
}

/** Returns `file`; null stands for a cancelled picker. */
class FakeFilePickerService implements FilePickerService {
    file: PickedFile | null = null;

    setFile(fileName: string, content: string | Uint8Array) {
        this.file = createPickedFile(content, fileName);
    }

    async pickFile() {
        return this.file;
    }
}

/** Stands still until `advanceTime` is called. */
class FakeClock implements Clock {
    now = TEST_NOW;

    getNow() {
        return this.now;
    }

    advanceTime(milliseconds: number) {
        this.now = new Date(this.now.getTime() + milliseconds);
    }
}

export function createTestServices(storage = new MemoryStorage()) {
    return {
        storage,
        share: new FakeShareService(),
        print: new FakePrintService(),
        filePicker: new FakeFilePickerService(),
        clock: new FakeClock(),
        ids: { createId: createTestId },
    };
}

export type TestServices = ReturnType<typeof createTestServices>;
