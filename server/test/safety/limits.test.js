import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { addDaysToDate } from '@rekan/rules/dates';
import { CLOSE_CODES } from '@rekan/rules/events';
import { countBy } from 'es-toolkit';
import { createRateLimits } from '../../src/http/rateLimits.js';
import {
    ADVANCE,
    buildOrgBody,
    createEmail,
    createOrg,
    extractCode,
    inviteMember,
    openEventSocket,
    PASSWORD,
    PAYSLIP_LINES,
    setUpServer,
    signInAgain,
    TRAVEL,
} from '../setup.js';

const LOOPBACK_ADDRESS = '127.0.0.1';
const MEGABYTE = 1024 * 1024;
const MESSAGE_TOO_BIG_CLOSE_CODE = 1009;
const WRONG_CODE = 'WRONG000';

const server = await setUpServer();

let hr;

beforeEach(async () => {
    // Every test calls from the same network address.
    await server.db('rateLimits').delete();
    hr = await createOrg(server);
});

const repeatCall = (count, call) => Promise.all(Array.from({ length: count }, call));
const saveDraft = payload => hr.post('/requests', { type: 'reimbursement', draft: true, payload });
const buildItems = (count, label = 'Taxi') => Array(count).fill({ date: '2027-01-08', label, amount: 1 });

for (const [description, limit, sendWithSize] of [
    ['characters in a name', 200, size => hr.patch('/admin/org', { name: 'x'.repeat(size) })],
    [
        'characters in a reason',
        2000,
        size => hr.submitRequest('advance', { ...ADVANCE, purpose: 'x'.repeat(size) }),
    ],
    [
        'characters in an announcement',
        5000,
        size => hr.post('/admin/announcements', { title: 'News', body: 'x'.repeat(size) }),
    ],
    [
        'characters in a password',
        128,
        size => hr.post('/me/password', { currentPassword: PASSWORD, password: 'x'.repeat(size) }),
    ],
    ['items on a page', 200, size => hr.get(`/requests?limit=${size}`)],
    [
        'lines on a payslip',
        200,
        size =>
            hr.post('/admin/payslips', {
                memberId: hr.id,
                period: '2027-01',
                lines: Array(size).fill(PAYSLIP_LINES[0]),
            }),
    ],
    [
        'items in a reimbursement',
        50,
        size => hr.submitRequest('reimbursement', { purpose: 'Trip', items: buildItems(size) }),
    ],
    [
        'steps in a chain',
        10,
        size => hr.put('/admin/chains/leave', { steps: Array(size).fill({ kind: 'manager' }) }),
    ],
    [
        'steps in a bulk approval',
        100,
        size => hr.post('/steps/approve', { stepIds: Array(size).fill(hr.id) }),
    ],
    [
        'days in a date range',
        366,
        size => hr.submitRequest('travel', { ...TRAVEL, endDate: addDaysToDate(TRAVEL.startDate, size - 1) }),
    ],
]) {
    test(`the limit of ${description} is ${limit}`, async () => {
        await assert.rejects(sendWithSize(limit + 1), { status: 422, code: 'invalid_input' });
        await assert.doesNotReject(sendWithSize(limit));
    });
}

test('a body over 1 MB is refused with 413', async () => {
    await assert.rejects(hr.patch('/me', { padding: 'x'.repeat(MEGABYTE) }), { status: 413 });
});

test('a compressed body that inflates past 1 MB is refused with 413', async () => {
    const body = gzipSync(JSON.stringify({ padding: 'x'.repeat(MEGABYTE) }));
    const options = { method: 'POST', headers: { 'Content-Encoding': 'gzip' }, body };
    assert.equal((await fetch(`${server.url}/auth/login`, options)).status, 413);
});

test('a body of over 5,000 values is refused with 413, not with an error for each', async () => {
    const response = await server.guest.send('POST', '/orgs', { workDays: Array(5000).fill(0) });
    assert.equal(response.status, 413);
});

test('a draft holds the largest valid request', async () => {
    await assert.doesNotReject(
        saveDraft({ purpose: 'x'.repeat(2000), items: buildItems(50, 'x'.repeat(200)) }),
    );
});

test('a draft of over 50,000 characters is refused', async () => {
    await assert.rejects(saveDraft({ items: buildItems(25, 'x'.repeat(2000)) }), { status: 422 });
});

test('a socket message over 1 KB closes the socket', async () => {
    const { closeCode } = await openEventSocket({ baseUrl: server.url, token: 'x'.repeat(1024) });
    assert.equal(await closeCode, MESSAGE_TOO_BIG_CLOSE_CODE);
});

test("a member's 21st socket closes their oldest", async () => {
    const oldest = await openEventSocket(hr);
    await repeatCall(20, () => openEventSocket(hr));
    assert.equal(await oldest.closeCode, CLOSE_CODES.tooManySockets);
});

test('of 15 parallel password guesses, 10 get a verdict', async () => {
    const body = { email: hr.member.email, password: 'wrong password' };
    const responses = await repeatCall(15, () => server.guest.send('POST', '/auth/login', body));
    assert.deepEqual({ ...countBy(responses, response => response.status) }, { 401: 10, 429: 5 });
});

test('10 wrong current passwords block the account', async () => {
    const body = { currentPassword: 'wrong password', password: PASSWORD };
    await repeatCall(10, () => assert.rejects(hr.post('/me/password', body), { status: 422 }));
    await assert.rejects(signInAgain(hr), { status: 429 });
});

test('a common password is refused in every encoding that signs in as it', async () => {
    const body = { currentPassword: PASSWORD, password: 'ｐａｓｓｗｏｒｄ' };
    await assert.rejects(hr.post('/me/password', body), { code: 'common_password' });
});

test('200 wrong invite codes block the network address, whatever X-Forwarded-For says', async () => {
    const invite = await inviteMember(hr, 'Indah Sari');
    const acceptInvite = (code, headers) =>
        server.guest.post('/auth/accept-invite', { code, password: PASSWORD }, headers);
    await repeatCall(200, () => assert.rejects(acceptInvite(WRONG_CODE), { status: 422 }));
    await assert.rejects(acceptInvite(invite.code, { 'X-Forwarded-For': '192.0.2.1' }), { status: 429 });
});

test('10 wrong reset codes block the right one', async () => {
    const { email } = hr.member;
    const resetPassword = code =>
        server.guest.post('/auth/reset-password', { email, code, password: PASSWORD });
    await server.guest.post('/auth/forgot-password', { email });
    const mailedCode = extractCode(await server.waitForMail(email, /Reset/));
    await repeatCall(10, () => assert.rejects(resetPassword(WRONG_CODE), { status: 422 }));
    await assert.rejects(resetPassword(mailedCode), { status: 429 });
});

test('a sixth reset mail for one address is refused', async () => {
    const body = { email: createEmail('Unknown') };
    await repeatCall(5, () => server.guest.post('/auth/forgot-password', body));
    await assert.rejects(server.guest.post('/auth/forgot-password', body), { status: 429 });
});

for (const [limitName, limit, path, buildBody, expectedStatus] of [
    [
        'passwordFailuresPerAddress',
        1000,
        '/auth/login',
        () => ({ email: createEmail('Unknown'), password: PASSWORD }),
        401,
    ],
    ['resetMailsPerAddress', 200, '/auth/forgot-password', () => ({ email: createEmail('Unknown') }), 204],
    ['newOrgsPerAddress', 100, '/orgs', buildOrgBody, 200],
]) {
    test(`the limit of ${path} for one network address is ${limit}`, async () => {
        const rateLimit = createRateLimits(server.db)[limitName];
        await rateLimit.reset(LOOPBACK_ADDRESS);
        await rateLimit.consume(LOOPBACK_ADDRESS, limit - 1);
        assert.equal((await server.guest.send('POST', path, buildBody())).status, expectedStatus);
        assert.equal((await server.guest.send('POST', path, buildBody())).status, 429);
    });
}
