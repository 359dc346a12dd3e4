import { toCellText } from '@rekan/rules/cells/text';
import { iterateBatches, MEMBER_NAME_ORDER } from '../database/pagination.js';
import { selectMembers } from '../people/members.js';

export const toNameKey = name => toCellText(name).toLowerCase();

// Excel drops the leading zeros of a number when it opens a CSV file.
export const toLooseNumberKey = employeeNo => toNameKey(employeeNo).replace(/^0+(?=\d+$)/, '');

const addToGroup = (groups, key, member) => {
    if (!groups.has(key)) {
        groups.set(key, []);
    }
    groups.get(key).push(member);
};

/** Looks members up by what a sheet calls them. Each `listBy…` method returns every match. */
export class MemberIndex {
    byId = new Map();
    #byNumber = new Map();
    #byEmail = new Map();
    #byName = new Map();

    static async load(context) {
        const index = new MemberIndex();
        for await (const members of iterateBatches(selectMembers(context), MEMBER_NAME_ORDER)) {
            members.forEach(member => index.add(member));
        }
        return index;
    }

    add(member) {
        this.byId.set(member.id, member);
        addToGroup(this.#byEmail, member.email, member);
        addToGroup(this.#byName, toNameKey(member.name), member);
        if (member.employeeNo) {
            addToGroup(this.#byNumber, toLooseNumberKey(member.employeeNo), member);
        }
    }

    /** Without an exact match, case and leading zeros are ignored. */
    listByNumber(employeeNo) {
        const members = this.#byNumber.get(toLooseNumberKey(employeeNo)) ?? [];
        const exactMatch = members.find(member => member.employeeNo === employeeNo);
        return exactMatch ? [exactMatch] : members;
    }

    listByEmail(email) {
        return this.#byEmail.get(toNameKey(email)) ?? [];
    }

    listByName(name) {
        return this.#byName.get(toNameKey(name)) ?? [];
    }
}
