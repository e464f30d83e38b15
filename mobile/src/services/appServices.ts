import { focusManager, onlineManager } from '@tanstack/react-query';
import type { i18n as I18n } from 'i18next';
import { AppState } from 'react-native';
import type { Unsubscribe } from '../device/types';
import { createI18n } from '../i18n';
import type { AppEnvironment } from './account';
import { type Auth, createAuth } from './auth';
import { createSession, type Session } from './session';
import { createToasts, type Toasts } from './toasts';

/** The services that exist whether or not anyone is signed in. */
export interface AppServices extends AppEnvironment {
  i18n: I18n;
  auth: Auth;
  session: Session;
  toasts: Toasts;
}

const LANGUAGE_KEY = 'language';

export function createAppServices(environment: AppEnvironment): AppServices {
  const session = createSession(environment);
  const toasts = createToasts();
  // A toast's text and actions belong to the account that caused it.
  session.store.subscribe(() => toasts.clear());
  return {
    ...environment,
    i18n: createI18n(),
    auth: createAuth(environment),
    session,
    toasts,
  };
}

/** Restores the last language, and stores each later change. */
async function restoreLanguage({ i18n, device }: AppServices): Promise<void> {
  const reportError = (error: unknown): void =>
    device.crashReporter.recordError(error);
  const storedLanguage = await device.keyValueStore
    .getItem(LANGUAGE_KEY)
    .catch(reportError);
  if (storedLanguage) {
    await i18n.changeLanguage(storedLanguage);
  }
  i18n.on('languageChanged', language => {
    device.keyValueStore.setItem(LANGUAGE_KEY, language).catch(reportError);
  });
}

/** Restores the stored state, and reports connectivity and foreground changes to TanStack Query. */
export function startAppServices(services: AppServices): Unsubscribe {
  const unsubscribe = services.device.connectivity.subscribe(isOnline =>
    onlineManager.setOnline(isOnline),
  );
  const appStateSubscription = AppState.addEventListener('change', state =>
    focusManager.setFocused(state === 'active'),
  );
  void restoreLanguage(services).then(() => services.session.restore());

  return () => {
    unsubscribe();
    appStateSubscription.remove();
    // Android can destroy the activity and keep the process; a remount opens its own queue.
    const state = services.session.store.getState();
    if (state.status === 'signedIn') {
      state.account.queue.close();
    }
  };
}
