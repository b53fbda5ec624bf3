import { GameBuilder } from '../test/builders/GameBuilder';
import { buildHitter } from '../test/builders/records';
import { expect, test } from './support/fixtures';
import { getCenter, openLiveGame } from './support/liveScreen';

/** An 0-2 count, after two high fastballs, to a hitter who missed 4 of 6 sliders in zone 13 in earlier games. */
function buildTwoStrikeGame(bats: 'R' | 'L' | 'S' = 'R') {
    let builder = new GameBuilder({ lineup: [buildHitter({ bats })] });
    for (let gameIndex = 0; gameIndex < 2; gameIndex += 1) {
        for (const result of ['swingingStrike', 'swingingStrike', 'ball'] as const)
            builder.recordPitch(result, { type: 'SL', zone: 13 });
        const { database, pitcher, lineup } = builder.endGame();
        builder = new GameBuilder({ database, pitcher, lineup });
    }
    return builder.recordPitch('calledStrike', { zone: 2 }).recordPitch('foul', { zone: 2 });
}

test('a call is explained by terms that add up to its score', async ({ page }) => {
    await openLiveGame(page, buildTwoStrikeGame());
    await expect(page.getByTestId('recommendation-1')).toContainText('Hitter missed 4 of 6 sliders there');
    await page.getByTestId('why-call-1').tap();

    await expect(page.getByTestId('score-term-hitter')).toContainText(/of 40 points.*4 of 6 sliders there.*Blended with \d+%/);
    await expect(page.getByTestId('score-term-strike')).toContainText(/of 35 points.*0 of 2 sliders.*4 of 6 overall/);
    await expect(page.getByTestId('score-term-command')).toContainText(/64% of 25 points.*no pitches aimed there yet/);
    await expect(page.getByTestId('score-penalty')).toHaveText('0.0');
    const termTexts = await page
        .getByTestId(/^score-term-/)
        .getByText(/^\+/)
        .allTextContents();
    await expect(page.getByTestId('score-total')).toHaveText(termTexts.reduce((sum, text) => sum + Number(text), 0).toFixed(1));
});

test('the grid follows the chosen call and type, and marks repeated and excluded zones', async ({ page }) => {
    await openLiveGame(page, buildTwoStrikeGame());
    await page.getByTestId('why-call-3').tap();
    await expect(page.getByTestId('score-grid')).toContainText('call 3');

    await page.getByTestId('why-tab-1').tap();
    await expect(page.getByTestId('score-type-SL')).toBeChecked();
    await expect(page.getByTestId('score-grid-5')).toContainText('avoid');

    await page.getByTestId('score-type-FB4').tap();
    await expect(page.getByTestId('score-grid-2')).toContainText('repeat');
});

for (const bats of ['R', 'L', 'S'] as const) {
    test(`the call to a ${bats} hitter is drawn on the same side as in the entry grid (regression case 2)`, async ({ page }) => {
        const isLeftOfMiddle = async (gridId: string) =>
            (await getCenter(page.getByTestId(`${gridId}-13`))).x < (await getCenter(page.getByTestId(`${gridId}-5`))).x;
        await openLiveGame(page, buildTwoStrikeGame(bats));
        expect(await isLeftOfMiddle('zone')).toBe(bats === 'R');

        await page.getByTestId('why-call-1').tap();
        await expect(page.getByTestId('score-grid-13')).toContainText('call 1');
        expect(await isLeftOfMiddle('score-grid')).toBe(bats === 'R');
    });
}
