import { addDaysToDate, listDates } from '@rekan/rules/dates';
import { getShift } from '@rekan/rules/schedule';
import { MINUTE_MS } from '@rekan/rules/timeZones';

const CLOCK_IN_LEAD_MS = 10 * MINUTE_MS;
// Two reminders a day for three weeks stay under Android's limit of 50 scheduled notifications.
const PLANNED_DAY_COUNT = 21;

/** Returns the coming {id, intent, at} on working days, without those that the current `record` makes needless. */
export const planClockReminders = ({ schedule, leaveDates }, { shift: currentShift, record }, now) => {
    const isDone = ({ date, intent }) =>
        date === record?.date && Boolean(intent === 'in' ? record.clockIn : record.clockOut);

    return listDates(currentShift.date, addDaysToDate(currentShift.date, PLANNED_DAY_COUNT))
        .map(date => getShift(schedule, date))
        .filter(({ date, workingDay }) => workingDay && !leaveDates.includes(date))
        .flatMap(({ date, startsAt, endsAt }) => [
            { date, intent: 'in', at: new Date(startsAt - CLOCK_IN_LEAD_MS) },
            { date, intent: 'out', at: endsAt },
        ])
        .filter(reminder => reminder.at > now && !isDone(reminder))
        .map(({ date, intent, at }) => ({ id: `${date}-${intent}`, intent, at }));
};
