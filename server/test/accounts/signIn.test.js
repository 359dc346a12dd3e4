import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createCompany, createOrg, openEventSocket, PASSWORD, setUpServer, signInAgain } from '../setup.js';

const server = await setUpServer();

const signIn = (email, password) => server.guest.post('/auth/login', { email, password });

test('sign-in ignores the case and outer spaces of the e-mail address', async () => {
    const hr = await createOrg(server);
    const { member } = await signIn(`  ${hr.member.email.toUpperCase()} `, PASSWORD);
    assert.equal(member.id, hr.id);
});

test('a wrong password and an unknown address get the same refusal', async () => {
    const hr = await createOrg(server);
    const expected = { status: 401, code: 'wrong_credentials' };
    await assert.rejects(signIn(hr.member.email, 'wrong password'), expected);
    await assert.rejects(signIn('nobody@example.com', PASSWORD), expected);
});

test('ten failures block the account, even for the right password', async () => {
    const { member } = await createOrg(server);
    for (let attempt = 0; attempt < 10; attempt += 1) {
        await assert.rejects(signIn(member.email, 'wrong password'), { status: 401 });
    }
    await assert.rejects(signIn(member.email, PASSWORD), { status: 429 });
});

test('successful sign-ins do not count against the limit', async () => {
    const hr = await createOrg(server);
    const clients = await Promise.all(Array.from({ length: 12 }, () => signInAgain(hr)));
    assert.equal(new Set(clients.map(client => client.token)).size, 12);
});

test('a token expires after 30 idle days', async () => {
    const hr = await createOrg(server);
    server.setTime('2027-02-10 09:00');
    await assert.rejects(hr.get('/home'), { status: 401 });
});

test('a token in regular use expires after 180 days', async () => {
    const hr = await createOrg(server);
    for (const date of ['02-05', '03-01', '03-25', '04-20', '05-15', '06-10', '07-05']) {
        server.setTime(`2027-${date} 09:00`);
        await hr.get('/me');
    }
    server.setTime('2027-07-10 09:00');
    await assert.rejects(hr.get('/me'), { status: 401 });
});

test('signing out ends the token', async () => {
    const hr = await createOrg(server);
    await hr.post('/auth/logout');
    await assert.rejects(hr.get('/home'), { status: 401 });
});

test('a member signs another of their devices out, which closes only its socket', async () => {
    const phone = await createOrg(server);
    const tablet = await signInAgain(phone);
    const [phoneStream, tabletStream] = await Promise.all([phone, tablet].map(openEventSocket));

    const otherSession = (await phone.listItems('/me/sessions')).find(session => !session.current);
    await phone.delete(`/me/sessions/${otherSession.id}`);

    assert.equal(await tabletStream.closeCode, 4401);
    assert.equal(phoneStream.socket.readyState, phoneStream.socket.OPEN);
});

test('HR signs a member out everywhere', async () => {
    const { hr, employee } = await createCompany(server);
    await hr.post(`/admin/members/${employee.id}/sign-out`);
    await assert.rejects(employee.get('/home'), { status: 401 });
});
