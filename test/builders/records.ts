import { EMPTY_DATABASE, getAllOutingLogs, type Database, type RecordContext } from '../../src/domain/database';
import { hitterSchema, pitcherSchema, type Hitter, type Pitch, type Pitcher } from '../../src/domain/model';

/** A Thursday. */
export const TEST_TODAY = '2027-01-07';
export const TEST_NOW = new Date(2027, 0, 7, 15);

let idCount = 0;

export function createTestId() {
    idCount += 1;
    return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

/** Each context has a later timestamp than the one before. */
export function createTestContext(): RecordContext {
    return { createId: createTestId, timestamp: new Date(TEST_NOW.getTime() + ++idCount).toISOString() };
}

export function buildPitcher(overrides: Partial<Pitcher> = {}) {
    const defaults = { name: 'Sam Rivera', throws: 'R', arsenal: ['FB4', 'SL', 'CB', 'CH'], active: true };
    return pitcherSchema.parse({ id: createTestId(), createdAt: TEST_NOW.toISOString(), ...defaults, ...overrides });
}

export function buildHitter(overrides: Partial<Hitter> = {}) {
    const defaults = { name: 'Alex Stone', teamName: 'Owls', bats: 'R' };
    return hitterSchema.parse({ id: createTestId(), createdAt: TEST_NOW.toISOString(), ...defaults, ...overrides });
}

/** Hitters named "Hitter 1" and so on. */
export function buildLineup(hitterCount = 9) {
    return Array.from({ length: hitterCount }, (_, index) => buildHitter({ name: `Hitter ${index + 1}` }));
}

export function buildPitch(overrides: Partial<Pitch> = {}): Pitch {
    return {
        id: createTestId(),
        paId: null,
        bullpenSessionId: null,
        pitcherId: 'pitcher',
        seq: 1,
        type: 'FB4',
        zone: 5,
        intendedZone: null,
        velocity: null,
        result: 'calledStrike',
        balls: 0,
        strikes: 0,
        createdAt: TEST_NOW.toISOString(),
        ...overrides,
    };
}

export function buildDatabase(overrides: Partial<Database> = {}): Database {
    return { ...EMPTY_DATABASE, ...overrides };
}

/** Flattens the outing table, so that databases with equal contents compare equal. */
export function normalizeDatabase(database: Database) {
    return { ...database, outings: getAllOutingLogs(database.outings) };
}
