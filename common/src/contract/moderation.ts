import { z } from 'zod';
import { userSummarySchema } from './account';
import { countSchema, idSchema, timestampSchema } from './fields';
import { userIdInputSchema } from './friends';
import { memeSchema, REJECTION_REASONS } from './memes';
import { createPageSchema, pageInputSchema } from './page';
import { noContentSchema, type RouteTable } from './route';
import { REPORT_REASONS, reportTargetSchema } from './safety';

const memeIdInputSchema = z.object({ memeId: idSchema });

/** The open reports against one target. */
const reportedItemSchema = z.strictObject({
  ...reportTargetSchema.shape,
  reportCount: countSchema,
  reasons: z.array(z.enum(REPORT_REASONS)),
  /** The reported user, the message's sender or the meme's uploader. */
  user: userSummarySchema.nullable(),
  /** The reported meme, or the meme in the reported message. */
  meme: memeSchema.nullable(),
  /** The text of the reported message. */
  text: z.string().nullable(),
  createdAt: timestampSchema,
});

const pendingUploadSchema = memeSchema.extend({
  /** The stored meme that this upload repeats. */
  duplicateOf: memeSchema.nullable(),
});

const staffActionSchema = z.strictObject({
  id: idSchema,
  kind: z.enum([
    'approve',
    'reject',
    'hide',
    'unhide',
    'suspend',
    'unsuspend',
    'dismiss',
  ]),
  staffHandle: z.string().nullable(),
  user: userSummarySchema.nullable(),
  meme: memeSchema.nullable(),
  /** True for a hide or a suspension that is still in effect. */
  canUndo: z.boolean(),
  createdAt: timestampSchema,
});

export type ReportedItem = z.infer<typeof reportedItemSchema>;
export type PendingUpload = z.infer<typeof pendingUploadSchema>;
export type StaffAction = z.infer<typeof staffActionSchema>;

const STAFF_LIST = {
  method: 'get',
  access: 'staff',
  input: pageInputSchema,
} as const;
const STAFF_COMMAND = {
  method: 'post',
  access: 'staff',
  output: noContentSchema,
} as const;

export const moderationRoutes = {
  listReportedItems: {
    ...STAFF_LIST,
    path: '/moderation/reports',
    output: createPageSchema(reportedItemSchema),
  },
  listPendingUploads: {
    ...STAFF_LIST,
    path: '/moderation/memes',
    output: createPageSchema(pendingUploadSchema),
  },
  listStaffActions: {
    ...STAFF_LIST,
    path: '/moderation/actions',
    output: createPageSchema(staffActionSchema),
  },
  dismissReports: {
    ...STAFF_COMMAND,
    path: '/moderation/reports/:targetType/:targetId/dismiss',
    input: reportTargetSchema,
  },
  approveMeme: {
    ...STAFF_COMMAND,
    path: '/moderation/memes/:memeId/approve',
    input: memeIdInputSchema,
  },
  rejectMeme: {
    ...STAFF_COMMAND,
    path: '/moderation/memes/:memeId/reject',
    input: memeIdInputSchema.extend({ reason: z.enum(REJECTION_REASONS) }),
  },
  hideMeme: {
    ...STAFF_COMMAND,
    path: '/moderation/memes/:memeId/hide',
    input: memeIdInputSchema,
  },
  unhideMeme: {
    ...STAFF_COMMAND,
    path: '/moderation/memes/:memeId/unhide',
    input: memeIdInputSchema,
  },
  suspendUser: {
    ...STAFF_COMMAND,
    path: '/moderation/users/:userId/suspend',
    input: userIdInputSchema,
  },
  unsuspendUser: {
    ...STAFF_COMMAND,
    path: '/moderation/users/:userId/unsuspend',
    input: userIdInputSchema,
  },
} as const satisfies RouteTable;
