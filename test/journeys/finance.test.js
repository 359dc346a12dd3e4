import { expect, PAYSLIP_LINES, test } from './fixtures.js';

const publishDecember = ({ hr, employee }) =>
    hr.post('/admin/payslips', { memberId: employee.id, period: '2026-12', lines: PAYSLIP_LINES });

test('a new payslip starts from the last one and repays the due instalment', async ({
    company,
    openPhone,
}) => {
    const { hr, employee } = company;
    await publishDecember(company);
    const advance = await hr.post('/admin/finance', {
        memberId: employee.id,
        kind: 'advance',
        amount: 900,
        repaymentMonths: 3,
        date: '2027-01-04',
    });
    const phone = await openPhone(hr);
    await phone.openTab('Admin', 'Publish payslip', 'Eka Lestari');
    await expect(phone.getText('Rp 4,200')).toBeVisible();
    await phone.tap('Publish');
    await expect.poll(async () => (await employee.get(`/finance/${advance.id}`)).balance).toBe(600);
});

test('HR revises a payslip to a negative net after confirming it', async ({ company, openPhone }) => {
    await publishDecember(company);
    const phone = await openPhone(company.hr);
    await phone.openTab('Admin', 'Published payslips', 'Eka Lestari', 'Revise payslip');
    await phone.fillFields({ Reason: 'Damaged laptop', Amount: '6000' });
    await phone.tap('Publish revision');
    await expect(phone.getText(/^The deductions are larger than the earnings/)).toBeVisible();
    await phone.flipSwitch('The net pay is meant to be negative');
    await phone.tap('Publish revision');
    await expect(phone.page.getByRole('group', { name: 'Net pay: −Rp 1,000' })).toBeVisible();
});

test('HR retracts a payslip', async ({ company, openPhone }) => {
    await publishDecember(company);
    const phone = await openPhone(company.hr);
    await phone.openTab('Admin', 'Published payslips', 'Eka Lestari', 'Retract payslip');
    await phone.fillFields({ Reason: 'Wrong person' });
    await phone.confirm('Retract payslip');
    await expect(phone.getText('Retracted')).toBeVisible();
    expect(await company.employee.listItems('/payslips')).toEqual([]);
});

test("a bill goes from HR to its approver, and HR's list follows the decision", async ({
    company: { hr, manager },
    openPhone,
}) => {
    const hrPhone = await openPhone(hr);
    await hrPhone.openTab('Admin', 'Bills', 'New bill');
    await hrPhone.fillFields({ Vendor: 'PLN', Amount: '1250000' });
    await hrPhone.pickPerson('Approver:', 'Maman Suherman');
    await hrPhone.tap('Send for authorization');

    const phone = await openPhone(manager);
    await phone.openTab('Finance', 'PLN', 'Authorize');
    await phone.confirm('Authorize');
    await expect(hrPhone.getButton('PLN Authorized')).toBeVisible();
});

test('HR publishes the final payslip of a deactivated person', async ({ company, openPhone }) => {
    const { hr, employee } = company;
    await publishDecember(company);
    await hr.patch(`/admin/members/${employee.id}`, { active: false });
    const phone = await openPhone(hr);
    await phone.openTab('Admin', 'People', 'Eka Lestari', 'Publish payslip', /^Publish$/);
    await expect(phone.getButton('Share as PDF')).toBeVisible();
});

test("an amount's first digit can be replaced", async ({ company, openPhone }) => {
    const phone = await openPhone(company.hr);
    await phone.openTab('Admin', 'New financial entry');
    await phone.fillFields({ Amount: '2000000' });
    for (const key of ['Home', 'Delete', 'Home', '3']) {
        await phone.getField('Amount').press(key);
    }
    await expect(phone.getField('Amount')).toHaveValue('3,000,000');
});

test("a payslip's totals stay on one line each on a narrow screen", async ({
    company: { hr, employee },
    openPhone,
}) => {
    const lines = [{ ...PAYSLIP_LINES[0], amount: 125_000_000 }, PAYSLIP_LINES[1]];
    await hr.post('/admin/payslips', { memberId: employee.id, period: '2026-12', lines });
    const phone = await openPhone(employee, { viewport: { width: 246, height: 520 } });
    await phone.openTab('Finance', 'December 2026');
    const measureHeight = async name =>
        (await phone.page.getByRole('group', { name }).getByText(/^Rp/).boundingBox()).height;
    expect(await measureHeight(/^Earnings/)).toBe(await measureHeight(/^Deductions/));
});
