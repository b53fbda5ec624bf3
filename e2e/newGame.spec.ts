import { GameBuilder } from '../test/builders/GameBuilder';
import { buildDatabase, buildLineup, buildPitcher } from '../test/builders/records';
import { openApp, readBrowserDatabase } from './support/browserStorage';
import { expect, test } from './support/fixtures';

const LIVE_URL_PATTERN = /\/game\/[^/]+\/live$/;

test('a known opponent and their last lineup take four taps from Home', async ({ page }) => {
    const { database, game } = new GameBuilder({ lineup: buildLineup(12) }).endGame();
    await openApp(page, '/', database);
    await page.getByRole('button', { name: 'New game' }).tap();
    await page.getByRole('radio', { name: 'Owls' }).tap();
    await page.getByTestId('last-lineup-button').tap();
    await page.getByTestId('start-game-button').tap();

    await expect(page).toHaveURL(LIVE_URL_PATTERN);
    const { opponent, level, lineupHitterIds, extraHitterIds } = game;
    await expect
        .poll(async () => (await readBrowserDatabase(page)).games)
        .toMatchObject([game, { status: 'active', opponent, level, lineupHitterIds, extraHitterIds }]);
    await page.getByRole('button', { name: 'Back', exact: true }).click();
    await expect(page.getByTestId('active-game-card')).toHaveText(/vs Owls.*Sam Rivera.*0 of 85 pitches/);
});

test('a first game adds its pitcher inline and needs no lineup', async ({ page }) => {
    await openApp(page, '/game/new');
    await page.getByTestId('start-game-button').click();
    await expect(page.getByRole('alert')).toHaveText(['Enter the opponent', 'Choose the starting pitcher']);

    await page.getByTestId('opponent-input').fill('Bears');
    await page.getByRole('button', { name: 'Add a pitcher' }).click();
    await page.getByTestId('pitcher-form').getByTestId('name-input').fill('Lee Novak');
    await page.getByTestId('arsenal-FB4').click();
    await page.getByTestId('save-button').click();
    await page.getByTestId('start-game-button').dblclick();

    await expect(page).toHaveURL(LIVE_URL_PATTERN);
    await expect
        .poll(async () => (await readBrowserDatabase(page)).games)
        .toMatchObject([{ opponent: 'Bears', lineupHitterIds: [] }]);
});

test('a lineup is picked, typed and reordered, and new hitters are stored only with the game', async ({ page }) => {
    await openApp(page, '/game/new', buildDatabase({ pitchers: [buildPitcher()], hitters: buildLineup(3) }));
    await page.getByTestId('opponent-input').fill('owls');
    await page.getByTestId('pick-hitters-button').click();
    for (const name of [/^Hitter 3/, /^Hitter 1/, 'Done']) await page.getByRole('button', { name }).click();
    const numberInput = page.getByTestId('jersey-number-input');
    for (const jerseyNumber of ['12', '40']) {
        await numberInput.fill(jerseyNumber);
        await numberInput.press('Enter');
        await expect(numberInput).toHaveValue('');
    }
    await numberInput.fill('12');
    await page.getByTestId('add-to-lineup-button').click();
    await expect(page.getByRole('alert')).toHaveText('Already in the lineup');
    await numberInput.clear();
    await expect(page.getByRole('alert')).toHaveCount(0);
    await page.getByRole('button', { name: 'Move #12 up' }).click();
    await page.getByRole('button', { name: 'Remove #40' }).click();
    await expect(page.getByTestId('lineup-name')).toHaveText(['Hitter 3', '#12', 'Hitter 1']);
    expect((await readBrowserDatabase(page)).hitters).toHaveLength(3);

    await page.getByTestId('start-game-button').click();
    await expect.poll(async () => (await readBrowserDatabase(page)).hitters).toHaveLength(4);
    const { games, hitters } = await readBrowserDatabase(page);
    expect(games).toMatchObject([{ opponent: 'Owls', lineupHitterIds: [2, 3, 0].map((index) => hitters[index]!.id) }]);
});

test.describe('with a game in progress', () => {
    const { database, game } = new GameBuilder().recordPlays('HR');

    test.beforeEach(async ({ page }) => {
        await openApp(page, '/game/new', database);
        await page.getByTestId('opponent-input').fill('Bears');
        await page.getByTestId('start-game-button').click();
    });

    test('starting another finishes it at its score', async ({ page }) => {
        await page.getByRole('button', { name: 'Finish it and start' }).click();
        await expect
            .poll(async () => (await readBrowserDatabase(page)).games)
            .toMatchObject([
                { id: game.id, status: 'final', theirRuns: 1 },
                { opponent: 'Bears', status: 'active' },
            ]);
    });

    test('going back to it stores nothing', async ({ page }) => {
        await page.getByRole('button', { name: 'Go back to that game' }).click();
        await expect(page).toHaveURL(`/game/${game.id}/live`);
        expect((await readBrowserDatabase(page)).games).toEqual([game]);
    });
});
