import type { Page } from '@playwright/test';
import { addDays } from 'date-fns/addDays';
import { finalizeGame } from '../src/domain/game';
import { GameBuilder } from '../test/builders/GameBuilder';
import { buildPitcher, TEST_NOW, TEST_TODAY } from '../test/builders/records';
import { openApp } from './support/browserStorage';
import { expect, test } from './support/fixtures';
import { openLiveGame, readStoredLog, tapPitches } from './support/liveScreen';
import { expectAccessible } from './support/pageChecks';

async function openLiveLog(page: Page, builder: GameBuilder) {
    await openLiveGame(page, builder);
    await page.getByTestId('pitch-log-button').tap();
}

/** Taps buttons of the topmost screen or sheet by their labels. */
async function tapButtons(page: Page, ...names: (string | RegExp)[]) {
    for (const name of names) await page.getByRole('button', { name, exact: true }).tap();
}

test('a live pitch is corrected from the latest at-bat, and undoing that keeps the next pitch', async ({ page }) => {
    const builder = new GameBuilder().recordPlays(...Array<'out'>(20).fill('out')).recordPitches('ball', 'ball');
    await openLiveLog(page, builder);
    await expect(page.getByTestId('pitch-row-22')).toBeInViewport();
    await page.getByTestId('pitch-row-21').tap();
    await page.getByRole('radio', { name: 'Slider' }).tap();
    await page.getByRole('radio', { name: 'Called strike' }).tap();
    await tapButtons(page, 'Low-away', 'Add mph', '7', '4');
    await page.getByRole('radio', { name: 'Target' }).tap();
    await tapButtons(page, 'Low', 'Save', 'Back');
    await expect(page.getByTestId('live-count')).toHaveText('1-1');
    await expect
        .poll(async () => (await readStoredLog(page)).pitches[20])
        .toMatchObject({ type: 'SL', zone: 9, intendedZone: 8, velocity: 74, result: 'calledStrike' });

    await tapPitches(page, 'foul');
    await tapButtons(page, /^Pitch log/);
    await expect(page.getByTestId('pitch-row-23')).toBeVisible();
    await tapButtons(page, 'Undo', 'Back');
    await expect(page.getByTestId('live-count')).toHaveText('2-1');
    await expect(page.getByTestId('pitch-count-chip')).toHaveText('23/85');
});

test('an added fourth ball is marked where it occurs, and one tap fixes it', async ({ page }) => {
    await openLiveLog(page, new GameBuilder().recordPitches('ball', 'ball', 'ball', 'foul'));
    await tapButtons(page, /^Pitch 1,/, 'More', 'Add a pitch before', 'Add pitch');
    await expect(page.getByTestId('log-problem')).toContainText('That is ball four, but the at-bat goes on.');
    await expect(page.getByTestId('log-appearance')).toHaveCount(1);
    await expectAccessible(page);

    await tapButtons(page, 'Give the next pitch to the next hitter');
    await expect(page.getByTestId('log-problem')).toHaveCount(0);
    await expect(page.getByTestId('appearance-header')).toHaveText([/Hitter 2.*At bat/, /Hitter 1.*Walk/]);
});

test('a finished game gets another outcome, hitter and pitcher, and a restart keeps them', async ({ page }) => {
    const reliever = buildPitcher({ name: 'Lee Novak' });
    const builder = new GameBuilder().recordPitch('ball').recordPlays('1B', 'out', 'out').endGame();
    await openApp(page, `/game/${builder.gameId}/log`, builder.applyChanges({ upsert: { pitchers: [reliever] } }).database);
    await tapButtons(page, /^Hitter 1,/, 'Home run', /^Hitter 3,/, 'Wrong hitter', /^Hitter 7/);
    await tapButtons(page, /^Pitch 3,/, 'More', /^Another pitcher threw it/, /^Really thrown by/, /^Lee Novak/, 'Move 2 pitches');
    await tapButtons(page, /^Pitch 1,/, 'Delete pitch');
    await expect.poll(async () => (await readStoredLog(page)).pitches).toHaveLength(3);

    await page.reload();
    await expect(page.getByTestId('appearance-header')).toHaveText([
        /Hitter 1.*Sam Rivera.*Home run, 1 run in/,
        /Hitter 2.*Lee Novak.*Out/,
        /Hitter 7.*Lee Novak.*Out/,
    ]);
});

test('ending an at-bat early asks before later pitches go to the next hitter', async ({ page }) => {
    await openLiveLog(page, new GameBuilder().recordPitches('foul', 'ball', 'ball'));
    await tapButtons(page, /^Pitch 1,/);
    await page.getByRole('radio', { name: 'In play' }).tap();
    await tapButtons(page, 'Out');
    await expect(page.getByTestId('confirm-dialog')).toContainText('The 2 pitches after this one will go to Hitter 2.');
    await tapButtons(page, 'End it here', 'Back');
    await expect(page.getByTestId('live-count')).toHaveText('2-0');
});

test('velocities are entered down one list', async ({ page }) => {
    const { gameId, database } = new GameBuilder().recordPitches('ball', 'foul', 'ball').endGame();
    await openApp(page, `/game/${gameId}/velocities`, database);
    await tapButtons(page, '7', '8', 'Skip', '2', '5');
    await expect(page.getByText(/25 is out of range/)).toBeVisible();
    await tapButtons(page, '1', '0', '1');
    await expect(page.getByText(/That was the last pitch/)).toBeVisible();
    await expect.poll(async () => (await readStoredLog(page)).pitches.map(({ velocity }) => velocity)).toEqual([78, null, 101]);
});

test('a finished game resumes on a later day at its count', async ({ page }) => {
    const builder = new GameBuilder({ date: '2027-01-02' }).recordPitches('ball', 'foul');
    builder.applyChanges(finalizeGame(builder.database, { gameId: builder.gameId, score: { ourRuns: 5, theirRuns: 3 } }));
    await page.clock.setSystemTime(TEST_NOW);
    await openApp(page, `/game/${builder.gameId}/report`, builder.database);
    await tapButtons(page, 'Game menu', /^Reopen game/, 'Resume play today');
    await expect(page.getByTestId('live-count')).toHaveText('1-1');
    await expect.poll(async () => (await readStoredLog(page)).events.at(-1)).toMatchObject({ date: TEST_TODAY, afterPitchSeq: 2 });
});

test('the replay steps through pitches, the ball in play and hitters', async ({ page }) => {
    const builder = new GameBuilder().recordPitch('ball', { type: 'CB', velocity: 66 });
    builder.recordPitch('inPlay', { play: '2B', contact: { fieldLocation: { x: -0.4, y: 0.7 } } }).recordPlays('HR', 'out');
    await openApp(page, `/game/${builder.gameId}/replay`, builder.endGame().database);
    await expect(page.getByTestId('replay-caption')).toContainText('1. Curveball 66');
    await tapButtons(page, 'Next');
    await expect(page.getByTestId('replay-Count')).toHaveText('1-0');
    await tapButtons(page, 'Next');
    await expect(page.getByRole('img', { name: /Ball hit to left/ })).toBeVisible();
    await tapButtons(page, 'Next hitter', 'Next hitter');
    await expect(page.getByTestId('replay-Runs in')).toHaveText('2');
    await expect(page.getByTestId('replay-next-button')).toBeDisabled();
});

test('a game left active overnight keeps asking for its day, and the answer moves the new pitches', async ({ page }) => {
    await openLiveGame(page, new GameBuilder().recordPitch('ball'));
    await page.clock.setSystemTime(addDays(TEST_NOW, 2));
    await tapPitches(page, 'foul');
    await tapButtons(page, /Resuming today/, 'Today, Jan 9');
    await expect(page.getByText('Resuming today?')).toHaveCount(0);
    await expect
        .poll(async () => (await readStoredLog(page)).events.at(-1))
        .toMatchObject({ date: '2027-01-09', afterPitchSeq: 1 });
});

test('a pitching change that was entered late is moved to the start of the inning from its own row', async ({ page }) => {
    const reliever = buildPitcher({ name: 'Lee Novak' });
    const builder = new GameBuilder().applyChanges({ upsert: { pitchers: [reliever] } });
    builder.recordPlays('out', 'out', 'out', '1B').recordPitches('ball', 'foul');
    await openLiveLog(page, builder.runCommand({ kind: 'changePitcher', pitcherId: reliever.id }));
    await tapButtons(page, /Lee Novak takes the mound/, /He came in earlier/, 'Move 3 pitches');
    await expect
        .poll(async () => (await readStoredLog(page)).pitches.map(({ pitcherId }) => pitcherId === reliever.id))
        .toEqual([false, false, false, true, true, true]);
});

test('suspending a game on its own day explains how to resume it', async ({ page }) => {
    await openLiveGame(page, new GameBuilder().recordPitch('ball'));
    await tapButtons(page, 'Game menu', 'Resume another day');
    await expect(page.getByTestId('game-day-sheet')).toContainText('Leave the game open');
    await tapButtons(page, 'Got it');
    await expect(page.getByTestId('live-count')).toHaveText('1-0');
});
