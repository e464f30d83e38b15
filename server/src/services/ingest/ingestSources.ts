import pLimit from 'p-limit';
import type { ServerContext } from '../../context';
import { createSources } from './createSources';
import { createPostImporter } from './postImporter';
import { formatRunSummary, type RunSummary } from './runSummary';
import { RequestError } from './requestError';
import type { Source } from './source';
import { readSourcesFile } from './sourcesFile';
import { waitForAll } from './waitForAll';

/** Every run reads this deep, so an interrupted first fill or a downtime needs no saved cursor. */
const MAX_PAGE_COUNT = 5;
const CONCURRENT_LISTING_COUNT = 4;

/** Imports the new posts of every enabled source, and returns one summary for each source. */
export async function ingestSources(
  context: ServerContext,
  reportProgress: (message: string) => void,
): Promise<RunSummary[]> {
  const entries = await readSourcesFile(context.settings.sourcesFile);
  const importer = createPostImporter(context);
  const limitListings = pLimit(CONCURRENT_LISTING_COUNT);

  async function ingestSource(source: Source): Promise<RunSummary> {
    const summary: RunSummary = { name: source.name, outcomes: [] };
    let cursor: string | undefined;
    try {
      for (let pageNumber = 1; pageNumber <= MAX_PAGE_COUNT; pageNumber++) {
        const page = await limitListings(() => source.fetchPage(cursor));
        const outcomes = await importer.importPosts(
          page.posts,
          source.category,
        );
        summary.outcomes.push(...outcomes);
        if (outcomes.includes('added')) {
          reportProgress(
            formatRunSummary({
              name: `${source.name}, page ${pageNumber}`,
              outcomes,
            }),
          );
        }
        if (!page.nextCursor) {
          break;
        }
        cursor = page.nextCursor;
      }
    } catch (error) {
      if (!(error instanceof RequestError)) {
        throw error;
      }
      summary.failure = error.message;
    }
    return summary;
  }

  reportProgress(`Sources to read: ${entries.length}`);
  return waitForAll(createSources(context, entries).map(ingestSource));
}
