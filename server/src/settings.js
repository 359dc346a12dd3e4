import * as z from 'zod';

const environmentSchema = z
    .object({
        DATABASE_URL: z.string('is required').regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
        DATABASE_POOL_SIZE: z.coerce.number().int().min(1).default(10),
        HOST: z.string().default('127.0.0.1'),
        PORT: z.coerce.number().int().min(0).max(65535).default(3000),
        SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must start with smtp:// or smtps://' }).optional(),
        MAIL_FROM: z.string().default('Rekan <rekan@localhost>'),
        ALLOW_NEW_ORGS: z.stringbool().default(false),
        TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
        LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    })
    .transform(variables => ({
        databaseUrl: variables.DATABASE_URL,
        databasePoolSize: variables.DATABASE_POOL_SIZE,
        host: variables.HOST,
        port: variables.PORT,
        smtpUrl: variables.SMTP_URL,
        mailFrom: variables.MAIL_FROM,
        allowNewOrgs: variables.ALLOW_NEW_ORGS,
        trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
        logLevel: variables.LOG_LEVEL,
    }));

export const readSettings = environment => {
    const nonEmptyVariables = Object.entries(environment).filter(([, value]) => value !== '');
    const result = environmentSchema.safeParse(Object.fromEntries(nonEmptyVariables));
    if (!result.success) {
        const problems = result.error.issues.map(issue => `${issue.path[0]}: ${issue.message}`);
        throw new Error(`Invalid settings. ${problems.join('; ')}`);
    }
    return result.data;
};
