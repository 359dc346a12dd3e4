import { defineQuery, sendPost } from './http.service';

export const queryOwnFinancialRecords = filters => defineQuery('/finance', filters);
export const queryOrgFinancialRecords = filters => defineQuery('/admin/finance', filters);
export const queryOpenAdvances = memberId =>
    queryOrgFinancialRecords({ memberId, kind: 'advance', open: true });
export const queryFinancialRecord = id => defineQuery(`/finance/${id}`);
export const addFinancialEntry = entry => sendPost('/admin/finance', entry);
export const markReimbursementPaid = id => sendPost(`/admin/finance/${id}/pay`);
