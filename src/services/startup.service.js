import { usePreferenceStore } from '../store/preferenceStore';
import { useSessionStore } from '../store/sessionStore';
import { clearSessionData } from './account.service';
import { installDevice } from './device.service';
import { initializeLanguage } from './language.service';

/** Restores what the first screen depends on. */
export const initializeApp = async device => {
    installDevice(device);
    await Promise.all([useSessionStore.persist.rehydrate(), usePreferenceStore.persist.rehydrate()]);
    await initializeLanguage();
    useSessionStore.subscribe(({ session }) => session || clearSessionData());
};
