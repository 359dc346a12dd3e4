import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { createOrg, inviteMember, setUpServer } from '../setup.js';
import { buildWorkbook, getCounts, summarizeIssues, uploadSheet } from './sheets.js';

const server = await setUpServer();

let hr, agus;

beforeEach(async () => {
    hr = await createOrg(server);
    agus = (await inviteMember(hr, 'Agus Salim', { employeeNo: '01' })).member;
    await inviteMember(hr, 'Bayu Aji', { employeeNo: '02' });
});

const preview = content => uploadSheet(hr, 'payslips?period=2027-01', content);
const commit = (content, fields) => uploadSheet(hr, 'payslips?period=2027-01&commit=true', content, fields);

const loadPayslip = async () => {
    const [{ id }] = await hr.listItems(`/admin/payslips?memberId=${agus.id}`);
    return hr.get(`/payslips/${id}`);
};
const listLines = async () =>
    (await loadPayslip()).lines.map(({ label, kind, amount }) => [label, kind, amount]);

const createAdvance = (amount, date) =>
    hr.post('/admin/finance', { memberId: agus.id, kind: 'advance', amount, date });
const listBalances = (...advances) =>
    Promise.all(advances.map(async ({ id }) => (await hr.get(`/finance/${id}`)).balance));

test('an Indonesian payroll sheet becomes lines, without its totals and zeros', async () => {
    const result = await commit([
        'DAFTAR GAJI;;;;;;;',
        'No;NIK;Nama;Gaji Pokok;Lembur;PPh 21;Total Potongan;Gaji Bersih',
        "1;'01;Agus Salim;Rp. 5.000.000,-;-;(125.000,50);125.000,50;4.874.999,50",
        '2;02;Bayu Aji;Rp 4.000.000,00;300.000;;;4.300.000',
        ';;JUMLAH;9.000.000;300.000;125.000,50;125.000,50;9.174.999,50',
    ]);
    assert.deepEqual([result.created, result.totalNet, result.warnings], [2, 9_174_999.5, []]);
    assert.deepEqual(await listLines(), [
        ['Gaji Pokok', 'earning', 5_000_000],
        ['PPh 21', 'deduction', 125_000.5],
    ]);
});

test('each column has its own number format', async () => {
    await commit(['NIK;Salary;Tax', '01;2,000,000.50;1.000,25']);
    assert.equal((await loadPayslip()).net, 1_999_000.25);
});

test('a separator that nothing else in the sheet explains gives a warning', async () => {
    const { warnings, totalNet } = await preview(['NIK;Gaji', '01;1.250']);
    assert.deepEqual([summarizeIssues(warnings), totalNet], [['B1 thousands_assumed'], 1250]);
});

test("a formula's result is rounded to cents, with a warning", async () => {
    const { warnings } = await commit(
        await buildWorkbook({
            Gaji: [
                ['NIK', 'Gaji', 'Net'],
                ['01', 1000 / 3, 1000 / 3],
            ],
        }),
    );
    assert.deepEqual(summarizeIssues(warnings), ['B2 amounts_rounded']);
    assert.equal((await loadPayslip()).net, 333.33);
});

test('a row whose net is empty is refused', async () => {
    const { errors } = await preview(['NIK,Gaji,Net', '01,900,', '02,900,900']);
    assert.deepEqual(summarizeIssues(errors), ['C2 net_missing']);
});

test('a formula error in a workbook is refused', async () => {
    const rows = [
        ['NIK', 'Gaji', 'Lembur'],
        ['01', 900, { error: '#N/A' }],
    ];
    const { errors } = await preview(await buildWorkbook({ Gaji: rows }));
    assert.deepEqual(summarizeIssues(errors), ['C2 cell_formula_error']);
});

test('headings on two rows are read together', async () => {
    await commit([
        'NIK;Nama;Pendapatan;;Potongan;;Gaji Bersih',
        ';;Gaji Pokok;Transport;BPJS;Koperasi;',
        '01;Agus Salim;900;100;30;20;950',
    ]);
    assert.deepEqual(await listLines(), [
        ['Gaji Pokok', 'earning', 900],
        ['Transport', 'earning', 100],
        ['BPJS', 'deduction', 30],
        ['Koperasi', 'deduction', 20],
    ]);
});

test('subtotal columns and rows are checked and not imported', async () => {
    const { created, totalNet } = await commit([
        'NIK,Gaji,Tunj. Makan,Tunj. Pulsa,Total Tunjangan',
        '01,900,30,20,50',
        'Subtotal Gudang,900,30,20,50',
        '02,800,10,10,20',
        'Subtotal Kantor,800,10,10,20',
        'Total,1700,40,30,70',
    ]);
    assert.deepEqual([created, totalNet], [2, 1770]);
});

for (const [subject, content, expectedError] of [
    ['a net that disagrees', ['NIK,Gaji,PPh,Net', '01,900,50,900'], 'D2 total_mismatch'],
    ['a total row that disagrees', ['NIK,Gaji', '01,900', '02,800', 'Total,1800'], 'B4 total_mismatch'],
    ['a heading that cannot be placed', ['NIK,Gaji,Koperasi', '01,900,50'], 'C1 column_unplaced'],
    ['a second number format in a column', ['NIK;Gaji', '01;1.000.000', '02;250,000'], 'B3 cell_not_number'],
    ['another currency', ['NIK,Gaji', '01,$900'], 'B2 cell_not_number'],
    ['a negative earning', ['NIK,Gaji,Bonus', '01,900,-50'], 'C2 amount_negative'],
    [
        'a negative deduction among positive ones',
        ['NIK,Gaji,PPh', '01,900,50', '02,900,-50'],
        'C3 amount_negative',
    ],
    ['a repeated person', ['NIK,Gaji', '01,900', '01,900'], 'A3 row_duplicated'],
    ['an unknown number beside a known name', ['NIK,Nama,Gaji', '99,Agus Salim,900'], 'A2 person_not_found'],
    ['an amount without a person', ['NIK,Gaji', '01,900', ',800'], 'A3 person_unnamed'],
]) {
    test(`${subject} is an error`, async () => {
        assert.deepEqual(summarizeIssues((await preview(content)).errors), [expectedError]);
    });
}

test("HR's answer about a heading is remembered for the organization", async () => {
    await commit(['NIK,Gaji,Koperasi', '01,900,50'], { columns: { C: { target: 'deduction' } } });
    const content = ['KOPERASI,NIK,Gaji', '50,02,900'];
    assert.equal((await preview(content)).columns[0].target, 'deduction');
    assert.equal(
        (await uploadSheet(await createOrg(server), 'payslips?period=2027-01', content)).columns[0].target,
        null,
    );
});

test('a negative net needs confirmation', async () => {
    const content = ['NIK,Gaji,Potongan', '01,100,150'];
    await assert.rejects(commit(content), error => error.body.errors[0].code === 'negative_net');
    await commit(content, { confirmNegativeNet: true });
    assert.equal((await loadPayslip()).net, -50);
});

test('a changed row becomes a revision, and the others stay unchanged', async () => {
    await commit(['NIK,Gaji', '01,900', '02,800']);
    const result = await commit(['NIK,Gaji', '01,950', '02,800'], { reason: 'Raise' });
    assert.deepEqual(getCounts(result), { created: 0, updated: 1, unchanged: 1 });
    const { net, revisions } = await loadPayslip();
    assert.deepEqual([net, revisions.length, revisions[0].net, revisions[0].reason], [950, 1, 900, 'Raise']);
});

test('a repayment lowers the oldest open advance first', async () => {
    const [newer, older] = [await createAdvance(500, '2026-12-01'), await createAdvance(100, '2026-10-01')];
    await commit(['NIK,Gaji,Kasbon', '01,900,300']);
    assert.deepEqual(await listBalances(older, newer), [0, 300]);
});

test('a repayment without an advance is a plain deduction, and the preview says so', async () => {
    const content = ['NIK,Gaji,Kasbon', '01,900,300'];
    assert.deepEqual(summarizeIssues((await preview(content)).warnings), ['C2 repayment_without_advance']);
    await commit(content);
    assert.deepEqual((await loadPayslip()).lines[1], { label: 'Kasbon', kind: 'deduction', amount: 300 });
});

test('importing again does not repay an advance a second time', async () => {
    const content = ['NIK,Gaji,Kasbon', '01,900,300'];
    const first = await createAdvance(100, '2026-10-01');
    await commit(content);
    const second = await createAdvance(500, '2027-01-05');
    assert.equal((await commit(content)).unchanged, 1);
    assert.deepEqual(await listBalances(first, second), [0, 500]);
});

test('a revision of another line keeps the repayment with its advance', async () => {
    const repaid = await createAdvance(500, '2026-10-01');
    await commit(['NIK,Gaji,Kasbon', '01,900,300']);
    const backdated = await createAdvance(500, '2026-01-01');
    await commit(['NIK,Gaji,Kasbon', '01,950,300']);
    assert.deepEqual(await listBalances(repaid, backdated), [200, 500]);
});

test('a revised repayment reopens the advance that it had settled', async () => {
    const advance = await createAdvance(300, '2026-10-01');
    await commit(['NIK,Gaji,Kasbon', '01,900,300']);
    await commit(['NIK,Gaji,Kasbon', '01,900,200']);
    assert.deepEqual(await listBalances(advance), [100]);
});
