import { formatDate, formatMonth, interpolate } from './format.js';
import { NOTIFICATION_KINDS, REQUEST_TYPE_NAMES } from './messages/notifications.js';

export { NOTIFICATION_KINDS };

const PARAM_FORMATTERS = {
    requestType: (type, language) => REQUEST_TYPE_NAMES[type][language],
    date: formatDate,
    startDate: formatDate,
    endDate: formatDate,
    period: formatMonth,
    year: year => String(year),
};

export const describeNotification = ({ kind, params }, language) => {
    const formattedParams = Object.entries(params).map(([name, value]) => [
        name,
        PARAM_FORMATTERS[name]?.(value, language) ?? value,
    ]);
    return interpolate(NOTIFICATION_KINDS[kind][language], Object.fromEntries(formattedParams), language);
};
