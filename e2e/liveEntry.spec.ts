import { GameBuilder } from '../test/builders/GameBuilder';
import { buildHitter } from '../test/builders/records';
import { openApp } from './support/browserStorage';
import { expect, test } from './support/fixtures';
import { flickPitch, getCenter, openLiveGame, readStoredLog, tapPitches } from './support/liveScreen';

test('the type stays selected, the zone clears, and a result without a zone asks for one', async ({ page }) => {
    await openLiveGame(page);
    await expect(page.getByTestId('recommendation-card')).toContainText('Generic plan');
    await page.getByTestId('pitch-type-SL').tap();
    await page.getByTestId('pitch-type-SL').tap();
    await tapPitches(page, 'ball');
    await page.getByTestId('result-foul').tap();
    await expect(page.getByTestId('live-status')).toContainText('Where did it go?');
    await page.getByTestId('not-seen-button').tap();
    await page.getByTestId('result-foul').tap();
    await expect
        .poll(() => readStoredLog(page))
        .toMatchObject({
            pitches: [
                { type: 'SL', zone: 13 },
                { type: 'SL', zone: null },
            ],
        });
});

test('a double press records one pitch (regression case 4)', async ({ page }) => {
    await openLiveGame(page);
    await page.getByTestId('zone-5').tap();
    await page.getByTestId('result-foul').dblclick({ delay: 20 });
    await page.getByTestId('zone-5').tap();
    await page.getByTestId('result-ball').evaluate((button: HTMLElement) => [button.click(), button.click()]);
    await page.getByTestId('zone-5').tap();
    await page.getByTestId('result-inPlay').dblclick({ delay: 40 });
    await expect(page.getByTestId('in-play-sheet')).toBeVisible();
    await expect(page.getByTestId('pitch-count-chip')).toHaveText('2/85');
});

test('a ball in play is saved with its outcome, or not at all (regression case 6)', async ({ page }) => {
    await openLiveGame(page);
    await tapPitches(page, 'inPlay');
    await page.getByTestId('cancel-button').tap();
    await expect(page.getByTestId('pitch-count-chip')).toHaveText('0/85');
    expect(await readStoredLog(page)).toMatchObject({ pitches: [], plateAppearances: [] });

    await page.getByTestId('result-inPlay').tap();
    await page.getByRole('radio', { name: 'Hard' }).tap();
    await page.getByTestId('field-diagram').tap();
    await page.getByTestId('outcome-2B').tap();
    await expect
        .poll(() => readStoredLog(page))
        .toMatchObject({ plateAppearances: [{ outcome: '2B', contactQuality: 'hard', fieldLocation: { y: expect.any(Number) } }] });
});

for (const [bats, viewpoint, isAwayOnLeft] of [
    ['R', 'pitcher', true],
    ['L', 'pitcher', false],
    ['S', 'catcher', true],
] as const) {
    test(`a call and a tap store the same zone for ${bats} from the ${viewpoint} viewpoint (regression cases 1 and 2)`, async ({
        page,
    }) => {
        await openLiveGame(page, new GameBuilder({ lineup: [buildHitter({ bats })] }).applyChanges({ settings: { viewpoint } }));
        const [away, inside] = [await getCenter(page.getByTestId('zone-13')), await getCenter(page.getByTestId('zone-12'))];
        expect(away.x < inside.x).toBe(isAwayOnLeft);

        await page.getByTestId('recommendation-2').tap();
        await page.getByTestId('result-foul').tap();
        await expect(page.getByTestId('pitch-count-chip')).toHaveText('0/85');
        const target = page.getByRole('button', { name: /, target$/ });
        const zone = Number((await target.getAttribute('data-testid'))!.replace('zone-', ''));
        await target.tap();
        await page.getByTestId('result-foul').tap();
        await flickPitch(page, 13, 'ball');
        await expect
            .poll(() => readStoredLog(page))
            .toMatchObject({
                pitches: [
                    { zone, intendedZone: zone },
                    { zone: 13, intendedZone: null },
                ],
            });
    });
}

test('a flick saves each result in one touch', async ({ page }) => {
    await openLiveGame(page);
    await flickPitch(page, 11, 'ball');
    await flickPitch(page, 1, 'calledStrike');
    await flickPitch(page, 12, 'swingingStrike');
    await flickPitch(page, 9, 'foul');
    await flickPitch(page, 10, 'hitByPitch');
    await flickPitch(page, 5, 'inPlay');
    await page.getByTestId('outcome-out').tap();
    await expect.poll(() => readStoredLog(page)).toMatchObject({ plateAppearances: [{ outcome: 'HBP' }, { outcome: 'out' }] });
    const { pitches } = await readStoredLog(page);
    expect(pitches.map(({ zone, result }) => `${zone} ${result}`)).toEqual([
        '11 ball',
        '1 calledStrike',
        '12 swingingStrike',
        '9 foul',
        '10 ball',
        '5 inPlay',
    ]);
});

for (const isFlickEntryEnabled of [true, false]) {
    test(`a press released in place only selects the zone with isFlickEntryEnabled=${isFlickEntryEnabled}`, async ({ page }) => {
        await openLiveGame(page, new GameBuilder().applyChanges({ settings: { isFlickEntryEnabled } }));
        await page.getByTestId('zone-5').hover();
        await page.mouse.down();
        await expect(page.getByTestId(/^flick-target-/)).toHaveCount(isFlickEntryEnabled ? 6 : 0);
        await page.mouse.up();
        await expect(page.getByTestId('zone-5')).toHaveAccessibleName('Middle, selected');
        await expect(page.getByTestId('pitch-count-chip')).toHaveText('0/85');
    });
}

test('a flick with a mouse leaves no zone selected', async ({ page }) => {
    await openLiveGame(page);
    await page.getByTestId('zone-5').hover();
    await page.mouse.down();
    const target = await getCenter(page.getByTestId('flick-target-foul'));
    await page.mouse.move(target.x, target.y, { steps: 4 });
    await page.mouse.up();
    await expect(page.getByTestId('live-count')).toHaveText('0-1');
    await expect(page.getByTestId('zone-5')).toHaveAccessibleName('Middle, pitch 1');
});

test('velocity is added after the pitch on a keypad that rejects values out of range', async ({ page }) => {
    await openLiveGame(page);
    await tapPitches(page, 'ball');
    await page.getByTestId('velocity-button').tap();
    for (const digit of '111') await page.getByTestId(`velocity-key-${digit}`).tap();
    await expect(page.getByText('111 is out of range. Enter 30 to 110 mph.')).toBeVisible();
    for (const digit of '78') await page.getByTestId(`velocity-key-${digit}`).tap();
    await expect.poll(() => readStoredLog(page)).toMatchObject({ pitches: [{ velocity: 78 }] });
});

test('a restart reopens the active game above Home, and undo still works', async ({ page }) => {
    await openLiveGame(page);
    await tapPitches(page, 'ball', 'foul');
    await expect.poll(async () => (await readStoredLog(page)).pitches).toHaveLength(2);
    await openApp(page, '/');
    await expect(page.getByTestId('live-count')).toHaveText('1-1');
    await page.getByTestId('undo-button').tap();
    await expect(page.getByTestId('live-count')).toHaveText('1-0');
    await page.getByRole('button', { name: 'Back', exact: true }).tap();
    await expect(page.getByRole('button', { name: 'New game' })).toBeVisible();
});
