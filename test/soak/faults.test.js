import { test } from 'node:test';
import { range } from 'es-toolkit';
import { assertRecoveryFromFaults } from '../../server/test/resilience/support/faultRun.js';
import {
    cutDatabaseConnections,
    killServer,
    stopMailServer,
} from '../../server/test/resilience/support/faults.js';
import { SOAK_OPTIONS, SOAK_SEED } from './options.js';

const FAULT_CYCLE = [...range(5).flatMap(() => [killServer, cutDatabaseConnections]), stopMailServer];

test(
    'writes, mail and sockets survive 50 kills, 50 database outages and 10 mail outages',
    SOAK_OPTIONS,
    async context => {
        context.diagnostic(`SOAK_SEED=${SOAK_SEED}`);
        const faults = range(10).flatMap(() => FAULT_CYCLE);
        context.diagnostic(
            JSON.stringify(await assertRecoveryFromFaults(context, { seed: SOAK_SEED, faults })),
        );
    },
);
