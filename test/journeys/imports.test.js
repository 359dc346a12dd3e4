import { expect, test } from './fixtures.js';
import { createSheetFile, readDownloadLines } from './sheets.js';

const openImport = async (openPhone, hr, kindName) => {
    const phone = await openPhone(hr);
    await phone.openTab('Admin', 'Import from a spreadsheet', kindName);
    return phone;
};

const chooseCsv = (phone, lines, buttonName = 'Choose a file') =>
    phone.chooseFile(buttonName, createSheetFile('data.csv', lines));

test('HR corrects a column and a date format before importing people', async ({
    company: { hr },
    openPhone,
}) => {
    const phone = await openImport(openPhone, hr, 'People');
    await chooseCsv(phone, ['Badge,Name,Email,Hired,Join date', '007,Agus,agus@example.com,yes,03/02/2021']);
    await expect(phone.getText(/^These dates are read day first/)).toBeVisible();

    await phone.tap('Badge (A)');
    await phone.confirm('Employee number');
    await phone.tap('Format of Join date', 'Month first', 'Import 1 person');

    await expect(phone.getText('People imported')).toBeVisible();
    expect(await hr.listItems('/admin/members?search=agus')).toMatchObject([
        { employeeNo: '007', joinDate: '2021-03-02' },
    ]);
});

test('an error names its cell and blocks the import until the file is replaced', async ({
    company,
    openPhone,
}) => {
    const phone = await openImport(openPhone, company.hr, 'People');
    await chooseCsv(phone, ['Name,Email', 'Agus,agus@example.com', 'Bayu,bayu']);
    await expect(phone.getText('Row 3 · Email (B)')).toBeVisible();
    await expect(phone.getButton('Import people')).toBeDisabled();

    await chooseCsv(
        phone,
        ['Name,Email', 'Agus,agus@example.com', 'Bayu,bayu@example.com'],
        'Choose another',
    );
    await expect(phone.getButton('Import 2 people')).toBeEnabled();
});

test('a failed upload keeps the file for a retry', async ({ company, openPhone }) => {
    const phone = await openImport(openPhone, company.hr, 'People');
    await phone.setServerReachable(false);
    await chooseCsv(phone, ['Name,Email', 'Agus,agus@example.com']);
    await expect(phone.getText(/^The server cannot be reached/)).toBeVisible();

    await phone.setServerReachable(true);
    await phone.tap('Retry');
    await expect(phone.getButton('Import 1 person')).toBeEnabled();
});

test('the filled-in template sets opening leave balances', async ({ company, openPhone }) => {
    const phone = await openImport(openPhone, company.hr, 'Opening leave balances');
    await phone.tap('Get the template');
    const [headings, employeeRow] = await readDownloadLines(await phone.receiveSharedFile('CSV'));

    await chooseCsv(phone, [headings, employeeRow.replace(/,,,$/, ',4.5,,')]);
    await phone.tap('Import 1 balance', 'Review the balances');
    await expect(phone.getButton('Eka Lestari Annual leave: 7.5 of 12 left')).toBeVisible();
});

test('HR answers for an unknown payroll heading and confirms a negative net', async ({
    company: { hr, employee },
    openPhone,
}) => {
    const phone = await openImport(openPhone, hr, 'Payslips');
    await phone.tap('Previous');
    await chooseCsv(phone, ['Email,Gaji,Koperasi', `${employee.member.email},100,150`]);
    await expect(phone.getText('First choose what every column holds.')).toBeVisible();

    await phone.tap('Koperasi (C)');
    await phone.confirm('Deduction');
    await phone.flipSwitch('Allow negative net pay');
    await phone.tap('Publish 1 payslip');
    await phone.confirm('Publish');

    await expect(phone.getText('Payslips published')).toBeVisible();
    expect(await employee.listItems('/payslips')).toMatchObject([{ period: '2026-12', net: -50 }]);
});
