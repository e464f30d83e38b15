import { z } from 'zod';
import { normalizeHandle } from '../rules/text';
import { handleSchema, userSummarySchema } from './account';
import { createTextSchema, idSchema, levelSchema } from './fields';
import { createPageSchema, pageInputSchema } from './page';
import { noContentSchema, type RouteTable } from './route';

const MAX_QUERY_LENGTH = 100;

export const FRIEND_KINDS = [
  'mutuals',
  'followers',
  'following',
  'requests',
] as const;

const followStateSchema = z.enum(['requested', 'accepted']);

export const userIdInputSchema = z.object({ userId: idSchema });

const publicProfileSchema = userSummarySchema.extend({
  level: levelSchema,
  isPrivate: z.boolean(),
  /** The caller's follow of this user. */
  followState: followStateSchema.nullable(),
  /** This user's follow of the caller. */
  followerState: followStateSchema.nullable(),
});

export type FriendKind = (typeof FRIEND_KINDS)[number];
export type FollowState = z.infer<typeof followStateSchema>;
export type PublicProfile = z.infer<typeof publicProfileSchema>;

export const friendRoutes = {
  /** Users whose handle starts with `q`, in handle order. */
  searchUsers: {
    method: 'get',
    path: '/users',
    access: 'session',
    input: z.object({
      q: createTextSchema(MAX_QUERY_LENGTH).overwrite(normalizeHandle),
      cursor: handleSchema.optional(),
    }),
    output: createPageSchema(publicProfileSchema),
  },
  getUser: {
    method: 'get',
    path: '/users/:userId',
    access: 'session',
    input: userIdInputSchema,
    output: publicProfileSchema,
  },
  /** Newest first; `mutuals` are most recently sent to first. */
  listFriends: {
    method: 'get',
    path: '/friends',
    access: 'session',
    input: pageInputSchema.extend({ kind: z.enum(FRIEND_KINDS) }),
    output: createPageSchema(publicProfileSchema),
  },
  followUser: {
    method: 'post',
    path: '/follows',
    access: 'member',
    input: userIdInputSchema,
    output: z.strictObject({ state: followStateSchema }),
  },
  /** Also withdraws a pending request. */
  unfollowUser: {
    method: 'delete',
    path: '/follows/:userId',
    access: 'session',
    input: userIdInputSchema,
    output: noContentSchema,
  },
  acceptFollowRequest: {
    method: 'post',
    path: '/follows/:userId/accept',
    access: 'session',
    input: userIdInputSchema,
    output: noContentSchema,
  },
  declineFollowRequest: {
    method: 'post',
    path: '/follows/:userId/decline',
    access: 'session',
    input: userIdInputSchema,
    output: noContentSchema,
  },
} as const satisfies RouteTable;
