// Each user of a phone has a directory and a key of their own, so one never opens another's unsent changes.
import type { AppServices } from '../appServices';
import { clearNotifications } from '../notifications/clearNotifications';
import { EncryptedDirectory } from './encryptedDirectory';

export type StorageServices = Pick<AppServices, 'cipher' | 'fileStore' | 'secureStore'>;

const COPIES_PATH = 'copies';

function formatKeyName(copyName: string): string {
  return `copyKey.${copyName}`;
}

export function listLocalCopies({ fileStore }: StorageServices): string[] {
  return fileStore.listNames(COPIES_PATH);
}

/** Rejects, and changes nothing, when the key cannot be read because the phone is locked. */
export async function openLocalCopy(
  { cipher, fileStore, secureStore }: StorageServices,
  copyName: string,
): Promise<EncryptedDirectory> {
  const path = `${COPIES_PATH}/${copyName}`;
  let hexKey = await secureStore.getItem(formatKeyName(copyName));
  if (hexKey === null) {
    // Files without their key can never be read again.
    fileStore.deleteDirectory(path);
    hexKey = await cipher.generateKey();
    await secureStore.setItem(formatKeyName(copyName), hexKey);
  }
  return new EncryptedDirectory(fileStore, await cipher.importKey(hexKey), path);
}

/** Also cancels the reminders. Deletes the key before the files, so that an interruption leaves nothing readable. */
export async function eraseLocalCopy(
  services: StorageServices & Pick<AppServices, 'notifications' | 'crashReporter'>,
  copyName: string,
): Promise<void> {
  const { fileStore, secureStore } = services;
  await clearNotifications(services);
  await secureStore.deleteItem(formatKeyName(copyName));
  fileStore.deleteDirectory(`${COPIES_PATH}/${copyName}`);
}
