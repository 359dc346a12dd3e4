import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestServer } from '../../../test/support/testServer.js';
import { createOrg, inviteMember, setUpServer } from '../setup.js';

const server = await setUpServer();

test('a new organization has annual leave and sick leave', async () => {
    const leaveTypes = await (await createOrg(server)).listItems('/leave-types');
    assert.deepEqual(
        leaveTypes.map(({ name, annualQuota, requiresAttachment }) => [
            name,
            annualQuota,
            requiresAttachment,
        ]),
        [
            ['Annual leave', 12, false],
            ['Sick leave', null, true],
        ],
    );
});

test("built-in leave types are named in the reader's language", async () => {
    const [annualLeave] = await (
        await createOrg(server)
    ).listItems('/leave-types', { 'Accept-Language': 'id-ID' });
    assert.equal(annualLeave.name, 'Cuti tahunan');
});

test('a new organization has nothing pending', async () => {
    const { pending, unread, today } = await (await createOrg(server)).get('/home');
    assert.deepEqual(
        { pending, unread, today },
        { pending: { requests: 0, approvals: 0, bills: 0 }, unread: 0, today: null },
    );
});

test('only an organization in an Indonesian time zone gets the national holidays', async () => {
    const countHolidays = async timeZone =>
        (await (await createOrg(server, { timeZone })).listItems('/holidays?year=2027')).length;
    assert.equal(await countHolidays('Asia/Makassar'), 18);
    assert.equal(await countHolidays('Europe/Berlin'), 0);
});

test('an Indonesian time zone in lower case also gets the national holidays', async () => {
    const hr = await createOrg(server, { timeZone: 'asia/jakarta' });
    assert.notDeepEqual(await hr.listItems('/holidays'), []);
});

test('a radius needs an office position', async () => {
    const hr = await createOrg(server);
    await assert.rejects(hr.patch('/admin/org', { radiusM: 100 }), error => 'officeLat' in error.fields);
});

test('by default a server accepts exactly one organization', async t => {
    const closedServer = await startTestServer({
        environment: { ALLOW_NEW_ORGS: '', DATABASE_POOL_SIZE: '4' },
    });
    t.after(() => closedServer.stop());
    const results = await Promise.allSettled([createOrg(closedServer), createOrg(closedServer)]);
    assert.deepEqual(results.map(({ reason }) => reason?.status ?? 200).sort(), [200, 403]);
});

test('without a mail server an invite says that it was not mailed', async t => {
    const silentServer = await startTestServer({ environment: { SMTP_URL: '' } });
    t.after(() => silentServer.stop());
    assert.equal((await inviteMember(await createOrg(silentServer), 'Eka Lestari')).mailed, false);
});
