import * as z from 'zod';
import { idField, nameField, optionalNameField, pageQuery } from './fields.js';

export const documentDetailsSchema = z.object({
    category: nameField,
    title: nameField,
    visibleTo: z.union([z.literal('all'), idField]),
});

export const documentSchema = documentDetailsSchema.extend({ fileId: idField });

export const documentQuery = pageQuery.extend({
    category: nameField.optional(),
    search: optionalNameField.optional(),
});
