/** Joins the non-empty `parts` into one second line. */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');
