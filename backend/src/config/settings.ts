import { z } from 'zod';
import { StartupError } from '../errors';

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const serverSettingsSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
  JWT_SECRET: z.string('must have 32 characters or more').min(32),
  PORT: z.coerce
    .number('must be an integer from 0 to 65535')
    .int()
    .min(0)
    .max(65_535)
    .default(3000),
  TIME_ZONE: z
    .string()
    .refine(isTimeZone, 'must be an IANA time zone such as America/Denver')
    .default('UTC'),
  TRUST_PROXY: z.coerce
    .number('must be the number of proxies in front of the server')
    .int()
    .min(0)
    .default(0),
  PUSH_WEBHOOK_URL: z
    .url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' })
    .optional(),
  LOG_LEVEL: z
    .enum(
      ['silent', 'error', 'warn', 'info', 'http', 'debug'],
      'must be silent, error, warn, info, http or debug',
    )
    .default('info'),
});

const mailSettingsSchema = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string('must be a sender address').includes('@'),
});

const settingsSchema = serverSettingsSchema.extend(mailSettingsSchema.shape);

/** What `startApiServer` needs. The mail settings belong to the mailer that is handed to it. */
export type ServerSettings = z.infer<typeof serverSettingsSchema>;
export type MailSettings = z.infer<typeof mailSettingsSchema>;
export type Settings = z.infer<typeof settingsSchema>;

function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: NodeJS.ProcessEnv,
): Output {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (!result.success) {
    const problems = result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
    throw new StartupError(`Invalid settings: ${problems.join('; ')}`);
  }
  return result.data;
}

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  return parseEnvironment(settingsSchema, environment);
}

export function readServerSettings(environment: NodeJS.ProcessEnv): ServerSettings {
  return parseEnvironment(serverSettingsSchema, environment);
}

export function readDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(serverSettingsSchema.pick({ DATABASE_URL: true }), environment)
    .DATABASE_URL;
}

export function readMailSettings(environment: NodeJS.ProcessEnv): MailSettings {
  return parseEnvironment(mailSettingsSchema, environment);
}
