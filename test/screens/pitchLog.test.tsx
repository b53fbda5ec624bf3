import { screen, waitFor } from 'expo-router/testing-library';
import { getOutingLog } from '../../src/domain/database';
import { GameBuilder } from '../builders/GameBuilder';
import { readStoredDatabase } from '../builders/stores';
import { pressLabels } from './pressLabels';
import { renderApp } from './renderApp';

test('a strikeout that loses a strike is marked until the edit is undone or fixed', async () => {
    const { database, gameId, log } = new GameBuilder().recordPitches('foul', 'foul', 'swingingStrike', 'ball').endGame();
    const { storage } = await renderApp(`/game/${gameId}/log`, database);
    await pressLabels(/^Pitch 1,/, 'Ball', 'Save');
    expect(screen.getByText('Strikeout with 2 strikes.')).toBeOnTheScreen();
    await pressLabels('Undo');
    expect(getOutingLog((await readStoredDatabase(storage)).outings, gameId)).toEqual(log);

    await pressLabels(/^Pitch 1,/, 'Ball', 'Save', 'Add a missed strike');
    expect(screen.queryByTestId('log-problem')).toBeNull();
    expect(screen.getByText('vs Owls · 5 pitches')).toBeOnTheScreen();
});

test('the log leads to the replay and to the velocity list', async () => {
    const { database, gameId } = new GameBuilder().recordPitch('ball').recordPlays('3B').endGame();
    await renderApp(`/game/${gameId}/log`, database);
    await pressLabels('Enter velocities', 'Skip', '8', '1', 'Done', 'Replay', 'Next');
    expect(screen.getByTestId('replay-caption')).toHaveTextContent(/2\. Fastball 81.*Triple/);
});

test('a wristband card is made and printed', async () => {
    const { database, pitcher } = new GameBuilder().endGame();
    const { print } = await renderApp(`/pitcher/${pitcher.id}/wristband`, database);
    await pressLabels('Make a card', 'Youth', 'Make card', 'Print');
    await waitFor(() => expect(print.documents).toHaveLength(1));
    expect(print.documents[0].html).toContain('width: 3.5in; height: 2.25in');
});
