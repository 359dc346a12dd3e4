import { createCurrencyPattern } from '@rekan/rules/cells/numbers';
import { MAX_AMOUNT } from '@rekan/rules/limits';
import { nameField } from '@rekan/rules/schemas/fields';
import * as z from 'zod';
import { findPersonField, isReferenceHeading, toHeadingKeywords } from '../headings.js';
import { checkIdentityColumn, IDENTITY_TARGETS, IGNORED_TARGET, toIdentityTarget } from '../targets.js';
import { findAmountTarget } from './headings.js';

const AMOUNT_TARGET = {
    type: 'number',
    schema: z.number().min(-MAX_AMOUNT).max(MAX_AMOUNT),
    isRepeatable: true,
};
const DEDUCTION_TARGET = { ...AMOUNT_TARGET, isUnsigned: true };

const TARGETS = {
    earning: AMOUNT_TARGET,
    deduction: DEDUCTION_TARGET,
    repayment: DEDUCTION_TARGET,
    totalEarnings: AMOUNT_TARGET,
    totalDeductions: DEDUCTION_TARGET,
    subtotal: AMOUNT_TARGET,
    net: AMOUNT_TARGET,
    ...IDENTITY_TARGETS,
};

/** Whether the column's amounts become payslip lines. The other amount columns are only checked. */
export const isLineColumn = ({ target }) => ['earning', 'deduction', 'repayment'].includes(target);

/** `rememberedTargets` is a Map from a heading's keywords to the target that HR once chose for it. */
export const createPayslipLayout = ({ currency, rememberedTargets }) => ({
    targets: new Map(Object.entries(TARGETS)),
    dataTargets: [],
    unitPattern: createCurrencyPattern(currency),
    recognizesHeading: heading => Boolean(findAmountTarget(toHeadingKeywords(heading))),

    proposeTarget({ heading, keywords, hasNumbers }) {
        if (rememberedTargets.has(keywords)) {
            return rememberedTargets.get(keywords);
        }
        const personField = findPersonField(heading);
        // Amounts under "Jabatan" or "Lokasi" are allowances, not a person's position or workplace.
        const isAllowance = ['position', 'workplace'].includes(personField) && hasNumbers();
        if (personField && !isAllowance) {
            return toIdentityTarget(personField);
        }
        if (isReferenceHeading(heading)) {
            return IGNORED_TARGET;
        }
        return findAmountTarget(keywords) ?? (hasNumbers() ? null : IGNORED_TARGET);
    },

    checkColumns(columns, addError) {
        checkIdentityColumn(columns, addError);
        const lineColumns = columns.filter(isLineColumn);
        if (lineColumns.length === 0) {
            addError(null, 'amount_column_missing');
        }
        lineColumns
            .filter(({ heading }) => !nameField.safeParse(heading).success)
            .forEach(column => addError(column, 'heading_unusable'));
    },
});
