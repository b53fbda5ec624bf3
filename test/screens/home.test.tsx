import { screen } from 'expo-router/testing-library';
import { renderApp } from './renderApp';

test('an empty app asks for the first pitcher', async () => {
    await renderApp();
    expect(screen.getByText('Add your first pitcher')).toBeOnTheScreen();
});
