import { MINUTE_MS } from '@rekan/rules/timeZones';
import { useMemo } from 'react';
import { clockStorage } from '../services/clock.service';
import { computeClockState } from '../utils/clockState';
import { useHome } from './useHome';
import { useNow } from './useNow';

/** Returns computeClockState's result for the current minute, with `now`. */
export const useClockState = () => {
    const home = useHome();
    const waitingTaps = clockStorage.useValue()?.taps;
    const now = useNow(MINUTE_MS);
    return useMemo(
        () => ({ ...computeClockState(home, waitingTaps ?? [], now), now }),
        [home, waitingTaps, now],
    );
};
