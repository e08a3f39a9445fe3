import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';

/** Sends what it is given unchanged. Call it only from `crashReports.ts`. */
export interface CrashReporter {
  recordError: (error: Error) => void;
  /** The empty string clears the uid. */
  setUid: (uid: string) => Promise<void>;
  /** Replaces each uncaught error with the result of `mapError` before it is reported. */
  mapUncaughtErrors: (mapError: (error: unknown) => Error) => void;
}

export const nativeCrashReporter: CrashReporter = {
  recordError: (error) => recordError(getCrashlytics(), error),
  setUid: async (uid) => {
    await setUserId(getCrashlytics(), uid);
  },
  mapUncaughtErrors: (mapError) => {
    // The first call installs Crashlytics' global handler, which sends `error.message`. Ours must run before it.
    getCrashlytics();
    const handleError = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => handleError(mapError(error), isFatal));
  },
};
