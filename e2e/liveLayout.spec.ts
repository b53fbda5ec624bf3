import type { Page } from '@playwright/test';
import { generateDemoSeason } from '../dev/demo/demoSeason';
import { GameBuilder } from '../test/builders/GameBuilder';
import { buildPitcher, TEST_NOW, TEST_TODAY } from '../test/builders/records';
import { buildDemoRoutes } from '../test/builders/routeCatalog';
import { openApp } from './support/browserStorage';
import { VIEWPORTS } from './support/chromium';
import { expect, test } from './support/fixtures';
import { openLiveGame, tapPitches } from './support/liveScreen';

const TARGET_TEST_IDS =
    /^(zone-\d+|result-\w+|pitch-type-\w+|recommendation-\d|(undo|velocity|not-seen|runners|scoreboard|live-hitter|live-pitcher)-button)$/;

function measureTargets(page: Page) {
    return page.getByTestId(TARGET_TEST_IDS).evaluateAll((targets) =>
        targets
            .map((target) => target.getBoundingClientRect())
            .map(({ x, y, width, height }) => ({ x, y, width, height }))
            .sort((first, second) => first.y - second.y || first.x - second.x)
    );
}

function listClippedTexts(page: Page) {
    return page.getByTestId(/^(recommendation-\d|workload-\w+|hitter-tendency|pitch-type-\w+)$/).evaluateAll((roots) =>
        roots
            .flatMap((root) => [root, ...root.querySelectorAll('*')])
            .filter((element) => element.scrollWidth > element.clientWidth || element.scrollHeight > element.clientHeight + 1)
            .map((element) => element.textContent)
    );
}

for (const [name, viewport] of Object.entries(VIEWPORTS)) {
    test(`on the ${name} viewport everything fits, every target is 44 points, and nothing moves`, async ({ page }) => {
        const database = generateDemoSeason({ today: TEST_TODAY });
        const pitcher = { ...database.pitchers.find(({ arsenal }) => arsenal.length === 6)!, pitchLimit: 20 };
        await page.setViewportSize(viewport);
        await openLiveGame(
            page,
            new GameBuilder({ database, pitcher, lineup: database.hitters.slice(0, 9) }).recordPitches(...Array(16).fill('ball'))
        );

        const targets = await measureTargets(page);
        expect(targets).toHaveLength(36);
        for (const { x, y, width, height } of targets) {
            expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
            expect(Math.min(x, y, viewport.width - x - width, viewport.height - y - height)).toBeGreaterThanOrEqual(0);
        }
        for (const result of [
            'ball',
            'ball',
            'ball',
            'foul',
            'foul',
            'swingingStrike',
            'calledStrike',
            'foul',
            'hitByPitch',
        ] as const) {
            await page.getByTestId('recommendation-1').tap();
            await tapPitches(page, result);
            expect(await measureTargets(page)).toEqual(targets);
            expect(await listClippedTexts(page)).toEqual([]);
        }
    });
}

for (const file of ['game/[id]/live', 'bullpen/[id]/live']) {
    test(`${file} keeps its entry controls in view on small phones and tablets, and scrolls in a split screen`, async ({
        page,
    }) => {
        const { database, routes } = buildDemoRoutes();
        await page.clock.setSystemTime(TEST_NOW);
        await openApp(page, routes.find((route) => route.file === file)!.url, database);
        for (const [width, height] of [
            [360, 568],
            [360, 640],
            [600, 960],
            [960, 600],
        ] as const) {
            await page.setViewportSize({ width, height });
            for (const testId of ['pitch-type-OTHER', 'zone-panel', 'batter-figure', 'undo-button', 'velocity-button'])
                await expect(page.getByTestId(testId)).toBeInViewport({ ratio: 0.99 });
        }

        await page.setViewportSize({ width: 360, height: 400 });
        await expect(async () => {
            await page.mouse.move(180, 350);
            await page.mouse.wheel(0, 300);
            await expect(page.getByTestId('undo-button')).toBeInViewport({ ratio: 0.99, timeout: 500 });
        }).toPass();
    });
}

test('reaching the limit in mid-count says "Last batter", then warns again at the next hitter (regression case 20)', async ({
    page,
}) => {
    await openLiveGame(
        page,
        new GameBuilder({ pitcher: buildPitcher({ pitchLimit: 20 }) }).recordPitches(...Array(19).fill('foul'))
    );
    await tapPitches(page, 'ball');
    await expect(page.getByTestId('workload-warning')).toContainText('Last batter');
    await tapPitches(page, 'swingingStrike');
    await expect(page.getByTestId('workload-warning')).toContainText('1 over his limit of 20');
});
