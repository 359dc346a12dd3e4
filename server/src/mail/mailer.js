import nodemailer from 'nodemailer';
import { SEND_TIMEOUT_MS } from './sendMail.js';

/** Returns a nodemailer transport, or null when no mail server is set. */
export const createMailer = ({ smtpUrl, mailFrom }, logger) => {
    if (!smtpUrl) {
        logger.warn('SMTP_URL is not set, so no mail is sent');
        return null;
    }
    return nodemailer.createTransport(
        {
            url: smtpUrl,
            pool: true,
            // nodemailer would send the password in clear text to a server that offers no STARTTLS.
            requireTLS: Boolean(new URL(smtpUrl).password),
            connectionTimeout: SEND_TIMEOUT_MS,
            socketTimeout: SEND_TIMEOUT_MS,
        },
        { from: mailFrom },
    );
};
