import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
    createCompany,
    createOrg,
    inviteMember,
    openEventSocket,
    OVERTIME,
    setUpServer,
    signInAgain,
} from '../setup.js';

const server = await setUpServer();

const setActive = (hr, member, active) => hr.patch(`/admin/members/${member.id}`, { active });

test("deactivation ends the member's token and socket", async () => {
    const { hr, employee } = await createCompany(server);
    const stream = await openEventSocket(employee);
    await setActive(hr, employee, false);
    await assert.rejects(employee.get('/home'), { status: 401 });
    assert.equal(await stream.closeCode, 4401);
});

test("deactivation withdraws the member's pending requests", async () => {
    const { hr, employee } = await createCompany(server);
    const { id } = await employee.submitRequest('overtime', OVERTIME);
    await setActive(hr, employee, false);
    assert.equal((await hr.get(`/requests/${id}`)).status, 'withdrawn');
});

test('a deactivated member can sign in again only after reactivation', async () => {
    const { hr, employee } = await createCompany(server);
    await setActive(hr, employee, false);
    await assert.rejects(signInAgain(employee), { status: 401, code: 'member_inactive' });
    await setActive(hr, employee, true);
    assert.equal((await signInAgain(employee)).id, employee.id);
});

test('the last HR admin who has joined cannot be deactivated or demoted', async () => {
    const hr = await createOrg(server);
    await inviteMember(hr, 'Not Joined', { role: 'hr_admin' });
    await assert.rejects(setActive(hr, hr, false), { code: 'last_hr_admin' });
    await assert.rejects(hr.patch(`/admin/members/${hr.id}`, { role: 'approver' }), {
        code: 'last_hr_admin',
    });
});

test('a cycle of managers is refused', async () => {
    const { hr, manager, employee } = await createCompany(server);
    await assert.rejects(hr.patch(`/admin/members/${manager.id}`, { managerId: employee.id }), {
        code: 'manager_cycle',
    });
});

test('the e-mail address of a member who has joined cannot change', async () => {
    const { hr, employee } = await createCompany(server);
    await assert.rejects(hr.patch(`/admin/members/${employee.id}`, { email: 'new@example.com' }), {
        code: 'email_locked',
    });
});

test('an employee number is unique in the organization', async () => {
    const hr = await createOrg(server);
    await inviteMember(hr, 'Eka Lestari', { employeeNo: '00123' });
    await assert.rejects(inviteMember(hr, 'Dwi Lestari', { employeeNo: '00123' }), {
        code: 'employee_no_in_use',
    });
});

test('the member list pages by name without gaps', async () => {
    const { hr } = await createCompany(server);
    const firstPage = await hr.get('/admin/members?limit=2');
    const secondPage = await hr.get(`/admin/members?limit=2&cursor=${firstPage.nextCursor}`);
    const names = [...firstPage.items, ...secondPage.items].map(({ name }) => name);
    assert.deepEqual(names, ['Eka Lestari', 'Hana Pratiwi', 'Maman Suherman']);
    assert.equal(secondPage.nextCursor, null);
});

test('the audit log keeps the old and new value of a change', async () => {
    const { hr, employee } = await createCompany(server);
    await hr.patch(`/admin/members/${employee.id}`, { grade: 'G4', position: 'Accountant' });
    const [{ action, actorId, before, after }] = await hr.listItems(`/admin/audit?memberId=${employee.id}`);
    assert.deepEqual(
        [action, actorId, before, after],
        ['member.updated', hr.id, { grade: 'G3' }, { grade: 'G4' }],
    );
});

test('the audit log cannot be changed', async () => {
    await assert.rejects(server.db('auditLog').delete(), /append-only/);
});

test('a join date can lie before 2000', async () => {
    const { member } = await inviteMember(await createOrg(server), 'Pak Slamet', { joinDate: '1994-03-01' });
    assert.equal(member.joinDate, '1994-03-01');
});
