import { addDaysToDate, listDates } from '@rekan/rules/dates';
import { findNearestShift, isWorkingDay } from '@rekan/rules/schedule';
import { getDateInZone, toInstant } from '@rekan/rules/timeZones';
import { chunk } from 'es-toolkit';
import { runTransaction } from '../database/transaction.js';
import { isolateFailure } from '../jobs/isolation.js';
import { listAllSchedules } from '../organization/schedule.js';

const NOTIFICATION_BATCH_SIZE = 1000;

// A day of approved leave already has a record, so the conflict clause leaves it alone.
const INSERT_ABSENCES = `
    insert into attendance_records (org_id, member_id, date, status, time_zone, working_day)
    select org_id, id, :date, 'absent', :timeZone, true from members
    where org_id = :orgId and workplace_id is not distinct from :workplaceId
        and active and active_since < :dayStart
        and not exists (select from holidays where org_id = :orgId and date = :date)
        and not exists (
            select from requests
            where member_id = members.id and type = 'travel' and status = 'approved'
                and :date between start_date and end_date)
    on conflict do nothing
    returning id, member_id`;

/** Returns the last date that is over, both as a calendar day and as a shift. */
const getLastEndedDate = (schedule, now) => {
    const [currentDate] = [
        getDateInZone(now, schedule.timeZone),
        findNearestShift(schedule, now).date,
    ].sort();
    return addDaysToDate(currentDate, -1);
};

const markAbsencesOnDate = async ({ db, orgId, outbox }, { workplaceId, schedule: { timeZone } }, date) => {
    const dayStart = toInstant(date, '00:00', timeZone);
    const records = await db.raw(INSERT_ABSENCES, { orgId, workplaceId, date, timeZone, dayStart });
    for (const batch of chunk(records, NOTIFICATION_BATCH_SIZE)) {
        for (const { id, memberId } of batch) {
            outbox.notifyMembers([memberId], { kind: 'marked_absent', refId: id, params: { date } });
        }
        await outbox.flush();
    }
};

const markAbsencesOfSchedule = async (services, owner) => {
    const { db, clock } = services;
    const { orgId, workplaceId, createdAt, schedule } = owner;
    const scheduleId = workplaceId ?? orgId;
    const checkpoint = await db('absenceCheckpoints').where({ scheduleId }).first('date');
    const firstDate = checkpoint
        ? addDaysToDate(checkpoint.date, 1)
        : getDateInZone(createdAt, schedule.timeZone);

    for (const date of listDates(firstDate, getLastEndedDate(schedule, clock.now()))) {
        // Exclusive, so that travel approved at this moment cannot miss the absence that it clears.
        await runTransaction(services, { orgId, orgLock: 'exclusive' }, async context => {
            if (isWorkingDay(schedule, date)) {
                await markAbsencesOnDate(context, owner, date);
            }
            await context
                .db('absenceCheckpoints')
                .insert({ scheduleId, date })
                .onConflict('scheduleId')
                .merge();
        });
    }
};

export const markAbsences = async services => {
    for (const owner of await listAllSchedules(services.db)) {
        await isolateFailure(services, owner.orgId, () => markAbsencesOfSchedule(services, owner));
    }
};
