import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createOrg, extractCode, inviteMember, PASSWORD, setUpServer } from '../setup.js';

const server = await setUpServer();

const acceptInvite = (code, password = PASSWORD) =>
    server.guest.post('/auth/accept-invite', { code, password });
const createInvite = async () => inviteMember(await createOrg(server), 'Eka Lestari');

test('the mailed code is the one shown to HR', async () => {
    const { code, member } = await createInvite();
    assert.equal(extractCode(await server.waitForMail(member.email, /Join/)), code);
});

test('a code ignores case', async () => {
    const { code, member } = await createInvite();
    assert.equal((await acceptInvite(code.toLowerCase())).member.id, member.id);
});

test('a code works once', async () => {
    const { code } = await createInvite();
    await acceptInvite(code);
    await assert.rejects(acceptInvite(code), { status: 422, code: 'invite_invalid' });
});

test('a code expires after 7 days', async () => {
    const { code } = await createInvite();
    server.setTime('2027-01-18 09:00');
    await assert.rejects(acceptInvite(code), { code: 'invite_expired', message: /Invite expired/ });
});

test('a common password is refused and leaves the code usable', async () => {
    const { code } = await createInvite();
    await assert.rejects(acceptInvite(code, 'Password1'), { status: 422, code: 'common_password' });
    assert.ok((await acceptInvite(code)).token);
});

test('inviting a person again replaces their code', async () => {
    const hr = await createOrg(server);
    const first = await inviteMember(hr, 'Eka Lestari');
    const second = await inviteMember(hr, 'Eka Lestari', { email: first.member.email });
    await assert.rejects(acceptInvite(first.code), { code: 'invite_invalid' });
    assert.equal((await acceptInvite(second.code)).member.id, first.member.id);
});

test('an address with an account in any organization cannot be invited', async () => {
    const [hr, otherHr] = [await createOrg(server), await createOrg(server)];
    await assert.rejects(inviteMember(hr, 'Hana', { email: otherHr.member.email }), {
        code: 'email_has_account',
    });
});

for (const [description, changes] of [
    ['correcting the e-mail address', { email: 'corrected@example.com' }],
    ['deactivation', { active: false }],
]) {
    test(`${description} revokes an unused code`, async () => {
        const hr = await createOrg(server);
        const { code, member } = await inviteMember(hr, 'Eka Lestari');
        await hr.patch(`/admin/members/${member.id}`, changes);
        await assert.rejects(acceptInvite(code), { code: 'invite_invalid' });
    });
}

test('inviting everyone mails only those without an invite', async () => {
    const hr = await createOrg(server);
    await inviteMember(hr, 'Already Invited');
    const { member } = await inviteMember(hr, 'Eka Lestari');
    await hr.patch(`/admin/members/${member.id}`, { email: 'uninvited@example.com' });

    assert.deepEqual(await hr.post('/admin/invites/all'), { invitedCount: 1 });
    const mail = await server.waitForMail('uninvited@example.com', /Join/);
    assert.equal((await acceptInvite(extractCode(mail))).member.id, member.id);
});
