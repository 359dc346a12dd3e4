import { listHrAdminIds } from '../people/members.js';

/** The SQL condition for the bills that are the caller's to decide. Binds :memberId and :isHrAdmin. */
export const IS_ASSIGNED_SQL = '(approver_id = :memberId or (approver_id is null and :isHrAdmin))';

export const notifyBillApprovers = ({ outbox }, approverIds, { id, vendor }) =>
    outbox.notifyMembers(approverIds, { kind: 'bill_waiting', refId: id, params: { vendor } });

/** Gives the HR admins every pending bill whose approver is inactive or may no longer approve. */
export const moveStrandedBills = async context => {
    const { db, orgId, outbox } = context;
    const bills = await db('bills')
        .where({ orgId, status: 'pending' })
        .whereRaw(`(select not active or role = 'employee' from members where id = bills.approver_id)`)
        .update({ approverId: null }, ['id', 'vendor']);
    const hrAdminIds = await listHrAdminIds(context);
    for (const bill of bills) {
        notifyBillApprovers(context, hrAdminIds, bill);
        outbox.addAuditEntry('bill.rerouted', { refId: bill.id, after: { vendor: bill.vendor } });
    }
};
