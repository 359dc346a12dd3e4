import { execFile } from 'node:child_process';
import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

export const PROJECT_ROOT = path.resolve(import.meta.dirname, '../..');

const MAX_OUTPUT_BYTES = 16 * 2 ** 20;

/** Resolves to the command's standard output, and rejects if its exit code is not 0. */
export const runCommand = async (command, args) =>
    (await promisify(execFile)(command, args, { cwd: PROJECT_ROOT, maxBuffer: MAX_OUTPUT_BYTES })).stdout;

export const runReactNative = (subcommand, options = {}) => {
    const flags = Object.entries(options).map(([name, value]) => `--${name}=${value}`);
    return runCommand('npx', ['react-native', subcommand, ...flags]);
};

/** Returns the path of an empty directory under build/. */
export const createOutputDirectory = async name => {
    const directory = path.join(PROJECT_ROOT, 'build/phone', name);
    await rm(directory, { recursive: true, force: true });
    await mkdir(directory, { recursive: true });
    return directory;
};
