import { randomUUID } from 'node:crypto';
import { getYear } from '@rekan/rules/dates';
import { Refusal } from '@rekan/rules/refusal';
import { getDateInZone, INDONESIAN_TIME_ZONES } from '@rekan/rules/timeZones';
import { startSession } from '../accounts/sessions.js';
import { runTransaction } from '../database/transaction.js';
import { insertDefaultLeaveTypes } from '../leave/leaveTypes.js';
import { listBundledHolidays } from './bundledHolidays.js';

// Time zone names ignore case.
const isIndonesianTimeZone = timeZone =>
    INDONESIAN_TIME_ZONES.some(name => name.toLowerCase() === timeZone.toLowerCase());

export const canCreateOrg = async (db, settings) =>
    settings.allowNewOrgs || !(await db('organizations').first('id'));

export const requireOrgCreationAllowed = async (db, settings) => {
    if (!(await canCreateOrg(db, settings))) {
        throw new Refusal('new_orgs_disabled');
    }
};

/** Creates an organization with its defaults and its first HR admin, and signs that admin in. */
export const createOrg = (services, { orgFields, admin, passwordHash, language, deviceName }) =>
    runTransaction(services, { orgId: randomUUID(), actorId: randomUUID() }, async context => {
        const { db, now, orgId, actorId, outbox } = context;
        await db.raw(`select pg_advisory_xact_lock(hashtext('rekan_new_org'))`);
        await requireOrgCreationAllowed(db, services.settings);

        const { name, email } = admin;
        if (await db('users').where({ email }).first('id')) {
            throw new Refusal('email_has_account', { field: 'admin.email' });
        }

        const today = getDateInZone(now, orgFields.timeZone);
        await db('organizations').insert({ ...orgFields, id: orgId, createdAt: now });
        const [user] = await db('users').insert({ email, passwordHash }, ['id']);
        await db('members').insert({
            id: actorId,
            orgId,
            userId: user.id,
            name,
            email,
            role: 'hr_admin',
            language,
            activeSince: now,
            createdOn: today,
        });
        await insertDefaultLeaveTypes(context, getYear(today));
        if (isIndonesianTimeZone(orgFields.timeZone)) {
            const nationalHolidays = listBundledHolidays().filter(({ kind }) => kind === 'national');
            await db('holidays').insert(nationalHolidays.map(holiday => ({ ...holiday, orgId })));
        }

        outbox.addAuditEntry('organization.created', { refId: orgId, after: orgFields });
        return startSession(context, actorId, deviceName);
    });
