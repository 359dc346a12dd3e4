import { inviteSchema } from '@rekan/rules/schemas/people';
import { findPersonField } from '../headings.js';
import { IDENTITY_TARGETS, IGNORED_TARGET } from '../targets.js';

const { position, department, grade, joinDate } = inviteSchema.shape;

const TARGETS = {
    ...IDENTITY_TARGETS,
    role: { type: 'text' },
    position: { type: 'text', schema: position },
    department: { type: 'text', schema: department },
    grade: { type: 'text', schema: grade },
    manager: { type: 'identifier' },
    managerName: { type: 'text' },
    workplace: { type: 'text' },
    joinDate: { type: 'date', schema: joinDate },
};

export const createPeopleLayout = () => ({
    targets: new Map(Object.entries(TARGETS)),
    dataTargets: Object.keys(TARGETS).filter(target => target !== 'employeeNo'),
    recognizesHeading: heading => Boolean(findPersonField(heading)),
    proposeTarget: ({ heading }) => findPersonField(heading) ?? IGNORED_TARGET,
    checkColumns(columns, addError) {
        if (!columns.some(({ target }) => target === 'employeeNo' || target === 'email')) {
            addError(null, 'identity_column_missing');
        }
    },
});
