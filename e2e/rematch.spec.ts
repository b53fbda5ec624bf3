import { GameBuilder } from '../test/builders/GameBuilder';
import { buildHitter } from '../test/builders/records';
import { openApp } from './support/browserStorage';
import { expect, test } from './support/fixtures';
import { chooseMenuItem } from './support/liveScreen';

test('a rematch that was started without a lineup can still take the last one', async ({ page }) => {
    const { database, game } = new GameBuilder({ lineup: [buildHitter({ name: 'Ben Ortiz' })] }).recordPlays('out').endGame();
    await openApp(page, `/game/new?opponent=${game.opponent}`, database);
    await page.getByTestId('start-game-button').tap();
    await chooseMenuItem(page, 'Batting order');
    await page.getByRole('button', { name: 'Use their last lineup' }).tap();
    await page.getByTestId('save-button').tap();
    await expect(page.getByTestId('live-hitter')).toContainText('Ben Ortiz');
});
