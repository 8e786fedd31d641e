import {secondsInDay, secondsInWeek} from 'date-fns/constants';
import {z} from 'zod';

import {StartupError} from '@veduta/server/startupError';

export const MAX_LIMIT = 1_000_000_000;
const REQUIRED_S3_SETTINGS = ['S3_ENDPOINT', 'S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'] as const;

const limitSchema = z.coerce.number().int().min(1).max(MAX_LIMIT);
const portSchema = z.coerce.number().int().min(0).max(65_535);
const secondsSchema = z.coerce.number().int().min(1).max(secondsInWeek);
const addressRangeSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must be a comma-separated list of IP addresses or CIDR ranges');

/** Keyed by environment variable, so that one search finds a setting's declaration, uses and documentation. */
export const settingsSchema = z
  .object({
    DATABASE_URL: z.string('is required').regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
    DATABASE_POOL_SIZE: z.coerce.number().int().min(4).max(1000).default(10),
    DATABASE_TIMEOUT_SECONDS: secondsSchema.default(30),
    ROLE: z.enum(['all', 'api', 'worker']).default('all'),
    HOST: z.string().default('127.0.0.1'),
    PORT: portSchema.default(3000),
    METRICS_HOST: z.string().default('127.0.0.1'),
    METRICS_PORT: portSchema.optional(),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    TRUSTED_PROXIES: z
      .string()
      .transform(list => list.split(',').map(entry => entry.trim()))
      .pipe(z.array(addressRangeSchema))
      .optional(),
    CHROMIUM_PATH: z.string().optional(),

    FILES_DIR: z.string().optional(),
    S3_ENDPOINT: z.url({protocol: /^https?$/}).optional(),
    S3_BUCKET: z.string().optional(),
    S3_ACCESS_KEY_ID: z.string().optional(),
    S3_SECRET_ACCESS_KEY: z.string().optional(),
    S3_REGION: z.string().default('us-east-1'),
    FILE_LINK_TTL_SECONDS: secondsSchema.default(secondsInDay),
    CLEANUP_INTERVAL_SECONDS: secondsSchema.default(3600),

    APP_STORE_APP_ID: z.coerce.number().int().positive().optional(),
    APP_STORE_BUNDLE_ID: z.string().default('app.veduta.weather'),

    JOB_TIMEOUT_SECONDS: secondsSchema.default(180),
    IMAGE_TIMEOUT_SECONDS: secondsSchema.default(40),
    VIDEO_TIMEOUT_SECONDS: secondsSchema.default(90),
    PREVIEW_TIMEOUT_SECONDS: secondsSchema.default(20),
    DOWNLOAD_TIMEOUT_SECONDS: secondsSchema.default(20),
    SHUTDOWN_TIMEOUT_SECONDS: secondsSchema.default(60),
    MAX_BODY_BYTES: limitSchema.default(256 * 1024),
    MAX_URL_LENGTH: limitSchema.default(2048),
    MAX_OPEN_JOBS_PER_WALLET: limitSchema.default(5),
    MAX_IMAGE_JOBS_PER_WORKER: limitSchema.default(500),
    MAX_VIDEO_JOBS_PER_WORKER: limitSchema.default(100),
    MAX_QUEUED_PREVIEWS: limitSchema.default(100),
    MAX_STORED_PREVIEWS: limitSchema.default(10_000),
    MAX_NEW_PREVIEWS_PER_ADDRESS_PER_HOUR: limitSchema.default(300),
    MAX_NEW_DEVICES_PER_ADDRESS_PER_HOUR: limitSchema.default(120),
    MAX_RESTORES_PER_ADDRESS_PER_HOUR: limitSchema.default(20),
    MAX_REQUESTS_PER_ADDRESS_PER_MINUTE: limitSchema.default(12_000),
    MAX_REQUESTS_PER_DEVICE_PER_MINUTE: limitSchema.default(1200),
    MAX_WEATHER_FETCHES_PER_ADDRESS_PER_DAY: limitSchema.default(1000),
    MAX_WEATHER_FETCHES_PER_DAY: limitSchema.default(15_000),
  })
  .superRefine((settings, context) => {
    const presentName = REQUIRED_S3_SETTINGS.find(name => settings[name] !== undefined);
    const missingName = REQUIRED_S3_SETTINGS.find(name => settings[name] === undefined);
    if (presentName && missingName) {
      context.addIssue({code: 'custom', path: [missingName], message: `is required when ${presentName} is set`});
    }
  });

export type Settings = z.infer<typeof settingsSchema>;

/** Throws a `StartupError` that names each invalid setting, but never its value, which may be a secret. */
export function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: Record<string, string | undefined>): Output {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (!result.success) {
    throw new StartupError(`Invalid settings. ${result.error.issues.map(issue => `${String(issue.path[0])}: ${issue.message}`).join('; ')}.`);
  }
  return result.data;
}

export function parseSettings(environment: Record<string, string | undefined>): Settings {
  return parseEnvironment(settingsSchema, environment);
}
