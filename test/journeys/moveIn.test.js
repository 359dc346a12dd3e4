import { range } from 'es-toolkit';
import { readSheet } from 'read-excel-file/node';
import { createOrg, expect, OFFICE, PASSWORD, test } from './fixtures.js';
import { buildWorkbook, createSheetFile, readDownload } from './sheets.js';

const TEAMS = [
    { department: 'Gudang', workplace: 'Gudang Makassar' },
    { department: 'Keuangan', workplace: '' },
    { department: 'Penjualan', workplace: 'Sales Lapangan' },
];

// The first person of each team manages it.
const STAFF = range(400).map(index => ({
    employeeNo: String(index + 1).padStart(5, '0'),
    name: `Pekerja ${String(index + 1).padStart(3, '0')}`,
    email: `pekerja${index + 1}@example.com`,
    managerIndex: index < TEAMS.length ? null : index % TEAMS.length,
    ...TEAMS[index % TEAMS.length],
}));
const NIGHT_WORKER = STAFF[3];

const PEOPLE_ROWS = [
    ['DATA KARYAWAN 2027'],
    [],
    ['NIK', 'Nama Lengkap', 'E-mail', 'Bagian', 'Atasan Langsung', 'Lokasi Kerja', 'Tgl. Masuk'],
    ...STAFF.map(({ employeeNo, name, email, department, managerIndex, workplace }) => [
        employeeNo,
        name,
        email,
        department,
        STAFF[managerIndex]?.name ?? '-',
        workplace,
        new Date('2021-02-03'),
    ]),
];

const LEAVE_LINES = ['NIK;Sisa Cuti', ...STAFF.map(({ employeeNo }) => `${employeeNo};9,5`)];

const PAYROLL_LINES = [
    'DAFTAR GAJI JANUARI 2027;;;;;',
    'NIK;Nama;Gaji Pokok;Lembur;Pot. BPJS;Gaji Bersih',
    ...STAFF.map(
        ({ employeeNo, name }) => `${employeeNo};${name};Rp 5.000.000,-;250.000;(150.000);5.100.000`,
    ),
    ';JUMLAH;2.000.000.000;100.000.000;60.000.000;2.040.000.000',
];

const addWorkplaces = async phone => {
    await phone.openTab('Admin', 'Workplaces', 'New workplace');
    await phone.fillFields({ Name: 'Gudang Makassar' });
    await phone.selectOption('Time zone', 'Asia/Makassar');
    await phone.pickDateTime('Work starts', '22:00');
    await phone.pickDateTime('Work ends', '06:00');
    await phone.tap('Save', 'New workplace');
    await phone.fillFields({ Name: 'Sales Lapangan' });
    await phone.tap('Save');
    await expect(phone.getButton('Sales Lapangan')).toBeVisible();
    await phone.goBack();
};

const importStaff = async phone => {
    await phone.tap('Import from a spreadsheet', 'People');
    await phone.chooseFile(
        'Choose a file',
        createSheetFile('Karyawan.xlsx', await buildWorkbook({ Karyawan: PEOPLE_ROWS })),
    );
    await phone.tap('Import 400 people', 'Invite them from People', 'Invite everyone not yet invited');
    await phone.confirm('Send invites');
    await expect(phone.getText('The invites are on their way')).toBeVisible();
    await phone.goBack();

    await phone.tap('Done', 'Opening leave balances');
    await phone.chooseFile('Choose a file', createSheetFile('Cuti.csv', LEAVE_LINES));
    await phone.tap('Import 400 balances');
    await expect(phone.getText('Balances imported')).toBeVisible();
};

const exportJanuary = async phone => {
    await phone.openTab('Admin', 'Reports', 'Attendance report', 'Share report');
    const [headings, ...rows] = await readSheet(await readDownload(await phone.receiveSharedFile('Excel')));
    await phone.goBack();
    await phone.goBack();
    return rows.map(cells => Object.fromEntries(headings.map((heading, index) => [heading, cells[index]])));
};

test('a company of 400 moves in from spreadsheets and closes its first month', async ({
    server,
    openPhone,
}) => {
    test.slow();
    const hr = await createOrg(server, OFFICE);
    const setupPhone = await openPhone(hr);
    await addWorkplaces(setupPhone);
    await importStaff(setupPhone);

    const { text } = await server.waitForMail(NIGHT_WORKER.email, /./);
    const worker = await server.guest.startSession('/auth/accept-invite', {
        code: text.match(/^[A-Z2-9]{8}$/m)[0],
        password: PASSWORD,
    });

    // The server's times are Jakarta's. Makassar is one hour ahead, and far outside the office's radius.
    server.setTime('2027-01-12 20:55');
    const eveningPhone = await openPhone(worker);
    await eveningPhone.setDistanceFromOffice(1_400_000);
    await eveningPhone.tap('Clock in', 'Clock in');
    await expect(eveningPhone.getText('You are clocked in')).toBeVisible();

    server.setTime('2027-01-13 05:05');
    const morningPhone = await openPhone(worker);
    await morningPhone.tap('Clock out', 'Clock out');
    await expect(morningPhone.getText('You are clocked out')).toBeVisible();
    await morningPhone.goBack();
    await morningPhone.tap('Attendance history');
    await expect(morningPhone.getButton('Tue, 12 Jan Present 21:55–06:05')).toBeVisible();

    server.setTime('2027-01-31 16:00');
    const hrPhone = await openPhone(hr);
    const reportRows = await exportJanuary(hrPhone);
    expect(reportRows).toHaveLength(STAFF.length + 1);
    expect(reportRows.find(row => row['Employee No'] === NIGHT_WORKER.employeeNo)).toMatchObject({
        Workplace: 'Gudang Makassar',
        'Days Present': 1,
        'Days Late': 0,
        'Missing Clock-outs': 0,
    });

    await hrPhone.tap('Import from a spreadsheet', 'Payslips');
    await hrPhone.chooseFile('Choose a file', createSheetFile('Gaji.csv', PAYROLL_LINES));
    await expect(hrPhone.getText(/^Rp\s2,040,000,000$/)).toBeVisible();
    await hrPhone.tap('Publish 400 payslips');
    await hrPhone.confirm('Publish');
    await expect(hrPhone.getText('Payslips published')).toBeVisible();

    expect(await server.db('payslips').where({ orgId: hr.org.id }).count()).toEqual([{ count: 400 }]);
    expect(await worker.listItems('/payslips')).toMatchObject([{ period: '2027-01', net: 5_100_000 }]);
    expect((await worker.listItems('/leave-balances'))[0].remaining).toBe(9.5);
});
