import { MAX_PAGE_SIZE } from '@rekan/rules/limits';
import { defineQuery, sendPatch, sendPost } from './http.service';

export const queryLeaveTypes = () => defineQuery('/leave-types');
export const queryLeaveBalances = (year, memberId) =>
    defineQuery('/leave-balances', { year, memberId, limit: MAX_PAGE_SIZE });
export const queryLeaveLedger = (leaveTypeId, year, memberId) =>
    defineQuery(`/leave-balances/${leaveTypeId}`, { year, memberId });

export const saveLeaveType = (id, fields) =>
    id ? sendPatch(`/admin/leave-types/${id}`, fields) : sendPost('/admin/leave-types', fields);
export const adjustLeaveBalance = adjustment => sendPost('/admin/leave-adjustments', adjustment);
