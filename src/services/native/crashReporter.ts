import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

/** Sends what it is given unchanged. Call it only through `reportError`. */
export interface CrashReporter {
  recordError: (error: Error) => void;
}

export const nativeCrashReporter: CrashReporter = {
  recordError: (error) => recordError(getCrashlytics(), error),
};
