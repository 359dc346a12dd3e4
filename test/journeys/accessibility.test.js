import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { listScreenRoutes, ROLES } from '../screens/catalogue.js';
import { openScreen, startDemo } from '../screens/navigation.js';
import { Phone } from '../support/Phone.js';

const ROLE_TIMEOUT_MS = 600_000;

const listSeriousViolations = async page => {
    // The frame holds the browser's own PDF viewer, which is no part of the app.
    const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .include('#phone')
        .exclude('iframe')
        .analyze();
    return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`);
};

for (const role of ROLES) {
    test(`no screen of the role ${role} has a serious accessibility violation`, async ({ browser }) => {
        test.setTimeout(ROLE_TIMEOUT_MS);
        const demo = await startDemo();
        const phone = await Phone.open(browser, { ...demo.phoneOptions, client: demo.clients[role] });
        try {
            for (const route of listScreenRoutes(role)) {
                await openScreen(phone, route, 'en');
                expect.soft(await listSeriousViolations(phone.page), route.name).toEqual([]);
            }
            expect(phone.uncaughtErrors).toEqual([]);
        } finally {
            await phone.context.close();
            await demo.stop();
        }
    });
}
