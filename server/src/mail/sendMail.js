import { interpolate } from '@rekan/rules/format';
import { MAIL_TEMPLATES } from './templates.js';

export const SEND_TIMEOUT_MS = 30_000;
export const MAIL_SERVER_UNAVAILABLE = 'Mail server is unavailable';

// nodemailer's codes for a working server that refuses one message.
const REFUSAL_CODES = ['EENVELOPE', 'EMESSAGE'];

/** Throws the error that makes the queue retry the message, unless the recipient was refused permanently. */
const handleSendError = (logger, template, error) => {
    const { code, command, responseCode } = error;
    if (!REFUSAL_CODES.includes(code)) {
        throw new Error(`${MAIL_SERVER_UNAVAILABLE}: ${error.message}`);
    }
    // The server's own text is left out because it quotes the recipient's address.
    const message = `Mail server answered ${responseCode} to ${command} for the "${template}" mail`;
    if (command !== 'RCPT TO' || responseCode < 500) {
        throw new Error(message);
    }
    logger.error(`${message}, which is discarded`);
};

/** Sends `template` as plain text to `recipient` ({name, email, language}). */
export const sendMail = async ({ mailer, logger }, { recipient, template, params }) => {
    if (!mailer) {
        throw new Error(`${MAIL_SERVER_UNAVAILABLE}: SMTP_URL is not set`);
    }
    const { name, email, language } = recipient;
    const { subject, paragraphs } = MAIL_TEMPLATES[template][language];
    const values = { name, ...params };
    await mailer
        .sendMail({
            to: { name, address: email },
            subject: interpolate(subject, values, language),
            text: interpolate(paragraphs.join('\n\n'), values, language),
            signal: AbortSignal.timeout(SEND_TIMEOUT_MS),
        })
        .catch(error => handleSendError(logger, template, error));
};
