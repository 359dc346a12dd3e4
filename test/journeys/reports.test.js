import { expect, test } from './fixtures.js';
import { createSheetFile, readDownload, readDownloadLines } from './sheets.js';

test('HR reads and shares attendance for a cut-off and one department', async ({
    company: { hr, manager, employee },
    openPhone,
}) => {
    for (const { id } of [employee, manager]) {
        await hr.put(`/admin/attendance/${id}/2026-12-22`, {
            clockIn: '08:30',
            clockOut: '17:00',
            reason: 'Paper log',
        });
    }
    const phone = await openPhone(hr);
    await phone.openTab('Admin', 'Reports', 'Attendance report');
    await expect(phone.getText('No attendance was recorded on these dates.')).toBeVisible();

    await phone.tap('Dates:', '21st to 20th', 'Show report', 'Department');
    await phone.confirm('Finance');
    await expect(
        phone.page.getByRole('img', { name: /21 Dec 2026 – 20 Jan 2027: On time 0, Late 1,/ }),
    ).toBeVisible();
    await phone.tap(/^Eka Lestari/);
    await expect(phone.getText('30 min')).toBeVisible();

    await phone.tap('Close', 'Share report');
    const [, ...rows] = await readDownloadLines(await phone.receiveSharedFile('CSV'));
    expect(rows).toEqual([',Eka Lestari,Finance,,1,1,0,30,0,0,0,0,0,0']);
});

test('a range that ends before it starts is refused in the form', async ({ company, openPhone }) => {
    const phone = await openPhone(company.hr);
    await phone.openTab('Admin', 'Reports', 'Attendance report', 'Dates:');
    await phone.pickDateTime('End date', '2026-12-01');
    await phone.tap('Show report');
    await expect(phone.getText('The end date must be on or after the start date.')).toBeVisible();
});

test('the report of open advances shows what is still owed', async ({
    company: { hr, employee },
    openPhone,
}) => {
    await hr.post('/admin/finance', {
        memberId: employee.id,
        kind: 'advance',
        amount: 900_000,
        date: '2027-01-04',
    });
    const phone = await openPhone(hr);
    await phone.openTab('Admin', 'Reports', 'Open advances');
    await expect(phone.getButton(/^Eka Lestari 4 Jan 2027 Rp\s900,000/)).toBeVisible();
});

test('the shared people list imports back unchanged', async ({ company, openPhone }) => {
    const phone = await openPhone(company.hr);
    await phone.openTab('Admin', 'Reports', 'People list', 'Share report');
    const workbook = await readDownload(await phone.receiveSharedFile('Excel'));

    await phone.goBack();
    await phone.goBack();
    await phone.tap('Import from a spreadsheet', 'People');
    await phone.chooseFile('Choose a file', createSheetFile('people.xlsx', workbook));
    await expect(phone.getText('This file changes nothing.')).toBeVisible();
});

test("a person opened from the leave report shows the report's year", async ({ company, openPhone }) => {
    const phone = await openPhone(company.hr);
    await phone.openTab('Admin', 'Reports', 'Leave', 'Next', 'Eka Lestari', 'Annual leave');
    await expect(phone.getText('Eka Lestari · 2028')).toBeVisible();
});
