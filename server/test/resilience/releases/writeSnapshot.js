// Writes the snapshot of the version in server/package.json. Run it once for each release.
import { readFile } from 'node:fs/promises';
import { startTestServer } from '../../../../test/support/testServer.js';
import { readTables } from '../support/database.js';
import { writeSnapshot } from '../support/releases.js';
import { fillDatabase } from '../support/sampleCompany.js';

const { version } = JSON.parse(await readFile(new URL('../../../package.json', import.meta.url)));
const server = await startTestServer();
try {
    await fillDatabase(server);
    await writeSnapshot(server, version);
    const tables = await readTables(server.db);
    const emptyTableNames = Object.keys(tables).filter(name => tables[name].length === 0);
    console.log(
        `Wrote ${version}.sql. Tables that fillDatabase leaves empty: ${emptyTableNames.join(', ') || 'none'}`,
    );
} finally {
    await server.stop();
}
