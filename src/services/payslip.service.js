import { PDF_MIME } from '@rekan/rules/files';
import { shareDownload } from './file.service';
import { defineQuery, sendPost } from './http.service';

export const queryOwnPayslips = filters => defineQuery('/payslips', filters);
export const queryOrgPayslips = filters => defineQuery('/admin/payslips', filters);
export const queryPayslip = id => defineQuery(`/payslips/${id}`);
export const sharePayslipPdf = (id, name) =>
    shareDownload({ path: `/payslips/${id}/pdf`, name, mime: PDF_MIME });

export const publishPayslip = payslip => sendPost('/admin/payslips', payslip);
export const revisePayslip = (id, revision) => sendPost(`/admin/payslips/${id}/revise`, revision);
export const retractPayslip = (id, retraction) => sendPost(`/admin/payslips/${id}/retract`, retraction);
