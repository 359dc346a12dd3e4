import { MAX_PAGE_SIZE } from '@rekan/rules/limits';
import { defineQuery, sendPatch, sendPost } from './http.service';

const BULK_INVITE_TIMEOUT_MS = 120_000;

export const queryColleagues = filters => defineQuery('/colleagues', filters);
export const queryColleague = id => defineQuery(`/colleagues/${id}`);
export const queryTeamCalendar = month => defineQuery('/team-calendar', { month, limit: MAX_PAGE_SIZE });

export const queryMembers = filters => defineQuery('/admin/members', filters);
export const queryMember = id => defineQuery(`/admin/members/${id}`);
export const queryDepartments = () => defineQuery('/admin/departments', { limit: MAX_PAGE_SIZE });
export const updateMember = (id, changes) => sendPatch(`/admin/members/${id}`, changes);
export const signMemberOut = id => sendPost(`/admin/members/${id}/sign-out`);
export const inviteMember = fields => sendPost('/admin/invites', fields);
export const inviteEveryone = () =>
    sendPost('/admin/invites/all', undefined, { timeout: BULK_INVITE_TIMEOUT_MS });
