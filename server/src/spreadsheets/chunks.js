import { setImmediate } from 'node:timers/promises';

const DEFAULT_CHUNK_SIZE = 1000;

/** Yields `items` in chunks, and lets the event loop serve other requests between them. */
export async function* iterateChunks(items, chunkSize = DEFAULT_CHUNK_SIZE) {
    for (let startIndex = 0; startIndex < items.length; startIndex += chunkSize) {
        yield items.slice(startIndex, startIndex + chunkSize);
        await setImmediate();
    }
}

export const forEachInChunks = async (items, visitItem) => {
    for await (const chunk of iterateChunks(items)) {
        chunk.forEach(item => visitItem(item));
    }
};
