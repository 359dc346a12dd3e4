import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startCluster } from '../../server/test/resilience/support/cluster.js';
import { createOrg } from '../support/company.js';
import { waitUntil } from '../support/waitUntil.js';
import { SOAK_OPTIONS } from './options.js';

const INVITE_COUNT = 10_000;

const INSERT_MEMBERS = `
    insert into members (org_id, name, email, role, created_on)
    select :orgId, 'Member ' || index, 'member' || index || '@example.com', 'employee', current_date
    from generate_series(1, ${INVITE_COUNT}) as index`;

test('10,000 invites are each mailed once', SOAK_OPTIONS, async context => {
    const { db, mails, servers } = await startCluster(context, 1);
    const hr = await createOrg(servers[0]);
    await db.raw(INSERT_MEMBERS, { orgId: hr.org.id });

    await hr.post('/admin/invites/all');
    await waitUntil(() => mails.length >= INVITE_COUNT, SOAK_OPTIONS.timeout);
    await servers[0].stop();

    assert.equal(new Set(mails.map(({ to }) => to)).size, INVITE_COUNT);
    assert.equal(mails.length, INVITE_COUNT);
});
