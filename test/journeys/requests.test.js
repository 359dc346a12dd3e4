import { expect, OVERTIME, PDF_BYTES, test, TRAVEL } from './fixtures.js';

const PDF_FILE = { name: 'Scan.pdf', mimeType: 'application/pdf', buffer: PDF_BYTES };

test('a half-filled form and its attachment survive closing the app', async ({
    company: { employee },
    openPhone,
}) => {
    const phone = await openPhone(employee);
    await phone.openTab('Requests', 'New request', 'Leave');
    await phone.selectOption('Leave type', 'Sick leave');
    await phone.tap('Attachment:');
    await phone.chooseFile('Choose a file', PDF_FILE);
    await expect(phone.getButton('Attachment: Scan.pdf')).toBeVisible();
    await phone.fillFields({ Reason: 'Fever' });

    await phone.restartApp();
    await phone.openTab('Requests', 'Leave Draft');
    await expect(phone.getField('Reason')).toHaveValue('Fever');
    await phone.tap('Submit', 'Scan.pdf');
    await expect(phone.page.getByTitle('Scan.pdf')).toBeVisible();
});

test('a saved draft is reopened, edited and submitted as one request', async ({
    company: { employee },
    openPhone,
}) => {
    const phone = await openPhone(employee);
    await phone.openTab('Requests', 'New request', 'Travel');
    await phone.fillFields({ Destination: 'Bandung' });
    await phone.tap('Save draft', 'Edit and submit');
    await phone.fillFields({ Purpose: 'Client visit', 'Estimated cost': '1250000.50' });
    await phone.tap('Submit');
    await expect(phone.getText('Rp 1,250,000.50')).toBeVisible();
    expect(await employee.listItems('/requests')).toMatchObject([
        { status: 'pending', payload: { destination: 'Bandung' } },
    ]);
});

test('a discarded draft leaves the list', async ({ company, openPhone }) => {
    const phone = await openPhone(company.employee);
    await phone.openTab('Requests', 'New request', 'Travel');
    await phone.fillFields({ Destination: 'Bandung' });
    await phone.tap('Discard draft');
    await phone.confirm('Discard');
    await expect(phone.getText('No requests')).toBeVisible();
});

test('a rejected request is copied into a new one', async ({ company: { manager, employee }, openPhone }) => {
    await manager.decideRequest(
        await employee.submitRequest('overtime', OVERTIME),
        'rejected',
        'One hour is enough',
    );
    const phone = await openPhone(employee);
    await phone.openTab('Requests', 'Overtime Rejected', 'Copy to a new request');
    await phone.pickDateTime('End time', '18:00');
    await phone.tap('Submit');
    await expect(phone.getText('17:00–18:00 (1 h)')).toBeVisible();
    expect(await employee.listItems('/requests')).toMatchObject([
        { status: 'pending' },
        { status: 'rejected' },
    ]);
});

test('the list filters by status', async ({ company: { manager, employee }, openPhone }) => {
    await manager.decideRequest(await employee.submitRequest('travel', TRAVEL));
    await employee.submitRequest('overtime', OVERTIME);
    const phone = await openPhone(employee);
    await phone.openTab('Requests', 'Status', 'Approved');
    await expect(phone.getButton('Travel')).toBeVisible();
    await expect(phone.getButton('Overtime')).toBeHidden();
});

test('an error stands beside its field, in Indonesian', async ({ company, openPhone }) => {
    const phone = await openPhone(company.employee, { locale: 'id-ID' });
    await phone.openTab('Pengajuan', 'Pengajuan baru', 'Lembur');
    await phone.pickDateTime('Jam selesai', '22:00');
    await phone.fillFields({ Alasan: 'Stok opname' });
    await phone.tap('Ajukan');
    await expect(phone.getText(/^Lembur dibatasi 4 jam sehari/)).toBeVisible();
});

test('a reimbursement for a trip is approved and then paid', async ({
    company: { hr, manager, employee },
    openPhone,
}) => {
    await manager.decideRequest(await employee.submitRequest('travel', TRAVEL));
    const phone = await openPhone(employee);
    await phone.openTab('Requests', 'New request', 'Reimbursement');
    await phone.selectOption('Trip', 'Surabaya · 12–13 Jan 2027');
    await phone.fillFields({ Purpose: 'Surabaya trip', Description: 'Hotel', Amount: '2900000' });
    await phone.tap('Receipt:');
    await phone.chooseFile('Choose a file', PDF_FILE);
    await phone.tap('Add an expense');
    await phone.fillFields({ Description: 'Taxi', Amount: '200000' });
    await phone.tap('Submit');

    const managerPhone = await openPhone(manager);
    await managerPhone.openTab('Approvals', 'Eka Lestari');
    await expect(managerPhone.getText('The claims for this trip are above its estimate.')).toBeVisible();
    await managerPhone.tap(/^Approve$/);
    await expect(phone.getText('Approved')).toBeVisible();

    const hrPhone = await openPhone(hr);
    await hrPhone.openTab('Admin', 'Reimbursements to pay', 'Eka Lestari', 'Mark paid');
    await hrPhone.confirm('Mark paid');
    await expect
        .poll(() => employee.listItems('/finance'))
        .toMatchObject([{ amount: 3_100_000, balance: 0 }]);
});

test('a job change shows HR the old value and takes effect', async ({
    company: { hr, manager, employee },
    openPhone,
}) => {
    const phone = await openPhone(manager);
    await phone.openTab('Requests', 'New request', 'Job setup change');
    await phone.pickPerson('Employee:', 'Eka Lestari');
    await phone.fillFields({ 'New value': 'Senior Accountant' });
    await phone.tap('Submit');

    const hrPhone = await openPhone(hr);
    await hrPhone.openTab('Approvals', 'Maman Suherman');
    await expect(hrPhone.getText('Accountant')).toBeVisible();
    await hrPhone.tap(/^Approve$/);
    await expect.poll(async () => (await employee.get('/me')).position).toBe('Senior Accountant');
});

test('an error goes when another field corrects it', async ({ company, openPhone }) => {
    const phone = await openPhone(company.employee);
    await phone.openTab('Requests', 'New request', 'Overtime');
    await phone.pickDateTime('End time', '22:00');
    await phone.fillFields({ Reason: 'Stock count' });
    await phone.tap('Submit');
    await expect(phone.page.getByRole('alert')).toBeVisible();
    await phone.pickDateTime('Start time', '19:00');
    await expect(phone.getButton('Start time: 19:00')).toBeVisible();
    await expect(phone.page.getByRole('alert')).toBeHidden();
});
