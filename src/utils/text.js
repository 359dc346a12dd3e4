/** Joins the non-empty `parts` into one second line. */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');

/** Returns picker options for `values`, labelled by the texts under `textPrefix`. */
export const toTextOptions = (values, t, textPrefix) =>
    values.map(value => ({ value, label: t(`${textPrefix}.${value}`) }));

/** Returns `name` up to its first full word, since "M. Rizki" or "I Made" is not called "M." or "I". */
export const getGreetingName = name => name.match(/^(?:(?:[^\s,]{1,2}|[^\s,]+\.)\s+)*[^\s,]*/)[0];
