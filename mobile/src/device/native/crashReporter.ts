import { getApps } from '@react-native-firebase/app';
import {
  getCrashlytics,
  recordError,
} from '@react-native-firebase/crashlytics';
import type { CrashReporter } from '../types';

/** Crashlytics ignores a thrown value that is not an Error. */
function toError(thrownValue: unknown): Error {
  return thrownValue instanceof Error
    ? thrownValue
    : new Error(String(thrownValue));
}

/** Reports to Crashlytics, or to the device log in a build without Firebase's config file. */
export function createCrashReporter(): CrashReporter {
  if (getApps().length === 0) {
    return { recordError: error => console.error(error) };
  }
  // Also installs the handler for uncaught JavaScript errors.
  const crashlytics = getCrashlytics();
  return { recordError: error => recordError(crashlytics, toError(error)) };
}
