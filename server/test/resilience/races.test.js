import { test } from 'node:test';
import { startCluster } from './support/cluster.js';
import { assertRacesKeepInvariants } from './support/races.js';

test('random concurrent writes on two server processes keep the invariants', async context => {
    await assertRacesKeepInvariants(await startCluster(context), { seed: 1, roundCount: 2 });
});
