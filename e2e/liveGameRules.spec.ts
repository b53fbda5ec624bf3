import { GameBuilder } from '../test/builders/GameBuilder';
import { buildDatabase, buildHitter, buildPitcher } from '../test/builders/records';
import { expect, test } from './support/fixtures';
import { chooseMenuItem, openLiveGame, readStoredLog, tapPitches, tapPlay } from './support/liveScreen';

test('runners are corrected on the diamond, and a caught stealing ends the inning', async ({ page }) => {
    await openLiveGame(page, new GameBuilder().recordPlays('out', 'out', '2B'));
    await tapPlay(page, '1B');
    await page.getByTestId('runners-button').tap();
    await page.getByTestId('base-3').tap();
    await page.getByTestId('save-button').tap();
    await expect(page.getByTestId('live-their-runs')).toHaveText('1');

    await tapPitches(page, 'ball', 'foul', 'foul');
    await page.getByTestId('runners-button').tap();
    await page.getByTestId('runner-1-caughtStealing').tap();
    await expect(page.getByTestId('live-status')).toHaveText(/Caught stealing.*Up in the 2nd: Hitter 5/);
    await expect(page.getByTestId('live-count')).toHaveText('0-0');
});

test('a dropped third strike is offered after the strikeout', async ({ page }) => {
    await openLiveGame(page);
    await tapPitches(page, 'foul', 'foul', 'swingingStrike');
    await page.getByRole('button', { name: 'Dropped 3rd strike' }).tap();
    await expect(page.getByTestId('live-outs')).toHaveText('0 out');
    await expect(page.getByTestId('runners-button')).toHaveAccessibleName(/^Runner on first/);
});

test('the chip starts again for a reliever, whose own arsenal is offered', async ({ page }) => {
    const database = buildDatabase({ pitchers: [buildPitcher({ name: 'Lee Novak', arsenal: ['FB2', 'SPL'], pitchLimit: 40 })] });
    await openLiveGame(page, new GameBuilder({ database }).recordPitch('ball'));
    await chooseMenuItem(page, 'Change pitcher');
    await page.getByRole('button', { name: /Lee Novak/ }).tap();
    await expect(page.getByTestId('pitch-count-chip')).toHaveText('0/40');
    await tapPitches(page, 'ball');
    await expect
        .poll(() => readStoredLog(page))
        .toMatchObject({ pitches: [{ type: 'FB4' }, { type: 'FB2', balls: 1, pitcherId: database.pitchers[0].id }] });
});

test('without a lineup the order grows until its top is marked, and a hitter can be named later', async ({ page }) => {
    await openLiveGame(page, new GameBuilder({ lineup: [] }).recordPlays(...Array(9).fill('out')));
    await tapPitches(page, 'ball');
    await expect(page.getByTestId('live-hitter')).toHaveText('Batter 10');
    await page.getByTestId('top-of-order-button').tap();
    await page.getByTestId('live-hitter-button').tap();
    await expect(page.getByTestId('pitch-tile').first()).toBeVisible();
    await page.getByRole('button', { name: 'Name or number' }).tap();
    await page.getByRole('textbox', { name: 'Name' }).fill('Ben Ortiz');
    await page.getByTestId('save-button').tap();
    await expect(page.getByTestId('live-hitter-button')).toHaveText(/Ben Ortiz.*bats 1st · out/);
    await expect(page.getByTestId('live-count')).toHaveText('1-0');
});

test('an at-bat moves to the right hitter, and hitters can be skipped or replaced', async ({ page }) => {
    const database = buildDatabase({ hitters: [buildHitter({ name: 'Pat Bench' })] });
    const { lineup } = await openLiveGame(page, new GameBuilder({ database }).recordPitch('ball'));
    await chooseMenuItem(page, 'Batting order');
    await page.getByTestId('order-slot-4').tap();
    await page.getByRole('button', { name: 'Remove Hitter 5' }).tap();
    await page.getByRole('button', { name: 'Move Hitter 7 up' }).tap();
    await page.getByTestId('save-button').tap();
    await chooseMenuItem(page, 'Next hitter');
    await page.getByTestId('outcome-BB').tap();
    await expect(page.getByTestId('live-hitter')).toHaveText('Hitter 7');
    await chooseMenuItem(page, 'Next hitter');
    await page.getByTestId('skip-hitter-button').tap();
    await expect(page.getByTestId('live-hitter')).toHaveText('Hitter 6');
    await chooseMenuItem(page, 'Pinch hitter');
    await page.getByRole('button', { name: /Pat Bench/ }).tap();
    await expect(page.getByTestId('live-hitter')).toHaveText('Pat Bench');
    await expect.poll(() => readStoredLog(page)).toMatchObject({ plateAppearances: [{ hitterId: lineup[3].id, outcome: 'BB' }] });
});

test('missed pitches are caught up by their results alone', async ({ page }) => {
    await openLiveGame(page);
    await chooseMenuItem(page, 'Missed pitches');
    for (const result of ['ball', 'foul', 'inPlay']) await page.getByTestId('catch-up-sheet').getByTestId(`result-${result}`).tap();
    await page.getByTestId('outcome-out').tap();
    await page.getByRole('button', { name: 'Caught up' }).tap();
    await expect(page.getByTestId('pitch-count-chip')).toHaveText('3/85');
    await expect.poll(() => readStoredLog(page)).toMatchObject({ pitches: Array(3).fill({ type: 'OTHER', zone: null }) });
});
