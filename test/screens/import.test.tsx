import { fireEvent, screen } from 'expo-router/testing-library';
import { TRACKMAN_GAME } from '../builders/importFiles';
import { readStoredDatabase } from '../builders/stores';
import { renderApp } from './renderApp';

test('a picked game file is imported for the chosen team', async () => {
    const { filePicker, storage } = await renderApp('/import');
    filePicker.setFile('game.csv', TRACKMAN_GAME);
    await fireEvent.press(screen.getByTestId('import-file-button'));
    await fireEvent.press(await screen.findByTestId('import-team-Hawks'));
    await fireEvent.press(await screen.findByText('Import 1 game'));
    expect(await screen.findByText('Imported')).toBeOnTheScreen();
    expect((await readStoredDatabase(storage)).games).toMatchObject([{ opponent: 'Owls', date: '2026-04-18' }]);
});

test('a file that cannot be imported is refused with its cause', async () => {
    const { filePicker } = await renderApp('/import');
    filePicker.setFile('backup.json', '{"schemaVersion":1}');
    await fireEvent.press(screen.getByTestId('import-file-button'));
    expect(await screen.findByTestId('import-error')).toHaveTextContent(/full backup.*Nothing was changed/);
});
