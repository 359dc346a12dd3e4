// A fault takes {cluster, load, random}, and resolves when its cause is over.
import assert from 'node:assert/strict';
import { setTimeout } from 'node:timers/promises';
import { getDatabaseUrl } from '../../../../dev/database.js';
import { waitUntil } from '../../../../test/support/waitUntil.js';
import { connectDatabase } from '../../../src/database/connection.js';

export const killServer = async ({ cluster, random }) => {
    const index = random.drawInteger(0, cluster.servers.length - 1);
    assert.equal(await cluster.servers[index].kill(), 'SIGKILL');
    await cluster.startServer(index);
};

/** Ends every connection to the cluster's database, and refuses new ones for up to a second. */
export const cutDatabaseConnections = async ({ cluster, random }) => {
    const name = new URL(cluster.databaseUrl).pathname.slice(1);
    const maintenanceDb = connectDatabase({ databaseUrl: getDatabaseUrl('postgres') });
    await maintenanceDb.raw('alter database ?? allow_connections false', [name]);
    const sessions = await maintenanceDb('pg_stat_activity')
        .where({ datname: name, backendType: 'client backend' })
        .select('pid', maintenanceDb.raw('pg_terminate_backend(pid)'));
    const pids = sessions.map(({ pid }) => pid);
    await waitUntil(async () => !(await maintenanceDb('pg_stat_activity').whereIn('pid', pids).first('pid')));
    await setTimeout(random.drawInteger(0, 1000));
    await maintenanceDb.raw('alter database ?? allow_connections true', [name]);
    await maintenanceDb.destroy();
};

export const stopMailServer = async ({ cluster, load }) => {
    await cluster.stopMailListener();
    await load.waitForWrites(20);
    await waitUntil(() => cluster.db('graphile_worker.jobs').whereNotNull('lastError').first('id'));
    await cluster.restartMailListener();
};
