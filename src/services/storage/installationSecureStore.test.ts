import { expect, it } from 'vitest';
import { FakeFileStore } from '../../../dev/standIns/app/FakeFileStore';
import { FakeSecureStore } from '../../../dev/standIns/app/FakeSecureStore';
import { scopeToInstallation } from './installationSecureStore';

async function createSignedInPhone() {
  const phone = { keychain: new FakeSecureStore(), fileStore: new FakeFileStore() };
  await scopeToInstallation(phone.keychain, phone.fileStore).setItem('session', 'token');
  return phone;
}

it('keeps the session across a restart', async () => {
  const { keychain, fileStore } = await createSignedInPhone();
  expect(await scopeToInstallation(keychain, fileStore).getItem('session')).toBe('token');
});

it('has no session after a reinstallation', async () => {
  const { keychain } = await createSignedInPhone();
  expect(await scopeToInstallation(keychain, new FakeFileStore()).getItem('session')).toBeNull();
});

it('rejects while the keychain is locked, even when no file is visible', async () => {
  const { keychain } = await createSignedInPhone();
  keychain.isLocked = true;
  await expect(scopeToInstallation(keychain, new FakeFileStore()).getItem('session')).rejects.toThrow(
    'locked',
  );
});
