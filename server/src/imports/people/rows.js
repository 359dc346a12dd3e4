// Turns one record of a people sheet into the member that it describes. `scope` is {sheet, index, issues,
// workplaceIds}, where `index` holds the members as they are before the import.
import { randomUUID } from 'node:crypto';
import { toCellText, toKeywords } from '@rekan/rules/cells/text';
import { omitBy, pick } from 'es-toolkit';
import { locateCell } from '../IssueLog.js';
import { toLooseNumberKey, toNameKey } from '../MemberIndex.js';

const COPIED_FIELDS = ['employeeNo', 'name', 'email', 'position', 'department', 'grade', 'joinDate'];

const NEW_MEMBER_DEFAULTS = { role: 'employee', position: '', department: '', grade: '', active: true };

// "Admin" and "HR" alone are job titles and departments too, so they do not grant access to everyone's pay.
const ROLE_PATTERNS = {
    employee: /^(employee|staff?|karyawan|pegawai)$/,
    approver: /^(approver|penyetuju|manager|manajer|atasan|supervisor)$/,
    hr_admin: /^(hrd? ?admin|admin (hrd?|sdm))$/,
};

const findExistingMember = ({ index }, { employeeNo, name, email }) => {
    const [member, ...otherMatches] = index.listByNumber(employeeNo);
    // With another name and e-mail address, "123" may be a different person from "00123".
    const isConfirmed =
        member?.employeeNo === employeeNo || !email || index.listByName(name).includes(member);
    return member && otherMatches.length === 0 && isConfirmed ? member : index.listByEmail(email)[0];
};

const resolveRole = ({ sheet, issues }, record) => {
    const text = record.fields.role;
    const keywords = toKeywords(text);
    const role = Object.keys(ROLE_PATTERNS).find(candidate => ROLE_PATTERNS[candidate].test(keywords));
    if (text && !role) {
        issues.addError(locateCell(sheet, record, 'role'), 'role_not_recognized', { text });
    }
    return role;
};

const resolveWorkplaceId = ({ sheet, issues, workplaceIds }, record) => {
    const text = record.fields.workplace;
    const workplaceId = workplaceIds.get(toNameKey(text));
    if (text && workplaceId === undefined) {
        issues.addError(locateCell(sheet, record, 'workplace'), 'workplace_not_found', { text });
    }
    return workplaceId;
};

const checkNewMember = ({ sheet, issues }, record) => {
    for (const field of ['name', 'email']) {
        if (record.isValid && !record.fields[field]) {
            issues.addError(locateCell(sheet, record, field), `new_person_needs_${field}`);
        }
    }
};

const canChangeEmail = ({ sheet, index, issues }, record, existing) => {
    const location = locateCell(sheet, record, 'email');
    const [owner] = index.listByEmail(record.fields.email);
    if (owner) {
        issues.addError(location, 'person_conflict', { name: existing.name, otherName: owner.name });
    } else if (existing.userId) {
        issues.addWarning(location, 'email_kept', pick(existing, ['name', 'email']));
    }
    return !owner && !existing.userId;
};

const hasLostLeadingZeros = (storedNumber, employeeNo) =>
    toLooseNumberKey(storedNumber) === toLooseNumberKey(employeeNo) &&
    employeeNo.length < storedNumber.length;

/** A stored value is also compared as a cell would hold it, so that an export imports back unchanged. */
const isUnchanged = (existing, field, value) =>
    existing[field] === value ||
    toCellText(existing[field]) === value ||
    (field === 'employeeNo' && hasLostLeadingZeros(existing.employeeNo, value));

/** Returns {record, existing, changes, member}, where `member` is the result of applying `changes`. */
export const planRow = (scope, record) => {
    const existing = findExistingMember(scope, record.fields);
    const values = {
        ...pick(record.fields, COPIED_FIELDS),
        role: resolveRole(scope, record),
        workplaceId: resolveWorkplaceId(scope, record),
    };
    const changes = omitBy(
        values,
        (value, field) => value === undefined || (Boolean(existing) && isUnchanged(existing, field, value)),
    );
    if (!existing) {
        checkNewMember(scope, record);
    } else if (changes.email && !canChangeEmail(scope, record, existing)) {
        delete changes.email;
    }
    const member = { ...(existing ?? { id: randomUUID(), ...NEW_MEMBER_DEFAULTS }), ...changes };
    return { record, existing, changes, member };
};
