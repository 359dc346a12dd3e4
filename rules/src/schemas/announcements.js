import * as z from 'zod';
import { createTextField, nameField } from './fields.js';

const MAX_BODY_LENGTH = 5000;

export const announcementSchema = z.object({
    title: nameField,
    body: createTextField(MAX_BODY_LENGTH).min(1),
    department: nameField.nullish(),
});
