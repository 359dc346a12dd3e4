import { OFFICE } from './company.js';

const METRES_PER_DEGREE = 111_195;

const toStorageEntry = (name, state) => ({
    name: `rekan.${name}`,
    value: JSON.stringify({ state, version: 1 }),
});

const getPosition = distanceM => ({
    latitude: OFFICE.officeLat + distanceM / METRES_PER_DEGREE,
    longitude: OFFICE.officeLng,
    accuracy: 10,
});

/** The browser preview at phone size, driven as its user would: by what is visible on the screen. */
export class Phone {
    /** Opens the app with the browser's clock at `time`, signed in as the ApiClient `client` if there is one. */
    static async open(browser, { previewUrl, time, client, ...contextOptions }) {
        const session = client && {
            serverUrl: `${previewUrl}/api`,
            token: client.token,
            memberId: client.id,
        };
        const context = await browser.newContext({
            viewport: { width: 390, height: 844 },
            locale: 'en-GB',
            // Unlike the workplace's, so that a date taken from the phone's zone fails a journey.
            timezoneId: 'America/New_York',
            geolocation: getPosition(20),
            permissions: ['geolocation'],
            reducedMotion: 'reduce',
            storageState: {
                cookies: [],
                origins: [
                    {
                        origin: previewUrl,
                        localStorage: session ? [toStorageEntry('session', { session })] : [],
                    },
                ],
            },
            ...contextOptions,
        });
        await context.clock.install({ time });
        const phone = new Phone(await context.newPage());
        await phone.page.goto(previewUrl);
        return phone;
    }

    constructor(page) {
        this.page = page;
        this.context = page.context();
        this.uncaughtErrors = [];
        this.streamReady = new Promise(resolve =>
            page.on('websocket', socket => socket.once('framereceived', resolve)),
        );
        page.on('pageerror', error => this.uncaughtErrors.push(error));
    }

    /** A string must match an element's whole text. */
    getText(text) {
        return this.page
            .getByText(text, { exact: true })
            .and(this.page.locator(':not([aria-hidden="true"] *)'))
            .filter({ visible: true })
            .first();
    }

    /** A string matches the start of the button's name, since a row's name includes its second line. */
    getButton(name) {
        const pattern = typeof name === 'string' ? new RegExp(`^${name.replace(/[^\w\s]/g, '\\$&')}`) : name;
        return this.page.getByRole('button', { name: pattern }).last();
    }

    getField(label) {
        return this.page.getByRole('textbox', { name: label, exact: true }).last();
    }

    getTab(name) {
        return this.page.getByRole('tab', { name });
    }

    async tap(...names) {
        for (const name of names) {
            await this.getButton(name).click();
        }
    }

    /** Opens a tab, then taps each of `names` in turn. */
    async openTab(tab, ...names) {
        await this.getTab(tab).click();
        await this.tap(...names);
    }

    /** Taps a button of the open dialog. */
    confirm(name) {
        return this.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
    }

    goBack() {
        return this.page
            .getByRole('link', { name: /back/i })
            .or(this.page.getByRole('button', { name: /back$/i }))
            .click();
    }

    async fillFields(valuesByLabel) {
        for (const [label, value] of Object.entries(valuesByLabel)) {
            await this.getField(label).fill(value);
        }
    }

    selectOption(label, optionLabel) {
        return this.page
            .getByRole('combobox', { name: label, exact: true })
            .last()
            .selectOption({ label: optionLabel });
    }

    flipSwitch(name) {
        return this.page.getByRole('switch', { name }).click();
    }

    async pickDateTime(label, value) {
        await this.tap(`${label}:`);
        await this.page.locator('.date-time-input').fill(value);
        await this.tap(/^(Done|Selesai)$/);
    }

    async pickPerson(buttonName, personName) {
        await this.tap(buttonName);
        await this.getField('Search people').fill(personName);
        await this.tap(personName);
    }

    /** Taps `name` and answers the file chooser with `file`: a path or {name, mimeType, buffer}. */
    async chooseFile(name, file) {
        const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap(name)]);
        await chooser.setFiles(file);
    }

    /** Taps `name` and returns the Playwright Download that it shares. */
    async receiveSharedFile(name) {
        const [download] = await Promise.all([this.page.waitForEvent('download'), this.tap(name)]);
        return download;
    }

    async signIn(email, password) {
        await this.fillFields({ 'E-mail address': email, Password: password });
        await this.tap('Sign in');
    }

    async signOut() {
        await this.openTab('More', 'Settings', 'Sign out');
        await this.confirm('Sign out');
    }

    readStorage() {
        return this.page.evaluate(() => JSON.stringify(localStorage));
    }

    setDistanceFromOffice(distanceM) {
        return this.context.setGeolocation(getPosition(distanceM));
    }

    /** Makes the server unreachable, in a way that still lets the page reload as a restarted app would. */
    async setServerReachable(isReachable) {
        await (isReachable
            ? this.context.unroute('**/api/**')
            : this.context.route('**/api/**', route => route.abort()));
    }

    /** Waits until Home is stored, as it is a moment after any use, and starts the app again. */
    async restartApp() {
        await this.page.waitForFunction(() => localStorage.getItem('rekan.home')?.includes('/home'));
        await this.page.reload();
    }
}
