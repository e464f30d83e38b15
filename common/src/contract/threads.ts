import { z } from 'zod';
import { userSummarySchema } from './account';
import { countSchema, idSchema, timestampSchema } from './fields';
import { createPageSchema, pageInputSchema } from './page';
import { noContentSchema, type RouteTable } from './route';

const threadSchema = z.strictObject({
  id: idSchema,
  /** Both members, or only the caller when the other account is deleted. */
  memberIds: z.array(idSchema),
  lastMessageAt: timestampSchema,
  /** Holds the caller's entry only. */
  unread: z.record(idSchema, countSchema),
  /** The other member; null when that account is deleted. */
  peer: userSummarySchema.nullable(),
  isCurator: z.boolean(),
  /** False when the thread is read-only. */
  canSend: z.boolean(),
  /** The latest message, or the peer's laugh at the caller's meme if that is later. */
  preview: z.strictObject({
    kind: z.enum(['meme', 'text', 'laugh']),
    isOwn: z.boolean(),
    text: z.string().nullable(),
    at: timestampSchema,
  }),
});

export type Thread = z.infer<typeof threadSchema>;

export const threadRoutes = {
  /** Ordered by `preview.at`, newest first. */
  listThreads: {
    method: 'get',
    path: '/threads',
    access: 'session',
    input: pageInputSchema,
    /** `unreadTotal` covers every thread, not only this page. */
    output: createPageSchema(threadSchema).extend({ unreadTotal: countSchema }),
  },
  getThread: {
    method: 'get',
    path: '/threads/:threadId',
    access: 'session',
    input: z.object({ threadId: idSchema }),
    output: threadSchema,
  },
  markThreadRead: {
    method: 'post',
    path: '/threads/:threadId/read',
    access: 'session',
    input: z.object({ threadId: idSchema, messageId: idSchema }),
    output: noContentSchema,
  },
} as const satisfies RouteTable;
