import Constants from 'expo-constants';
import { z } from 'zod';

/** Who runs the server, for the privacy terms and for renewals. */
const operatorSchema = z.object({
  name: z.string().optional(),
  contact: z.string().optional(),
  dataProtectionOfficer: z.string().optional(),
  hostingCountry: z.string().optional(),
});

const appInfoSchema = z.object({ version: z.string(), operator: operatorSchema.default({}) });
export type AppInfo = z.infer<typeof appInfoSchema>;

export const nativeAppInfo: AppInfo = appInfoSchema.parse({
  ...Constants.expoConfig?.extra,
  version: Constants.expoConfig?.version,
});
