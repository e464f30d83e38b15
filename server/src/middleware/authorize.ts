import type { RouteAccess } from '@kikir/common';
import type { Request } from 'express';
import type { ServerContext } from '../context';
import { ApiError } from '../errors';
import { authenticateToken, type Session } from '../services/auth/sessions';

/** Returns the request's session if it satisfies `access`; null for a public route. */
export async function authorizeRequest(
  { database, rateLimiter }: ServerContext,
  request: Request,
  access: RouteAccess,
): Promise<Session | null> {
  if (access === 'public') {
    return null;
  }
  const token = /^Bearer +(\S+)$/i.exec(
    request.headers.authorization ?? '',
  )?.[1];
  const session = await authenticateToken(database, token);
  await rateLimiter.consume('requestsPerAccount', session.userId);

  if (access === 'member' && session.handle === null) {
    throw new ApiError(
      'handle_required',
      'Choose a handle with POST /users/handle first',
    );
  }
  if (access === 'staff' && session.role !== 'staff') {
    throw new ApiError('forbidden', 'This route requires the staff role');
  }
  return session;
}
