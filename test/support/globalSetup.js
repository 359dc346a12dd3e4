import { buildPreview } from './browser.js';

export default async function setUpJourneys() {
    await buildPreview();
}
