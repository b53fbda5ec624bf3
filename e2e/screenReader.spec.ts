import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { openLiveGame } from './support/liveScreen';

function getButton(page: Page, name: string | RegExp) {
    return page.getByRole('button', { name, exact: true });
}

/** Activates each control without a pointer, as a screen reader does. */
async function activateButtons(page: Page, ...names: (string | RegExp)[]) {
    for (const name of names) await getButton(page, name).dispatchEvent('click');
}

test('a game is charted, corrected and ended by roles and names alone', async ({ page }) => {
    await openLiveGame(page);
    const scoreboard = getButton(page, /^Us \d/);
    await expect(scoreboard).toHaveAccessibleName('Us 0, them 0. 1st inning. 0 balls, 0 strikes, 0 outs');
    await expect(getButton(page, /Hitter 1 Right-handed hitter, bats 1st/)).toBeVisible();

    const firstCall = page.getByRole('checkbox', { name: /^Call 1: Fastball [a-z -]+\. \w/ });
    await firstCall.dispatchEvent('click');
    await expect(firstCall).toBeChecked();
    await activateButtons(page, /, target$/, 'Called strike');
    await page.getByRole('radio', { name: 'Slider' }).dispatchEvent('click');
    await activateButtons(page, 'Low-away off the plate', 'Ball', 'Not seen', 'Foul');
    await expect(scoreboard).toHaveAccessibleName(/1 ball, 2 strikes, 0 outs$/);
    await activateButtons(page, 'Low-away off the plate, pitch 2', 'Swing and miss');
    await expect(scoreboard).toHaveAccessibleName(/0 balls, 0 strikes, 1 out$/);

    await activateButtons(page, 'Middle', 'In play', 'Double');
    await expect(getButton(page, /^Runner on second/)).toBeVisible();
    await activateButtons(page, 'Undo', 'Middle', 'In play', 'Home run');
    await expect(scoreboard).toHaveAccessibleName(/^Us 0, them 1\./);
    await expect(getButton(page, /Right-handed pitcher\..* 5 (of \d+ )?pitches$/)).toBeVisible();

    await activateButtons(page, 'End game');
    await page
        .getByRole('dialog')
        .getByRole('button', { name: /^End game/ })
        .dispatchEvent('click');
    await expect(page.getByRole('heading', { level: 1, name: /report/i })).toBeVisible();
});
