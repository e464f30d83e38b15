import type { ParsedInput, RouteOutput } from '@kikir/common';
import type { ServerContext } from '../../context';
import { ApiError } from '../../errors';
import { getAccount, upsertUser } from '../account/users';
import { createSession, type Session } from './sessions';
import { redeemSignInCode } from './signInCodes';

/** Exchanges a mailed code for a session, creating the account on its first sign-in. */
export async function signIn(
  context: ServerContext,
  { email, token: code, timezone, attemptId }: ParsedInput<'signIn'>,
  ipAddress: string | undefined,
): Promise<RouteOutput<'signIn'>> {
  const language = await redeemSignInCode(context, {
    email,
    code,
    attemptId,
    ipAddress,
  });

  return context.database.runTransaction(async transaction => {
    const userId = await upsertUser(transaction, { email, language, timezone });
    const user = await getAccount(transaction, userId);
    if (user.status !== 'active') {
      throw new ApiError(user.status, `The account's status is ${user.status}`);
    }
    return { token: await createSession(transaction, userId), user };
  });
}

export async function signOut(
  { database, realtime }: ServerContext,
  session: Session,
): Promise<void> {
  // The push token may be this device's, which must receive nothing after sign-out.
  await realtime.runWithResync([session.userId], () =>
    database.execute(
      `WITH deleted AS (DELETE FROM sessions WHERE id = $1)
     UPDATE users SET push_token = NULL WHERE id = $2 AND push_token IS NOT NULL`,
      [session.id, session.userId],
    ),
  );
  realtime.disconnectSession(session.id);
}
