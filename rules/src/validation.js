import { describeRefusal, Refusal } from './refusal.js';

const FORMAT_CODES = { email: 'invalid_email', date: 'invalid_date', time: 'invalid_time' };
const TOO_BIG_CODES = { string: 'text_too_long', array: 'too_many_items' };

const isEmpty = value => value === undefined || value === null || value === '';

const getTooSmallCode = ({ origin, inclusive }) => {
    if (origin === 'string') {
        return 'text_too_short';
    }
    if (origin === 'array') {
        return 'too_few_items';
    }
    return inclusive ? 'number_too_small' : 'number_not_above';
};

const getIssueCode = issue => {
    if (issue.code === 'custom') {
        return issue.params.code;
    }
    if (isEmpty(issue.input)) {
        return 'required';
    }
    switch (issue.code) {
        case 'too_small':
            return getTooSmallCode(issue);
        case 'too_big':
            return TOO_BIG_CODES[issue.origin] ?? 'number_too_big';
        case 'invalid_format':
            return FORMAT_CODES[issue.format] ?? 'invalid_value';
        case 'unrecognized_keys':
            return 'unknown_field';
        default:
            return issue.expected === 'int' ? 'not_whole_number' : 'invalid_value';
    }
};

/** Returns zod parse options that word every issue in `language`. */
export const createParseOptions = language => ({
    error: issue => describeRefusal(getIssueCode(issue), language, { ...issue, ...issue.params }),
});

const listIssuePaths = issue =>
    issue.code === 'unrecognized_keys' ? issue.keys.map(key => [...issue.path, key]) : [issue.path];

/** Returns the parsed `input`, or throws a Refusal with one message for each invalid field. */
export const parseInput = (schema, input, language, pathPrefix = []) => {
    const result = schema.safeParse(input, createParseOptions(language));
    if (result.success) {
        return result.data;
    }
    const entries = result.error.issues.flatMap(issue =>
        listIssuePaths(issue).map(path => [[...pathPrefix, ...path].join('.'), issue.message]),
    );
    // Reversed so that the first issue of a field is the one that remains.
    throw new Refusal('invalid_input', { extra: { fields: Object.fromEntries(entries.reverse()) } });
};
