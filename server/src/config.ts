import { z } from 'zod';
import { OperatorError } from './lib/operatorError.ts';

const IOS_APP_ID_PATTERN = /^[A-Z\d]{10}\.[\w.-]+$/;
const FINGERPRINT_PATTERN = /^([A-F\d]{2}:){31}[A-F\d]{2}$/;

const listSchema = z
  .string()
  .default('')
  .transform((list) => list.split(/[\s,]+/).filter(Boolean));

const databaseConfigSchema = z.object({ DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }) });

const configSchema = databaseConfigSchema.extend({
  PUBLIC_URL: z.url({ protocol: /^https?$/ }),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(3),
  SUPPORT_EMAIL: z.email(),
  APP_SECRET: z.string().min(32),
  MEDIA_DIRECTORY: z.string().min(1),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LISTEN_ADDRESS: z.union([z.ipv4(), z.ipv6()], 'must be an IP address').optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  MINIMUM_AGE: z.coerce.number().int().min(17).max(99).default(17),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  CORS_ORIGINS: listSchema,
  METRICS_TOKEN: z.string().min(32).optional(),
  IOS_APP_ID: z.string().regex(IOS_APP_ID_PATTERN, 'must be <team id>.<bundle identifier>').optional(),
  ANDROID_PACKAGE_NAME: z.string().default('app.samespot'),
  ANDROID_CERTIFICATE_FINGERPRINTS: listSchema.pipe(
    z.array(z.string().toUpperCase().regex(FINGERPRINT_PATTERN, 'must be 32 colon-separated hexadecimal bytes')),
  ),
});

export type Config = z.output<typeof configSchema>;

function parseEnvironment<Schema extends z.ZodType>(schema: Schema, environment: NodeJS.ProcessEnv) {
  // An empty variable counts as unset. It would otherwise be coerced to the number 0.
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables, {
    error: ({ input }) => (input === undefined ? 'is not set' : undefined),
  });
  if (!result.success) {
    const problems = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
    throw new OperatorError(`Invalid configuration (see .env.example). ${problems.join('; ')}`);
  }
  return result.data;
}

export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  return parseEnvironment(configSchema, environment);
}

export function parseDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(databaseConfigSchema, environment).DATABASE_URL;
}
