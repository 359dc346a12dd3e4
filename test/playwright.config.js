import { defineConfig } from '@playwright/test';
import { getChromiumOptions } from './support/browser.js';

export default defineConfig({
    testDir: 'journeys',
    outputDir: '../build/journeys',
    globalSetup: './support/globalSetup.js',
    fullyParallel: true,
    timeout: 120_000,
    expect: { timeout: 15_000 },
    reporter: 'list',
    use: { launchOptions: getChromiumOptions(), actionTimeout: 15_000, screenshot: 'only-on-failure' },
});
