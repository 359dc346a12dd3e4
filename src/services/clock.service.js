import { v4 as generateId } from 'uuid';
import { createMemberStorage } from '../store/memberStorage';
import { createTaskQueue } from '../utils/taskQueue';
import { callServer } from './http.service';
import { getHomeKey, queryClient, refreshServerData } from './queryClient';

const SEND_TIMEOUT_MS = 10_000;
// The server refuses a live tap that is 2 minutes old, so one that has waited this long goes as queued.
const MAX_LIVE_AGE_MS = 30_000;

/** `taps` wait to be sent, oldest first. `refusals` are refused taps with the server's `message`. */
export const clockStorage = createMemberStorage('clockQueue', { taps: [], refusals: [] });

const enqueueFlush = createTaskQueue();

// The taps whose first attempt the user is still waiting for.
const liveTapIds = new Set();

const isLive = tap => liveTapIds.has(tap.id) && Date.now() - Date.parse(tap.deviceTime) < MAX_LIVE_AGE_MS;

const postTap = (session, { intent, deviceTime, withinRadius }, source) =>
    callServer('POST', '/attendance/clock', {
        session,
        body: { deviceTime, withinRadius },
        headers: { 'X-Clock-Intent': intent, 'X-Clock-Source': source },
        timeout: SEND_TIMEOUT_MS,
    });

const sendTap = async (session, tap) => {
    const source = isLive(tap) ? 'live' : 'queue';
    try {
        return await postTap(session, tap, source);
    } catch (error) {
        // The app was suspended in mid-call, so the delay, not the phone's clock, made the tap look wrong.
        if (source === 'live' && !isLive(tap) && error.body?.code === 'device_clock_wrong') {
            return postTap(session, tap, 'queue');
        }
        throw error;
    }
};

const cacheRecord = (session, record) =>
    queryClient.setQueryData(getHomeKey(session), home => {
        const otherRecords = home?.recentRecords.filter(({ date }) => date !== record.date);
        return home && { ...home, recentRecords: [...otherRecords, record] };
    });

const removeTap = (session, tap, refusalMessage) =>
    clockStorage.update(session, ({ taps, refusals }) => ({
        taps: taps.filter(({ id }) => id !== tap.id),
        refusals: refusalMessage ? [...refusals, { ...tap, message: refusalMessage }] : refusals,
    }));

/** Resolves to false if the tap must stay in the queue. */
const deliverTap = async (session, tap) => {
    try {
        cacheRecord(session, await sendTap(session, tap));
    } catch (error) {
        if (error.isRefusal) {
            await removeTap(session, tap, error.body.message);
        }
        return Boolean(error.isRefusal);
    }
    await removeTap(session, tap);
    return true;
};

/** Sends the session's waiting taps in order, and stops at the first that gets no verdict. */
export const flushClockQueue = session =>
    enqueueFlush(async () => {
        for (const tap of (await clockStorage.read(session)).taps) {
            if (!(await deliverTap(session, tap))) {
                return;
            }
            refreshServerData();
        }
    });

/** Stores a tap, then tries to send it. Resolves to "accepted", "refused" or "queued". */
export const submitTap = async (session, { intent, withinRadius }) => {
    const tap = { id: generateId(), deviceTime: new Date().toISOString(), intent, withinRadius };
    liveTapIds.add(tap.id);
    try {
        await clockStorage.update(session, queue => ({ ...queue, taps: [...queue.taps, tap] }));
        await flushClockQueue(session);
    } finally {
        liveTapIds.delete(tap.id);
    }
    const { taps, refusals } = await clockStorage.read(session);
    if (taps.some(({ id }) => id === tap.id)) {
        return 'queued';
    }
    return refusals.some(({ id }) => id === tap.id) ? 'refused' : 'accepted';
};

export const dismissRefusal = (session, tapId) =>
    clockStorage.update(session, queue => ({
        ...queue,
        refusals: queue.refusals.filter(({ id }) => id !== tapId),
    }));
