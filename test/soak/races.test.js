import { test } from 'node:test';
import { startCluster } from '../../server/test/resilience/support/cluster.js';
import { assertRacesKeepInvariants } from '../../server/test/resilience/support/races.js';
import { SOAK_OPTIONS, SOAK_SEED } from './options.js';

test('12,000 random concurrent actions keep the invariants', SOAK_OPTIONS, async context => {
    context.diagnostic(`SOAK_SEED=${SOAK_SEED}`);
    const cluster = await startCluster(context);
    const outcomeCounts = await assertRacesKeepInvariants(cluster, { seed: SOAK_SEED, roundCount: 40 });
    context.diagnostic(JSON.stringify(outcomeCounts));
});
