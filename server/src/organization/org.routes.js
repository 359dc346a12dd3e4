import { deviceHeadersSchema } from '@rekan/rules/schemas/accounts';
import { newOrgSchema, orgChangesSchema, orgSchema } from '@rekan/rules/schemas/organization';
import { INDONESIAN_TIME_ZONES } from '@rekan/rules/timeZones';
import { parseInput } from '@rekan/rules/validation';
import { union } from 'es-toolkit';
import { hashNewPassword } from '../accounts/passwords.js';
import { diffFields } from '../audit/diff.js';
import { defineRoute } from '../http/route.js';
import { canCreateOrg, createOrg, requireOrgCreationAllowed } from './orgs.js';

export const orgRoutes = [
    defineRoute('GET /server', {
        summary: 'Read what this server offers before signing in',
        access: 'public',
        input: {},
        handle: async ({ db, services }) => ({
            acceptsNewOrgs: await canCreateOrg(db, services.settings),
            sendsMail: Boolean(services.mailer),
        }),
    }),

    defineRoute('GET /time-zones', {
        summary: "List the IANA time zones, Indonesia's first",
        access: 'public',
        input: {},
        handle: () => ({
            items: union(INDONESIAN_TIME_ZONES, [...Intl.supportedValuesOf('timeZone'), 'UTC']),
            nextCursor: null,
        }),
    }),

    defineRoute('POST /orgs', {
        summary: 'Create an organization and sign in as its HR admin',
        access: 'public',
        input: { body: newOrgSchema, headers: deviceHeadersSchema },
        prepare: async ({ db, services, address, body }) => {
            await requireOrgCreationAllowed(db, services.settings);
            await services.rateLimits.newOrgsPerAddress.consume(address);
            return { passwordHash: await hashNewPassword(body.admin.password, 'admin.password') };
        },
        handle: ({ services, language, headers, prepared, body: { admin, ...orgFields } }) =>
            createOrg(services, {
                orgFields,
                admin,
                language,
                deviceName: headers['x-device-name'],
                ...prepared,
            }),
    }),

    defineRoute('PATCH /admin/org', {
        summary: "Change the organization's settings",
        access: 'hr_admin',
        input: { body: orgChangesSchema },
        orgLock: 'exclusive',
        handle: async ({ db, orgId, caller, outbox, language, body }) => {
            const org = { ...caller.org, ...body };
            parseInput(orgSchema, org, language);
            const diff = diffFields(caller.org, body);
            if (diff) {
                await db('organizations').where({ id: orgId }).update(diff.after);
                outbox.addAuditEntry('organization.updated', { refId: orgId, ...diff });
            }
            return org;
        },
    }),
];
