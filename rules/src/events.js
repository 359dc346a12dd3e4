/** The server sends {type: "heartbeat"} at this interval to a client that asked for it. */
export const HEARTBEAT_INTERVAL_MS = 25_000;

export const CLOSE_CODES = {
    goingAway: 1001,
    serverError: 1011,
    unauthenticated: 4401,
    tooManySockets: 4429,
};
