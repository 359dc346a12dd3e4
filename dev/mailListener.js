import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Starts an SMTP server on loopback that passes each message to `onMail` as {to, subject, text}. */
export const startMailListener = async ({ port = 0, onMail }) => {
    const smtpServer = new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        closeTimeout: 100,
        onData(stream, _session, callback) {
            simpleParser(stream).then(({ to, subject, text }) => {
                onMail({ to: to.value[0].address, subject, text });
                callback();
            }, callback);
        },
    });
    // A sender that is stopped in mid-message resets the connection.
    smtpServer.on('error', () => {});
    await once(smtpServer.listen(port, '127.0.0.1'), 'listening');
    const boundPort = smtpServer.server.address().port;

    return {
        port: boundPort,
        url: `smtp://127.0.0.1:${boundPort}`,
        stop: () => new Promise(resolve => smtpServer.close(resolve)),
    };
};
