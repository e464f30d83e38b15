import type { RouteOutput } from '@kikir/common';
import { createApiClient } from './apiClient';
import type { MailServer } from './standIns/mailServer';

/** The real sign-in: requests a code, reads it from the inbox and submits it. */
export async function signInByMail(
  serverUrl: string,
  mailServer: MailServer,
  email: string,
): Promise<RouteOutput<'signIn'>> {
  const client = createApiClient(serverUrl);
  await client.call('requestSignInCode', { email });
  return client.call('signIn', {
    provider: 'email',
    email,
    token: mailServer.getLatestCode(email),
    timezone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  });
}
