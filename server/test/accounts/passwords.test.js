import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { createOrg, extractCode, PASSWORD, setUpServer, signInAgain } from '../setup.js';

const server = await setUpServer();

const NEW_PASSWORD = 'teh-tarik-hangat';

const requestResetCode = async email => {
    await server.guest.post('/auth/forgot-password', { email });
    return extractCode(await server.waitForMail(email, /Reset/));
};
const resetPassword = (email, code) =>
    server.guest.post('/auth/reset-password', { email, code, password: NEW_PASSWORD });
const signIn = (email, password) => server.guest.post('/auth/login', { email, password });

test('the reply to a forgotten password is the same for an unknown address', async () => {
    const { member } = await createOrg(server);
    for (const email of [member.email, 'nobody@example.com']) {
        assert.equal((await server.guest.send('POST', '/auth/forgot-password', { email })).status, 204);
    }
});

test('a reset ends all other sign-ins', async () => {
    const hr = await createOrg(server);
    await resetPassword(hr.member.email, await requestResetCode(hr.member.email));
    await assert.rejects(hr.get('/home'), { status: 401 });
});

test('a reset code works once', async () => {
    const { email } = (await createOrg(server)).member;
    const code = await requestResetCode(email);
    await resetPassword(email, code);
    await assert.rejects(resetPassword(email, code), { code: 'reset_code_invalid' });
});

test('a reset code expires after 15 minutes', async () => {
    const { email } = (await createOrg(server)).member;
    const code = await requestResetCode(email);
    server.setTime('2027-01-11 09:15');
    await assert.rejects(resetPassword(email, code), { code: 'reset_code_invalid' });
});

test("a reset lifts the account's sign-in limit", async () => {
    const { email } = (await createOrg(server)).member;
    await Promise.allSettled(Array.from({ length: 10 }, () => signIn(email, 'wrong password')));
    await resetPassword(email, await requestResetCode(email));
    assert.ok((await signIn(email, NEW_PASSWORD)).token);
});

test('changing the password needs the current one', async () => {
    const hr = await createOrg(server);
    const change = hr.post('/me/password', { currentPassword: 'wrong password', password: NEW_PASSWORD });
    await assert.rejects(change, { status: 422, code: 'wrong_password' });
});

test('changing the password signs out every other device', async () => {
    const phone = await createOrg(server);
    const tablet = await signInAgain(phone);
    await phone.post('/me/password', { currentPassword: PASSWORD, password: NEW_PASSWORD });
    await assert.rejects(tablet.get('/me'), { status: 401 });
    assert.equal((await phone.get('/me')).id, phone.id);
});

test("the operator's command prints a working reset code", async () => {
    const { email } = (await createOrg(server)).member;
    server.clock.reset();
    const script = fileURLToPath(new URL('../../src/recoverAdmin.js', import.meta.url));
    const { stdout } = await promisify(execFile)(process.execPath, [script, email], {
        env: { ...process.env, DATABASE_URL: server.databaseUrl },
    });
    assert.ok((await resetPassword(email, stdout.match(/Reset code: (\w+)/)[1])).token);
});
