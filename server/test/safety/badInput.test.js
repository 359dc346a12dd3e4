import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createParseOptions } from '@rekan/rules/validation';
import fc from 'fast-check';
import { REQUEST_TYPE_MODULES } from '../../src/requests/types/index.js';
import { API_ROUTES } from '../../src/routes.js';
import { setUpServer } from '../setup.js';
import { createSnapshot } from './support/databaseSnapshot.js';
import {
    createMutationArbitrary,
    EDGE_VALUES,
    listInputs,
    RUNS_PER_EXAMPLE,
    SEED,
} from './support/generatedInput.js';
import { listExamples, replaceValue, sendCall } from './support/routeCalls.js';
import { createScenario } from './support/scenario.js';

const UNFILLED_PLACEHOLDER = /undefined|NaN|\[object/;

const server = await setUpServer();
const scenario = await createScenario(server);
const snapshot = await createSnapshot(server);

const sendAndUndo = (route, call) =>
    snapshot.runAndUndo(() => sendCall(scenario.clients[call.caller], route, call));

const assertCleanRefusal = ({ status, text, changedRows }) => {
    assert.ok(status < 500, `Status is ${status}`);
    assert.doesNotMatch(JSON.parse(text).message, UNFILLED_PLACEHOLDER);
    assert.deepEqual(changedRows, []);
};

const listIssueMessages = (schema, input) =>
    schema?.safeParse(input, createParseOptions('en')).error?.issues.map(issue => issue.message) ?? [];

for (const route of API_ROUTES) {
    const examples = listExamples(route, scenario);

    test(`${route.signature} accepts its examples`, async () => {
        for (const example of examples) {
            const { ok, text } = await sendAndUndo(route, example);
            assert.ok(ok, text);
        }
    });

    test(`${route.signature} accepts generated input, or refuses it with a 4xx and no change`, async () => {
        for (const example of examples) {
            const calls = createMutationArbitrary(route, example, Object.values(scenario.ids));
            const property = fc.asyncProperty(calls, async call => {
                const reply = await sendAndUndo(route, call);
                if (!reply.ok) {
                    assertCleanRefusal(reply);
                }
            });
            await fc.assert(property, { seed: SEED, numRuns: RUNS_PER_EXAMPLE, endOnFailure: true });
        }
    });
}

// zod also runs an object's refinements when one of its fields has failed a check.
for (const route of API_ROUTES.filter(({ input }) => input.body || input.query)) {
    test(`the schemas of ${route.signature} handle every edge value in every field without throwing`, () => {
        for (const example of listExamples(route, scenario)) {
            const payloadSchema = REQUEST_TYPE_MODULES[example.body?.type]?.payloadSchema;
            const messages = listInputs(route, example)
                .flatMap(({ path }) => EDGE_VALUES.map(value => replaceValue(example, path, value)))
                .flatMap(({ query, body }) => [
                    ...listIssueMessages(route.input.query, query),
                    ...listIssueMessages(route.input.body, body),
                    ...listIssueMessages(payloadSchema, body?.payload),
                ]);
            assert.deepEqual(
                messages.filter(message => UNFILLED_PLACEHOLDER.test(message)),
                [],
            );
        }
    });
}
