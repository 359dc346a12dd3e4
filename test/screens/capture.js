// Saves a screenshot of every screen in build/screens. Arguments narrow the run: each is a regular
// expression that the path "<state>-<language>/<role>-<screen>" must match.
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import { buildPreview, getChromiumOptions } from '../support/browser.js';
import { createCompany } from '../support/company.js';
import { Phone } from '../support/Phone.js';
import { listScreenRoutes, ROLES } from './catalogue.js';
import { openScreen, startDemo } from './navigation.js';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../build/screens', import.meta.url));
const LOCALES = { en: 'en-GB', id: 'id-ID' };
const VIEWPORTS = [
    { width: 320, height: 640 },
    { width: 390, height: 844 },
];
const MAX_EXTRA_HEIGHT = 700;
const LAYOUT_DELAY_MS = 150;
const PDF_DELAY_MS = 3000;

const pathPatterns = process.argv.slice(2).map(pattern => new RegExp(pattern));

const measureOverflow = page =>
    page.evaluate(() => {
        const scrollViews = [...document.querySelectorAll('#phone div')].filter(
            element =>
                getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden="true"]'),
        );
        return Math.max(0, ...scrollViews.map(element => element.scrollHeight - element.clientHeight));
    });

/** The dark picture is made tall enough to show what the light one has to scroll to. */
const saveVariants = async (page, path) => {
    const save = async (colorScheme, viewport) => {
        await Promise.all([page.emulateMedia({ colorScheme }), page.setViewportSize(viewport)]);
        await page.waitForTimeout(LAYOUT_DELAY_MS);
        await page.screenshot({
            path: `${OUTPUT_DIRECTORY}/${path}-${viewport.width}-${colorScheme}.png`,
            animations: 'disabled',
        });
    };
    await page.mouse.move(0, 0);
    await page.waitForTimeout((await page.locator('iframe').count()) * PDF_DELAY_MS);
    for (const { width, height } of VIEWPORTS) {
        await save('light', { width, height });
        await save('dark', {
            width,
            height: height + Math.min(MAX_EXTRA_HEIGHT, await measureOverflow(page)),
        });
    }
};

const failServerCalls = phone =>
    phone.context.route(/\/api\/(?!health)/, route => route.fulfill({ status: 502 }));

const captureRole = async (browser, phoneOptions, { state, language, role }) => {
    const getPath = route => `${state}-${language}/${role}-${route.name.replace('/', '-')}`;
    const routes = listScreenRoutes(role)
        .filter(route => state !== 'empty' || !route.needsDemoData)
        .filter(route => pathPatterns.every(pattern => pattern.test(getPath(route))));

    const phone = await Phone.open(browser, { ...phoneOptions, locale: LOCALES[language] });
    for (const route of routes) {
        await phone.context.unrouteAll();
        await openScreen(phone, route, language, state === 'failed' && (() => failServerCalls(phone)));
        await saveVariants(phone.page, getPath(route));
    }
    await phone.context.close();
};

await buildPreview();
const demo = await startDemo();
const browser = await chromium.launch(getChromiumOptions());
try {
    const emptyCompany = await createCompany(demo.server);
    await emptyCompany.hr.put('/admin/request-types/remote_work', { enabled: true });
    for (const [state, clients] of Object.entries({
        data: demo.clients,
        empty: emptyCompany,
        failed: demo.clients,
    })) {
        for (const language of Object.keys(LOCALES)) {
            await Promise.all(
                ROLES.map(role =>
                    captureRole(
                        browser,
                        { ...demo.phoneOptions, client: clients[role] },
                        { state, language, role },
                    ),
                ),
            );
        }
    }
    console.log(`Screenshots are in ${OUTPUT_DIRECTORY}`);
} finally {
    await browser.close();
    await demo.stop();
}
