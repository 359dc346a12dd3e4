import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addWorkingDays, findNearestShift, getShift, listWorkingDays } from '../src/schedule.js';
import { DAY_MS, toInstant, toWallClock } from '../src/timeZones.js';

fc.configureGlobal({ seed: 2027, numRuns: 200 });

const SCHEDULE = {
    timeZone: 'Asia/Jakarta',
    workStart: '08:00',
    workEnd: '17:00',
    workDays: [1, 2, 3, 4, 5],
    holidays: ['2027-01-05'],
};

const timeZones = fc.constantFrom(
    'Asia/Jakarta',
    'America/New_York',
    'Australia/Lord_Howe',
    'Pacific/Kiritimati',
);
const instants = fc
    .integer({ min: 0, max: 2 * 365 * 24 * 60 })
    .map(minutes => new Date(Date.UTC(2026, 0, 1, 0, minutes)));
const times = fc.integer({ min: 0, max: 23 }).map(hour => `${String(hour).padStart(2, '0')}:00`);

for (const [workStart, workEnd, arrival, expectedDate] of [
    ['22:00', '06:00', '2027-01-12T00:30', '2027-01-11'],
    ['00:00', '08:00', '2027-01-11T23:50', '2027-01-12'],
    ['08:00', '17:00', '2027-01-12T00:29', '2027-01-11'],
    ['08:00', '17:00', '2027-01-12T00:30', '2027-01-12'],
]) {
    test(`on ${workStart}–${workEnd}, ${arrival} belongs to the shift of ${expectedDate}`, () => {
        const shift = findNearestShift({ ...SCHEDULE, workStart, workEnd }, new Date(`${arrival}+07:00`));
        assert.equal(shift.date, expectedDate);
    });
}

test('the start of any shift belongs to that shift', () => {
    fc.assert(
        fc.property(timeZones, times, times, instants, (timeZone, workStart, workEnd, instant) => {
            const schedule = { ...SCHEDULE, timeZone, workStart, workEnd };
            fc.pre(workStart !== workEnd);
            const shift = getShift(schedule, toWallClock(instant, timeZone).date);
            assert.equal(findNearestShift(schedule, shift.startsAt).date, shift.date);
        }),
    );
});

test('a wall time converts to an instant that shows the same wall time', () => {
    fc.assert(
        fc.property(timeZones, instants, (timeZone, instant) => {
            const wallClock = toWallClock(instant, timeZone);
            assert.deepEqual(
                toWallClock(toInstant(wallClock.date, wallClock.time, timeZone), timeZone),
                wallClock,
            );
        }),
    );
});

test('a wall time in a daylight-saving gap moves forward', () => {
    assert.equal(
        toInstant('2027-03-14', '02:30', 'America/New_York').toISOString(),
        '2027-03-14T07:30:00.000Z',
    );
});

test("the host's daylight-saving gap does not affect another time zone", () => {
    process.env.TZ = 'America/New_York';
    const instant = toInstant('2027-03-14', '02:30', 'Asia/Jakarta');
    assert.equal(instant.toISOString(), '2027-03-13T19:30:00.000Z');
    assert.equal(toWallClock(instant.getTime() + DAY_MS, 'Asia/Jakarta').time, '02:30');
});

test('working days leave out rest days and holidays', () => {
    assert.deepEqual(listWorkingDays(SCHEDULE, '2027-01-02', '2027-01-06'), ['2027-01-04', '2027-01-06']);
});

test('adding working days skips rest days and holidays', () => {
    assert.equal(addWorkingDays(SCHEDULE, '2027-01-01', 2), '2027-01-06');
});

test('an engine that prints midnight as hour 24 gives the same wall time', t => {
    const { DateTimeFormat } = Intl;
    t.mock.method(Intl, 'DateTimeFormat', function createH24Format(locale, options) {
        return new DateTimeFormat(locale, { ...options, hourCycle: 'h24' });
    });
    assert.deepEqual(toWallClock('2027-01-11T15:30:00Z', 'Asia/Jayapura'), {
        date: '2027-01-12',
        time: '00:30',
        seconds: '00',
    });
});
