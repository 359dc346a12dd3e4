import { Refusal } from '@rekan/rules/refusal';

// The constraints that user input can violate, each with its refusal code and field.
const CONSTRAINT_REFUSALS = {
    users_email_key: ['email_has_account', 'email'],
    members_email_key: ['email_in_use', 'email'],
    members_employee_no_key: ['employee_no_in_use', 'employeeNo'],
    members_workplace_fkey: ['unknown_workplace', 'workplaceId'],
    workplaces_name_key: ['workplace_name_in_use', 'name'],
    holidays_date_key: ['holiday_exists', 'date'],
    requests_pkey: ['request_id_in_use'],
    payslips_period_key: ['payslip_exists', 'period'],
    leave_types_name_key: ['leave_type_name_in_use', 'name'],
};

export const findConstraintRefusal = error => {
    const [code, field] = CONSTRAINT_REFUSALS[error.constraint] ?? [];
    return code ? new Refusal(code, { field }) : null;
};
