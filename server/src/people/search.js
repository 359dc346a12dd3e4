import {
    buildPage,
    decodeCursor,
    loadPage,
    MEMBER_NAME_ORDER,
    selectRowsAfter,
} from '../database/pagination.js';
import { toContainsPattern } from '../database/sql.js';

/**
 * Loads a page of the Knex query `members` that match `pageQuery.search`, if there is one. Names that begin
 * with it come first: they are the likeliest, and an index finds them however large the company is.
 */
export const loadMemberPage = async (members, pageQuery, { matchesEmployeeNo = false } = {}) => {
    const { search, cursor, limit } = pageQuery;
    if (!search) {
        return loadPage(members, pageQuery, MEMBER_NAME_ORDER);
    }
    const containsPattern = toContainsPattern(search);
    const prefixPattern = containsPattern.slice(1);
    const prefixMatches = members.clone().whereLike('sortName', prefixPattern);
    const otherMatches = members
        .clone()
        .whereRaw('sort_name not like ? and (search_text like ? or employee_no = ?)', [
            prefixPattern,
            containsPattern,
            matchesEmployeeNo ? search : null,
        ]);

    const keyValues = cursor && decodeCursor(cursor, MEMBER_NAME_ORDER);
    const isPastPrefixMatches = keyValues && !keyValues[0].startsWith(search.toLowerCase());
    const rows = isPastPrefixMatches
        ? []
        : await selectRowsAfter(prefixMatches, MEMBER_NAME_ORDER, keyValues, limit + 1);
    if (rows.length <= limit) {
        const startKeys = isPastPrefixMatches ? keyValues : null;
        rows.push(
            ...(await selectRowsAfter(otherMatches, MEMBER_NAME_ORDER, startKeys, limit + 1 - rows.length)),
        );
    }
    return buildPage(rows, pageQuery, MEMBER_NAME_ORDER);
};
