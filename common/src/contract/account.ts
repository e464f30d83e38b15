import { z } from 'zod';
import { CATEGORIES } from '../rules/categories';
import { LIMITS } from '../rules/limits';
import {
  categorySchema,
  countSchema,
  createNonBlankTextSchema,
  idSchema,
  languageSchema,
  levelSchema,
  timestampSchema,
  timezoneSchema,
} from './fields';
import { noContentSchema, noInputSchema, type RouteTable } from './route';

const { minHandleLength, maxHandleLength } = LIMITS;
const MAX_PUSH_TOKEN_LENGTH = 4096;

export const handleSchema = z
  .string()
  .regex(
    new RegExp(`^[a-z0-9_]{${minHandleLength},${maxHandleLength}}$`),
    `must be ${minHandleLength} to ${maxHandleLength} characters from a-z, 0-9 and _`,
  );

export const displayNameSchema = createNonBlankTextSchema(
  LIMITS.maxDisplayNameLength,
).overwrite(name => name.replace(/\s+/g, ' '));

/** Enough to display a user's name and avatar. */
export const userSummarySchema = z.strictObject({
  id: idSchema,
  handle: z.string(),
  displayName: z.string(),
});

export const streakSchema = z.strictObject({
  streakCurrent: countSchema,
  streakBest: countSchema,
  lastSwipeDate: z.iso.date().nullable(),
});

/** The caller's own account. */
export const userSchema = z.strictObject({
  id: idSchema,
  email: z.string(),
  handle: z.string().nullable(),
  displayName: z.string().nullable(),
  language: languageSchema,
  isPrivate: z.boolean(),
  role: z.enum(['user', 'staff', 'curator']),
  laughsCaused: countSchema,
  level: levelSchema,
  ...streakSchema.shape,
  timezone: z.string(),
  soulmateId: idSchema.nullable(),
  /** `score` is agreeing verdicts ÷ common memes. */
  soulmate: userSummarySchema.extend({ score: z.number() }).nullable(),
  pushToken: z.string().nullable(),
  status: z.enum(['active', 'suspended', 'deleting']),
  /** The chosen categories; empty until onboarding is complete. */
  categories: z.array(categorySchema),
  weights: z.record(categorySchema, z.number()),
  createdAt: timestampSchema,
});

export type UserSummary = z.infer<typeof userSummarySchema>;
export type User = z.infer<typeof userSchema>;

export const accountRoutes = {
  setHandle: {
    method: 'post',
    path: '/users/handle',
    access: 'session',
    input: z.object({ handle: handleSchema, displayName: displayNameSchema }),
    output: userSchema,
  },
  getMe: {
    method: 'get',
    path: '/me',
    access: 'session',
    input: noInputSchema,
    output: userSchema,
  },
  updateMe: {
    method: 'patch',
    path: '/me',
    access: 'session',
    input: z
      .object({
        displayName: displayNameSchema,
        language: languageSchema,
        isPrivate: z.boolean(),
        timezone: timezoneSchema,
        pushToken: createNonBlankTextSchema(MAX_PUSH_TOKEN_LENGTH).nullable(),
      })
      .partial(),
    output: userSchema,
  },
  setCategories: {
    method: 'put',
    path: '/me/categories',
    access: 'session',
    input: z.object({
      categories: z.array(categorySchema).min(1).max(CATEGORIES.length),
    }),
    output: userSchema,
  },
  deleteMe: {
    method: 'delete',
    path: '/me',
    access: 'session',
    input: noInputSchema,
    output: noContentSchema,
  },
} as const satisfies RouteTable;
