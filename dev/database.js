import { connectDatabase } from '../server/src/database/connection.js';

export const DEV_DATABASE_URL = process.env.DATABASE_URL || 'postgres://localhost:5432/rekan_dev';

/** Returns the address of the database `name` on the development PostgreSQL server. */
export const getDatabaseUrl = name => Object.assign(new URL(DEV_DATABASE_URL), { pathname: `/${name}` }).href;

const getDatabaseName = databaseUrl => decodeURIComponent(new URL(databaseUrl).pathname.slice(1));

const runMaintenance = async work => {
    const db = connectDatabase({ databaseUrl: getDatabaseUrl('postgres') }, { warn() {}, error() {} });
    try {
        return await work(db);
    } catch (error) {
        throw new Error(
            `PostgreSQL is not usable (${error.message || error.code}): start it, or set DATABASE_URL to an address such as postgres://user:password@localhost:5432/rekan_dev whose user may create databases.`,
        );
    } finally {
        await db.destroy();
    }
};

export const createDatabaseIfMissing = databaseUrl =>
    runMaintenance(async db => {
        const name = getDatabaseName(databaseUrl);
        const [existing] = await db.raw('select from pg_database where datname = ?', [name]);
        if (!existing) {
            await db.raw(`create database ${db.client.wrapIdentifierImpl(name)}`);
        }
    });

export const dropDatabase = databaseUrl =>
    runMaintenance(db => db.raw('drop database if exists ?? with (force)', [getDatabaseName(databaseUrl)]));
