import { isEqual, pick } from 'es-toolkit';

/** Returns {before, after} with the fields in which `changes` differ from `record`, or null if none do. */
export const diffFields = (record, changes) => {
    const changedFields = Object.keys(changes).filter(
        field => changes[field] !== undefined && !isEqual(record[field], changes[field]),
    );
    if (changedFields.length === 0) {
        return null;
    }
    return { before: pick(record, changedFields), after: pick(changes, changedFields) };
};
