import { addMember, buildLeave, expect, test } from './fixtures.js';

test('the team calendar shows who is away, but not why', async ({
    company: { hr, manager, employee, annualLeave },
    openPhone,
}) => {
    await manager.decideRequest(
        await employee.submitRequest('leave', buildLeave(annualLeave, '2027-01-13', '2027-01-14')),
    );
    const phone = await openPhone(await addMember(hr, 'Putu Wijaya', { managerId: manager.id }));
    await phone.openTab('More', 'Team calendar', '13 January, 1 away');
    await expect(phone.getText('13 Jan–14 Jan')).toBeVisible();
    await expect(phone.getText(/Annual leave|Family event/)).toBeHidden();
});

test("the directory leads from a person to their manager's reports", async ({ company, openPhone }) => {
    const phone = await openPhone(company.hr);
    await phone.openTab('More', 'Directory');
    await phone.fillFields({ 'Search people': 'accountant' });
    await expect(phone.getButton('Maman Suherman')).toBeHidden();
    await phone.tap('Eka Lestari', 'Maman Suherman');
    await expect(phone.getText('Direct reports')).toBeVisible();
    await expect(phone.getButton('Eka Lestari')).toBeVisible();
});

test("HR edits a person, and reads the change in that person's audit log", async ({ company, openPhone }) => {
    const phone = await openPhone(company.hr);
    await phone.openTab('Admin', 'People', 'Eka Lestari', 'Edit details');
    await phone.fillFields({ Grade: 'G4' });
    await phone.pickPerson('Manager:', 'Hana Pratiwi');
    await phone.tap('Save', 'Audit log');
    await expect(phone.getText('Grade: G4 (was G3)')).toBeVisible();
    await expect(phone.getText('Manager: Hana Pratiwi (was Maman Suherman)')).toBeVisible();
});

test('leaving a changed form asks first', async ({ company, openPhone }) => {
    const phone = await openPhone(company.hr);
    await phone.openTab('Admin', 'People', 'Invite a person');
    await phone.fillFields({ 'Full name': 'Half Typed' });
    await phone.goBack();
    await phone.confirm('Keep editing');
    await expect(phone.getField('Full name')).toHaveValue('Half Typed');
    await phone.goBack();
    await phone.confirm('Discard');
    await expect(phone.getButton('Eka Lestari')).toBeVisible();
});

test('a long list loads its next page at the end', async ({ server, company: { hr }, openPhone }) => {
    const members = Array.from({ length: 120 }, (_, index) => ({
        orgId: hr.org.id,
        name: `Zainal ${100 + index}`,
        email: `z${index}@example.com`,
        role: 'employee',
        createdOn: '2027-01-11',
    }));
    await server.db('members').insert(members);
    const phone = await openPhone(hr);
    await phone.openTab('More', 'Directory');
    await phone.getButton('Eka Lestari').hover();
    await expect(async () => {
        await phone.page.mouse.wheel(0, 5000);
        await expect(phone.getButton('Zainal 219')).toBeVisible({ timeout: 500 });
    }).toPass();
});

test("a demoted HR admin's open list stops showing other people's records", async ({
    company: { hr, employee },
    openPhone,
}) => {
    const secondAdmin = await addMember(hr, 'Putu Wijaya', { role: 'hr_admin' });
    await hr.post('/admin/finance', {
        memberId: employee.id,
        kind: 'advance',
        amount: 900,
        repaymentMonths: 3,
        date: '2027-01-04',
    });
    const phone = await openPhone(secondAdmin);
    await phone.streamReady;
    await phone.openTab('Admin', 'Who owes what');
    await expect(phone.getButton('Eka Lestari')).toBeVisible();
    await hr.patch(`/admin/members/${secondAdmin.id}`, { role: 'employee' });
    await expect(phone.getButton('Eka Lestari')).toBeHidden();
});

test('an HR admin who demotes themselves returns to Home', async ({ company: { hr }, openPhone }) => {
    await addMember(hr, 'Putu Wijaya', { role: 'hr_admin' });
    const phone = await openPhone(hr);
    await phone.openTab('Admin', 'People', 'Hana Pratiwi', 'Edit details');
    await phone.selectOption('Role', 'Employee');
    await phone.tap('Save');
    await expect(phone.getButton('Clock in')).toBeVisible();
    await expect(phone.getTab('Admin')).toBeHidden();
});
