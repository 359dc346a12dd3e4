import { readFile } from 'node:fs/promises';
import {
    buildLeave,
    createEmail,
    createOrg,
    expect,
    OVERTIME,
    PASSWORD,
    PDF_BYTES,
    test,
} from './fixtures.js';

test('1. New organization', async ({ openPhone }) => {
    const phone = await openPhone();
    await phone.tap('Create organization');
    await phone.selectOption('Time zone', 'Asia/Jakarta');
    await phone.tap('Use my position');
    await expect(phone.getField('Radius (metres)')).toHaveValue('100');
    await phone.fillFields({
        'Organization name': 'PT Baru',
        'Your name': 'Hana Pratiwi',
        'E-mail address': createEmail('Hana'),
        'New password': PASSWORD,
    });
    await phone.tap('Create organization');

    await expect(phone.getButton('My requests 0')).toBeVisible();
    await expect(phone.getButton('To approve 0')).toBeVisible();
    await expect(phone.getTab('Admin')).toBeVisible();
});

test('2. Invite', async ({ server, openPhone }) => {
    const hrPhone = await openPhone(await createOrg(server));
    await hrPhone.openTab('Admin', 'People', 'Invite a person');
    await hrPhone.fillFields({ 'Full name': 'Eka Lestari', 'E-mail address': createEmail('Eka') });
    await hrPhone.tap('Send invite');
    const code = await hrPhone.getText(/^[A-Z2-9]{8}$/).textContent();

    const phone = await openPhone();
    await phone.tap('I have an invite code');
    await phone.fillFields({ 'Invite code': code, 'New password': PASSWORD });
    await phone.tap('Join');

    await expect(phone.getText('Good morning, Eka')).toBeVisible();
    await expect(phone.page.getByRole('tab')).toHaveText([/Home/, /Requests/, /Finance/, /More/]);
});

test('3. Late clock-in', async ({ server, company, openPhone }) => {
    server.setTime('2027-01-12 08:15');
    const phone = await openPhone(company.employee);
    await phone.tap('Clock in', 'Clock in');
    await expect(phone.getText('You are 20 m away')).toBeVisible();

    await phone.goBack();
    await phone.tap('Attendance history');
    await expect(phone.getButton('Tue, 12 Jan Late 08:15')).toBeVisible();
});

test('4. Outside the radius', async ({ company, openPhone }) => {
    const phone = await openPhone(company.employee);
    await phone.setDistanceFromOffice(500);
    await phone.tap('Clock in', 'Clock in');

    await expect(
        phone.getText('You are outside the office area: 500 m away, and the limit is 100 m.'),
    ).toBeVisible();
    expect(await company.employee.listItems('/attendance')).toEqual([]);
});

test('5. Over quota', async ({ company: { manager, employee, annualLeave }, openPhone }) => {
    await manager.decideRequest(
        await employee.submitRequest('leave', buildLeave(annualLeave, '2027-01-18', '2027-01-29')),
    );
    const phone = await openPhone(employee);
    await phone.openTab('Requests', 'New request', 'Leave');
    await phone.pickDateTime('Start date', '2027-02-01');
    await phone.pickDateTime('End date', '2027-02-03');
    await phone.tap('Submit');

    await expect(phone.getText('Not enough leave balance in 2027: 3 requested, 2 left.')).toBeVisible();
    expect(await employee.listItems('/requests?status=pending')).toEqual([]);
});

test('6. Two-step leave approval', async ({ company: { hr, manager, employee }, openPhone }) => {
    const hrPhone = await openPhone(hr);
    await hrPhone.openTab('Admin', 'Approval chains', 'Leave', 'Add a step', 'Save');
    await expect(hrPhone.getText('Manager → HR')).toBeVisible();
    await hrPhone.goBack();

    const phone = await openPhone(employee);
    await phone.openTab('Requests', 'New request', 'Leave');
    await phone.pickDateTime('Start date', '2027-01-18');
    await phone.pickDateTime('End date', '2027-01-19');
    await phone.tap('Submit');
    await expect(phone.getText('Pending')).toBeVisible();

    await (await openPhone(manager)).openTab('Approvals', 'Eka Lestari', /^Approve$/);
    await hrPhone.openTab('Approvals', 'Eka Lestari', /^Approve$/);
    await expect(phone.getText('Approved')).toBeVisible();

    await phone.goBack();
    await phone.openTab('Home');
    await expect(phone.getText('10 left')).toBeVisible();
    await expect(phone.getButton('Notifications, 2 unread')).toBeVisible();
});

test('7. Rejection needs a comment', async ({ company: { manager, employee }, openPhone }) => {
    const { id } = await employee.submitRequest('overtime', OVERTIME);
    const phone = await openPhone(manager);
    await phone.openTab('Approvals', 'Eka Lestari', 'Reject');
    await expect(phone.getField('Comment')).toBeVisible();
    await phone.tap('Reject');
    await expect(phone.getText('Add a comment to explain the rejection.')).toBeVisible();

    await phone.fillFields({ Comment: 'Not this week' });
    await phone.tap('Reject');
    await expect(phone.getText('Nothing is waiting for you')).toBeVisible();
    expect((await employee.get(`/requests/${id}`)).status).toBe('rejected');
});

test('8. Advance record', async ({ company: { manager, employee }, openPhone }) => {
    const phone = await openPhone(employee);
    await phone.openTab('Requests', 'New request', 'Advance');
    await phone.getField('Amount').pressSequentially('2000000');
    await expect(phone.getField('Amount')).toHaveValue('2,000,000');
    await phone.fillFields({ 'Repayment months': '3', Purpose: 'School fees' });
    await phone.tap('Submit');

    await (await openPhone(manager)).openTab('Approvals', 'Eka Lestari', /^Approve$/);
    await phone.goBack();
    await phone.openTab('Finance');
    await expect(phone.getText('Rp 2,000,000 left of Rp 2,000,000')).toBeVisible();
});

test('9. Payslip net', async ({ company: { hr, employee }, openPhone }) => {
    const hrPhone = await openPhone(hr);
    await hrPhone.openTab('Admin', 'Publish payslip', 'Eka Lestari');
    await hrPhone.fillFields({ Amount: '5000' });
    await hrPhone.tap('Add a deduction');
    await hrPhone.fillFields({ Description: 'Tax', Amount: '500' });
    await expect(hrPhone.getText('Rp 4,500')).toBeVisible();
    await hrPhone.tap('Publish');

    const phone = await openPhone(employee);
    await phone.openTab('Finance', 'January 2027');
    await expect(phone.page.getByRole('group', { name: 'Net pay: Rp 4,500' })).toBeVisible();
    const pdf = await phone.receiveSharedFile('Share as PDF');
    expect(pdf.suggestedFilename()).toBe('Payslip January 2027 Eka Lestari.pdf');
    expect(await readFile(await pdf.path(), 'latin1')).toMatch(/^%PDF/);
});

test('10. Document visibility', async ({ company: { hr, manager, employee }, openPhone }) => {
    const hrPhone = await openPhone(hr);
    await hrPhone.openTab('More', 'Documents', 'Upload document', 'File:');
    await hrPhone.chooseFile('Choose a file', {
        name: 'Work agreement.pdf',
        mimeType: 'application/pdf',
        buffer: PDF_BYTES,
    });
    await hrPhone.selectOption('Category', 'Contracts');
    await hrPhone.pickPerson('Visible to:', 'Eka Lestari');
    await hrPhone.tap('Upload');
    await expect(hrPhone.getButton('Contracts 1')).toBeVisible();

    const phoneA = await openPhone(employee);
    await phoneA.openTab('More', 'Documents', 'Contracts');
    await expect(phoneA.getButton('Work agreement')).toBeVisible();

    const phoneB = await openPhone(manager);
    await phoneB.openTab('More', 'Documents');
    await expect(phoneB.getText('No documents')).toBeVisible();
});

test('11. Offline clock-in', async ({ server, company, openPhone }) => {
    server.setTime('2027-01-12 07:55');
    const phone = await openPhone(company.employee);
    await phone.tap('Clock in');
    await phone.context.setOffline(true);
    await phone.tap('Clock in');
    await expect(phone.getText('Waiting to be sent')).toBeVisible();

    server.setTime('2027-01-12 10:30');
    await phone.context.clock.setSystemTime(server.clock.now());
    await phone.context.setOffline(false);
    await expect(phone.getText('Waiting to be sent')).toBeHidden();

    await phone.goBack();
    await phone.tap('Attendance history');
    await expect(phone.getButton('Tue, 12 Jan Present 07:55 · Synced late')).toBeVisible();
});

test('12. Withdrawing a request', async ({ company: { manager, employee }, openPhone }) => {
    const phone = await openPhone(employee);
    await phone.openTab('Requests', 'New request', 'Overtime');
    await phone.pickDateTime('End time', '19:00');
    await phone.fillFields({ Reason: 'Stock count' });
    await phone.tap('Submit');
    const managerPhone = await openPhone(manager);
    await managerPhone.openTab('Approvals');
    await expect(managerPhone.getButton('Eka Lestari')).toBeVisible();

    await phone.tap('Withdraw');
    await phone.confirm('Withdraw');
    await expect(phone.getText('Withdrawn')).toBeVisible();
    await expect(managerPhone.getText('Nothing is waiting for you')).toBeVisible();
});
