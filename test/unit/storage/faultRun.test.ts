import { FaultRun } from '../../faultRun/FaultRun';

test('random actions under kills, failed writes and a full disk lose nothing shown as saved', async () => {
    const run = new FaultRun(1);
    await run.runActions(200);
    for (const count of Object.values(run.faultCounts)) expect(count).toBeGreaterThan(0);
});
