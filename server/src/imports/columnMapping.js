import { DATE_FORMATS, detectDateFormat } from '@rekan/rules/cells/dates';
import { detectNumberFormat, isNumberCell, NUMBER_FORMATS } from '@rekan/rules/cells/numbers';
import { isBlankCell, toCellText } from '@rekan/rules/cells/text';
import { toHeadingKeywords } from './headings.js';
import { truncateText } from './IssueLog.js';
import { IGNORED_TARGET } from './targets.js';

const FORMATTED_TYPES = {
    date: { formats: DATE_FORMATS, detect: detectDateFormat, assumptionCode: 'date_order_assumed' },
    number: { formats: NUMBER_FORMATS, detect: detectNumberFormat, assumptionCode: 'thousands_assumed' },
};

const toColumnLetter = index =>
    (index >= 26 ? toColumnLetter(Math.floor(index / 26) - 1) : '') + String.fromCharCode(65 + (index % 26));

const decideFormat = (type, cells, choice, layout) => {
    const { formats = [], detect } = FORMATTED_TYPES[type] ?? {};
    const decision = formats.includes(choice?.format)
        ? { format: choice.format }
        : detect?.(cells, layout.unitPattern);
    return { formats, format: decision?.format ?? null, isFormatAssumed: Boolean(decision?.isAssumed) };
};

const describeColumn = (table, index, layout, choices) => {
    const heading = table.headings[index];
    const letter = toColumnLetter(index);
    const keywords = toHeadingKeywords(`${table.groups[index]} ${heading}`);
    const cells = table.rows.map(row => row.cells[index]).filter(cell => !isBlankCell(cell));
    const hasNumbers = () => cells.some(cell => isNumberCell(cell, layout.unitPattern));
    const target =
        choices[letter]?.target ?? layout.proposeTarget({ heading, keywords, hasNumbers }, table.headings);
    return {
        index,
        letter,
        heading,
        keywords,
        target,
        example: cells.length > 0 ? truncateText(toCellText(cells[0])) : null,
        ...decideFormat(layout.targets.get(target)?.type, cells, choices[letter], layout),
    };
};

const checkChoices = (columns, choices, layout, addError) => {
    for (const [letter, { target, format }] of Object.entries(choices)) {
        const column = columns.find(candidate => candidate.letter === letter);
        const isTargetValid = target === undefined || target === IGNORED_TARGET || layout.targets.has(target);
        if (!column || !isTargetValid || (format && !column.formats.includes(format))) {
            addError(column, 'column_choice_invalid', { letter });
        }
    }
};

const checkTargets = (columns, layout, addError) => {
    for (const column of columns) {
        const target = layout.targets.get(column.target);
        const firstColumn = columns.find(
            other =>
                other.target === column.target &&
                (!target?.isRepeatable || other.keywords === column.keywords),
        );
        if (column.target === null) {
            addError(column, 'column_unplaced', { heading: truncateText(column.heading) || column.letter });
        } else if (target && firstColumn !== column) {
            addError(column, 'column_duplicated', { letter: firstColumn.letter });
        }
    }
};

/** A format that another column of the sheet proves needs no warning. */
const listUnprovenColumns = columns =>
    columns.filter(
        ({ format, isFormatAssumed }) =>
            isFormatAssumed && !columns.some(other => other.format === format && !other.isFormatAssumed),
    );

/**
 * Decides the target and the format of each column of `table` that is not empty. `choices` are HR's
 * corrections by column letter. A `target` of null means that HR must choose one.
 */
export const mapColumns = (table, layout, choices, issues) => {
    const columns = table.headings
        .map((_heading, index) => describeColumn(table, index, layout, choices))
        .filter(({ heading, example }) => heading || example);
    const locateHeading = column => ({ rowNumber: table.headingRow, column });
    const addError = (column, code, params) => issues.addError(locateHeading(column), code, params);

    checkChoices(columns, choices, layout, addError);
    checkTargets(columns, layout, addError);
    if (!issues.hasErrors) {
        layout.checkColumns(columns, addError);
    }
    for (const column of listUnprovenColumns(columns)) {
        const { type } = layout.targets.get(column.target);
        issues.addWarning(locateHeading(column), FORMATTED_TYPES[type].assumptionCode);
    }
    return columns;
};
