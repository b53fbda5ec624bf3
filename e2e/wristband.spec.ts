import { generateWristbandCard } from '../src/domain/wristband';
import { GameBuilder } from '../test/builders/GameBuilder';
import { createTestContext, TEST_NOW } from '../test/builders/records';
import { openApp, readBrowserDatabase } from './support/browserStorage';
import { expect, test } from './support/fixtures';
import { tapPitches } from './support/liveScreen';
import { expectAccessible, openPrintedDocument } from './support/pageChecks';

const PIXELS_PER_INCH = 96;
const TYPE_WORDS: Record<string, string> = { FB: 'Fastball', SL: 'Slider', CB: 'Curveball', CH: 'Change-up' };
const ZONE_WORDS: Record<string, string> = { H: 'high', L: 'low', I: 'in', A: 'away', M: 'middle' };

/** Reads `code` off the insert with its printed legend, as the pitcher does. */
function decodeCode([header, ...rows]: string[][], code: string) {
    const cell = rows.find(([label]) => label === code.slice(0, 2))![header.indexOf(code[2])];
    const [, type, letters, chaseMark] = /^(\w+) (\w+)(\+?)$/.exec(cell)!;
    return [TYPE_WORDS[type], [...letters].map((letter) => ZONE_WORDS[letter]).join('-') + (chaseMark && ' off the plate')];
}

test('every code on the screen decodes to its call on the insert, which prints at its real size', async ({ page }) => {
    const { database, gameId, pitcher } = new GameBuilder();
    await page.clock.setSystemTime(TEST_NOW);
    await openApp(page, `/pitcher/${pitcher.id}/wristband`, database);
    await page.getByTestId('new-card-button').tap();
    await page.getByTestId('card-number-input').fill('12');
    await page.getByTestId('save-button').tap();
    await expect(page.getByText('Enter a number from 1000 to 9999')).toBeVisible();
    await page.getByTestId('card-number-input').fill('4821');
    await page.getByTestId('save-button').tap();
    await page.getByTestId('print-card-button').tap();

    const pdfPage = await openPrintedDocument(page);
    const insert = pdfPage.locator('.insert').first();
    expect(await insert.boundingBox()).toMatchObject({ width: 4.75 * PIXELS_PER_INCH, height: 2.75 * PIXELS_PER_INCH });
    const table = await insert
        .locator('tr')
        .evaluateAll((rows) => rows.map((row) => [...row.children].map((cell) => cell.textContent.trim())));
    await pdfPage.close();

    await expect.poll(async () => (await readBrowserDatabase(page)).wristbandCards).toHaveLength(1);
    await openApp(page, `/game/${gameId}/live`);
    for (const [pitchIndex, result] of (
        ['foul', 'ball', 'foul', 'ball', 'foul', 'ball', 'calledStrike', 'ball'] as const
    ).entries()) {
        await expect(page.getByTestId('pitch-count-chip')).toHaveText(`${pitchIndex}/85`);
        for (const position of [1, 2, 3]) {
            const text = await page.getByTestId(`recommendation-${position}`).innerText();
            const [code] = /\b\d{3}\b/.exec(text)!;
            expect(text.split('\n')).toEqual(expect.arrayContaining(decodeCode(table, code)));
        }
        await page.getByTestId('recommendation-1').tap();
        await tapPitches(page, result);
    }
});

test('a changed arsenal marks the card as out of date until the coach replaces it', async ({ page }) => {
    const builder = new GameBuilder().endGame();
    const options = { pitcherId: builder.pitcher.id, cardNumber: 4821, windowSize: 'youth', codesPerCall: 2 } as const;
    builder.applyChanges(generateWristbandCard(builder.database, options, createTestContext()));
    builder.applyChanges({ upsert: { pitchers: [{ ...builder.pitcher, arsenal: [...builder.pitcher.arsenal, 'CUT'] }] } });
    await openApp(page, `/pitcher/${builder.pitcher.id}/wristband`, builder.database);
    await expect(page.getByTestId('outdated-card-notice')).toContainText('it has no codes for his cutter');
    await expect(page.getByRole('radio', { name: 'Cutter' })).toHaveCount(0);
    await expectAccessible(page);

    await page.getByRole('button', { name: 'Replace' }).tap();
    await page.getByRole('button', { name: 'Replace card 4821' }).tap();
    await expect(page.getByRole('radio', { name: 'Cutter' })).toBeVisible();
    await expect(page.getByTestId('outdated-card-notice')).toHaveCount(0);
});
