import type { z } from 'zod';
import { accountRoutes } from './account';
import { authRoutes } from './auth';
import { deckRoutes } from './deck';
import { friendRoutes } from './friends';
import { laughRoutes } from './laughs';
import { memeRoutes } from './memes';
import { messageRoutes } from './messages';
import { moderationRoutes } from './moderation';
import { safetyRoutes } from './safety';
import { statusRoutes } from './status';
import { threadRoutes } from './threads';

/** Every JSON route. The server's router, the app's client and the access tests all read this table. */
export const ROUTES = {
  ...statusRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...deckRoutes,
  ...memeRoutes,
  ...friendRoutes,
  ...threadRoutes,
  ...messageRoutes,
  ...laughRoutes,
  ...safetyRoutes,
  ...moderationRoutes,
};

export type Routes = typeof ROUTES;
export type RouteName = keyof Routes;

/** What a client sends. */
export type RouteInput<Name extends RouteName> = z.input<Routes[Name]['input']>;

/** What the server's handler receives, after validation and defaults. */
export type ParsedInput<Name extends RouteName> = z.output<
  Routes[Name]['input']
>;

export type RouteOutput<Name extends RouteName> = z.output<
  Routes[Name]['output']
>;
