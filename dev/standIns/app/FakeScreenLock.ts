import type { ScreenLock } from '../../../src/services/native/screenLock';

export class FakeScreenLock implements ScreenLock {
  hasPasscode = true;
  /** The result of each prompt. */
  isUserRecognized = true;

  isEnrolled(): Promise<boolean> {
    return Promise.resolve(this.hasPasscode);
  }

  authenticateUser(): Promise<boolean> {
    return Promise.resolve(this.hasPasscode && this.isUserRecognized);
  }
}
