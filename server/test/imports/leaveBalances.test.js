import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { addMember, buildLeave, createOrg, getAnnualBalance, setUpServer } from '../setup.js';
import { getCounts, summarizeIssues, uploadSheet } from './sheets.js';

const server = await setUpServer();

let hr, employee;

beforeEach(async () => {
    hr = await createOrg(server);
    employee = await addMember(hr, 'Eka Lestari', { employeeNo: '01' });
});

const commit = content => uploadSheet(hr, 'leave-balances?year=2027&commit=true', content);

const getFigures = async () => {
    const { quota, used, remaining } = await getAnnualBalance(employee);
    return { quota, used, remaining };
};

for (const content of [
    ['NIK,Annual leave used', '01,4.5'],
    ['NIK;Sisa Cuti 2027', '01;7,5 hari'],
    ['Nama;Jenis Cuti;Jatah;Terpakai;Sisa', 'Eka Lestari;Tahunan;12;4,5;7,5'],
]) {
    test(`"${content[0]}" sets the opening balance`, async () => {
        await commit(content);
        assert.deepEqual(await getFigures(), { quota: 12, used: 4.5, remaining: 7.5 });
    });
}

test('more days remaining than the quota raise the quota', async () => {
    await commit(['NIK,Remaining', '01,15']);
    assert.deepEqual(await getFigures(), { quota: 15, used: 0, remaining: 15 });
});

test('a corrected figure replaces the earlier one', async () => {
    await commit(['NIK,Remaining', '01,15']);
    assert.equal((await commit(['NIK,Remaining', '01,5'])).updated, 1);
    assert.deepEqual(await getFigures(), { quota: 12, used: 7, remaining: 5 });
});

test('importing again does not give back leave taken since', async () => {
    const [annualLeave] = await hr.listItems('/leave-types');
    await commit(['NIK,Remaining', '01,5']);
    await hr.decideRequest(await employee.submitRequest('leave', buildLeave(annualLeave, '2027-01-18')));
    const result = await commit(['NIK,Remaining', '01,5']);
    assert.deepEqual(getCounts(result), { created: 0, updated: 0, unchanged: 1 });
    assert.deepEqual(summarizeIssues(result.warnings), ['B2 opening_balance_has_entries']);
    assert.equal((await getFigures()).remaining, 4);
});

for (const [subject, content, expectedError] of [
    ['more days used than the quota', ['NIK,Used', '01,13'], 'B2 quota_below_used'],
    ['a quarter of a day', ['NIK,Used', '01,0.25'], 'B2 invalid_value'],
    [
        'used and remaining that miss the quota',
        ['NIK,Used,Remaining', '01,2,9'],
        'C2 opening_balance_mismatch',
    ],
    ['days remaining without a quota', ['NIK,Sisa cuti sakit', '01,2'], 'B2 remaining_needs_quota'],
    ['an unknown leave type', ['NIK,Leave type,Used', '01,Sabbatical,2'], 'B2 leave_type_not_found'],
    ['a heading that says neither used nor remaining', ['NIK,Cuti tahunan', '01,2'], 'B1 column_unplaced'],
    ["another year's balance", ['NIK,Sisa cuti 2026', '01,2'], 'B1 column_unplaced'],
    ['a repeated person', ['NIK,Used', '01,1', '01,2'], 'B3 row_duplicated'],
    ['an unknown person', ['NIK,Used', '99,1'], 'A2 person_not_found'],
]) {
    test(`${subject} is an error`, async () => {
        const { errors } = await uploadSheet(hr, 'leave-balances', content);
        assert.deepEqual(summarizeIssues(errors), [expectedError]);
    });
}
