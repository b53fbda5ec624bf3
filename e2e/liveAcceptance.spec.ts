import { GameBuilder } from '../test/builders/GameBuilder';
import { buildPitcher } from '../test/builders/records';
import { expect, test } from './support/fixtures';
import { openLiveGame, readStoredLog, tapPitches } from './support/liveScreen';

test('fouls add no third strike (acceptance check 3)', async ({ page }) => {
    await openLiveGame(page);
    await tapPitches(page, 'calledStrike', 'foul', 'foul', 'foul');
    await expect(page.getByTestId('live-count')).toHaveText('0-2');
    await expect(page.getByTestId('pitch-count-chip')).toHaveText('4/85');
});

test('ball four closes the appearance, and undo reopens it (acceptance checks 4 and 5)', async ({ page }) => {
    const readOutcomes = async () => (await readStoredLog(page)).plateAppearances.map(({ outcome }) => outcome);
    await openLiveGame(page);
    await tapPitches(page, 'ball', 'ball', 'calledStrike', 'ball', 'ball');
    await expect(page.getByTestId('live-status')).toHaveText(/Walk.*Next hitter: Hitter 2/);
    await expect(page.getByTestId('live-count')).toHaveText('0-0');
    await expect.poll(readOutcomes).toEqual(['BB']);

    await page.getByTestId('undo-button').tap();
    await expect(page.getByTestId('live-count')).toHaveText('3-1');
    await expect(page.getByTestId('live-hitter')).toHaveText('Hitter 1');
    await expect.poll(readOutcomes).toEqual(['incomplete']);
});

test('the chip turns amber, then red, and never blocks (acceptance check 6)', async ({ page }) => {
    await openLiveGame(
        page,
        new GameBuilder({ pitcher: buildPitcher({ pitchLimit: 20 }) }).recordPitches(...Array(16).fill('foul'))
    );
    const chip = page.getByTestId('pitch-count-chip');
    await expect(chip).toHaveCSS('background-color', 'rgb(36, 59, 83)');
    await tapPitches(page, 'foul');
    await expect(chip).toHaveCSS('background-color', 'rgb(245, 158, 11)');
    await tapPitches(page, 'foul', 'foul', 'foul');
    await expect(chip).toHaveCSS('background-color', 'rgb(198, 40, 40)');
    await tapPitches(page, 'foul');
    await expect(chip).toHaveText('21/20');
});

for (const [result, count] of [
    ['calledStrike', '0-2'],
    ['ball', '2-0'],
]) {
    test(`a third fastball down the middle is not the first call at ${count} (acceptance check 8)`, async ({ page }) => {
        const history = new GameBuilder()
            .recordPitches('calledStrike', 'foul', 'swingingStrike')
            .recordPlays('out', '1B')
            .endGame();
        await openLiveGame(page, new GameBuilder({ database: history.database, pitcher: history.pitcher, lineup: history.lineup }));
        for (let pitchIndex = 0; pitchIndex < 2; pitchIndex += 1) {
            for (const testId of ['pitch-type-FB4', 'zone-5', `result-${result}`]) await page.getByTestId(testId).tap();
        }
        await expect(page.getByTestId('live-count')).toHaveText(count);
        await expect(page.getByTestId(/^recommendation-\d$/)).toHaveCount(3);
        await expect(page.getByTestId('recommendation-1')).not.toHaveAccessibleName(/Fastball middle/);
    });
}
