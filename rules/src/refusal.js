import { interpolate } from './format.js';
import { REFUSALS } from './messages/index.js';

/**
 * An expected rejection of a user's action. `code` is a key of the catalogue in messages/, `params` fill
 * its placeholders, and `field` is the path of the input that it concerns.
 */
export class Refusal extends Error {
    constructor(code, { field, params = {}, extra } = {}) {
        super(code);
        if (!REFUSALS[code]) {
            throw new TypeError(`Refusal code "${code}" is not in the catalogue`);
        }
        this.name = 'Refusal';
        this.code = code;
        this.status = REFUSALS[code].status;
        this.field = field;
        this.params = params;
        this.extra = extra;
    }

    /** Returns the API's error body, {code, message, fields?}, with the `extra` properties. */
    toBody(language) {
        const message = describeRefusal(this.code, language, this.params);
        const fields = this.field ? { [this.field]: message } : undefined;
        return { code: this.code, message, fields, ...this.extra };
    }
}

export const describeRefusal = (code, language, params = {}) =>
    interpolate(REFUSALS[code][language], params, language);
