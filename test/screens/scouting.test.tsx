import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { getOutingLog } from '../../src/domain/database';
import { buildHitter } from '../builders/records';
import { chartSliderHitter, SLIDER_TENDENCY_TEXT } from '../builders/scouting';
import { readStoredDatabase } from '../builders/stores';
import { renderApp } from './renderApp';

const hitter = buildHitter();
const { database } = chartSliderHitter(hitter).endGame();

test('the Scouting Report shows a tendency and dates a new note', async () => {
    await renderApp(`/hitter/${hitter.id}`, database);
    expect(screen.getByText(SLIDER_TENDENCY_TEXT)).toBeOnTheScreen();
    await fireEvent.press(screen.getByTestId('add-note-button'));
    await fireEvent.changeText(screen.getByTestId('note-input'), 'Slow hands');
    await fireEvent.press(screen.getByTestId('save-button'));
    expect(await screen.findByTestId('note')).toHaveTextContent(/Jan 7, 2027.*Slow hands/);
});

test('the matchup plan follows a ball', async () => {
    await renderApp(`/matchup?hitterId=${hitter.id}`, database);
    expect(screen.getByRole('button', { name: /0-1\. Why this call/ })).toBeOnTheScreen();
    await fireEvent.press(screen.getAllByRole('radio', { name: /^After a ball/ })[0]!);
    expect(screen.getByRole('button', { name: /1-0\. Why this call/ })).toBeOnTheScreen();
});

test('a dugout card that fails to print offers a retry', async () => {
    const { print } = await renderApp('/dugout-card', database);
    print.error = new Error('Printing failed.');
    await fireEvent.press(screen.getByTestId('share-dugout-card-button'));
    const retryButton = await screen.findByText('Retry');
    print.error = null;
    await fireEvent.press(retryButton);
    await waitFor(() => expect(print.documents).toMatchObject([{ fileName: 'Moundside_Dugout-card_2027-01-07_vs-Owls.pdf' }]));
});

test('a screen reader marks a batted ball by position', async () => {
    const builder = chartSliderHitter(hitter);
    const { storage } = await renderApp(`/game/${builder.gameId}/live`, builder.database);
    for (const testId of ['pitch-type-FB4', 'zone-5', 'result-inPlay']) await fireEvent.press(screen.getByTestId(testId));
    await fireEvent(screen.getByTestId('field-diagram'), 'accessibilityAction', { nativeEvent: { actionName: 'CF' } });
    await fireEvent.press(screen.getByTestId('outcome-out'));
    await waitFor(async () => {
        const { plateAppearances } = getOutingLog((await readStoredDatabase(storage)).outings, builder.gameId);
        expect(plateAppearances.at(-1)).toMatchObject({ outcome: 'out', fieldLocation: { x: 0, y: 0.8 } });
    });
});
