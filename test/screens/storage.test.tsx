import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { Fragment } from 'react';
import { AppState } from 'react-native';
import { Portal } from 'react-native-paper';
import { FooterSlotContext } from '../../src/components/shell/FooterSlot';
import { ServicesContext } from '../../src/hooks/useServices';
import { useAppSelector } from '../../src/hooks/useStore';
import { GameBuilder } from '../builders/GameBuilder';
import { isWrite, recordOperations } from '../builders/storageHarness';
import { createSeededStorage, readStoredDatabase } from '../builders/stores';
import { createTestServices } from '../fakes/testServices';
import { renderApp, renderAppWithServices } from './renderApp';

const { database } = new GameBuilder().recordPlays('1B').endGame();

async function pressButtons(...testIds: string[]) {
    for (const testId of testIds) await fireEvent.press(await screen.findByTestId(testId));
}

test('export, delete all and restore bring back the same data', async () => {
    const { storage, share, filePicker } = await renderApp('/settings', database);
    await pressButtons('backup-export-button');
    await screen.findByText(/^Last exported Jan 7, 2027/);
    const exportedDatabase = await readStoredDatabase(storage);
    filePicker.setFile('backup.json', share.files[0]!.content);

    await pressButtons('delete-all-button', 'confirm-button');
    await screen.findByText('All data deleted');
    expect((await readStoredDatabase(storage)).pitchers).toEqual([]);

    await pressButtons('backup-import-button', 'confirm-button');
    await screen.findByText('Backup restored');
    expect(await readStoredDatabase(storage)).toEqual(exportedDatabase);
});

test('when the first read from storage throws, nothing is written and the recovery screen shows', async () => {
    const services = createTestServices(await createSeededStorage(database));
    let operationCount = 0;
    services.storage.shouldFail = () => operationCount++ === 0;
    const operations = recordOperations(services.storage);
    await renderAppWithServices('/', services);
    expect(screen.getByText('Your data didn’t open')).toBeOnTheScreen();

    await pressButtons('raw-export-button');
    await waitFor(() => expect(services.share.files[0]?.content).toContain('Sam Rivera'));
    await pressButtons('recovery-retry-button');
    expect(await screen.findByText('vs Owls')).toBeOnTheScreen();
    expect(operations.filter(isWrite)).toEqual([]);
});

test.each([
    ['on a timer', () => jest.advanceTimersByTime(5000)],
    ['when the app goes to the background', () => jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('background')],
])('a failed write shows a toast and a marker, and is retried %s', async (_title, triggerRetry) => {
    const { storage } = await renderApp('/settings', database);
    storage.shouldFail = isWrite;
    await pressButtons('viewpoint-catcher');
    expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByTestId('unsaved-marker')).toBeOnTheScreen();

    storage.shouldFail = () => false;
    await act(async () => triggerRetry());
    expect(screen.queryByTestId('unsaved-marker')).toBeNull();
    expect((await readStoredDatabase(storage)).settings.viewpoint).toBe('catcher');
});

test.each([
    ['a screen', Fragment],
    ['a sheet', Portal],
])('an unsaved change survives a render error in %s, and is still retried', async (_title, Container) => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const services = createTestServices(await createSeededStorage(database));
    function FailingFooter() {
        if (useAppSelector((state) => state.persistence.hasUnsavedChanges)) throw new Error('Injected render error.');
        return null;
    }
    await renderRouter('./app', {
        initialUrl: '/settings',
        wrapper: ({ children }) => (
            <ServicesContext value={services}>
                <FooterSlotContext
                    value={
                        <Container>
                            <FailingFooter />
                        </Container>
                    }
                >
                    {children}
                </FooterSlotContext>
            </ServicesContext>
        ),
    });
    services.storage.shouldFail = isWrite;
    await pressButtons('viewpoint-catcher');
    expect(await screen.findByText('This screen ran into a problem')).toBeOnTheScreen();

    services.storage.shouldFail = () => false;
    await act(async () => jest.advanceTimersByTime(5000));
    expect((await readStoredDatabase(services.storage)).settings.viewpoint).toBe('catcher');
    await pressButtons('render-error-retry-button', 'tab-settings');
    expect(await screen.findByTestId('viewpoint-catcher')).toBeChecked();
    consoleError.mockRestore();
});
