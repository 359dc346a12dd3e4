// A sheet has either one row for each person and leave type, with the targets "leaveType", "used" and
// "remaining", or one row for each person, with targets such as "used:<leave type id>".
import { DAY_UNIT_PATTERN } from '@rekan/rules/cells/numbers';
import { toKeywords } from '@rekan/rules/cells/text';
import { localizeName } from '@rekan/rules/language';
import { dayCountField } from '@rekan/rules/schemas/leave';
import { getSheetText } from '../../spreadsheets/texts.js';
import { createWordMatcher, findPersonField, isReferenceHeading, toHeadingKeywords } from '../headings.js';
import { checkIdentityColumn, IDENTITY_TARGETS, IGNORED_TARGET, toIdentityTarget } from '../targets.js';

const MEASURE_WORDS = {
    used: 'used|taken|terpakai|dipakai|diambil|digunakan|pemakaian',
    remaining: 'remaining|left|balance|available|sisa|tersisa|saldo',
};
const MEASURES = Object.keys(MEASURE_WORDS);
const FILLER_WORDS = 'leave|cuti|days?|hari|opening|awal|total|jumlah|sudah|telah|yang';
const NON_NAME_PATTERN = new RegExp(
    `\\b(${[...Object.values(MEASURE_WORDS), FILLER_WORDS].join('|')})\\b| `,
    'g',
);
const LEAVE_TYPE_HEADING_PATTERN = /^((leave )?type( of leave)?|(jenis|tipe)( cuti)?)$/;

const DAYS_TARGET = { type: 'number', schema: dayCountField.min(0) };

const namesUsedDays = createWordMatcher(MEASURE_WORDS.used);
const namesRemainingDays = createWordMatcher(MEASURE_WORDS.remaining);
const namesOtherFigure = createWordMatcher('quota|entitlement|pending|year|jatah|kuota|hak|menunggu|tahun');

const isLeaveTypeHeading = heading => LEAVE_TYPE_HEADING_PATTERN.test(toHeadingKeywords(heading));

const findMeasure = keywords => {
    if (namesUsedDays(keywords)) {
        return 'used';
    }
    return namesRemainingDays(keywords) ? 'remaining' : undefined;
};

/** Returns what distinguishes a leave type in `text`: "Sisa cuti tahunan" becomes "tahunan". */
const toTypeKey = text => toKeywords(text).replace(NON_NAME_PATTERN, '');

/** Returns the one leave type that `text` names in either language, or undefined. */
export const findLeaveType = (leaveTypes, text) => {
    const listMatches = toKey =>
        leaveTypes.filter(({ name, indonesianName }) =>
            [name, indonesianName].some(typeName => typeName && toKey(typeName) === toKey(text)),
        );
    return [toKeywords, toTypeKey].map(listMatches).find(matches => matches.length === 1)?.[0];
};

/** Returns {measure, leaveTypeId?} for a target that holds days, else null. */
export const parseDaysTarget = target => {
    const [measure, leaveTypeId] = target?.split(':') ?? [];
    return MEASURES.includes(measure) ? { measure, leaveTypeId } : null;
};

const proposeDaysTarget = ({ leaveTypes, year }, measure, keywords, headings) => {
    // Another year stays in the text, so that last year's balance is asked about.
    const text = keywords.replace(String(year), '');
    const namesType = toTypeKey(text) !== '';
    if (!namesType && headings.some(isLeaveTypeHeading)) {
        return measure;
    }
    const candidates = namesType
        ? [findLeaveType(leaveTypes, text)].filter(Boolean)
        : leaveTypes.filter(({ hasQuota }) => hasQuota);
    return candidates.length === 1 ? `${measure}:${candidates[0].id}` : null;
};

const listTypedTargets = (leaveTypes, language) =>
    leaveTypes.flatMap(leaveType =>
        MEASURES.map(measure => [
            `${measure}:${leaveType.id}`,
            {
                ...DAYS_TARGET,
                label: getSheetText(measure, language, { leaveType: localizeName(leaveType, language) }),
            },
        ]),
    );

export const createLeaveLayout = (options, language) => ({
    targets: new Map([
        ...Object.entries(IDENTITY_TARGETS),
        ...listTypedTargets(options.leaveTypes, language),
        ['leaveType', { type: 'text' }],
        ...MEASURES.map(measure => [measure, DAYS_TARGET]),
    ]),
    dataTargets: ['leaveType'],
    unitPattern: DAY_UNIT_PATTERN,
    recognizesHeading: heading => Boolean(findMeasure(toHeadingKeywords(heading))),

    proposeTarget({ heading, keywords, hasNumbers }, headings) {
        const personField = findPersonField(heading);
        if (personField) {
            return toIdentityTarget(personField);
        }
        if (isLeaveTypeHeading(heading)) {
            return 'leaveType';
        }
        const measure = findMeasure(keywords);
        if (measure) {
            return proposeDaysTarget(options, measure, keywords, headings);
        }
        return namesOtherFigure(keywords) || isReferenceHeading(heading) || !hasNumbers()
            ? IGNORED_TARGET
            : null;
    },

    checkColumns(columns, addError) {
        checkIdentityColumn(columns, addError);
        if (!columns.some(({ target }) => parseDaysTarget(target))) {
            addError(null, 'days_column_missing');
        }
    },
});
