import { accountSchema } from '@dosseh/domain';
import { z } from 'zod';
import type { SecureStore } from '../native/secureStore';

const SESSION_KEY = 'session';

const storedSessionSchema = z.object({
  formatVersion: z.literal(1),
  token: z.string(),
  account: accountSchema,
});
export type StoredSession = Omit<z.infer<typeof storedSessionSchema>, 'formatVersion'>;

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
