import { defineRoute } from './route.js';

export const healthRoutes = [
    defineRoute('GET /health', {
        summary: 'Check that the server can reach its database',
        access: 'public',
        input: {},
        handle: async ({ db }) => {
            await db.raw('select 1');
            return { status: 'ok' };
        },
    }),
];
