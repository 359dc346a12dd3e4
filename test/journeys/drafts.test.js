import { expect, OVERTIME, test, TRAVEL } from './fixtures.js';

const saveDraft = (client, type, payload) => client.post('/requests', { type, payload, draft: true });

const saveTravelDraft = async phone => {
    await phone.openTab('Requests', 'New request', 'Travel');
    await phone.fillFields({ Destination: 'Bandung' });
    await phone.tap('Save draft');
    await expect(phone.getButton('Edit and submit')).toBeVisible();
    await phone.goBack();
};

test('an overtime draft shows its duration', async ({ company: { employee }, openPhone }) => {
    await saveDraft(employee, 'overtime', OVERTIME);
    const phone = await openPhone(employee);
    await phone.openTab('Requests', 'Overtime Draft');
    await expect(phone.getText('17:00–19:00 (2 h)')).toBeVisible();
});

test('a job change draft names the employee and the new manager', async ({
    company: { hr, manager, employee },
    openPhone,
}) => {
    await saveDraft(manager, 'job_change', {
        targetMemberId: employee.id,
        field: 'manager',
        newValue: hr.id,
        effectiveDate: '2027-02-01',
    });
    const phone = await openPhone(manager);
    await phone.openTab('Requests', 'Job setup change Draft');
    await expect(phone.getText('Eka Lestari')).toBeVisible();
    await expect(phone.getText('Hana Pratiwi')).toBeVisible();
});

test('a saved draft shows its edit after Back', async ({ company: { employee }, openPhone }) => {
    await saveDraft(employee, 'travel', TRAVEL);
    const phone = await openPhone(employee);
    await phone.openTab('Requests', 'Travel Draft', 'Edit and submit');
    await phone.fillFields({ Destination: 'Bandung' });
    await phone.goBack();
    await expect(phone.getText('Bandung')).toBeVisible();
});

test('a saved draft opens offline', async ({ company, openPhone }) => {
    const phone = await openPhone(company.employee);
    const listReply = phone.page.waitForResponse(
        async response => response.url().endsWith('/requests') && (await response.json()).items?.length === 1,
    );
    await saveTravelDraft(phone);
    await listReply;
    await phone.context.setOffline(true);
    await expect(phone.getText('You are offline')).toBeVisible();
    await phone.tap('Travel Draft');
    await expect(phone.getField('Destination')).toHaveValue('Bandung');
});

test('a saved draft that is discarded offline is withdrawn later', async ({
    company: { employee },
    openPhone,
}) => {
    await saveDraft(employee, 'travel', TRAVEL);
    const phone = await openPhone(employee);
    await phone.openTab('Requests', 'Travel Draft', 'Edit and submit');
    await phone.context.setOffline(true);
    await phone.tap('Discard draft');
    await phone.confirm('Discard');
    await expect(phone.getText('No requests')).toBeVisible();

    await phone.context.setOffline(false);
    await expect.poll(() => employee.listItems('/requests')).toMatchObject([{ status: 'withdrawn' }]);
});

test('a withdrawn draft leaves the list of drafts', async ({ company, openPhone }) => {
    const phone = await openPhone(company.employee);
    await saveTravelDraft(phone);
    await phone.tap('Status');
    await phone.confirm('Draft');
    await phone.tap('Travel Draft', 'Withdraw');
    await phone.confirm('Withdraw');
    await expect(phone.getText('Withdrawn')).toBeVisible();
    await phone.goBack();
    await expect(phone.getText('No requests')).toBeVisible();
});
