import { getErrorMessage } from '@kikir/server/errors';
import { type RequestHandler, Router } from 'express';
import { signInByMail } from '../signInByMail';
import type { MailServer } from '../standIns/mailServer';

/** Keeps a web page that rebinds its own host name to 127.0.0.1 from reading the inbox. */
export const requireLoopbackHost: RequestHandler = (
  request,
  response,
  next,
) => {
  if (['localhost', '127.0.0.1'].includes(request.hostname)) {
    next();
  } else {
    response.sendStatus(403);
  }
};

export function createPreviewRouter(
  serverUrl: string,
  mailServer: MailServer,
): Router {
  return Router()
    .get('/config', (_request, response) => {
      response.json({ serverUrl });
    })
    .get('/inbox', (_request, response) => {
      response.json(mailServer.inbox);
    })
    .post('/sessions/:email', async (request, response) => {
      try {
        const { token, user } = await signInByMail(
          serverUrl,
          mailServer,
          request.params.email,
        );
        response.json({ userId: user.id, token });
      } catch (error) {
        response.status(502).type('text').send(getErrorMessage(error));
      }
    });
}
