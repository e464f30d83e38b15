import { z } from 'zod';
import type { HttpClient } from '../httpClient';
import { RequestError } from '../requestError';

/** Whether an author allows their posts in algorithmic recommendations, such as the deck. */
export type AuthorConsent = 'granted' | 'denied' | 'unknown';

const declarationSchema = z.object({
  value: z.object({
    hideFromAlgorithmicRecommendations: z.boolean().default(false),
  }),
});

function isMissingRecordError({ body }: RequestError): boolean {
  return (
    body?.error === 'RecordNotFound' ||
    Boolean(body?.message?.startsWith('Could not locate record'))
  );
}

/** Feeds omit the declaration, so it takes one request per author. Rejects if the server is unavailable. */
export async function fetchAuthorConsent(
  httpClient: HttpClient,
  apiUrl: string,
  did: string,
): Promise<AuthorConsent> {
  try {
    const body = await httpClient.getJson(
      `${apiUrl}/xrpc/com.atproto.repo.getRecord`,
      {
        repo: did,
        collection: 'app.bsky.actor.contentVisibilityDeclaration',
        rkey: 'self',
      },
    );
    const declaration = declarationSchema.safeParse(body).data?.value;
    if (!declaration) {
      return 'unknown';
    }
    return declaration.hideFromAlgorithmicRecommendations
      ? 'denied'
      : 'granted';
  } catch (error) {
    if (error instanceof RequestError && !error.isTransient) {
      return isMissingRecordError(error) ? 'granted' : 'unknown';
    }
    throw error;
  }
}
