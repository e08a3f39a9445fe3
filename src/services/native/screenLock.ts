import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

/** The phone's own lock: a fingerprint, a face or a passcode. */
export interface ScreenLock {
  isEnrolled: () => Promise<boolean>;
  /** Shows the system's prompt, and resolves with whether the user passed it. */
  authenticateUser: (labels: { promptMessage: string; cancelLabel: string }) => Promise<boolean>;
}

export const nativeScreenLock: ScreenLock = {
  isEnrolled: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  authenticateUser: async (labels) => (await authenticateAsync(labels)).success,
};
