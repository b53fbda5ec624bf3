import type { Page } from '@playwright/test';
import chunk from 'lodash/chunk';
import { EMPTY_DATABASE } from '../src/domain/database';
import { TEST_NOW } from '../test/builders/records';
import { buildDemoRoutes, buildUnchartedRoutes, type ControlQuery, type RouteCase } from '../test/builders/routeCatalog';
import { openApp } from './support/browserStorage';
import { expect, test } from './support/fixtures';
import { expectAccessible } from './support/pageChecks';

const ROUTES_PER_TEST = 7;

/** Runs axe's default rules in the light theme, then the rules that depend on colour in the dark theme. */
async function scanBothThemes(page: Page, description: string) {
    await expectAccessible(page, description);
    await setColorScheme(page, 'dark');
    await expectAccessible(page, `${description}, dark`, ['color-contrast', 'link-in-text-block']);
    await setColorScheme(page, 'light');
}

/** Changes the system theme, and waits until the app has rendered it. */
async function setColorScheme(page: Page, colorScheme: 'light' | 'dark') {
    const readMarkup = () => page.locator('#root').innerHTML();
    const previousMarkup = await readMarkup();
    await page.emulateMedia({ colorScheme });
    await expect.poll(async () => (await readMarkup()) !== previousMarkup, { intervals: [20] }).toBe(true);
}

async function openRoute(page: Page, url: string) {
    if (url !== '/') return openApp(page, url);
    // A start at "/" opens the active game instead of Home.
    await openApp(page, '/settings');
    await page.getByTestId('tab-home').click();
}

async function scanSheet(page: Page, queries: readonly ControlQuery[], description: string) {
    for (const query of queries)
        await (typeof query === 'string' ? page.getByTestId(query) : page.getByRole('button', { name: query })).first().click();
    await page.getByRole('dialog').waitFor();
    await scanBothThemes(page, description);
    await page.getByTestId('overlay-backdrop').click({ position: { x: 5, y: 5 } });
}

async function scanRoute(page: Page, { file, url, sheets }: RouteCase) {
    await openRoute(page, url);
    await scanBothThemes(page, file);
    for (const queries of sheets) await scanSheet(page, queries, `${file}: ${queries.join(', ')}`);
}

const demo = buildDemoRoutes();
const uncharted = buildUnchartedRoutes();
const screens = uncharted.routes.map((route) => ({ ...route, sheets: [] }));
const SCAN_CASES = {
    'with the demo season': demo,
    'with records but no pitches': {
        ...uncharted,
        routes: screens.filter(({ file, url }) => file.includes('[') || url.includes('?')),
    },
    'on a fresh install': {
        database: EMPTY_DATABASE,
        routes: screens.filter(({ file }) => !file.includes('[')).map((route) => ({ ...route, url: route.url.split('?')[0]! })),
    },
};

test.beforeEach(({ page }) => page.clock.setSystemTime(TEST_NOW));

for (const [description, { database, routes }] of Object.entries(SCAN_CASES)) {
    for (const batch of chunk(routes, ROUTES_PER_TEST)) {
        test(`axe finds nothing serious ${description}, from ${batch[0]!.file} to ${batch.at(-1)!.file}`, async ({ page }) => {
            test.slow();
            await openApp(page, '/games', database);
            for (const route of batch) await scanRoute(page, route);
        });
    }
}
