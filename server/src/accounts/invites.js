import { DAY_MS } from '@rekan/rules/timeZones';
import { buildBulkInsert } from '../database/sql.js';
import { sendMail } from '../mail/sendMail.js';
import { generateCode, hashSecret } from './secrets.js';

const INVITE_LIFETIME_MS = 7 * DAY_MS;

const UPSERT_INVITES = `
    ${buildBulkInsert('invites', 'rows', { memberId: 'uuid', codeHash: 'text', expiresAt: 'timestamptz' })}
    on conflict (member_id) do update set code_hash = excluded.code_hash, expires_at = excluded.expires_at`;

/** Gives each of `members` a new code that replaces any earlier one, and mails it. */
export const issueInvites = async ({ db, now, caller, outbox }, members) => {
    const expiresAt = new Date(now.getTime() + INVITE_LIFETIME_MS);
    const invites = members.map(member => ({ member, code: generateCode(), expiresAt }));
    const rows = invites.map(({ member, code }) => ({
        memberId: member.id,
        codeHash: hashSecret(code),
        expiresAt,
    }));
    await db.raw(UPSERT_INVITES, { rows: JSON.stringify(rows) });

    for (const { member, code } of invites) {
        outbox.addAuditEntry('member.invited', { refId: member.id, memberId: member.id });
        outbox.enqueueMail('sendInviteMail', { code, orgName: caller.org.name });
    }
    return invites;
};

export const findUnusedInvite = (db, code) =>
    db('invites')
        .join('members', 'members.id', 'invites.memberId')
        .where({ codeHash: hashSecret(code), used: false })
        .first('memberId', 'orgId', 'name', 'email', 'language', 'expiresAt');

/** A code that was replaced, revoked or used while its mail waited in the queue is not sent. */
export const sendInviteMail = async (services, params) => {
    const recipient = await findUnusedInvite(services.db, params.code);
    if (recipient) {
        await sendMail(services, { recipient, template: 'invite', params });
    }
};

export const selectUninvitedMembers = ({ db, orgId }) =>
    db('members')
        .where({ orgId, active: true, userId: null })
        .whereRaw('not exists (select from invites where invites.member_id = members.id)');
