import { Refusal } from '@rekan/rules/refusal';
import { acceptInviteSchema, deviceHeadersSchema } from '@rekan/rules/schemas/accounts';
import { inviteSchema } from '@rekan/rules/schemas/people';
import { iterateBatches, MEMBER_NAME_ORDER } from '../database/pagination.js';
import { runTransaction } from '../database/transaction.js';
import { defineRoute } from '../http/route.js';
import { createMember, updateMember } from '../people/memberChanges.js';
import { selectMembers } from '../people/members.js';
import { loadMemberProfile } from '../people/profiles.js';
import { findAccount } from './accounts.js';
import { runLimitedAttempt } from './attempts.js';
import { findUnusedInvite, issueInvites, selectUninvitedMembers } from './invites.js';
import { hashNewPassword } from './passwords.js';
import { startSession } from './sessions.js';

const requireUsableInvite = (invite, now) => {
    if (!invite) {
        throw new Refusal('invite_invalid', { field: 'code' });
    }
    if (invite.expiresAt <= now) {
        throw new Refusal('invite_expired', { field: 'code' });
    }
    return invite;
};

const verifyInvite = async ({ db, now, services, address, body }) => {
    const limits = [[services.rateLimits.codeFailuresPerAddress, address]];
    const invite = await runLimitedAttempt(limits, () => findUnusedInvite(db, body.code));
    return { ...requireUsableInvite(invite, now), passwordHash: await hashNewPassword(body.password) };
};

const acceptInvite = ({ services, language, headers, body, prepared }) => {
    const { orgId, memberId, email, passwordHash } = prepared;
    return runTransaction(services, { orgId, actorId: memberId }, async context => {
        const { db, now, outbox } = context;
        requireUsableInvite(await findUnusedInvite(db, body.code).forUpdate('invites'), now);
        await db('invites').where({ memberId }).update({ used: true });
        const [user] = await db('users').insert({ email, passwordHash }, ['id']);
        await db('members').where({ id: memberId }).update({ userId: user.id, activeSince: now, language });
        outbox.addAuditEntry('member.joined', { refId: memberId, memberId });
        return startSession(context, memberId, headers['x-device-name']);
    });
};

export const inviteRoutes = [
    defineRoute('POST /auth/accept-invite', {
        summary: 'Join with an invite code and a new password',
        access: 'public',
        input: { body: acceptInviteSchema, headers: deviceHeadersSchema },
        prepare: verifyInvite,
        handle: acceptInvite,
    }),

    defineRoute('POST /admin/invites', {
        summary: 'Invite a person, or replace the code of one who has not joined',
        access: 'hr_admin',
        input: { body: inviteSchema },
        orgLock: 'exclusive',
        handle: async context => {
            const { db, services, body } = context;
            if (await findAccount(db, body.email)) {
                throw new Refusal('email_has_account', { field: 'email' });
            }
            const existingMember = await selectMembers(context).where({ email: body.email }).first();
            if (existingMember?.active === false) {
                throw new Refusal('invitee_inactive', { field: 'email' });
            }
            const member = existingMember
                ? await updateMember(context, existingMember, body)
                : await createMember(context, body);
            const [{ code, expiresAt }] = await issueInvites(context, [member]);
            const mailed = Boolean(services.mailer);
            return { code, expiresAt, mailed, member: await loadMemberProfile(context, member.id) };
        },
    }),

    defineRoute('POST /admin/invites/all', {
        summary: 'Mail an invite to every active member who has never been invited',
        access: 'hr_admin',
        input: {},
        orgLock: 'exclusive',
        handle: async context => {
            const { services, outbox } = context;
            if (!services.mailer) {
                throw new Refusal('mail_not_configured');
            }
            const uninvited = selectUninvitedMembers(context).select('id', 'sortName');
            let invitedCount = 0;
            for await (const members of iterateBatches(uninvited, MEMBER_NAME_ORDER)) {
                await issueInvites(context, members);
                await outbox.flush();
                invitedCount += members.length;
            }
            return { invitedCount };
        },
    }),
];
