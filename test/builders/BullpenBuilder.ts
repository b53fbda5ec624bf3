import {
    appendBullpenPitch,
    createBullpen,
    getLiveBullpen,
    updateBullpen,
    type BullpenDelivery,
    type NewBullpenInput,
} from '../../src/domain/bullpen';
import { applyChangeSet, EMPTY_DATABASE, getRecord, type ChangeSet, type Database } from '../../src/domain/database';
import type { Pitcher } from '../../src/domain/model';
import { buildPitcher, createTestContext, TEST_TODAY } from './records';

type BullpenOptions = Partial<Omit<NewBullpenInput, 'pitcherId'> & { database: Database; pitcher: Pitcher }>;

/** Charts a bullpen through the real rules. Pass another builder's `database` to add a bullpen to it. */
export class BullpenBuilder {
    database: Database;
    readonly sessionId: string;
    readonly pitcher: Pitcher;

    constructor({ database = EMPTY_DATABASE, pitcher = buildPitcher(), ...overrides }: BullpenOptions = {}) {
        this.pitcher = pitcher;
        this.database = applyChangeSet(database, { upsert: { pitchers: [pitcher] } });
        const defaults = { pitcherId: pitcher.id, date: TEST_TODAY, batterSide: 'R', plannedPitches: null, plan: null } as const;
        const changes = createBullpen(this.database, { ...defaults, ...overrides }, createTestContext());
        this.sessionId = changes.sessionId;
        this.applyChanges(changes);
    }

    get session() {
        return getRecord(this.database.bullpenSessions, this.sessionId);
    }

    get live() {
        return getLiveBullpen(this.database, this.session, TEST_TODAY);
    }

    applyChanges(changes: ChangeSet) {
        this.database = applyChangeSet(this.database, changes);
        return this;
    }

    /** Each pitch defaults to the next call, thrown to zone 5. */
    recordPitches(pitchCount: number, overrides: Partial<BullpenDelivery> = {}) {
        for (let index = 0; index < pitchCount; index += 1) {
            const delivery: BullpenDelivery = { ...this.live.nextCall, zone: 5, velocity: null, ...overrides };
            this.applyChanges(appendBullpenPitch(this.database, { sessionId: this.sessionId, ...delivery }, createTestContext()));
        }
        return this;
    }

    endBullpen() {
        return this.applyChanges(updateBullpen(this.database, { sessionId: this.sessionId, status: 'final' }));
    }
}
