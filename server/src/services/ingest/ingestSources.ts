import pLimit from 'p-limit';
import type { ServerContext } from '../../context';
import { createSources } from './createSources';
import { createPostImporter } from './postImporter';
import { formatReport, type Report } from './report';
import { RequestError } from './requestError';
import type { Source } from './source';
import { readSourcesFile } from './sourcesFile';
import { waitForAll } from './waitForAll';

/** Every run reads this deep, so an interrupted first fill or a downtime needs no saved cursor. */
const MAX_PAGE_COUNT = 5;
const CONCURRENT_LISTING_COUNT = 4;

/** Imports the new posts of every enabled source, and returns one report for each source. */
export async function ingestSources(
  context: ServerContext,
  reportProgress: (message: string) => void,
): Promise<Report[]> {
  const entries = await readSourcesFile(context.settings.sourcesFile);
  const importer = createPostImporter(context);
  const limitListings = pLimit(CONCURRENT_LISTING_COUNT);

  async function ingestSource(source: Source): Promise<Report> {
    const report: Report = { name: source.name, outcomes: [] };
    let cursor: string | undefined;
    try {
      for (let pageNumber = 1; pageNumber <= MAX_PAGE_COUNT; pageNumber++) {
        const page = await limitListings(() => source.fetchPage(cursor));
        const outcomes = await importer.importPosts(
          page.posts,
          source.category,
        );
        report.outcomes.push(...outcomes);
        if (outcomes.includes('added')) {
          reportProgress(
            formatReport({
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
      report.failure = error.message;
    }
    return report;
  }

  reportProgress(`Sources to read: ${entries.length}`);
  return waitForAll(createSources(context, entries).map(ingestSource));
}
