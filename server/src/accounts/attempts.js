/**
 * Runs `attempt`, which resolves to a falsy value on failure, and counts a failure against each
 * [rateLimit, subject] pair in `limits`.
 */
export const runLimitedAttempt = async (limits, attempt) => {
    const checkLimits = () => Promise.all(limits.map(([limit, subject]) => limit.check(subject)));

    await checkLimits();
    const result = await attempt();
    if (result) {
        // Parallel guesses all pass the first check, so a success is checked against their failures.
        await checkLimits();
    } else {
        await Promise.all(limits.map(([limit, subject]) => limit.consume(subject)));
    }
    return result;
};
