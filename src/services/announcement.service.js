import { defineQuery, sendDelete, sendPost } from './http.service';

export const queryAnnouncements = () => defineQuery('/announcements');
export const queryAnnouncement = id => defineQuery(`/announcements/${id}`);
export const postAnnouncement = announcement => sendPost('/admin/announcements', announcement);
export const deleteAnnouncement = id => sendDelete(`/admin/announcements/${id}`);
