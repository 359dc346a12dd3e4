import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { describeRefusal, Refusal } from '@rekan/rules/refusal';
import { Mutex } from 'es-toolkit';
import { iterateChunks } from '../spreadsheets/chunks.js';

const WORKER_URL = new URL('./parser.worker.js', import.meta.url);
const WORKER_OPTIONS = { resourceLimits: { maxOldGenerationSizeMb: 512 } };
const PARSE_TIMEOUT_MS = 60_000;
// A preview is soon followed by corrections and a commit, which then skip the worker's start-up.
const IDLE_TIMEOUT_MS = 60_000;
const LIMIT_ERROR_CODES = ['ERR_WORKER_OUT_OF_MEMORY', 'ABORT_ERR'];

// One file is parsed at a time, which bounds memory however many uploads arrive together.
const workerMutex = new Mutex();
let worker = null;
let idleTimer = null;

const stopWorker = () => {
    worker?.terminate();
    worker = null;
};

const startWorker = () => {
    const newWorker = new Worker(WORKER_URL, WORKER_OPTIONS);
    // Without a listener, an error between two tasks would end the process.
    return newWorker.on('error', () => {
        if (worker === newWorker) {
            stopWorker();
        }
    });
};

const runInWorker = async task => {
    clearTimeout(idleTimer);
    worker ??= startWorker();
    try {
        worker.postMessage(task);
        const [result] = await once(worker, 'message', { signal: AbortSignal.timeout(PARSE_TIMEOUT_MS) });
        worker.unref();
        idleTimer = setTimeout(stopWorker, IDLE_TIMEOUT_MS).unref();
        return result;
    } catch (error) {
        stopWorker();
        if (LIMIT_ERROR_CODES.includes(error.code)) {
            return { refusal: { code: 'sheet_too_large', params: {} } };
        }
        throw error;
    }
};

const toFileRefusal = ({ code, params }, language) => {
    const message = describeRefusal(code, language, params);
    const errors = [{ row: Number(params.row ?? 1), column: null, columnLetter: null, code, message }];
    return new Refusal(code, { field: 'file', params, extra: { errors } });
};

/** Parses an upload in a worker thread, so that other requests are still answered. See parser.worker.js. */
export const parseUpload = async task => {
    await workerMutex.acquire();
    const { sheet, recordChunks, refusal } = await runInWorker(task).finally(() => workerMutex.release());
    if (refusal) {
        throw toFileRefusal(refusal, task.language);
    }
    const records = [];
    for await (const [json] of iterateChunks(recordChunks, 1)) {
        records.push(...JSON.parse(json));
    }
    return { ...sheet, records };
};
