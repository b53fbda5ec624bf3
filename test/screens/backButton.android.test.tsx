import { act, fireEvent, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter } from 'react-native';
import { GameBuilder } from '../builders/GameBuilder';
import { renderApp } from './renderApp';

function pressHardwareBack() {
    return act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

test('Back closes a sheet of Live Tracking, then leaves for Home and keeps the game', async () => {
    const { database, gameId } = new GameBuilder().recordPitch('ball');
    await renderApp(`/game/${gameId}/live`, database);
    await fireEvent.press(screen.getByTestId('zone-5'));
    await fireEvent.press(screen.getByTestId('result-inPlay'));
    await pressHardwareBack();
    expect(screen.queryByTestId('in-play-sheet')).toBeNull();
    expect(screen.getByTestId('live-count')).toHaveTextContent('1-0');

    await pressHardwareBack();
    await fireEvent.press(screen.getByTestId('active-game-card'));
    expect(screen.getByTestId('live-count')).toHaveTextContent('1-0');
});

test('Back asks before it closes a form sheet with typed text, and a second Back keeps the text', async () => {
    await renderApp('/roster/pitchers');
    await fireEvent.press(screen.getByTestId('add-pitcher-button'));
    await fireEvent.changeText(screen.getByTestId('name-input'), 'Sam');
    await pressHardwareBack();
    expect(screen.getByTestId('confirm-dialog')).toBeOnTheScreen();
    await pressHardwareBack();
    expect(screen.getByTestId('name-input')).toHaveDisplayValue('Sam');
});

test('Back asks before it leaves a form screen with typed text', async () => {
    await renderApp('/game/new', new GameBuilder().endGame().database);
    await fireEvent.changeText(screen.getByTestId('opponent-input'), 'Hawks');
    await pressHardwareBack();
    await fireEvent.press(screen.getByTestId('cancel-button'));
    expect(screen.getByTestId('opponent-input')).toHaveDisplayValue('Hawks');

    await pressHardwareBack();
    await fireEvent.press(screen.getByTestId('confirm-button'));
    expect(await screen.findByTestId('new-game-button')).toBeOnTheScreen();
});
