// The rules that span rows or need the database. `scope` is described in rows.js.
import { findFirstShortBalance, loadAccountsOfMembers } from '../../leave/accounts.js';
import { iterateChunks } from '../../spreadsheets/chunks.js';
import { locateCell } from '../IssueLog.js';
import { reportShortBalance } from '../leave/openingBalance.js';

export const checkRoles = ({ sheet, issues }, rows, resultIndex) => {
    const hasHrAdmin = [...resultIndex.byId.values()].some(
        ({ role, active, userId }) => role === 'hr_admin' && active && userId,
    );
    for (const { record, existing, changes, member } of rows) {
        if (changes.role === 'hr_admin') {
            issues.addWarning(locateCell(sheet, record, 'role'), 'hr_admin_granted', {
                name: member.name ?? '',
            });
        } else if (changes.role && existing?.role === 'hr_admin' && !hasHrAdmin) {
            issues.addError(locateCell(sheet, record, 'role'), 'last_hr_admin');
        }
    }
};

/** An address that has an account in another organization could never accept its invite. */
export const checkNewEmails = async ({ db }, { sheet, issues }, rows) => {
    for await (const chunk of iterateChunks(rows.filter(({ changes }) => changes.email))) {
        const recordsByEmail = new Map(chunk.map(({ changes, record }) => [changes.email, record]));
        const takenEmails = await db('users')
            .whereRaw('email = any(?)', [[...recordsByEmail.keys()]])
            .pluck('email');
        for (const email of takenEmails) {
            issues.addError(locateCell(sheet, recordsByEmail.get(email), 'email'), 'email_has_account');
        }
    }
};

/** A later join date lowers a pro-rated quota, which must still cover the leave already taken. */
export const checkJoinDates = async (context, { sheet, issues }, rows) => {
    for await (const chunk of iterateChunks(
        rows.filter(({ existing, changes }) => existing && changes.joinDate),
    )) {
        const results = await loadAccountsOfMembers(
            context,
            chunk.map(({ member }) => member),
        );
        results.forEach(({ member, accounts }, index) => {
            const balance = findFirstShortBalance(accounts, context.caller.today);
            if (balance) {
                reportShortBalance(
                    issues,
                    locateCell(sheet, chunk[index].record, 'joinDate'),
                    member,
                    balance,
                );
            }
        });
    }
};
