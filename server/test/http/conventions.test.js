import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toNetworkAddress } from '../../src/http/rateLimits.js';
import { defineRoute } from '../../src/http/route.js';
import { readSettings } from '../../src/settings.js';
import { createOrg, setUpServer } from '../setup.js';

const server = await setUpServer();
const hr = await createOrg(server);

for (const path of [
    '/requests?status=unknown',
    '/requests?cursor=bad',
    '/requests?limit=201',
    '/leave-balances?year=1999',
    '/attendance?month=2027-13',
]) {
    test(`GET ${path} is refused with 422`, async () => {
        await assert.rejects(hr.get(path), { status: 422 });
    });
}

for (const path of ['/unknown', '/requests/not-an-id', '/requests/%E0%A4%A']) {
    test(`GET ${path} is refused with 404`, async () => {
        await assert.rejects(hr.get(path), { status: 404, code: 'not_found' });
    });
}

test('an unreadable body is refused with 400', async () => {
    assert.equal(
        (await fetch(`${server.url}/auth/login`, { method: 'POST', body: '{"email":' })).status,
        400,
    );
});

test('field errors are worded in the language of Accept-Language', async () => {
    await assert.rejects(
        hr.post('/admin/invites', { name: 'a\0b', role: 'employee' }, { 'Accept-Language': 'id' }),
        {
            status: 422,
            fields: { name: 'Teks ini memuat karakter yang tidak dapat disimpan.', email: 'Wajib diisi.' },
        },
    );
});

test('a route without an access rule cannot be declared', () => {
    assert.throws(
        () => defineRoute('GET /open', { summary: 'Open', input: {}, handle() {} }),
        /must declare/,
    );
});

test('an invalid setting is named in the error', () => {
    assert.throws(() => readSettings({ PORT: '3000' }), /DATABASE_URL: is required/);
});

test('limits count an IPv6 /64 as one address, and IPv4-mapped addresses separately', () => {
    const ips = ['2001:db8::1', '2001:db8::2', '::ffff:192.0.2.1', '::ffff:192.0.2.2'];
    assert.equal(new Set(ips.map(toNetworkAddress)).size, 3);
});
