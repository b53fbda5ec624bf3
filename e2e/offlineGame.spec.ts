import { openApp, readBrowserDatabase } from './support/browserStorage';
import { expect, test } from './support/fixtures';
import { tapPitches, tapPlay } from './support/liveScreen';

test('a whole game is charted and exported offline, and no request leaves the app (acceptance check 12)', async ({
    page,
    context,
    baseURL,
}) => {
    const requestUrls: string[] = [];
    context.on('request', (request) => requestUrls.push(request.url()));
    await openApp(page);
    await page.waitForLoadState('networkidle');
    expect(requestUrls.splice(0).filter((url) => !url.startsWith(baseURL!))).toEqual([]);
    await context.setOffline(true);

    await page.getByRole('button', { name: 'Add your first pitcher' }).tap();
    await page.getByTestId('name-input').fill('Sam Rivera');
    await page.getByTestId('arsenal-FB4').tap();
    await page.getByTestId('save-button').tap();
    await page.getByTestId('tab-home').tap();
    await page.getByTestId('new-game-button').tap();
    await page.getByTestId('opponent-input').fill('Owls');
    await page.getByTestId('start-game-button').tap();

    await tapPlay(page, 'HR');
    for (let inning = 1; inning <= 6; inning += 1) {
        await tapPitches(page, 'hitByPitch');
        await tapPlay(page, 'doublePlay');
        await tapPitches(page, 'calledStrike', 'foul', 'swingingStrike');
    }
    await expect(page.getByTestId('live-inning')).toHaveText('7th');
    await expect(page.getByTestId('pitch-count-chip')).toHaveText('31/85');
    for (const testId of ['end-game-button', 'our-runs-increment', 'our-runs-increment', 'confirm-button'])
        await page.getByTestId(testId).tap();

    await expect(page).toHaveURL(/\/report$/);
    await page.getByRole('button', { name: 'Export', exact: true }).first().tap();
    const download = page.waitForEvent('download');
    await page.getByRole('button', { name: /CSV/ }).tap();
    expect((await download).suggestedFilename()).toMatch(/Owls.*\.csv$/);
    await expect.poll(() => readBrowserDatabase(page)).toMatchObject({ games: [{ status: 'final', ourRuns: 2, theirRuns: 1 }] });
    expect(requestUrls).toEqual([]);
});
