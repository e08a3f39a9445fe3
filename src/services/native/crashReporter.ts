import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';

/** Sends what it is given unchanged. Call it only from `crashReports.ts`. */
export interface CrashReporter {
  recordError: (error: Error) => void;
  /** The empty string clears the uid. */
  setUid: (uid: string) => Promise<void>;
  /** Replaces each uncaught error with the result of `mapError` before it is reported. */
  mapUncaughtErrors: (mapError: (error: unknown) => Error) => void;
  /** Calls `listener` with the reason of each rejected promise that gets no handler. */
  watchUnhandledRejections: (listener: (reason: unknown) => void) => void;
}

/** React Native declares this global without its members. */
declare const HermesInternal: {
  enablePromiseRejectionTracker: (options: {
    allRejections: boolean;
    onUnhandled: (rejectionId: number, reason: unknown) => void;
  }) => void;
};

export const nativeCrashReporter: CrashReporter = {
  recordError: (error) => recordError(getCrashlytics(), error),
  setUid: async (uid) => {
    await setUserId(getCrashlytics(), uid);
  },
  mapUncaughtErrors: (mapError) => {
    // The first call installs Crashlytics' global handler, which sends `error.message`. `mapError` runs first.
    getCrashlytics();
    const handleError = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => handleError(mapError(error), isFatal));
  },
  // React Native tracks rejections only in development, and Crashlytics only those of a polyfill that Hermes replaces.
  watchUnhandledRejections: (listener) =>
    HermesInternal.enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (_rejectionId, reason) => listener(reason),
    }),
};
