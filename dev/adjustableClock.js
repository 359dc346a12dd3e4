/** A server clock that follows the system's until `set` fixes it, and again after `reset`. */
export const createAdjustableClock = () => {
    let fixedTime = null;
    return {
        now: () => new Date(fixedTime ?? Date.now()),
        set(instant) {
            fixedTime = new Date(instant).getTime();
        },
        reset() {
            fixedTime = null;
        },
    };
};
