import { describeChain } from './chainText';

// The text that labels each audited field. Other fields, such as the currency, are not shown on their own.
const FIELD_LABELS = {
    name: 'common.name',
    title: 'common.title',
    email: 'common.email',
    type: 'common.type',
    kind: 'common.type',
    date: 'common.date',
    startDate: 'common.startDate',
    endDate: 'common.endDate',
    clockIn: 'attendance.timeIn',
    clockOut: 'attendance.timeOut',
    status: 'common.status',
    role: 'people.role',
    managerId: 'people.manager',
    workplaceId: 'people.workplace',
    position: 'people.position',
    department: 'people.department',
    grade: 'people.grade',
    employeeNo: 'people.employeeNo',
    joinDate: 'people.joinDate',
    timeZone: 'org.timeZone',
    workStart: 'org.workStart',
    workEnd: 'org.workEnd',
    workDays: 'org.workDays',
    graceMinutes: 'org.graceMinutes',
    officeLat: 'org.officeLat',
    officeLng: 'org.officeLng',
    radiusM: 'org.radiusM',
    currency: 'org.currency',
    annualQuota: 'leave.annualQuota',
    requiresAttachment: 'leave.requiresAttachment',
    prorated: 'leave.prorated',
    carryOverCap: 'leave.carryOverCap',
    carryOverExpiry: 'leave.carryOverExpiry',
    year: 'common.year',
    days: 'leave.days',
    steps: 'chains.steps',
    enabled: 'chains.enabled',
    approverName: 'bills.approver',
    deputyName: 'approvals.deputy',
    period: 'payslips.period',
    net: 'payslips.net',
    amount: 'finance.amount',
    vendor: 'bills.vendor',
    category: 'documents.category',
    visibleToName: 'documents.visibleTo',
};

const formatValue = (field, value, entry, format) => {
    const { t } = format;
    if (value === null || value === '') {
        return t(field === 'visibleToName' ? 'announcements.everyone' : 'common.none');
    }
    if (typeof value === 'boolean') {
        return t(value ? 'common.yes' : 'common.no');
    }
    switch (field) {
        case 'type':
            return t(`requests.types.${value}`);
        case 'kind':
            return t(`finance.kinds.${value}`);
        case 'status':
            return t(`common.statuses.${value}`);
        case 'role':
            return t(`people.roles.${value}`);
        case 'managerId':
        case 'workplaceId':
            return entry.names?.[value] ?? t('audit.deletedValue');
        case 'date':
        case 'startDate':
        case 'endDate':
        case 'joinDate':
            return format.formatDate(value);
        case 'carryOverExpiry':
            return format.formatDate(`2000-${value}`, 'd MMMM');
        case 'clockIn':
        case 'clockOut':
            return format.formatTime(value);
        case 'period':
            return format.formatMonth(value);
        case 'amount':
        case 'net':
            return format.formatMoney(value, entry.after.currency);
        case 'workDays':
            return value.map(format.formatWeekday).join(', ');
        case 'steps':
            return describeChain(value, format);
        default:
            return String(value);
    }
};

/** Returns one line for each field of an audit `entry`: "Grade: G4 (was G3)". */
export const listAuditChanges = (entry, format) => {
    const { t } = format;
    const values = { ...entry.before, ...entry.after };
    const hasAmount = 'amount' in values || 'net' in values;
    const hasChanged = field =>
        Boolean(entry.after) && field in (entry.before ?? {}) && entry.before[field] !== values[field];
    const isShown = field =>
        field in values &&
        !(field === 'currency' && hasAmount) &&
        (hasChanged(field) || ![null, ''].includes(values[field]));

    return Object.keys(FIELD_LABELS)
        .filter(isShown)
        .map(field => {
            const texts = {
                label: t(FIELD_LABELS[field]),
                value: formatValue(field, values[field], entry, format),
            };
            return hasChanged(field)
                ? t('audit.change', {
                      ...texts,
                      previous: formatValue(field, entry.before[field], entry, format),
                  })
                : `${texts.label}: ${texts.value}`;
        });
};
