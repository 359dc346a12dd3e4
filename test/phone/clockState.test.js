import { planClockReminders } from '../../src/utils/clockReminders';
import { computeClockState } from '../../src/utils/clockState';

const HOME = {
    schedule: {
        timeZone: 'Asia/Jakarta',
        workStart: '08:00',
        workEnd: '17:00',
        workDays: [1, 2, 3, 4, 5],
        graceMinutes: 10,
        holidays: ['2027-01-13'],
    },
    recentRecords: [],
    leaveDates: ['2027-01-14'],
    radiusWaivers: [],
};

const toInstant = wallTime => new Date(`2027-01-${wallTime}+07:00`);
const buildTap = (intent, wallTime) => ({ intent, deviceTime: toInstant(wallTime).toISOString() });

const listReminderIds = (taps, wallTime, home = HOME) => {
    const now = toInstant(wallTime);
    return planClockReminders(home, computeClockState(home, taps, now), now).map(({ id }) => id);
};

test('a waiting clock-in shows as a record, with its lateness', () => {
    expect(computeClockState(HOME, [buildTap('in', '11T08:15')], toInstant('11T09:00'))).toMatchObject({
        nextIntent: 'out',
        record: { status: 'late' },
    });
});

test('the day is complete after a waiting clock-out', () => {
    const taps = [buildTap('in', '11T08:00'), buildTap('out', '11T17:00')];
    expect(computeClockState(HOME, taps, toInstant('11T18:00')).nextIntent).toBeNull();
});

test('the button reads Clock in again 3 hours before the next shift', () => {
    const getIntentAt = wallTime =>
        computeClockState(HOME, [buildTap('in', '11T08:00')], toInstant(wallTime)).nextIntent;
    expect([getIntentAt('12T04:59'), getIntentAt('12T05:00')]).toEqual(['out', 'in']);
});

test('reminders skip holidays, leave and rest days', () => {
    const clockInIds = listReminderIds([], '11T07:00').filter(id => id.endsWith('in'));
    expect(clockInIds.slice(0, 4)).toEqual([
        '2027-01-11-in',
        '2027-01-12-in',
        '2027-01-15-in',
        '2027-01-18-in',
    ]);
});

test('an early clock-in cancels its reminder', () => {
    expect(listReminderIds([buildTap('in', '11T07:30')], '11T07:31')[0]).toBe('2027-01-11-out');
});

test("a seven-day week stays within Android's 50 scheduled notifications", () => {
    const home = {
        ...HOME,
        leaveDates: [],
        schedule: { ...HOME.schedule, workDays: [1, 2, 3, 4, 5, 6, 7], holidays: [] },
    };
    expect(listReminderIds([], '11T01:00', home).length).toBeLessThanOrEqual(50);
});
