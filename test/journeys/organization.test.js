import { expect, test } from './fixtures.js';

test('HR adds Saturday to the work week', async ({ company: { hr, employee }, openPhone }) => {
    const phone = await openPhone(hr);
    await phone.openTab('Admin', 'Organization');
    await phone.page.getByRole('checkbox', { name: 'Sat' }).click();
    await phone.tap('Save');
    await expect
        .poll(async () => (await employee.get('/home')).schedule.workDays)
        .toEqual([1, 2, 3, 4, 5, 6]);
});

test('HR adds a leave type with carry-over', async ({ company: { hr }, openPhone }) => {
    const phone = await openPhone(hr);
    await phone.openTab('Admin', 'Leave types and quotas', 'New leave type');
    await phone.fillFields({ Name: 'Study leave', 'Days a year': '4,5', 'Days that can carry over': '2' });
    await phone.selectOption('Carried days usable until', '31 March');
    await phone.tap('Save');
    await expect(phone.getButton('Study leave Up to 2 days carry over 4.5 days')).toBeVisible();
});

test("HR's adjustment appears in the employee's ledger", async ({ company: { hr, employee }, openPhone }) => {
    const hrPhone = await openPhone(hr);
    await hrPhone.openTab(
        'Admin',
        'People',
        'Eka Lestari',
        'Leave balances',
        'Annual leave',
        'Adjust balance',
    );
    await hrPhone.fillFields({ Days: '2', Reason: 'Ten years of service' });
    await hrPhone.confirm('Save');

    const phone = await openPhone(employee);
    await phone.tap('Annual leave of 14 days');
    await expect(phone.getText('Ten years of service')).toBeVisible();
});

test('HR adds collective leave with one tap', async ({ company, openPhone }) => {
    const phone = await openPhone(company.hr);
    await phone.openTab('Admin', 'Holidays', 'Add collective leave');
    await expect(phone.getText('Collective leave: Lunar New Year')).toBeVisible();
});

test('HR adds a holiday and deletes it', async ({ company, openPhone }) => {
    const phone = await openPhone(company.hr);
    await phone.openTab('Admin', 'Holidays', 'Add a holiday');
    await phone.pickDateTime('Date', '2027-01-15');
    await phone.fillFields({ Name: 'Company outing' });
    await phone.confirm('Save');
    await phone.tap('Delete Company outing');
    await phone.confirm('Delete');
    await expect.poll(() => company.hr.listItems('/holidays?year=2027')).toHaveLength(18);
});

test('a radius typed with a thousands separator is read whole', async ({ company: { hr }, openPhone }) => {
    const phone = await openPhone(hr, { locale: 'id-ID' });
    await phone.openTab('Admin', 'Organisasi');
    await phone.fillFields({ 'Radius (meter)': '' });
    await phone.getField('Radius (meter)').pressSequentially('1.000');
    await phone.tap('Simpan');
    await expect.poll(async () => (await hr.get('/home')).org.radiusM).toBe(1000);
});
