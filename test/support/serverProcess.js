import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { ApiClient } from '../../dev/apiClient.js';

const SERVER_DIRECTORY = new URL('../../server/', import.meta.url);
const { scripts } = JSON.parse(readFileSync(new URL('package.json', SERVER_DIRECTORY)));
const NODE_ARGUMENTS = scripts.start.replace('exec node ', '').split(' ');
const INFO_LINE_PREFIX = '{"level":30,';

/**
 * Starts the server's release entry as a child process on a free loopback port.
 *
 * - stop() and kill() send SIGTERM and SIGKILL. Like `exit`, they resolve to the exit code or the signal.
 * - errorLines collects its warnings, errors and standard error.
 */
export const startServerProcess = async ({ databaseUrl, environment }) => {
    const child = spawn(process.execPath, NODE_ARGUMENTS, {
        cwd: SERVER_DIRECTORY,
        stdio: ['ignore', 'pipe', 'pipe'],
        env: {
            ...process.env,
            DATABASE_URL: databaseUrl,
            PORT: '0',
            SMTP_URL: '',
            ALLOW_NEW_ORGS: 'true',
            ...environment,
            HOST: '127.0.0.1',
            // The port is read from the log.
            LOG_LEVEL: 'info',
        },
    });
    const exit = once(child, 'close').then(([code, signal]) => code ?? signal);
    const sendSignal = signal => {
        child.kill(signal);
        return exit;
    };

    const errorLines = [];
    createInterface(child.stderr).on('line', line => errorLines.push(line));
    const port = await new Promise((resolve, reject) => {
        createInterface(child.stdout).on('line', line => {
            if (!line.startsWith(INFO_LINE_PREFIX)) {
                errorLines.push(line);
            } else if (line.endsWith('"msg":"Server is listening"}')) {
                resolve(JSON.parse(line).port);
            }
        });
        exit.then(
            status => reject(new Error(`Server exited with ${status}:\n${errorLines.join('\n')}`)),
            reject,
        );
    });
    const url = `http://127.0.0.1:${port}`;
    const guest = new ApiClient(url);
    // The signal handlers are installed after the log line and before the first reply.
    await guest.get('/health');

    return {
        url,
        pid: child.pid,
        guest,
        errorLines,
        exit,
        stop: () => sendSignal('SIGTERM'),
        kill: () => sendSignal('SIGKILL'),
    };
};
