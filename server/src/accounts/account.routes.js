import { preferencesSchema } from '@rekan/rules/schemas/accounts';
import { diffFields } from '../audit/diff.js';
import { defineRoute } from '../http/route.js';
import { loadMemberProfile } from '../people/profiles.js';

export const accountRoutes = [
    defineRoute('GET /me', {
        summary: "Read the caller's profile",
        access: 'member',
        input: {},
        handle: context => loadMemberProfile(context, context.caller.member.id),
    }),

    defineRoute('PATCH /me', {
        summary: "Change the caller's language and notification toggles",
        access: 'member',
        input: { body: preferencesSchema },
        handle: async context => {
            const { db, caller, body } = context;
            if (diffFields(caller.member, body)) {
                await db('members').where({ id: caller.member.id }).update(body);
            }
            return loadMemberProfile(context, caller.member.id);
        },
    }),
];
