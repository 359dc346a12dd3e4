import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildLeave, createCompany, createOrg, getAnnualBalance, setUpServer } from '../setup.js';

const server = await setUpServer();

test('a holiday declared inside approved leave gives that day back', async () => {
    const { hr, manager, employee, annualLeave } = await createCompany(server);
    await manager.decideRequest(
        await employee.submitRequest('leave', buildLeave(annualLeave, '2027-01-18', '2027-01-20')),
    );
    await hr.post('/admin/holidays', { date: '2027-01-19', name: 'Election day' });
    assert.equal((await getAnnualBalance(employee)).used, 2);
});

test('a holiday declared inside pending leave is not charged on approval', async () => {
    const { hr, manager, employee, annualLeave } = await createCompany(server);
    const request = await employee.submitRequest('leave', buildLeave(annualLeave, '2027-01-19'));
    await hr.post('/admin/holidays', { date: '2027-01-19', name: 'Election day' });
    assert.equal((await manager.decideRequest(request)).details.days, 0);
    assert.equal((await getAnnualBalance(employee)).used, 0);
});

test('collective leave costs no annual leave', async () => {
    const { hr, employee, annualLeave } = await createCompany(server);
    await hr.post('/admin/bundled-holidays', { year: 2027, kind: 'collective' });
    const request = await employee.submitRequest(
        'leave',
        buildLeave(annualLeave, '2027-03-08', '2027-03-16'),
    );
    assert.equal(request.details.days, 1);
});

test('a date has one holiday', async () => {
    const hr = await createOrg(server);
    await assert.rejects(hr.post('/admin/holidays', { date: '2027-08-17', name: 'Again' }), { status: 409 });
});

test('HR is told that the coming year has no holidays', async () => {
    assert.equal((await (await createOrg(server)).get('/admin/overview')).yearWithoutHolidays, 2028);
});
