import { GameBuilder } from '../test/builders/GameBuilder';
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
