import { Refusal } from '@rekan/rules/refusal';
import { findConstraintRefusal } from '../database/constraints.js';
import { getLanguage } from './input.js';

const toRefusal = error => {
    if (error instanceof Refusal) {
        return error;
    }
    // The router throws a URIError for a path parameter with invalid percent-encoding.
    return error instanceof URIError ? new Refusal('not_found') : findConstraintRefusal(error);
};

// Express recognizes an error handler by its four parameters.
export const createErrorHandler = logger => (error, request, response, _next) => {
    const refusal = toRefusal(error);
    const clientDisconnected = error.code === 'ERR_STREAM_PREMATURE_CLOSE';
    if (!refusal && !clientDisconnected) {
        logger.error({ err: error, req: request }, 'Request failed');
    }
    if (response.headersSent) {
        response.destroy();
        return;
    }
    const reply = refusal ?? new Refusal('server_error');
    response.status(reply.status).json(reply.toBody(getLanguage(request)));
};
