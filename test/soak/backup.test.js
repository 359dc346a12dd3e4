import assert from 'node:assert/strict';
import { test } from 'node:test';
import { seedDemoCompany } from '../../dev/demo/seed.js';
import {
    copyDatabase,
    openScratchDatabase,
    readTables,
} from '../../server/test/resilience/support/database.js';
import { startTestServer } from '../support/testServer.js';
import { SOAK_OPTIONS } from './options.js';

test(
    "a restored backup has every record and file of the demo company's four weeks",
    SOAK_OPTIONS,
    async context => {
        const [source, target] = [await startTestServer(), await openScratchDatabase()];
        context.after(() => Promise.all([source.stop(), target.drop()]));
        await seedDemoCompany(source);

        await copyDatabase(source.databaseUrl, target.databaseUrl);

        assert.deepEqual(await readTables(target.db), await readTables(source.db));
    },
);
