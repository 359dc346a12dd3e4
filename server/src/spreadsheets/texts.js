import { interpolate } from '@rekan/rules/format';

const TEXTS = {
    people: { en: 'People', id: 'Data Karyawan' },
    attendance: { en: 'Attendance', id: 'Rekap Absensi' },
    leaveBalances: { en: 'Leave balances', id: 'Saldo Cuti' },
    advances: { en: 'Open advances', id: 'Sisa Kasbon' },
    payroll: { en: 'Payroll', id: 'Daftar Gaji' },

    employeeNo: { en: 'Employee No', id: 'NIK' },
    name: { en: 'Name', id: 'Nama' },
    email: { en: 'Email', id: 'Email' },
    role: { en: 'Role', id: 'Peran' },
    position: { en: 'Position', id: 'Jabatan' },
    department: { en: 'Department', id: 'Departemen' },
    grade: { en: 'Grade', id: 'Golongan' },
    manager: { en: 'Manager', id: 'Atasan' },
    managerName: { en: 'Manager Name', id: 'Nama Atasan' },
    workplaceName: { en: 'Workplace', id: 'Lokasi Kerja' },
    joinDate: { en: 'Join Date', id: 'Tanggal Masuk' },
    status: { en: 'Status', id: 'Status' },

    employee: { en: 'Employee', id: 'Karyawan' },
    approver: { en: 'Approver', id: 'Penyetuju' },
    hr_admin: { en: 'HR admin', id: 'Admin HR' },
    active: { en: 'Active', id: 'Aktif' },
    inactive: { en: 'Deactivated', id: 'Nonaktif' },

    daysPresent: { en: 'Days Present', id: 'Hari Hadir' },
    daysLate: { en: 'Days Late', id: 'Hari Terlambat' },
    daysAbsent: { en: 'Days Absent', id: 'Hari Tidak Hadir' },
    minutesLate: { en: 'Minutes Late', id: 'Menit Terlambat' },
    missingClockOuts: { en: 'Missing Clock-outs', id: 'Tanpa Absen Pulang' },
    syncedLateRecords: { en: 'Synced Late', id: 'Terlambat Sinkron' },
    workingDayOvertimeHours: { en: 'Overtime Hours, Working Days', id: 'Jam Lembur Hari Kerja' },
    restDayOvertimeHours: { en: 'Overtime Hours, Rest Days', id: 'Jam Lembur Hari Libur' },

    days: { en: '{leaveType} (days)', id: '{leaveType} (hari)' },
    quota: { en: '{leaveType} (quota)', id: '{leaveType} (jatah)' },
    used: { en: '{leaveType} (used)', id: '{leaveType} (terpakai)' },
    pending: { en: '{leaveType} (pending)', id: '{leaveType} (menunggu)' },
    remaining: { en: '{leaveType} (remaining)', id: '{leaveType} (sisa)' },

    date: { en: 'Date', id: 'Tanggal' },
    description: { en: 'Description', id: 'Keterangan' },
    currency: { en: 'Currency', id: 'Mata Uang' },
    amount: { en: 'Amount', id: 'Nominal' },
    repaid: { en: 'Repaid', id: 'Sudah Dibayar' },
    balance: { en: 'Balance', id: 'Sisa' },
    dueInstalment: { en: 'Next Instalment', id: 'Cicilan Berikutnya' },

    salary: { en: 'Basic Salary', id: 'Gaji Pokok' },
    allowance: { en: 'Allowance', id: 'Tunjangan' },
    overtime: { en: 'Overtime', id: 'Lembur' },
    socialSecurity: { en: 'BPJS', id: 'Potongan BPJS' },
    incomeTax: { en: 'Income Tax', id: 'PPh 21' },
    repayment: { en: 'Advance Repayment', id: 'Kasbon' },
    net: { en: 'Net Pay', id: 'Gaji Bersih' },

    openingBalanceReason: { en: 'Opening balance', id: 'Saldo awal' },
    revisionReason: { en: 'Corrected in the payroll sheet', id: 'Dikoreksi di daftar gaji' },
};

export const getSheetText = (key, language, params = {}) =>
    interpolate(TEXTS[key][language], params, language);
