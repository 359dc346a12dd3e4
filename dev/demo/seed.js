import { addDaysToDate } from '@rekan/rules/dates';
import { getDateInZone, HOUR_MS, toInstant } from '@rekan/rules/timeZones';
import { seedAttendance } from './attendance.js';
import { seedDocuments } from './documents.js';
import { seedFinance } from './finance.js';
import { DEMO_LOGINS, DEMO_PASSWORD } from './logins.js';
import { DEMO_ORG, DEMO_PEOPLE, DEMO_WAREHOUSE } from './people.js';
import { seedPastRequests, seedRecentRequests } from './requests.js';

// Under the 30 idle days after which a session expires.
const HISTORY_DAY_COUNT = 28;

/** Returns each person's ApiClient by key. */
const seedPeople = async guest => {
    const admin = { name: 'Dewi Anggraini', email: DEMO_LOGINS['HR admin'], password: DEMO_PASSWORD };
    const dewi = await guest.startSession(
        '/orgs',
        { ...DEMO_ORG, admin },
        { 'X-Device-Name': 'Samsung SM-A556E' },
    );
    const warehouse = await dewi.post('/admin/workplaces', DEMO_WAREHOUSE);
    const people = { dewi };
    for (const { key, managerKey, fields } of DEMO_PEOPLE) {
        const { code } = await dewi.post('/admin/invites', {
            ...fields,
            email: `${key}@arunika.example`,
            managerId: people[managerKey]?.id,
            workplaceId: fields.department === 'Warehouse' ? warehouse.id : null,
        });
        people[key] = await guest.startSession(
            '/auth/accept-invite',
            { code, password: DEMO_PASSWORD },
            { 'X-Device-Name': 'iPhone' },
        );
    }
    await dewi.patch(`/admin/members/${dewi.id}`, {
        managerId: people.hendra.id,
        position: 'HR Manager',
        department: 'People',
        grade: 'G6',
        employeeNo: '00101',
        joinDate: '2016-06-01',
    });
    return people;
};

const seedCompanyRules = async ({ dewi, ratna }) => {
    const [annualLeave] = await dewi.listItems('/leave-types');
    await dewi.patch(`/admin/leave-types/${annualLeave.id}`, {
        prorated: true,
        carryOverCap: 5,
        carryOverExpiry: '03-31',
    });
    await dewi.put('/admin/chains/leave', {
        steps: [{ kind: 'manager' }, { kind: 'role', value: 'hr_admin' }],
    });
    await dewi.put('/admin/chains/advance', {
        steps: [{ kind: 'manager' }, { kind: 'member', value: ratna.id, above: 1_000_000 }],
    });
    await dewi.put('/admin/request-types/remote_work', { enabled: true });
};

const seedNews = async ({ dewi, budi }) => {
    await dewi.post('/admin/invites', {
        name: 'Rizky Ramadhan',
        email: 'rizky@arunika.example',
        role: 'employee',
        managerId: budi.id,
        position: 'Field Sales',
        department: 'Sales',
    });
    await dewi.post('/admin/announcements', {
        title: 'Quarterly sales review',
        body: 'We meet on Friday at 14:00 in the large meeting room. Please bring your pipeline.',
        department: 'Sales',
    });
    await dewi.post('/admin/announcements', {
        title: 'Pemeriksaan kesehatan tahunan',
        body: 'Pemeriksaan kesehatan berlangsung pekan depan di lantai 3, pukul 08.00–12.00. Mohon berpuasa sepuluh jam sebelumnya.',
    });
};

/** Creates the demo company with four weeks of history, and leaves `clock` at the time at which it found it. */
export const seedDemoCompany = async ({ guest, clock }) => {
    const now = clock.now();
    const today = getDateInZone(now, DEMO_ORG.timeZone);
    const firstDate = addDaysToDate(today, -HISTORY_DAY_COUNT);
    clock.set(toInstant(firstDate, '09:00', DEMO_ORG.timeZone));

    const people = await seedPeople(guest);
    await seedCompanyRules(people);
    const { schedule } = await people.dewi.get('/home');
    const demo = {
        people,
        schedule,
        clock,
        now,
        today,
        firstDate,
        setHoursAgo: hours => clock.set(now - hours * HOUR_MS),
    };

    await seedDocuments(demo);
    await seedPastRequests(demo);
    await seedAttendance(demo);
    await seedFinance(demo);
    await Promise.all(Object.values(people).map(person => person.post('/notifications/read')));
    await seedRecentRequests(demo);
    await seedNews(people);
    clock.set(now);
    return people;
};
