import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { addMember, createCompany, listNotificationKinds, setUpServer } from '../setup.js';

const server = await setUpServer();

let hr, manager, employee;

beforeEach(async () => {
    ({ hr, manager, employee } = await createCompany(server));
});

const submitChange = (fields, filer = manager) =>
    filer.submitRequest('job_change', {
        targetMemberId: employee.id,
        field: 'grade',
        newValue: 'G4',
        effectiveDate: '2027-01-15',
        ...fields,
    });

const applyChangesAt = wallTime => {
    server.setTime(wallTime);
    return server.runJob('applyDueJobChanges');
};

const getGrade = async () => (await employee.get('/me')).grade;

test('an employee cannot file a job change', async () => {
    await assert.rejects(submitChange({}, employee), { status: 403 });
});

test('a change applies at the start of its effective date', async () => {
    await hr.decideRequest(await submitChange());
    await applyChangesAt('2027-01-14 23:59');
    assert.equal(await getGrade(), 'G3');
    await applyChangesAt('2027-01-15 00:00');
    assert.equal(await getGrade(), 'G4');
});

test('a change whose date passed while the server was down applies once', async () => {
    await hr.decideRequest(await submitChange());
    await applyChangesAt('2027-01-20 09:00');
    assert.equal(await getGrade(), 'G4');
    await hr.patch(`/admin/members/${employee.id}`, { grade: 'G5' });
    await applyChangesAt('2027-01-21 09:00');
    assert.equal(await getGrade(), 'G5');
});

test('a change whose date has come applies on approval', async () => {
    await hr.decideRequest(await submitChange({ effectiveDate: '2027-01-11' }));
    assert.equal(await getGrade(), 'G4');
});

test('the approver sees the old grade and the filer does not', async () => {
    const { id } = await submitChange();
    assert.equal((await hr.get(`/requests/${id}`)).insights.oldValue, 'G3');
    assert.doesNotMatch(JSON.stringify(await manager.get(`/requests/${id}`)), /G3/);
});

test('a step that only the target could take is skipped, and hidden from them', async () => {
    await hr.put('/admin/chains/job_change', { steps: [{ kind: 'member', value: employee.id }] });
    const { id, steps } = await submitChange();
    assert.equal(steps[0].skipReason, 'target');
    await assert.rejects(employee.get(`/requests/${id}`), { status: 404 });
});

test('a cycle of managers is refused on submit', async () => {
    await assert.rejects(
        submitChange({ targetMemberId: manager.id, field: 'manager', newValue: employee.id }),
        { code: 'manager_cycle' },
    );
});

test('a cycle of managers that arises before approval is refused', async () => {
    const newManager = await addMember(hr, 'Nina Marlina');
    const request = await submitChange({ field: 'manager', newValue: newManager.id });
    await hr.patch(`/admin/members/${newManager.id}`, { managerId: employee.id });
    await assert.rejects(hr.decideRequest(request), { code: 'manager_cycle' });
});

test('a cycle of managers that arises before the effective date is not applied, and HR is told', async () => {
    const newManager = await addMember(hr, 'Nina Marlina');
    await hr.decideRequest(await submitChange({ field: 'manager', newValue: newManager.id }));
    await hr.patch(`/admin/members/${newManager.id}`, { managerId: employee.id });
    await applyChangesAt('2027-01-15 00:00');
    assert.equal((await employee.get('/me')).managerId, manager.id);
    assert.equal((await listNotificationKinds(hr))[0], 'job_change_failed');
});
