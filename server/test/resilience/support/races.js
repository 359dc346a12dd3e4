import assert from 'node:assert/strict';
import { addDaysToDate, getYear } from '@rekan/rules/dates';
import { getDateInZone } from '@rekan/rules/timeZones';
import { countBy, range, sumBy, uniq } from 'es-toolkit';
import { ApiError } from '../../../../dev/apiClient.js';
import { addMember, createCompany, signInAgain } from '../../../../test/support/company.js';
import { TWO_STEP_CHAIN } from '../../../../test/support/payloads.js';
import { connectClient, EVERY_DAY_SCHEDULE } from './cluster.js';
import { assertInvariants } from './invariants.js';
import { WEIGHTED_ACTIONS } from './raceActions.js';
import { createRandom } from './random.js';

const CLIENT_COUNT = 10;
const ACTIONS_PER_CLIENT = 30;
const MAX_EXTRA_ROUND_COUNT = 5;
// Low enough that approvals and adjustments reach it.
const ANNUAL_QUOTA = 4;

const setUpCompany = async server => {
    const { hr, manager, employee, annualLeave } = await createCompany(server, EVERY_DAY_SCHEDULE);
    await hr.patch(`/admin/leave-types/${annualLeave.id}`, { annualQuota: ANNUAL_QUOTA });
    await hr.put('/admin/chains/advance', TWO_STEP_CHAIN);
    await hr.put('/admin/chains/job_change', { steps: [{ kind: 'role', value: 'approver' }] });
    const clients = [
        hr,
        manager,
        employee,
        await addMember(hr, 'Indra Wijaya', { role: 'hr_admin', managerId: manager.id }),
        await addMember(hr, 'Joko Santoso', { managerId: employee.id }),
    ];
    const today = getDateInZone(new Date(), 'UTC');
    return {
        orgId: hr.org.id,
        leaveType: annualLeave,
        clientsById: new Map(clients.map(client => [client.id, client])),
        today,
        years: uniq([-31, 31].map(dayOffset => getYear(addDaysToDate(today, dayOffset)))),
    };
};

const rethrowUnlessRefusal = error => {
    if (!(error instanceof ApiError) || error.status >= 500) {
        throw error;
    }
};

/** Signs in the members who were reactivated, since deactivation ended their sessions. */
const restoreSessions = async (db, { orgId, clientsById }) => {
    const signedOutIds = await db('members')
        .where({ orgId, active: true })
        .whereNotIn('id', db('sessions').select('memberId'))
        .pluck('id');
    for (const id of signedOutIds) {
        await signInAgain(clientsById.get(id)).then(
            client => clientsById.set(id, client),
            rethrowUnlessRefusal,
        );
    }
};

const buildActionContext = async ({ db, servers }, company, random) => {
    const selectRows = table => db(table).where({ orgId: company.orgId });
    const members = await selectRows('members').orderBy('name').select('id', 'role', 'active');
    /** Returns the client of an active member who matches `predicate`, on either server, or undefined. */
    const drawActor = (predicate = () => true) => {
        const member = random.drawItem(members.filter(({ active }) => active).filter(predicate));
        return member && connectClient(random.drawItem(servers), company.clientsById.get(member.id));
    };
    return {
        ...company,
        random,
        members,
        selectRows,
        drawActor,
        hr: drawActor(({ role }) => role === 'hr_admin'),
        drawMemberId: () => random.drawItem(members).id,
        drawDate: (minOffset, maxOffset) =>
            addDaysToDate(company.today, random.drawInteger(minOffset, maxOffset)),
    };
};

const runAction = async (action, context) => {
    try {
        return (await action(context)) ? 'accepted' : 'skipped';
    } catch (error) {
        rethrowUnlessRefusal(error);
        return error.code;
    }
};

const runClient = async (cluster, company, random) => {
    const results = [];
    while (results.length < ACTIONS_PER_CLIENT) {
        const action = random.drawItem(WEIGHTED_ACTIONS);
        const outcome = await runAction(action, await buildActionContext(cluster, company, random));
        results.push({ name: action.name, outcome });
        if (action.name === 'reactivateMember') {
            await restoreSessions(cluster.db, company);
        }
    }
    return results;
};

const assertBalances = async (db, { orgId, clientsById, leaveType, years }) => {
    const hrAdmin = await db('members').where({ orgId, role: 'hr_admin', active: true }).first('id');
    const hr = await signInAgain(clientsById.get(hrAdmin.id));
    for (const memberId of clientsById.keys()) {
        for (const year of years) {
            const { used, quota } = await hr.get(
                `/leave-balances/${leaveType.id}?memberId=${memberId}&year=${year}`,
            );
            const entries = await db('leaveLedger')
                .where({ memberId, year })
                .whereNot({ kind: 'adjustment' });
            assert.equal(
                used,
                sumBy(entries, ({ days }) => -days),
            );
            assert.ok(used <= quota, `Member ${memberId} used ${used} of ${quota} days in ${year}`);
        }
    }
};

/** Lets concurrent clients run random actions in a new company, and returns each one's {name, outcome}. */
const runRound = async (cluster, seed) => {
    const { db, servers } = cluster;
    const company = await setUpCompany(servers[0]);
    const clientRuns = range(CLIENT_COUNT).map(index =>
        runClient(cluster, company, createRandom(`${seed}/${index}`)),
    );
    await Promise.allSettled(clientRuns);
    // Checked first, because the log has the cause of a 5xx.
    const errorLines = servers.flatMap(server => server.errorLines);
    assert.deepEqual(errorLines, []);
    const results = await Promise.all(clientRuns);
    await assertInvariants(db);
    await assertBalances(db, company);
    return results.flat();
};

const listUnacceptedActions = results =>
    uniq(WEIGHTED_ACTIONS.map(action => action.name)).filter(
        actionName => !results.some(({ name, outcome }) => name === actionName && outcome === 'accepted'),
    );

/**
 * Runs `roundCount` rounds, and more until every action has been accepted once. Rejects on a 5xx or a
 * violated invariant, and resolves to the count of each outcome.
 */
export const assertRacesKeepInvariants = async (cluster, { seed, roundCount }) => {
    const results = [];
    for (let index = 0; index < roundCount || listUnacceptedActions(results).length > 0; index += 1) {
        assert.ok(
            index < roundCount + MAX_EXTRA_ROUND_COUNT,
            `Never accepted: ${listUnacceptedActions(results)}`,
        );
        results.push(...(await runRound(cluster, `${seed}/${index}`)));
    }
    return countBy(results, ({ outcome }) => outcome);
};
