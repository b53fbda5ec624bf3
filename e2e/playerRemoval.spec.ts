import type { Page } from '@playwright/test';
import { GameBuilder } from '../test/builders/GameBuilder';
import { buildHitter, TEST_NOW } from '../test/builders/records';
import { openApp, readBrowserDatabase } from './support/browserStorage';
import { expect, test } from './support/fixtures';
import { readStoredLog } from './support/liveScreen';

async function chooseRosterAction(page: Page, playerName: string, action: RegExp) {
    await page.getByRole('button', { name: `Actions for ${playerName}` }).tap();
    await page.getByRole('dialog').getByRole('button', { name: action }).tap();
}

test('deleting a hitter names what goes, and the live game keeps its pitch count and its hitter', async ({ page }) => {
    const { database, gameId } = new GameBuilder().recordPitch('ball').recordPlays('2B').recordPitch('foul');
    await page.clock.setSystemTime(TEST_NOW);
    await openApp(page, '/roster/hitters', database);
    await chooseRosterAction(page, 'Hitter 1', /^Delete/);
    await expect(page.getByTestId('confirm-dialog')).toContainText('2 pitches and 1 plate appearance');
    await page.getByTestId('confirm-button').tap();
    await expect.poll(async () => (await readStoredLog(page)).pitches).toHaveLength(1);

    await openApp(page, `/game/${gameId}/live`);
    await expect(page.getByTestId('pitch-count-chip')).toHaveText('3/85');
    await expect(page.getByTestId('live-count')).toHaveText('0-1');
    await expect(page.getByRole('button', { name: /^Hitter 2/ })).toBeVisible();
});

test('the confirmation offers Archive first, which keeps the pitches', async ({ page }) => {
    await openApp(page, '/roster/pitchers', new GameBuilder().recordPlays('out').endGame().database);
    await chooseRosterAction(page, 'Sam Rivera', /^Delete/);
    await page.getByTestId('confirm-dialog').getByRole('button').first().tap();
    await expect.poll(async () => (await readBrowserDatabase(page)).pitchers).toMatchObject([{ active: false }]);
    expect((await readStoredLog(page)).pitches).toHaveLength(1);
});

test('merging an unnamed hitter into a named one keeps the name', async ({ page }) => {
    const namedHitter = buildHitter({ name: 'Ben Ortiz' });
    const builder = new GameBuilder({ lineup: [] }).recordPlays('1B').endGame();
    await openApp(page, '/roster/hitters', builder.applyChanges({ upsert: { hitters: [namedHitter] } }).database);
    await chooseRosterAction(page, 'Batter 1', /^Merge/);
    await page
        .getByTestId('merge-hitter-sheet')
        .getByRole('button', { name: /^Ben Ortiz/ })
        .tap();
    await page.getByTestId('merge-button').tap();
    await expect(page.getByTestId('hitter-card')).toHaveText([/Ben Ortiz.*Faced once/]);
});
