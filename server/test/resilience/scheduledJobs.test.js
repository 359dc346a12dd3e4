import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import { ADVANCE, createCompany, listNotificationKinds, setUpServer } from '../setup.js';
import { SILENT_LOGGER } from './support/database.js';

const NOTIFICATION_KINDS_BY_JOB = {
    markAbsences: 'marked_absent',
    applyDueJobChanges: 'job_details_changed',
    remindOverdueApprovers: 'step_overdue',
};

const server = await setUpServer({ logger: SILENT_LOGGER });

/** Returns the manager of a new company in which each job will notify them. */
const createManagerWithDueWork = async () => {
    const { hr, manager, employee } = await createCompany(server);
    await employee.submitRequest('advance', ADVANCE);
    await hr.submitRequest('job_change', {
        targetMemberId: manager.id,
        field: 'grade',
        newValue: 'G5',
        effectiveDate: '2027-01-13',
    });
    return manager;
};

let managers;

before(async () => {
    managers = [await createManagerWithDueWork(), await createManagerWithDueWork()];
    // Makes every job fail for the first organization.
    await server.db.raw(`alter table notifications add check (org_id <> '${managers[0].org.id}') not valid`);
});

for (const [jobName, kind] of Object.entries(NOTIFICATION_KINDS_BY_JOB)) {
    test(`${jobName} continues after it fails for one organization`, async () => {
        server.setTime('2027-01-14 10:00');
        await server.runJob(jobName);
        const kindLists = await Promise.all(managers.map(listNotificationKinds));
        assert.deepEqual(
            kindLists.map(kinds => kinds.includes(kind)),
            [false, true],
        );
    });
}
