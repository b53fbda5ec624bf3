export interface KeyValueStorage {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
    removeItem(key: string): Promise<void>;
    /** Finds the keys that a crash or a damaged manifest left unreferenced. */
    getAllKeys(): Promise<readonly string[]>;
}

export interface TextFile {
    readonly fileName: string;
    readonly mimeType: 'text/csv' | 'application/json';
    readonly content: string;
}

export interface ShareService {
    /** Opens the share sheet. Resolves when the sheet closes, whether or not the user cancelled. */
    shareFile(file: TextFile): Promise<void>;
    /** Deletes the files that earlier exports, and the file picker, left in the app's cache. */
    clearCachedFiles(): Promise<void>;
}

export interface HtmlDocument {
    /** Ends in `.pdf`. */
    readonly fileName: string;
    readonly html: string;
}

export interface PrintService {
    /** Renders `document` to a PDF and opens the share sheet with it. */
    sharePdf(document: HtmlDocument): Promise<void>;
}

export interface PickedFile {
    readonly fileName: string;
    readonly sizeBytes: number;
    readBytes(): Promise<Uint8Array>;
}

export interface FilePickerService {
    /** Resolves to null when the user cancels. */
    pickFile(): Promise<PickedFile | null>;
}

export interface Clock {
    getNow(): Date;
}

interface IdService {
    createId(): string;
}

/** The device capabilities that an entry point passes to `AppRoot`. */
export interface Services {
    readonly storage: KeyValueStorage;
    readonly share: ShareService;
    readonly print: PrintService;
    readonly filePicker: FilePickerService;
    readonly clock: Clock;
    readonly ids: IdService;
}
