import range from 'lodash/range';
import { applyChangeSet, type Database } from '../../../src/domain/database';
import type { Pitcher } from '../../../src/domain/model';
import { removeHitter, removePitcher } from '../../../src/domain/playerRemoval';
import { createSeededRandom } from '../../../src/domain/random';
import { getRestStatus, listBoardDays, listRuleSets } from '../../../src/domain/rest';
import { GameBuilder } from '../../builders/GameBuilder';
import { createRandomCommand } from '../../builders/randomCommands';
import { buildDatabase, buildPitcher, createTestContext, TEST_TODAY } from '../../builders/records';
import { recordFouls, WEEK } from '../../builders/workloads';

function chartRandomGame(seed: number) {
    const random = createSeededRandom(seed);
    const builder = new GameBuilder({ database: buildDatabase({ pitchers: [buildPitcher()] }) });
    for (let index = 0; index < 160; index += 1) builder.runCommand(createRandomCommand(builder.database, builder.replay, random));
    return builder;
}

/** Lists his week under one rule set of each kind. */
function listStatuses(database: Database, pitcher: Pitcher) {
    return [null, 'little-league-11-12', 'usssa-7u-12u'].flatMap((restRuleSetId) => {
        const variant = applyChangeSet(database, { upsert: { pitchers: [{ ...pitcher, restRuleSetId }] } });
        return listBoardDays(TEST_TODAY).map((day) => getRestStatus(variant, pitcher.id, day));
    });
}

test.each(listRuleSets(buildDatabase()))(
    'deleting hitters keeps a resting pitcher resting under $name',
    ({ id: restRuleSetId }) => {
        const builder = new GameBuilder({ pitcher: buildPitcher({ restRuleSetId }) });
        for (let index = 0; index < 12; index += 1) recordFouls(builder, 4).recordPlays('out');
        const expectedStatus = getRestStatus(builder.endGame().database, builder.pitcher.id, WEEK.friday);
        expect(expectedStatus.level).toBe('resting');
        for (const hitter of builder.lineup) {
            builder.applyChanges(removeHitter(builder.database, hitter.id, createTestContext()));
            expect(getRestStatus(builder.database, builder.pitcher.id, WEEK.friday)).toEqual(expectedStatus);
        }
        expect(builder.log.pitches).toEqual([]);
    }
);

test.each(range(1, 21))('deleting every other player of random game %i changes no status of its starter', (seed) => {
    const builder = chartRandomGame(seed);
    const expectedStatuses = listStatuses(builder.database, builder.pitcher);
    const removals = builder.database.hitters.map(
        ({ id }) =>
            () =>
                removeHitter(builder.database, id, createTestContext())
    );
    removals.splice(seed % removals.length, 0, () =>
        removePitcher(builder.database, builder.database.pitchers[0].id, createTestContext())
    );
    for (const computeRemoval of removals) {
        expect(listStatuses(builder.applyChanges(computeRemoval()).database, builder.pitcher)).toEqual(expectedStatuses);
    }
});
