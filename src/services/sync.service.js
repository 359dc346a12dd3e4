// Keeps the phone and the server in step for as long as a member is signed in.
import { focusManager } from '@tanstack/react-query';
import { throttle } from 'es-toolkit';
import { flushClockQueue } from './clock.service';
import { addResumeListener, watchConnectivity } from './connectivity.service';
import { syncSavedDrafts } from './draft.service';
import { EventStream } from './eventStream.service';
import { runQuery } from './http.service';
import { refreshServerData } from './queryClient';
import { queryOwnRequests } from './request.service';
import { showErrorToast } from './toast.service';

const RESEND_INTERVAL_MS = 30_000;
// One decision sends several events, which should cause one refetch.
const EVENT_THROTTLE_MS = 500;

const eventListeners = new Set();

/** Calls `listener` with each {type, refType, refId} from the stream. Returns its remover. */
export const addServerEventListener = listener => {
    eventListeners.add(listener);
    return () => {
        eventListeners.delete(listener);
    };
};

// A failed poll needs no handling: the next one follows, and a 401 has already ended the session.
const pollServer = () => runQuery(queryOwnRequests({ limit: 1 })).then(refreshServerData, () => {});

/** Returns the function that stops the synchronization. */
export const startSync = session => {
    const sendUnsentWork = () =>
        Promise.all([flushClockQueue(session), syncSavedDrafts(session)]).catch(showErrorToast);
    const catchUp = () => {
        refreshServerData();
        sendUnsentWork();
    };
    const refreshAfterEvent = throttle(refreshServerData, EVENT_THROTTLE_MS);

    const stream = new EventStream(session, {
        onEvent: event => {
            refreshAfterEvent();
            eventListeners.forEach(listener => listener(event));
        },
        onCatchUp: catchUp,
        onPoll: pollServer,
        onUnauthenticated: pollServer,
    });
    const resendTimer = setInterval(sendUnsentWork, RESEND_INTERVAL_MS);
    const removers = [
        watchConnectivity(session.serverUrl),
        // The system suspends sockets in the background without closing them.
        focusManager.subscribe(isFocused => isFocused || stream.stop()),
        addResumeListener(() => {
            stream.start();
            catchUp();
        }),
    ];
    stream.start();
    sendUnsentWork();

    return () => {
        removers.forEach(remove => remove());
        clearInterval(resendTimer);
        refreshAfterEvent.cancel();
        stream.stop();
    };
};
