import { z } from 'zod';
import { LIMITS } from '../rules/limits';
import { VERDICTS } from '../rules/weights';
import { streakSchema } from './account';
import {
  categorySchema,
  countSchema,
  idSchema,
  timestampSchema,
  timezoneSchema,
} from './fields';
import { memeSchema } from './memes';
import { noContentSchema, noInputSchema, type RouteTable } from './route';

/** Why a card was dealt. The app translates each code into a short sentence. */
const CARD_REASONS = [
  'exploration', // A category with a low weight
  'trial', // A meme that few people have swiped
  'similar', // Its style matches the user's taste
  'creator', // The user laughs at this creator
  'community', // The user laughs at this community
  'popular', // Above average in its category
  'category', // No signal but the drawn category
] as const;

const cardSchema = memeSchema.extend({
  isExploration: z.boolean(),
  reason: z.enum(CARD_REASONS),
});

const swipeSchema = z.object({
  id: idSchema,
  memeId: idSchema,
  verdict: z.enum(VERDICTS),
  isExploration: z.boolean(),
  at: timestampSchema.refine(
    at => Date.parse(at) >= 0,
    'must not be before 1970',
  ),
  /** Where the swipe was made; defaults to the account's time zone. */
  timezone: timezoneSchema.optional(),
});

const swipeResultSchema = z.strictObject({
  id: idSchema,
  status: z.enum(['stored', 'duplicate', 'refused']),
});

const categoryHumourSchema = z.strictObject({
  category: categorySchema,
  swipeCount: countSchema,
  laughCount: countSchema,
});

const heldIdsSchema = z
  .string()
  .transform(list => (list === '' ? [] : list.split(',')))
  .pipe(z.array(idSchema).max(LIMITS.maxHeldCards))
  .transform(ids => [...new Set(ids)]);

export type CardReason = (typeof CARD_REASONS)[number];
export type Card = z.infer<typeof cardSchema>;
export type Swipe = z.infer<typeof swipeSchema>;
export type SwipeResult = z.infer<typeof swipeResultSchema>;
export type CategoryHumour = z.infer<typeof categoryHumourSchema>;

export const deckRoutes = {
  getDeck: {
    method: 'get',
    path: '/deck',
    access: 'session',
    input: z.object({
      limit: z.coerce
        .number<number>()
        .int()
        .min(1)
        .max(LIMITS.maxDeckSize)
        .default(20),
      /** Comma-separated ids of the cards that stay in front or whose swipes are still queued. */
      holding: heldIdsSchema.default([]),
    }),
    output: z.strictObject({
      cards: z.array(cardSchema),
      /** After how many more stored swipes the app refetches: 1 for a newcomer, at most 5. */
      refillInterval: z.int().positive(),
    }),
  },
  recordSwipes: {
    method: 'post',
    path: '/swipes',
    access: 'session',
    input: z.object({
      swipes: z.array(swipeSchema).max(LIMITS.maxSwipeBatchSize),
    }),
    output: z.strictObject({
      results: z.array(swipeResultSchema),
      streak: streakSchema,
    }),
  },
  undoSwipe: {
    method: 'delete',
    path: '/swipes/:swipeId',
    access: 'session',
    input: z.object({ swipeId: idSchema }),
    output: noContentSchema,
  },
  /** The categories with at least one swipe, highest laugh rate first. */
  getHumour: {
    method: 'get',
    path: '/me/humour',
    access: 'session',
    input: noInputSchema,
    output: z.strictObject({ categories: z.array(categoryHumourSchema) }),
  },
} as const satisfies RouteTable;
