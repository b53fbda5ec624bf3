const createdAt = '2027-01-05T18:00:00.000Z';

export function buildAppearance(id: string, hitterId: string, overrides: object = {}) {
    return {
        id,
        gameId: 'g1',
        hitterId,
        pitcherId: 'p1',
        inning: 1,
        outsStart: 0,
        runners: 0,
        outcome: 'incomplete',
        ...overrides,
    };
}

function buildGamePitch(seq: number, paId: string | null, result: string, balls: number, strikes: number) {
    const call = { type: 'FB4', zone: 5, intendedZone: null, velocity: 71.5 };
    return {
        id: `pitch${seq}`,
        paId,
        bullpenSessionId: null as string | null,
        pitcherId: 'p1',
        seq,
        ...call,
        result,
        balls,
        strikes,
        createdAt,
    };
}

/** A hand-written backup with the required fields only: an active game at 1-1 with one out and one on, and a bullpen. */
export function buildMinimalBackup() {
    const hitterIds = ['h1', 'h2', 'h3', 'h4'];
    return {
        schemaVersion: 1,
        exportedAt: '2027-01-06T12:00:00.000Z',
        pitchers: ['Sam Lee', 'José Peña'].map((name, index) => ({
            id: `p${index + 1}`,
            name,
            throws: 'L',
            arsenal: ['FB4', 'CH'],
            pitchLimit: 85,
            active: true,
            createdAt,
        })),
        hitters: hitterIds.map((id, index) => ({ id, name: `Hitter ${id}`, teamName: 'Owls', bats: 'LSRR'[index], createdAt })),
        games: [
            {
                id: 'g1',
                date: '2027-01-05',
                opponent: 'Owls',
                level: '14U',
                status: 'active',
                lineupHitterIds: hitterIds,
                notes: '',
                ourRuns: 0,
                theirRuns: 0,
            },
        ],
        plateAppearances: [
            buildAppearance('pa1', 'h1', { outcome: '1B' }),
            buildAppearance('pa2', 'h2', { runners: 1, outcome: 'out' }),
            buildAppearance('pa3', 'h3', { outsStart: 1, runners: 1 }),
        ],
        pitches: [
            buildGamePitch(1, 'pa1', 'calledStrike', 0, 0),
            buildGamePitch(2, 'pa1', 'inPlay', 0, 1),
            buildGamePitch(3, 'pa2', 'inPlay', 0, 0),
            buildGamePitch(4, 'pa3', 'ball', 0, 0),
            buildGamePitch(5, 'pa3', 'swingingStrike', 1, 0),
            { ...buildGamePitch(1, null, 'calledStrike', 0, 0), id: 'pitch6', bullpenSessionId: 'b1' },
        ],
        scoutingNotes: [{ id: 'n1', hitterId: 'h1', text: 'Bunts', createdAt, updatedAt: createdAt }],
        bullpenSessions: [{ id: 'b1', pitcherId: 'p1', date: '2027-01-02', plannedPitches: null, notes: '' }],
        practiceScenarios: [
            {
                id: 's1',
                title: 'Full count',
                balls: 3,
                strikes: 2,
                outs: 2,
                runners: 7,
                inning: 7,
                hitterBats: 'R',
                hitterWeakZones: [9],
                hitterWeakTypes: ['CH'],
                userCreated: true,
            },
        ],
        practiceAttempts: [{ id: 'a1', scenarioId: 's1', pitcherId: null, chosenType: 'CH', chosenZone: 9, score: 100, createdAt }],
        settings: { defaultPitchLimit: 85, restRules: [{ minPitches: 21, restDays: 1 }] },
    };
}
