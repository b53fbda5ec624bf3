import { screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { getOutingLog } from '../../src/domain/database';
import { GameBuilder } from '../builders/GameBuilder';
import { readStoredDatabase } from '../builders/stores';
import { pressLabels } from './pressLabels';
import { renderApp } from './renderApp';

test('a start with an active game opens it, and an at-bat is charted by accessibility labels alone', async () => {
    const { database, gameId } = new GameBuilder().recordPitch('ball');
    const { storage } = await renderApp('/', database);
    expect(await screen.findByTestId('live-count')).toHaveTextContent('1-0');
    expect(screen.getAllByHintText('Calls this pitch and sets its target')).toHaveLength(3);

    await pressLabels('Slider', 'Low-away off the plate, pitch 1', 'Swing and miss', 'Middle', 'Foul', 'Undo');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
        'Slider low-away off the plate, swinging strike. 1 ball, 1 strike'
    );
    await pressLabels('High', 'In play', 'Double');
    expect(screen.getByRole('button', { name: /Hitter 2/ })).toBeOnTheScreen();

    expect(getOutingLog((await readStoredDatabase(storage)).outings, gameId)).toMatchObject({
        pitches: [
            { result: 'ball' },
            { type: 'SL', zone: 13, result: 'swingingStrike' },
            { type: 'SL', zone: 2, result: 'inPlay' },
        ],
        plateAppearances: [{ outcome: '2B' }],
    });
});

test('a failed write keeps the pitch on screen and marks it unsaved until the next write succeeds', async () => {
    const { database, gameId } = new GameBuilder();
    const { storage } = await renderApp(`/game/${gameId}/live`, database);
    storage.shouldFail = ({ method }) => method === 'setItem';
    await pressLabels('Middle', 'Called strike');
    expect(await screen.findByTestId('unsaved-marker')).toBeOnTheScreen();
    expect(screen.getByTestId('live-count')).toHaveTextContent('0-1');

    storage.shouldFail = () => false;
    await pressLabels('Middle, pitch 1', 'Foul');
    expect(screen.queryByTestId('unsaved-marker')).toBeNull();
    expect(getOutingLog((await readStoredDatabase(storage)).outings, gameId).pitches).toHaveLength(2);
});
