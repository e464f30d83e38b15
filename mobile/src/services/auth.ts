import type { Language, RouteOutput } from '@kikir/common';
import { v4 as generateUuid } from 'uuid';
import type { ApiClient } from './apiClient';
import { hasErrorCode } from './requestError';
import { getDeviceTimezone } from './timezone';

export interface Auth {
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

export function createAuth(api: ApiClient): Auth {
  // Kept until a sign-in succeeds, so that any retry works after a lost response consumed the code.
  let attemptId = generateUuid();

  return {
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
      attemptId = generateUuid();
      return result;
    },
  };
}
