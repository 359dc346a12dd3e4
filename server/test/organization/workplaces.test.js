import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMember, buildLeave, createOrg, NIGHT_WORKPLACE, OFFICE, setUpServer } from '../setup.js';

const server = await setUpServer();

const createWarehouse = async fields => {
    const hr = await createOrg(server, OFFICE);
    const workplace = await hr.post('/admin/workplaces', { ...NIGHT_WORKPLACE, ...fields });
    return { hr, workplace, worker: await addMember(hr, 'Andi Baso', { workplaceId: workplace.id }) };
};

const clockAt = (client, jakartaTime) => {
    server.setTime(jakartaTime);
    return client.post('/attendance/clock', { deviceTime: server.clock.now(), withinRadius: null });
};

test("a night shift in the workplace's time zone is one record across midnight", async () => {
    const { worker } = await createWarehouse();
    await clockAt(worker, '2027-01-11 20:55');
    const { date, status, clockOut } = await clockAt(worker, '2027-01-12 05:05');
    assert.deepEqual([date, status, clockOut], ['2027-01-11', 'present', '2027-01-11T22:05:00.000Z']);
});

test("leave is counted on the workplace's work week", async () => {
    const { hr, worker } = await createWarehouse({ workDays: [1, 2, 3, 4, 5, 6] });
    const [annualLeave] = await hr.listItems('/leave-types');
    const request = await worker.submitRequest('leave', buildLeave(annualLeave, '2027-01-18', '2027-01-24'));
    assert.equal(request.details.days, 6);
});

test('changing a workplace leaves its past records unchanged', async () => {
    const { hr, workplace, worker } = await createWarehouse();
    const record = await clockAt(worker, '2027-01-11 20:55');
    await hr.patch(`/admin/workplaces/${workplace.id}`, { workStart: '18:00', timeZone: 'Asia/Jayapura' });
    assert.deepEqual(await worker.listItems('/attendance?month=2027-01'), [record]);
});

test('a workplace with members cannot be deleted', async () => {
    const { hr, workplace } = await createWarehouse();
    await assert.rejects(hr.delete(`/admin/workplaces/${workplace.id}`), { code: 'workplace_has_members' });
});
