import { isPlainObject } from 'es-toolkit';
import { buildRouteExamples } from './routeExamples.js';

/** Returns the valid calls of `route` in `scenario`, each with the name of its `caller`. */
export const listExamples = (route, scenario) =>
    [buildRouteExamples(scenario)[route.signature] ?? {}].flat().map(example => ({
        ...example,
        caller: example.caller ?? (route.access === 'hr_admin' ? 'hr' : 'owner'),
    }));

const toText = value => (typeof value === 'string' ? value.toWellFormed() : (JSON.stringify(value) ?? ''));

const listTextEntries = values =>
    Object.entries(values ?? {}).flatMap(([name, value]) =>
        [value ?? []].flat().map(item => [name, toText(item)]),
    );

const buildUrl = (route, { params = [], query }) => {
    const segments = params.map(value => encodeURIComponent(toText(value)));
    const path = route.path.replace(/:\w+/g, () => segments.shift());
    return `${path}?${new URLSearchParams(listTextEntries(query))}`;
};

// fetch refuses other characters in a header.
const toHeaderValue = text => text.replace(/[^\x20-\x7e\x80-\xff]/g, '?');

const buildForm = ({ file, body }) => {
    const form = new FormData();
    listTextEntries(body).forEach(([name, text]) => form.append(name, text));
    form.append('file', new Blob([Buffer.isBuffer(file) ? file : toText(file)]), 'upload');
    return form;
};

/** Sends `call` as `client`, and resolves to the reply's {status, ok, text}. */
export const sendCall = async (client, route, call) => {
    const headers = listTextEntries(call.headers).map(([name, text]) => [name, toHeaderValue(text)]);
    const body = call.file === undefined ? call.body : buildForm(call);
    const response = await client.send(
        route.method,
        buildUrl(route, call),
        body,
        Object.fromEntries(headers),
    );
    return { status: response.status, ok: response.ok, text: await response.text() };
};

/** Returns one {path, value} for every value nested in `parent`. */
export const listNestedValues = (parent, parentPath = []) => {
    if (!isPlainObject(parent) && !Array.isArray(parent)) {
        return [];
    }
    return Object.entries(parent).flatMap(([key, value]) => {
        const path = [...parentPath, key];
        return [{ path, value }, ...listNestedValues(value, path)];
    });
};

/** Returns a copy of `parent` with `value` at the path. */
export const replaceValue = (parent, [key, ...remainingPath], value) => {
    const child = remainingPath.length > 0 ? replaceValue(parent?.[key], remainingPath, value) : value;
    return Array.isArray(parent) ? parent.with(key, child) : { ...parent, [key]: child };
};
