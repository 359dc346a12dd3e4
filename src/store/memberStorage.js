import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useSyncExternalStore } from 'react';
import { createStore } from 'zustand';
import { createTaskQueue } from '../utils/taskQueue';
import { STORAGE_VERSION } from './persistence';
import { useSession } from './sessionStore';

const skipSubscription = () => () => {};

/** Returns storage for one value that belongs to one member on one server, and survives sign-out. */
export const createMemberStorage = (name, emptyValue) => {
    const loadedValues = createStore(() => ({}));
    const enqueueTask = createTaskQueue();

    const getKey = ({ serverUrl, memberId }) => `rekan.${name}:${serverUrl}:${memberId}`;

    const loadValue = async key => {
        if (!loadedValues.getState()[key]) {
            const stored = await AsyncStorage.getItem(key);
            loadedValues.setState({ [key]: stored ? JSON.parse(stored).state : emptyValue });
        }
        return loadedValues.getState()[key];
    };

    const read = session => enqueueTask(() => loadValue(getKey(session)));

    /** Resolves once the result of `updateValue(currentValue)` is on disk. */
    const update = (session, updateValue) =>
        enqueueTask(async () => {
            const key = getKey(session);
            const state = updateValue(await loadValue(key));
            await AsyncStorage.setItem(key, JSON.stringify({ state, version: STORAGE_VERSION }));
            loadedValues.setState({ [key]: state });
        });

    /** Returns the signed-in member's value, or undefined until it has been read. */
    const useValue = ({ subscribed = true } = {}) => {
        const session = useSession();
        useEffect(() => {
            if (session) {
                read(session);
            }
        }, [session]);
        const getValue = () => (session ? loadedValues.getState()[getKey(session)] : undefined);
        return useSyncExternalStore(subscribed ? loadedValues.subscribe : skipSubscription, getValue);
    };

    return { read, update, useValue };
};
