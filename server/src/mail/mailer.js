import nodemailer from 'nodemailer';

const SMTP_TIMEOUT_MS = 30_000;

/** Returns a nodemailer transport, or null when no mail server is set. */
export const createMailer = ({ smtpUrl, mailFrom }, logger) => {
    if (!smtpUrl) {
        logger.warn('SMTP_URL is not set, so no mail is sent');
        return null;
    }
    return nodemailer.createTransport(
        { url: smtpUrl, connectionTimeout: SMTP_TIMEOUT_MS, socketTimeout: SMTP_TIMEOUT_MS },
        { from: mailFrom },
    );
};
