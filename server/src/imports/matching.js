import { toKeywords } from '@rekan/rules/cells/text';
import { forEachInChunks } from '../spreadsheets/chunks.js';
import { IDENTITY_FIELDS } from './headings.js';
import { locateCell } from './IssueLog.js';
import { MemberIndex } from './MemberIndex.js';

/** Returns the only one of `members`, or reports that `text` names nobody or several people. */
export const pickSingleMember = (members, text, location, issues) => {
    if (members.length === 1) {
        return members[0];
    }
    issues.addError(location, members.length === 0 ? 'person_not_found' : 'person_ambiguous', { text });
    return undefined;
};

/** Returns a function (key, location, text?) that reports `code` and returns false for a key it has seen. */
export const createUniquenessCheck = (issues, code) => {
    const firstRowNumbers = new Map();
    return (key, location, text) => {
        if (firstRowNumbers.has(key)) {
            issues.addError(location, code, { text, row: String(firstRowNumbers.get(key)) });
            return false;
        }
        firstRowNumbers.set(key, location.rowNumber);
        return true;
    };
};

const matchRecord = (sheet, record, index, issues) => {
    const { fields } = record;
    const locate = field => locateCell(sheet, record, field);
    const matches = {
        employeeNo: index.listByNumber(fields.employeeNo),
        email: index.listByEmail(fields.email),
        name: index.listByName(fields.name),
    };
    const givenFields = IDENTITY_FIELDS.filter(field => fields[field]);
    // A name identifies a person only in a row that has nothing else.
    const keyField =
        givenFields.find(field => field !== 'name' && matches[field].length === 1) ?? givenFields[0];
    if (!keyField) {
        issues.addError(locate('employeeNo'), 'person_unnamed');
        return undefined;
    }
    const member = pickSingleMember(matches[keyField], fields[keyField], locate(keyField), issues);
    if (!member) {
        return undefined;
    }
    const [emailOwner = member] = matches.email;
    if (emailOwner !== member) {
        issues.addError(locate('email'), 'person_conflict', {
            name: member.name,
            otherName: emailOwner.name,
        });
    } else if (
        fields.name &&
        !matches.name.includes(member) &&
        toKeywords(fields.name) !== toKeywords(member.name)
    ) {
        issues.addWarning(locate('name'), 'person_name_differs', { name: member.name, text: fields.name });
    }
    return member;
};

/** Returns the valid records of `sheet` that name an existing member, each with that `member`. */
export const matchMembers = async (context, sheet, issues) => {
    const index = await MemberIndex.load(context);
    const matchedRecords = [];
    await forEachInChunks(sheet.records, record => {
        const member = record.isValid && matchRecord(sheet, record, index, issues);
        if (member) {
            matchedRecords.push({ ...record, member });
        }
    });
    return matchedRecords;
};
