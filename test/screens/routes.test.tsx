import { fireEvent, screen } from 'expo-router/testing-library';
import { readdirSync } from 'node:fs';
import { Dimensions } from 'react-native';
import { buildDemoRoutes, listDeletedRecordRoutes } from '../builders/routeCatalog';
import { renderApp } from './renderApp';

const WINDOW_SIZES = { phone: { width: 390, height: 844 }, tablet: { width: 1180, height: 820 } };

const { database, routes } = buildDemoRoutes();

beforeEach(() => {
    jest.spyOn(console, 'error').mockClear();
});

afterEach(() => expect(console.error).not.toHaveBeenCalled());

test('the route catalog lists every route file', () => {
    const files = readdirSync('app', { recursive: true, encoding: 'utf8' })
        .filter((path) => path.endsWith('.tsx') && !path.endsWith('_layout.tsx'))
        .map((path) => path.replaceAll('\\', '/').replace('.tsx', ''));
    expect(routes.map(({ file }) => file).sort()).toEqual(files.sort());
});

describe.each(Object.entries(WINDOW_SIZES))('on a %s', (_name, size) => {
    beforeAll(() => Dimensions.set({ window: { ...size, scale: 2, fontScale: 1 } }));

    test.each(routes)('$file and its sheets render with the demo season', async ({ url, sheets }) => {
        await renderApp(url, database);
        // A start at "/" opens the active game above Home.
        if (url === '/') await fireEvent.press(await screen.findByTestId('back-button'));
        for (const queries of sheets) {
            for (const query of queries) {
                const [control] = typeof query === 'string' ? screen.getAllByTestId(query) : screen.getAllByLabelText(query);
                await fireEvent.press(control!);
            }
            await fireEvent.press(screen.getByTestId('overlay-backdrop', { includeHiddenElements: true }));
        }
        expect(screen.getAllByRole('heading')).not.toHaveLength(0);
    });
});

describe('a deep link to a deleted record', () => {
    const deletedRecordRoutes = listDeletedRecordRoutes();

    test.each(deletedRecordRoutes.filter(({ file }) => file.includes('[') || file === 'export'))(
        '$file says that it is gone and offers Home',
        async ({ url }) => {
            await renderApp(url, database);
            expect(screen.getByLabelText('Go to Home')).toBeOnTheScreen();
        }
    );

    test.each(deletedRecordRoutes.filter(({ file, url }) => url.includes('?') && !file.includes('[') && file !== 'export'))(
        '$file opens without it',
        async ({ url }) => {
            await renderApp(url, database);
            expect(screen.getByTestId('back-button')).toBeOnTheScreen();
            expect(screen.queryByLabelText('Go to Home')).toBeNull();
        }
    );

    test.each(['game/[id]/report', 'practice/[id]', 'availability'])('%s ignores a deleted pitcher in its query', async (file) => {
        const [path] = routes.find((route) => route.file === file)!.url.split('?');
        await renderApp(`${path}?pitcherId=deleted`, database);
        expect(screen.getByTestId('back-button')).toBeOnTheScreen();
        expect(screen.queryByLabelText('Go to Home')).toBeNull();
    });
});
