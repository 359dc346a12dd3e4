import { MAX_NAME_LENGTH } from '@rekan/rules/limits';

export const loadRememberedTargets = async ({ db, orgId }) => {
    const rows = await db('payrollHeadings').where({ orgId }).select('keywords', 'target');
    return new Map(rows.map(({ keywords, target }) => [keywords, target]));
};

/** Stores the targets that HR chose in `choices`, for the headings that identify one of `columns`. */
export const rememberTargets = async ({ db, orgId }, columns, choices = {}) => {
    const isDistinctive = keywords =>
        keywords !== '' &&
        keywords.length <= MAX_NAME_LENGTH &&
        columns.filter(column => column.keywords === keywords).length === 1;
    const rows = columns
        .filter(({ letter, keywords }) => choices[letter]?.target && isDistinctive(keywords))
        .map(({ keywords, target }) => ({ orgId, keywords, target }));
    if (rows.length > 0) {
        await db('payrollHeadings').insert(rows).onConflict(['orgId', 'keywords']).merge();
    }
};
