import { OpenApiGeneratorV31 } from '@asteasolutions/zod-to-openapi';
import * as z from 'zod';
import { API_ROUTES } from '../src/routes.js';

export const OPEN_API_FILE = new URL('../../docs/openapi.json', import.meta.url);

const ACCESS_DESCRIPTIONS = {
    public: 'Needs no token.',
    member: 'For any signed-in member.',
    hr_admin: 'For HR admins.',
};

const errorSchema = z
    .object({ code: z.string(), message: z.string(), fields: z.record(z.string(), z.string()).optional() })
    .meta({ id: 'Error' });

const uploadSchema = z.object({ file: z.string().meta({ format: 'binary' }) });
const idempotencyHeaders = z.object({ 'Idempotency-Key': z.guid().optional() });

const describeBody = ({ upload, input: { body } }) => {
    if (upload) {
        return { content: { 'multipart/form-data': { schema: uploadSchema.extend(body?.shape ?? {}) } } };
    }
    return body && { content: { 'application/json': { schema: body } } };
};

const describeRoute = route => {
    const {
        method,
        path,
        summary,
        access,
        idempotent,
        input: { params, query, headers },
    } = route;
    return {
        method: method.toLowerCase(),
        path: path.replace(/:(\w+)/g, '{$1}'),
        summary,
        description: ACCESS_DESCRIPTIONS[access],
        security: access === 'public' ? [] : [{ token: [] }],
        request: {
            params,
            query,
            headers: idempotent ? idempotencyHeaders : headers,
            body: describeBody(route),
        },
        responses: {
            '2XX': { description: 'Success' },
            '4XX': { description: 'Refusal', content: { 'application/json': { schema: errorSchema } } },
        },
    };
};

export const renderOpenApi = () => {
    const generator = new OpenApiGeneratorV31([
        {
            type: 'component',
            componentType: 'securitySchemes',
            name: 'token',
            component: { type: 'http', scheme: 'bearer' },
        },
        ...API_ROUTES.map(route => ({ type: 'route', route: describeRoute(route) })),
    ]);
    const document = generator.generateDocument({
        openapi: '3.1.0',
        info: { title: 'Rekan', version: '1.0.0' },
    });
    return `${JSON.stringify(document, null, 2)}\n`;
};
