import { randomUUID } from 'node:crypto';
import { DEMO_PASSWORD } from '../../dev/demo/logins.js';

export const PASSWORD = DEMO_PASSWORD;
export const OFFICE = { officeLat: -6.2088, officeLng: 106.8456, radiusM: 100 };

export const createEmail = name =>
    `${name.split(' ')[0].toLowerCase()}.${randomUUID().slice(0, 8)}@example.com`;

export const buildOrgBody = orgFields => ({
    name: 'PT Contoh Sejahtera',
    timeZone: 'Asia/Jakarta',
    workStart: '08:00',
    workEnd: '17:00',
    admin: { name: 'Hana Pratiwi', email: createEmail('Hana'), password: PASSWORD },
    ...orgFields,
});

/** Creates an organization and returns its HR admin's client. */
export const createOrg = (server, orgFields) => server.guest.startSession('/orgs', buildOrgBody(orgFields));

export const inviteMember = (hr, name, fields) =>
    hr.post('/admin/invites', { name, email: createEmail(name), role: 'employee', ...fields });

/** Invites a member, accepts the invite, and returns the member's client. */
export const addMember = async (hr, name, fields) => {
    const { code } = await inviteMember(hr, name, fields);
    return hr.startSession('/auth/accept-invite', { code, password: PASSWORD });
};

export const signInAgain = client =>
    client.startSession('/auth/login', { email: client.member.email, password: PASSWORD });

/** Creates an organization with an HR admin, a manager, and an employee who reports to that manager. */
export const createCompany = async (server, orgFields) => {
    const hr = await createOrg(server, orgFields);
    const manager = await addMember(hr, 'Maman Suherman', { role: 'approver' });
    const employee = await addMember(hr, 'Eka Lestari', {
        managerId: manager.id,
        position: 'Accountant',
        department: 'Finance',
        grade: 'G3',
    });
    const [annualLeave, sickLeave] = await hr.listItems('/leave-types');
    return { hr, manager, employee, annualLeave, sickLeave };
};
