import type { Locator, Page } from '@playwright/test';
import { getOutingLog } from '../../src/domain/database';
import type { EntryResult } from '../../src/domain/labels';
import { GameBuilder } from '../../test/builders/GameBuilder';
import { TEST_NOW } from '../../test/builders/records';
import { openApp, readBrowserDatabase } from './browserStorage';

export async function openLiveGame(page: Page, builder = new GameBuilder()) {
    await page.clock.setSystemTime(TEST_NOW);
    await openApp(page, `/game/${builder.gameId}/live`, builder.database);
    return builder;
}

/** Taps a zone and a result for each of `results`: zone 13 for a ball, zone 5 otherwise. */
export async function tapPitches(page: Page, ...results: EntryResult[]) {
    for (const result of results) {
        await page.getByTestId(result === 'ball' ? 'zone-13' : 'zone-5').tap();
        await page.getByTestId(`result-${result}`).tap();
    }
}

export async function tapPlay(page: Page, play: string) {
    await tapPitches(page, 'inPlay');
    await page.getByTestId(`outcome-${play}`).tap();
}

export async function chooseMenuItem(page: Page, name: string) {
    await page.getByTestId('game-menu-button').tap();
    await page.getByRole('button', { name, exact: true }).tap();
}

export async function getCenter(locator: Locator) {
    const { x, y, width, height } = (await locator.boundingBox())!;
    return { x: x + width / 2, y: y + height / 2 };
}

/** One touch: presses `zone`, slides to the target of `result` and releases. */
export async function flickPitch(page: Page, zone: number, result: EntryResult) {
    const session = await page.context().newCDPSession(page);
    const origin = await getCenter(page.getByTestId(`zone-${zone}`));
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [origin] });
    const target = await getCenter(page.getByTestId(`flick-target-${result}`));
    for (const fraction of [0.3, 0.6, 1]) {
        const point = { x: origin.x + (target.x - origin.x) * fraction, y: origin.y + (target.y - origin.y) * fraction };
        await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
    }
    // Chromium treats a release in motion as a fling, and suppresses the click of the tap that follows one.
    await page.waitForTimeout(120);
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await page.getByTestId(`flick-target-${result}`).waitFor({ state: 'detached' });
}

export async function readStoredLog(page: Page) {
    const { games, outings } = await readBrowserDatabase(page);
    return getOutingLog(outings, games.at(-1)?.id ?? '');
}
