import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { invert, memoize } from 'es-toolkit';
import { API_ROUTES } from '../../src/routes.js';
import { createCompany, OVERTIME, setUpServer } from '../setup.js';
import { ACCESS_TABLE, ALLOWED, listPrivateValues } from './support/accessTable.js';
import { createSnapshot } from './support/databaseSnapshot.js';
import { listExamples, listNestedValues, replaceValue, sendCall } from './support/routeCalls.js';
import { createScenario } from './support/scenario.js';

const server = await setUpServer();
const scenario = await createScenario(server);
const foreignScenario = await createScenario(server);
const { hr: foreignHr } = await createCompany(server);
const snapshot = await createSnapshot(server);

const { ids } = scenario;
const recordNamesById = invert(ids);
const callers = { ...scenario.clients, stranger: server.guest, foreignHr };
const privateValues = listPrivateValues(scenario);

const sendAndUndo = (callerName, route, call) =>
    snapshot.runAndUndo(() => sendCall(callers[callerName], route, call));

const listLeaks = ({ callerName, text }) =>
    privateValues
        .filter(({ viewers }) => !viewers.includes(callerName))
        .flatMap(({ values }) => values.filter(value => text.includes(value)))
        .map(value => ({ callerName, value }));

test('the access table lists exactly the declared routes', () => {
    assert.deepEqual(Object.keys(ACCESS_TABLE).sort(), API_ROUTES.map(route => route.signature).sort());
});

/** Resolves to one {callerName, exampleIndex, ...reply} for each caller and each example of `route`. */
const collectReplies = memoize(async route => {
    const replies = [];
    for (const [exampleIndex, example] of listExamples(route, scenario).entries()) {
        for (const callerName of Object.keys(callers)) {
            replies.push({ callerName, exampleIndex, ...(await sendAndUndo(callerName, route, example)) });
        }
    }
    return replies;
});

for (const route of API_ROUTES) {
    test(`${route.signature} answers each caller as the access table says`, async () => {
        const outcomes = (await collectReplies(route))
            .filter(({ exampleIndex }) => exampleIndex === 0)
            .map(({ callerName, ok, status }) => [callerName, ok ? ALLOWED : status]);
        assert.deepEqual(Object.fromEntries(outcomes), ACCESS_TABLE[route.signature]);
    });
}

// A public route takes its identity from the body, not from the caller's token.
for (const route of API_ROUTES.filter(({ access }) => access !== 'public')) {
    test(`${route.signature} shows no caller another member's private values`, async () => {
        assert.deepEqual((await collectReplies(route)).flatMap(listLeaks), []);
    });

    test(`${route.signature} changes no row of another organization`, async () => {
        const foreignRows = (await collectReplies(route))
            .filter(({ callerName }) => callerName === 'foreignHr')
            .flatMap(({ changedRows }) => changedRows)
            .filter(row => Object.values(ids).some(id => row.includes(id)));
        assert.deepEqual(foreignRows, []);
    });

    for (const example of listExamples(route, scenario)) {
        const idFields = listNestedValues(example).filter(({ value }) => Object.values(ids).includes(value));
        for (const { path, value } of idFields) {
            test(`${route.signature} treats a foreign id in ${path.join('.')} as an unknown id`, async () => {
                const sendWithId = id => sendAndUndo(example.caller, route, replaceValue(example, path, id));
                const foreignId = foreignScenario.ids[recordNamesById[value]];
                const unknownId = randomUUID();
                const expected = await sendWithId(unknownId);
                assert.deepEqual(await sendWithId(foreignId), {
                    ...expected,
                    text: expected.text.replace(unknownId, foreignId),
                    changedRows: [],
                });
            });
        }
    }
}

for (const callerName of ['owner', 'colleague', 'manager', 'approver', 'hr']) {
    test(`the ${callerName} can read every private value of which they are a viewer`, async () => {
        const readRoutes = API_ROUTES.filter(({ method }) => method === 'GET');
        const replies = (await Promise.all(readRoutes.map(route => collectReplies(route))))
            .flat()
            .filter(reply => reply.callerName === callerName);
        const missingValues = privateValues
            .filter(({ viewers }) => viewers.includes(callerName))
            .flatMap(({ values }) =>
                values.filter(value => !replies.some(({ text }) => text.includes(value))),
            );
        assert.deepEqual(missingValues, []);
    });
}

for (const callerName of ['owner', 'colleague', 'approver', 'hr', 'foreignHr']) {
    test(`the ${callerName} cannot approve the manager's step in bulk`, async () => {
        const { results } = await callers[callerName].post('/steps/approve', { stepIds: [ids.step] });
        assert.equal(results[0].approved, false);
    });
}

for (const callerName of ['manager', 'hr', 'foreignHr']) {
    test(`the ${callerName} cannot overwrite the owner's draft or request through its id`, async () => {
        for (const id of [ids.draft, ids.request]) {
            const body = { id, type: 'overtime', payload: OVERTIME };
            await assert.rejects(callers[callerName].post('/requests', body), { status: 409 });
        }
    });
}

test("a colleague's entry holds only the directory's fields", async () => {
    const expectedFields = [
        'id',
        'name',
        'email',
        'position',
        'department',
        'managerId',
        'managerName',
        'away',
    ];
    assert.deepEqual(Object.keys(await callers.colleague.get(`/colleagues/${ids.owner}`)), expectedFields);
    assert.deepEqual(Object.keys((await callers.colleague.listItems('/colleagues'))[0]), expectedFields);
});

test('only HR can filter the directory by role', async () => {
    await assert.rejects(callers.colleague.get('/colleagues?canApprove=true'), { status: 403 });
    assert.equal((await callers.hr.listItems('/colleagues?canApprove=true')).length, 3);
});
