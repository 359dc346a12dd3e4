import i18next from 'i18next';

const TRANSIENT_STATUSES = [401, 408, 429];

/** A failed call to the server. `status` is undefined when no reply arrived. */
export class ServerError extends Error {
    constructor({ status, data } = {}) {
        super(status ? `Server replied with status ${status}, code ${data?.code}` : 'Server did not reply');
        this.name = 'ServerError';
        this.status = status;
        // A reply without a code comes from a proxy, not from Rekan's server.
        this.body = typeof data?.code === 'string' ? data : undefined;
        /** True when the server rejected the call on its merits, so that repeating it cannot succeed. */
        this.isRefusal = Boolean(this.body) && status < 500 && !TRANSIENT_STATUSES.includes(status);
    }
}

/** A failure on the phone itself. `code` is a key of the texts under "common.errors". */
export class DeviceError extends Error {
    constructor(code, params = {}) {
        super(`Device operation failed with code ${code}`);
        this.name = 'DeviceError';
        this.code = code;
        this.params = params;
    }
}

/** Returns the message that the user sees for `error`. */
export const describeError = error => {
    if (error instanceof ServerError) {
        return error.body?.message ?? i18next.t('common.errors.unreachable');
    }
    return error instanceof DeviceError
        ? i18next.t(`common.errors.${error.code}`, error.params)
        : i18next.t('common.errors.unexpected');
};
