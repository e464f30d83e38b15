import type { ServerContext } from '../context';
import { signIn, signOut } from '../services/auth/signIn';
import { sendSignInCode } from '../services/auth/signInCodes';
import type { ApiRouter } from './router';

export function registerAuthRoutes(
  router: ApiRouter,
  context: ServerContext,
): void {
  router.handle('requestSignInCode', ({ input, request }) =>
    sendSignInCode(context, { ...input, ipAddress: request.ip }),
  );

  router.handle('signIn', ({ input, request }) =>
    signIn(context, input, request.ip),
  );

  router.handle('signOut', ({ session }) => signOut(context, session));
}
