import { fireEvent, screen, waitFor, within } from 'expo-router/testing-library';
import { generateDemoSeason } from '../../dev/demo/demoSeason';
import { EMPTY_DATABASE } from '../../src/domain/database';
import { BUILT_IN_SCENARIOS } from '../../src/domain/practice';
import { recommendForScenario } from '../../src/engine';
import { buildDatabase, buildPitcher, TEST_TODAY } from '../builders/records';
import { readStoredDatabase } from '../builders/stores';
import { renderApp } from './renderApp';

test('an empty app leads to the first pitcher, who is listed with limit 85', async () => {
    const { storage } = await renderApp();
    await fireEvent.press(screen.getByText('Add your first pitcher'));
    await fireEvent.press(await screen.findByTestId('save-button'));
    expect(await screen.findByText('Enter a name')).toBeOnTheScreen();

    await fireEvent.changeText(screen.getByTestId('name-input'), 'Test Lefty');
    for (const testID of ['throws-L', 'arsenal-FB4', 'arsenal-CH', 'save-button'])
        await fireEvent.press(screen.getByTestId(testID));

    expect(await screen.findByTestId('pitcher-card')).toHaveTextContent(/Test Lefty.*Limit 85/);
    expect((await readStoredDatabase(storage)).pitchers).toMatchObject([{ throws: 'L', arsenal: ['FB4', 'CH'] }]);
});

test('Home shows the last five games, and a deleted game leaves the list', async () => {
    const database = generateDemoSeason({ today: TEST_TODAY, gameCount: 6, opponentCount: 6 });
    const latestTitle = `vs ${database.games.at(-1)!.opponent}`;
    await renderApp('/', database);
    expect(screen.getAllByTestId('game-card')).toHaveLength(5);
    expect(within(screen.getAllByTestId('game-card')[0]!).getByText(latestTitle)).toBeOnTheScreen();

    await fireEvent.press(screen.getByLabelText(`Actions for ${latestTitle}`));
    await fireEvent.press(await screen.findByTestId('menu-delete'));
    await fireEvent.press(await screen.findByTestId('confirm-button'));

    await waitFor(() => expect(screen.queryByText(latestTitle)).not.toBeOnTheScreen());
    expect(screen.getAllByTestId('game-card')).toHaveLength(5);
});

test('New Game stores a hitter who was typed but not yet added', async () => {
    const { storage } = await renderApp('/game/new', buildDatabase({ pitchers: [buildPitcher()] }));
    await fireEvent.changeText(screen.getByTestId('opponent-input'), 'Owls');
    await fireEvent.changeText(screen.getByTestId('jersey-number-input'), '12');
    await fireEvent.press(screen.getByTestId('start-game-button'));

    expect(await screen.findByTestId('live-count')).toHaveTextContent('0-0');
    const { games, hitters } = await readStoredDatabase(storage);
    expect(hitters).toMatchObject([{ name: '#12', teamName: 'Owls' }]);
    expect(games).toMatchObject([{ date: TEST_TODAY, status: 'active', lineupHitterIds: [hitters[0]!.id] }]);
});

test('Practice scores the recommended call 100 and saves the attempt', async () => {
    const scenario = BUILT_IN_SCENARIOS[0]!;
    const [{ type, zone }] = recommendForScenario(EMPTY_DATABASE, scenario, null).calls;
    const { storage } = await renderApp('/practice');
    await fireEvent.press(screen.getByTestId('next-scenario-card'));
    await fireEvent.press(await screen.findByTestId(`pitch-type-${type}`));
    await fireEvent.press(screen.getByTestId(`zone-${zone}`));
    await fireEvent.press(screen.getByText('Make the call'));

    expect(await screen.findByTestId('practice-score')).toHaveTextContent('100');
    expect((await readStoredDatabase(storage)).practiceAttempts).toMatchObject([
        { scenarioId: scenario.id, pitcherId: null, score: 100 },
    ]);
});
