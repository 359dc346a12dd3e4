import { MAX_PAGE_SIZE } from '@rekan/rules/limits';
import { defineQuery, sendDelete, sendPatch, sendPost } from './http.service';

export const updateOrg = changes => sendPatch('/admin/org', changes);
export const queryAdminOverview = () => defineQuery('/admin/overview');
export const queryAuditLog = filters => defineQuery('/admin/audit', filters);

export const queryWorkplaces = () => defineQuery('/admin/workplaces', { limit: MAX_PAGE_SIZE });
export const saveWorkplace = (id, fields) =>
    id ? sendPatch(`/admin/workplaces/${id}`, fields) : sendPost('/admin/workplaces', fields);
export const deleteWorkplace = id => sendDelete(`/admin/workplaces/${id}`);

export const queryHolidays = year => defineQuery('/holidays', { year });
export const queryBundledHolidays = year => defineQuery('/admin/bundled-holidays', { year });
export const addBundledHolidays = selection => sendPost('/admin/bundled-holidays', selection);
export const addHoliday = holiday => sendPost('/admin/holidays', holiday);
export const deleteHoliday = id => sendDelete(`/admin/holidays/${id}`);
