import { defineQuery, sendPost } from './http.service';

export const queryOwnRequests = filters => defineQuery('/requests', filters);
export const queryOrgRequests = filters => defineQuery('/admin/requests', filters);
export const queryRequest = id => defineQuery(`/requests/${id}`);
export const queryWeekOvertime = date => defineQuery('/overtime-week', { date });
export const withdrawRequest = id => sendPost(`/requests/${id}/withdraw`);
