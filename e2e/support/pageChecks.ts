import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Waits for the document that the app sends to the printer, and moves its HTML to a new page. */
export async function openPrintedDocument(page: Page) {
    const html = await page.locator('#print-frame').evaluate((frame: HTMLIFrameElement) => {
        frame.remove();
        return frame.srcdoc;
    });
    const documentPage = await page.context().newPage();
    await documentPage.setViewportSize({ width: 720, height: 960 });
    await documentPage.setContent(html);
    return documentPage;
}

/** Fails on any serious or critical axe violation. */
export async function expectAccessible(page: Page) {
    const { violations } = await new AxeBuilder({ page }).analyze();
    expect(violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')).toEqual([]);
}
