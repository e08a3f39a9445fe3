import { MAX_ASSISTANT_TIMEOUT_SECONDS } from '@dosseh/domain';
import { z } from 'zod';
import { OperatorError } from './command';

export const GIB_BYTES = 1024 ** 3;
export const DEFAULT_STORAGE_QUOTA_GIB = 10_240;
export const DEFAULT_HOURLY_REQUEST_LIMIT = 300_000;

const portSchema = z.coerce.number().int().min(0).max(65_535);

export const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^mysql$/,
    error: 'must have the form mysql://user:password@host:port/database',
  }),
});

export const fileStorageEnvironmentSchema = z.object({
  FILE_ENCRYPTION_KEY: z.string().regex(/^[A-Za-z0-9+/]{43}=$/, 'must be 32 bytes in base64'),
  FILE_STORAGE_URL: z
    .string()
    .regex(
      /^(file:\/\/\/.+|s3:\/\/[a-z\d.-]+\/?)$/,
      'must have the form file:///absolute/directory or s3://bucket',
    ),
  S3_ENDPOINT: z.url({ protocol: /^https?$/ }).optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
});
export type FileStorageEnvironment = z.infer<typeof fileStorageEnvironmentSchema>;

export const backupEnvironmentSchema = databaseEnvironmentSchema.extend({
  ...fileStorageEnvironmentSchema.shape,
  PREVIOUS_FILE_ENCRYPTION_KEY: fileStorageEnvironmentSchema.shape.FILE_ENCRYPTION_KEY.optional(),
});
export type BackupEnvironment = z.infer<typeof backupEnvironmentSchema>;

export const serverEnvironmentSchema = databaseEnvironmentSchema.extend({
  HOST: z.string().optional(),
  PORT: portSchema.default(8443),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: portSchema.optional(),
  REDIS_URL: z.url({ protocol: /^rediss?$/, error: 'must be a redis:// or rediss:// URL' }).optional(),
  PUBLIC_URL: z.url({ protocol: /^https$/, error: 'must be an https:// URL' }),
  TOKEN_SECRET: z.string().min(32, 'must have at least 32 characters'),
  ...fileStorageEnvironmentSchema.shape,
  STORAGE_QUOTA_GIB: z.coerce.number().int().min(1).default(DEFAULT_STORAGE_QUOTA_GIB),
  CLAMD_URL: z
    .url()
    .regex(/^(tcp:\/\/.+:\d+|unix:\/\/\/.+)$/, 'must have the form tcp://host:port or unix:///path')
    .optional(),
  HOURLY_REQUEST_LIMIT: z.coerce.number().int().min(1).default(DEFAULT_HOURLY_REQUEST_LIMIT),
  TLS_CERT_PATH: z.string().optional(),
  TLS_KEY_PATH: z.string().optional(),
  TRUST_PROXY: z.string().optional(),
  WHATSAPP_API_URL: z.url(),
  WHATSAPP_PHONE_NUMBER_ID: z.string(),
  WHATSAPP_ACCESS_TOKEN: z.string(),
  WHATSAPP_TEMPLATE_NAME: z.string(),
  WHATSAPP_TEMPLATE_LANGUAGE: z.string().default('ar'),
  WHATSAPP_APP_SECRET: z.string(),
  WHATSAPP_VERIFY_TOKEN: z.string(),
  ASSISTANT_API_URL: z.url({ protocol: /^https?$/ }),
  ASSISTANT_API_KEY: z.string(),
  ASSISTANT_MODEL: z.string(),
  ASSISTANT_TIMEOUT_SECONDS: z.coerce.number().int().min(1).max(MAX_ASSISTANT_TIMEOUT_SECONDS).default(90),
  ASSISTANT_DAILY_QUOTA: z.coerce.number().int().min(0).default(100),
  TRIAL_DAYS: z.coerce.number().int().min(0).default(30),
});
export type ServerEnvironment = z.infer<typeof serverEnvironmentSchema>;

/** Validates `process.env`, treating an empty variable as unset. The error names each invalid variable. */
export function readEnvironment<Environment>(schema: z.ZodType<Environment>): Environment {
  const variables = Object.fromEntries(Object.entries(process.env).filter(([, value]) => value !== ''));
  const result = schema.safeParse(variables, {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (result.success) return result.data;
  throw new OperatorError(
    result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`).join('\n'),
  );
}
