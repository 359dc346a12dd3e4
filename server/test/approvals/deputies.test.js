import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { addMember, createCompany, listNotificationKinds, OVERTIME, setUpServer } from '../setup.js';

const server = await setUpServer();

let manager, employee, deputy;

beforeEach(async () => {
    const company = await createCompany(server);
    ({ manager, employee } = company);
    deputy = await addMember(company.hr, 'Dedi Kurnia');
});

const nameDeputy = member =>
    manager.put('/deputy', { memberId: member.id, startDate: '2027-01-11', endDate: '2027-01-12' });

test('the timeline shows who decided for whom', async () => {
    const request = await employee.submitRequest('overtime', OVERTIME);
    await nameDeputy(deputy);
    const [step] = (await deputy.decideRequest(request)).steps;
    assert.deepEqual([step.decidedByName, step.approverName], ['Dedi Kurnia', 'Maman Suherman']);
});

test('a deputy is notified of a new step', async () => {
    await nameDeputy(deputy);
    await employee.submitRequest('overtime', OVERTIME);
    assert.deepEqual(await listNotificationKinds(deputy), ['step_waiting', 'deputy_named']);
});

test("a deputy's access ends with the last date", async () => {
    await nameDeputy(deputy);
    const request = await employee.submitRequest('overtime', OVERTIME);
    server.setTime('2027-01-12 23:59');
    assert.equal((await deputy.listItems('/steps')).length, 1);
    server.setTime('2027-01-13 00:00');
    assert.deepEqual(await deputy.listItems('/steps'), []);
    await assert.rejects(deputy.decideRequest(request), { status: 404 });
});

test('a deputy does not become their own approver', async () => {
    await nameDeputy(employee);
    const request = await employee.submitRequest('overtime', OVERTIME);
    assert.deepEqual(await employee.listItems('/steps'), []);
    await assert.rejects(employee.decideRequest(request), { status: 403 });
});
