export const DEMO_PASSWORD = 'kopi-susu-2027';

export const DEMO_LOGINS = {
    'HR admin': 'dewi@arunika.example',
    Manager: 'budi@arunika.example',
    Employee: 'sari@arunika.example',
};
