import { MAX_ASSISTANT_TIMEOUT_SECONDS } from '@dosseh/domain';
import { z } from 'zod';
import { OperatorError } from './command';
import { fileStorageEnvironmentSchema } from './gateways/fileStorageSettings';

export const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^mysql$/,
    error: 'must have the form mysql://user:password@host:port/database',
  }),
});

export const serverEnvironmentSchema = databaseEnvironmentSchema.extend({
  PORT: z.coerce.number().int().min(0).max(65_535).default(8443),
  PUBLIC_URL: z.url({ protocol: /^https$/, error: 'must be an https:// URL' }),
  TOKEN_SECRET: z.string().min(32, 'must have at least 32 characters'),
  ...fileStorageEnvironmentSchema.shape,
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
