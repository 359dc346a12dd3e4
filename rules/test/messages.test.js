import assert from 'node:assert/strict';
import { test } from 'node:test';
import { REFUSALS } from '../src/messages/index.js';
import { describeNotification, NOTIFICATION_KINDS } from '../src/notifications.js';

const listPlaceholders = text => (text.match(/\{\w+\}/g) ?? []).sort();

test('every message has the same placeholders in both languages', () => {
    for (const [code, { en, id }] of [...Object.entries(REFUSALS), ...Object.entries(NOTIFICATION_KINDS)]) {
        assert.deepEqual(listPlaceholders(id), listPlaceholders(en), code);
    }
});

test("a placeholder inside a user's text stays text", () => {
    const text = describeNotification(
        { kind: 'bill_declined', params: { name: '{vendor}', vendor: '$&' } },
        'en',
    );
    assert.equal(text, '{vendor} declined the bill from $&.');
});
