import { z } from 'zod';
import { userSummarySchema } from './account';
import { countSchema, idSchema, timestampSchema } from './fields';
import { memeSchema } from './memes';
import { messageSchema } from './messages';
import { createPageSchema, pageInputSchema } from './page';
import { noContentSchema, noInputSchema, type RouteTable } from './route';

/** A laugh at a meme that the caller sent, with what its toast displays. */
const receivedLaughSchema = z.strictObject({
  messageId: idSchema,
  threadId: idSchema,
  laughedAt: timestampSchema,
  /** The order of the sender's laughs: larger is later. */
  sequence: countSchema,
  recipient: userSummarySchema,
  /** Null when the meme is no longer available. */
  imageUrl: z.url().nullable(),
  /** False when the recipient uploaded the meme. */
  isScored: z.boolean(),
});

export type ReceivedLaugh = z.infer<typeof receivedLaughSchema>;

export const laughRoutes = {
  laughAtMessage: {
    method: 'post',
    path: '/messages/:messageId/laugh',
    access: 'session',
    input: z.object({ messageId: idSchema }),
    output: messageSchema,
  },
  /** The live memes that the caller laughed at, in the deck or in a thread. */
  listSavedLaughs: {
    method: 'get',
    path: '/laughs/saved',
    access: 'session',
    input: pageInputSchema,
    output: createPageSchema(memeSchema),
  },
  /** Received laughs that no device has displayed yet. */
  getUnseenLaughs: {
    method: 'get',
    path: '/laughs/unseen',
    access: 'session',
    input: noInputSchema,
    output: z.strictObject({
      /** The newest ones, newest first. The counts cover all of them. */
      laughs: z.array(receivedLaughSchema),
      totalCount: countSchema,
      scoredCount: countSchema,
      laughsCaused: countSchema,
    }),
  },
  /** Marks every received laugh up to and including `sequence` as displayed. */
  markLaughsSeen: {
    method: 'post',
    path: '/laughs/seen',
    access: 'session',
    input: z.object({ sequence: countSchema }),
    output: noContentSchema,
  },
} as const satisfies RouteTable;
