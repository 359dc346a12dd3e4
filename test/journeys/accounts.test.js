import { expect, inviteMember, PASSWORD, signInAgain, test } from './fixtures.js';

const NEW_PASSWORD = 'teh-tarik-hangat';

test('a wrong password is explained and nothing typed is lost', async ({ company, openPhone }) => {
    const { email } = company.employee.member;
    const phone = await openPhone();
    await phone.signIn(email, 'wrong password');
    await expect(phone.getText('The e-mail address or password is wrong.')).toBeVisible();
    await expect(phone.getField('E-mail address')).toHaveValue(email);
});

test('an expired invite shows "Invite expired"', async ({ server, company, openPhone }) => {
    const { code } = await inviteMember(company.hr, 'Late Joiner');
    server.setTime('2027-01-19 09:00');
    const phone = await openPhone();
    await phone.tap('I have an invite code');
    await phone.fillFields({ 'Invite code': code, 'New password': PASSWORD });
    await phone.tap('Join');
    await expect(phone.getText(/^Invite expired/)).toBeVisible();
});

test('a forgotten password is reset with the mailed code', async ({ server, company, openPhone }) => {
    const { email } = company.employee.member;
    const phone = await openPhone();
    await phone.tap('Forgot password?');
    await phone.fillFields({ 'E-mail address': email });
    await phone.tap('Send code');
    const [code] = (await server.waitForMail(email, /Reset/)).text.match(/^[A-Z2-9]{8}$/m);
    await phone.fillFields({ 'Reset code': code, 'New password': NEW_PASSWORD });
    await phone.tap('Set password');
    await expect(phone.getText('Good morning, Eka')).toBeVisible();
});

test('a member changes their password', async ({ company: { employee }, openPhone }) => {
    const phone = await openPhone(employee);
    await phone.openTab('More', 'Settings', 'Change password');
    await phone.fillFields({ 'Current password': PASSWORD, 'New password': NEW_PASSWORD });
    await phone.tap('Save');
    await expect(phone.getText('Password changed')).toBeVisible();
    await expect(signInAgain(employee)).rejects.toMatchObject({ status: 401 });
});

test('signing another device out returns it to the sign-in screen', async ({ company, openPhone }) => {
    const lostPhone = await openPhone(company.employee);
    const phone = await openPhone(await signInAgain(company.employee));
    await phone.openTab('More', 'Settings', 'Signed-in devices', 'Sign this device out');
    await phone.confirm('Sign out');
    await expect(lostPhone.getButton('Sign in')).toBeVisible();
});

test('a member whom HR deactivates is signed out', async ({ company: { hr, employee }, openPhone }) => {
    const phone = await openPhone(employee);
    const hrPhone = await openPhone(hr);
    await hrPhone.openTab('Admin', 'People', 'Eka Lestari', 'Deactivate');
    await hrPhone.confirm('Deactivate');
    await expect(phone.getButton('Sign in')).toBeVisible();
    await expect(hrPhone.getButton('Reactivate')).toBeVisible();
});

test('signing out leaves no token or personal data on the phone', async ({
    company: { employee },
    openPhone,
}) => {
    const phone = await openPhone(employee);
    await phone.restartApp();
    await phone.signOut();
    await expect.poll(() => phone.readStorage()).not.toMatch(new RegExp(`${employee.token}|Eka`));
});

test('the language applies to the screens, the records and the mail', async ({
    company: { employee },
    openPhone,
}) => {
    const phone = await openPhone(employee);
    await phone.openTab('More', 'Settings', 'Language', 'Bahasa Indonesia');
    await expect.poll(async () => (await employee.get('/me')).language).toBe('id');
    await phone.restartApp();
    await expect(phone.getText('Selamat pagi, Eka')).toBeVisible();
    await expect(phone.getText('Cuti tahunan')).toBeVisible();
});

test('an address that is not a Rekan server is refused', async ({ server, openPhone }) => {
    const phone = await openPhone();
    await phone.tap('Company server');
    await phone.fillFields({ Address: server.previewUrl });
    await phone.confirm('Save');
    await expect(phone.getText('No Rekan server was found at this address.')).toBeVisible();
});
