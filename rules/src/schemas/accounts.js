import * as z from 'zod';
import { LANGUAGES } from '../language.js';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../limits.js';
import { createTextField, emailField } from './fields.js';

export const newPasswordField = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);
const currentPasswordField = z.string().min(1).max(MAX_PASSWORD_LENGTH);

const codeField = createTextField(64)
    .min(1)
    .toUpperCase()
    .transform(code => code.replace(/[\s-]/g, ''));

export const signInSchema = z.object({ email: emailField, password: currentPasswordField });

export const acceptInviteSchema = z.object({ code: codeField, password: newPasswordField });

export const forgotPasswordSchema = z.object({ email: emailField });

export const resetPasswordSchema = z.object({
    email: emailField,
    code: codeField,
    password: newPasswordField,
});

export const changePasswordSchema = z.object({
    currentPassword: currentPasswordField,
    password: newPasswordField,
});

export const preferencesSchema = z
    .object({ language: z.enum(LANGUAGES), bannersEnabled: z.boolean(), emailEnabled: z.boolean() })
    .partial();

export const deviceHeadersSchema = z.object({ 'x-device-name': createTextField(100).default('') });
