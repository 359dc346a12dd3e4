// An import's rows are invisible until it commits, but its connection's application_name is visible at once,
// to every server process. The organization's exclusive lock allows only one saving import at a time.
import { iterateChunks } from '../spreadsheets/chunks.js';

const getNamePrefix = orgId => `rekan import ${orgId} `;

/** Calls `saveChunk` for each chunk of `changes`, and publishes the percentage saved. */
export const saveInChunks = async ({ db, orgId, outbox }, changes, saveChunk) => {
    let savedCount = 0;
    for await (const chunk of iterateChunks(changes)) {
        await saveChunk(chunk);
        await outbox.flush();
        savedCount += chunk.length;
        const name = getNamePrefix(orgId) + Math.floor((savedCount * 100) / changes.length);
        await db.raw("select set_config('application_name', :name, true)", { name });
    }
};

/** Returns the saved fraction of the organization's running import, or null if none is saving. */
export const findSavedFraction = async ({ db, orgId }) => {
    const prefix = getNamePrefix(orgId);
    const activity = await db('pgStatActivity')
        .whereLike('applicationName', `${prefix}%`)
        .first('applicationName');
    return activity ? Number(activity.applicationName.slice(prefix.length)) / 100 : null;
};
