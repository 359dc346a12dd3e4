import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { range } from 'es-toolkit';
import { readSheet } from 'read-excel-file/node';
import { getCounts, uploadSheet } from '../imports/sheets.js';
import { createOrg, inviteMember, NIGHT_WORKPLACE, setUpServer } from '../setup.js';

const server = await setUpServer();

let hr, member;

beforeEach(async () => {
    hr = await createOrg(server);
    const fields = {
        email: 'formula@example.com',
        employeeNo: '007',
        department: '+62',
        joinDate: '2021-02-03',
    };
    ({ member } = await inviteMember(hr, '=1+1', fields));
});

const download = (path, language = 'en') => hr.get(`/admin/reports/${path}`, { 'Accept-Language': language });
const downloadLines = async (path, language) =>
    (await download(`${path}&format=csv&department=%2B62`, language)).toString().trim().split('\r\n');

test("a CSV file has headings in the reader's language and no formulas", async () => {
    const [headings, row] = await downloadLines('attendance?from=2027-01-01&to=2027-01-31', 'id');
    assert.match(headings, /^NIK,Nama,Departemen,Lokasi Kerja,Hari Hadir,.*,Cuti tahunan \(hari\),/);
    assert.equal(row, `007,"'=1+1","'+62",,0,0,0,0,0,0,0,0,0,0`);
});

test('a workbook holds text as text and dates as dates', async () => {
    const [, row] = await readSheet(await download('people?format=xlsx&department=%2B62'));
    assert.deepEqual([row[0], row[1], row[5], row[10]], ['007', '=1+1', '+62', new Date('2021-02-03')]);
});

for (const [format, language] of [
    ['csv', 'en'],
    ['csv', 'id'],
    ['xlsx', 'en'],
    ['xlsx', 'id'],
]) {
    test(`the people list imports back unchanged through ${format} in ${language}`, async () => {
        const workplace = await hr.post('/admin/workplaces', { ...NIGHT_WORKPLACE, name: '@Gudang' });
        const texts = [
            '-Budi',
            '@Citra',
            '+Dian',
            "'Aisyah",
            "'=x",
            'Siti "Ani"; S.E., M.M.',
            'Total',
            'Two  spaces\nand a line',
            'Renée 李',
            '-',
            '_x0041_',
        ];
        for (const [index, text] of texts.entries()) {
            await inviteMember(hr, text, {
                email: `p${index}@example.com`,
                employeeNo: text,
                position: text,
                grade: '03',
                managerId: member.id,
                workplaceId: workplace.id,
            });
        }
        await hr.patch(`/admin/members/${member.id}`, { active: false, managerId: hr.id });
        const result = await uploadSheet(hr, 'people', await download(`people?format=${format}`, language));
        assert.deepEqual([...result.errors, ...result.warnings], []);
        assert.deepEqual(getCounts(result), { created: 0, updated: 0, unchanged: texts.length + 2 });
    });
}

test('the exported people list gives another organization the same text', async () => {
    const otherHr = await createOrg(server);
    await uploadSheet(otherHr, 'people?commit=true', await download('people?format=csv&department=%2B62'));
    const [{ employeeNo, name, department, joinDate }] = await otherHr.listItems(
        '/admin/members?status=invited',
    );
    assert.deepEqual([employeeNo, name, department, joinDate], ['007', '=1+1', '+62', '2021-02-03']);
});

test('an export holds every member of several batches once', async () => {
    await uploadSheet(hr, 'people?commit=true', [
        'Name,Email',
        ...range(2100).map(number => `Budi,p${number}@example.com`),
    ]);
    const [, ...rows] = await readSheet(await download('people?format=xlsx'));
    assert.deepEqual([rows.length, new Set(rows.map(row => row[2])).size], [2102, 2102]);
});

test('the leave report has the balance of each type', async () => {
    await uploadSheet(hr, 'leave-balances?commit=true', ['NIK,Used', '007,4.5']);
    assert.equal(
        (await downloadLines('leave-balances?year=2027'))[1],
        `007,"'=1+1","'+62",,12,4.5,0,7.5,0,0`,
    );
});

test('the advances report lists only what is still owed', async () => {
    const addRecord = fields =>
        hr.post('/admin/finance', { memberId: member.id, date: '2027-01-04', ...fields });
    for (const amount of [100, 900]) {
        const advance = await addRecord({ kind: 'advance', amount, repaymentMonths: 3 });
        await addRecord({ kind: 'deduction', amount: 100, advanceId: advance.id });
    }
    const [, ...rows] = await downloadLines('advances?');
    assert.deepEqual(rows, [`007,"'=1+1","'+62",,2027-01-04,,IDR,900,100,800,200`]);
});
