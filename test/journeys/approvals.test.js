import { addMember, buildLeave, expect, OVERTIME, test } from './fixtures.js';

test('a deputy decides, and the timeline says for whom', async ({
    company: { hr, manager, employee },
    openPhone,
}) => {
    const deputy = await addMember(hr, 'Dedi Kurnia');
    await employee.submitRequest('overtime', OVERTIME);
    const managerPhone = await openPhone(manager);
    await managerPhone.openTab('Approvals', 'My deputy');
    await managerPhone.pickPerson('Deputy:', 'Dedi Kurnia');
    await managerPhone.tap('Save');

    const deputyPhone = await openPhone(deputy);
    await deputyPhone.openTab('Approvals', 'Eka Lestari', 'Approve with a comment');
    await deputyPhone.fillFields({ Comment: 'Fine by me' });
    await deputyPhone.confirm('Approve');

    const phone = await openPhone(employee);
    await phone.openTab('Requests', 'Overtime Approved');
    await expect(phone.getText('Dedi Kurnia for Maman Suherman')).toBeVisible();
    await expect(phone.getText('“Fine by me”')).toBeVisible();
});

test('several requests are approved at once, with a result for each', async ({
    company: { manager, employee, annualLeave },
    openPhone,
}) => {
    await employee.submitRequest('leave', buildLeave(annualLeave, '2027-02-08', '2027-02-12'));
    await employee.submitRequest('leave', buildLeave(annualLeave, '2027-01-18', '2027-01-29'));
    await employee.submitRequest('overtime', OVERTIME);
    const phone = await openPhone(manager);
    await phone.openTab('Approvals', 'Select several', 'Select all', 'Approve selected (3)');
    await expect(phone.getText('2 of 3 approved')).toBeVisible();
    await expect(phone.getText('Not enough leave balance in 2027: 5 requested, 2 left.')).toBeVisible();
});

test('HR finds an overdue request and reassigns it', async ({
    server,
    company: { hr, employee },
    openPhone,
}) => {
    const officer = await addMember(hr, 'Fina Finance');
    await employee.submitRequest('overtime', OVERTIME);
    server.setTime('2027-01-14 09:00');
    await server.runJob('remindOverdueApprovers');

    const phone = await openPhone(hr);
    await phone.openTab('Admin', 'Overdue requests 1', 'Eka Lestari Overdue', 'Reassign this step');
    await phone.pickPerson('New approver:', 'Fina Finance');
    await phone.confirm('Reassign');
    await expect.poll(() => officer.listItems('/steps')).toHaveLength(1);
});

test("a slow approval's reply leaves the next screen open", async ({
    company: { manager, employee },
    openPhone,
}) => {
    await employee.submitRequest('overtime', OVERTIME);
    const phone = await openPhone(manager);
    await phone.openTab('Approvals', 'Eka Lestari');
    const heldRoutes = [];
    await phone.context.route('**/decision', route => heldRoutes.push(route));
    await phone.tap(/^Approve$/);
    await phone.goBack();
    await phone.tap('My deputy');

    await expect.poll(() => heldRoutes.length).toBe(1);
    await heldRoutes[0].continue();
    await expect(phone.getText(/^You approved/)).toBeVisible();
    await expect(phone.getButton('Deputy:')).toBeVisible();
});

test('a request type from a newer server asks for an update', async ({
    company: { manager, employee },
    openPhone,
}) => {
    await employee.submitRequest('overtime', OVERTIME);
    const phone = await openPhone(manager);
    const inbox = await manager.get('/steps');
    const request = await manager.get(`/requests/${inbox.items[0].requestId}`);
    await phone.context.route('**/api/steps', route =>
        route.fulfill({ json: { ...inbox, items: [{ ...inbox.items[0], type: 'training' }] } }),
    );
    await phone.context.route(`**/api/requests/${request.id}`, route =>
        route.fulfill({ json: { ...request, type: 'training' } }),
    );
    await phone.openTab('Approvals', 'Eka Lestari');
    await expect(phone.getText('Update Rekan to open this request')).toBeVisible();
});
