import { readFile } from 'node:fs/promises';
import { categorySchema } from '@kikir/common';
import { z } from 'zod';
import {
  ConfigurationError,
  formatValidationError,
  getErrorMessage,
} from '../../errors';
import { webUrlSchema } from './postFields';

const commonShape = {
  category: z.string().trim().toLowerCase().pipe(categorySchema),
  enabled: z.boolean().default(true),
};
const blueskyShape = {
  ...commonShape,
  /** Shown on cards as the community. */
  name: z.string().trim().min(1).default('Bluesky'),
};

/** Accepts the ! or @ that people type before a community or handle. */
function createNameSchema(pattern: RegExp, example: string): z.ZodString {
  return z
    .string()
    .trim()
    .toLowerCase()
    .overwrite(name => name.replace(/^[!@]/, ''))
    .regex(pattern, `must be a name such as ${example}`);
}

function createAtUriSchema(collection: string): z.ZodString {
  return z
    .string()
    .trim()
    .regex(
      new RegExp(`^at://did:[^/\\s]+/${collection}/[^/\\s]+$`),
      `must have the form at://DID/${collection}/KEY`,
    );
}

const sourceEntrySchema = z.discriminatedUnion('type', [
  z.strictObject({
    ...commonShape,
    type: z.literal('lemmy'),
    id: createNameSchema(
      /^[^@/\s]+@[a-z\d-]+(\.[a-z\d-]+)+$/,
      'memes@lemmy.world',
    ),
    /** The instance to read from, if it is not the community's own. */
    instanceUrl: webUrlSchema.transform(url => new URL(url).origin).optional(),
  }),
  z.strictObject({
    ...blueskyShape,
    type: z.literal('bluesky-author'),
    id: createNameSchema(
      /^(did:\S+|[a-z\d-]+(\.[a-z\d-]+)+)$/,
      'name.bsky.social',
    ),
  }),
  z.strictObject({
    ...blueskyShape,
    type: z.literal('bluesky-list'),
    id: createAtUriSchema('app.bsky.graph.list'),
  }),
  z.strictObject({
    ...blueskyShape,
    type: z.literal('bluesky-feed'),
    id: createAtUriSchema('app.bsky.feed.generator'),
  }),
]);

/** An entry as the file spells it. */
export type SourceEntry = z.input<typeof sourceEntrySchema>;
export type ParsedSourceEntry = z.output<typeof sourceEntrySchema>;

/** Returns the enabled entries, or throws a ConfigurationError that names the cause. */
export async function readSourcesFile(
  filePath: string,
): Promise<ParsedSourceEntry[]> {
  try {
    const text = new TextDecoder().decode(await readFile(filePath));
    const entries = z.array(sourceEntrySchema).parse(JSON.parse(text));
    return entries.filter(entry => entry.enabled);
  } catch (error) {
    const cause =
      error instanceof z.ZodError
        ? formatValidationError(error)
        : getErrorMessage(error).replace(/\s+/g, ' ');
    throw new ConfigurationError(
      `SOURCES_FILE ${filePath} must be a JSON array of sources in UTF-8. ${cause}`,
    );
  }
}
