import axios from 'axios';
import { pickBy } from 'es-toolkit';
import i18next from 'i18next';
import { v4 as generateId } from 'uuid';
import { usePreferenceStore } from '../store/preferenceStore';
import { getSession, useSessionStore } from '../store/sessionStore';
import { describeError, DeviceError, ServerError } from '../utils/errors';
import { getDevice } from './device.service';
import { showToast } from './toast.service';

const TIMEOUT_MS = 20_000;

const client = axios.create({ timeout: TIMEOUT_MS, validateStatus: () => true });

// A POST keeps its Idempotency-Key until the server has answered it, so that a retry cannot create twice.
const unansweredPostKeys = new Map();

export const getServerUrl = () =>
    getSession()?.serverUrl ?? usePreferenceStore.getState().serverUrl ?? getDevice().defaultServerUrl;

/** Returns the {url, headers} of a call as `session`, which may be null. Empty `params` are left out. */
export const buildRequest = ({
    path,
    params = {},
    session,
    serverUrl = session?.serverUrl ?? getServerUrl(),
}) => ({
    url: client.getUri({ baseURL: serverUrl, url: path, params: pickBy(params, value => value !== '') }),
    headers: {
        'Accept-Language': i18next.language,
        ...(session && { Authorization: `Bearer ${session.token}` }),
    },
});

/** Throws a ServerError unless `response` ({status, data}) succeeded. A 401 ends the `session` that made the call. */
export const requireSuccess = (response, session) => {
    if (response.status >= 200 && response.status < 300) {
        return response;
    }
    const error = new ServerError(response);
    if (error.body && error.status === 401 && session && session.token === getSession()?.token) {
        useSessionStore.setState({ session: null });
        showToast(describeError(error), { tone: 'danger' });
    }
    throw error;
};

export const callServer = async (
    method,
    path,
    { body, headers, session = getSession(), timeout, ...target } = {},
) => {
    if (!target.serverUrl && !session && !getServerUrl()) {
        throw new DeviceError('server_url_missing');
    }
    const request = buildRequest({ ...target, path, session });
    const response = await client
        .request({
            method,
            url: request.url,
            headers: { ...request.headers, ...headers },
            data: body,
            timeout,
        })
        .catch(() => ({}));
    return requireSuccess(response, session).data;
};

export const sendPost = async (path, body, options) => {
    const signature = JSON.stringify([getSession()?.memberId, path, body]);
    const key = unansweredPostKeys.get(signature) ?? generateId();
    unansweredPostKeys.delete(signature);
    try {
        return await callServer('POST', path, { ...options, body, headers: { 'Idempotency-Key': key } });
    } catch (error) {
        if (!error.isRefusal) {
            unansweredPostKeys.set(signature, key);
        }
        throw error;
    }
};

export const sendPut = (path, body) => callServer('PUT', path, { body });
export const sendPatch = (path, body) => callServer('PATCH', path, { body });
export const sendDelete = path => callServer('DELETE', path);

/** Describes a GET for the hooks useServerData and usePagedList. */
export const defineQuery = (path, params = {}) => ({ path, params });

export const runQuery = ({ path, params }) => callServer('GET', path, { params });
