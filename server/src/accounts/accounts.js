import { Refusal } from '@rekan/rules/refusal';

const selectAccount = (db, email) =>
    db('users')
        .join('members', 'members.userId', 'users.id')
        .where('users.email', email)
        .first('users.email', 'userId', 'passwordHash', 'orgId', 'name', 'language', 'active', 'role', {
            memberId: 'members.id',
        });

export const findAccount = async (db, email) => (await selectAccount(db, email)) ?? null;

/** Locks `account`, and throws if it was deactivated or its password changed since it was read. */
export const lockUnchangedAccount = async ({ db }, account) => {
    const current = await selectAccount(db, account.email).forNoKeyUpdate();
    if (current.passwordHash !== account.passwordHash) {
        throw new Refusal('wrong_credentials');
    }
    if (!current.active) {
        throw new Refusal('member_inactive');
    }
};
