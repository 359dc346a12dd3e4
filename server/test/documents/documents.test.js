import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { createCompany, listNotificationKinds, PDF_BYTES, setUpServer } from '../setup.js';

const server = await setUpServer();

let hr, manager, employee;

beforeEach(async () => {
    ({ hr, manager, employee } = await createCompany(server));
});

const addDocument = async (title, visibleTo) => {
    const file = await hr.uploadFile(PDF_BYTES, 'scan.pdf');
    return hr.post('/admin/documents', { category: 'Contracts', title, fileId: file.id, visibleTo });
};

test("one member's document is hidden from another in the list, the categories and the download", async () => {
    const { fileId } = await addDocument('Contract', employee.id);
    assert.deepEqual(await employee.get(`/files/${fileId}`), PDF_BYTES);
    assert.deepEqual(await manager.listItems('/documents'), []);
    assert.deepEqual(await manager.listItems('/document-categories'), []);
    await assert.rejects(manager.get(`/files/${fileId}`), { status: 404 });
});

test('search matches part of a title', async () => {
    await addDocument('Company handbook', 'all');
    await addDocument('Travel policy', 'all');
    assert.deepEqual(
        (await employee.listItems('/documents?search=HAND')).map(({ title }) => title),
        ['Company handbook'],
    );
});

test('narrowing the visibility recalls the notifications of those who lose it', async () => {
    const { id } = await addDocument('Warning letter', 'all');
    assert.deepEqual(await listNotificationKinds(manager), ['document_shared']);
    await hr.patch(`/admin/documents/${id}`, { visibleTo: employee.id });
    assert.deepEqual(await listNotificationKinds(manager), []);
});

test('renaming a document keeps its visibility', async () => {
    const { id } = await addDocument('Contract', employee.id);
    const { title, visibleTo } = await hr.patch(`/admin/documents/${id}`, { title: 'Contract 2027' });
    assert.deepEqual([title, visibleTo], ['Contract 2027', employee.id]);
});

test('deleting a document deletes its file', async () => {
    const { id, fileId } = await addDocument('Contract', 'all');
    await hr.delete(`/admin/documents/${id}`);
    await assert.rejects(hr.get(`/files/${fileId}`), { status: 404 });
});
