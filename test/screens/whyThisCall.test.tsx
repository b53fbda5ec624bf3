import { fireEvent, screen } from 'expo-router/testing-library';
import { GameBuilder } from '../builders/GameBuilder';
import { renderApp } from './renderApp';

test('a call of the generic plan is explained by league averages, with the excluded zones marked', async () => {
    const { database, gameId } = new GameBuilder();
    await renderApp(`/game/${gameId}/live`, database);
    await fireEvent(await screen.findByTestId('recommendation-2'), 'longPress');

    expect(screen.getByTestId('why-tab-2')).toBeChecked();
    expect(screen.getByTestId('score-term-command')).toHaveTextContent(/12% of 25 points.*Uses 12%, the league average/);
    expect(screen.getByLabelText(/^Middle, \d+, avoid$/)).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/off the plate, \d+, avoid$/)).toHaveLength(4);
});
