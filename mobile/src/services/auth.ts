import type { Language, RouteOutput, User } from '@kikir/common';
import { v4 as generateUuid } from 'uuid';
import type { AppEnvironment } from './account';
import { createApiClient } from './apiClient';
import { hasErrorCode } from './requestError';
import { getDeviceTimezone } from './timezone';

export interface Auth {
  /** Makes the next sign-in store `language` in its account, which otherwise keeps its own. */
  selectLanguage(language: Language): void;
  requestCode(email: string, language: Language): Promise<void>;
  signIn(email: string, code: string): Promise<RouteOutput<'signIn'>>;
}

async function retryOnceIfUnreachable<Output>(
  sendRequest: () => Promise<Output>,
): Promise<Output> {
  try {
    return await sendRequest();
  } catch (error) {
    if (!hasErrorCode(error, 'unreachable')) {
      throw error;
    }
    return sendRequest();
  }
}

export function createAuth({
  serverUrl,
  transport: { httpAdapter },
}: AppEnvironment): Auth {
  const api = createApiClient({ serverUrl, httpAdapter });
  // Kept until a sign-in succeeds, so that any retry works after a lost response consumed the code.
  let attemptId = generateUuid();
  let selectedLanguage: Language | undefined;

  async function applySelectedLanguage({
    token,
    user,
  }: RouteOutput<'signIn'>): Promise<User> {
    if (selectedLanguage === undefined || selectedLanguage === user.language) {
      return user;
    }
    const accountApi = createApiClient({ serverUrl, httpAdapter, token });
    return accountApi.call('updateMe', { language: selectedLanguage });
  }

  return {
    selectLanguage(language) {
      selectedLanguage = language;
    },
    requestCode: (email, language) =>
      retryOnceIfUnreachable(() =>
        api.call('requestSignInCode', { email, language }),
      ),
    async signIn(email, code) {
      const result = await retryOnceIfUnreachable(() =>
        api.call('signIn', {
          provider: 'email',
          email,
          token: code,
          timezone: getDeviceTimezone(),
          attemptId,
        }),
      );
      const user = await applySelectedLanguage(result);
      attemptId = generateUuid();
      selectedLanguage = undefined;
      return { ...result, user };
    },
  };
}
