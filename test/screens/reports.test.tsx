import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { GameBuilder } from '../builders/GameBuilder';
import { renderApp } from './renderApp';

function chartGame() {
    return new GameBuilder().recordPitch('ball').recordPlays('out', 'out', 'out', '1B').endGame();
}

test('the report shows the line, and a touch on a chart shows the values under it', async () => {
    const { database, gameId } = chartGame();
    await renderApp(`/game/${gameId}/report`, database);
    expect(screen.getByTestId('figure-Strikes')).toHaveTextContent('80%Strikes4 of 5');
    await fireEvent(screen.getByTestId('inning-chart'), 'layout', { nativeEvent: { layout: { width: 320 } } });
    expect(screen.getByTestId('inning-chart-readout')).toHaveTextContent(/2nd inningPitches 1/);
    await fireEvent(screen.getByTestId('inning-chart-plot', { includeHiddenElements: true }), 'responderRelease', {
        nativeEvent: { locationX: 60 },
    });
    expect(screen.getByTestId('inning-chart-readout')).toHaveTextContent(/1st inningPitches 4/);
});

test('a failed export offers Retry, which shares the file', async () => {
    const { database, pitcher } = chartGame();
    const { print } = await renderApp(`/pitcher/${pitcher.id}`, database);
    print.error = new Error('ENOSPC');
    await fireEvent.press(screen.getByTestId('export-button'));
    await fireEvent.press(await screen.findByTestId('export-pdf-button'));
    const retryButton = await screen.findByText('Retry');
    print.error = null;
    await fireEvent.press(retryButton);
    await waitFor(() => expect(print.documents).toMatchObject([{ fileName: 'Moundside_Pitcher_Sam-Rivera_2027-01-07.pdf' }]));
});

test('a second export is ignored while the share sheet is open', async () => {
    const { share, print } = await renderApp('/export', chartGame().database);
    const shareFile = jest.spyOn(share, 'shareFile').mockReturnValue(new Promise(() => undefined));
    await fireEvent.press(screen.getByTestId('export-csv-button'));
    await fireEvent.press(screen.getByTestId('export-pdf-button'));
    await waitFor(() => expect(shareFile).toHaveBeenCalledTimes(1));
    expect(print.documents).toEqual([]);
});
