import { build, preview } from 'vite';
import which from 'which';
import { createPreviewConfig } from '../../dev/previewConfig.js';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export const getChromiumOptions = () => {
    const executablePath =
        process.env.CHROMIUM_PATH ??
        CHROMIUM_COMMANDS.map(command => which.sync(command, { nothrow: true })).find(Boolean);
    if (!executablePath) {
        throw new Error('Chromium is not on PATH: install it, or set CHROMIUM_PATH to its executable');
    }
    return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
};

export const buildPreview = () => build(createPreviewConfig());

/** Serves the built preview in front of the server at `serverUrl`. */
export const servePreview = async serverUrl => {
    const server = await preview(createPreviewConfig({ serverUrl, port: 0 }));
    return { url: server.resolvedUrls.local[0].replace(/\/$/, ''), stop: () => server.close() };
};
