import { createPersistedStore } from './persistence';

/** `session` is {serverUrl, token, memberId}, or null while nobody is signed in. */
export const useSessionStore = createPersistedStore('session', { session: null });

export const getSession = () => useSessionStore.getState().session;

export const useSession = () => useSessionStore(state => state.session);
