import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { API_ROUTES } from '../../src/routes.js';
import { createCompany, createEmail, createOrg, PASSWORD, setUpServer } from '../setup.js';
import { holdLock, PAUSE_COMMITS_SQL, readTables, waitForBlockedSessions } from './support/database.js';
import { createSampleCompany } from './support/sampleCompany.js';

const server = await setUpServer({ environment: { DATABASE_POOL_SIZE: '4' } });

// Why each signed-in POST route that ignores the Idempotency-Key cannot create a record twice.
const RETRY_GUARANTEES = {
    'POST /attendance/clock': 'a repeated tap returns its record',
    'POST /requests': 'the body carries the id',
    'POST /requests/:id/submit': 'a pending request is returned unchanged',
    'POST /requests/:id/withdraw': 'a withdrawn request is refused',
    'POST /steps/approve': 'a decided step is refused',
    'POST /notifications/:id/read': 'it sets a flag',
    'POST /notifications/read': 'it sets flags',
    'POST /files': 'the copy that is never attached is deleted',
    'POST /admin/bundled-holidays': 'it adds only missing dates',
    'POST /admin/imports/people': 'it skips unchanged rows',
    'POST /admin/imports/leave-balances': 'it skips unchanged rows',
    'POST /admin/imports/payslips': 'it skips unchanged rows',
    'POST /admin/invites': 'the address identifies the member',
    'POST /admin/invites/all': 'it skips invited members',
    'POST /me/password': 'the former password is refused',
    'POST /auth/logout': 'it only deletes',
    'POST /admin/members/:id/sign-out': 'it only deletes',
};

test('every signed-in POST route is idempotent or has a stated guarantee', () => {
    const unprotectedSignatures = API_ROUTES.filter(
        ({ method, access }) => method === 'POST' && access !== 'public',
    )
        .filter(({ idempotent, signature }) => !idempotent && !RETRY_GUARANTEES[signature])
        .map(({ signature }) => signature);
    assert.deepEqual(unprotectedSignatures, []);
});

test("a retry of each form's call returns the first reply and changes no row", async () => {
    await createSampleCompany(server, async (client, method, path, body, headers) => {
        const reply = await client.call(method, path, body, headers);
        const tables = await readTables(server.db);

        assert.deepEqual(await client.call(method, path, body, headers), reply);
        assert.deepEqual(await readTables(server.db), tables, `The retry of ${method} ${path} changed a row`);
        return reply;
    });
});

test('a retry that arrives before the first call commits creates no second record', async () => {
    const { hr, employee } = await createCompany(server);
    const entry = { memberId: employee.id, kind: 'advance', amount: 1000, date: '2027-01-11' };
    const headers = { 'Idempotency-Key': randomUUID() };

    const releaseLock = await holdLock(server.db, PAUSE_COMMITS_SQL);
    const calls = [hr.post('/admin/finance', entry, headers), hr.post('/admin/finance', entry, headers)];
    await waitForBlockedSessions(server.db, 2);
    await releaseLock();
    await Promise.all(calls);

    assert.equal((await employee.listItems('/finance')).length, 1);
});

test("a retried invite's code admits the member whom the first call created", async () => {
    const hr = await createOrg(server);
    const body = { name: 'Nina Kartika', email: createEmail('Nina'), role: 'employee' };
    const { member } = await hr.post('/admin/invites', body);
    const { code } = await hr.post('/admin/invites', body);
    assert.equal((await hr.startSession('/auth/accept-invite', { code, password: PASSWORD })).id, member.id);
});
