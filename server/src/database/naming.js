const camelCaseCache = new Map();

const toCamelCase = name => {
    if (!camelCaseCache.has(name)) {
        camelCaseCache.set(
            name,
            name.replace(/_([a-z])/g, (_match, letter) => letter.toUpperCase()),
        );
    }
    return camelCaseCache.get(name);
};

export const toSnakeCase = name => name.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);

/** Converts a row's top-level keys. Any value that is not a row is returned unchanged. */
export const camelizeKeys = row => {
    if (row?.constructor !== Object) {
        return row;
    }
    const converted = {};
    for (const key in row) {
        converted[toCamelCase(key)] = row[key];
    }
    return converted;
};
