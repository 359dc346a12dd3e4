// Every person and company here is invented.
export const DEMO_OFFICE = { officeLat: -6.2246, officeLng: 106.8097, radiusM: 100 };

export const DEMO_ORG = {
    name: 'PT Arunika Niaga',
    timeZone: 'Asia/Jakarta',
    workStart: '08:00',
    workEnd: '17:00',
    ...DEMO_OFFICE,
};

export const DEMO_WAREHOUSE = {
    name: 'Gudang Makassar',
    timeZone: 'Asia/Makassar',
    workStart: '22:00',
    workEnd: '06:00',
    workDays: [1, 2, 3, 4, 5, 6],
};

const ROWS = [
    ['Hendra Gunawan', 'approver', null, 'Managing Director', 'Management', 'G8', '2015-03-02'],
    ['Budi Santoso', 'approver', 'hendra', 'Sales Manager', 'Sales', 'G6', '2018-05-02'],
    ['Ratna Wulandari', 'approver', 'hendra', 'Finance Manager', 'Finance', 'G6', '2017-09-11'],
    ['Andi Mappanyukki', 'approver', 'hendra', 'Warehouse Supervisor', 'Warehouse', 'G5', '2019-01-14'],
    ['Sari Puspita', 'employee', 'budi', 'Account Executive', 'Sales', 'G4', '2021-02-03'],
    ['Agus Prasetyo', 'employee', 'budi', 'Field Sales', 'Sales', 'G3', '2022-07-18'],
    ['Maria Simanjuntak', 'employee', 'budi', 'Account Executive', 'Sales', 'G4', '2020-10-05'],
    ['Kadek Ariani', 'employee', 'budi', 'Sales Admin', 'Sales', 'G2', '2024-04-22'],
    ['Fajar Nugroho', 'employee', 'ratna', 'Accountant', 'Finance', 'G4', '2021-08-09'],
    ['Lina Halim', 'employee', 'ratna', 'Tax Officer', 'Finance', 'G3', '2023-01-16'],
    ['Yusuf Daeng', 'employee', 'andi', 'Forklift Operator', 'Warehouse', 'G2', '2022-03-07'],
    ['Nurul Hikmah', 'employee', 'andi', 'Stock Clerk', 'Warehouse', 'G2', '2023-11-01'],
];

/** In an order in which every manager comes before their reports. `key` is the lower-case first name. */
export const DEMO_PEOPLE = ROWS.map(
    ([name, role, managerKey, position, department, grade, joinDate], index) => ({
        key: name.split(' ')[0].toLowerCase(),
        managerKey,
        fields: { name, role, position, department, grade, joinDate, employeeNo: `00${102 + index}` },
    }),
);
