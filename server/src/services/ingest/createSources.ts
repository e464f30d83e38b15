import type { SourceAccess } from '../../dependencies';
import { createBlueskyClient } from './bluesky/blueskyClient';
import { createLemmyClient, type LemmyClient } from './lemmy/lemmyClient';
import type { Source, SourcePage } from './source';
import type { ParsedSourceEntry } from './sourcesFile';

/** Creates the sources of one ingest run. Sources on the same server share a client. */
export function createSources(
  { httpClient, blueskyUrl }: SourceAccess,
  entries: ParsedSourceEntry[],
): Source[] {
  const blueskyClient = createBlueskyClient(httpClient, blueskyUrl);
  const lemmyClientsByUrl = new Map<string, LemmyClient>();

  function getLemmyClient(url: string): LemmyClient {
    const client =
      lemmyClientsByUrl.get(url) ?? createLemmyClient(httpClient, url);
    lemmyClientsByUrl.set(url, client);
    return client;
  }

  function fetchPage(
    entry: ParsedSourceEntry,
    cursor?: string,
  ): Promise<SourcePage> {
    if (entry.type !== 'lemmy') {
      return blueskyClient.fetchPage(entry, cursor);
    }
    const instanceUrl =
      entry.instanceUrl ?? `https://${entry.id.split('@')[1]}`;
    return getLemmyClient(instanceUrl).fetchPage(entry.id, cursor);
  }

  return entries.map(entry => ({
    name: entry.id,
    category: entry.category,
    fetchPage: cursor => fetchPage(entry, cursor),
  }));
}
