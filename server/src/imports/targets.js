// A target says what a column holds: {type, schema?, isRepeatable?, label?}. `type` is "text", "identifier",
// "date" or "number", and `schema` validates the value that was read.
import { inviteSchema } from '@rekan/rules/schemas/people';

export const IGNORED_TARGET = 'ignore';

export const IDENTITY_TARGETS = {
    employeeNo: { type: 'identifier', schema: inviteSchema.shape.employeeNo },
    name: { type: 'text', schema: inviteSchema.shape.name },
    email: { type: 'text', schema: inviteSchema.shape.email },
};

/** A sheet of figures uses a person's fields only to identify the person. */
export const toIdentityTarget = personField =>
    personField in IDENTITY_TARGETS ? personField : IGNORED_TARGET;

export const checkIdentityColumn = (columns, addError) => {
    if (!columns.some(({ target }) => target in IDENTITY_TARGETS)) {
        addError(null, 'identity_column_missing');
    }
};
