import { accountSchema, portalSignInResponseSchema } from '@dosseh/domain';
import { z } from 'zod';
import type { SecureStore } from '../native/secureStore';

const SESSION_KEY = 'session';

const sessionSchema = z.union([
  z.object({ token: z.string(), account: accountSchema }),
  portalSignInResponseSchema,
]);
export type StoredSession = z.infer<typeof sessionSchema>;

const storedSessionSchema = z.object({ formatVersion: z.literal(1) }).and(sessionSchema);

export async function readSession(secureStore: SecureStore): Promise<StoredSession | null> {
  const json = await secureStore.getItem(SESSION_KEY);
  return json === null ? null : storedSessionSchema.parse(JSON.parse(json));
}

export function writeSession(secureStore: SecureStore, session: StoredSession): Promise<void> {
  return secureStore.setItem(SESSION_KEY, JSON.stringify({ formatVersion: 1, ...session }));
}

export function deleteSession(secureStore: SecureStore): Promise<void> {
  return secureStore.deleteItem(SESSION_KEY);
}
