import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import {
    addMember,
    ADVANCE,
    buildLeave,
    createCompany,
    listNotificationKinds,
    OVERTIME,
    setUpServer,
    TRAVEL,
    TWO_STEP_CHAIN,
} from '../setup.js';

const server = await setUpServer({ environment: { DATABASE_POOL_SIZE: '5' } });

let hr, manager, employee, annualLeave;

beforeEach(async () => {
    ({ hr, manager, employee, annualLeave } = await createCompany(server));
});

const listStatuses = async promises =>
    (await Promise.allSettled(promises)).map(({ reason }) => reason?.status ?? 200).sort();

test('each decision gives the owner one notification', async () => {
    await hr.put('/admin/chains/advance', TWO_STEP_CHAIN);
    await hr.decideRequest(await manager.decideRequest(await employee.submitRequest('advance', ADVANCE)));
    assert.deepEqual(
        (await employee.listItems('/notifications')).map(({ text }) => text),
        [
            'Your advance request was approved.',
            'Maman Suherman approved your advance request. Another step remains.',
        ],
    );
});

test('a rejection with a comment of spaces is refused', async () => {
    const request = await employee.submitRequest('overtime', OVERTIME);
    await assert.rejects(
        manager.decideRequest(request, 'rejected', '   '),
        error => error.status === 422 && 'comment' in error.fields,
    );
});

test('a rejection ends the request and skips its later steps', async () => {
    await hr.put('/admin/chains/overtime', TWO_STEP_CHAIN);
    const { status, steps } = await manager.decideRequest(
        await employee.submitRequest('overtime', OVERTIME),
        'rejected',
        'Not needed',
    );
    assert.deepEqual([status, ...steps.map(step => step.decision)], ['rejected', 'rejected', 'skipped']);
});

test('a later step cannot be decided early', async () => {
    await hr.put('/admin/chains/overtime', TWO_STEP_CHAIN);
    const { steps } = await employee.submitRequest('overtime', OVERTIME);
    await assert.rejects(hr.post(`/steps/${steps[1].id}/decision`, { decision: 'approved' }), {
        code: 'step_not_current',
    });
});

test('a requester cannot decide their own request', async () => {
    await assert.rejects(employee.decideRequest(await employee.submitRequest('overtime', OVERTIME)), {
        status: 403,
    });
});

test('of two racing approvals one wins, and the effect happens once', async () => {
    const officer = await addMember(hr, 'Fina Finance', { role: 'approver' });
    await hr.put('/admin/chains/advance', { steps: [{ kind: 'role', value: 'approver' }] });
    const request = await employee.submitRequest('advance', ADVANCE);
    assert.deepEqual(
        await listStatuses([manager.decideRequest(request), officer.decideRequest(request)]),
        [200, 409],
    );
    assert.equal((await employee.listItems('/finance')).length, 1);
});

test('of a decision and a racing withdrawal one wins', async () => {
    const request = await employee.submitRequest('advance', ADVANCE);
    assert.deepEqual(
        await listStatuses([
            manager.decideRequest(request),
            employee.post(`/requests/${request.id}/withdraw`),
        ]),
        [200, 409],
    );
});

test('approving several at once gives a result for each', async () => {
    const requests = [
        await employee.submitRequest('leave', buildLeave(annualLeave, '2027-01-18', '2027-01-29')),
        await employee.submitRequest('leave', buildLeave(annualLeave, '2027-02-08', '2027-02-12')),
        await employee.submitRequest('overtime', OVERTIME),
    ];
    const { results } = await manager.post('/steps/approve', {
        stepIds: requests.map(({ steps }) => steps[0].id),
    });
    assert.deepEqual(
        results.map(result => result.error?.code ?? 'approved'),
        ['approved', 'insufficient_balance', 'approved'],
    );
});

test('the approver sees who else in the team is away', async () => {
    const peer = await addMember(hr, 'Putu Wijaya', { managerId: manager.id });
    await manager.decideRequest(await peer.submitRequest('travel', TRAVEL));
    const { id } = await employee.submitRequest('leave', buildLeave(annualLeave, '2027-01-13', '2027-01-15'));
    assert.deepEqual((await manager.get(`/requests/${id}`)).insights.othersAway, [
        { id: peer.id, name: 'Putu Wijaya', dates: ['2027-01-13'] },
    ]);
});

test('a step reminds its approver once, after two working days', async () => {
    server.setTime('2027-01-15 10:00');
    await employee.submitRequest('overtime', OVERTIME);
    const countRemindersAt = async wallTime => {
        server.setTime(wallTime);
        await server.runJob('remindOverdueApprovers');
        return (await listNotificationKinds(manager)).filter(kind => kind === 'step_overdue').length;
    };
    assert.equal(await countRemindersAt('2027-01-19 09:59'), 0);
    assert.equal(await countRemindersAt('2027-01-19 10:00'), 1);
    assert.equal(await countRemindersAt('2027-01-20 10:00'), 1);
});

test('HR sees the overdue requests', async () => {
    const overdueRequest = await employee.submitRequest('overtime', OVERTIME);
    server.setTime('2027-01-14 09:00');
    await employee.submitRequest('advance', ADVANCE);
    await server.runJob('remindOverdueApprovers');
    assert.deepEqual(
        (await hr.listItems('/admin/requests?overdue=true')).map(({ id }) => id),
        [overdueRequest.id],
    );
});
