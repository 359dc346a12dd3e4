import { promisify } from 'node:util';
import { DEFAULT_LANGUAGE, LANGUAGES } from '@rekan/rules/language';
import { Refusal } from '@rekan/rules/refusal';
import { parseInput } from '@rekan/rules/validation';
import express from 'express';

const MAX_JSON_BYTES = 1024 * 1024;
// Validation words an error for every invalid value, so their number is bounded before it runs.
const MAX_JSON_VALUES = 5000;

// Every content type is read as JSON, so that a body with a wrong header is never silently ignored.
const parseJson = promisify(express.json({ limit: MAX_JSON_BYTES, type: () => true }));

export const getLanguage = request => request.acceptsLanguages(LANGUAGES) || DEFAULT_LANGUAGE;

// Iterative, because a body can nest deeper than the call stack.
const hasTooManyValues = body => {
    const unvisitedValues = [body];
    let valueCount = 0;
    while (unvisitedValues.length > 0) {
        const value = unvisitedValues.pop();
        const children = value instanceof Object ? Object.values(value) : [];
        valueCount += children.length;
        if (valueCount > MAX_JSON_VALUES) {
            return true;
        }
        unvisitedValues.push(...children);
    }
    return false;
};

/** Reads the body into `request.body`. Resolves to a Refusal if it is unreadable or too large, else null. */
export const readJsonBody = async (request, response) => {
    try {
        await parseJson(request, response);
    } catch (error) {
        return new Refusal(error.status === 413 ? 'body_too_large' : 'unreadable_body');
    }
    return hasTooManyValues(request.body) ? new Refusal('body_too_large') : null;
};

export const parseRouteInput = (schemas, request, language) => {
    const input = {};
    if (schemas.params) {
        const result = schemas.params.safeParse(request.params);
        if (result.error?.issues.some(issue => issue.format === 'guid')) {
            throw new Refusal('not_found');
        }
    }
    for (const [part, schema] of Object.entries(schemas)) {
        input[part] = parseInput(schema, request[part] ?? {}, language);
    }
    return input;
};
