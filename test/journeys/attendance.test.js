import { createCompany, expect, test } from './fixtures.js';

const clockInOnFriday = employee =>
    employee.post('/attendance/clock', { deviceTime: '2027-01-08T08:30:00+07:00', withinRadius: true });

test('a denied location blocks clocking in where there is a radius', async ({ company, openPhone }) => {
    const phone = await openPhone(company.employee, { permissions: [] });
    await phone.tap('Clock in', 'Clock in');
    await expect(phone.getText(/^Rekan needs your location/)).toBeVisible();
});

test('without a radius, clocking in needs no location', async ({ server, openPhone }) => {
    const phone = await openPhone((await createCompany(server)).employee, { permissions: [] });
    await phone.tap('Clock in', 'Clock in');
    await expect(phone.getButton('Clock out')).toBeVisible();
});

test("the app asks before a clock-out ahead of the shift's end", async ({ company, openPhone }) => {
    const phone = await openPhone(company.employee);
    await phone.tap('Clock in', 'Clock in', 'Clock out');
    await expect(phone.getText('Clock out early?')).toBeVisible();
    await phone.confirm('Clock out');
    await expect(phone.getText('You have clocked in and out for today.')).toBeVisible();
});

test("a phone with a wrong clock is told so, with the tap's time", async ({ company, openPhone }) => {
    const phone = await openPhone(company.employee, { time: new Date('2027-01-11T07:55:00+07:00') });
    await phone.tap('Clock in', 'Clock in');
    await expect(phone.getText('Your clock-in of 11 Jan 2027, 07:55 was not recorded')).toBeVisible();
    await expect(phone.getText(/^Your phone's clock is wrong/)).toBeVisible();
});

test("the member's coordinates reach neither a request nor the phone's storage", async ({
    company,
    openPhone,
}) => {
    const coordinatePattern = /6\.20861|106\.84572/;
    const phone = await openPhone(company.employee, {
        geolocation: { latitude: -6.208613, longitude: 106.845727 },
    });
    const traffic = [];
    phone.page.on('request', request => traffic.push(request.url(), request.headers(), request.postData()));
    await phone.tap('Clock in');
    await phone.setServerReachable(false);
    await phone.tap('Clock in');
    await expect(phone.getText('Waiting to be sent')).toBeVisible();

    const storage = await phone.readStorage();
    expect(storage).toMatch(/deviceTime/);
    expect(storage).not.toMatch(coordinatePattern);
    expect(JSON.stringify(traffic)).toMatch(/withinRadius/);
    expect(JSON.stringify(traffic)).not.toMatch(coordinatePattern);
});

test('a forgotten clock-out is fixed from the day itself', async ({
    company: { manager, employee },
    openPhone,
}) => {
    await clockInOnFriday(employee);
    const phone = await openPhone(employee);
    await phone.tap('Attendance history', 'Fri, 8 Jan', 'I forgot to clock out');
    await phone.pickDateTime('Time out', '17:20');
    await phone.fillFields({ Reason: 'Battery died' });
    await phone.tap('Submit');

    await (await openPhone(manager)).openTab('Approvals', 'Eka Lestari', /^Approve$/);
    await phone.goBack();
    await expect(phone.getText('08:30–17:20 · Synced late · Corrected')).toBeVisible();
});

test('HR corrects a day from the Today board', async ({ company: { hr, employee }, openPhone }) => {
    await clockInOnFriday(employee);
    const phone = await openPhone(hr);
    await phone.openTab(
        'Admin',
        'Who is in today',
        'Eka Lestari Not yet in',
        'Fri, 8 Jan',
        'Correct this day',
    );
    await phone.pickDateTime('Time in', '08:00');
    await phone.fillFields({ Reason: 'Gate log' });
    await phone.tap('Save');
    await expect(phone.getButton('Fri, 8 Jan Present 08:00')).toBeVisible();
});

test('approved remote work lets a member clock in outside the radius', async ({
    company: { hr, manager, employee },
    openPhone,
}) => {
    const hrPhone = await openPhone(hr);
    await hrPhone.openTab('Admin', 'Approval chains', 'Remote work Off');
    await hrPhone.flipSwitch('In use');
    await hrPhone.tap('Save');
    await expect(hrPhone.getButton('Remote work Manager')).toBeVisible();

    const phone = await openPhone(employee, { permissions: [] });
    await phone.openTab('Requests', 'New request', 'Remote work');
    await phone.fillFields({ Reason: 'Flooded road' });
    await phone.tap('Submit');
    await (await openPhone(manager)).openTab('Approvals', 'Eka Lestari', /^Approve$/);
    await phone.goBack();
    await phone.openTab('Home', 'Clock in');
    await expect(phone.getText('Remote work: clock in from anywhere today')).toBeVisible();
    await phone.tap('Clock in');
    await expect.poll(async () => (await employee.get('/home')).today?.radiusWaiver).toBe('remote_work');
});

test("a second tap after the shift's end asks before it clocks out", async ({
    server,
    company,
    openPhone,
}) => {
    server.setTime('2027-01-11 18:00');
    const phone = await openPhone(company.employee);
    await phone.tap('Clock in', 'Clock in', 'Clock out');
    await expect(phone.getText(/^You have only just clocked in/)).toBeVisible();
});
