import { createPersistedStore } from './persistence';

/** This phone's preferences. A null `language` follows the system, and a null `serverUrl` the build. */
export const usePreferenceStore = createPersistedStore('preferences', {
    language: null,
    serverUrl: null,
    clockRemindersEnabled: false,
});
