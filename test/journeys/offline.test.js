import { expect, OVERTIME, PASSWORD, test } from './fixtures.js';

/** Lets the next POST to `path` reach the server, and drops its reply. */
const dropNextReply = (phone, path) =>
    phone.context.route(`**/api${path}`, route => route.fetch().then(() => route.abort()), { times: 1 });

const queueClockIn = async phone => {
    await expect(phone.getButton('Clock in')).toBeVisible();
    await phone.setServerReachable(false);
    await phone.restartApp();
    await phone.tap('Clock in', 'Clock in');
    await expect(phone.getText('Waiting to be sent')).toBeVisible();
};

test('a full queue survives a restart and is sent in order', async ({
    server,
    company: { employee },
    openPhone,
}) => {
    const phone = await openPhone(employee);
    await queueClockIn(phone);
    server.setTime('2027-01-11 17:05');
    await phone.context.clock.setSystemTime(server.clock.now());
    await phone.tap('Clock out');
    await expect(phone.getText('11 Jan 2027, 17:05')).toBeVisible();

    await phone.setServerReachable(true);
    await phone.restartApp();
    await phone.tap('Attendance history');
    await expect(phone.getText('09:00–17:05 · Synced late')).toBeVisible();
});

test('a clock-in whose reply was lost is recorded once', async ({ company: { employee }, openPhone }) => {
    const phone = await openPhone(employee);
    await phone.tap('Clock in');
    await dropNextReply(phone, '/attendance/clock');
    await phone.tap('Clock in', 'Send now');
    await expect(phone.getText('Waiting to be sent')).toBeHidden();
    expect(await employee.listItems('/attendance')).toMatchObject([{ clockOut: null, syncedLate: false }]);
});

test("a member's queue waits while another member uses the phone", async ({
    company: { manager, employee },
    openPhone,
}) => {
    const phone = await openPhone(employee);
    await queueClockIn(phone);
    await phone.goBack();
    await phone.signOut();
    await phone.setServerReachable(true);

    await phone.signIn(manager.member.email, PASSWORD);
    await expect(phone.getText('Not yet in')).toBeVisible();
    await phone.signOut();
    expect(await manager.listItems('/attendance')).toEqual([]);

    await phone.signIn(employee.member.email, PASSWORD);
    await expect.poll(() => employee.listItems('/attendance')).toMatchObject([{ syncedLate: true }]);
});

test('offline, an approver sees the banner and cannot decide', async ({
    company: { manager, employee },
    openPhone,
}) => {
    await employee.submitRequest('overtime', OVERTIME);
    const phone = await openPhone(manager);
    await phone.openTab('Approvals', 'Eka Lestari');
    await expect(phone.getButton(/^Approve$/)).toBeEnabled();
    await phone.context.setOffline(true);
    await expect(phone.getText('You are offline')).toBeVisible();
    await expect(phone.getButton(/^Approve$/)).toBeDisabled();
});

test('a list that fails to load offers Retry', async ({ company, openPhone }) => {
    const phone = await openPhone(company.employee);
    await phone.context.route('**/api/colleagues*', route => route.fulfill({ status: 503 }));
    await phone.openTab('More', 'Directory');
    await expect(phone.getText('This could not be loaded')).toBeVisible();
    await phone.context.unrouteAll();
    await phone.tap('Retry');
    await expect(phone.getButton('Maman Suherman')).toBeVisible();
});

test('a form whose reply was lost creates one record when it is sent again', async ({
    company: { hr, employee },
    openPhone,
}) => {
    const phone = await openPhone(hr);
    await phone.openTab('Admin', 'New financial entry');
    await phone.pickPerson('Employee:', 'Eka Lestari');
    await phone.fillFields({ Amount: '750000' });
    await dropNextReply(phone, '/admin/finance');
    await phone.tap('Save');
    await expect(phone.getText(/^The server cannot be reached/)).toBeVisible();
    await phone.tap('Save');
    await expect(phone.getText('Repayment plan')).toBeVisible();
    expect(await employee.listItems('/finance')).toHaveLength(1);
});

test('a draft saved offline reaches the server later, unsubmitted', async ({
    company: { employee },
    openPhone,
}) => {
    const phone = await openPhone(employee);
    await phone.openTab('Requests', 'New request', 'Travel');
    await phone.context.setOffline(true);
    await phone.fillFields({ Destination: 'Bandung' });
    await phone.tap('Save draft');
    await expect(phone.getButton('Travel Draft')).toBeVisible();
    await phone.context.setOffline(false);
    await expect
        .poll(() => employee.listItems('/requests'))
        .toMatchObject([{ status: 'draft', payload: { destination: 'Bandung' } }]);
});

test('a next page that fails offers Retry at the end of the list', async ({
    company: { employee },
    openPhone,
}) => {
    const phone = await openPhone(employee);
    const firstPage = await employee.get('/colleagues?limit=1');
    await phone.context.route('**/api/colleagues', route => route.fulfill({ json: firstPage }));
    await phone.context.route(/cursor=/, route => route.fulfill({ status: 503 }));
    await phone.openTab('More', 'Directory');
    await expect(phone.getText('This could not be loaded')).toBeVisible();
    await expect(phone.getButton('Eka Lestari')).toBeVisible();

    await phone.context.unroute(/cursor=/);
    await phone.tap('Retry');
    await expect(phone.getButton('Maman Suherman')).toBeVisible();
});
