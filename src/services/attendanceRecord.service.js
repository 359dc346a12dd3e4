import { defineQuery, sendPut } from './http.service';

export const queryAttendanceMonth = (month, memberId) => defineQuery('/attendance', { month, memberId });
export const queryTodayBoard = filters => defineQuery('/attendance/today', filters);
export const correctAttendance = ({ memberId, date, ...correction }) =>
    sendPut(`/admin/attendance/${memberId}/${date}`, correction);
