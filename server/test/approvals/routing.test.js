import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import {
    addMember,
    ADVANCE,
    buildLeave,
    createCompany,
    OVERTIME,
    setUpServer,
    TWO_STEP_CHAIN,
} from '../setup.js';

const server = await setUpServer();

let hr, manager, employee, annualLeave;

beforeEach(async () => {
    ({ hr, manager, employee, annualLeave } = await createCompany(server));
});

const setChain = (steps, type = 'overtime') => hr.put(`/admin/chains/${type}`, { steps });
const submitOvertime = client => client.submitRequest('overtime', OVERTIME);
const listInbox = async client => (await client.listItems('/steps')).map(({ requestId }) => requestId);
const changeMember = (member, changes) => hr.patch(`/admin/members/${member.id}`, changes);

test('the inbox lists only the current step', async () => {
    await setChain(TWO_STEP_CHAIN.steps);
    const request = await submitOvertime(employee);
    assert.deepEqual([await listInbox(manager), await listInbox(hr)], [[request.id], []]);
    await manager.decideRequest(request);
    assert.deepEqual([await listInbox(manager), await listInbox(hr)], [[], [request.id]]);
});

test('a later change of chain leaves a submitted request alone', async () => {
    const request = await submitOvertime(employee);
    await setChain(TWO_STEP_CHAIN.steps);
    assert.equal((await manager.decideRequest(request)).status, 'approved');
});

test('a missing manager becomes a step for the HR admins', async () => {
    const { id, steps } = await submitOvertime(manager);
    assert.equal(steps[0].approverId, null);
    assert.deepEqual(await listInbox(hr), [id]);
});

test('a role step waits for every holder but the requester', async () => {
    const officer = await addMember(hr, 'Fina Finance', { role: 'approver' });
    await setChain([{ kind: 'role', value: 'approver' }]);
    const { id } = await submitOvertime(manager);
    assert.deepEqual([await listInbox(officer), await listInbox(manager)], [[id], []]);
});

test('a step that only the requester could take is skipped, and HR gets one instead', async () => {
    await setChain([{ kind: 'member', value: manager.id }]);
    const { steps } = await submitOvertime(manager);
    assert.deepEqual(
        steps.map(step => [step.decision, step.approverRole]),
        [
            ['skipped', null],
            ['pending', 'hr_admin'],
        ],
    );
});

test("the sole HR admin's skipped chain falls back to their manager", async () => {
    await changeMember(hr, { managerId: manager.id });
    await setChain([{ kind: 'role', value: 'hr_admin' }]);
    const { id } = await submitOvertime(hr);
    assert.deepEqual(await listInbox(manager), [id]);
});

test('the sole HR admin without a manager is approved with no approver', async () => {
    const { status, steps } = await submitOvertime(hr);
    assert.deepEqual([status, steps.map(step => step.decision)], ['approved', ['skipped']]);
});

test('a step with a threshold applies only above it', async () => {
    await setChain([{ kind: 'manager' }, { kind: 'role', value: 'hr_admin', above: 2_000_000 }], 'advance');
    const countSteps = async amount =>
        (await employee.submitRequest('advance', { ...ADVANCE, amount })).steps.length;
    assert.deepEqual([await countSteps(2_000_000), await countSteps(2_000_000.01)], [1, 2]);
});

test('a request below every threshold goes to HR', async () => {
    await setChain([{ kind: 'manager', above: 5_000_000 }], 'advance');
    const { id } = await employee.submitRequest('advance', ADVANCE);
    assert.deepEqual(await listInbox(hr), [id]);
});

test('an empty chain is refused', async () => {
    await assert.rejects(setChain([]), { status: 422 });
});

test("deactivation moves the approver's steps to the HR admins", async () => {
    const { id } = await submitOvertime(employee);
    await changeMember(manager, { active: false });
    assert.deepEqual(await listInbox(hr), [id]);
});

test("demoting a role's last holder moves its steps to the HR admins", async () => {
    await setChain([{ kind: 'role', value: 'approver' }]);
    const { id } = await submitOvertime(employee);
    await changeMember(manager, { role: 'employee' });
    assert.deepEqual(await listInbox(hr), [id]);
});

test('a moved step never lands with its requester', async () => {
    await changeMember(hr, { managerId: manager.id });
    const { id } = await submitOvertime(hr);
    await changeMember(manager, { active: false });
    const { status, steps } = await hr.get(`/requests/${id}`);
    assert.deepEqual([status, steps[0].skipReason], ['approved', 'requester']);
});

test('a move that would approve leave beyond the balance rejects it instead', async () => {
    await changeMember(hr, { managerId: manager.id });
    await hr.submitRequest('leave', buildLeave(annualLeave, '2027-01-18', '2027-01-29'));
    await hr.submitRequest('leave', buildLeave(annualLeave, '2027-02-08', '2027-02-19'));
    await changeMember(manager, { active: false });
    assert.deepEqual((await hr.listItems('/requests')).map(({ status }) => status).sort(), [
        'approved',
        'rejected',
    ]);
});

test('HR reassigns a stuck step', async () => {
    const officer = await addMember(hr, 'Fina Finance');
    const { id, steps } = await submitOvertime(employee);
    await hr.post(`/admin/steps/${steps[0].id}/reassign`, { approverId: officer.id });
    assert.deepEqual([await listInbox(officer), await listInbox(manager)], [[id], []]);
});

test('a step cannot be reassigned to its requester', async () => {
    const { steps } = await submitOvertime(employee);
    await assert.rejects(hr.post(`/admin/steps/${steps[0].id}/reassign`, { approverId: employee.id }), {
        code: 'approver_is_party',
    });
});
