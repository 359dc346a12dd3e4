import { usePreferenceStore } from '../store/preferenceStore';
import { getSession, useSessionStore } from '../store/sessionStore';
import { DeviceError } from '../utils/errors';
import { getDevice } from './device.service';
import { callServer, defineQuery, getServerUrl, sendDelete, sendPatch } from './http.service';
import { queryClient } from './queryClient';

const SERVER_URL_PATTERN = /^https?:\/\/[a-z0-9.-]+(:\d+)?(\/[\w./-]*)?$/i;

export const queryServerInfo = () => defineQuery('/server');
export const queryTimeZones = () => defineQuery('/time-zones');
export const queryOwnProfile = () => defineQuery('/me');
export const queryOwnSessions = () => defineQuery('/me/sessions');

/** Checks that a Rekan server answers at `address`, and makes it this phone's server. */
export const selectServer = async address => {
    const withScheme = address.includes('://')
        ? address.replace(/^\w+/, scheme => scheme.toLowerCase())
        : `https://${address}`;
    const serverUrl = withScheme.replace(/\/+$/, '');
    if (!SERVER_URL_PATTERN.test(serverUrl)) {
        throw new DeviceError('server_url_invalid');
    }
    if (serverUrl.startsWith('http:') && !getDevice().allowsHttp) {
        throw new DeviceError('server_url_insecure');
    }
    const info = await callServer('GET', '/server', { serverUrl });
    if (typeof info.acceptsNewOrgs !== 'boolean') {
        throw new DeviceError('server_url_invalid');
    }
    usePreferenceStore.setState({ serverUrl });
};

const startSession = async (path, body) => {
    const serverUrl = getServerUrl();
    const headers = { 'X-Device-Name': getDevice().name };
    const { token, member } = await callServer('POST', path, { body, headers });
    useSessionStore.setState({ session: { serverUrl, token, memberId: member.id } });
};

export const signIn = credentials => startSession('/auth/login', credentials);
export const acceptInvite = invite => startSession('/auth/accept-invite', invite);
export const createOrg = org => startSession('/orgs', org);
export const resetPassword = reset => startSession('/auth/reset-password', reset);
export const requestResetCode = body => callServer('POST', '/auth/forgot-password', { body });
export const changePassword = body => callServer('POST', '/me/password', { body });
export const updatePreferences = changes => sendPatch('/me', changes);
export const endOtherSession = id => sendDelete(`/me/sessions/${id}`);

/** Works offline too: the token is then forgotten here and expires on the server. */
export const signOut = () => {
    const session = getSession();
    useSessionStore.setState({ session: null });
    callServer('POST', '/auth/logout', { session }).catch(() => {});
};

/** Removes what a session leaves on the phone, except the member's unsent taps and drafts. */
export const clearSessionData = () => {
    const { files, notifications } = getDevice();
    queryClient.clear();
    return Promise.allSettled([files.clearDownloads(), notifications.cancelAll()]);
};
