import { interpolate } from '@rekan/rules/format';
import { MAIL_TEMPLATES } from './templates.js';

/** Sends `template` as plain text to `recipient` ({name, email, language}). */
export const sendMail = async ({ mailer }, { recipient, template, params }) => {
    if (!mailer) {
        throw new Error(`Cannot send the "${template}" mail because SMTP_URL is not set`);
    }
    const { name, email, language } = recipient;
    const { subject, paragraphs } = MAIL_TEMPLATES[template][language];
    const values = { name, ...params };
    await mailer.sendMail({
        to: { name, address: email },
        subject: interpolate(subject, values, language),
        text: interpolate(paragraphs.join('\n\n'), values, language),
    });
};
