import { z } from 'zod';
import { LIMITS } from '../rules/limits';
import {
  categorySchema,
  countSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from './fields';
import { createPageSchema, pageInputSchema } from './page';
import type { RouteTable } from './route';

export const REJECTION_REASONS = [
  'duplicate',
  'spam',
  'hate',
  'sexual',
  'other',
] as const;

export const memeSchema = z.strictObject({
  id: idSchema,
  imageUrl: z.url(),
  width: countSchema,
  height: countSchema,
  caption: z.string(),
  altText: z.string().nullable(),
  category: categorySchema,
  sourceType: z.enum(['lemmy', 'bluesky', 'user']),
  sourceUri: z.string(),
  /** The web page of the original post; null for an upload. */
  postUrl: z.url().nullable(),
  creatorName: z.string(),
  communityName: z.string(),
  /** Unlike names, keys are unique across networks. A mute refers to one. */
  creatorKey: z.string(),
  communityKey: z.string(),
  uploaderId: idSchema.nullable(),
  status: z.enum(['pending', 'live', 'hidden']),
  laughCount: countSchema,
  seenCount: countSchema,
  createdAt: timestampSchema,
});

/** A meme as its uploader sees it. */
export const uploadSchema = memeSchema.extend({
  rejectionReason: z.enum(REJECTION_REASONS).nullable(),
});

export const captionSchema = z
  .string()
  // Multipart encoding turns each line break into CRLF.
  .overwrite(text => text.replace(/\r\n/g, '\n'))
  .pipe(createTextSchema(LIMITS.maxCaptionLength));

export type Meme = z.infer<typeof memeSchema>;
export type Upload = z.infer<typeof uploadSchema>;
export type RejectionReason = (typeof REJECTION_REASONS)[number];

export const memeRoutes = {
  /** Multipart: these fields and the file `image`. */
  uploadMeme: {
    method: 'post',
    path: '/memes',
    access: 'member',
    input: z.object({
      caption: captionSchema.default(''),
      category: categorySchema,
    }),
    output: uploadSchema,
  },
  listUploads: {
    method: 'get',
    path: '/me/uploads',
    access: 'session',
    input: pageInputSchema,
    output: createPageSchema(uploadSchema),
  },
} as const satisfies RouteTable;
