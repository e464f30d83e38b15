import { getApps } from '@react-native-firebase/app';
import {
  getCrashlytics,
  recordError,
} from '@react-native-firebase/crashlytics';
import { createCrashReporter } from '../../src/device/native/crashReporter';

jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn() }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const error = new Error('Render failed');

describe("with Firebase's config file", () => {
  const crashlytics = {};

  beforeEach(() => {
    getApps.mockReturnValue([{ name: '[DEFAULT]' }]);
    getCrashlytics.mockReturnValue(crashlytics);
  });

  test('records an error in Crashlytics', () => {
    createCrashReporter().recordError(error);

    expect(recordError).toHaveBeenLastCalledWith(crashlytics, error);
  });

  test('wraps a thrown value that is not an Error', () => {
    createCrashReporter().recordError('timeout');

    expect(recordError).toHaveBeenLastCalledWith(
      crashlytics,
      new Error('timeout'),
    );
  });
});

test("logs an error in a build without Firebase's config file", () => {
  getApps.mockReturnValue([]);
  getCrashlytics.mockImplementation(() => {
    throw new Error("No Firebase App '[DEFAULT]' has been created");
  });
  const logError = jest.spyOn(console, 'error').mockReturnValueOnce();

  createCrashReporter().recordError(error);

  expect(logError).toHaveBeenCalledWith(error);
});
