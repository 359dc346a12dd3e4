import pino from 'pino';

// Only these properties are logged: pg errors carry row values in `detail`, body-parser errors carry
// the request body, and requests carry the bearer token and search text.
export const LOG_SERIALIZERS = {
    err: error => ({ type: error.name, code: error.code, message: error.message, stack: error.stack }),
    req: request => ({ method: request.method, path: request.url.split('?')[0] }),
    res: response => ({ status: response.statusCode }),
};

export const createLogger = ({ level = 'info', destination } = {}) =>
    pino({ level, serializers: LOG_SERIALIZERS }, destination);
