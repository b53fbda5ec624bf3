import type { Locator } from '@playwright/test';
import { readFile } from 'node:fs/promises';

/** Clicks `control` and answers the file chooser. The file has no extension or known type, so only `content` identifies it. */
export async function uploadFile(control: Locator, content: string) {
    const [chooser] = await Promise.all([control.page().waitForEvent('filechooser'), control.click()]);
    await chooser.setFiles({ name: 'file', mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

/** Clicks `control` and returns the file that it shares. */
export async function downloadFile(control: Locator) {
    const [download] = await Promise.all([control.page().waitForEvent('download'), control.click()]);
    return { fileName: download.suggestedFilename(), content: await readFile(await download.path(), 'utf8') };
}
