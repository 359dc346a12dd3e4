/** Runs one organization's part of a scheduled job, and logs its failure so that the other parts still run. */
export const isolateFailure = async ({ logger }, orgId, work) => {
    try {
        await work();
    } catch (error) {
        logger.error({ err: error, orgId }, 'Scheduled job failed for one organization');
    }
};
