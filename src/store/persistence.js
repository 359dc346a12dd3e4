import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** The format of everything that the app keeps in AsyncStorage. A change of format needs a migration. */
export const STORAGE_VERSION = 1;

/** Returns a zustand store that is saved under `name`. The app rehydrates it before the first screen. */
export const createPersistedStore = (name, initialState) =>
    create(
        persist(() => initialState, {
            name: `rekan.${name}`,
            version: STORAGE_VERSION,
            storage: createJSONStorage(() => AsyncStorage),
            skipHydration: true,
        }),
    );
