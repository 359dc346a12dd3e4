import { defineQuery, sendPost } from './http.service';

export const queryBills = filters => defineQuery('/bills', filters);
export const queryBill = id => defineQuery(`/bills/${id}`);
export const addBill = bill => sendPost('/admin/bills', bill);
export const decideBill = (id, decision) => sendPost(`/bills/${id}/decision`, decision);
