import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMember, buildLeave, createCompany, listNotificationKinds, setUpServer } from '../setup.js';

const server = await setUpServer();

const createTeamWithLeave = async () => {
    const company = await createCompany(server);
    const { hr, manager, employee, annualLeave } = company;
    await manager.decideRequest(
        await employee.submitRequest('leave', buildLeave(annualLeave, '2027-01-08', '2027-01-11')),
    );
    return { ...company, peer: await addMember(hr, 'Putu Wijaya', { managerId: manager.id }) };
};

test('a colleague sees that a member is away, but no grade, reason or leave type', async () => {
    const { manager, employee, peer } = await createTeamWithLeave();
    assert.deepEqual(await peer.get(`/colleagues/${employee.id}`), {
        id: employee.id,
        name: 'Eka Lestari',
        email: employee.member.email,
        position: 'Accountant',
        department: 'Finance',
        managerId: manager.id,
        managerName: 'Maman Suherman',
        away: true,
    });
});

test('the team calendar lists the working days on which teammates are away', async () => {
    const { employee, peer } = await createTeamWithLeave();
    assert.deepEqual(await peer.listItems('/team-calendar?month=2027-01'), [
        { id: employee.id, name: 'Eka Lestari', dates: ['2027-01-08', '2027-01-11'] },
    ]);
});

test('search matches part of a name in any case', async () => {
    const { manager } = await createCompany(server);
    assert.deepEqual(
        (await manager.listItems('/colleagues?search=LEST')).map(({ name }) => name),
        ['Eka Lestari'],
    );
});

test('search treats % as text', async () => {
    const { manager } = await createCompany(server);
    assert.deepEqual(await manager.listItems('/colleagues?search=%25'), []);
});

test("a department's announcement reaches only that department", async () => {
    const { hr, manager, employee } = await createCompany(server);
    await hr.post('/admin/announcements', {
        title: 'Audit week',
        body: 'From Monday.',
        department: 'Finance',
    });

    assert.equal((await employee.get('/home')).announcements[0].title, 'Audit week');
    assert.deepEqual(await listNotificationKinds(employee), ['announcement_posted']);
    assert.deepEqual(await manager.listItems('/announcements'), []);
    assert.deepEqual(await listNotificationKinds(manager), []);
});

test('deleting an announcement recalls its notifications', async () => {
    const { hr, employee } = await createCompany(server);
    const { id } = await hr.post('/admin/announcements', { title: 'Sent by mistake', body: 'Draft' });
    await hr.delete(`/admin/announcements/${id}`);
    assert.deepEqual(await listNotificationKinds(employee), []);
});

test('search pages through the names that begin with the text, then the other matches', async () => {
    const { hr } = await createCompany(server);
    for (const name of ['Dewi Sari', 'Sari Puspita', 'Sarif Usman', 'Tuti Mayasari']) {
        await addMember(hr, name);
    }
    const pages = [await hr.get('/colleagues?search=sari&limit=1')];
    while (pages.at(-1).nextCursor) {
        pages.push(await hr.get(`/colleagues?search=sari&limit=1&cursor=${pages.at(-1).nextCursor}`));
    }
    assert.deepEqual(
        pages.map(({ items }) => items[0].name),
        ['Sari Puspita', 'Sarif Usman', 'Dewi Sari', 'Tuti Mayasari'],
    );
});
