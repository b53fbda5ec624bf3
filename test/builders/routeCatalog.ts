import maxBy from 'lodash/maxBy';
import { generateDemoSeason } from '../../dev/demo/demoSeason';
import { BUILT_IN_PLANS } from '../../src/domain/bullpen';
import type { Database } from '../../src/domain/database';
import { BUILT_IN_SCENARIOS } from '../../src/domain/practice';
import { generateWristbandCard } from '../../src/domain/wristband';
import { BullpenBuilder } from './BullpenBuilder';
import { GameBuilder } from './GameBuilder';
import { createTestContext, TEST_TODAY } from './records';

/** A test id, or a pattern of a button's accessible name. The first match is pressed. */
export type ControlQuery = string | RegExp;

export interface RouteCase {
    /** The route's file under app/, without its extension. */
    readonly file: string;
    readonly url: string;
    /** For each sheet or dialog, the presses that open it from the screen. */
    readonly sheets: readonly (readonly ControlQuery[])[];
}

const DELETED_IDS = {
    pitcher: 'deleted',
    hitter: 'deleted',
    team: 'Deleted',
    activeGame: 'deleted',
    finalGame: 'deleted',
    openBullpen: 'deleted',
    finalBullpen: 'deleted',
    scenario: 'deleted',
};

export function buildDemoRoutes() {
    return buildRoutes(generateDemoSeason({ today: TEST_TODAY, gameCount: 6, opponentCount: 2 }));
}

/** Builds the routes of records that have no finished outing with a pitch. */
export function buildUnchartedRoutes() {
    const { database, pitcher } = new GameBuilder().endGame();
    return buildRoutes(new BullpenBuilder({ database, pitcher }).endBullpen().database);
}

export function listDeletedRecordRoutes() {
    return listRouteCases(DELETED_IDS);
}

/** Adds an active game, an open bullpen and a wristband card to `database`, and lists the routes of its records. */
function buildRoutes(database: Database) {
    const pitcher = maxBy(database.pitchers, ({ arsenal }) => arsenal.length)!;
    const lineup = database.hitters.slice(0, 9);
    const bullpen = new BullpenBuilder({ database, pitcher, plan: BUILT_IN_PLANS[0] }).recordPitches(3);
    const game = new GameBuilder({ database: bullpen.database, pitcher, lineup, opponent: lineup[0]!.teamName })
        .recordPlays('1B')
        .recordPitches('ball', 'foul');
    const cardOptions = { pitcherId: pitcher.id, cardNumber: 4821, windowSize: 'youth', codesPerCall: 2 } as const;
    game.applyChanges(generateWristbandCard(game.database, cardOptions, createTestContext()));
    // The hint would replace the heading of Live Tracking.
    game.applyChanges({ settings: { hasSeenFlickHint: true } });
    const ids = {
        pitcher: pitcher.id,
        hitter: lineup[0]!.id,
        team: encodeURIComponent(lineup[0]!.teamName),
        activeGame: game.gameId,
        finalGame: database.games.at(-1)!.id,
        openBullpen: bullpen.sessionId,
        finalBullpen: database.bullpenSessions.at(-1)!.id,
        scenario: BUILT_IN_SCENARIOS[0]!.id,
    };
    return { database: game.database, routes: listRouteCases(ids) };
}

function defineRoute(file: string, url: string, ...sheets: ControlQuery[][]): RouteCase {
    return { file, url, sheets };
}

/** Lists every route with its main sheets. */
function listRouteCases(ids: typeof DELETED_IDS): RouteCase[] {
    return [
        defineRoute('(tabs)/index', '/'),
        defineRoute('(tabs)/roster/pitchers', '/roster/pitchers', ['add-pitcher-button'], [/^Actions for/, 'menu-delete']),
        defineRoute('(tabs)/roster/hitters', '/roster/hitters', ['add-hitter-button']),
        defineRoute('(tabs)/bullpen', '/bullpen'),
        defineRoute('(tabs)/practice', '/practice', ['add-scenario-button']),
        defineRoute('(tabs)/settings', '/settings', ['delete-all-button']),
        defineRoute('+not-found', '/no-such-page'),
        defineRoute('availability', '/availability', ['add-outing-button']),
        defineRoute('bullpen/[id]/live', `/bullpen/${ids.openBullpen}/live`, ['bullpen-menu-button'], ['bullpen-notes-button']),
        defineRoute('bullpen/[id]/summary', `/bullpen/${ids.finalBullpen}/summary`),
        defineRoute('bullpen/new', `/bullpen/new?pitcherId=${ids.pitcher}`, ['plan-select']),
        defineRoute('bullpen/plans', '/bullpen/plans', ['plan-card'], ['new-plan-button']),
        defineRoute('dugout-card', `/dugout-card?team=${ids.team}&pitcherId=${ids.pitcher}`),
        defineRoute('export', `/export?report=pitcher&id=${ids.pitcher}`, ['export-subject']),
        defineRoute(
            'game/[id]/live',
            `/game/${ids.activeGame}/live`,
            ['game-menu-button'],
            ['game-menu-button', /^Why this call$/],
            ['game-menu-button', /^Batting order$/],
            ['scoreboard-button'],
            ['runners-button'],
            ['live-pitcher-button'],
            ['live-hitter-button'],
            ['velocity-button'],
            ['zone-5', 'result-inPlay']
        ),
        defineRoute('game/[id]/log', `/game/${ids.activeGame}/log`, ['pitch-row-1'], ['appearance-header']),
        defineRoute('game/[id]/replay', `/game/${ids.finalGame}/replay`),
        defineRoute('game/[id]/report', `/game/${ids.finalGame}/report`, ['report-menu-button'], ['official-count-button']),
        defineRoute('game/[id]/velocities', `/game/${ids.finalGame}/velocities`),
        defineRoute(
            'game/new',
            `/game/new?opponent=${ids.team}&pitcherId=${ids.pitcher}`,
            ['date-field'],
            ['pitcher-select'],
            ['pick-hitters-button']
        ),
        defineRoute('games', '/games'),
        defineRoute(
            'hitter/[id]',
            `/hitter/${ids.hitter}`,
            ['add-note-button'],
            ['add-sequence-button'],
            ['menu-button', 'menu-merge']
        ),
        defineRoute('import', '/import', ['import-paste-button']),
        defineRoute('matchup', `/matchup?pitcherId=${ids.pitcher}&hitterId=${ids.hitter}`),
        defineRoute('pitcher/[id]/index', `/pitcher/${ids.pitcher}`),
        defineRoute('pitcher/[id]/wristband', `/pitcher/${ids.pitcher}/wristband`, [/^New card$/]),
        defineRoute('practice/[id]', `/practice/${ids.scenario}?pitcherId=${ids.pitcher}`),
        defineRoute('rest-rules', '/rest-rules', ['pitcher-rules-row']),
    ];
}
