import { expect, OVERTIME, PAYSLIP_LINES, test } from './fixtures.js';

const publishPayslip = ({ hr, employee }, period) =>
    hr.post('/admin/payslips', { memberId: employee.id, period, lines: PAYSLIP_LINES });

test('a banner announces a decision and opens the request', async ({
    company: { manager, employee },
    openPhone,
}) => {
    const request = await employee.submitRequest('overtime', OVERTIME);
    const phone = await openPhone(employee);
    await phone.streamReady;
    await manager.decideRequest(request);
    await phone.getText('Your overtime request was approved.').click();
    await expect(phone.getText('Stock count')).toBeVisible();
});

test('tapping a notification opens its record and marks it read', async ({ company, openPhone }) => {
    await publishPayslip(company, '2026-12');
    const phone = await openPhone(company.employee);
    await phone.tap('Notifications, 1 unread', 'Unread: Your payslip for December 2026 is ready.');
    await expect(phone.getText('Net pay')).toBeVisible();
    await expect.poll(async () => (await company.employee.get('/home')).unread).toBe(0);
});

test('all notifications are marked read at once', async ({ company, openPhone }) => {
    await publishPayslip(company, '2026-11');
    await publishPayslip(company, '2026-12');
    const phone = await openPhone(company.employee);
    await phone.tap('Notifications, 2 unread', 'Mark all read');
    await phone.goBack();
    await expect(phone.getButton('Notifications, 0 unread')).toBeVisible();
});

test('the toggles in Settings are saved on the server', async ({ company: { employee }, openPhone }) => {
    const phone = await openPhone(employee);
    await phone.openTab('More', 'Settings');
    await phone.flipSwitch('Banners');
    await phone.flipSwitch('E-mail');
    await expect
        .poll(() => employee.get('/me'))
        .toMatchObject({ bannersEnabled: false, emailEnabled: false });
});

test("a department's announcement appears on its members' open Home", async ({
    company: { hr, employee },
    openPhone,
}) => {
    const phone = await openPhone(employee);
    const hrPhone = await openPhone(hr);
    await hrPhone.openTab('Admin', 'Announcements', 'New announcement');
    await hrPhone.fillFields({ Title: 'Audit week', Message: 'The auditors arrive on <b>Monday</b>.' });
    await hrPhone.selectOption('Send to', 'Finance');
    await hrPhone.tap('Post');
    await phone.tap('Audit week');
    await expect(phone.getText('The auditors arrive on <b>Monday</b>.')).toBeVisible();
});

test('Back from a tapped banner returns to the request that was open', async ({
    company: { manager, employee },
    openPhone,
}) => {
    await employee.submitRequest('overtime', OVERTIME);
    const phone = await openPhone(manager);
    await phone.streamReady;
    await phone.openTab('Approvals', 'Eka Lestari');
    await employee.submitRequest('overtime', { ...OVERTIME, date: '2027-01-13', reason: 'Audit' });
    await phone.page.getByRole('status').click();
    await expect(phone.getText('Audit')).toBeVisible();
    await phone.goBack();
    await expect(phone.getText('Stock count')).toBeVisible();
});
