import { parseArgs } from 'node:util';
import { z } from 'zod';
import { FaultRun } from './FaultRun';

const optionsSchema = z.object({
    seed: z.coerce.number().int().default(1),
    actions: z.coerce.number().int().positive().default(10_000),
});

async function main() {
    const { seed, actions } = optionsSchema.parse(
        parseArgs({ options: { seed: { type: 'string' }, actions: { type: 'string' } } }).values
    );
    const run = new FaultRun(seed);
    await run.runActions(actions);
    console.log(run.actionCounts, run.faultCounts);
    console.log(`Passed ${actions} actions with seed ${seed}.`);
}

void main();
