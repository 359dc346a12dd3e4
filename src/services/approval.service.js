import { defineQuery, sendDelete, sendPost, sendPut } from './http.service';

export const queryInbox = () => defineQuery('/steps');
export const decideStep = (stepId, decision) => sendPost(`/steps/${stepId}/decision`, decision);
export const approveSteps = stepIds => sendPost('/steps/approve', { stepIds });
export const reassignStep = (stepId, reassignment) =>
    sendPost(`/admin/steps/${stepId}/reassign`, reassignment);

export const queryDeputy = () => defineQuery('/deputy');
export const saveDeputy = deputy => sendPut('/deputy', deputy);
export const removeDeputy = () => sendDelete('/deputy');

export const queryChains = () => defineQuery('/admin/chains');

export const saveChain = async (type, { steps, enabled }) => {
    await sendPut(`/admin/chains/${type}`, { steps });
    return sendPut(`/admin/request-types/${type}`, { enabled });
};
