import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { range } from 'es-toolkit';
import { zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { createOrg, PDF_BYTES, setUpServer } from '../setup.js';
import { buildWorkbook, summarizeIssues, uploadSheet } from './sheets.js';

const server = await setUpServer();

const HEADINGS = ['NIK', 'Nama Lengkap *', 'E-MAIL', 'Tgl. Masuk'];
const PERSON = ['0042', 'Renée Müller, S.E.', 'renee@example.com', '2019-08-17'];

let hr;

beforeEach(async () => {
    hr = await createOrg(server);
});

const preview = (content, fields) => uploadSheet(hr, 'people', content, fields);

const importPerson = async (content, fields) => {
    await uploadSheet(hr, 'people?commit=true', content, fields);
    const [{ employeeNo, name, email, joinDate }] = await hr.listItems('/admin/members?status=invited');
    return [employeeNo, name, email, joinDate];
};

const joinRows = delimiter => [HEADINGS, PERSON].map(cells => cells.join(delimiter)).join('\r\n');

for (const [subject, content] of [
    ['UTF-8 with a byte order mark', `\ufeff${joinRows(';')}`],
    ['Windows-1252', iconv.encode(joinRows(';'), 'windows-1252')],
    ['UTF-16 with tabs', iconv.encode(joinRows('\t'), 'utf-16le', { addBOM: true })],
    ['mixed line ends', `Data karyawan\r${joinRows(';')}\n\n\n`],
    ['a "sep=" line', `sep=;\r\n${joinRows(';')}`],
    [
        'title, empty, total and footnote rows',
        `PT Contoh, Tbk\n\n${joinRows(';')}\n;;;\nJumlah;1;;\nDicetak oleh HRD;;;`,
    ],
    [
        'text markers and a month name',
        `${HEADINGS.join(';')}\n="0042"; Renée\u00a0Müller, S.E. ;Renee@Example.com;'17 Agt 2019`,
    ],
    [
        'a cover sheet and an Excel date',
        await buildWorkbook({
            Cover: [['Data karyawan']],
            Staff: [[], HEADINGS, PERSON.with(3, new Date('2019-08-17'))],
        }),
    ],
]) {
    test(`a file with ${subject} gives the same person`, async () => {
        assert.deepEqual(await importPerson(content), PERSON);
    });
}

test('the preview says how each column was understood', async () => {
    const { columns } = await preview([
        'Hobi,Email,Nama,Tanggal Masuk',
        'Catur,a@example.com,Agus,08/17/2019',
    ]);
    assert.deepEqual(
        columns.map(({ letter, target, format }) => [letter, target, format]),
        [
            ['A', 'ignore', null],
            ['B', 'email', null],
            ['C', 'name', null],
            ['D', 'joinDate', 'month_first'],
        ],
    );
});

test('dates that fit both orders are read day first, with a warning', async () => {
    const content = ['Nama,Email,Join date', 'Agus,a@example.com,03/02/2021'];
    assert.deepEqual(summarizeIssues((await preview(content)).warnings), ['C1 date_order_assumed']);
    assert.equal((await importPerson(content))[3], '2021-02-03');
});

test("HR's choices replace the proposed target and format", async () => {
    const columns = { A: { target: 'employeeNo' }, D: { format: 'month_first' } };
    assert.deepEqual(
        await importPerson(['Badge,Nama,Email,Join date', '7,Agus,a@example.com,03/02/2021'], { columns }),
        ['7', 'Agus', 'a@example.com', '2021-03-02'],
    );
});

test('two columns for one field are an error', async () => {
    const { errors } = await preview(['NIK,NIP,Email', '1,2,a@example.com']);
    assert.deepEqual(summarizeIssues(errors), ['B1 column_duplicated']);
});

test('a choice that does not fit the sheet is an error', async () => {
    const { errors } = await preview(joinRows(';'), {
        columns: { A: { target: 'earning' }, Z: { target: 'name' } },
    });
    assert.deepEqual(summarizeIssues(errors), ['A1 column_choice_invalid', '1 column_choice_invalid']);
});

test('choices that are not JSON are refused', async () => {
    await assert.rejects(preview(joinRows(';'), { columns: '{' }), { status: 422, code: 'invalid_input' });
});

test('another sheet of the workbook can be chosen', async () => {
    const workbook = await buildWorkbook({
        Jakarta: [HEADINGS, PERSON.with(0, '1')],
        Makassar: [HEADINGS, PERSON],
    });
    assert.deepEqual(summarizeIssues((await preview(workbook)).warnings), ['1 sheet_assumed']);
    assert.deepEqual(await importPerson(workbook, { sheet: 'Makassar' }), PERSON);
});

test('a 16-digit number in a numeric cell is refused as damaged', async () => {
    const { errors } = await preview(
        await buildWorkbook({ Staff: [[], HEADINGS, PERSON.with(0, 6112030405060700)] }),
    );
    assert.deepEqual(summarizeIssues(errors), ['A3 cell_identifier_damaged']);
});

for (const [subject, buildContent, status, code] of [
    ['an empty file', () => '', 422, 'sheet_headings_missing'],
    ['a file without headings', () => 'Agus,a@example.com', 422, 'sheet_headings_missing'],
    ['a PDF', () => PDF_BYTES, 422, 'sheet_unreadable'],
    [
        'a truncated workbook',
        async () => (await buildWorkbook({ Staff: [HEADINGS] })).subarray(0, 2000),
        422,
        'sheet_unreadable',
    ],
    [
        'an unclosed quotation mark',
        () => ['Name,Email', '"Agus,a@example.com', 'Bayu,b@example.com'],
        422,
        'sheet_quote_unclosed',
    ],
    ['a file over 10 MB', () => Buffer.alloc(10 * 2 ** 20 + 1), 413, 'file_too_large'],
    [
        'a sheet of 50,001 rows',
        () => ['NIK,Name', ...range(50_001).map(number => `${number},A`)],
        413,
        'sheet_too_many_rows',
    ],
    ['a sheet of 201 columns', () => `Name,Email,${range(199)}`, 413, 'sheet_too_many_columns'],
    [
        'a workbook that unpacks to over 100 MB',
        () => zipSync({ 'xl/sheet.xml': new Uint8Array(101 * 2 ** 20) }, { level: 1 }),
        413,
        'sheet_too_large',
    ],
]) {
    test(`${subject} is refused as ${code}`, async () => {
        await assert.rejects(preview(await buildContent()), { status, code });
    });
}

for (const kind of ['people', 'leave-balances', 'payslips']) {
    for (const [language, format] of [
        ['en', 'csv'],
        ['id', 'xlsx'],
    ]) {
        test(`every column of the ${language} ${kind} template is recognized`, async () => {
            const template = await hr.get(`/admin/imports/${kind}/template?format=${format}`, {
                'Accept-Language': language,
            });
            const { columns } = await uploadSheet(hr, `${kind}?period=2027-01`, template);
            assert.equal(columns[1].heading, language === 'id' ? 'Nama' : 'Name');
            assert.deepEqual(
                columns.filter(({ target }) => [null, 'ignore'].includes(target)),
                [],
            );
        });
    }
}
