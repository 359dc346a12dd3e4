import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ADMIN_CALLS, COMPANY_WIDE_CALLS } from '../../../bench/calls/adminCalls.js';
import { MEMBER_CALLS } from '../../../bench/calls/memberCalls.js';
import { seedLargeCompany } from '../../../bench/seed.js';
import { timeCall } from '../../../bench/timing.js';
import { API_ROUTES } from '../../src/routes.js';
import { setUpServer } from '../setup.js';

const server = await setUpServer();

const CALLS = { ...MEMBER_CALLS, ...ADMIN_CALLS, ...COMPANY_WIDE_CALLS };

const countQueriesByRoute = async (size, monthCount) => {
    const company = await seedLargeCompany(server, { size, monthCount, getNow: server.clock.now });
    const queryCounts = {};
    for (const [signature, prepareCall] of Object.entries(CALLS)) {
        const call = { client: company.hr, ...(await prepareCall(company)) };
        const queries = [];
        const recordQuery = query => queries.push(query);
        server.db.on('query', recordQuery);
        await timeCall(signature, { ...call, verify: undefined });
        server.db.removeListener('query', recordQuery);
        queryCounts[signature] = queries.length;
    }
    return queryCounts;
};

test('the benchmark calls every route', () => {
    assert.deepEqual(Object.keys(CALLS).sort(), API_ROUTES.map(({ signature }) => signature).sort());
});

// Company-wide work reads and writes in batches of 1,000 rows, so both sizes are below that.
test("no route's query count grows with the number of people or their history", async () => {
    // The mail jobs share the pool, so they are kept from running and adding their queries.
    await server.db.raw(`
        create function delay_job() returns trigger language plpgsql as $$
        begin new.run_at = now() + interval '1 day'; return new; end $$;
        create trigger delay_job before insert on graphile_worker._private_jobs for each row execute function delay_job()`);
    assert.deepEqual(await countQueriesByRoute(450, 12), await countQueriesByRoute(150, 2));
});
