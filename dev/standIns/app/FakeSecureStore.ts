import type { SecureStore } from '../../../src/services/native/secureStore';

export class FakeSecureStore implements SecureStore {
  isLocked = false;
  readonly items = new Map<string, string>();

  getItem(key: string): Promise<string | null> {
    return this.isLocked
      ? Promise.reject(new Error('The keychain is locked'))
      : Promise.resolve(this.items.get(key) ?? null);
  }

  setItem(key: string, value: string): Promise<void> {
    if (!/^[\w.-]+$/.test(key))
      return Promise.reject(new Error(`expo-secure-store does not accept the key ${key}`));
    this.items.set(key, value);
    return Promise.resolve();
  }

  deleteItem(key: string): Promise<void> {
    this.items.delete(key);
    return Promise.resolve();
  }
}
