import { promisify } from 'node:util';
import { DEFAULT_LANGUAGE, LANGUAGES } from '@rekan/rules/language';
import { Refusal } from '@rekan/rules/refusal';
import { parseInput } from '@rekan/rules/validation';
import express from 'express';

const MAX_JSON_BYTES = 1024 * 1024;

// Every content type is read as JSON, so that a body with a wrong header is never silently ignored.
const parseJson = promisify(express.json({ limit: MAX_JSON_BYTES, type: () => true }));

export const getLanguage = request => request.acceptsLanguages(LANGUAGES) || DEFAULT_LANGUAGE;

export const readJsonBody = async (request, response) => {
    try {
        await parseJson(request, response);
    } catch (error) {
        throw new Refusal(error.status === 413 ? 'body_too_large' : 'unreadable_body');
    }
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
