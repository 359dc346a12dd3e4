import assert from 'node:assert/strict';
import { test } from 'node:test';
import { waitUntil } from '../../../test/support/waitUntil.js';
import { lockOrg } from '../../src/database/orgLock.js';
import { waitForBlockedSessions } from '../resilience/support/database.js';
import { createOrg, setUpServer } from '../setup.js';
import { uploadSheet } from './sheets.js';

const server = await setUpServer({ environment: { DATABASE_POOL_SIZE: '4' } });

const STAFF = ['Name,Email', 'Agus,agus@example.com'];

test("a preview does not wait for the organization's lock", async () => {
    const hr = await createOrg(server);
    await server.db.transaction(async db => {
        await lockOrg(db, hr.org.id, 'exclusive');
        assert.equal((await uploadSheet(hr, 'people', STAFF)).created, 1);
    });
});

test('two concurrent commits of one file create each person once', async () => {
    const hr = await createOrg(server);
    const results = await Promise.all([1, 2].map(() => uploadSheet(hr, 'people?commit=true', STAFF)));
    assert.deepEqual(results.map(({ created }) => created).sort(), [0, 1]);
});

test('progress is visible while an import is saving, to its organization only', async () => {
    const [hr, otherHr] = [await createOrg(server), await createOrg(server)];
    const getProgress = async client => (await client.get('/admin/imports/progress')).savedFraction;
    // The import's last statement waits for this lock.
    const blocker = await server.db.transaction();
    await blocker.raw('lock table payroll_headings in exclusive mode');
    const commit = uploadSheet(
        hr,
        'payslips?period=2027-01&commit=true',
        ['Email,Premi', `${hr.member.email},100`],
        { columns: { B: { target: 'earning' } } },
    );
    try {
        assert.equal(await waitUntil(() => getProgress(hr)), 1);
        assert.equal(await getProgress(otherHr), null);
    } finally {
        await blocker.commit();
        await commit;
    }
    assert.equal(await getProgress(hr), null);
});

test('writes that wait for an import leave connections for reads', async () => {
    const hr = await createOrg(server);
    const importTransaction = await server.db.transaction();
    await lockOrg(importTransaction, hr.org.id, 'exclusive');
    const writes = Promise.all(Array.from({ length: 8 }, () => hr.patch('/me', { language: 'id' })));
    await waitForBlockedSessions(server.db, 1);

    assert.equal((await hr.get('/me')).language, 'en');
    await importTransaction.commit();
    assert.equal((await writes).length, 8);
});
