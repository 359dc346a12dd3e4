import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { addMember, createOrg, PDF_BYTES, setUpServer } from '../setup.js';
import { encodeUpload, startPartialRequest } from './support/partialRequest.js';

const server = await setUpServer();

let hr, secondHr;

beforeEach(async () => {
    hr = await createOrg(server);
    secondHr = await addMember(hr, 'Dedi Kurnia', { role: 'hr_admin' });
});

const encodeReimbursement = () => {
    const entry = { memberId: secondHr.id, kind: 'reimbursement', amount: 1000, date: '2027-01-11' };
    return { bytes: Buffer.from(JSON.stringify(entry)) };
};

/** Applies `memberChanges` to the sender while their request's body is incomplete. Resolves to its status. */
const changeSenderDuringRequest = async (path, body, memberChanges) => {
    const request = await startPartialRequest(secondHr, path, body);
    await hr.patch(`/admin/members/${secondHr.id}`, memberChanges);
    request.finish();
    return request.status;
};

test('a request whose body ends after its sender was deactivated is refused', async () => {
    assert.equal(
        await changeSenderDuringRequest('/admin/finance', encodeReimbursement(), { active: false }),
        401,
    );
});

test('an HR request whose body ends after its sender was demoted is refused', async () => {
    assert.equal(
        await changeSenderDuringRequest('/admin/finance', encodeReimbursement(), { role: 'employee' }),
        403,
    );
});

test('an upload that ends after its sender was deactivated is refused', async () => {
    assert.equal(
        await changeSenderDuringRequest('/files', await encodeUpload(PDF_BYTES), { active: false }),
        401,
    );
});

test('a missing token is reported before an unreadable body', async () => {
    assert.equal((await fetch(`${server.url}/requests`, { method: 'POST', body: '{' })).status, 401);
});
