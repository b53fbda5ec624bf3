import { BullpenBuilder } from '../test/builders/BullpenBuilder';
import { GameBuilder } from '../test/builders/GameBuilder';
import { openApp } from './support/browserStorage';
import { expect, test } from './support/fixtures';
import { chooseMenuItem, openLiveGame } from './support/liveScreen';

test('deleting the active game from its report leads to Home, not to its Live Tracking', async ({ page }) => {
    await openLiveGame(page, new GameBuilder().recordPitch('ball'));
    await chooseMenuItem(page, 'Report so far');
    await page.getByTestId('report-menu-button').tap();
    await page.getByTestId('menu-delete').tap();
    await page.getByTestId('confirm-button').tap();
    await expect(page).toHaveURL('/');
    await expect(page.getByTestId('new-game-button')).toBeVisible();
});

test('deleting a pitcher leads to the roster, not to the summary of his deleted bullpen', async ({ page }) => {
    await openApp(page, '/bullpen', new BullpenBuilder().database);
    await page.getByRole('button', { name: /^Actions for/ }).tap();
    for (const testID of ['menu-summary', 'menu-button', 'menu-analytics']) await page.getByTestId(testID).tap();
    await page.getByRole('button', { name: 'Pitcher menu' }).tap();
    await page.getByTestId('menu-delete').tap();
    await page.getByTestId('confirm-button').tap();
    await expect(page).toHaveURL('/roster/pitchers');
});
