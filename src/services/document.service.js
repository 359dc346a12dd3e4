import { defineQuery, sendDelete, sendPatch, sendPost } from './http.service';

export const queryDocumentCategories = () => defineQuery('/document-categories');
export const queryDocuments = filters => defineQuery('/documents', filters);
export const queryDocument = id => defineQuery(`/documents/${id}`);
export const addDocument = document => sendPost('/admin/documents', document);
export const updateDocument = (id, changes) => sendPatch(`/admin/documents/${id}`, changes);
export const deleteDocument = id => sendDelete(`/admin/documents/${id}`);
