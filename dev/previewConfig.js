import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import { createLogger, transformWithOxc } from 'vite';

const resolvePath = path => fileURLToPath(new URL(path, import.meta.url));

// Libraries keep their own browser code in .web files. Rekan has none.
const EXTENSIONS = ['.web.js', '.web.ts', '.web.tsx', '.js', '.mjs', '.ts', '.tsx', '.json'];
const MODULE_TYPES = { '.js': 'jsx' };

/** Compiles the JSX in Rekan's .js files, and their Reanimated worklets as Metro's Babel set-up does. */
const compileAppSource = {
    name: 'compile-app-source',
    enforce: 'pre',
    transform: {
        filter: { id: { include: /\.js$/, exclude: /node_modules|^\0/ } },
        async handler(source, id) {
            const compiled = await transformWithOxc(source, id, {
                lang: 'jsx',
                jsx: { runtime: 'automatic' },
            });
            if (!source.includes('react-native-reanimated')) {
                return compiled;
            }
            const babelOptions = {
                filename: id,
                configFile: false,
                sourceMaps: true,
                plugins: ['react-native-worklets/plugin'],
            };
            const { code, map } = await transformAsync(compiled.code, babelOptions);
            return { code, map };
        },
    },
};

// Vite reports a proxy error whenever a tab with an open socket is closed.
const createQuietLogger = () => {
    const logger = createLogger('error');
    return {
        ...logger,
        error: (message, options) => message.includes('ws proxy') || logger.error(message, options),
    };
};

/** Returns the Vite configuration of the browser preview, which forwards /api to the server at `serverUrl`. */
export const createPreviewConfig = ({ serverUrl, port, isDevelopment = false } = {}) => {
    const serverOptions = {
        host: '127.0.0.1',
        port,
        proxy: { '/api': { target: serverUrl, ws: true, rewrite: path => path.replace(/^\/api/, '') } },
    };
    return {
        configFile: false,
        root: resolvePath('browser'),
        cacheDir: resolvePath('../node_modules/.vite'),
        logLevel: 'error',
        customLogger: createQuietLogger(),
        plugins: [compileAppSource],
        define: { global: 'globalThis', __DEV__: String(isDevelopment) },
        resolve: {
            extensions: EXTENSIONS,
            alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
        },
        optimizeDeps: {
            // compileAppSource adds this import after Vite's scan, which would force a reload on the first visit.
            include: ['react/jsx-runtime'],
            rolldownOptions: { resolve: { extensions: EXTENSIONS }, moduleTypes: MODULE_TYPES },
        },
        build: {
            outDir: resolvePath('../build/preview'),
            emptyOutDir: true,
            rolldownOptions: { moduleTypes: MODULE_TYPES },
        },
        server: serverOptions,
        preview: serverOptions,
    };
};
