import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { routeChainStep, routeFallbackStep } from '../src/routing.js';

const IDS = ['hr', 'b', 'c', 'd'];

const listHolderIds = (roles, role) => IDS.filter((_id, index) => roles[index] === role);

const otherRoles = fc.constantFrom('employee', 'approver', 'hr_admin', 'inactive');
const parties = fc
    .record({
        roles: fc.tuple(fc.constant('hr_admin'), otherRoles, otherRoles, otherRoles),
        requesterId: fc.constantFrom(...IDS),
        managerId: fc.constantFrom(null, ...IDS),
        targetId: fc.constantFrom(null, ...IDS),
    })
    .map(({ roles, ...ids }) => ({
        ...ids,
        activeIds: IDS.filter((_id, index) => roles[index] !== 'inactive'),
        holderIdsByRole: {
            approver: listHolderIds(roles, 'approver'),
            hr_admin: listHolderIds(roles, 'hr_admin'),
        },
    }));

const chainSteps = fc.constantFrom(
    { kind: 'manager' },
    { kind: 'role', value: 'approver' },
    { kind: 'role', value: 'hr_admin' },
    ...IDS.map(value => ({ kind: 'member', value })),
);

const listDeciderIds = (step, { holderIdsByRole, activeIds, requesterId }) =>
    (step.approverRole ? holderIdsByRole[step.approverRole] : [step.approverId]).filter(
        id => activeIds.includes(id) && id !== requesterId && id !== step.excludedId,
    );

test('a step is skipped exactly when nobody but a party could decide it', () => {
    fc.assert(
        fc.property(chainSteps, parties, (chainStep, people) => {
            const step = routeChainStep(chainStep, people);
            assert.equal(step.skipReason !== null, listDeciderIds(step, people).length === 0);
        }),
        { seed: 2027, numRuns: 500 },
    );
});

test('only a sole HR admin is left without a fallback approver', () => {
    fc.assert(
        fc.property(parties, people => {
            const step = routeFallbackStep(people);
            if (step) {
                assert.ok(listDeciderIds(step, people).length > 0);
            } else {
                assert.deepEqual(people.holderIdsByRole.hr_admin, [people.requesterId]);
            }
        }),
        { seed: 2027, numRuns: 500 },
    );
});
