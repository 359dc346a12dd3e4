import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { range } from 'es-toolkit';
import {
    addMember,
    buildLeave,
    createCompany,
    createOrg,
    inviteMember,
    NIGHT_WORKPLACE,
    OVERTIME,
    PASSWORD,
    setUpServer,
} from '../setup.js';
import { getCounts, summarizeIssues, uploadSheet } from './sheets.js';

const server = await setUpServer();

const STAFF = [
    'Employee No,Name,Email,Position,Manager',
    '007,Agus Salim,agus@example.com,Driver,Citra Dewi',
    '008,Bayu Aji,bayu@example.com,Packer,agus@example.com',
    '009,Citra Dewi,citra@example.com,Head,',
    '010,Dian Sari,dian@example.com,Clerk,009',
];

let hr;

beforeEach(async () => {
    hr = await createOrg(server);
});

const preview = (content, fields) => uploadSheet(hr, 'people', content, fields);
const commit = (content, fields) => uploadSheet(hr, 'people?commit=true', content, fields);
const listErrors = async content => summarizeIssues((await preview(content)).errors);
const findMember = async name => (await hr.listItems(`/admin/members?search=${name}`))[0];
const countMembers = async () => (await hr.listItems('/admin/members')).length;

test('a preview counts the rows and saves nothing', async () => {
    assert.deepEqual(getCounts(await preview(STAFF)), { created: 4, updated: 0, unchanged: 0 });
    assert.equal(await countMembers(), 1);
});

test('a manager is named by name, e-mail or number, anywhere in the file', async () => {
    await commit(STAFF);
    const managerNames = (await hr.listItems('/admin/members')).map(({ managerName }) => managerName);
    assert.deepEqual(managerNames, ['Citra Dewi', 'Agus Salim', null, 'Citra Dewi', null]);
});

test('importing a file again changes nothing', async () => {
    await commit(STAFF);
    const auditEntries = await hr.listItems('/admin/audit');
    assert.deepEqual(getCounts(await commit(STAFF)), { created: 0, updated: 0, unchanged: 4 });
    assert.deepEqual(await hr.listItems('/admin/audit'), auditEntries);
});

test("one invalid row saves none, and is reported by the sheet's row and column", async () => {
    const error = await commit(['Staff list', '', ...STAFF, '011,Eko,eko@,,']).catch(failure => failure);
    assert.equal(error.status, 422);
    assert.deepEqual(error.body.errors, [
        {
            row: 8,
            column: 'Email',
            columnLetter: 'C',
            code: 'invalid_value',
            message: 'Enter an e-mail address such as name@company.com.',
        },
    ]);
    assert.equal(await countMembers(), 1);
});

test('importing sends no mail, and leaves everyone to be invited', async () => {
    await commit(['Name,Email', 'Fajar,fajar@example.com']);
    await server.waitForEmptyQueue();
    assert.ok(!server.mails.some(({ to }) => to === 'fajar@example.com'));
    assert.equal((await hr.post('/admin/invites/all')).invitedCount, 1);
});

test('an empty cell leaves the value unchanged', async () => {
    await commit(STAFF);
    await commit(['NIK,Jabatan,Bagian', '007,,Logistik']);
    const { position, department } = await findMember('agus');
    assert.deepEqual([position, department], ['Driver', 'Logistik']);
});

test('a number that lost its leading zeros matches, and keeps them', async () => {
    await commit(STAFF);
    const result = await commit(['NIK,Email,Manager', '7,,9', '8,bayu@example.com,7']);
    assert.deepEqual(getCounts(result), { created: 0, updated: 0, unchanged: 2 });
});

test('a number without its zeros and with a new e-mail matches only under the same name', async () => {
    await commit(STAFF);
    const result = await commit([
        'NIK,Name,Email',
        '7,Agus Salim,salim@example.com',
        '8,Eko,eko@example.com',
    ]);
    assert.deepEqual(getCounts(result), { created: 1, updated: 1, unchanged: 0 });
});

test('the e-mail of someone who has joined is kept, with a warning', async () => {
    const member = await addMember(hr, 'Gita', { employeeNo: '1' });
    const { warnings } = await commit(['NIK,Email', '1,other@example.com']);
    assert.deepEqual(summarizeIssues(warnings), ['B2 email_kept']);
    assert.equal((await findMember('gita')).email, member.member.email);
});

test('a changed e-mail revokes the invite that went to the old address', async () => {
    const { code } = await inviteMember(hr, 'Gita', { employeeNo: '1' });
    await commit(['NIK,Email', '1,other@example.com']);
    await assert.rejects(server.guest.post('/auth/accept-invite', { code, password: PASSWORD }), {
        code: 'invite_invalid',
    });
});

test('a workplace is assigned by name, and removed by naming the main office', async () => {
    await hr.post('/admin/workplaces', NIGHT_WORKPLACE);
    await commit(['Nama,Email,Lokasi Kerja', 'Agus,agus@example.com,gudang makassar']);
    assert.equal((await findMember('agus')).workplaceName, 'Gudang Makassar');
    await commit(['Email,Lokasi Kerja', 'agus@example.com,Kantor utama']);
    assert.equal((await findMember('agus')).workplaceId, null);
});

for (const [subject, rows, expectedErrors] of [
    ['a damaged identifier', ['"6,11203E+15",A,a@example.com,,,'], ['A2 cell_identifier_damaged']],
    ['a new person without an e-mail', ['1,A,,,,'], ['C2 new_person_needs_email']],
    ['a repeated number', ['1,A,a@example.com,,,', '1,B,b@example.com,,,'], ['A3 value_duplicated']],
    ['a repeated e-mail', ['1,A,a@example.com,,,', '2,B,A@Example.com,,,'], ['C3 value_duplicated']],
    ['an unknown manager', ['1,A,a@example.com,Nobody,,'], ['D2 person_not_found']],
    [
        'a manager whose name is not unique',
        ['1,A,a@example.com,,,', '2,A,b@example.com,,,', '3,C,c@example.com,A,,'],
        ['D4 person_ambiguous'],
    ],
    [
        'a cycle of managers',
        ['1,A,a@example.com,2,,', '2,B,b@example.com,1,,', '3,C,c@example.com,1,,'],
        ['D2 manager_cycle', 'D3 manager_cycle'],
    ],
    ['an unknown role', ['1,A,a@example.com,,Admin,'], ['E2 role_not_recognized']],
    ['an unknown workplace', ['1,A,a@example.com,,,Medan'], ['F2 workplace_not_found']],
    ['a formula error', ['1,#REF!,a@example.com,,,'], ['B2 cell_formula_error']],
    ['an unquoted separator', ['1,A, S.E.,a@example.com,,,Medan'], ['2 row_too_long']],
]) {
    test(`${subject} is an error`, async () => {
        assert.deepEqual(
            await listErrors(['NIK,Name,Email,Manager,Role,Workplace', ...rows]),
            expectedErrors,
        );
    });
}

test("one person's number with another's e-mail is an error", async () => {
    await commit(STAFF);
    assert.deepEqual(await listErrors(['NIK,Email', '007,bayu@example.com']), ['B2 person_conflict']);
});

test('an address with an account in another organization is an error', async () => {
    const { member } = await createOrg(server);
    assert.deepEqual(await listErrors(['Name,Email', `Hana,${member.email}`]), ['B2 email_has_account']);
});

test('the last HR admin cannot be demoted', async () => {
    assert.deepEqual(await listErrors(['Email,Role', `${hr.member.email},Karyawan`]), ['B2 last_hr_admin']);
});

test('a change of role moves the steps that nobody can decide any more', async () => {
    const company = await createCompany(server);
    await company.hr.put('/admin/chains/overtime', { steps: [{ kind: 'role', value: 'approver' }] });
    const request = await company.employee.submitRequest('overtime', OVERTIME);
    await uploadSheet(company.hr, 'people?commit=true', [
        'Email,Role',
        `${company.manager.member.email},employee`,
    ]);
    assert.equal((await company.hr.listItems('/steps'))[0].requestId, request.id);
});

test('a join date cannot pro-rate the quota below the leave taken', async () => {
    const employee = await addMember(hr, 'Eka');
    const [annualLeave] = await hr.listItems('/leave-types');
    await hr.patch(`/admin/leave-types/${annualLeave.id}`, { prorated: true });
    await hr.decideRequest(
        await employee.submitRequest('leave', buildLeave(annualLeave, '2027-01-18', '2027-01-22')),
    );
    assert.deepEqual(await listErrors(['Email,Join date', `${employee.member.email},2027-12-01`]), [
        'B2 quota_below_used',
    ]);
});

test('the number of queries depends on the batches, not on the rows', async () => {
    const rows = range(2500).map(
        number => `${number},Person ${number},p${number}@example.com,${number < 2499 ? number + 1 : ''}`,
    );
    let queryCount = 0;
    const countQuery = () => (queryCount += 1);
    server.db.on('query', countQuery);
    const { created } = await commit(['NIK,Name,Email,Manager', ...rows]);
    server.db.removeListener('query', countQuery);
    assert.equal(created, 2500);
    assert.ok(queryCount > 0 && queryCount < 40, `${queryCount} queries`);
});
