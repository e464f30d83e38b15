import { z } from 'zod';
import { userSummarySchema } from './account';
import { idSchema } from './fields';
import { userIdInputSchema } from './friends';
import { createPageSchema, pageInputSchema } from './page';
import { noContentSchema, type RouteTable } from './route';

export const REPORT_REASONS = ['spam', 'hate', 'sexual', 'other'] as const;

export const reportTargetSchema = z.object({
  targetType: z.enum(['user', 'meme', 'message']),
  targetId: idSchema,
});

const muteKindSchema = z.enum(['creator', 'community']);

const muteSchema = z.strictObject({
  id: idSchema,
  kind: muteKindSchema,
  /** A meme's `creatorKey` or `communityKey`. */
  key: z.string(),
  name: z.string(),
});

export type ReportReason = (typeof REPORT_REASONS)[number];
export type ReportTarget = z.infer<typeof reportTargetSchema>;
export type Mute = z.infer<typeof muteSchema>;

export const safetyRoutes = {
  blockUser: {
    method: 'post',
    path: '/blocks',
    access: 'session',
    input: userIdInputSchema,
    output: noContentSchema,
  },
  unblockUser: {
    method: 'delete',
    path: '/blocks/:userId',
    access: 'session',
    input: userIdInputSchema,
    output: noContentSchema,
  },
  listBlocks: {
    method: 'get',
    path: '/blocks',
    access: 'session',
    input: pageInputSchema,
    output: createPageSchema(userSummarySchema),
  },
  /** Mutes the creator or the community of `memeId`. A repeat returns the existing mute. */
  createMute: {
    method: 'post',
    path: '/mutes',
    access: 'session',
    input: z.object({ memeId: idSchema, kind: muteKindSchema }),
    output: muteSchema,
  },
  deleteMute: {
    method: 'delete',
    path: '/mutes/:muteId',
    access: 'session',
    input: z.object({ muteId: idSchema }),
    output: noContentSchema,
  },
  listMutes: {
    method: 'get',
    path: '/mutes',
    access: 'session',
    input: pageInputSchema,
    output: createPageSchema(muteSchema),
  },
  /** A repeat updates the reason. */
  createReport: {
    method: 'post',
    path: '/reports',
    access: 'session',
    input: reportTargetSchema.extend({ reason: z.enum(REPORT_REASONS) }),
    output: noContentSchema,
  },
  withdrawReport: {
    method: 'delete',
    path: '/reports/:targetType/:targetId',
    access: 'session',
    input: reportTargetSchema,
    output: noContentSchema,
  },
} as const satisfies RouteTable;
