import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

/** Returns the current time, and renders again at each multiple of `intervalMs` and in the foreground. */
export const useNow = intervalMs => {
    const [now, setNow] = useState(() => new Date());
    useEffect(() => {
        const updateNow = () => setNow(new Date());
        const timer = setTimeout(updateNow, intervalMs - (now.getTime() % intervalMs));
        const removeFocusListener = focusManager.subscribe(updateNow);
        return () => {
            clearTimeout(timer);
            removeFocusListener();
        };
    }, [intervalMs, now]);
    return now;
};
