import { expect, test } from './fixtures.js';

// A field or the clock is under 20 components, and a screen is several hundred.
const MAX_RENDERED_COMPONENTS = 25;

/** Runs in the page. React reports each commit to this hook; a fiber's lowest flag means that it rendered. */
const installRenderCounter = () => {
    const countRendered = fiber => {
        let count = fiber.flags % 2;
        for (
            let child = fiber.child !== fiber.alternate?.child && fiber.child;
            child;
            child = child.sibling
        ) {
            count += countRendered(child);
        }
        return count;
    };
    window.renderCounts = [];
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
        supportsFiber: true,
        inject: () => 1,
        onCommitFiberRoot: (_rendererId, root) => window.renderCounts.push(countRendered(root.current)),
    };
};

const openCountingPhone = async (openPhone, client) => {
    const phone = await openPhone(client);
    await phone.page.addInitScript(installRenderCounter);
    await phone.restartApp();
    return phone;
};

/** Resolves to the number of components that render during `action`. */
const countRenders = async ({ page }, action) => {
    await page.evaluate(() => window.renderCounts.splice(0));
    await action();
    await page.waitForFunction(() => window.renderCounts.length > 0);
    return page.evaluate(() => window.renderCounts.reduce((total, count) => total + count));
};

// The counts are polled because the screen's first refetch may coincide with a measurement.
test('typing redraws only its field', async ({ company, openPhone }) => {
    const phone = await openCountingPhone(openPhone, company.employee);
    await phone.openTab('Requests', 'New request', 'Leave');
    await phone.fillFields({ Reason: 'Fever' });
    await expect
        .poll(() => countRenders(phone, () => phone.page.keyboard.type('x')))
        .toBeLessThan(MAX_RENDERED_COMPONENTS);
});

test('the ticking clock redraws only itself', async ({ company, openPhone }) => {
    const phone = await openCountingPhone(openPhone, company.employee);
    await phone.tap('Clock in');
    await expect
        .poll(() => countRenders(phone, () => phone.page.waitForTimeout(1000)))
        .toBeLessThan(MAX_RENDERED_COMPONENTS);
});
