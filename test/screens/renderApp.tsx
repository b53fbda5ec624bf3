import { renderRouter, screen } from 'expo-router/testing-library';
import { EMPTY_DATABASE, type Database } from '../../src/domain/database';
import { ServicesContext } from '../../src/hooks/useServices';
import { createSeededStorage } from '../builders/stores';
import { createTestServices, type TestServices } from '../fakes/testServices';

/** Renders the real routes and store at `url` over `services`, and waits for the first screen. */
export async function renderAppWithServices(url: string, services: TestServices) {
    await renderRouter('./app', {
        initialUrl: url,
        wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
    });
    await screen.findAllByRole('heading');
    return services;
}

export async function renderApp(url = '/', database: Database = EMPTY_DATABASE) {
    return renderAppWithServices(url, createTestServices(await createSeededStorage(database)));
}
