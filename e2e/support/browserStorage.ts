import type { Page } from '@playwright/test';
import type { Database } from '../../src/domain/database';
import { createSeededStorage, readStoredDatabase } from '../../test/builders/stores';

declare const idbKeyval: typeof import('idb-keyval');

const BLANK_PAGE_PATH = '/blank.html';

async function injectStorageLibrary(page: Page) {
    await page.addScriptTag({ path: 'node_modules/idb-keyval/dist/umd.js' });
}

/** Replaces the contents of the dev entry's IndexedDB store while the app is not running. */
export async function writeBrowserItems(page: Page, items: Iterable<[string, string]>) {
    await page.route(
        `**${BLANK_PAGE_PATH}`,
        (route) => route.fulfill({ contentType: 'text/html', body: '<link rel="icon" href="data:,">' }),
        {
            times: 1,
        }
    );
    await page.goto(BLANK_PAGE_PATH);
    await injectStorageLibrary(page);
    await page.evaluate((entries) => idbKeyval.clear().then(() => idbKeyval.setMany(entries)), [...items]);
}

/** Opens `url`, on a device that holds `database` if one is given, and waits for the first screen. */
export async function openApp(page: Page, url = '/', database?: Database) {
    if (database) await writeBrowserItems(page, (await createSeededStorage(database)).items);
    await page.goto(url);
    await page.getByRole('heading').first().waitFor();
}

/** Returns what a restart would load. Saving is asynchronous, so call it inside `expect.poll`. */
export async function readBrowserDatabase(page: Page) {
    await injectStorageLibrary(page);
    return readStoredDatabase({ items: new Map(await page.evaluate(() => idbKeyval.entries<string, string>())) });
}
