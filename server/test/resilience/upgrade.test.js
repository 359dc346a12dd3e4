import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { isMatch } from 'es-toolkit/compat';
import { startTestServer } from '../../../test/support/testServer.js';
import { getAnnualBalance, PASSWORD, PDF_BYTES } from '../setup.js';
import { listTableNames, openScratchDatabase, readTables, runProgram } from './support/database.js';
import { assertInvariants } from './support/invariants.js';
import { listReleaseVersions, loadSnapshot, MIGRATION_OPTIONS } from './support/releases.js';

for (const version of await listReleaseVersions()) {
    describe(`a database of release ${version}, once migrated`, () => {
        let database, server, releasedTables, migratedTables;

        const signInAs = async role => {
            const { email } = releasedTables.members.find(member => member.role === role);
            return server.guest.startSession('/auth/login', { email, password: PASSWORD });
        };

        before(async () => {
            database = await openScratchDatabase();
            await loadSnapshot(database, version);
            releasedTables = await readTables(database.db);
            server = await startTestServer({ environment: { DATABASE_URL: database.databaseUrl } });
            migratedTables = await readTables(database.db);
        });

        after(async () => {
            await server?.stop();
            await database.drop();
        });

        test('keeps every value of every row', () => {
            for (const [name, rows] of Object.entries(releasedTables)) {
                const lostRows = rows.filter(
                    row => !migratedTables[name].some(migrated => isMatch(migrated, row)),
                );
                assert.deepEqual({ [name]: lostRows }, { [name]: [] });
            }
        });

        test('satisfies the invariants', () => assertInvariants(database.db));

        test('gives the same leave balance', async () => {
            const { quota, used } = await getAnnualBalance(await signInAs('employee'));
            assert.deepEqual({ quota, used }, { quota: 13.5, used: 2 });
        });

        test('serves its files', async () => {
            const employee = await signInAs('employee');
            const [{ fileId }] = await employee.listItems('/documents');
            assert.deepEqual(await employee.get(`/files/${fileId}`), PDF_BYTES);
        });

        test('lets a pending request be approved', async () => {
            const hr = await signInAs('hr_admin');
            const [step] = await hr.listItems('/steps');
            assert.equal(
                (await hr.post(`/steps/${step.id}/decision`, { decision: 'approved' })).status,
                'approved',
            );
        });
    });
}

test('rolling every migration back and forward gives the same schema', async context => {
    const { databaseUrl, db, drop } = await openScratchDatabase();
    context.after(drop);
    // A dump's psql commands hold a random key.
    const dumpSchema = async () =>
        (await runProgram('pg_dump', ['--schema-only', databaseUrl])).stdout.replace(/^\\.*/gm, '');

    await db.migrate.latest(MIGRATION_OPTIONS);
    const expectedSchema = await dumpSchema();
    await db.migrate.rollback(MIGRATION_OPTIONS, true);
    assert.deepEqual(await listTableNames(db), []);
    await db.migrate.latest(MIGRATION_OPTIONS);
    assert.equal(await dumpSchema(), expectedSchema);
});
