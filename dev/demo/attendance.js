import { addDaysToDate } from '@rekan/rules/dates';
import { getShift, listWorkingDays } from '@rekan/rules/schedule';
import { MINUTE_MS } from '@rekan/rules/timeZones';
import { DEMO_LOGINS } from './logins.js';

const ARRIVAL_OFFSETS_MIN = [-12, 3, -18, -7, 24, -9, 1, -4];
const DEPARTURE_OFFSETS_MIN = [4, 17, 9, 32, 2, 48, 11];
const ABSENT_PERSON_INDEX = 6;

const listTaps = async (person, personIndex, { firstDate, today }) => {
    const { schedule } = await person.get('/home');
    const absences = (await person.listItems('/requests?status=approved')).filter(
        ({ type }) => type === 'leave' || type === 'travel',
    );
    // Whoever tries a demo login gets to clock in today.
    const lastDate = Object.values(DEMO_LOGINS).includes(person.member.email)
        ? addDaysToDate(today, -1)
        : today;
    const dates = listWorkingDays(schedule, addDaysToDate(firstDate, 1), lastDate).filter(
        date => !absences.some(({ payload }) => payload.startDate <= date && date <= payload.endDate),
    );
    return dates.flatMap((date, dateIndex) => {
        if (personIndex === ABSENT_PERSON_INDEX && dateIndex === dates.length - 3) {
            return [];
        }
        const { startsAt, endsAt } = getShift(schedule, date);
        const addOffset = (instant, offsets) =>
            new Date(instant.getTime() + offsets[(dateIndex + 3 * personIndex) % offsets.length] * MINUTE_MS);
        const clockIn = addOffset(startsAt, ARRIVAL_OFFSETS_MIN);
        const forgetsClockOut = dates.length - dateIndex === 1 + (personIndex % 4) * 2;
        return forgetsClockOut ? [clockIn] : [clockIn, addOffset(endsAt, DEPARTURE_OFFSETS_MIN)];
    });
};

export const seedAttendance = async demo => {
    for (const [index, person] of Object.values(demo.people).entries()) {
        for (const deviceTime of (await listTaps(person, index, demo)).filter(time => time < demo.now)) {
            demo.clock.set(deviceTime);
            await person.post('/attendance/clock', { deviceTime, withinRadius: true });
        }
    }
};
