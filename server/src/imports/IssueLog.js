import { describeRefusal } from '@rekan/rules/refusal';

const MAX_LISTED_ISSUES = 200;
const MAX_QUOTED_LENGTH = 80;

export const truncateText = text =>
    text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH).toWellFormed()}…` : text;

/** Collects an import's errors and warnings. It counts all of them and lists the first ones. */
export class IssueLog {
    #language;
    #state;

    /** `state` is the result of another log's getSummary(), which this log continues. */
    constructor(language, state = { errors: [], errorCount: 0, warnings: [], warningCount: 0 }) {
        this.#language = language;
        this.#state = state;
    }

    get hasErrors() {
        return this.#state.errorCount > 0;
    }

    /** `location` is {rowNumber, column?}. `params.message` replaces the catalogue's text for `code`. */
    addError(location, code, params) {
        this.#state.errorCount += 1;
        this.#append(this.#state.errors, location, code, params);
    }

    addWarning(location, code, params) {
        this.#state.warningCount += 1;
        this.#append(this.#state.warnings, location, code, params);
    }

    getSummary() {
        const sortByRow = issues => issues.toSorted((first, second) => first.row - second.row);
        return {
            ...this.#state,
            errors: sortByRow(this.#state.errors),
            warnings: sortByRow(this.#state.warnings),
        };
    }

    #append(issues, { rowNumber, column }, code, { message, text = '', ...params } = {}) {
        if (issues.length < MAX_LISTED_ISSUES) {
            issues.push({
                row: rowNumber,
                column: column ? truncateText(column.heading) || column.letter : null,
                columnLetter: column?.letter ?? null,
                code,
                message:
                    message ?? describeRefusal(code, this.#language, { ...params, text: truncateText(text) }),
            });
        }
    }
}

/** Returns the location of `record`'s cell in the column that holds `target`. */
export const locateCell = ({ columns }, { rowNumber }, target) => ({
    rowNumber,
    column: columns.find(column => column.target === target),
});
