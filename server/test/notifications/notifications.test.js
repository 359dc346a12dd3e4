import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { ADVANCE, createCompany, listNotificationKinds, openEventSocket, setUpServer } from '../setup.js';

const server = await setUpServer();

let hr, manager, employee;

beforeEach(async () => {
    ({ hr, manager, employee } = await createCompany(server));
});

const submitAdvance = () => employee.submitRequest('advance', ADVANCE);

test("a notification is worded in the reader's language", async () => {
    await submitAdvance();
    const [{ text }] = await manager.listItems('/notifications', { 'Accept-Language': 'id' });
    assert.equal(text, 'Pengajuan kasbon dari Eka Lestari menunggu keputusan Anda.');
});

test('marking one or all read lowers the unread count', async () => {
    await Promise.all([submitAdvance(), submitAdvance(), submitAdvance()]);
    const [notification] = await manager.listItems('/notifications');
    await manager.post(`/notifications/${notification.id}/read`);
    assert.equal((await manager.get('/home')).unread, 2);
    await manager.post('/notifications/read');
    assert.equal((await manager.get('/home')).unread, 0);
});

test('a waiting step is mailed without its amount or purpose', async () => {
    await submitAdvance();
    const { text } = await server.waitForMail(manager.member.email, /waiting for your decision/);
    assert.doesNotMatch(text, /2.?000|School/);
});

test("a final decision is mailed in the member's language", async () => {
    await employee.patch('/me', { language: 'id' });
    await manager.decideRequest(await submitAdvance());
    assert.equal(
        (await server.waitForMail(employee.member.email, /kasbon/)).subject,
        'Pengajuan kasbon Anda disetujui.',
    );
});

test('the e-mail toggle silences mail but not the list', async () => {
    await manager.patch('/me', { emailEnabled: false });
    await submitAdvance();
    await server.waitForEmptyQueue();
    assert.deepEqual(
        server.mails.filter(({ to, subject }) => to === manager.member.email && /waiting/.test(subject)),
        [],
    );
    assert.deepEqual(await listNotificationKinds(manager), ['step_waiting']);
});

test("a decision reaches its owner's socket and no bystander's", async () => {
    const request = await submitAdvance();
    const [ownerStream, bystanderStream] = [await openEventSocket(employee), await openEventSocket(hr)];
    await manager.decideRequest(request);
    assert.equal((await ownerStream.waitForEvent(({ refType }) => refType === 'request')).refId, request.id);
    assert.deepEqual(bystanderStream.events, [{ type: 'ready' }]);
});

test('a bad token closes the socket with 4401', async () => {
    assert.equal(await (await openEventSocket({ baseUrl: server.url, token: 'wrong' })).closeCode, 4401);
});

test('sockets are told to refetch after the listener reconnects', async () => {
    const stream = await openEventSocket(employee);
    await server.db.raw(`select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and query = 'listen rekan_events'`);
    assert.ok(await stream.waitForEvent(({ type }) => type === 'resync'));
});
