import { forEachInChunks } from '../../spreadsheets/chunks.js';
import { locateCell } from '../IssueLog.js';
import { pickSingleMember } from '../matching.js';

const locateManager = (sheet, record) =>
    locateCell(sheet, record, record.fields.manager ? 'manager' : 'managerName');

const listMatches = (index, text) =>
    [index.listByNumber(text), index.listByEmail(text), index.listByName(text)].find(
        members => members.length > 0,
    );

const assignManager = ({ sheet, index, issues }, resultIndex, { record, changes, member }) => {
    const text = record.fields.manager ?? record.fields.managerName;
    if (!text) {
        return;
    }
    // The same file may change the number, address or name by which it refers to a manager.
    const matches = listMatches(resultIndex, text) ?? listMatches(index, text) ?? [];
    if (member.managerId && matches.some(({ id }) => id === member.managerId)) {
        return;
    }
    const location = locateManager(sheet, record);
    const manager = pickSingleMember(matches, text, location, issues);
    if (manager?.active) {
        changes.managerId = manager.id;
        member.managerId = manager.id;
    } else if (manager) {
        issues.addError(location, 'manager_inactive', { name: manager.name });
    }
};

/** Returns the ids of `rows` and their superiors, managers first, and the ids that are part of a cycle. */
const sortTopologically = async (rows, membersById) => {
    const sortedIds = new Set();
    const cycleIds = new Set();
    await forEachInChunks(rows, ({ member }) => {
        const pathIds = new Set();
        let id = member.id;
        while (id && !sortedIds.has(id) && !pathIds.has(id)) {
            pathIds.add(id);
            id = membersById.get(id).managerId;
        }
        const path = [...pathIds];
        if (pathIds.has(id)) {
            path.slice(path.indexOf(id)).forEach(cycleId => cycleIds.add(cycleId));
        }
        path.reverse().forEach(pathId => sortedIds.add(pathId));
    });
    return { sortedIds, cycleIds };
};

/**
 * Sets the manager of each row, and returns the rows with every manager ahead of their reports, which
 * is the order that the foreign key needs. `resultIndex` holds the members as they are after the import.
 */
export const assignManagers = async (scope, resultIndex, rowsByMemberId) => {
    const rows = [...rowsByMemberId.values()];
    await forEachInChunks(rows, row => assignManager(scope, resultIndex, row));
    const { sortedIds, cycleIds } = await sortTopologically(rows, resultIndex.byId);
    for (const { record, changes, member } of rows) {
        if (changes.managerId && cycleIds.has(member.id)) {
            scope.issues.addError(locateManager(scope.sheet, record), 'manager_cycle');
        }
    }
    return [...sortedIds].map(id => rowsByMemberId.get(id)).filter(Boolean);
};
