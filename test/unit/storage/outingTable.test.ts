import * as fc from 'fast-check';
import {
    applyOutingChanges,
    createOutingTable,
    EMPTY_DATABASE,
    EMPTY_OUTING_LOG,
    findOutingLog,
    getAllOutingLogs,
    getHistoryKey,
    type OutingLog,
    type OutingTable,
} from '../../../src/domain/database';
import { getOutingValueName, listChangedValueNames } from '../../../src/storage/valueNames';

function writeLog(table: OutingTable, outingId: string) {
    return applyOutingChanges(table, { [outingId]: { ...EMPTY_OUTING_LOG } });
}

test('after any writes and removals, the table holds the latest logs and only the changed one is stored', async () => {
    const change = fc.record({ index: fc.nat(80), isRemoval: fc.nat(60).map((value) => value === 30) });
    await fc.assert(
        fc.asyncProperty(fc.array(change, { minLength: 150, maxLength: 200 }), async (changes) => {
            let table = createOutingTable({});
            const expectedLogs = new Map<string, OutingLog>();
            for (const { index, isRemoval } of changes) {
                const outingId = `outing-${index}`;
                const expectedNames = isRemoval && !expectedLogs.has(outingId) ? [] : [getOutingValueName(outingId)];
                const log = isRemoval ? null : { ...EMPTY_OUTING_LOG };
                const previousDatabase = { ...EMPTY_DATABASE, outings: table };
                table = applyOutingChanges(table, { [outingId]: log });
                if (log) expectedLogs.set(outingId, log);
                else expectedLogs.delete(outingId);
                expect(listChangedValueNames(previousDatabase, { ...EMPTY_DATABASE, outings: table })).toEqual(expectedNames);
            }
            expect(Object.keys(getAllOutingLogs(table))).toHaveLength(expectedLogs.size);
            for (const [outingId, log] of expectedLogs) {
                expect(findOutingLog(table, outingId)).toBe(log);
                expect(getAllOutingLogs(table)[outingId]).toBe(log);
            }
        }),
        { seed: 1, numRuns: 20 }
    );
});

test('two outings that are written in turn do not copy the other logs', () => {
    const table = createOutingTable({ first: EMPTY_OUTING_LOG, other: EMPTY_OUTING_LOG });
    expect(['first', 'second', 'first'].reduce(writeLog, table).base).toBe(table.base);
});

test("an outing's history key survives its own writes and changes with a write to another outing", () => {
    const table = createOutingTable({});
    const historyKey = getHistoryKey(table, 'game');
    expect(getHistoryKey(table, 'bullpen')).not.toBe(historyKey);
    expect(getHistoryKey(['game', 'game'].reduce(writeLog, table), 'game')).toBe(historyKey);
    expect(getHistoryKey(['game', 'bullpen', 'game'].reduce(writeLog, table), 'game')).not.toBe(historyKey);
});
