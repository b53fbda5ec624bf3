import type { Page } from '@playwright/test';
import { GameBuilder } from '../test/builders/GameBuilder';
import { openApp } from './support/browserStorage';
import { VIEWPORTS } from './support/chromium';
import { expect, test } from './support/fixtures';

const KEYBOARD_HEIGHT = 300;

/** Focuses a field at the bottom edge, then takes the keyboard's height from the page, as `KeyboardAvoidingView` does. */
async function openKeyboard(page: Page, testId: string) {
    await page.getByTestId(testId).evaluate((field) => field.scrollIntoView({ block: 'end' }));
    await page.getByTestId(testId).focus();
    await page.setViewportSize({ ...VIEWPORTS.phone, height: VIEWPORTS.phone.height - KEYBOARD_HEIGHT });
}

test('a field low in a sheet and the Save button stay in view above the keyboard', async ({ page }) => {
    await openApp(page, '/roster/pitchers');
    await page.getByTestId('add-pitcher-button').click();
    await openKeyboard(page, 'pitch-limit-input');
    await expect(page.getByTestId('pitch-limit-input')).toBeInViewport({ ratio: 1 });
    await expect(page.getByTestId('save-button')).toBeInViewport({ ratio: 1 });
});

test('the notes at the end of a report stay in view above the keyboard', async ({ page }) => {
    const { database, gameId } = new GameBuilder().recordPlays('out').endGame();
    await openApp(page, `/game/${gameId}/report`, database);
    await openKeyboard(page, 'notes-input');
    await expect(page.getByTestId('notes-input')).toBeInViewport({ ratio: 1 });
});
