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

/** Fails the test on any serious or critical violation of axe's default rules, or of `ruleIds`. */
export async function expectAccessible(page: Page, description?: string, ruleIds?: string[]) {
    // Legacy mode spares a blank page for each scan. It only leaves out cross-origin frames, and the app has none.
    const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ resultTypes: ['violations'], runOnly: ruleIds })
        .analyze();
    const seriousViolations = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })));
    expect.soft(seriousViolations, description).toEqual([]);
}
